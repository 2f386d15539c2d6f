import type { Arrangement } from '../../board/model/comparison';
import { compose } from '../../board/model/compose';
import { flatten, type Finish } from '../../board/model/flatten';
import { recordMarks } from '../../board/model/recordMarks';
import { disposing, jpegOf } from '../../lib/images';
import { imageOf, rasterOf, type Raster } from '../../lib/pixels';
import { PLAIN } from '../../paper/model/look';
import { fonts } from '../fonts.web';
import { serve } from './serve.web';

const jobs = {
  compose: (jpegs: Uint8Array[], arrangement: Arrangement) =>
    disposing(compose(jpegs, arrangement), rasterOf),

  encode: (raster: Raster, quality: number) =>
    disposing(imageOf(raster), image => jpegOf(image, quality)),

  flatten: (raster: Raster, finish: Finish) =>
    disposing(imageOf(raster), frame =>
      disposing(recordMarks(frame, finish, fonts), marks => flatten(frame, finish, marks)),
    ),
};

export type EncoderJobs = typeof jobs;

// A tablet's Skia is compiled ahead. Here it is slow until it has run, so a white picture goes first.
jobs.flatten(
  { width: 1920, height: 1080, data: new Uint8Array(1920 * 1080 * 4).fill(255) },
  { marks: [], look: PLAIN, quality: 90, keepFrame: false },
);

serve(jobs);
