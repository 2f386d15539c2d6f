import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

declare global {
  /** Only on the camera's runtime: a GPU surface belongs to its thread, and worklets share no closure. */
  var cameraSurface: SkSurface | null | undefined;
}

function disposeSurface(): void {
  'worklet';
  globalThis.cameraSurface?.dispose();
  globalThis.cameraSurface = null;
}

function surfaceOfSize(width: number, height: number): SkSurface | null {
  'worklet';
  const kept = globalThis.cameraSurface;
  if (kept?.width() === width && kept.height() === height) {
    return kept;
  }
  disposeSurface();
  globalThis.cameraSurface = Skia.Surface.MakeOffscreen(width, height);
  return globalThis.cameraSurface;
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
        console.warn(`A camera frame could not be read: ${error}`);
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
      disposeSurface();
    });
}
