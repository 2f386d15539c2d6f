import { selectConnection, streamDropped } from '../camera/connectionSlice';
import { childOf } from '../lib/async';
import { deleteAlbum } from '../library/manage';
import type { StartListening } from '../types';
import { runTimeLapse } from './run';
import {
  albumDeleteEnded,
  albumDeleteRequested,
  runInterrupted,
  runStarted,
  stopRequested,
} from './timeLapseSlice';

export function listenToTimeLapse(startListening: StartListening): void {
  startListening({
    actionCreator: runStarted,
    effect: async ({ payload }, listener) => {
      const running = childOf(listener.signal);
      const stop = () => running.abort();
      listener.condition((_action, { timeLapse }) => timeLapse.ending !== null).then(stop, stop);
      await runTimeLapse({ ...listener, signal: running.signal }, payload);
    },
  });

  startListening({
    actionCreator: streamDropped,
    effect: async (_action, { dispatch, getState, extra }) => {
      const { camera } = selectConnection(getState());
      if (extra.system.isInBackground()) {
        // The teacher went on to another app from a share sheet, which `onLeave` does not tell.
        dispatch(runInterrupted('background'));
      } else if (getState().timeLapse.running && camera?.kind === 'wired') {
        const plugged = await extra.wired.list().catch(() => []);
        if (!plugged.some(({ id }) => id === camera.id)) {
          dispatch(runInterrupted('unplugged'));
        }
      }
    },
  });

  startListening({
    actionCreator: albumDeleteRequested,
    effect: async ({ payload: { id, withPhotos } }, { condition, dispatch, getState }) => {
      const { albumId, running } = getState().timeLapse;
      if (running && albumId === id) {
        const ended = condition((_action, { timeLapse }) => !timeLapse.running);
        dispatch(stopRequested());
        await ended;
      }
      await dispatch(deleteAlbum(id, withPhotos));
      dispatch(albumDeleteEnded(id));
    },
  });
}
