'worklet';
import { ImageFormat, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Size } from './geometry';

/** Runs `work`, then disposes of `object` whatever happened. */
export function disposing<T extends { dispose(): void }, R>(object: T, work: (object: T) => R): R {
  try {
    return work(object);
  } finally {
    object.dispose();
  }
}

/**
 * Reads only the header: Skia decodes the pixels when they are first drawn.
 * `jpeg` must fill its buffer, because the native `fromBytes` ignores a view's bounds.
 */
export function imageFromJpeg(jpeg: Uint8Array): SkImage | null {
  return disposing(Skia.Data.fromBytes(jpeg), data => Skia.Image.MakeImageFromEncoded(data));
}

export function jpegOf(image: SkImage, quality: number): Uint8Array {
  const jpeg = image.encodeToBytes(ImageFormat.JPEG, quality) as Uint8Array | null;
  if (!jpeg) {
    throw new Error('The picture could not be encoded.');
  }
  return jpeg;
}

export const sizeOf = (image: SkImage) => ({ width: image.width(), height: image.height() });

/** As `disposing`, for work that takes a while. */
export const disposingAfter = <R>(object: { dispose(): void }, work: () => Promise<R>) =>
  work().finally(() => object.dispose());

/** On the CPU: a snapshot of a GPU surface can come out black when it is drawn on another. */
export function render({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const made = Skia.Surface.Make(width, height);
  if (!made) {
    throw new Error('There is not enough memory for the picture.');
  }
  return disposing(made, surface => {
    draw(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  });
}
