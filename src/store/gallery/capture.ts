import type { SkImage } from '@shopify/react-native-skia';
import { selectOrientation } from '../camera/orientationSlice';
import { selectMarks, type BoardName } from '../marks/marksSlice';
import type { Files } from '../model/adapters';
import { allEnded, messageOf } from '../model/async';
import { newId } from '../model/ids';
import { AS_SENT } from '../model/orientation';
import { flatten, type Finish } from '../model/photos/flatten';
import { labelPhoto, type Photo, type PhotoLabel } from '../model/photos/photo';
import type { Held } from '../model/slot';
import type { AppThunk } from '../types';
import { photoStored, problemChanged, type GalleryProblem } from './gallerySlice';
import { UnlistedPhotoError } from './library';

const MIN_FREE_BYTES = 50 * 1024 * 1024;

export class StorageFullError extends Error {}

export const STORAGE_FULL: GalleryProblem = {
  title: 'Storage full',
  detail: 'Less than 50 MB is free, so nothing was saved. Delete some photos and try again.',
};

const NO_PICTURE: GalleryProblem = {
  title: 'Nothing was captured',
  detail: 'The camera is not sending a picture. Wait for it, or Freeze to keep the one shown.',
};

function problemFor(error: unknown): GalleryProblem {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL;
  }
  return error instanceof UnlistedPhotoError
    ? {
        title: 'The picture is saved but not listed yet',
        detail: `It will be in Gallery when the app next starts. ${error.message}`,
      }
    : { title: 'The picture was not saved', detail: messageOf(error) };
}

export const isStorageFull = async (files: Files) => (await files.freeBytes()) < MIN_FREE_BYTES;

/** Adds a picture to the library, at the quality that is set. Rejects if that fails. */
export const storePicture =
  (
    picture: SkImage,
    finish: Omit<Finish, 'quality'>,
    label: PhotoLabel,
  ): AppThunk<Promise<Photo>> =>
  async (dispatch, getState, services) => {
    const quality = getState().settings.jpegQuality;
    const [full, flat] = await allEnded([
      isStorageFull(services.files),
      flatten(picture, { ...finish, quality }, services),
    ]);
    if (full) {
      throw new StorageFullError();
    }
    const photo: Photo = {
      ...label,
      width: flat.width,
      height: flat.height,
      sizeBytes: flat.jpeg.length,
      annotated: finish.marks.length > 0,
    };
    await services.library.add(photo, flat);
    dispatch(photoStored(photo));
    return photo;
  };

/** Saves a picture with a board's marks as a new photo, and releases it. Null if that failed. */
export const savePicture =
  (picture: Held<SkImage>, board: BoardName, cameraId?: string): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { clock }) => {
    const time = clock.now();
    const label = { ...labelPhoto(newId(time), time), sourceCameraId: cameraId };
    const marks = selectMarks(getState(), board);
    const orientation = board === 'live' ? selectOrientation(getState()) : AS_SENT;
    dispatch(problemChanged(null));
    try {
      return await dispatch(storePicture(picture.value, { marks, orientation }, label));
    } catch (error) {
      dispatch(problemChanged(problemFor(error)));
      return null;
    } finally {
      picture.release();
    }
  };

/** Saves the frame that is on the screen at the moment of the call. */
export const capture =
  (): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { frames }) => {
    const { camera, frozen, status } = getState().connection;
    const picture = frozen || status === 'connected' ? frames.hold() : null;
    if (!picture) {
      dispatch(problemChanged(NO_PICTURE));
      return null;
    }
    return dispatch(savePicture(picture, 'live', camera?.id));
  };
