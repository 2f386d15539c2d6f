import type { Point } from '../../lib/geometry';
import { INK_SIDE, type Ink } from './ink';
import { corrected, mostAgreed, NO_SLIP, slipAt, type Reading, type Slip } from './slip';

/** The page is searched for in patches, this many each way. */
const PATCHES = 7;
/** How far a patch is looked for, in pixels: first for the corners' jitter, then for a nudge. */
const REACHES = [4, 18];

/** Some of the strokes in one part of the page. */
interface Patch extends Point {
  pixels: number[];
}

/** At most this many of the items, evenly spread. */
export function thinned<T>(items: ArrayLike<T>, most: number): T[] {
  const count = Math.min(most, items.length);
  const some: T[] = [];
  for (let i = 0; i < count; i++) {
    some.push(items[Math.floor((i * items.length) / count)]!);
  }
  return some;
}

function patchesOf({ strokes }: Ink): Patch[] {
  const patches = Array.from({ length: PATCHES ** 2 }, (): Patch => ({ x: 0, y: 0, pixels: [] }));
  const share = PATCHES / INK_SIDE;
  for (const pixel of thinned(strokes, 2000)) {
    const x = pixel % INK_SIDE;
    const y = (pixel - x) / INK_SIDE;
    const patch = patches[Math.floor(y * share) * PATCHES + Math.floor(x * share)]!;
    patch.x += x;
    patch.y += y;
    patch.pixels.push(pixel);
  }
  return patches
    .filter(({ pixels }) => pixels.length >= 12)
    .map(({ x, y, pixels }) => ({ x: x / pixels.length, y: y / pixels.length, pixels }));
}

/** The whole-pixel shift at which a patch finds most of its ink again. */
function search(patch: Patch, from: Ink, { depth }: Ink, reach: number): Reading {
  const pixels = thinned(patch.pixels, 24);
  const wanted = pixels.map(pixel => from.depth[pixel]!);
  let [least, shift] = [Infinity, { x: 0, y: 0 }];
  const attempt = (x: number, y: number) => {
    const offset = y * INK_SIDE + x;
    // Of two shifts that fit alike, as they do along a ruled line, the smaller wins.
    let lack = Math.abs(x) + Math.abs(y);
    for (let i = 0; i < pixels.length && lack < least; i++) {
      const gap = wanted[i]! - (depth[pixels[i]! + offset] ?? 0);
      lack += gap > 0 ? gap : -gap / 2;
    }
    if (lack < least) {
      least = lack;
      shift = { x, y };
    }
  };
  attempt(0, 0);
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      attempt(x, y);
    }
  }
  return { at: patch, shift, trust: { x: 1, y: 1 } };
}

/** How much further than `slip` says a patch has gone, to a fraction of a pixel. */
function settle(patch: Patch, { depth }: Ink, slip: Slip): Reading {
  const expected = slipAt(slip)(patch.x, patch.y);
  const [x, y] = [Math.round(expected.x), Math.round(expected.y)];
  let [middle, left, right, above, below] = [1, 0, 0, 0, 0];
  for (const pixel of patch.pixels) {
    const at = pixel + y * INK_SIDE + x;
    middle += depth[at] ?? 0;
    left += depth[at - 1] ?? 0;
    right += depth[at + 1] ?? 0;
    above += depth[at - INK_SIDE] ?? 0;
    below += depth[at + INK_SIDE] ?? 0;
  }
  // The top of a tent through the three sums. A flat one, as along a line, is not to be trusted.
  const peak = (before: number, after: number) => {
    const [low, high] = [Math.min(before, middle, after), Math.max(before, middle, after)];
    const offset =
      high === middle ? (after - before) / (2 * (high - low)) : Math.sign(after - before);
    return { offset: offset || 0, trust: 1 - low / high };
  };
  const [across, down] = [peak(left, right), peak(above, below)];
  return {
    at: patch,
    shift: { x: x + across.offset - expected.x, y: y + down.offset - expected.y },
    trust: { x: across.trust, y: down.trust },
  };
}

/** Ways to lay the strokes of one page over those of another, the cheapest to find first. */
export function* alignments(from: Ink, to: Ink): Generator<Slip> {
  const patches = patchesOf(from);
  for (const reach of REACHES) {
    const readings = thinned(patches, 16).map(patch => search(patch, from, to, reach));
    let slip = corrected(NO_SLIP, mostAgreed(readings));
    for (let round = 0; round < 3; round++) {
      const sofar = slip;
      slip = corrected(
        sofar,
        patches.map(patch => settle(patch, to, sofar)),
      );
    }
    yield slip;
  }
}
