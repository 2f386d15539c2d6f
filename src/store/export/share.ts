import { messageOf } from '../lib/errors';
import { discardFile } from '../library/madeFiles';
import type { OutgoingFile } from '../library/model/adapters';
import type { MadeFile } from '../library/model/madeFile';
import { fileOf, type Photo } from '../library/model/photo';
import { problemArose, problemEnded } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { safeFileNames } from './model/fileNames';

function withSafeNames(files: OutgoingFile[]): OutgoingFile[] {
  const names = safeFileNames(files.map(file => file.name));
  return files.map((file, i) => ({ ...file, name: names[i]! }));
}

export const shareFiles =
  (files: OutgoingFile[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { sharing }) => {
    const subject = 'share';
    try {
      await sharing.share(withSafeNames(files));
      dispatch(problemEnded(subject));
    } catch (error) {
      dispatch(problemArose({ title: 'Sharing failed', detail: messageOf(error), subject }));
    }
  };

export const sharePhotos = (photos: Photo[]) => shareFiles(photos.map(fileOf));

/** The file is discarded afterwards. Rejects on failure, for the sheet that made it to say why. */
export const shareMadeFile =
  (file: MadeFile): AppThunk<Promise<void>> =>
  (dispatch, _getState, { sharing }) =>
    sharing.share(withSafeNames([file])).finally(() => dispatch(discardFile(file)));
