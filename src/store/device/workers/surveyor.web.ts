import type { SkImage } from '@shopify/react-native-skia';
import { glimpse } from '../../capture/model/glimpse';
import { imageOf, type Raster } from '../../lib/pixels';
import { survey } from '../../page/model/survey';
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

const jobs = { glimpse: onFrame(glimpse), survey: onFrame(survey) };

export type SurveyorJobs = typeof jobs;

serve(jobs);
