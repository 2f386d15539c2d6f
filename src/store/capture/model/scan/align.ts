import { INK_SIDE, type Ink } from './ink';

/**
 * How far each spot of one page has slipped on another, in pixels: the weights of 1, u, v and uv
 * for x, then for y, where u and v run from -1 to 1 across the page.
 */
export type Slip = number[];

export const NO_SLIP: Slip = [0, 0, 0, 0, 0, 0, 0, 0];

/** The sizes of a cell, in pixels. The first catches a large slip, and the last settles it. */
const CELLS = [16, 8, 4, 1];
const SAMPLES = 250;
const ROUNDS = 5;
const HALF = INK_SIDE / 2;

/** The strokes, each shared among the four cells round it, which makes a smooth picture. */
function blurred({ depth, strokes }: Ink, cell: number): ArrayLike<number> {
  if (cell === 1) {
    return depth;
  }
  const side = INK_SIDE / cell;
  const cells = new Float32Array(side * (side + 1) + 1);
  // A large cell holds so many strokes that a share of them will do.
  const stride = cell > 4 ? 3 : 1;
  for (let i = 0; i < strokes.length; i += stride) {
    const pixel = strokes[i]!;
    const x = (pixel % INK_SIDE) / cell;
    const y = Math.floor(pixel / INK_SIDE) / cell;
    const right = x % 1;
    const lower = (y % 1) * depth[pixel]!;
    const upper = depth[pixel]! - lower;
    const at = (y - (y % 1)) * side + x - right;
    cells[at]! += upper - upper * right;
    cells[at + 1]! += upper * right;
    cells[at + side]! += lower - lower * right;
    cells[at + side + 1]! += lower * right;
  }
  return cells;
}

/** Gaussian elimination. The matrix is symmetric and positive, so it needs no pivoting. */
function solved(matrix: number[][], sums: number[]): number[] {
  const rows = matrix.map((row, i) => [...row, sums[i]!]);
  rows.forEach((pivot, i) =>
    rows.forEach(row => {
      const share = row === pivot ? 0 : row[i]! / pivot[i]!;
      for (let k = i; k < row.length; k++) {
        row[k]! -= share * pivot[k]!;
      }
    }),
  );
  return rows.map((row, i) => row[rows.length]! / row[i]!);
}

/** Cells beside the strokes, and how each would change with each weight of the slip. */
function samplesOf({ strokes }: Ink, cells: ArrayLike<number>, cell: number) {
  const side = INK_SIDE / cell;
  const count = Math.min(SAMPLES, strokes.length);
  return Array.from({ length: count }, (_, i) => {
    const pixel = strokes[Math.floor((i * strokes.length) / count)]!;
    const near = (place: number, step: number) =>
      Math.min(Math.max(Math.round(place / cell) + (step % 3) - 1, 1), side - 2);
    const x = near(pixel % INK_SIDE, i);
    const y = near(Math.floor(pixel / INK_SIDE), Math.floor(i / 3));
    const at = y * side + x;
    const u = (x * cell) / HALF - 1;
    const v = (y * cell) / HALF - 1;
    const dx = (cells[at + 1]! - cells[at - 1]!) / (2 * cell);
    const dy = (cells[at + side]! - cells[at - side]!) / (2 * cell);
    const slopes = [dx, dx * u, dx * v, dx * u * v, dy, dy * u, dy * v, dy * u * v];
    return { x, y, u, v, value: cells[at]!, slopes };
  });
}

/** Lucas and Kanade's method, at one size of cell. */
function refined(from: Ink, to: Ink, cell: number, start: Slip): Slip {
  const side = INK_SIDE / cell;
  const target = blurred(to, cell);
  const samples = samplesOf(from, blurred(from, cell), cell);
  const matrix = NO_SLIP.map(() => [...NO_SLIP]);
  for (let i = 0; i < 8; i++) {
    for (let k = 0; k <= i; k++) {
      let sum = 0;
      for (let n = 0; n < samples.length; n++) {
        const { slopes } = samples[n]!;
        sum += slopes[i]! * slopes[k]!;
      }
      matrix[i]![k] = matrix[k]![i] = sum;
    }
  }
  // Holds the weights that a nearly blank page says nothing about.
  const damping = 1 + 0.002 * (matrix[0]![0]! + matrix[4]![4]!);
  matrix.forEach((row, i) => (row[i]! += damping));

  const gain = from.amount / (to.amount || 1);
  let slip = start;
  for (let round = 0; round < ROUNDS; round++) {
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] = slip;
    const sums = [...NO_SLIP];
    for (let n = 0; n < samples.length; n++) {
      const { x, y, u, v, value, slopes } = samples[n]!;
      const toX = x + (a + b * u + (c + d * u) * v) / cell;
      const toY = y + (e + f * u + (g + h * u) * v) / cell;
      if (toX >= 0 && toY >= 0 && toX < side - 1 && toY < side - 1) {
        const at = Math.floor(toY) * side + Math.floor(toX);
        const upper = target[at]! + (target[at + 1]! - target[at]!) * (toX % 1);
        const lower =
          target[at + side]! + (target[at + side + 1]! - target[at + side]!) * (toX % 1);
        const error = value - gain * (upper + (lower - upper) * (toY % 1));
        for (let i = 0; i < 8; i++) {
          sums[i]! += slopes[i]! * error;
        }
      }
    }
    const steps = solved(matrix, sums);
    slip = slip.map((weight, i) => weight + steps[i]!);
    if (steps.every(step => Math.abs(step) < 0.1 * cell)) {
      break;
    }
  }
  return slip;
}

/** Lays the strokes of one page over those of another, as well as they will go. */
export const align = (from: Ink, to: Ink): Slip =>
  CELLS.reduce((slip, cell) => refined(from, to, cell, slip), NO_SLIP);
