import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import {
  createWorkletRuntimeForThread,
  getCurrentThreadMarker,
} from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';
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

/**
 * A CPU copy, which any thread may draw and Freeze may keep: the camera needs its buffer back.
 * `frame.orientation` is ignored, as it tells how the tablet is held, and this camera is not on it.
 */
function copyOf(frame: Frame): SkImage | null {
  'worklet';
  const { width, height } = frame;
  const surface = surfaceOfSize(width, height);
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
    if (frame.isMirrored) {
      canvas.translate(width, 0);
      canvas.scale(-1, 1);
    }
    canvas.drawImage(texture, 0, 0);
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

/** Sends an output's frames to the JavaScript thread. Returns a function that stops it. */
export function forwardFrames(output: CameraFrameOutput, onImage: (image: SkImage) => void) {
  const runtime = createWorkletRuntimeForThread(output.thread);
  // While one copy is on its way no other is made, or a busy app would pile them up.
  const onItsWay = createSynchronizable(false);
  const receive = (image: SkImage) => {
    onItsWay.setBlocking(false);
    onImage(image);
  };

  scheduleOnRuntime(runtime, () => {
    'worklet';
    output.setOnFrameCallback(frame => {
      try {
        const image = onItsWay.getBlocking() ? null : copyOf(frame);
        if (image) {
          onItsWay.setBlocking(true);
          scheduleOnRN(receive, image);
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
