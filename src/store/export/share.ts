import { messageOf } from '../lib/errors';
import type { OutgoingFile } from '../library/model/adapters';
import { fileOf, type Photo } from '../library/model/photo';
import { problemArose, problemEnded } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { safeFileNames } from './model/fileNames';

export const shareFiles =
  (files: OutgoingFile[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { sharing }) => {
    const subject = 'share';
    const names = safeFileNames(files.map(file => file.name));
    try {
      await sharing.share(files.map((file, i) => ({ ...file, name: names[i]! })));
      dispatch(problemEnded(subject));
    } catch (error) {
      dispatch(problemArose({ title: 'Sharing failed', detail: messageOf(error), subject }));
    }
  };

export const sharePhotos = (photos: Photo[]) => shareFiles(photos.map(fileOf));
