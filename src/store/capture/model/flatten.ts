import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Codec, Device } from '../../lib/adapters';
import { allEnded } from '../../lib/async';
import type { Size } from '../../lib/geometry';
import { disposing, disposingAfter, sizeOf } from '../../lib/images';
import { orientedSize, orientingMatrix, type Orientation } from '../../lib/orientation';
import type { Mark } from '../../marks/model/mark';
import { paintMarks } from '../../marks/model/paint';

const THUMBNAIL_EDGE = 320;
const THUMBNAIL_QUALITY = 90;

/** How a picture is to be saved. */
export interface Finish {
  marks: Mark[];
  orientation: Orientation;
  quality: number;
}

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

async function encode(image: SkImage, quality: number, codec: Codec): Promise<Uint8Array> {
  const jpeg = await codec.encode(image, quality);
  if (!jpeg) {
    throw new Error('The picture could not be encoded.');
  }
  return jpeg;
}

export async function encodeThumbnail(image: SkImage, codec: Codec): Promise<Uint8Array> {
  const whole = sizeOf(image);
  const scale = Math.min(1, THUMBNAIL_EDGE / Math.max(whole.width, whole.height));
  const width = Math.max(1, Math.round(whole.width * scale));
  const height = Math.max(1, Math.round(whole.height * scale));
  const small = render({ width, height }, canvas => {
    // Not `drawImageRect`, which ignores mipmaps and so drops thin lines.
    canvas.scale(width / whole.width, height / whole.height);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
  return disposingAfter(small, () => encode(small, THUMBNAIL_QUALITY, codec));
}

/** The thumbnail is drawn while the encoder's thread works on the picture. */
async function encodeBoth(image: SkImage, quality: number, codec: Codec): Promise<FlatPicture> {
  const [jpeg, thumbnail] = await allEnded([
    encode(image, quality, codec),
    encodeThumbnail(image, codec),
  ]);
  return { ...sizeOf(image), jpeg, thumbnail };
}

/** The whole picture at its own resolution, the right way up, with the marks on it. */
export async function flatten(
  picture: SkImage,
  { marks, orientation, quality }: Finish,
  { codec, fonts }: Pick<Device, 'codec' | 'fonts'>,
): Promise<FlatPicture> {
  // Drawn even when unchanged: on iOS, Skia's encoder labels any camera's own colour space Display P3.
  const size = orientedSize(sizeOf(picture), orientation);
  const marked = render(size, canvas => {
    canvas.save();
    canvas.concat(orientingMatrix(sizeOf(picture), orientation));
    canvas.drawImage(picture, 0, 0);
    canvas.restore();
    paintMarks(canvas, marks, size, fonts);
  });
  return disposingAfter(marked, () => encodeBoth(marked, quality, codec));
}
