import { fillLibrary } from '../../bench/fillLibrary';
import { loadCanvasKit } from '../../preview/canvasKit';
import { numberedJpeg } from '../../testing/pixels';

/** Stores a hundred photos a day, back from yesterday, and starts the app again. */
export async function fillSchoolDays(page, preview, photos) {
  const frames = [numberedJpeg(1, 1920, 1080)];
  await fillLibrary(page, { app: preview.url, frames, kit: await loadCanvasKit() }, [], photos);
  await page.goto(preview.url);
}
