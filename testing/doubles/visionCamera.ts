// Stands in for react-native-vision-camera and its worklets package.
import { Skia, type SkImage } from '@shopify/react-native-skia';
import type * as Library from 'react-native-vision-camera';
import { createQueue } from '../../src/store/lib/async';
import { imageFromJpeg } from '../../src/store/lib/images';

type Device = Pick<Library.CameraDevice, 'id' | 'localizedName' | 'position'>;
type OnFrame = (frame: Library.Frame) => boolean;

const atRest = () => ({
  devices: [] as Device[],
  permission: 'not-determined' as Library.PermissionStatus,
  grants: true,
  running: false,
  sessionsMade: 0,
  /** Native calls run in order, each after this. */
  nativeDelay: () => Promise.resolve(),
  /** The thread that the frame callback is on. On iOS it changes from one frame to another. */
  thread: 1,
  interruption: null as Library.InterruptionReason | null,
  interruptionListeners: new Set<(reason: Library.InterruptionReason | null) => void>(),
  connections: [] as Library.CameraSessionConnection[],
  outputOptions: null as Library.FrameOutputOptions | null,
  errorListeners: new Set<(error: Error) => void>(),
  onFrame: undefined as OnFrame | undefined,
  /** Frames and buffers that the app has not given back. The real camera stalls at a few. */
  lent: 0,
});

const textures = new Map<unknown, SkImage>();
Skia.Image.MakeImageFromNativeBuffer = pointer => textures.get(pointer)!;

// A GPU surface belongs to the context of the thread that made it, and cannot be read on another.
const makeOffscreen = Skia.Surface.MakeOffscreen.bind(Skia.Surface);
Skia.Surface.MakeOffscreen = (width, height) => {
  const [surface, thread] = [makeOffscreen(width, height)!, usb.thread];
  const snapshot = surface.makeImageSnapshot.bind(surface);
  surface.makeImageSnapshot = () =>
    Object.assign(snapshot(), thread === usb.thread ? {} : { makeNonTextureImage: () => null });
  return surface;
};

export const usb = Object.assign(atRest(), {
  reset: () => Object.assign(usb, atRest()),

  /** As iOS does in Split View: no error, and no frames until it is over. */
  interrupt(reason: Library.InterruptionReason | null) {
    usb.interruption = reason;
    usb.interruptionListeners.forEach(listener => listener(reason));
  },

  send(jpeg: Uint8Array, isMirrored = false) {
    if (!usb.running || !usb.onFrame || usb.interruption) {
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

const nativeQueue = createQueue();
const natively = (work: () => void) => nativeQueue(() => usb.nativeDelay().then(work));

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

let bound: object | null = null;

/** As on Android, configuring any session unbinds whichever one has the camera. */
function createSession(): Partial<Library.CameraSession> {
  usb.sessionsMade++;
  const session: Partial<Library.CameraSession> = {
    configure: connections =>
      natively(() => {
        Object.assign(usb, { connections, running: false });
        bound = connections.length > 0 ? session : null;
      }).then(() => []),
    start: () =>
      natively(() => {
        usb.running ||= bound === session;
        usb.interrupt(usb.interruption);
      }),
    stop: () => natively(() => (usb.running &&= bound !== session)),
    addOnErrorListener: listener => listen(usb.errorListeners, listener),
    addOnInterruptionStartedListener: listener =>
      listen(usb.interruptionListeners, reason => reason && listener(reason)),
    addOnInterruptionEndedListener: listener =>
      listen(usb.interruptionListeners, reason => reason ?? listener()),
  };
  return session;
}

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
  createCameraSession: async () => createSession() as Library.CameraSession,
  createFrameOutput(options) {
    usb.outputOptions = options;
    return output as Library.CameraFrameOutput;
  },
};

export const CommonResolutions: Partial<typeof Library.CommonResolutions> = {
  UHD_16_9: { width: 2160, height: 3840 },
};

export const getCurrentThreadMarker = () => usb.thread;

export const createWorkletRuntimeForThread = (thread: Library.NativeThread) => ({ thread });
