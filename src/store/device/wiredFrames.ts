import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import {
  createWorkletRuntimeForThread,
  getCurrentThreadMarker,
} from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';
import type { WiredViewer } from '../camera/model/adapters';
import { logError } from '../lib/log';

/** The system's threads come and go, and a 4K surface takes 33 MB. */
const MAX_SURFACES = 4;

declare global {
  /**
   * Only on the camera's runtime, since worklets share no closure. By thread, the last used last:
   * on iOS the runtime moves among threads, and a GPU surface works only on the one that made it.
   */
  var cameraSurfaces: Map<number, SkSurface> | undefined;
}

function keepSurfaces(count: number): void {
  'worklet';
  globalThis.cameraSurfaces?.forEach((surface, thread, surfaces) => {
    if (surfaces.size > count) {
      surface.dispose();
      surfaces.delete(thread);
    }
  });
}

function surfaceOfSize(width: number, height: number): SkSurface | null {
  'worklet';
  const surfaces = globalThis.cameraSurfaces ?? new Map<number, SkSurface>();
  globalThis.cameraSurfaces = surfaces;
  const thread = getCurrentThreadMarker();
  let surface = surfaces.get(thread) ?? null;
  surfaces.delete(thread);
  if (surface?.width() !== width || surface.height() !== height) {
    surface?.dispose();
    keepSurfaces(MAX_SURFACES - 1);
    surface = Skia.Surface.MakeOffscreen(width, height);
  }
  if (surface) {
    surfaces.set(thread, surface);
  }
  return surface;
}

/** Clockwise degrees that put a frame upright. */
const UPRIGHT = { up: 0, left: 90, down: 180, right: 270 };

/** A CPU copy, which any thread may draw and Freeze may keep: the camera needs its buffer back. */
function copyOf(frame: Frame, degrees: number): SkImage | null {
  'worklet';
  const { width, height } = frame;
  const [across, down] = degrees % 180 === 0 ? [width, height] : [height, width];
  const surface = surfaceOfSize(across, down);
  if (!surface) {
    return null;
  }
  const buffer = frame.getNativeBuffer();
  let texture: SkImage | undefined;
  let snapshot: SkImage | undefined;
  const canvas = surface.getCanvas();
  canvas.save();
  try {
    texture = Skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
    canvas.translate(across / 2, down / 2);
    canvas.rotate(degrees, 0, 0);
    canvas.scale(frame.isMirrored ? -1 : 1, 1);
    canvas.drawImage(texture, -width / 2, -height / 2);
    surface.flush();
    snapshot = surface.makeImageSnapshot();
    return snapshot.makeNonTextureImage();
  } finally {
    canvas.restore();
    snapshot?.dispose();
    texture?.dispose();
    buffer.release();
  }
}

/**
 * Sends an output's frames to the JavaScript thread. Returns a function that stops it.
 * `frame.orientation` tells how the tablet is held, so it counts only for a camera that is built in.
 */
export function forwardFrames(output: CameraFrameOutput, viewer: WiredViewer, builtIn: boolean) {
  const runtime = createWorkletRuntimeForThread(output.thread);
  // While one copy is on its way no other is made, or a busy app would pile them up.
  const state = createSynchronizable<'ready' | 'sending' | 'resting'>('ready');
  const skip = () => viewer.onSkipped();
  const receive = (image: SkImage) => {
    const rest = viewer.onFrame({ make: () => image, drop: () => image.dispose() });
    state.setBlocking(rest ? 'resting' : 'ready');
    void rest?.then(() => state.setBlocking('ready'));
  };

  scheduleOnRuntime(runtime, () => {
    'worklet';
    output.setOnFrameCallback(frame => {
      try {
        const now = state.getBlocking();
        const image =
          now === 'ready' ? copyOf(frame, builtIn ? UPRIGHT[frame.orientation] : 0) : null;
        if (image) {
          state.setBlocking('sending');
          scheduleOnRN(receive, image);
        } else if (now === 'resting') {
          scheduleOnRN(skip);
        }
      } catch (error) {
        logError(`A camera frame could not be read: ${String(error)}`);
      } finally {
        frame.dispose();
      }
      return true;
    });
  });

  return () =>
    scheduleOnRuntime(runtime, () => {
      'worklet';
      output.setOnFrameCallback(undefined);
      keepSurfaces(0);
    });
}
