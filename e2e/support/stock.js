import { labelShot, newAlbum } from '../../src/store/library/model/album';
import { numberedJpeg } from '../../testing/pixels';
import { DAY_MS, schoolDays } from '../../testing/schoolDays';
import { storeInPreview } from '../../testing/storeInPreview';

async function restartWith(page, stock) {
  const { origin } = new URL(page.url());
  await storeInPreview(page, origin, stock);
  await page.goto(origin);
}

/** A completed time lapse of these `{ jpeg, width, height }`. */
export function storeTimeLapse(page, title, shots) {
  const start = Date.now() - DAY_MS;
  const album = { ...newAlbum({ intervalSec: 1, plannedShots: shots.length }, start), title };
  return restartWith(page, {
    albums: [{ ...album, state: 'completed', shotCount: shots.length }],
    jpegs: shots.map(({ jpeg }) => jpeg),
    photos: shots.map(({ width, height }, n) => ({
      photo: { ...labelShot(album, n + 1, start + n * 1000), width, height },
      picture: n,
      thumbnail: n,
    })),
  });
}

export function storeSchoolDays(page, count) {
  const groups = schoolDays(count);
  return restartWith(page, {
    albums: groups.flatMap(({ album }) => album ?? []),
    jpegs: [numberedJpeg(1, 640, 360)],
    photos: groups
      .flatMap(({ labels }) => labels)
      .map(label => ({ photo: { ...label, width: 640, height: 360 }, picture: 0, thumbnail: 0 })),
  });
}
