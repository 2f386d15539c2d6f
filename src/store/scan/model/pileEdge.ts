import { MAP_SIDE, type StrokeMap } from './strokes';

/** The sheets of an untidy pile stick out by less than this many pixels. */
const NEAR_RIM = MAP_SIDE / 8;
/** An edge runs straight for a quarter of the sheet, as no handwriting does. */
const [STEP, STEPS] = [4, 26];
const SLOPES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5].map(slope => slope / 50);

function runsOn(depth: Uint8Array, pixel: number, along: number, across: number): boolean {
  return SLOPES.some(slope => {
    let steps = 0;
    for (let step = STEP; step >= -STEP; step -= 2 * STEP) {
      let far = step;
      while (steps < STEPS && depth[pixel + far * along + Math.round(far * slope) * across]) {
        far += step;
        steps++;
      }
    }
    return steps === STEPS;
  });
}

/** Whether a pixel is on the edge of one sheet of a pile, which shifts against the print on top. */
export function isPileEdge({ depth }: StrokeMap, pixel: number): boolean {
  const x = pixel % MAP_SIDE;
  const isNearRim = (place: number) => Math.min(place, MAP_SIDE - place) < NEAR_RIM;
  return (
    (isNearRim(x) && runsOn(depth, pixel, MAP_SIDE, 1)) ||
    (isNearRim((pixel - x) / MAP_SIDE) && runsOn(depth, pixel, 1, MAP_SIDE))
  );
}
