import { messageOf } from '../model/async';
import type { Photo } from '../model/photos/photo';
import { fileNamesFor } from '../model/photos/titles';
import type { AppThunk } from '../types';
import {
  libraryFailed,
  libraryOpened,
  photosDeleted,
  photoStored,
  problemChanged,
} from './gallerySlice';

export const openLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library, sharing }) => {
    sharing.sweep().catch(console.warn);
    try {
      dispatch(libraryOpened(await library.open()));
    } catch (error) {
      dispatch(libraryFailed(messageOf(error)));
    }
  };

/** Rejects on failure, so that the dialog can keep what was typed. */
export const renamePhoto =
  (photo: Photo, title: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library }) => {
    const renamed = { ...photo, title };
    await library.update(renamed);
    dispatch(photoStored(renamed));
  };

export const deletePhotos =
  (photos: Photo[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library }) => {
    dispatch(problemChanged(null));
    try {
      await library.remove(photos, gone => dispatch(photosDeleted(gone.map(({ id }) => id))));
    } catch (error) {
      dispatch(problemChanged({ title: 'Delete did not finish', detail: messageOf(error) }));
    }
  };

export const sharePhotos =
  (photos: Photo[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { sharing }) => {
    const names = fileNamesFor(photos.map(photo => photo.title));
    try {
      await sharing.share(photos.map((photo, i) => ({ path: photo.fileUri, name: names[i]! })));
    } catch (error) {
      dispatch(problemChanged({ title: 'Sharing failed', detail: messageOf(error) }));
    }
  };
