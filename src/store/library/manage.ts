import { messageOf } from '../lib/errors';
import { problemArose, problemEnded, selectHasNotice } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { isStorageFull, STORAGE_FULL, storageFreed } from './freeSpace';
import {
  albumDeleted,
  albumRenamed,
  libraryFailed,
  libraryOpened,
  newestListed,
  photoRenamed,
  photosDeleted,
  selectAlbum,
  selectAlbumPhotos,
} from './librarySlice';
import type { Album } from './model/album';
import type { Photo } from './model/photo';
import { takeOutOfAllSets } from './sets';

export const openLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library }) => {
    try {
      const contents = await library.open(newest => dispatch(newestListed(newest)));
      dispatch(libraryOpened(contents));
      for (const { id, title } of contents.damaged) {
        const detail = `The file of "${title}" is cut short, so it is no longer in Gallery.`;
        dispatch(
          problemArose({ code: 'damaged', title: 'A photo is damaged', detail, subject: id }),
        );
      }
    } catch (error) {
      dispatch(libraryFailed(messageOf(error)));
    }
  };

/** Rejects on failure, so that the dialog can keep what was typed. */
export const renamePhoto =
  ({ id }: Photo, title: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library }) => {
    await library.rename(id, title);
    dispatch(photoRenamed({ id, title }));
  };

/** Rejects on failure, as `renamePhoto` does. Its photos keep their titles. */
export const renameAlbum =
  (id: string, title: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { library }) => {
    if (!(await library.changeAlbum(id, stored => stored && { ...stored, title }))) {
      throw new Error('The album is no longer stored.');
    }
    dispatch(albumRenamed({ id, title }));
  };

/** The album goes last, so that a delete that fails leaves the rest of its photos in it. */
export const deletePhotos =
  (photos: Photo[], album?: Album): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files, library }) => {
    const subject = `delete/${(album ?? photos[0])?.id}`;
    try {
      await library.remove(photos, gone => dispatch(photosDeleted(gone.map(({ id }) => id))));
      if (album) {
        await library.removeAlbum(album);
        dispatch(albumDeleted(album.id));
      }
      await dispatch(takeOutOfAllSets(photos.map(({ id }) => id)));
      dispatch(problemEnded(subject));
    } catch (error) {
      dispatch(
        problemArose({
          code: 'not-deleted',
          title: 'Delete did not finish',
          detail: messageOf(error),
          subject,
        }),
      );
    }
    const wasFull = selectHasNotice(getState(), STORAGE_FULL.code);
    if (wasFull && !(await isStorageFull(files).catch(() => true))) {
      dispatch(storageFreed());
    }
  };

export const deleteAlbum =
  (id: string, withPhotos: boolean): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      deletePhotos(
        withPhotos ? selectAlbumPhotos(getState(), id) : [],
        selectAlbum(getState(), id),
      ),
    );
