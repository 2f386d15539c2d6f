import type { Size } from '../../../lib/geometry';

/** Gives a picture's RGBA at this size, whole and centred on black. */
export function fitter({ width, height }: Size) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';

  return (picture: ImageBitmap): Uint8ClampedArray => {
    const scale = Math.min(width / picture.width, height / picture.height);
    // A bar is an even number of pixels wide, since two share a colour.
    const bar = (room: number, side: number) => 2 * Math.round((room - side * scale) / 4);
    const [x, y] = [bar(width, picture.width), bar(height, picture.height)];
    if (x > 0 || y > 0) {
      context.fillRect(0, 0, width, height);
    }
    context.drawImage(picture, x, y, width - 2 * x, height - 2 * y);
    return context.getImageData(0, 0, width, height).data;
  };
}
