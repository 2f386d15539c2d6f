import { isAnyOf } from '@reduxjs/toolkit';
import { cameraLeft, connected, freezeToggled, retriesRanOut } from '../camera/connectionSlice';
import { photosDeleted } from '../library/librarySlice';
import { boardSaved, cameraShown, selectBoard } from '../marks/marksSlice';
import { problemEnded } from '../notices/noticesSlice';
import type { StartListening } from '../types';
import { NO_PICTURE } from './saveProblems';

export function listenToCapture(startListening: StartListening): void {
  startListening({
    actionCreator: connected,
    effect({ payload }, { dispatch }) {
      dispatch(cameraShown(payload.id));
    },
  });

  startListening({
    actionCreator: photosDeleted,
    effect({ payload }, { dispatch, getState }) {
      const { photoId } = selectBoard(getState(), 'live').saved;
      if (photoId && payload.includes(photoId)) {
        dispatch(boardSaved({ board: 'live', saved: { marks: [] } }));
      }
    },
  });

  // After each of these, waiting for the camera or freezing is no longer the advice.
  startListening({
    matcher: isAnyOf(connected, freezeToggled, retriesRanOut, cameraLeft),
    effect(_action, { dispatch }) {
      dispatch(problemEnded(NO_PICTURE.subject));
    },
  });
}
