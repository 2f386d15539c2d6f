'worklet';
import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { disposing, render } from '../../lib/images';
import { drawRaster } from '../../lib/pixels';
import type { Corners } from '../../paper/model/corners';
import { drawSheet } from './drawSheet';

/** Fine enough to tell one handwritten name from another. */
export const MAP_SIDE = 416;
/** The sheet's own edges, and those of a pile beneath it, are not writing. */
export const MAP_BORDER = 10;
/** How far from a stroke's centre the paper is sampled. */
const REACH = 3;
/** Less than this is the camera's noise. */
const FAINTEST = 8;
/** A stroke this dark shows in every frame, whatever the noise. */
const CLEAR = 22;

/** The print and writing on a sheet, whatever the light and the exposure. */
export interface StrokeMap {
  /** For each pixel, how much darker it is than the lightest one near it: 255 is black on white. */
  depth: Uint8Array;
  /** The centre pixels of clear strokes (ridges). With paper on both sides, none is a shadow's edge. */
  centres: Int32Array;
  /** For each of those, how much darker it is than that paper. */
  darkness: Uint8Array;
}

/**
 * Drawn twice as large, halved, and then moved by half a pixel, which blurs it a little.
 * Otherwise a thin stroke's darkness would depend on how it falls between the pixels.
 */
function blurredSheet(frame: SkImage, corners: Corners): Uint8Array {
  const square = (side: number) => ({ width: side, height: side });
  const draw = (canvas: SkCanvas, image: SkImage, shift: number) =>
    disposing(image, () =>
      canvas.drawImageOptions(image, shift, shift, FilterMode.Linear, MipmapMode.None),
    );
  const large = () =>
    render(square(2 * MAP_SIDE), canvas => drawSheet(canvas, frame, corners, 2 * MAP_SIDE));
  const halved = () =>
    render(square(MAP_SIDE), canvas => {
      canvas.scale(0.5, 0.5);
      draw(canvas, large(), 0);
    });
  return drawRaster(square(MAP_SIDE), canvas => draw(canvas, halved(), 0.5)).data;
}

/** `paper` is how green the bare paper is, 0–255. Red and blue pens are both dark in green. */
export function readStrokes(frame: SkImage, corners: Corners, paper: number): StrokeMap {
  const pixels = blurredSheet(frame, corners);
  const depth = new Uint8Array(MAP_SIDE * MAP_SIDE);
  const centres: number[] = [];
  const darkness: number[] = [];
  const [across, down] = [4 * REACH, 4 * REACH * MAP_SIDE];
  const [noise, dimmest] = [Math.round((paper * FAINTEST) / 255), Math.round(paper * 0.6)];
  for (let y = MAP_BORDER; y < MAP_SIDE - MAP_BORDER; y++) {
    const end = 4 * ((y + 1) * MAP_SIDE - MAP_BORDER);
    for (let at = 4 * (y * MAP_SIDE + MAP_BORDER) + 1; at < end; at += 4) {
      const lighter = pixels[at]! + noise;
      const left = pixels[at - across]!;
      const right = pixels[at + across]!;
      const above = pixels[at - down]!;
      const below = pixels[at + down]!;
      if (left < lighter && right < lighter && above < lighter && below < lighter) {
        continue;
      }
      const here = lighter - noise;
      const lightest = Math.max(left, right, above, below);
      depth[(at - 1) / 4] = (255 * (lightest - here)) / lightest;
      const beside = left < right ? left : right;
      const over = above < below ? above : below;
      const around = beside > over ? beside : over;
      const step = beside > over ? 4 : 4 * MAP_SIDE;
      const dark = (255 * (around - here)) / around;
      if (
        dark >= CLEAR &&
        around > dimmest &&
        here <= pixels[at - step]! &&
        here < pixels[at + step]!
      ) {
        centres.push((at - 1) / 4);
        darkness.push(dark);
      }
    }
  }
  return { depth, centres: new Int32Array(centres), darkness: new Uint8Array(darkness) };
}
