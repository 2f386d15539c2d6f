import type { SkImage } from '@shopify/react-native-skia';
import { selectMarks, type BoardName } from '../marks/marksSlice';
import { messageOf } from '../model/async';
import { flatten } from '../model/photos/flatten';
import { describePhoto, newPhotoId, type Photo } from '../model/photos/photo';
import type { Held } from '../model/slot';
import type { AppThunk } from '../types';
import { photoStored, problemChanged, type GalleryProblem } from './gallerySlice';
import { UnlistedPhotoError } from './library';

const MIN_FREE_BYTES = 50 * 1024 * 1024;

const STORAGE_FULL: GalleryProblem = {
  title: 'Storage full',
  detail: 'Less than 50 MB is free, so nothing was saved. Delete some photos and try again.',
};

const NO_PICTURE: GalleryProblem = {
  title: 'Nothing was captured',
  detail: 'The camera is not sending a picture. Wait for it, or Freeze to keep the one shown.',
};

const problemFor = (error: unknown): GalleryProblem =>
  error instanceof UnlistedPhotoError
    ? {
        title: 'The picture is saved but not listed yet',
        detail: `It will be in Gallery when the app next starts. ${error.message}`,
      }
    : { title: 'The picture was not saved', detail: messageOf(error) };

/** Saves a picture with a board's marks as a new photo, and releases it. Null if that failed. */
export const savePicture =
  (picture: Held<SkImage>, board: BoardName, cameraId?: string): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { clock, files, fonts, library }) => {
    const time = clock.now();
    const marks = selectMarks(getState(), board);
    dispatch(problemChanged(null));
    try {
      if ((await files.freeBytes()) < MIN_FREE_BYTES) {
        dispatch(problemChanged(STORAGE_FULL));
        return null;
      }
      const flat = flatten(picture.value, marks, fonts);
      const photo = describePhoto(newPhotoId(time), time, {
        width: flat.width,
        height: flat.height,
        sizeBytes: flat.jpeg.length,
        annotated: marks.length > 0,
        sourceCameraId: cameraId,
      });
      await library.add(photo, flat);
      dispatch(photoStored(photo));
      return photo;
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
