import { ImageFormat } from '@shopify/react-native-skia';
import type { Codec } from '../model/adapters';
import { imageFromJpeg } from '../model/images';

/** On the page's one thread: Skia's objects cannot leave it. */
export const codec: Codec = {
  decode: async jpeg => imageFromJpeg(jpeg),
  encode: async (image, quality) => image.encodeToBytes(ImageFormat.JPEG, quality),
};
