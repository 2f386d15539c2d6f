import { messageOf } from '../model/async';
import type { Album } from '../model/photos/album';
import type { Photo } from '../model/photos/photo';
import { fileNamesFor } from '../model/photos/titles';
import type { AppThunk } from '../types';
import {
  albumDeleted,
  libraryFailed,
  libraryOpened,
  newestListed,
  photosDeleted,
  photoStored,
  problemChanged,
  selectAlbum,
  selectShots,
} from './gallerySlice';

export const openLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library, sharing }) => {
    sharing.sweep().catch(console.warn);
    try {
      dispatch(libraryOpened(await library.open(newest => dispatch(newestListed(newest)))));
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

/** The album goes last, so that a delete that fails leaves the rest of its photos in it. */
export const deletePhotos =
  (photos: Photo[], album?: Album): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library }) => {
    dispatch(problemChanged(null));
    try {
      await library.remove(photos, gone => dispatch(photosDeleted(gone.map(({ id }) => id))));
      if (album) {
        await library.removeAlbum(album);
        dispatch(albumDeleted(album.id));
      }
    } catch (error) {
      dispatch(problemChanged({ title: 'Delete did not finish', detail: messageOf(error) }));
    }
  };

export const deleteAlbum =
  (id: string, withPhotos: boolean): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      deletePhotos(withPhotos ? selectShots(getState(), id) : [], selectAlbum(getState(), id)),
    );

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
