import { messageOf } from '../lib/errors';
import { NOT_SAVED, STORAGE_FULL, StorageFullError } from '../library/freeSpace';
import type { Photo } from '../library/model/photo';
import { timeOfDay } from '../library/model/titles';
import type { CodedProblem } from '../notices/noticesSlice';
import { TooManySavesError } from './SaveQueue';

/** For a save that was asked for at `time`. The words stay true whatever else is saved later. */
export function saveProblem(error: unknown, time: number, page?: Photo): CodedProblem {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL;
  }
  if (page) {
    const detail = `"${page.title}" lacks its last changes. ${messageOf(error)}`;
    return { code: 'not-revised', title: 'The page was not saved', detail };
  }
  if (error instanceof TooManySavesError) {
    const detail = `The one at ${timeOfDay(time)} was not taken, as earlier ones were still being saved.`;
    return { code: 'too-many-saves', title: 'Too many captures at once', detail };
  }
  return { ...NOT_SAVED, detail: `It was taken at ${timeOfDay(time)}. ${messageOf(error)}` };
}

export const notInSet = ({ id, title }: Photo, cause: string) => ({
  code: 'not-in-album',
  subject: `album/${id}`,
  title: 'A page is not in its album',
  detail: `"${title}" is saved under All. ${cause}`,
});
