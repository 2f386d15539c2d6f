import type { SkImage } from '@shopify/react-native-skia';
import { childOf, onAbort, sleep, until } from '../model/async';
import type { CameraSource } from '../model/cameras';
import type { Offer } from '../model/slot';
import { BacklogGate } from '../model/stream/BacklogGate';
import type { Task } from '../types';
import { networkAccessLearned, selectWirelessCameras } from './cameraListSlice';
import {
  connected,
  connectFailed,
  frameRateMeasured,
  retriesRanOut,
  streamDropped,
  type ConnectFailure,
  type ConnectTarget,
} from './connectionSlice';
import { addressFeed, cameraFeed, withSecondTry, type Feed } from './feeds';

const CONNECT_DEADLINE_MS = 9000;
const STALL_MS = 3000;
const RETRIES = 5;
const RETRY_SPACING_MS = 2000;

/** One camera's connection, from Connect until its signal aborts or the camera is lost. */
type Session = Task;

interface Showing {
  wasLive: boolean;
  /** Absent if the feed went quiet rather than ending. */
  failure?: ConnectFailure;
}

async function reportFrameRate({ dispatch, extra, signal }: Session, takeCount: () => number) {
  while (!signal.aborted) {
    const start = extra.clock.elapsed();
    await sleep(extra.clock, 1000, signal);
    if (!signal.aborted) {
      const seconds = Math.max(extra.clock.elapsed() - start, 1000) / 1000;
      dispatch(frameRateMeasured(Math.round(takeCount() / seconds)));
    }
  }
}

/** Shows a feed until it ends, stalls, or the app goes to the background. */
function show(session: Session, feed: Feed, firstFrameMs: number): Promise<Showing> {
  const { clock, frames, system } = session.extra;
  const running = childOf(session.signal);
  const stop = () => running.abort();
  const showing: Showing = { wasLive: false };
  let stopWatchdog = clock.after(firstFrameMs, stop);
  let count = 0;
  const gate = new BacklogGate(clock, (frame: Offer<SkImage>) => frames.offer(frame));

  const goLive = (camera: CameraSource) => {
    showing.wasLive = true;
    const lastConnectedAt = new Date(clock.now()).toISOString();
    session.dispatch(connected({ ...camera, lastConnectedAt }));
    reportFrameRate({ ...session, signal: running.signal }, () => {
      const counted = count;
      count = 0;
      return counted;
    });
  };

  feed((frame, camera, nextHasBegun = false) => {
    if (running.signal.aborted) {
      frame.drop?.();
      return;
    }
    gate.pass(frame, nextHasBegun);
    stopWatchdog();
    stopWatchdog = clock.after(STALL_MS, stop);
    if (showing.wasLive) {
      count++;
    } else {
      goLive(camera);
    }
    if (system.isInBackground()) {
      stop();
    }
  }, running.signal).then(failure => {
    showing.failure = failure;
    stop();
  });

  // Not waiting for the feed to wind down: a camera whose cable was pulled may never.
  return new Promise(resolve =>
    onAbort(running.signal, () => {
      stopWatchdog();
      gate.close();
      resolve({ ...showing });
    }),
  );
}

/** Retries until five in a row have failed. Time in the background spends none. */
export async function reconnect(session: Session): Promise<void> {
  const { dispatch, getState, extra, signal } = session;
  const { camera } = getState().connection;
  let failures = 0;
  while (camera && !signal.aborted && failures < RETRIES) {
    if (extra.system.isInBackground()) {
      await until(extra.system.onForeground, signal);
      failures = 0;
      continue;
    }
    const spacing = sleep(extra.clock, RETRY_SPACING_MS, signal);
    const { wasLive } = await show(session, cameraFeed(camera, extra), STALL_MS);
    if (signal.aborted) {
      return;
    }
    dispatch(streamDropped());
    failures = wasLive || extra.system.isInBackground() ? 0 : failures + 1;
    if (failures < RETRIES) {
      await spacing;
    }
  }
  if (!signal.aborted) {
    dispatch(retriesRanOut());
  }
}

async function refusal(session: Session, target: ConnectTarget): Promise<ConnectFailure | null> {
  if (target.kind === 'wired') {
    return (await session.extra.wired.requestAccess()) ? null : 'camera-denied';
  }
  const access = await session.extra.network.requestAccess();
  session.dispatch(networkAccessLearned(access));
  return access === 'denied' ? 'network-denied' : null;
}

function firstFeed({ getState, extra }: Session, target: ConnectTarget): Feed {
  const feed =
    target.kind === 'address'
      ? addressFeed(target, selectWirelessCameras(getState()), extra)
      : cameraFeed(target, extra);
  return withSecondTry(feed, extra);
}

export async function connect(session: Session, target: ConnectTarget): Promise<void> {
  const { dispatch, signal } = session;
  const silence = target.kind === 'wired' ? 'wired-failed' : 'unreachable';
  const refused = await refusal(session, target).catch(() => silence as ConnectFailure);
  if (signal.aborted) {
    return;
  }
  const { wasLive, failure = silence } = refused
    ? { wasLive: false, failure: refused }
    : await show(session, firstFeed(session, target), CONNECT_DEADLINE_MS);
  if (signal.aborted) {
    return;
  }
  if (wasLive) {
    dispatch(streamDropped());
    await reconnect(session);
  } else {
    dispatch(connectFailed(failure));
  }
}
