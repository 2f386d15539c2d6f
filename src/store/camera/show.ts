import type { SkImage } from '@shopify/react-native-skia';
import { childOf, onAbort, sleep } from '../lib/async';
import type { Offer } from '../lib/Slot';
import type { Task } from '../types';
import { connected, frameRateMeasured, pauseChanged, type ConnectFailure } from './connectionSlice';
import { DecodeWatch } from './DecodeWatch';
import type { Feed } from './feeds';
import { BacklogGate } from './model/BacklogGate';
import type { CameraPause, CameraSource } from './model/cameras';

export const STALL_MS = 3000;

export interface Showing {
  /** How long the first picture took. Absent if none came. */
  firstPictureMs?: number;
  /** Absent if the feed went quiet rather than ending. */
  failure?: ConnectFailure;
}

async function reportFrameRate({ dispatch, extra, signal }: Task, takeCount: () => number) {
  while (!signal.aborted) {
    const start = extra.clock.elapsed();
    await sleep(extra.clock, 1000, signal);
    if (!signal.aborted) {
      const seconds = Math.max(extra.clock.elapsed() - start, 1000) / 1000;
      dispatch(frameRateMeasured(Math.round(takeCount() / seconds)));
    }
  }
}

/** Shows a feed until it ends, sends nothing that decodes, or the app goes to the background. */
export function show(session: Task, feed: Feed, patienceMs: number): Promise<Showing> {
  const { dispatch, getState, extra } = session;
  const { clock, system } = extra;
  const start = clock.elapsed();
  const running = childOf(session.signal);
  const stop = () => running.abort();
  const isHeeded = () => !running.signal.aborted && !getState().connection.pause;
  const showing: Showing = {};
  let camera: CameraSource;
  let count = 0;

  let stopWatchdog = clock.after(patienceMs, stop);
  const allow = (ms: number) => {
    stopWatchdog();
    stopWatchdog = clock.after(ms, stop);
  };

  const watch = new DecodeWatch(extra, () => {
    if (!isHeeded()) {
      return;
    }
    allow(STALL_MS);
    if (showing.firstPictureMs === undefined || getState().connection.status !== 'connected') {
      dispatch(connected({ ...camera, lastConnectedAt: new Date(clock.now()).toISOString() }));
    }
    if (showing.firstPictureMs === undefined) {
      showing.firstPictureMs = clock.elapsed() - start;
      void reportFrameRate({ ...session, signal: running.signal }, () => {
        const counted = count;
        count = 0;
        return counted;
      });
    }
  });
  const gate = new BacklogGate(clock, (frame: Offer<SkImage>) => watch.offer(frame));

  const onFrame = (frame: Offer<SkImage> | null, from: CameraSource, nextHasBegun = false) => {
    if (!isHeeded()) {
      frame?.drop?.();
      return;
    }
    camera = from;
    // Most frames are never decoded, so each is taken to be as good as the last one that was.
    if (watch.decodes) {
      count++;
      allow(STALL_MS);
    }
    if (frame) {
      gate.pass(frame, nextHasBegun);
    }
    if (system.isInBackground()) {
      stop();
    }
  };

  /** A pause is waited out for as long as it takes, unless it keeps the camera from connecting. */
  const onPause = (pause: CameraPause | null) => {
    if (running.signal.aborted) {
      return;
    }
    if (pause && getState().connection.status === 'connecting') {
      showing.failure = pause;
      stop();
    } else if (pause || getState().connection.pause) {
      dispatch(pauseChanged(pause));
      watch.decodes = null;
      if (pause) {
        stopWatchdog();
      } else {
        allow(patienceMs);
      }
    }
  };

  void feed(onFrame, running.signal, onPause).then(async failure => {
    await watch.sampling;
    showing.failure = failure;
    stop();
  });

  // Not waiting for the feed to wind down: a camera whose cable was pulled may never.
  return new Promise(resolve =>
    onAbort(running.signal, () => {
      stopWatchdog();
      gate.close();
      resolve({ ...showing, ...(watch.decodes === false && { failure: 'undecodable' }) });
    }),
  );
}
