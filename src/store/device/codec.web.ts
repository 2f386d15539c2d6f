import { ImageFormat, Skia } from '@shopify/react-native-skia';
import type { Codec } from '../lib/codec';
import { disposing } from '../lib/images';

/** On the page's one thread: Skia's objects cannot leave it. */
export const codec: Codec = {
  async decode(jpeg) {
    // A tablet's decoder answers in a later task too. At once, it would run inside the animation
    // frame, and replace the last picture before that was ever painted.
    await new Promise(resolve => setTimeout(resolve));
    // This decodes here and once. A plain image would decode when it is read, and again when drawn.
    const still = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(Skia.Data.fromBytes(jpeg));
    return still && disposing(still, () => still.getCurrentFrame());
  },

  encode: async (image, quality) => image.encodeToBytes(ImageFormat.JPEG, quality),
};
