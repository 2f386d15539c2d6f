import { clamp } from '../../../lib/numbers';
import type { Glimpse } from '../glimpse';
import { alignments, thinned } from './align';
import { INK_BORDER, INK_SIDE, type Ink } from './ink';
import { slipAt, type Slip } from './slip';
import { PAGE_CELLS } from './surround';

/** Strokes that only one page has are counted in squares of this side, two by two. */
const SQUARE = 16;
const SQUARES = INK_SIDE / SQUARE;
/** This many pixels of them close together are writing. Noise is scattered. */
const WRITING = 6;
/** A stroke is still there if this share of its darkness is. */
const FADED = 0.52;
/** With this share at the nearest pixel, it needs no closer look. */
const PLAIN = 0.65;
const NOISE = 3;

/** Pixels of strokes in each square. */
type Tally = Record<'all' | 'missing', Uint16Array>;
type Shift = ReturnType<typeof slipAt>;

/** How dark the darker strokes are, which falls when the picture is soft or washed out. */
function crispness({ darkness }: Ink): number {
  const some = Uint8Array.from(thinned(darkness, 100)).sort();
  return some[Math.floor(some.length * 0.75)] ?? 255;
}

/** Whether a glimpse says nothing of this pixel. */
function isHidden({ hand }: Glimpse, pixel: number): boolean {
  const x = pixel % INK_SIDE;
  const y = (pixel - x) / INK_SIDE;
  const cell = (place: number) => Math.floor((place * PAGE_CELLS) / INK_SIDE);
  return (
    Math.min(x, y, INK_SIDE - 2 - x, INK_SIDE - 2 - y) < INK_BORDER + 1 ||
    hand?.hidden[cell(y) * PAGE_CELLS + cell(x)] === 1
  );
}

/** The depth of ink between pixels. */
function depthAt(depth: Uint8Array, x: number, y: number): number {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const at = top * INK_SIDE + left;
  const upper = depth[at]! + (depth[at + 1]! - depth[at]!) * (x - left);
  const lower =
    depth[at + INK_SIDE]! + (depth[at + INK_SIDE + 1]! - depth[at + INK_SIDE]!) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Counts the strokes of `from` that `to` lacks. `shift` says where to look for them. */
function countMissing(from: Glimpse, to: Glimpse, shift: Shift, { missing, all }: Tally) {
  const { strokes, darkness, depth } = from.ink;
  const other = to.ink.depth;
  const faded = FADED * clamp(crispness(to.ink) / crispness(from.ink), 0.6, 1);
  const offsets = new Array<number | undefined>(SQUARES * SQUARES);
  for (let i = 0; i < strokes.length; i++) {
    const pixel = strokes[i]!;
    const x = pixel % INK_SIDE;
    const y = (pixel - x) / INK_SIDE;
    const square = ((y - (y % SQUARE)) * SQUARES + x - (x % SQUARE)) / SQUARE;
    all[square]!++;
    let offset = offsets[square];
    if (offset === undefined) {
      const moved = shift(x, y);
      offset = offsets[square] = Math.round(moved.y) * INK_SIDE + Math.round(moved.x);
    }
    // Most strokes are plainly there at the nearest pixel.
    if (other[pixel + offset]! >= PLAIN * depth[pixel]!) {
      continue;
    }
    // The edge of a shadow adds to a stroke's depth, but not to its darkness.
    const least = faded * Math.min(depth[pixel]!, 1.6 * darkness[i]!) - NOISE;
    const moved = shift(x, y);
    if (
      depthAt(other, x + moved.x, y + moved.y) < least &&
      !isHidden(from, pixel) &&
      !isHidden(to, pixel + offset) &&
      ++missing[square]! >= 4 * WRITING
    ) {
      return;
    }
  }
}

/** The most pixels of ink, in any one spot, that one page has and the other lacks. */
function difference(known: Glimpse, seen: Glimpse, slip: Slip): number {
  const size = SQUARES * (SQUARES + 1) + 1;
  const tally = { all: new Uint16Array(size), missing: new Uint16Array(size) };
  const there = slipAt(slip);
  const back: Shift = (x, y) => {
    const guess = there(x, y);
    const better = there(x - guess.x, y - guess.y);
    return { x: -better.x, y: -better.y };
  };
  countMissing(known, seen, there, tally);
  countMissing(seen, known, back, tally);
  // Among the many strokes of dense print, a few are always lost.
  const counts = tally.missing.map(
    (missing, at) =>
      missing && Math.max(0, missing - Math.max(0, Math.round((tally.all[at]! - 50) / 16))),
  );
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
  for (const slip of alignments(known.ink, seen.ink)) {
    // A slip of half the page would leave too little to compare.
    const isNudge = slip.every(weight => Math.abs(weight) < INK_SIDE / 8);
    if (isNudge && difference(known, seen, slip) < WRITING) {
      return slip;
    }
  }
  return null;
}
