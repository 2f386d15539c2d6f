import { messageOf } from '../lib/async';
import { UnlistedPhotoError } from '../library/Library';
import { timeOfDay } from '../library/model/titles';
import { noticeReworded, type Problem } from '../notices/noticesSlice';
import { TooManySavesError } from './SaveQueue';

export class StorageFullError extends Error {}

const NOT_SAVED = 'The picture was not saved';

export const STORAGE_FULL: Problem = {
  title: 'Storage full',
  detail: 'Less than 50 MB is free, so nothing was saved. Delete some photos and try again.',
};

/** Storage is no longer full, but the pictures that were refused are still not there. */
export const storageFreed = () =>
  noticeReworded({
    title: STORAGE_FULL.title,
    as: { title: NOT_SAVED, detail: 'Storage was full at the time. There is room again now.' },
  });

export const NO_PICTURE = {
  subject: 'camera',
  title: 'Nothing was captured',
  detail: 'The camera is not sending a picture. Wait for it, or Freeze to keep the one shown.',
};

/** For a picture that was taken at `time`. The words stay true whatever is saved later. */
export function saveProblem(error: unknown, time: number): Problem {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL;
  }
  if (error instanceof TooManySavesError) {
    return {
      title: 'Too many captures at once',
      detail: `The one at ${timeOfDay(
        time,
      )} was not taken, as earlier ones were still being saved.`,
    };
  }
  return error instanceof UnlistedPhotoError
    ? {
        title: 'The picture is saved but not listed yet',
        detail: `It will be in Gallery when the app next starts. ${error.message}`,
      }
    : { title: NOT_SAVED, detail: `It was taken at ${timeOfDay(time)}. ${messageOf(error)}` };
}
