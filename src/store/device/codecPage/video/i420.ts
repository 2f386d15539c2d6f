/* eslint-disable no-bitwise */
import type { Size } from '../../../lib/geometry';

/**
 * What this file makes, and what a player assumes when it ignores the tags. Given RGB, each browser
 * picks a matrix and a range of its own: Chromium's is full range, which some players crush.
 */
export const COLOR_SPACE = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
} as const;

// The weights are BT.709's, in 65,536ths. Y runs from 16 to 235, and U and V from 16 to 240.
const luma = (pixel: number) =>
  (11966 * (pixel & 255) +
    40254 * ((pixel >> 8) & 255) +
    4064 * ((pixel >> 16) & 255) +
    0x108000) >>
  16;

const RED_AND_BLUE = 0xff00ff;
const GREEN = 0xff00;

/** Fills `planes` with Y, U and V. Each of `pixels` is little-endian RGBA, and both sides are even. */
export function toI420(pixels: Int32Array, { width, height }: Size, planes: Uint8Array): void {
  let u = width * height;
  let v = u + (u >> 2);
  for (let row = 0; row < height; row += 2) {
    const end = (row + 1) * width;
    for (let top = row * width, bottom = end; top < end; top += 2, bottom += 2) {
      const a = pixels[top]!;
      const b = pixels[top + 1]!;
      const c = pixels[bottom]!;
      const d = pixels[bottom + 1]!;
      planes[top] = luma(a);
      planes[top + 1] = luma(b);
      planes[bottom] = luma(c);
      planes[bottom + 1] = luma(d);

      // The sums of four, two channels at a time.
      const both =
        (a & RED_AND_BLUE) + (b & RED_AND_BLUE) + (c & RED_AND_BLUE) + (d & RED_AND_BLUE);
      const green = ((a & GREEN) + (b & GREEN) + (c & GREEN) + (d & GREEN)) >> 8;
      const red = both & 0xffff;
      const blue = both >> 16;
      planes[u++] = (28784 * blue - 6596 * red - 22188 * green + 0x2020000) >> 18;
      planes[v++] = (28784 * red - 26145 * green - 2639 * blue + 0x2020000) >> 18;
    }
  }
}

/** No real colour leaves 16–235, but a JPEG can hold others, and those must not wrap round. */
function level(y: number, shift: number): number {
  const value = (56284 * y + shift) >> 16;
  return value < 16 ? 16 : value > 235 ? 235 : value;
}

/** Converts a JPEG's planes, which are full-range BT.601, where they lie. */
export function jpegToI420(planes: Uint8Array, { width, height }: Size): void {
  let u = width * height;
  let v = u + (u >> 2);
  for (let row = 0; row < height; row += 2) {
    const end = (row + 1) * width;
    for (let top = row * width, bottom = end; top < end; top += 2, bottom += 2) {
      const blue = planes[u]! - 128;
      const red = planes[v]! - 128;
      planes[u++] = (58642 * blue + 6598 * red + 0x808000) >> 16;
      planes[v++] = (4321 * blue + 59027 * red + 0x808000) >> 16;

      const shift = 0x108000 - 6652 * blue - 11971 * red;
      planes[top] = level(planes[top]!, shift);
      planes[top + 1] = level(planes[top + 1]!, shift);
      planes[bottom] = level(planes[bottom]!, shift);
      planes[bottom + 1] = level(planes[bottom + 1]!, shift);
    }
  }
}
