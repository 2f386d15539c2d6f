import type { Point } from '../../lib/geometry';
import type { SheetReading } from './readSheet';
import { alignments } from './align';
import { comparison, depthAt, isTelling, lackedAround, NOISE, type Comparison } from './closeLook';
import { INK_SIDE } from './ink';
import { slipAt, type Slip } from './slip';

/** Strokes that only one page has are counted in squares of this side, two by two. */
const SQUARE = 16;
const SQUARES = INK_SIDE / SQUARE;
/** This many pixels of them close together get a close look, and this many need none. */
const [SUSPECT, OBVIOUS] = [2, 16];
const CLOSE_LOOKS = 4;
/** This many pixels of ink that are still lacking after it are writing. Noise is scattered. */
const WRITING = 5;
/** With this share of its depth at the nearest pixel, a stroke is still there. */
const PLAIN = 0.65;

/** The pixels of strokes in each square, and where those lie that the other page lacks. */
interface Tally {
  all: Uint16Array;
  missing: Map<number, Point[]>;
}

/** Notes the strokes of `from` that `to` lacks. */
function noteMissing(pages: Comparison, { missing, all }: Tally) {
  const { from, to, shift, faded } = pages;
  const { strokes, darkness, depth } = from.ink;
  const other = to.ink.depth;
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
    if (depthAt(other, x + moved.x, y + moved.y) < least && isTelling(pages, pixel, offset)) {
      const lacked = missing.get(square) ?? [];
      missing.set(square, lacked);
      if (lacked.push({ x, y }) >= 1.5 * OBVIOUS) {
        return;
      }
    }
  }
}

/** The spot where most strokes are missing, which is then struck from the tally. */
function takeWorstSpot({ missing, all }: Tally) {
  // Among the many strokes of dense print, a few are always lost.
  const excess = (at: number) =>
    Math.max(0, (missing.get(at)?.length ?? 0) - Math.max(0, Math.round((all[at]! - 50) / 16)));
  let worst = { count: 0, squares: [] as number[] };
  for (const square of missing.keys()) {
    for (const at of [square, square - 1, square - SQUARES, square - SQUARES - 1]) {
      const squares = [at, at + 1, at + SQUARES, at + SQUARES + 1].filter(one => missing.has(one));
      const count = squares.reduce((sum, one) => sum + excess(one), 0);
      worst = count > worst.count ? { count, squares } : worst;
    }
  }
  const pixels = worst.squares.flatMap(square => missing.get(square)!);
  worst.squares.forEach(square => missing.delete(square));
  const middle = (axis: keyof Point) =>
    pixels.map(pixel => pixel[axis]).sort((a, b) => a - b)[Math.floor(pixels.length / 2)] ?? 0;
  return { count: worst.count, x: middle('x'), y: middle('y') };
}

/** Whether there is writing, in any one spot, that one page has and the other lacks. */
function differs(known: SheetReading, seen: SheetReading, slip: Slip): boolean {
  const there = comparison(known, seen, slipAt(slip));
  const back = comparison(seen, known, (x, y) => {
    const guess = there.shift(x, y);
    const better = there.shift(x - guess.x, y - guess.y);
    return { x: -better.x, y: -better.y };
  });
  const tally: Tally = { all: new Uint16Array(SQUARES * SQUARES), missing: new Map() };
  noteMissing(there, tally);
  noteMissing(back, tally);
  for (let looks = 0; ; looks++) {
    const spot = takeWorstSpot(tally);
    if (spot.count < SUSPECT || looks === CLOSE_LOOKS) {
      return spot.count >= WRITING;
    }
    if (spot.count >= OBVIOUS || lackedAround(there, spot) + lackedAround(back, spot) >= WRITING) {
      return true;
    }
  }
}

/**
 * How far the known sheet has slipped, or null if this is another sheet.
 * `likely` is tried first, which spares the search while the sheet lies still.
 */
export function recognise(known: SheetReading, seen: SheetReading, likely: Slip): Slip | null {
  if (!differs(known, seen, likely)) {
    return likely;
  }
  for (const slip of alignments(known.ink, seen.ink)) {
    // A slip of half the page would leave too little to compare.
    const isNudge = slip.every(weight => Math.abs(weight) < INK_SIDE / 8);
    if (isNudge && !differs(known, seen, slip)) {
      return slip;
    }
  }
  return null;
}
