import type { Glimpse } from '../glimpse';
import { align, type Slip } from './align';
import { INK_BORDER, INK_SIDE } from './ink';
import { PAGE_CELLS } from './surround';

const HALF = INK_SIDE / 2;
/** Strokes that only one page has are counted in squares of this side, two by two. */
const SQUARE = 16;
const SQUARES = INK_SIDE / SQUARE;
/** This many pixels of them close together are writing. Noise is scattered. */
const WRITING = 7;
/** A stroke is still there if this share of its darkness is. */
const FADED = 0.35;

const cellOf = (x: number, y: number) =>
  Math.floor((y * PAGE_CELLS) / INK_SIDE) * PAGE_CELLS + Math.floor((x * PAGE_CELLS) / INK_SIDE);

/** Adds the strokes of `from` that `to` lacks to `counts`. `way` is -1 to follow the slip backwards. */
function countMissing(from: Glimpse, to: Glimpse, slip: Slip, way: 1 | -1, counts: Uint16Array) {
  const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] = slip.map(weight => way * weight);
  const { strokes, depth } = from.ink;
  const other = to.ink.depth;
  const faded = FADED * Math.min(1, Math.max(0.5, to.ink.amount / from.ink.amount));
  const [first, last] = [INK_BORDER + 2, INK_SIDE - INK_BORDER - 3];
  for (let i = 0; i < strokes.length; i++) {
    const pixel = strokes[i]!;
    const x = pixel % INK_SIDE;
    const y = (pixel - x) / INK_SIDE;
    let u = x / HALF - 1;
    let v = y / HALF - 1;
    if (way < 0) {
      const shift = (a + b * u + (c + d * u) * v) / HALF;
      v += (e + f * u + (g + h * u) * v) / HALF;
      u += shift;
    }
    const toX = x + a + b * u + (c + d * u) * v;
    const toY = y + e + f * u + (g + h * u) * v;
    const at = (toY - (toY % 1)) * INK_SIDE + toX - (toX % 1);
    const least = faded * depth[pixel]!;
    const isThere =
      !(toX > first && toY > first && toX < last && toY < last) ||
      other[at]! >= least ||
      other[at + 1]! >= least ||
      other[at + INK_SIDE]! >= least ||
      other[at + INK_SIDE + 1]! >= least;
    if (!isThere && !from.hand?.hidden[cellOf(x, y)] && !to.hand?.hidden[cellOf(toX, toY)]) {
      counts[
        Math.floor((way < 0 ? toY : y) / SQUARE) * SQUARES +
          Math.floor((way < 0 ? toX : x) / SQUARE)
      ]!++;
    }
  }
}

/** The most pixels of ink, in any one spot, that one page has and the other lacks. */
export function difference(known: Glimpse, seen: Glimpse, slip: Slip): number {
  const counts = new Uint16Array(SQUARES * (SQUARES + 1) + 1);
  countMissing(known, seen, slip, 1, counts);
  countMissing(seen, known, slip, -1, counts);
  let most = 0;
  for (let at = 0; at < SQUARES * SQUARES; at++) {
    const sum = counts[at]! + counts[at + 1]! + counts[at + SQUARES]! + counts[at + SQUARES + 1]!;
    most = Math.max(most, sum);
  }
  return most;
}

/**
 * How far the known sheet has slipped, or null if this is another sheet.
 * `likely` is tried first, which spares the search while the sheet lies still.
 */
export function recognise(known: Glimpse, seen: Glimpse, likely: Slip): Slip | null {
  if (difference(known, seen, likely) < WRITING) {
    return likely;
  }
  const slip = align(known.ink, seen.ink);
  // A slip of half the page would leave too little to compare.
  const isNudge = slip.every(weight => Math.abs(weight) < INK_SIDE / 8);
  return isNudge && difference(known, seen, slip) < WRITING ? slip : null;
}
