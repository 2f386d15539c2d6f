import { weakMapMemoize, type Action } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../types';
import { photosDeleted, photoStored, selectAlbumPhotos, selectPhotosNamed } from './librarySlice';
import type { Photo } from './model/photo';
import { sourceOf, stampOf, type Source } from './model/source';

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

/** Makes something of `currentPhotos`. If one is revised or deleted meanwhile, it starts again. */
export const fromCurrentPhotos =
  <T>(
    photos: Pick<Photo, 'id'>[],
    make: (current: Photo[]) => Promise<T>,
    discard: (made: T) => unknown,
  ): AppThunk<Promise<T>> =>
  async dispatch => {
    const read = () => dispatch(currentPhotos(photos.map(({ id }) => id)));
    for (;;) {
      const current = await read();
      const making = make(current);
      if ((await making.then(read, read).then(stampOf, () => null)) === stampOf(current)) {
        return making;
      }
      await making.then(discard, () => {});
    }
  };

/** Whether it revises or deletes a photo. */
export const altersPhotos = (action: Action): action is Action =>
  photosDeleted.match(action) || (photoStored.match(action) && !!action.payload.revision);

const NO_SOURCE = sourceOf([]);

const shotsUntil = weakMapMemoize((shots: Photo[], until: string) =>
  shots.filter(({ createdAt }) => createdAt <= until),
);

/** Those that are left, as they are now. */
export const selectSourcePhotos = (state: RootState, source: Source = NO_SOURCE) =>
  'photoIds' in source
    ? selectPhotosNamed(state, source.photoIds)
    : shotsUntil(selectAlbumPhotos(state, source.albumId), source.until);

/** Whether a file of this source is known to hold nothing that has since been changed or deleted. */
export const selectIsCurrent = (state: RootState, source: Source | undefined) =>
  stampOf(selectSourcePhotos(state, source)) === source?.stamp;
