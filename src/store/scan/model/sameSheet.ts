import type { Point } from '../../lib/geometry';
import type { SheetReading } from './readSheet';
import { alignments } from './align';
import { pairOf, depthAt, isComparable, missingNear, NOISE, type SheetPair } from './sheetPair';
import { MAP_SIDE } from './strokes';
import { shiftOf, type Warp } from './warp';

/** Strokes that only one sheet has are counted in squares of this side, two by two. */
const SQUARE = 16;
const SQUARES = MAP_SIDE / SQUARE;
/** This many pixels of them close together get a recheck, and this many need none. */
const [SUSPECT, OBVIOUS] = [2, 16];
const RECHECKS = 4;
/** This many pixels still missing after it are writing. Noise is scattered. */
const WRITING = 5;
/** With this share of its depth at the nearest pixel, a stroke is still there. */
const CLEAR_SHARE = 0.65;

/** The pixels of strokes in each square, and where those lie that the other sheet lacks. */
interface Tally {
  all: Uint16Array;
  missing: Map<number, Point[]>;
}

/** Notes the strokes of `from` that `to` lacks. */
function noteMissing(pair: SheetPair, { missing, all }: Tally) {
  const { from, to, shift, minShare } = pair;
  const { centres, darkness, depth } = from.strokes;
  const other = to.strokes.depth;
  const offsets = new Array<number | undefined>(SQUARES * SQUARES);
  for (let i = 0; i < centres.length; i++) {
    const pixel = centres[i]!;
    const x = pixel % MAP_SIDE;
    const y = (pixel - x) / MAP_SIDE;
    const square = ((y - (y % SQUARE)) * SQUARES + x - (x % SQUARE)) / SQUARE;
    all[square]!++;
    let offset = offsets[square];
    if (offset === undefined) {
      const moved = shift(x, y);
      offset = offsets[square] = Math.round(moved.y) * MAP_SIDE + Math.round(moved.x);
    }
    // Most strokes are plainly there at the nearest pixel.
    if (other[pixel + offset]! >= CLEAR_SHARE * depth[pixel]!) {
      continue;
    }
    // The edge of a shadow adds to a stroke's depth, but not to its darkness.
    const least = minShare * Math.min(depth[pixel]!, 1.6 * darkness[i]!) - NOISE;
    const moved = shift(x, y);
    if (depthAt(other, x + moved.x, y + moved.y) < least && isComparable(pair, pixel, offset)) {
      const pixels = missing.get(square) ?? [];
      missing.set(square, pixels);
      if (pixels.push({ x, y }) >= 1.5 * OBVIOUS) {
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

/** Whether there is writing, in any one spot, that one sheet has and the other lacks. */
function differs(known: SheetReading, seen: SheetReading, warp: Warp): boolean {
  const there = pairOf(known, seen, shiftOf(warp));
  const back = pairOf(seen, known, (x, y) => {
    const guess = there.shift(x, y);
    const better = there.shift(x - guess.x, y - guess.y);
    return { x: -better.x, y: -better.y };
  });
  const tally: Tally = { all: new Uint16Array(SQUARES * SQUARES), missing: new Map() };
  noteMissing(there, tally);
  noteMissing(back, tally);
  for (let checks = 0; ; checks++) {
    const spot = takeWorstSpot(tally);
    if (spot.count < SUSPECT || checks === RECHECKS) {
      return spot.count >= WRITING;
    }
    if (spot.count >= OBVIOUS || missingNear(there, spot) + missingNear(back, spot) >= WRITING) {
      return true;
    }
  }
}

/** The warp between the two, or null for another sheet. Trying `likely` first spares most searches. */
export function recognise(known: SheetReading, seen: SheetReading, likely: Warp): Warp | null {
  if (!differs(known, seen, likely)) {
    return likely;
  }
  for (const warp of alignments(known.strokes, seen.strokes)) {
    // A shift of half the sheet would leave too little to compare.
    const isNudge = warp.every(weight => Math.abs(weight) < MAP_SIDE / 8);
    if (isNudge && !differs(known, seen, warp)) {
      return warp;
    }
  }
  return null;
}
