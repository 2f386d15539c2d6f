import { type SkImage } from '@shopify/react-native-skia';
import { allEnded } from '../../lib/async';
import { encode, type Codec } from '../../lib/codec';
import { disposingAfter, render, sizeOf } from '../../lib/images';
import type { FlatPicture } from '../../library/model/photo';
import { encodeThumbnail } from '../../library/model/thumbnail';
import { paintMarks } from '../../marks/model/kinds';
import type { Mark } from '../../marks/model/mark';
import type { MarkFonts } from '../../marks/model/textLayout';
import { drawLook } from '../../page/model/drawLook';
import { measureLight } from '../../page/model/light';
import { pictureSize, type Look } from '../../page/model/look';

/** How a picture is to be saved. */
export interface Finish {
  marks: Mark[];
  look: Look;
  quality: number;
  /** Also encode the frame as it is, to be kept beside the finished picture. */
  keepFrame: boolean;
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
  { marks, look, quality, keepFrame }: Finish,
  { codec, fonts }: { codec: Codec; fonts: MarkFonts },
): Promise<FlatPicture> {
  // Drawn even when unchanged: on iOS, Skia's encoder labels any camera's own colour space Display P3.
  const size = pictureSize(sizeOf(picture), look);
  const light = look.corners && measureLight(picture, look.corners);
  const marked = render(size, canvas => {
    drawLook(canvas, picture, look, light, 1);
    paintMarks(canvas, marks, { size, fonts });
  });
  const flat = await disposingAfter(marked, () => encodeBoth(marked, quality, codec));
  return keepFrame ? { ...flat, original: await encode(picture, 95, codec) } : flat;
}
