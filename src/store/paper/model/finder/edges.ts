'worklet';
/* eslint-disable no-bitwise */
import type { Tones } from './tones';

/** The least change, over two pixels, that counts as an edge. */
const FAINTEST = 3;

/** Where the colour changes most steeply, by non-maximum suppression. Angles are by Sobel. */
export interface Edges {
  pixels: number[];
  /** The cosine and sine of twice an edge's angle, which are the same whichever side is paler; else 0. */
  cos: Float32Array;
  sin: Float32Array;
}

/** For each pixel, its steepest change, negative if that is downwards and not across, and in which plane. */
function steepness({ width, height, light, blue }: Tones) {
  const steep = new Int16Array(width * height);
  const inHue = new Uint8Array(width * height);
  const faintest = FAINTEST * FAINTEST;
  for (let i = width, end = width * (height - 1); i < end; i++) {
    let x = light[i + 1]! - light[i - 1]!;
    let y = light[i + width]! - light[i - width]!;
    const hueX = blue[i + 1]! - blue[i - 1]!;
    const hueY = blue[i + width]! - blue[i - width]!;
    let square = x * x + y * y;
    const hueSquare = (hueX * hueX + hueY * hueY) >> 1;
    if (hueSquare > square) {
      x = hueX;
      y = hueY;
      square = hueSquare;
      inHue[i] = 1;
    }
    if (square >= faintest) {
      square = square > 32_000 ? 32_000 : square;
      steep[i] = x * x > y * y ? square : -square;
    }
  }
  return { steep, inHue };
}

export function edgesOf(tones: Tones): Edges {
  const { width, height, light, blue } = tones;
  const { steep, inHue } = steepness(tones);
  const cos = new Float32Array(width * height);
  const sin = new Float32Array(width * height);
  const pixels: number[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let i = row * width + 1, end = i + width - 2; i < end; i++) {
      const own = steep[i]!;
      if (own === 0) {
        continue;
      }
      const step = own > 0 ? 1 : width;
      const size = own > 0 ? own : -own;
      const before = steep[i - step]!;
      const after = steep[i + step]!;
      if (before >= size || -before >= size || after > size || -after > size) {
        continue;
      }
      const plane = inHue[i] ? blue : light;
      const falling = plane[i + width + 1]! - plane[i - width - 1]!;
      const rising = plane[i - width + 1]! - plane[i + width - 1]!;
      const x = falling + rising + 2 * (plane[i + 1]! - plane[i - 1]!);
      const y = falling - rising + 2 * (plane[i + width]! - plane[i - width]!);
      const square = x * x + y * y;
      if (square > 80) {
        cos[i] = (y * y - x * x) / square;
        sin[i] = (-2 * x * y) / square;
        pixels.push(i);
      }
    }
  }
  return { pixels, cos, sin };
}
