import { isAnyOf } from '@reduxjs/toolkit';
import type { StartListening } from '../types';
import {
  cameraLeft,
  connected,
  connectRequested,
  qualityChosen,
  retryRequested,
} from './connectionSlice';
import { pictureTurned } from './orientationSlice';
import { rememberCamera, rememberOrientations } from './remembered';
import { connect, reconnect, restart } from './session';

export function listenToCamera(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(connectRequested, retryRequested, qualityChosen, cameraLeft),
    effect: async (action, session) => {
      if (retryRequested.match(action) && session.getOriginalState().connection.status !== 'lost') {
        return;
      }
      if (
        qualityChosen.match(action) &&
        session.getOriginalState().connection === session.getState().connection
      ) {
        return;
      }
      session.cancelActiveListeners();
      if (connectRequested.match(action)) {
        await connect(session, action.payload);
      } else if (retryRequested.match(action)) {
        await reconnect(session);
      } else if (qualityChosen.match(action)) {
        await restart(session);
      }
    },
  });

  startListening({
    predicate: (_action, { connection: now }, { connection: before }) =>
      now.frozen !== before.frozen || now.camera !== before.camera,
    effect: (_action, { getState, extra: { frames } }) => {
      const { camera, frozen } = getState().connection;
      if (!camera) {
        frames.clear();
      }
      frames.setPaused('frozen', frozen);
    },
  });

  startListening({
    actionCreator: connected,
    effect: ({ payload }, { dispatch }) => dispatch(rememberCamera(payload)),
  });

  startListening({
    actionCreator: pictureTurned,
    effect: (_action, { dispatch }) => dispatch(rememberOrientations()),
  });
}
