import { shallowEqual } from 'react-redux';
import { childOf, createQueue, sleep } from '../lib/async';
import { logError } from '../lib/log';
import type { AppThunk, Services } from '../types';
import {
  cameraAnswered,
  cameraSilent,
  discoveryReported,
  networkAccessLearned,
  pluggedListed,
  searchSettled,
  searchStarted,
  selectWirelessCameras,
} from './cameraListSlice';
import type { CameraAddress } from './model/address';
import {
  announcedCamera,
  hostOf,
  isCameraOf,
  type AnnouncedService,
  type Endpoint,
  type WirelessCamera,
} from './model/cameras';
import { recallCameras } from './remembered';

const PLUG_POLL_MS = 1000;
const CHECK_PATIENCE_MS = 4000;
const CHECKS_AT_ONCE = 8;
const SETTLE_MS = 4000;

/** Polls, because VisionCamera's device listener does not fire on iOS. */
export const watchWiredCameras =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, wired }) => {
    while (!signal.aborted) {
      const cameras = await wired.list().catch(() => []);
      const { plugged } = getState().cameraList;
      if (
        plugged?.length !== cameras.length ||
        cameras.some((camera, i) => !shallowEqual(camera, plugged[i]))
      ) {
        dispatch(pluggedListed(cameras));
      }
      await sleep(clock, PLUG_POLL_MS, signal);
    }
  };

/**
 * Where one picture came from, if any did, and why not. No password is sent unasked: it may be out of
 * date, or the address may be another device's by now.
 */
async function check(target: CameraAddress, { clock, streams }: Services, signal: AbortSignal) {
  const checking = childOf(signal);
  const stop = () => checking.abort();
  const stopTimer = clock.after(CHECK_PATIENCE_MS, stop);
  let found: Endpoint | undefined;
  const onJpeg = (_jpeg: Uint8Array, from: Endpoint) => {
    found = from;
    stop();
  };
  const failure = await streams.find({ ...target, login: undefined }, onJpeg, checking.signal);
  stopTimer();
  stop();
  return { found, failure };
}

/**
 * Checks each remembered camera and each announced service once, several at a time, until `signal`
 * aborts. Printers announce themselves as cameras do, so only what sends a picture is added.
 */
export const searchWirelessCameras =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    dispatch(searchStarted());
    const [access] = await Promise.all([
      services.network.requestAccess(),
      dispatch(recallCameras()),
    ]);
    dispatch(networkAccessLearned(access));
    const cameras = () => selectWirelessCameras(getState());
    const answerOf = (camera: WirelessCamera) => getState().cameraList.answers[camera.id];

    // A camera that hangs keeps only its own lane waiting.
    const lanes = Array.from({ length: CHECKS_AT_ONCE }, createQueue);
    let checks = 0;
    const start = (work: () => Promise<void>) =>
      void lanes[checks++ % CHECKS_AT_ONCE]!(work).catch(logError);

    const checkRemembered = async (camera: WirelessCamera) => {
      const result = access === 'denied' ? null : await check(camera, services, signal);
      // It may have been renamed or forgotten meanwhile.
      const now = cameras().find(({ id }) => id === camera.id);
      if (now && !signal.aborted && answerOf(now) === undefined) {
        const answers = result?.found || result?.failure === 'password';
        dispatch(answers ? cameraAnswered({ ...now, ...result.found }) : cameraSilent(now.id));
      }
    };

    const checkAnnounced = async (service: AnnouncedService) => {
      const known = cameras().find(camera => isCameraOf(service, camera));
      const endpoint =
        !(known && answerOf(known)) && (await check(known ?? service, services, signal)).found;
      const now = cameras().find(({ id }) => id === known?.id);
      if (endpoint && !signal.aborted && (now || !known)) {
        const camera = now
          ? { ...now, ...endpoint }
          : announcedCamera(service.name, endpoint, cameras());
        dispatch(cameraAnswered(camera));
      }
    };

    const seen = new Set<string>();
    const onAnnounced = (service: AnnouncedService) => {
      dispatch(discoveryReported({ failed: false }));
      if (!seen.has(hostOf(service))) {
        seen.add(hostOf(service));
        start(() => checkAnnounced(service));
      }
    };

    const onError = (error: unknown) => {
      logError(error);
      dispatch(discoveryReported({ failed: true }));
    };

    cameras().forEach(camera => start(() => checkRemembered(camera)));
    if (access !== 'denied') {
      services.discovery.scan(onAnnounced, signal, onError).catch(onError);
      await sleep(services.clock, SETTLE_MS, signal);
    }
    if (!signal.aborted) {
      dispatch(searchSettled());
    }
  };
