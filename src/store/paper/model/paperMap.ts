'worklet';
import type { Raster } from '../../lib/pixels';
import type { Patches } from './patches';

const DARKENING = 0.7;

/**
 * A patch on a shadow's edge has the colour of its brighter side, which would leave a grey line
 * along the darker one. So each bare patch moves most of the way to its darkest bare neighbour.
 */
function darkened({ width, colours }: Patches, bare: Uint8Array): Float32Array {
  const result = new Float32Array(colours.length);
  const steps = [-1, 1, -width, width];
  for (let patch = 0; patch < bare.length; patch++) {
    if (bare[patch]) {
      const at = patch * 3;
      let darkest = at;
      for (let step = 0; step < 4; step++) {
        const other = patch + steps[step]!;
        if (bare[other] && colours[other * 3 + 1]! < colours[darkest + 1]!) {
          darkest = other * 3;
        }
      }
      result[at] = colours[at]! * (1 - DARKENING) + colours[darkest]! * DARKENING;
      result[at + 1] = colours[at + 1]! * (1 - DARKENING) + colours[darkest + 1]! * DARKENING;
      result[at + 2] = colours[at + 2]! * (1 - DARKENING) + colours[darkest + 2]! * DARKENING;
    }
  }
  return result;
}

/**
 * Fills each unknown patch from the nearest known ones in its row and column, by inverse distance
 * weighting, which carries a gradient straight across. Returns what is known after that.
 */
function fillIn({ width, height }: Patches, colours: Float32Array, known: Uint8Array): Uint8Array {
  const weights = new Float32Array(known.length);
  const sweep = (start: number, step: number, length: number) => {
    let source = -1;
    let distance = 0;
    for (let i = 0, patch = start; i < length; i++, patch += step) {
      if (known[patch]) {
        source = patch * 3;
        distance = 0;
      } else if (source >= 0) {
        const weight = 1 / ++distance;
        weights[patch]! += weight;
        colours[patch * 3]! += colours[source]! * weight;
        colours[patch * 3 + 1]! += colours[source + 1]! * weight;
        colours[patch * 3 + 2]! += colours[source + 2]! * weight;
      }
    }
  };
  for (let y = 0; y < height; y++) {
    sweep(y * width, 1, width);
    sweep((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    sweep(x, width, height);
    sweep((height - 1) * width + x, -width, height);
  }
  const filled = known.slice();
  for (let patch = 0; patch < known.length; patch++) {
    const weight = weights[patch]!;
    if (weight > 0) {
      colours[patch * 3]! /= weight;
      colours[patch * 3 + 1]! /= weight;
      colours[patch * 3 + 2]! /= weight;
      filled[patch] = 1;
    }
  }
  return filled;
}

/** The paper's colour at every patch, also under what covers it. White if none of it is bare. */
export function paperMap(patches: Patches, bare: Uint8Array): Raster {
  const { width, height } = patches;
  const data = new Uint8Array(width * height * 4).fill(255);
  if (bare.includes(1)) {
    const colours = darkened(patches, bare);
    // The second round reaches the patches with no bare one in their row or column.
    fillIn(patches, colours, fillIn(patches, colours, bare));
    for (let patch = 0; patch < bare.length; patch++) {
      data[patch * 4] = colours[patch * 3]! + 0.5;
      data[patch * 4 + 1] = colours[patch * 3 + 1]! + 0.5;
      data[patch * 4 + 2] = colours[patch * 3 + 2]! + 0.5;
    }
  }
  return { width, height, data };
}
