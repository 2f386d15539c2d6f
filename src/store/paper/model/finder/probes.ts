'worklet';
/* eslint-disable no-bitwise */
import type { SkImage } from '@shopify/react-native-skia';
import { distance, type Point, type Size } from '../../../lib/geometry';
import { sizeOf } from '../../../lib/images';
import { readRaster } from '../../../lib/pixels';
import {
  addPoint,
  rightOf,
  fitLine,
  lineThrough,
  pointOn,
  reversed,
  type Line,
  type Moments,
} from './polygons';
import { LOG } from './tones';

const PROBES_A_SIDE = 18;
/** A probe reads this many units to each side of where the edge is expected. */
const REACH = 12;
/** The least change across an edge, summed over three colours and three rows. */
const FAINTEST = 30;

/** The length that the full picture is measured in: about a thousandth of its diagonal, in pixels. */
export const unitOf = ({ width, height }: Size) => Math.max(Math.hypot(width, height) / 1000, 1);

/** Where a probe met an edge. */
export interface Crossing extends Point {
  /** Whether the inner side of it is the paler one. */
  paler: boolean;
}

export interface Probed {
  line: Line;
  /** How many of the probes were in the frame. */
  tried: number;
  crossings: Crossing[];
}

/** The three colours, one after the other, at each unit across the line, from its left to its right. */
function profileAt(frame: SkImage, size: Size, { dx, dy }: Line, centre: Point): number[] {
  const unit = unitOf(size);
  const halfWidth = Math.ceil(unit * (Math.abs(dy) * REACH + Math.abs(dx) * 2)) + 1;
  const halfHeight = Math.ceil(unit * (Math.abs(dx) * REACH + Math.abs(dy) * 2)) + 1;
  const x = Math.max(Math.floor(centre.x) - halfWidth, 0);
  const y = Math.max(Math.floor(centre.y) - halfHeight, 0);
  const width = Math.min(2 * halfWidth + 1, size.width - x);
  const height = Math.min(2 * halfHeight + 1, size.height - y);
  const { data } = readRaster(frame, { x, y, width, height });
  const log = LOG;
  const profile: number[] = [];
  for (let across = -REACH; across <= REACH; across++) {
    let r = 0;
    let g = 0;
    let b = 0;
    for (let along = -2; along <= 2; along += 2) {
      const column = (centre.x - x + unit * (dx * along - dy * across)) | 0;
      const row = (centre.y - y + unit * (dy * along + dx * across)) | 0;
      const i =
        4 *
        ((row < 0 ? 0 : row < height ? row : height - 1) * width +
          (column < 0 ? 0 : column < width ? column : width - 1));
      r += log[data[i]!]!;
      g += log[data[i + 1]!]!;
      b += log[data[i + 2]!]!;
    }
    profile.push(r, g, b);
  }
  return profile;
}

/**
 * Where in a profile the paper most likely ends, in units from its middle. Being near and towards paler
 * count for more than strength, since print inside the edge and a shadow outside it can both be stronger.
 */
function likeliestEdge(profile: number[]): number | null {
  const sizes = [0, 0];
  const rises = [0, 0];
  for (let i = 6; i < profile.length - 6; i += 3) {
    let size = 0;
    let rise = 0;
    for (let k = i; k < i + 3; k++) {
      const change = (profile[k + 3]! - profile[k - 3]! + profile[k + 6]! - profile[k - 6]!) / 2;
      size += change < 0 ? -change : change;
      rise += change;
    }
    sizes.push(size);
    rises.push(rise);
  }
  let best = 0;
  let found = null;
  for (let n = 2; n < sizes.length; n++) {
    const size = sizes[n]!;
    if (size > FAINTEST && size >= sizes[n - 1]! && size > (sizes[n + 1] ?? 0)) {
      // Print has paper beyond it: the far left is as pale as the right.
      const isPrint = rises[n]! > 150 && profile[3 * n + 7]! - profile[1]! < 6;
      const kind = isPrint ? 0.4 : rises[n]! > 0 ? 1 : 0.6;
      const worth = Math.cbrt(size) * kind * (1 - Math.abs(n - REACH) / (2.5 * REACH));
      if (worth > best) {
        best = worth;
        found = n - REACH;
      }
    }
  }
  return found;
}

/** Seeks the edge at places between two corners, which are in the full picture's pixels. */
export function probe(frame: SkImage, from: Point, to: Point): Probed {
  const size = sizeOf(frame);
  const unit = unitOf(size);
  const line = lineThrough(from, to);
  const crossings: Crossing[] = [];
  let tried = 0;
  for (let n = 0; n < PROBES_A_SIDE; n++) {
    const along = (distance(from, to) * (n + 0.7)) / (PROBES_A_SIDE + 0.4);
    const centre = pointOn(line, along);
    if (Math.min(centre.x, centre.y, size.width - centre.x, size.height - centre.y) > 2 * unit) {
      tried++;
      const profile = profileAt(frame, size, line, centre);
      const right = likeliestEdge(profile);
      if (right !== null) {
        const paler = [0, 1, 2].some(k => profile[6 * REACH + k]! > profile[k]! + 12);
        crossings.push({ ...pointOn(line, along, right * unit), paler });
      }
    }
  }
  return { line, tried, crossings };
}

export function crossingsOn(line: Line, crossings: Crossing[], slack: number): Crossing[] {
  return crossings.filter(crossing => Math.abs(rightOf(line, crossing)) <= slack);
}

/** The line that most crossings lie on, by RANSAC with fixed pairs; null if too few do. */
export function edgeThrough({ line, tried, crossings }: Probed, slack: number): Line | null {
  let most: Crossing[] = [];
  const apart = Math.ceil(crossings.length / 3);
  for (let i = 0; i < crossings.length && most.length < crossings.length; i++) {
    for (let j = i + apart; j < crossings.length; j += 3) {
      const agreeing = crossingsOn(lineThrough(crossings[i]!, crossings[j]!), crossings, slack);
      most = agreeing.length > most.length ? agreeing : most;
    }
  }
  if (most.length < Math.max(4, 0.4 * tried)) {
    return null;
  }
  const moments: Moments = [0, 0, 0, 0, 0, 0];
  most.forEach(({ x, y }) => addPoint(moments, x, y));
  const edge = fitLine(moments);
  return edge.dx * line.dx + edge.dy * line.dy > 0 ? edge : reversed(edge);
}
