import type { SkImage } from '@shopify/react-native-skia';

/** Where the host has threads, neither call blocks touches or drawing. */
export interface Codec {
  /** Null if it is no JPEG. `jpeg` must fill its buffer. */
  decode(jpeg: Uint8Array): Promise<SkImage | null>;
  encode(image: SkImage, quality: number): Promise<Uint8Array | null>;
}

export async function encode(image: SkImage, quality: number, codec: Codec): Promise<Uint8Array> {
  const jpeg = await codec.encode(image, quality);
  if (!jpeg) {
    throw new Error('The picture could not be encoded.');
  }
  return jpeg;
}
