'worklet';
import type { Raster } from '../../lib/pixels';
import { PATCH } from './patches';

/** All is white from this share of the paper's colour, less so many deviations of the noise. */
const WHITE = { share: 0.955, deviations: 1.8 };
/** However noisy the frame, this share is not yet white: the print matters more than the specks. */
const LEAST_WHITE = 0.8;
/** A sliver of desk is up to this many of the small copy's pixels deep. */
const DEEPEST_SLIVER = 2 * PATCH;
/** Below this share of the paper's colour, in any channel, a pixel at the rim is not paper. */
const NOT_PAPER = 0.85;

/**
 * The patches where desk shows, as it does beside a curled edge: a shallow strip that runs along the
 * rim. A pen stroke does not run along it, and a hand or a picture goes deeper.
 */
function slivers(copy: Raster, paper: Raster): number[] {
  const [side, grid] = [copy.width, paper.width];
  const found: number[] = [];
  for (let edge = 0; edge < 4; edge++) {
    const index = (along: number, depth: number, size: number) => {
      const across = edge % 2 ? size - 1 - depth : depth;
      return edge < 2 ? across * size + along : along * size + across;
    };
    const depths = Array.from({ length: grid }, (_, along) => {
      const lit = index(along, 0, grid) * 4;
      for (let depth = 0; depth <= DEEPEST_SLIVER; depth++) {
        const at = index(along * PATCH + PATCH / 2, depth, side) * 4;
        if (
          copy.data[at]! >= paper.data[lit]! * NOT_PAPER &&
          copy.data[at + 1]! >= paper.data[lit + 1]! * NOT_PAPER &&
          copy.data[at + 2]! >= paper.data[lit + 2]! * NOT_PAPER
        ) {
          return depth;
        }
      }
      return 0;
    });
    depths.forEach((depth, along) => {
      if (depth > 1 && (depths[along - 1] || depths[along + 1])) {
        for (let patch = 0; patch * PATCH < depth + 2; patch++) {
          found.push(index(along, patch, grid));
        }
      }
    });
  }
  return found;
}

/**
 * Flat-field correction, as a layer for Skia's colour dodge, which divides by one minus this.
 * `copy` is the square picture that `paper` was measured on.
 */
export function dodgeOf(copy: Raster, paper: Raster, noise: number): Raster {
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) =>
      255 - Math.max(level * WHITE.share - noise * WHITE.deviations, level * LEAST_WHITE),
  );
  const data = new Uint8Array(paper.data.length).fill(255);
  for (let at = 0; at < data.length; at += 4) {
    data[at] = levels[paper.data[at]!]!;
    data[at + 1] = levels[paper.data[at + 1]!]!;
    data[at + 2] = levels[paper.data[at + 2]!]!;
  }
  slivers(copy, paper).forEach(patch => data.fill(255, patch * 4, patch * 4 + 3));
  return { width: paper.width, height: paper.height, data };
}
