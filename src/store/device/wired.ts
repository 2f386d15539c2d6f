import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraDeviceFactory,
  type InterruptionReason,
} from 'react-native-vision-camera';
import type { WiredCameras } from '../camera/model/adapters';
import type { CameraPause } from '../camera/model/cameras';
import { childOf, onAbort, sleep } from '../lib/async';
import { logError } from '../lib/log';
import { clock } from './clock';
import { forwardFrames } from './wiredFrames';

const UNPLUG_POLL_MS = 1000;

/** Android gives no reason, and interrupts for faults too, so there the stall is left to tell. */
const PAUSES: Partial<Record<InterruptionReason, CameraPause>> = {
  'video-device-not-available-with-multiple-foreground-apps': 'split-view',
  'video-device-in-use-by-another-client': 'other-app',
  'video-device-not-available-due-to-system-pressure': 'too-hot',
};

let factory: CameraDeviceFactory | undefined;

async function externalCameras() {
  factory ??= await VisionCamera.createDeviceFactory();
  return factory.cameraDevices.filter(device => device.position === 'external');
}

const cameraWithId = async (id: string) =>
  (await externalCameras()).find(device => device.id === id);

const createOutput = () =>
  VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.UHD_16_9,
    pixelFormat: Platform.OS === 'ios' ? 'yuv' : 'native',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
  });

export const wired: WiredCameras = {
  requestAccess: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),

  list: async () =>
    (await externalCameras()).map(({ id, localizedName: name }) => ({ kind: 'wired', id, name })),

  async play(id, onFrame, signal, onPause) {
    const input = await cameraWithId(id);
    if (!input) {
      return;
    }
    const session = await VisionCamera.createCameraSession(false);
    if (signal.aborted) {
      return;
    }
    const output = createOutput();
    const playing = childOf(signal);
    const listeners = [
      session.addOnErrorListener(() => playing.abort()),
      session.addOnInterruptionStartedListener(reason => onPause(PAUSES[reason] ?? null)),
      session.addOnInterruptionEndedListener(() => onPause(null)),
    ];
    const stopFrames = forwardFrames(output, image =>
      onFrame({ make: () => image, drop: () => image.dispose() }),
    );
    // On Android, configuring any session unbinds them all. Native calls run in the order that they
    // are made, so these are made at the abort itself, before the next session can be configured.
    onAbort(playing.signal, () => {
      listeners.forEach(listener => listener.remove());
      stopFrames();
      Promise.all([session.stop(), session.configure([])]).catch(logError);
    });
    try {
      await session.configure([
        {
          input,
          outputs: [{ output, mirrorMode: 'off' }],
          // In order of priority: the most pixels that the camera gives at 30 fps.
          constraints: [{ fps: 30 }, { resolutionBias: output }],
        },
      ]);
      if (!playing.signal.aborted) {
        await session.start();
      }
      while (!playing.signal.aborted && (await cameraWithId(id))) {
        await sleep(clock, UNPLUG_POLL_MS, playing.signal);
      }
    } finally {
      playing.abort();
    }
  },
};
