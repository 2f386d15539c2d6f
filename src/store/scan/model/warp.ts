import type { Point } from '../../lib/geometry';
import { MAP_SIDE } from './strokes';

/**
 * How each spot shifts between two readings, in pixels: a homography to first order. It holds the
 * factors of 1, u and v for x, the same for y, and a tilt along u and v, which run from -1 to 1.
 */
export type Warp = number[];

export const NO_WARP: Warp = [0, 0, 0, 0, 0, 0, 0, 0];

/** The shift found at one spot, and its weight along each axis, 0–1. */
export interface Match {
  at: Point;
  shift: Point;
  weight: Point;
}

const HALF = MAP_SIDE / 2;
/** Steadies the factors that a nearly blank sheet leaves open. */
const DAMPING = [0.001, 0.02, 0.02, 0.001, 0.02, 0.02, 0.05, 0.05];

export function shiftOf([a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0]: Warp) {
  return (x: number, y: number): Point => {
    const u = x / HALF - 1;
    const v = y / HALF - 1;
    const tilt = g * u + h * v;
    return { x: a + (b + tilt) * u + c * v, y: d + e * u + (f + tilt) * v };
  };
}

/** The warp plus what the matches add, by weighted least squares with ridge damping. */
export function refit(warp: Warp, matches: Match[]): Warp {
  const rows = DAMPING.map((damping, i) => [...NO_WARP, 0].map((_, k) => (k === i ? damping : 0)));
  const add = (row: number[], share: number, terms: number[]) => {
    for (let k = 0; share !== 0 && k < terms.length; k++) {
      row[k]! += share * terms[k]!;
    }
  };
  for (const { at, shift, weight } of matches) {
    const u = at.x / HALF - 1;
    const v = at.y / HALF - 1;
    const across = [1, u, v, 0, 0, 0, u * u, u * v, shift.x];
    const down = [0, 0, 0, 1, u, v, u * v, v * v, shift.y];
    rows.forEach((row, i) => {
      add(row, weight.x * across[i]!, across);
      add(row, weight.y * down[i]!, down);
    });
  }
  // The matrix is positive definite, so Gauss–Jordan elimination needs no pivoting.
  rows.forEach((pivot, i) =>
    rows.forEach(row => add(row, row === pivot ? 0 : -row[i]! / pivot[i]!, pivot)),
  );
  return rows.map((row, i) => warp[i]! + row[rows.length]! / row[i]!);
}

/** The matches that fit one warp. A block may have matched the wrong line of print. */
export function inliers(matches: Match[]): Match[] {
  const fits = (a: Match, b: Match) =>
    Math.hypot(a.shift.x - b.shift.x, a.shift.y - b.shift.y) <
    1.5 + 0.06 * Math.hypot(a.at.x - b.at.x, a.at.y - b.at.y);
  let kept = matches;
  // First those that clash with most others go, then those that the rest do not predict.
  for (;;) {
    const others = kept;
    const clashes = others.map(a => others.filter(b => !fits(a, b)).length);
    const most = Math.max(0, ...clashes);
    if (most === 0) {
      break;
    }
    kept = others.filter((_, i) => i !== clashes.indexOf(most));
  }
  for (;;) {
    const predict = shiftOf(refit(NO_WARP, kept));
    const errors = kept.map(({ at, shift }) => {
      const { x, y } = predict(at.x, at.y);
      return Math.hypot(x - shift.x, y - shift.y);
    });
    const worst = Math.max(0, ...errors);
    if (worst < 1.2) {
      return kept;
    }
    kept = kept.filter((_, i) => i !== errors.indexOf(worst));
  }
}
