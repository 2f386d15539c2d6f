'worklet';
import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { drawRaster } from '../../lib/pixels';
import type { Corners } from '../../paper/model/corners';

const [WIDTH, HEIGHT] = [128, 96];
/** A change of this share of the paper's brightness, in this many cells, is a movement. */
const [CHANGE, CELLS] = [0.12, 4];

/** The whole frame, very small. It does not depend on the corners, so their jitter is no movement. */
export type Miniature = Uint8Array;

export function readMiniature(frame: SkImage): Miniature {
  return drawRaster({ width: WIDTH, height: HEIGHT }, canvas => {
    canvas.scale(WIDTH / frame.width(), HEIGHT / frame.height());
    canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  }).data;
}

function cellRange(places: number[], cells: number): [number, number] {
  return [
    Math.max(0, Math.floor(Math.min(...places) * cells) - 1),
    Math.min(cells, Math.ceil(Math.max(...places) * cells) + 1),
  ];
}

/** Whether anything has moved on or beside the sheet, by frame differencing at equal exposure. */
export function hasMoved(before: Miniature, after: Miniature, corners: Corners): boolean {
  const [left, right] = cellRange(
    corners.map(({ x }) => x),
    WIDTH,
  );
  const [top, bottom] = cellRange(
    corners.map(({ y }) => y),
    HEIGHT,
  );
  let [sumBefore, sumAfter, brightest, changed] = [1, 1, 0, 0];
  for (let y = top; y < bottom; y += 3) {
    for (let at = 4 * (y * WIDTH + left) + 1; at < 4 * (y * WIDTH + right); at += 12) {
      sumBefore += before[at]!;
      sumAfter += after[at]!;
      brightest = Math.max(brightest, after[at]!);
    }
  }
  const [gain, limit] = [sumAfter / sumBefore, CHANGE * brightest];
  for (let y = top; y < bottom && changed < CELLS; y++) {
    const end = 4 * (y * WIDTH + right);
    for (let at = 4 * (y * WIDTH + left) + 1; at < end; at += 4) {
      const change = after[at]! - gain * before[at]!;
      if (change > limit || change < -limit) {
        changed++;
      }
    }
  }
  return changed >= CELLS;
}
