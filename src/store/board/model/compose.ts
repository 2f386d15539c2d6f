'worklet';
import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { disposing, imageFromJpeg, render } from '../../lib/images';
import type { Arrangement } from './comparison';

/** A grey that parts white pages, and on which black and white ink both show. */
const GROUND = [0.46, 0.48, 0.54, 1];

/** Draws JPEGs in their places. Only one is decoded at a time. */
export function compose(jpegs: Uint8Array[], arrangement: Arrangement): SkImage {
  return render(arrangement, canvas => {
    canvas.clear(Float32Array.from(GROUND));
    arrangement.places.forEach(({ x, y, width, height }, i) => {
      const picture = imageFromJpeg(jpegs[i]!);
      if (!picture) {
        throw new Error('A file is damaged.');
      }
      disposing(picture, () => {
        canvas.save();
        canvas.translate(x, y);
        canvas.scale(width / picture.width(), height / picture.height());
        const mipmaps = width < picture.width() / 2 ? MipmapMode.Linear : MipmapMode.None;
        canvas.drawImageOptions(picture, 0, 0, FilterMode.Linear, mipmaps);
        canvas.restore();
      });
    });
  });
}
