import { isAnyOf } from '@reduxjs/toolkit';
import { problemArose } from '../notices/noticesSlice';
import type { StartListening } from '../types';
import {
  cameraLeft,
  connected,
  connectRequested,
  qualityChosen,
  retryRequested,
} from './connectionSlice';
import { isSharp } from './model/cameras';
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
    actionCreator: connected,
    effect: ({ payload: camera }, { dispatch, getOriginalState }) => {
      const { cameraList, connection } = getOriginalState();
      if (
        connection.status === 'connecting' &&
        isSharp(cameraList.known[camera.id]) &&
        !isSharp(camera)
      ) {
        dispatch(
          problemArose({
            code: 'sharp-failed',
            subject: camera.id,
            title: 'Sharp did not work',
            detail: `${camera.name} sent no picture with Sharp, so it was switched to Smooth. Both are in View.`,
          }),
        );
      }
    },
  });

  startListening({
    actionCreator: pictureTurned,
    effect: (_action, { dispatch }) => dispatch(rememberOrientations()),
  });
}
