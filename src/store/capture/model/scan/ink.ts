'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from '../../../page/model/corners';
import { drawPage } from './drawPage';

/** Fine enough to tell one handwritten name from another. */
export const INK_SIDE = 352;
/** The page's own edges, and those of a pile beneath it, are not writing. */
export const INK_BORDER = 8;
/** How far from a stroke's middle the paper is looked for. */
const REACH = 3;
/** Less than this is the camera's noise. */
const FAINTEST = 8;
/** A stroke this dark shows in every frame, whatever the noise. */
const CLEAR = 22;

/** The thin strokes on a page: print and writing, but no shadow and no change of exposure. */
export interface Ink {
  /** For each pixel, how much darker it is than the paper on both sides: 255 is black on white. */
  depth: Uint8Array;
  /** The pixels that lie along the middle of a clear stroke on paper. */
  strokes: Int32Array;
  /** The sum of all depths, which falls when the picture is soft or washed out. */
  amount: number;
}

/** `paper` is how green the bare paper is, 0–255. Red and blue ink are both dark in green. */
export function readInk(frame: SkImage, corners: Corners, paper: number): Ink {
  const pixels = drawPage(frame, corners, INK_SIDE);
  const depth = new Uint8Array(INK_SIDE * INK_SIDE);
  const strokes: number[] = [];
  const [across, down] = [4 * REACH, 4 * REACH * INK_SIDE];
  const [noise, dimmest] = [(paper * FAINTEST) / 255, paper * 0.55];
  let amount = 0;
  for (let y = INK_BORDER; y < INK_SIDE - INK_BORDER; y++) {
    const end = 4 * ((y + 1) * INK_SIDE - INK_BORDER);
    for (let at = 4 * (y * INK_SIDE + INK_BORDER) + 1; at < end; at += 4) {
      const here = pixels[at]!;
      const left = pixels[at - across]!;
      const above = pixels[at - down]!;
      if (left - here < noise && above - here < noise) {
        continue;
      }
      const right = pixels[at + across]!;
      const below = pixels[at + down]!;
      const beside = left < right ? left : right;
      const over = above < below ? above : below;
      const around = beside > over ? beside : over;
      if (around - here < noise) {
        continue;
      }
      const dark = Math.round((255 * (around - here)) / (around > dimmest ? around : dimmest));
      const step = beside > over ? 4 : 4 * INK_SIDE;
      depth[(at - 1) / 4] = dark;
      amount += dark;
      if (
        dark >= CLEAR &&
        around > dimmest &&
        here <= pixels[at - step]! &&
        here < pixels[at + step]!
      ) {
        strokes.push((at - 1) / 4);
      }
    }
  }
  return { depth, strokes: Int32Array.from(strokes), amount };
}
