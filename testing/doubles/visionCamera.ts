// Stands in for react-native-vision-camera and its worklets package.
import { Skia, type SkImage } from '@shopify/react-native-skia';
import type * as Library from 'react-native-vision-camera';
import { imageFromJpeg } from '../../src/store/model/images';

type Device = Pick<Library.CameraDevice, 'id' | 'localizedName' | 'position'>;
type OnFrame = (frame: Library.Frame) => boolean;

const atRest = () => ({
  devices: [] as Device[],
  permission: 'not-determined' as Library.PermissionStatus,
  grants: true,
  running: false,
  connections: [] as Library.CameraSessionConnection[],
  outputOptions: null as Library.FrameOutputOptions | null,
  errorListeners: new Set<(error: Error) => void>(),
  onFrame: undefined as OnFrame | undefined,
  /** Frames and buffers that the app has not given back. The real camera stalls at a few. */
  lent: 0,
});

const textures = new Map<unknown, SkImage>();
Skia.Image.MakeImageFromNativeBuffer = pointer => textures.get(pointer)!;

export const usb = Object.assign(atRest(), {
  reset: () => Object.assign(usb, atRest()),

  send(jpeg: Uint8Array, isMirrored = false) {
    if (!usb.running || !usb.onFrame) {
      return;
    }
    const image = imageFromJpeg(jpeg)!;
    const frame: Partial<Library.Frame> = {
      width: image.width(),
      height: image.height(),
      isMirrored,
      orientation: 'left',
      getNativeBuffer() {
        const pointer = BigInt(usb.lent++) as Library.NativeBuffer['pointer'];
        textures.set(pointer, image);
        return { pointer, release: () => usb.lent-- };
      },
      dispose() {
        image.dispose();
        usb.lent--;
      },
    };
    usb.lent++;
    usb.onFrame(frame as Library.Frame);
  },
});

const session: Partial<Library.CameraSession> = {
  async configure(connections) {
    usb.connections = connections;
    return [];
  },
  async start() {
    usb.running = true;
  },
  async stop() {
    usb.running = false;
  },
  addOnErrorListener(listener) {
    usb.errorListeners.add(listener);
    return { remove: () => usb.errorListeners.delete(listener) };
  },
};

const factory: Partial<Library.CameraDeviceFactory> = {
  get cameraDevices() {
    return usb.devices as Library.CameraDevice[];
  },
  // As on iOS, the listener never fires.
  addOnCameraDevicesChangedListener: () => ({ remove() {} }),
};

const output: Partial<Library.CameraFrameOutput> = {
  setOnFrameCallback(onFrame) {
    usb.onFrame = onFrame;
  },
};

export const VisionCamera: Partial<typeof Library.VisionCamera> = {
  get cameraPermissionStatus() {
    return usb.permission;
  },
  async requestCameraPermission() {
    if (usb.permission === 'not-determined') {
      usb.permission = usb.grants ? 'authorized' : 'denied';
    }
    return usb.permission === 'authorized';
  },
  createDeviceFactory: async () => factory as Library.CameraDeviceFactory,
  createCameraSession: async () => session as Library.CameraSession,
  createFrameOutput(options) {
    usb.outputOptions = options;
    return output as Library.CameraFrameOutput;
  },
};

export const CommonResolutions: Partial<typeof Library.CommonResolutions> = {
  UHD_16_9: { width: 2160, height: 3840 },
};

export const createWorkletRuntimeForThread = (thread: Library.NativeThread) => ({ thread });
