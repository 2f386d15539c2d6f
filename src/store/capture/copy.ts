import * as v from 'valibot';
import type { PageSet } from '../library/model/album';
import type { Photo } from '../library/model/photo';
import { copyTitle } from '../library/model/titles';
import { replaceInSet } from '../library/sets';
import { boardDiscarded, marksOpened, selectBoard, selectMarks } from '../marks/marksSlice';
import { sameMarks } from '../marks/model/mark';
import { PLAIN } from '../page/model/look';
import { sameCorners } from '../page/model/placing';
import { NOT_CLEANING, pageOpened, selectCorners } from '../page/pageSlice';
import type { AppThunk, RootState, Services } from '../types';
import { saveBoard } from './capture';
import { copyClosed, copyOpened, copySaved } from './copySlice';
import { selectLook } from './looks';
import { EditsSchema, type Edits } from './model/edits';

const UNEDITED: Edits = { look: PLAIN, marks: [] };

/** The frame that a photo was made from, and what was done to it. Failing that, the photo itself. */
export async function readSource(photo: Photo, { files, library }: Services) {
  const original = await library.readOriginal(photo);
  const edits = v.safeParse(EditsSchema, original?.edits);
  return original && edits.success
    ? { jpeg: original.jpeg, ...edits.output }
    : { jpeg: await files.read(photo.fileUri), ...UNEDITED };
}

/** Puts a photo on the copy's board. Changes to that same photo that are still there are kept. */
export const openCopy =
  (photo: Photo, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { jpeg, look, marks } = await readSource(photo, services);
    const frame = await services.codec.decode(jpeg);
    if (!frame) {
      throw new Error('The file is damaged.');
    }
    if (signal.aborted) {
      return frame.dispose();
    }
    if (getState().copy.photoId !== photo.id) {
      dispatch(copyOpened({ photoId: photo.id, savedLook: look }));
      dispatch(pageOpened({ board: 'copy', clean: look.corners !== null, placed: look.corners }));
      dispatch(marksOpened({ board: 'copy', marks }));
    }
    await services.slots.copy.offer({ make: () => frame, drop: () => frame.dispose() });
  };

export const closeCopy = (): AppThunk => dispatch => {
  dispatch(copyClosed());
  dispatch(pageOpened({ board: 'copy', ...NOT_CLEANING }));
  dispatch(boardDiscarded({ board: 'copy' }));
};

export const selectCopyUnsaved = (state: RootState) =>
  !sameMarks(selectMarks(state, 'copy'), selectBoard(state, 'copy').saved.marks) ||
  !sameCorners(selectCorners(state, 'copy'), state.copy.savedLook.corners);

/**
 * The copy is named after its photo. In the set that it was opened from, it takes the place of
 * `replaced`: that photo, or the copy that was saved last.
 */
export const saveCopy =
  (photo: Photo, set?: PageSet, replaced = photo): AppThunk<Promise<Photo | null>> =>
  async (dispatch, getState, { slots }) => {
    const frame = slots.copy.hold();
    const look = selectLook(getState(), 'copy');
    const { id, title, sourceCameraId } = photo;
    const details = { title: copyTitle(title), sourceCameraId, subject: `copy/${id}` };
    const copy = frame && (await dispatch(saveBoard(frame, 'copy', details)));
    if (copy) {
      dispatch(copySaved(look));
    }
    if (copy && set) {
      await dispatch(replaceInSet(set.id, replaced.id, copy.id));
    }
    return copy;
  };
