import { messageOf } from '../lib/errors';
import { NOT_SAVED, STORAGE_FULL, StorageFullError } from '../library/freeSpace';
import { UnlistedPhotoError } from '../library/Library';
import type { Photo } from '../library/model/photo';
import { timeOfDay } from '../library/model/titles';
import type { CodedProblem } from '../notices/noticesSlice';
import { TooManySavesError } from './SaveQueue';

export const NO_PICTURE = {
  code: 'no-picture',
  subject: 'camera',
  title: 'Nothing was captured',
  detail: 'The camera is not sending a picture. Wait for it, or Freeze to keep the one shown.',
};

/** For a picture that was taken at `time`. The words stay true whatever is saved later. */
export function saveProblem(error: unknown, time: number): CodedProblem {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL;
  }
  if (error instanceof TooManySavesError) {
    return {
      code: 'too-many-saves',
      title: 'Too many captures at once',
      detail: `The one at ${timeOfDay(
        time,
      )} was not taken, as earlier ones were still being saved.`,
    };
  }
  return error instanceof UnlistedPhotoError
    ? {
        code: 'unlisted',
        title: 'The picture is saved but not listed yet',
        detail: `It will be in Gallery when the app next starts. ${error.message}`,
      }
    : { ...NOT_SAVED, detail: `It was taken at ${timeOfDay(time)}. ${messageOf(error)}` };
}

export const notInSet = ({ id, title }: Photo, cause: string) => ({
  code: 'not-in-album',
  subject: id,
  title: 'A page is not in its album',
  detail: `"${title}" is saved under All. ${cause}`,
});
