import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { Codec } from '../lib/codec';
import { disposingAfter, imageFromJpeg } from '../lib/images';

// A thread each, so that neither holds up touches or drawing, and a save does not delay a frame.
const decoder = createWorkletRuntime({ name: 'decoder' });
const encoder = createWorkletRuntime({ name: 'encoder' });

/** Left alone, Skia would decode on the first thread to draw the image, which is the UI's. */
function pixelsOf(lazy: SkImage): SkImage | null {
  'worklet';
  return lazy.makeNonTextureImage();
}

function jpegOf(image: SkImage, format: ImageFormat, quality: number): Uint8Array | null {
  'worklet';
  return image.encodeToBytes(format, quality);
}

export const codec: Codec = {
  async decode(jpeg) {
    const lazy = imageFromJpeg(jpeg);
    return lazy && disposingAfter(lazy, () => runOnRuntimeAsync(decoder, pixelsOf, lazy));
  },

  encode: (image, quality) => runOnRuntimeAsync(encoder, jpegOf, image, ImageFormat.JPEG, quality),
};
