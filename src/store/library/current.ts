import type { AppThunk } from '../types';
import { selectPhotosNamed } from './librarySlice';
import type { Photo } from './model/photo';

/**
 * These photos as they are to leave the tablet: with every change that the teacher has made, and
 * without those that she has deleted. Rejects if a page has a change that cannot be saved.
 */
export const currentPhotos =
  (ids: string[]): AppThunk<Promise<Photo[]>> =>
  async (dispatch, getState, { saveOpenPages }) => {
    const unsavedIds = await dispatch(saveOpenPages(ids));
    const [unsaved] = selectPhotosNamed(getState(), unsavedIds);
    if (unsaved) {
      throw new Error(`The last changes to "${unsaved.title}" could not be saved.`);
    }
    return selectPhotosNamed(getState(), ids);
  };
