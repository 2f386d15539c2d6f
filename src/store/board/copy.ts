import type { PageSet } from '../library/model/album';
import type { Photo } from '../library/model/photo';
import { copyTitle } from '../library/model/titles';
import { replaceInSet } from '../library/sets';
import type { AppThunk, RootState } from '../types';
import { saveBoard } from './capture';
import { copyClosed, copyOpened, copySaved } from './copySlice';
import { selectIsEdited, selectLook } from './looks';
import { clearBoard, openSource, putOnBoard } from './sources';

/** Puts a photo on the copy's board. Changes to that same photo that are still there are kept. */
export const openCopy =
  (photo: Photo, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { frame, edits } = await openSource(photo, services);
    if (signal.aborted) {
      return frame.dispose();
    }
    if (getState().copy.photoId !== photo.id) {
      dispatch(copyOpened({ photoId: photo.id, savedLook: edits.look }));
      dispatch(putOnBoard('copy', edits));
    }
    await services.slots.copy.offer({ make: () => frame, drop: () => frame.dispose() });
  };

export const closeCopy = (): AppThunk => dispatch => {
  dispatch(copyClosed());
  dispatch(clearBoard('copy'));
};

export const selectCopyUnsaved = (state: RootState) =>
  selectIsEdited(state, 'copy', state.copy.savedLook);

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
