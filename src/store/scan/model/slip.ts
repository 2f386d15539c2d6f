import type { Point } from '../../lib/geometry';
import { INK_SIDE } from './ink';

/**
 * How far each spot of one page has slipped on another, in pixels: the weights of 1, u and v for x,
 * the same for y, and a slight perspective along u and v, which run from -1 to 1 across the page.
 */
export type Slip = number[];

export const NO_SLIP: Slip = [0, 0, 0, 0, 0, 0, 0, 0];

/** How far one spot was found to have slipped, and how far that is believed each way, 0–1. */
export interface Reading {
  at: Point;
  shift: Point;
  trust: Point;
}

const HALF = INK_SIDE / 2;
/** Holds the weights that a nearly blank page says nothing about. */
const DAMPING = [0.001, 0.02, 0.02, 0.001, 0.02, 0.02, 0.05, 0.05];

/** How far the pixel at (x, y) has slipped. */
export function slipAt([a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0]: Slip) {
  return (x: number, y: number): Point => {
    const u = x / HALF - 1;
    const v = y / HALF - 1;
    const lean = g * u + h * v;
    return { x: a + (b + lean) * u + c * v, y: d + e * u + (f + lean) * v };
  };
}

/** The slip, with what the readings add to it, by least squares. */
export function corrected(slip: Slip, readings: Reading[]): Slip {
  const rows = DAMPING.map((damping, i) => [...NO_SLIP, 0].map((_, k) => (k === i ? damping : 0)));
  const add = (row: number[], share: number, terms: number[]) => {
    for (let k = 0; share !== 0 && k < terms.length; k++) {
      row[k]! += share * terms[k]!;
    }
  };
  for (const { at, shift, trust } of readings) {
    const u = at.x / HALF - 1;
    const v = at.y / HALF - 1;
    const across = [1, u, v, 0, 0, 0, u * u, u * v, shift.x];
    const down = [0, 0, 0, 1, u, v, u * v, v * v, shift.y];
    rows.forEach((row, i) => {
      add(row, trust.x * across[i]!, across);
      add(row, trust.y * down[i]!, down);
    });
  }
  // The matrix is symmetric and positive, so elimination needs no pivoting.
  rows.forEach((pivot, i) =>
    rows.forEach(row => add(row, row === pivot ? 0 : -row[i]! / pivot[i]!, pivot)),
  );
  return rows.map((row, i) => slip[i]! + row[rows.length]! / row[i]!);
}

/** The most readings that fit one slip. A patch may have been found on the wrong line of print. */
export function mostAgreed(readings: Reading[]): Reading[] {
  const fits = (a: Reading, b: Reading) =>
    Math.hypot(a.shift.x - b.shift.x, a.shift.y - b.shift.y) <
    1.5 + 0.06 * Math.hypot(a.at.x - b.at.x, a.at.y - b.at.y);
  let kept = readings;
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
    const predict = slipAt(corrected(NO_SLIP, kept));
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
