import { getStrokeOutlinePoints, getStrokePoints } from 'perfect-freehand';
import type { Point, Size } from '../../../lib/geometry';
import type { PenMark } from '../mark';
import { EVEN_PRESSURE } from '../storedMarks';

/** perfect-freehand has distances of its own built in, so every line is given to it at this width. */
const WIDTH = 16;
/** How far the straight steps may stray from the curve. */
const TOLERANCE = WIDTH / 32;
const MAX_STEPS = 12;
/** The lightest touch draws 0.4 of the set width, and the hardest 1.6. */
const THINNING = 0.6;

type Sample = [x: number, y: number, pressure: number];

const between = (a: Sample, b: Sample, t: number): Sample => [
  a[0] + (b[0] - a[0]) * t,
  a[1] + (b[1] - a[1]) * t,
  a[2] + (b[2] - a[2]) * t,
];

/** Curves through the midpoints, so that fast handwriting has no corners. */
function curveThrough(samples: Sample[]): Sample[] {
  let from = samples[0]!;
  const curve = [from];
  for (let i = 1; i < samples.length - 1; i++) {
    const bend = samples[i]!;
    const to = between(bend, samples[i + 1]!, 0.5);
    const stray = Math.hypot(from[0] - 2 * bend[0] + to[0], from[1] - 2 * bend[1] + to[1]) / 4;
    const steps = Math.min(MAX_STEPS, Math.ceil(Math.sqrt(stray / TOLERANCE)));
    for (let step = 1; step < steps; step++) {
      const t = step / steps;
      curve.push(between(between(from, bend, t), between(bend, to, t), t));
    }
    curve.push(to);
    from = to;
  }
  const last = samples.at(-1)!;
  // Given just two points, perfect-freehand forgets their pressure.
  curve.push(between(from, last, 0.5), last);
  return curve;
}

/** The edge of a pen stroke's ink, in the units of `size`. */
export function outlineOf(mark: PenMark, size: Size): Point[] {
  const scale = WIDTH / (mark.size * size.width);
  const [across, down] = [size.width * scale, size.height * scale];
  const samples = mark.points.map(({ x, y, pressure = EVEN_PRESSURE }): Sample => [
    x * across,
    y * down,
    pressure,
  ]);
  // Streamlining would make the ink trail behind the pen, and a size would skip the stroke's start.
  const line = getStrokePoints(curveThrough(samples), { size: 0, streamline: 0, last: true });
  return getStrokeOutlinePoints(line, {
    size: WIDTH,
    thinning: THINNING,
    smoothing: 0.2,
    simulatePressure: false,
    last: true,
  }).map(point => ({ x: point[0] / scale, y: point[1] / scale }));
}
