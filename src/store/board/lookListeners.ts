import { isAnyOf } from '@reduxjs/toolkit';
import { selectConnection } from '../camera/connectionSlice';
import { pictureTurned } from '../camera/orientationSlice';
import { BOARDS, type BoardName } from '../lib/boards';
import { sizeOf } from '../lib/images';
import { cameraShown, selectIsMarking, selectMarksCamera } from '../marks/marksSlice';
import { moveMarks } from '../marks/moveMarks';
import { lookChange, type Look } from '../paper/model/look';
import {
  cleanSwitched,
  cornersPlaced,
  NOT_CLEANING,
  pageOpened,
  pageSeen,
  selectPage,
} from '../paper/pageSlice';
import { recallCleaning, rememberCleaning } from '../paper/remembered';
import { watchPage } from '../paper/watchPage';
import type { RootState, StartListening } from '../types';
import { selectLook } from './looks';
import { shownPageTurned } from './shownPageSlice';

/**
 * The look that the marks go to. They follow the frame when the teacher changes the look, but the
 * page when it moves: also when it has been out of sight, and turns up somewhere else.
 */
function lookForMarks(before: RootState, now: RootState, board: BoardName): Look {
  const look = selectLook(now, board);
  const [was, is] = [selectPage(before, board), selectPage(now, board)];
  const lastSeen = was.found ?? was.lost;
  return is.found && lastSeen && !is.placed ? { ...look, corners: lastSeen } : look;
}

function moveMarksWithLook(startListening: StartListening, board: BoardName): void {
  startListening({
    matcher: isAnyOf(pictureTurned, shownPageTurned, cleanSwitched, cornersPlaced, pageSeen),
    effect(_action, { dispatch, getState, getOriginalState, extra: { slots } }) {
      const from = selectLook(getOriginalState(), board);
      const to = lookForMarks(getOriginalState(), getState(), board);
      const hasChanged = from.corners !== to.corners || from.orientation !== to.orientation;
      const frame = hasChanged && slots[board].hold();
      if (frame) {
        dispatch(moveMarks(board, lookChange(sizeOf(frame.value), from, to)));
        frame.release();
      }
    },
  });
}

/** While Clean page is off, or there is no camera, nothing runs. */
function watchWhileClean(startListening: StartListening, board: BoardName): void {
  const isOn = (state: RootState) =>
    selectPage(state, board).clean && (board !== 'live' || selectConnection(state).camera !== null);
  startListening({
    predicate: (action, now, before) =>
      isOn(now) !== isOn(before) ||
      (!pageSeen.match(action) && selectPage(now, board) !== selectPage(before, board)),
    async effect(_action, task) {
      task.cancelActiveListeners();
      if (isOn(task.getState())) {
        await watchPage(task, board, {
          isMarking: () => selectIsMarking(task.getState(), board),
          ...(board === 'live' && {
            onSurvey: (frame, page) => task.extra.scanner.see(task, frame, page),
          }),
        });
      }
    },
  });
}

export function listenToLooks(startListening: StartListening): void {
  for (const board of BOARDS) {
    moveMarksWithLook(startListening, board);
    watchWhileClean(startListening, board);
  }

  startListening({
    actionCreator: cameraShown,
    async effect({ payload: cameraId }, { dispatch, getState, getOriginalState }) {
      if (cameraId !== selectMarksCamera(getOriginalState())) {
        dispatch(pageOpened({ board: 'live', ...NOT_CLEANING }));
        const untouched = selectPage(getState(), 'live');
        const cleaning = await dispatch(recallCleaning(cameraId));
        if (cleaning && selectPage(getState(), 'live') === untouched) {
          dispatch(pageOpened({ ...cleaning, board: 'live' }));
        }
      }
    },
  });

  startListening({
    matcher: isAnyOf(cleanSwitched, cornersPlaced),
    async effect(_action, { dispatch, getState, getOriginalState }) {
      const { camera } = selectConnection(getState());
      if (camera && selectPage(getState(), 'live') !== selectPage(getOriginalState(), 'live')) {
        await dispatch(rememberCleaning(camera.id));
      }
    },
  });
}
