'worklet';
import type { Size } from '../../lib/geometry';
import type { Raster } from '../../lib/pixels';

/** The side of a patch, in the pixels of the paper's small copy. */
export const PATCH = 4;

/** The paper as a coarse grid, with its writing left out. */
export interface Patches extends Size {
  /** Red, green and blue of what lies behind each patch's writing; zeros where it is out of sight. */
  colours: Float32Array;
  /** The camera's noise: its standard deviation, in levels of 255. */
  noise: number;
}

export function quantile(values: number[], share: number): number {
  return Float32Array.from(values).sort()[Math.floor(share * values.length)] ?? 0;
}

/** Among bare patches, this quantile of (brightest − mean) is this many standard deviations. */
const NOISE = { quantile: 0.25, deviations: 1.4 };

/** Each patch takes the mean of its brighter pixels, which are those between the strokes. */
export function patchesOf(copy: Raster): Patches {
  const { data } = copy;
  const [width, height] = [copy.width / PATCH, copy.height / PATCH];
  const colours = new Float32Array(width * height * 3);
  const count = PATCH * PATCH;
  const offsets = Array.from(
    { length: count },
    (_, i) => (Math.floor(i / PATCH) * copy.width + (i % PATCH)) * 4,
  );
  const greens = new Uint8Array(count);
  const spreads: number[] = [];
  for (let patch = 0; patch < width * height; patch++) {
    const start = (Math.floor(patch / width) * copy.width + (patch % width)) * PATCH * 4;
    let sum = 0;
    let brightest = 0;
    for (let i = 0; i < count; i++) {
      const green = data[start + offsets[i]! + 1]!;
      greens[i] = green;
      sum += green;
      if (green > brightest) {
        brightest = green;
      }
    }
    const least = (brightest + sum / count) * 0.46;
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (let i = 0; i < count; i++) {
      if (greens[i]! >= least) {
        const at = start + offsets[i]!;
        red += data[at]!;
        green += data[at + 1]!;
        blue += data[at + 2]!;
        alpha += data[at + 3]!;
      }
    }
    if (alpha > 0) {
      colours[patch * 3] = (red * 255) / alpha;
      colours[patch * 3 + 1] = (green * 255) / alpha;
      colours[patch * 3 + 2] = (blue * 255) / alpha;
      spreads.push(brightest - sum / count);
    }
  }
  return { width, height, colours, noise: quantile(spreads, NOISE.quantile) / NOISE.deviations };
}
