import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Size } from '../geometry';
import { disposing, sizeOf } from '../images';
import type { Mark } from '../marks/mark';
import { paintMarks } from '../marks/paint';
import type { MarkFonts } from '../marks/textLayout';

const JPEG_QUALITY = 90;
const THUMBNAIL_EDGE = 320;

export interface FlatPicture extends Size {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

/** On the CPU: a snapshot of a GPU surface can come out black when it is drawn on another. */
function render({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const made = Skia.Surface.Make(width, height);
  if (!made) {
    throw new Error('There is not enough memory for the picture.');
  }
  return disposing(made, surface => {
    draw(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  });
}

function encode(image: SkImage): Uint8Array {
  const jpeg: Uint8Array | null = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  if (!jpeg) {
    throw new Error('The picture could not be encoded.');
  }
  return jpeg;
}

export function encodeThumbnail(image: SkImage): Uint8Array {
  const whole = sizeOf(image);
  const scale = Math.min(1, THUMBNAIL_EDGE / Math.max(whole.width, whole.height));
  const width = Math.max(1, Math.round(whole.width * scale));
  const height = Math.max(1, Math.round(whole.height * scale));
  const small = render({ width, height }, canvas => {
    // Not `drawImageRect`, which ignores mipmaps and so drops thin lines.
    canvas.scale(width / whole.width, height / whole.height);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
  return disposing(small, encode);
}

/** The whole picture at its own resolution, with the marks on it. */
export function flatten(picture: SkImage, marks: Mark[], fonts: MarkFonts): FlatPicture {
  const size = sizeOf(picture);
  const marked = render(size, canvas => {
    canvas.drawImage(picture, 0, 0);
    paintMarks(canvas, marks, size, fonts);
  });
  return disposing(marked, image => ({
    ...size,
    jpeg: encode(image),
    thumbnail: encodeThumbnail(image),
  }));
}
