import type { Point } from '../../lib/geometry';
import { clamp } from '../../lib/numbers';
import type { SheetReading } from './readSheet';
import { sample } from './align';
import { MAP_BORDER, MAP_SIDE, type StrokeMap } from './strokes';
import { isPileEdge } from './pileEdge';
import { SHEET_CELLS } from './surround';

/** A stroke is still there if this share of its darkness is. */
const MIN_SHARE = 0.52;
export const NOISE = 3;
/** How far a recheck reaches, in pixels. */
const RADIUS = 14;
/** A pixel this deep is in a stroke. */
const MIN_DEPTH = 22;
/** A thin line wavers by this much of a pixel from frame to frame. */
const SLACK = 0.35;

/** Two readings, one laid over the other. */
export interface SheetPair {
  from: SheetReading;
  to: SheetReading;
  /** How far a pixel of `from` is shifted in `to`. */
  shift: (x: number, y: number) => Point;
  /** A stroke is still there if this share of its depth is. */
  minShare: number;
}

/** How dark the darker strokes are, which falls when the picture is soft or washed out. */
function crispness({ darkness }: StrokeMap): number {
  const some = Uint8Array.from(sample(darkness, 100)).sort();
  return some[Math.floor(some.length * 0.75)] ?? 255;
}

export function pairOf(from: SheetReading, to: SheetReading, shift: SheetPair['shift']): SheetPair {
  const minShare = MIN_SHARE * clamp(crispness(to.strokes) / crispness(from.strokes), 0.6, 1);
  return { from, to, shift, minShare };
}

/** Whether a reading says nothing of this pixel. */
function isHidden({ hand }: SheetReading, pixel: number): boolean {
  const x = pixel % MAP_SIDE;
  const y = (pixel - x) / MAP_SIDE;
  const cell = (place: number) => Math.floor((place * SHEET_CELLS) / MAP_SIDE);
  return (
    Math.min(x, y, MAP_SIDE - 2 - x, MAP_SIDE - 2 - y) < MAP_BORDER + 1 ||
    hand?.hidden[cell(y) * SHEET_CELLS + cell(x)] === 1
  );
}

/** Whether both readings show `pixel`, `offset` apart, and it is no pile's edge. */
export const isComparable = ({ from, to }: SheetPair, pixel: number, offset: number) =>
  !isHidden(from, pixel) && !isHidden(to, pixel + offset) && !isPileEdge(from.strokes, pixel);

/** The depth between pixels, by bilinear interpolation. */
export function depthAt(depth: Uint8Array, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const at = top * MAP_SIDE + left;
  const upper = depth[at]! + (depth[at + 1]! - depth[at]!) * (x - left);
  const lower =
    depth[at + MAP_SIDE]! + (depth[at + MAP_SIDE + 1]! - depth[at + MAP_SIDE]!) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** The shift near `guess` with the least squared difference, by three-step search. */
function bestShift({ from, to }: SheetPair, pixels: Point[], guess: Point): Point {
  let [best, least] = [guess, Infinity];
  for (const step of [0.6, 0.3, 0.15]) {
    const middle = best;
    for (let i = 0; i < 9; i++) {
      const shift = {
        x: middle.x + ((i % 3) - 1) * step,
        y: middle.y + (Math.floor(i / 3) - 1) * step,
      };
      let cost = 0;
      for (let k = 0; k < pixels.length && cost < least; k++) {
        const { x, y } = pixels[k]!;
        const found = depthAt(to.strokes.depth, x + shift.x, y + shift.y);
        cost += (from.strokes.depth[y * MAP_SIDE + x]! - found) ** 2;
      }
      if (cost < least) {
        [best, least] = [shift, cost];
      }
    }
  }
  return best;
}

/**
 * The recheck: how many dark pixels near a spot `to` lacks. The spot is aligned afresh, since
 * a warp that fits the whole sheet can be a pixel out here. All count, not only the centres
 * of strokes, since the small bows that tell "ra" from "m" have none.
 */
export function missingNear(pair: SheetPair, spot: Point): number {
  const { from, to, minShare } = pair;
  const { depth } = from.strokes;
  const dark: Point[] = [];
  for (let y = Math.max(0, spot.y - RADIUS); y < Math.min(MAP_SIDE, spot.y + RADIUS); y++) {
    for (let x = Math.max(0, spot.x - RADIUS); x < Math.min(MAP_SIDE, spot.x + RADIUS); x++) {
      if (depth[y * MAP_SIDE + x]! >= MIN_DEPTH) {
        dark.push({ x, y });
      }
    }
  }
  const shift = bestShift(pair, sample(dark, 60), pair.shift(spot.x, spot.y));
  const offset = Math.round(shift.y) * MAP_SIDE + Math.round(shift.x);
  return dark.filter(({ x, y }) => {
    const pixel = y * MAP_SIDE + x;
    const least = minShare * depth[pixel]! - NOISE;
    const isFound = (slack: number) =>
      depthAt(to.strokes.depth, x + shift.x + slack, y + shift.y) >= least ||
      depthAt(to.strokes.depth, x + shift.x, y + shift.y + slack) >= least;
    return ![0, SLACK, -SLACK].some(isFound) && isComparable(pair, pixel, offset);
  }).length;
}
