import type { Point } from '../../lib/geometry';
import { clamp } from '../../lib/numbers';
import type { SheetReading } from './readSheet';
import { thinned } from './align';
import { INK_BORDER, INK_SIDE, type Ink } from './ink';
import { isPaperEdge } from './paperEdge';
import { PAGE_CELLS } from './surround';

/** A stroke is still there if this share of its darkness is. */
const FADED = 0.52;
export const NOISE = 3;
/** A close look reaches this far from a spot, in pixels. */
const AROUND = 14;
/** A pixel this deep is ink. */
const INKED = 22;
/** A thin line wavers by this much of a pixel from frame to frame. */
const SLACK = 0.35;

/** One page held against another. */
export interface Comparison {
  from: SheetReading;
  to: SheetReading;
  /** How far a pixel of `from` has slipped in `to`. */
  shift: (x: number, y: number) => Point;
  /** Ink is still there if this share of its depth is. */
  faded: number;
}

/** How dark the darker strokes are, which falls when the picture is soft or washed out. */
function crispness({ darkness }: Ink): number {
  const some = Uint8Array.from(thinned(darkness, 100)).sort();
  return some[Math.floor(some.length * 0.75)] ?? 255;
}

export function comparison(
  from: SheetReading,
  to: SheetReading,
  shift: Comparison['shift'],
): Comparison {
  const faded = FADED * clamp(crispness(to.ink) / crispness(from.ink), 0.6, 1);
  return { from, to, shift, faded };
}

/** Whether a glimpse says nothing of this pixel. */
function isHidden({ hand }: SheetReading, pixel: number): boolean {
  const x = pixel % INK_SIDE;
  const y = (pixel - x) / INK_SIDE;
  const cell = (place: number) => Math.floor((place * PAGE_CELLS) / INK_SIDE);
  return (
    Math.min(x, y, INK_SIDE - 2 - x, INK_SIDE - 2 - y) < INK_BORDER + 1 ||
    hand?.hidden[cell(y) * PAGE_CELLS + cell(x)] === 1
  );
}

/** Whether it means anything that the ink at `pixel` is not found `offset` further on. */
export const isTelling = ({ from, to }: Comparison, pixel: number, offset: number) =>
  !isHidden(from, pixel) && !isHidden(to, pixel + offset) && !isPaperEdge(from.ink, pixel);

/** The depth of ink between pixels. */
export function depthAt(depth: Uint8Array, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const at = top * INK_SIDE + left;
  const upper = depth[at]! + (depth[at + 1]! - depth[at]!) * (x - left);
  const lower =
    depth[at + INK_SIDE]! + (depth[at + INK_SIDE + 1]! - depth[at + INK_SIDE]!) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** The shift near `guess` at which the pixels find most of their ink. */
function bestShift({ from, to }: Comparison, pixels: Point[], guess: Point): Point {
  let [best, least] = [guess, Infinity];
  for (const step of [0.6, 0.3, 0.15]) {
    const middle = best;
    for (let i = 0; i < 9; i++) {
      const shift = {
        x: middle.x + ((i % 3) - 1) * step,
        y: middle.y + (Math.floor(i / 3) - 1) * step,
      };
      let lack = 0;
      for (let k = 0; k < pixels.length && lack < least; k++) {
        const { x, y } = pixels[k]!;
        const found = depthAt(to.ink.depth, x + shift.x, y + shift.y);
        lack += (from.ink.depth[y * INK_SIDE + x]! - found) ** 2;
      }
      if (lack < least) {
        [best, least] = [shift, lack];
      }
    }
  }
  return best;
}

/**
 * How many pixels of ink round a spot the other page lacks. The spot is laid over it afresh, since
 * a slip that fits the whole page can be a pixel out here. All the ink counts, not only the middles
 * of strokes, since the small bows that tell "ra" from "m" have none.
 */
export function lackedAround(pages: Comparison, spot: Point): number {
  const { from, to, faded } = pages;
  const { depth } = from.ink;
  const inked: Point[] = [];
  for (let y = Math.max(0, spot.y - AROUND); y < Math.min(INK_SIDE, spot.y + AROUND); y++) {
    for (let x = Math.max(0, spot.x - AROUND); x < Math.min(INK_SIDE, spot.x + AROUND); x++) {
      if (depth[y * INK_SIDE + x]! >= INKED) {
        inked.push({ x, y });
      }
    }
  }
  const shift = bestShift(pages, thinned(inked, 60), pages.shift(spot.x, spot.y));
  const offset = Math.round(shift.y) * INK_SIDE + Math.round(shift.x);
  return inked.filter(({ x, y }) => {
    const pixel = y * INK_SIDE + x;
    const least = faded * depth[pixel]! - NOISE;
    const isFound = (slack: number) =>
      depthAt(to.ink.depth, x + shift.x + slack, y + shift.y) >= least ||
      depthAt(to.ink.depth, x + shift.x, y + shift.y + slack) >= least;
    return ![0, SLACK, -SLACK].some(isFound) && isTelling(pages, pixel, offset);
  }).length;
}
