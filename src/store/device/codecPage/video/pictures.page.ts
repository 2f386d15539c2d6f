import type { Size } from '../../../lib/geometry';
import { jpegToI420, toI420 } from './i420';

/** A decoded shot: a JPEG's own planes at the video's size, or any other as a bitmap. */
export type Picture = VideoFrame | ImageBitmap;

/** Decoding to planes is given up once it has been wasted this much more often than not. */
const MAX_WASTED = 12;

/** Null where the browser has no `ImageDecoder`, as on an iPad, or it gives something else. */
async function planesOf(data: Uint8Array, { width, height }: Size): Promise<VideoFrame | null> {
  if (!('ImageDecoder' in window)) {
    return null;
  }
  const decoder = new ImageDecoder({ data, type: 'image/jpeg' });
  const { image } = await decoder.decode().finally(() => decoder.close());
  const { format, colorSpace, visibleRect: rect } = image;
  if (
    format === 'I420' &&
    colorSpace.fullRange &&
    rect?.width === width &&
    rect.height === height
  ) {
    return image;
  }
  image.close();
  return null;
}

/** Decodes off this thread, to planes if it can: that spares two conversions and most of the copying. */
export function decoderFor(size: Size) {
  let wasted = 0;
  return async (jpeg: Uint8Array<ArrayBuffer>): Promise<Picture> => {
    const frame = wasted < MAX_WASTED ? await planesOf(jpeg, size).catch(() => null) : null;
    wasted += frame ? -1 : 1;
    return frame ?? createImageBitmap(new Blob([jpeg], { type: 'image/jpeg' }));
  };
}

/** Gives a picture as I420 of this size, whole and centred on black. Each call reuses the last one's bytes. */
export function fitterFor(size: Size) {
  const { width, height } = size;
  const planes = new Uint8Array(width * height * 1.5);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';

  function pixelsOf(picture: ImageBitmap): Int32Array {
    const scale = Math.min(width / picture.width, height / picture.height);
    // A bar is an even number of pixels wide, since two share a colour.
    const bar = (room: number, side: number) => 2 * Math.round((room - side * scale) / 4);
    const [x, y] = [bar(width, picture.width), bar(height, picture.height)];
    if (x > 0 || y > 0) {
      context.fillRect(0, 0, width, height);
    }
    context.drawImage(picture, x, y, width - 2 * x, height - 2 * y);
    return new Int32Array(context.getImageData(0, 0, width, height).data.buffer);
  }

  return async (picture: Picture): Promise<Uint8Array> => {
    if (picture instanceof ImageBitmap) {
      toI420(pixelsOf(picture), size, planes);
    } else {
      await picture.copyTo(planes);
      jpegToI420(planes, size);
    }
    return planes;
  };
}
