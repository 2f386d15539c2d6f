import { messageOf } from '../lib/errors';
import type { Photo } from '../library/model/photo';
import { problemArose, problemEnded } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { fileNamesFor } from './model/fileNames';

export const sharePhotos =
  (photos: Photo[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { sharing }) => {
    const subject = 'share';
    const names = fileNamesFor(photos.map(photo => photo.title));
    try {
      await sharing.share(photos.map((photo, i) => ({ path: photo.fileUri, name: names[i]! })));
      dispatch(problemEnded(subject));
    } catch (error) {
      dispatch(problemArose({ title: 'Sharing failed', detail: messageOf(error), subject }));
    }
  };
