import type { SkImage } from '@shopify/react-native-skia';
import { runOnRuntimeAsync } from 'react-native-worklets';
import type { Codec } from '../lib/codec';
import { disposingAfter, imageFromJpeg, jpegOf } from '../lib/images';
import { decoder, encoder } from './runtimes';

/** Left alone, Skia would decode on the first thread to draw the image, which is the UI's. */
function pixelsOf(lazy: SkImage): SkImage | null {
  'worklet';
  return lazy.makeNonTextureImage();
}

export const codec: Codec = {
  async decode(jpeg) {
    const lazy = imageFromJpeg(jpeg);
    return lazy && disposingAfter(lazy, () => runOnRuntimeAsync(decoder, pixelsOf, lazy));
  },

  encode: (image, quality) => runOnRuntimeAsync(encoder, jpegOf, image, quality),
};
