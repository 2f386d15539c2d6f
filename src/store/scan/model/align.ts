import type { Point } from '../../lib/geometry';
import { MAP_SIDE, type StrokeMap } from './strokes';
import { refit, inliers, NO_WARP, shiftOf, type Match, type Warp } from './warp';

/** The sheet is matched in blocks, this many each way. */
const BLOCKS = 7;
/** How far a block is searched for, in pixels: first for the corners' jitter, then for a nudge. */
const REACHES = [4, 18];

/** Some of the strokes in one part of the sheet. */
interface Block extends Point {
  pixels: number[];
}

/** At most this many of the items, evenly spread. */
export function sample<T>(items: ArrayLike<T>, most: number): T[] {
  const count = Math.min(most, items.length);
  const some: T[] = [];
  for (let i = 0; i < count; i++) {
    some.push(items[Math.floor((i * items.length) / count)]!);
  }
  return some;
}

function blocksOf({ centres }: StrokeMap): Block[] {
  const blocks = Array.from({ length: BLOCKS ** 2 }, (): Block => ({ x: 0, y: 0, pixels: [] }));
  const share = BLOCKS / MAP_SIDE;
  for (const pixel of sample(centres, 2000)) {
    const x = pixel % MAP_SIDE;
    const y = (pixel - x) / MAP_SIDE;
    const block = blocks[Math.floor(y * share) * BLOCKS + Math.floor(x * share)]!;
    block.x += x;
    block.y += y;
    block.pixels.push(pixel);
  }
  return blocks
    .filter(({ pixels }) => pixels.length >= 12)
    .map(({ x, y, pixels }) => ({ x: x / pixels.length, y: y / pixels.length, pixels }));
}

/** Exhaustive block matching: the whole-pixel shift that fits best. */
function matchBlock(block: Block, from: StrokeMap, { depth }: StrokeMap, reach: number): Match {
  const pixels = sample(block.pixels, 24);
  const wanted = pixels.map(pixel => from.depth[pixel]!);
  let [least, shift] = [Infinity, { x: 0, y: 0 }];
  const attempt = (x: number, y: number) => {
    const offset = y * MAP_SIDE + x;
    // Of two shifts that fit alike, as they do along a ruled line, the smaller wins.
    let cost = Math.abs(x) + Math.abs(y);
    for (let i = 0; i < pixels.length && cost < least; i++) {
      const gap = wanted[i]! - (depth[pixels[i]! + offset] ?? 0);
      cost += gap > 0 ? gap : -gap / 2;
    }
    if (cost < least) {
      least = cost;
      shift = { x, y };
    }
  };
  attempt(0, 0);
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      attempt(x, y);
    }
  }
  return { at: block, shift, weight: { x: 1, y: 1 } };
}

/** How much further than `warp` says a block has gone, to a fraction of a pixel. */
function refine(block: Block, { depth }: StrokeMap, warp: Warp): Match {
  const expected = shiftOf(warp)(block.x, block.y);
  const [x, y] = [Math.round(expected.x), Math.round(expected.y)];
  let [middle, left, right, above, below] = [1, 0, 0, 0, 0];
  for (const pixel of block.pixels) {
    const at = pixel + y * MAP_SIDE + x;
    middle += depth[at] ?? 0;
    left += depth[at - 1] ?? 0;
    right += depth[at + 1] ?? 0;
    above += depth[at - MAP_SIDE] ?? 0;
    below += depth[at + MAP_SIDE] ?? 0;
  }
  // Equiangular line fit to the three sums. A flat peak, as along a line, weighs little.
  const peak = (before: number, after: number) => {
    const [low, high] = [Math.min(before, middle, after), Math.max(before, middle, after)];
    const offset =
      high === middle ? (after - before) / (2 * (high - low)) : Math.sign(after - before);
    return { offset: offset || 0, weight: 1 - low / high };
  };
  const [across, down] = [peak(left, right), peak(above, below)];
  return {
    at: block,
    shift: { x: x + across.offset - expected.x, y: y + down.offset - expected.y },
    weight: { x: across.weight, y: down.weight },
  };
}

/** Ways to lay the strokes of one sheet over those of another, the cheapest to find first. */
export function* alignments(from: StrokeMap, to: StrokeMap): Generator<Warp> {
  const blocks = blocksOf(from);
  for (const reach of REACHES) {
    const matches = sample(blocks, 16).map(block => matchBlock(block, from, to, reach));
    let warp = refit(NO_WARP, inliers(matches));
    for (let round = 0; round < 3; round++) {
      const sofar = warp;
      warp = refit(
        sofar,
        blocks.map(block => refine(block, to, sofar)),
      );
    }
    yield warp;
  }
}
