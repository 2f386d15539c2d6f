import type { SkImage } from '@shopify/react-native-skia';
import { selectConnection } from '../camera/connectionSlice';
import { allEnded } from '../lib/async';
import type { BoardName } from '../lib/boards';
import { messageOf } from '../lib/errors';
import { newId } from '../lib/ids';
import { sizeOf } from '../lib/images';
import type { Held } from '../lib/Slot';
import { isStorageFull, storageFreed, StorageFullError } from '../library/freeSpace';
import { currentLesson } from '../teaching/lessons';
import { pageSaved } from '../library/lessonSlice';
import { UnlistedPhotoError } from '../library/Library';
import { photoStored } from '../library/librarySlice';
import type { PageSet } from '../library/model/album';
import { labelPhoto, type Photo, type PhotoLabel } from '../library/model/photo';
import { putInSet, replaceInSet, takeOutOfAllSets } from '../library/sets';
import {
  boardSaved,
  selectBoard,
  selectMarks,
  selectMarksUnsaved,
  type Board,
} from '../marks/marksSlice';
import type { Mark } from '../marks/model/mark';
import { problemArose, problemEnded } from '../notices/noticesSlice';
import { selectIsFinding } from '../paper/pageSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { foundAgain, selectLook } from './looks';
import { storedEdits, type Edits } from './model/edits';
import { NO_PICTURE, notInSet, saveProblem } from './saveProblems';

/** Adds a frame's picture to the library, at the quality that is set. Rejects if that fails. */
export const storePicture =
  (frame: SkImage, edits: Edits, label: PhotoLabel): AppThunk<Promise<Photo>> =>
  async (dispatch, getState, services) => {
    const quality = selectSettings(getState()).jpegQuality;
    const kept = storedEdits(edits);
    const [full, flat] = await allEnded([
      isStorageFull(services.files),
      services.flatten(frame, { ...edits, quality, keepFrame: kept !== undefined }),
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
      annotated: edits.marks.length > 0,
      ...(flat.original && { originalBytes: flat.original.length }),
    };
    await services.library.add(photo, flat, kept);
    dispatch(photoStored(photo));
    return photo;
  };

export interface Details extends Partial<PhotoLabel> {
  /** A failure's notice goes when a later save of this subject succeeds. */
  subject?: string;
  /** The photo goes at the end of it. */
  set?: PageSet | null;
  /** The look's corners were found on an earlier frame, and the page may have moved since. */
  findAgain?: boolean;
  /** Called before any later save begins. */
  onSaved?(photo: Photo): unknown;
  onFailed?(): void;
}

/** Saves a frame as a new photo, and releases it. Null if that failed, which a notice then tells. */
export const saveFrame =
  (
    frame: Held<SkImage>,
    edits: Edits,
    { subject, set, findAgain, onSaved, onFailed, ...details }: Details,
  ): AppThunk<Promise<Photo | null>> =>
  async (dispatch, _getState, { clock, saves }) => {
    const time = clock.now();
    const label = { ...labelPhoto(newId(time), time), ...details };
    try {
      return await saves.add(sizeOf(frame.value), async () => {
        // The set first, so that no kill can leave a page outside it.
        const outside = set && (await dispatch(putInSet(set, [label.id])).catch(messageOf));
        const look = findAgain ? await dispatch(foundAgain(frame.value, edits.look)) : edits.look;
        const photo = await dispatch(storePicture(frame.value, { ...edits, look }, label));
        await onSaved?.(photo);
        dispatch(problemEnded(subject ?? label.id));
        if (outside) {
          dispatch(problemArose(notInSet(photo, outside)));
        }
        return photo;
      });
    } catch (error) {
      onFailed?.();
      dispatch(problemArose({ ...saveProblem(error, time), subject: subject ?? label.id }));
      if (set && !(error instanceof UnlistedPhotoError)) {
        await dispatch(takeOutOfAllSets([label.id]));
      }
      return null;
    } finally {
      frame.release();
    }
  };

/** As `saveFrame`, with the look and the marks that a board has at the moment of the call. */
export const saveBoard =
  (
    frame: Held<SkImage>,
    board: BoardName,
    details: Details = {},
  ): AppThunk<Promise<Photo | null>> =>
  (dispatch, getState) => {
    const marks = selectMarks(getState(), board);
    const onSaved = (photo: Photo) => {
      const after = details.onSaved?.(photo);
      dispatch(boardSaved({ board, saved: { marks, picture: frame.number, photoId: photo.id } }));
      return after;
    };
    const edits = { marks, look: selectLook(getState(), board) };
    // Marks were made on the picture as it is shown, so with any the look has to stay.
    const findAgain = board === 'live' && marks.length === 0 && selectIsFinding(getState(), board);
    return dispatch(saveFrame(frame, edits, { ...details, findAgain, onSaved }));
  };

/** Makes a photo one of a lesson's pages, or with no set a loose one. `replaced` is asked, once it is saved, whose place it takes. */
export const asPage =
  (set: PageSet | null, replaced: () => string | undefined): AppThunk<Details> =>
  dispatch => {
    const onSaved = ({ id }: Photo) => {
      const replacedId = replaced();
      dispatch(pageSaved({ id, replacedId, lessonId: set?.id }));
      return set && replacedId && dispatch(replaceInSet(set.id, replacedId, id));
    };
    return { set, onSaved };
  };

/** The photo that has this same frame, at an earlier stage of the same working. */
export function earlierStage(
  saved: Board['saved'],
  frame: number,
  marks: Mark[],
): string | undefined {
  const ids = new Set(marks.map(({ id }) => id));
  const goesOn = saved.marks.length === 0 || saved.marks.some(({ id }) => ids.has(id));
  return saved.picture === frame && goesOn ? saved.photoId : undefined;
}

/** Null if the camera's picture is neither live nor frozen. */
export const holdShownFrame =
  (): AppThunk<Held<SkImage> | null> =>
  (dispatch, getState, { frames }) => {
    const { frozen, status } = selectConnection(getState());
    const frame = frozen || status === 'connected' ? frames.hold() : null;
    if (!frame) {
      dispatch(problemArose(NO_PICTURE));
    }
    return frame;
  };

/** Saves the camera's frame as it is on the screen now: into the scan if one is on, or else as a page. */
export const capture =
  (held?: Held<SkImage>): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { scanner }) => {
    const frame = held ?? dispatch(holdShownFrame());
    if (!frame) {
      return null;
    }
    const marks = selectMarks(getState(), 'live');
    const findEarlier = () =>
      earlierStage(selectBoard(getState(), 'live').saved, frame.number, marks);
    // Now, since Next page wipes the board, and again later, since a capture may be under way.
    const earlier = findEarlier();
    const { set } = getState().scan;
    const details = set
      ? scanner.takeByHand(set, dispatch)
      : dispatch(asPage(dispatch(currentLesson()), () => findEarlier() ?? earlier));
    const sourceCameraId = selectConnection(getState()).camera?.id;
    return dispatch(saveBoard(frame, 'live', { ...details, sourceCameraId }));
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
