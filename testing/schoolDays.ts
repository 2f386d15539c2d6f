import { newId } from '../src/store/lib/ids';
import { labelShot, newAlbum, newSet, type Album } from '../src/store/library/model/album';
import { labelPhoto, type PhotoLabel } from '../src/store/library/model/photo';

export const DAY_MS = 86_400_000;

const PHOTOS_A_DAY = 100;

const TOPICS = ['Fractions', 'Spelling', 'Volcanoes', 'Poetry', 'Magnets', 'Rivers', 'Angles'];

/** Photos to be stored, and the album that they are in. */
interface Group {
  album?: Album;
  labels: PhotoLabel[];
  fullSize?: boolean;
}

export function timeLapse(shotCount: number, start: number): Group {
  const album = newAlbum({ intervalSec: 1, plannedShots: shotCount }, start);
  return {
    album: { ...album, state: 'completed', shotCount },
    labels: Array.from({ length: shotCount }, (_, n) => labelShot(album, n + 1, start + n * 1000)),
  };
}

/** Every 20th photo has a title, every 10th day a set of 12 pages, and every 50th a time lapse of 40. */
function schoolDay(age: number, count: number): Group[] {
  const start = new Date(Date.now() - (age + 1) * DAY_MS).setHours(9, 0, 0, 0);
  const topic = TOPICS[age % TOPICS.length]!;
  const shots = age % 50 === 2 && count > 40 ? 40 : 0;
  const labels = Array.from({ length: count - shots }, (_, n) => {
    const time = start + n * 180_000;
    return { ...labelPhoto(newId(time), time), ...(n % 20 === 0 && { title: `${topic} ${n}` }) };
  });
  const photoIds = labels.slice(0, 12).map(({ id }) => id);
  const album = age % 10 === 1 ? { ...newSet(`${topic} lesson`, start), photoIds } : undefined;
  return [{ album, labels }, ...(shots ? [timeLapse(shots, start + 3_630_000)] : [])];
}

/** A hundred photos a day, back from yesterday. */
export const schoolDays = (photos: number): Group[] =>
  Array.from({ length: Math.ceil(photos / PHOTOS_A_DAY) }, (_, age) =>
    schoolDay(age, Math.min(PHOTOS_A_DAY, photos - age * PHOTOS_A_DAY)),
  ).flat();
