import type { SkImage } from '@shopify/react-native-skia';
import { readSheet } from '../../scan/model/readSheet';
import { imageOf, type Raster } from '../../lib/pixels';
import { survey } from '../../paper/model/survey';
import { serve } from './serve.web';

let frame: SkImage | null = null;

/** Without a raster, the job is on the same frame as the one before. */
const onFrame =
  <Detail, Result>(job: (frame: SkImage, detail: Detail) => Result) =>
  (raster: Raster | null, detail: Detail) => {
    if (raster) {
      frame?.dispose();
      frame = imageOf(raster);
    }
    return job(frame!, detail);
  };

const jobs = { readSheet: onFrame(readSheet), survey: onFrame(survey) };

export type SurveyorJobs = typeof jobs;

serve(jobs);
