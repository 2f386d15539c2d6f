import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import type { Codec } from '../../lib/codec';
import { disposingAfter, render, sizeOf } from '../../lib/images';

const THUMBNAIL_EDGE = 320;
export const THUMBNAIL_QUALITY = 90;

export function drawThumbnail(image: SkImage): SkImage {
  'worklet';
  const whole = sizeOf(image);
  const scale = Math.min(1, THUMBNAIL_EDGE / Math.max(whole.width, whole.height));
  const width = Math.max(1, Math.round(whole.width * scale));
  const height = Math.max(1, Math.round(whole.height * scale));
  return render({ width, height }, canvas => {
    // Not `drawImageRect`, which ignores mipmaps and so drops thin lines.
    canvas.scale(width / whole.width, height / whole.height);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
}

export async function encodeThumbnail(image: SkImage, codec: Codec): Promise<Uint8Array> {
  const small = drawThumbnail(image);
  return disposingAfter(small, () => codec.encode(small, THUMBNAIL_QUALITY));
}
