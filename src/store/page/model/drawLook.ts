'worklet';
import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { sizeOf } from '../../lib/images';
import type { Light } from './light';
import { lookMatrix, pictureSize, type Look } from './look';

/**
 * Draws a frame's picture, in that picture's own pixels, for the screen and the saved photo alike.
 * `scale` is how many of the screen's or the file's pixels one of those takes.
 */
export function drawLook(
  canvas: SkCanvas,
  frame: SkImage,
  look: Look,
  _light: Light | null,
  scale: number,
): void {
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, ...pictureSize(sizeOf(frame), look) }, 1, false);
  canvas.concat(lookMatrix(sizeOf(frame), look));
  const mipmaps = scale < 0.5 ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, mipmaps);
  canvas.restore();
}
