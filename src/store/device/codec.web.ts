import { ImageFormat } from '@shopify/react-native-skia';
import type { Codec } from '../model/adapters';
import { imageFromJpeg } from '../model/images';

/** On the page's one thread: Skia's objects cannot leave it. */
export const codec: Codec = {
  async decode(jpeg) {
    // A tablet's decoder answers in a later task too. At once, it would run inside the animation
    // frame, and replace the last picture before that was ever painted.
    await new Promise(resolve => setTimeout(resolve));
    return imageFromJpeg(jpeg);
  },

  encode: async (image, quality) => image.encodeToBytes(ImageFormat.JPEG, quality),
};
