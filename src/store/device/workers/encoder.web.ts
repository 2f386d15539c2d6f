import type { Arrangement } from '../../capture/model/comparison';
import { compose } from '../../capture/model/compose';
import { flatten, type Finish } from '../../capture/model/flatten';
import { recordMarks } from '../../capture/model/recordMarks';
import { disposing, jpegOf } from '../../lib/images';
import { imageOf, rasterOf, type Raster } from '../../lib/pixels';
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

serve(jobs);
