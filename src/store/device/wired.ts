import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraDeviceFactory,
} from 'react-native-vision-camera';
import type { WiredCameras } from '../model/adapters';
import { childOf, sleep } from '../model/async';
import { clock } from './clock';
import { forwardFrames } from './wiredFrames';

const UNPLUG_POLL_MS = 1000;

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

  async play(id, onFrame, signal) {
    const input = await cameraWithId(id);
    if (!input) {
      return;
    }
    const session = await VisionCamera.createCameraSession(false);
    const output = createOutput();
    const playing = childOf(signal);
    const errors = session.addOnErrorListener(() => playing.abort());
    const stopFrames = forwardFrames(output, image =>
      onFrame({ make: () => image, drop: () => image.dispose() }),
    );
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
      errors.remove();
      stopFrames();
      await session.stop();
      await session.configure([]);
    }
  },
};
