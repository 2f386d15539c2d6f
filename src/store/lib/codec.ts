import type { SkImage } from '@shopify/react-native-skia';

/** Neither call blocks touches or drawing. */
export interface Codec {
  /** Null if it is no JPEG. `jpeg` must fill its buffer. */
  decode(jpeg: Uint8Array): Promise<SkImage | null>;
  encode(image: SkImage, quality: number): Promise<Uint8Array>;
}
