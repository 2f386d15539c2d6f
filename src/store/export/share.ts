import { messageOf } from '../lib/errors';
import { MIN_FREE_BYTES } from '../library/freeSpace';
import { megabytes } from '../lib/numbers';
import { discardFile } from '../library/madeFiles';
import type { Files, OutgoingFile } from '../library/model/adapters';
import type { MadeFile } from '../library/model/madeFile';
import { fileOf, type Photo } from '../library/model/photo';
import { problemArose, problemEnded, type Problem } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { safeFileNames } from './model/fileNames';

function withSafeNames(files: OutgoingFile[]): OutgoingFile[] {
  const names = safeFileNames(files.map(file => file.name));
  return files.map((file, i) => ({ ...file, name: names[i]! }));
}

/** Android passes every file's address in one message, which must stay under 1 MB. */
const MAX_SHARED_FILES = 1000;

/** Why these cannot be shared, if so. */
async function refusalOf(files: OutgoingFile[], disk: Files): Promise<Problem | undefined> {
  if (files.length > MAX_SHARED_FILES) {
    return {
      title: 'Too many to share',
      detail: `Share takes at most ${MAX_SHARED_FILES} photos at a time, and these are ${files.length}. Select fewer, use Upload, or send a time lapse as a Video.`,
    };
  }
  const bytes = files.reduce((sum, file) => sum + file.size, 0);
  // The copies must leave room for Capture, but a few photos can still be rescued from a full disk.
  const needed = bytes + Math.min(bytes, MIN_FREE_BYTES);
  if (needed > (await disk.freeBytes())) {
    return {
      title: 'Not enough room to share',
      detail: `Share makes copies, and needs ${megabytes(needed)} MB free for these. Select fewer, or use Upload, which makes none.`,
    };
  }
  return undefined;
}

const shareFiles =
  (files: OutgoingFile[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files: disk, sharing }) => {
    const [code, subject] = ['not-shared', 'share'];
    try {
      const refusal = await refusalOf(files, disk);
      if (refusal) {
        dispatch(problemArose({ ...refusal, code, subject }));
        return;
      }
      await sharing.share(withSafeNames(files));
      dispatch(problemEnded(subject));
    } catch (error) {
      dispatch(problemArose({ code, title: 'Sharing failed', detail: messageOf(error), subject }));
    }
  };

export const sharePhotos = (photos: Photo[]) => shareFiles(photos.map(fileOf));

/** The file is discarded afterwards. Rejects on failure, for the sheet that made it to say why. */
export const shareMadeFile =
  (file: MadeFile): AppThunk<Promise<void>> =>
  (dispatch, _getState, { sharing }) =>
    sharing
      .share(withSafeNames([file]), { givenUp: true })
      .finally(() => dispatch(discardFile(file)));
