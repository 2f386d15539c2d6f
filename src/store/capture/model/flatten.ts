import { type SkImage } from '@shopify/react-native-skia';
import { allEnded } from '../../lib/async';
import { encode, type Codec } from '../../lib/codec';
import { disposingAfter, render, sizeOf } from '../../lib/images';
import { orientedSize, orientingMatrix, type Orientation } from '../../lib/orientation';
import type { FlatPicture } from '../../library/model/photo';
import { encodeThumbnail } from '../../library/model/thumbnail';
import { paintMarks } from '../../marks/model/kinds';
import type { Mark } from '../../marks/model/mark';
import type { MarkFonts } from '../../marks/model/textLayout';

/** How a picture is to be saved. */
export interface Finish {
  marks: Mark[];
  orientation: Orientation;
  quality: number;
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
  { codec, fonts }: { codec: Codec; fonts: MarkFonts },
): Promise<FlatPicture> {
  // Drawn even when unchanged: on iOS, Skia's encoder labels any camera's own colour space Display P3.
  const size = orientedSize(sizeOf(picture), orientation);
  const marked = render(size, canvas => {
    canvas.save();
    canvas.concat(orientingMatrix(sizeOf(picture), orientation));
    canvas.drawImage(picture, 0, 0);
    canvas.restore();
    paintMarks(canvas, marks, { size, fonts });
  });
  return disposingAfter(marked, () => encodeBoth(marked, quality, codec));
}
