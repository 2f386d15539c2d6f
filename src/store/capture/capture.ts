import type { SkImage } from '@shopify/react-native-skia';
import { selectConnection } from '../camera/connectionSlice';
import { selectOrientation } from '../camera/orientationSlice';
import { allEnded } from '../lib/async';
import { newId } from '../lib/ids';
import { sizeOf } from '../lib/images';
import { AS_SENT } from '../lib/orientation';
import type { Held } from '../lib/Slot';
import { isStorageFull, storageFreed, StorageFullError } from '../library/freeSpace';
import { photoStored } from '../library/librarySlice';
import { labelPhoto, type Photo, type PhotoLabel } from '../library/model/photo';
import { copyTitle } from '../library/model/titles';
import {
  boardSaved,
  selectBoard,
  selectMarks,
  selectMarksUnsaved,
  type BoardName,
} from '../marks/marksSlice';
import { problemArose, problemEnded } from '../notices/noticesSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import type { Finish } from './model/flatten';
import { NO_PICTURE, saveProblem } from './saveProblems';

/** Adds a picture to the library, at the quality that is set. Rejects if that fails. */
export const storePicture =
  (
    picture: SkImage,
    finish: Pick<Finish, 'marks' | 'look'>,
    label: PhotoLabel,
  ): AppThunk<Promise<Photo>> =>
  async (dispatch, getState, services) => {
    const quality = selectSettings(getState()).jpegQuality;
    const [full, flat] = await allEnded([
      isStorageFull(services.files),
      services.flatten(picture, { ...finish, quality, keepFrame: false }),
    ]);
    if (full) {
      throw new StorageFullError();
    }
    dispatch(storageFreed());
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

/**
 * Saves a picture with a board's marks as a new photo, and releases it. Null if that failed.
 * With a `subject`, a failure's notice goes when a later save of that subject succeeds.
 */
export const savePicture =
  (
    picture: Held<SkImage>,
    board: BoardName,
    { subject, ...details }: Partial<PhotoLabel> & { subject?: string } = {},
  ): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { clock, saves }) => {
    const time = clock.now();
    const label = { ...labelPhoto(newId(time), time), ...details };
    const marks = selectMarks(getState(), board);
    const orientation = board === 'live' ? selectOrientation(getState()) : AS_SENT;
    try {
      return await saves.add(sizeOf(picture.value), async () => {
        const photo = await dispatch(
          storePicture(picture.value, { marks, look: { corners: null, orientation } }, label),
        );
        dispatch(
          boardSaved({ board, saved: { marks, picture: picture.number, photoId: photo.id } }),
        );
        dispatch(problemEnded(subject ?? label.id));
        return photo;
      });
    } catch (error) {
      dispatch(problemArose({ ...saveProblem(error, time), subject: subject ?? label.id }));
      return null;
    } finally {
      picture.release();
    }
  };

/** The copy is named after its original, and joins no album. */
export const saveCopy = (picture: Held<SkImage>, { id, title, sourceCameraId }: Photo) =>
  savePicture(picture, 'copy', { title: copyTitle(title), sourceCameraId, subject: `copy/${id}` });

/** Saves the frame that is on the screen at the moment of the call. */
export const capture =
  (): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { frames }) => {
    const { camera, frozen, status } = selectConnection(getState());
    const picture = frozen || status === 'connected' ? frames.hold() : null;
    if (!picture) {
      dispatch(problemArose(NO_PICTURE));
      return null;
    }
    return dispatch(savePicture(picture, 'live', { sourceCameraId: camera?.id }));
  };

/** Whether Live View has marks or a frozen page that no photo has. Waits for captures under way. */
export const isPageUnsaved =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState, { frames, saves }) => {
    await saves.idle();
    const { saved } = selectBoard(getState(), 'live');
    return (
      selectMarksUnsaved(getState(), 'live') ||
      (selectConnection(getState()).frozen && saved.picture !== frames.shownNumber)
    );
  };
