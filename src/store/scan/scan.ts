import { cleanSwitched, saveBegan, saveEnded, typingEnded } from '../board/boardSlice';
import { albumDeleted, selectPhoto } from '../library/librarySlice';
import { deletePhotos } from '../library/manage';
import { newSet } from '../library/model/album';
import { scanTitle } from '../library/model/titles';
import { closeSet } from '../teaching/lessons';
import { cameraGone, scanChanged, selectTeaching } from '../teaching/teachingSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectLastTakeId, takeChanged } from './scanSlice';

export const startScan =
  (): AppThunk =>
  (dispatch, getState, { clock, scanner }) => {
    if (!selectTeaching(getState()).scan) {
      scanner.startOver();
      dispatch(typingEnded({ board: 'live' }));
      dispatch(scanChanged(newSet(scanTitle(clock.now()), clock.now())));
      dispatch(cleanSwitched({ board: 'live', clean: true }));
    }
  };

/** What Retake shows, and would delete. */
export const selectLastTake = (state: RootState) =>
  selectPhoto(state, selectLastTakeId(state) ?? '');

/** That sheet is taken again once it has been touched. */
const dropTake =
  (dropped: 'retaken' | 'failed'): AppThunk =>
  (dispatch, _getState, { scanner }) => {
    scanner.spotter.forgetLast();
    dispatch(takeChanged({ dropped }));
  };

/** Deletes the photo that was shown, unless another sheet has been taken since. */
export const retake =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const last = selectLastTake(getState());
    if (last?.id === id) {
      dispatch(dropTake('retaken'));
      await dispatch(deletePhotos([last]));
    }
  };

/** Resolves, once its pages are saved, with the set's id. A set that has no page is dropped. */
export const finishScan = (): AppThunk<Promise<string | null>> => async (dispatch, getState) => {
  const set = selectTeaching(getState()).scan;
  dispatch(scanChanged(null));
  return set && (await dispatch(closeSet(set))) > 0 ? set.id : null;
};

export function listenToScan(startListening: StartListening): void {
  // A take by hand, with Capture or Next page, counts as Scan's own do.
  startListening({
    actionCreator: saveBegan,
    effect({ payload: { board, target } }, { dispatch, getState, extra }) {
      const { id } = target.label;
      const { scan } = selectTeaching(getState());
      if (scan && target.set?.id === scan.id && !selectPhoto(getState(), id)) {
        if (board === 'live') {
          extra.scanner.spotter.noteTaken();
        }
        dispatch(takeChanged({ id }));
      }
    },
  });

  startListening({
    actionCreator: saveEnded,
    effect({ payload: { target } }, { dispatch, getState }) {
      if (target.label.id === selectLastTakeId(getState()) && !selectLastTake(getState())) {
        dispatch(dropTake('failed'));
      }
    },
  });

  startListening({
    actionCreator: cameraGone,
    async effect(_action, { dispatch }) {
      await dispatch(finishScan());
    },
  });

  // Gallery can be opened during a scan, and the next page would bring a deleted set back.
  startListening({
    actionCreator: albumDeleted,
    effect({ payload: id }, { dispatch, getState }) {
      if (selectTeaching(getState()).scan?.id === id) {
        dispatch(scanChanged(null));
      }
    },
  });
}
