import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import type { Codec } from '../../lib/codec';
import type { Point } from '../../lib/geometry';
import { disposing } from '../../lib/images';

const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

/** What the decoder fills in for picture data that ends too early. */
const FILLER = 128;

/** The decoder reads a few bytes past the data that it needs. */
const READ_AHEAD_BYTES = 16;

/** The preview may decode a picture's second try with another decoder, which rounds otherwise. */
const LEEWAY = { first: 1, second: 3 };

function isFiller(image: SkImage, { x, y }: Point, leeway: number): boolean {
  const pixel = image.readPixels(x, y, ONE_PIXEL);
  return pixel !== null && [0, 1, 2].every(i => Math.abs(pixel[i]! - FILLER) <= leeway);
}

/** EXIF can turn a picture, so its data may end in any of them. */
const cornersOf = (image: SkImage): Point[] =>
  [0, image.width() - 1].flatMap(x => [0, image.height() - 1].map(y => ({ x, y })));

function withoutEndMarker(jpeg: Uint8Array): Uint8Array {
  const open = new Uint8Array(jpeg.length + READ_AHEAD_BYTES);
  open.set(jpeg.subarray(0, -2));
  return open;
}

/**
 * Null unless the whole picture is there. A frame that was cut short and then given an end marker
 * decodes without an error, and ends in mid-grey. A real picture may too, so such a frame is decoded
 * again without the marker: the decoder then fills in no grey, and only a real grey corner stays.
 */
export async function decodeFrame(jpeg: Uint8Array, codec: Codec): Promise<SkImage | null> {
  const image = await codec.decode(jpeg);
  const grey = image
    ? cornersOf(image).filter(corner => isFiller(image, corner, LEEWAY.first))
    : [];
  if (grey.length === 0) {
    return image;
  }
  const again = await codec.decode(withoutEndMarker(jpeg)).catch(() => null);
  if (
    again &&
    disposing(again, () => grey.every(corner => isFiller(again, corner, LEEWAY.second)))
  ) {
    return image;
  }
  image?.dispose();
  return null;
}
