'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import { drawRaster } from '../../lib/pixels';
import type { Corners } from '../../paper/model/corners';
import { drawSheet } from './drawSheet';

export const SHEET_CELLS = 96;
const MARGIN = 12;
const WIDTH = SHEET_CELLS + 2 * MARGIN;
/** The number of places round the sheet's edge. */
export const PERIMETER = 4 * SHEET_CELLS;

export type Colour = [number, number, number];

/** A small picture of the sheet and the desk round it, and the paper's colour. */
export interface Surround {
  pixels: Uint8Array;
  paper: Colour;
}

/** Cells are counted from the sheet's top left corner. Null where the camera does not see. */
export function colourAt(pixels: Uint8Array, x: number, y: number): Colour | null {
  const at = 4 * ((y + MARGIN) * WIDTH + x + MARGIN);
  return pixels[at + 3] === 255 ? [pixels[at]!, pixels[at + 1]!, pixels[at + 2]!] : null;
}

/** The cell that is `inset` inside the edge, at a place counted clockwise from the top left. */
export function rimCell(place: number, inset: number): [number, number] {
  const round = ((place % PERIMETER) + PERIMETER) % PERIMETER;
  const last = SHEET_CELLS - 1;
  const along = Math.min(Math.max(round % SHEET_CELLS, inset), last - inset);
  const side = Math.floor(round / SHEET_CELLS);
  if (side % 2 === 0) {
    return side === 0 ? [along, inset] : [last - along, last - inset];
  }
  return side === 1 ? [last - inset, along] : [inset, last - along];
}

/** The colours all round the sheet, `inset` cells inside its edge, or outside it if negative. */
export function ring(pixels: Uint8Array, inset: number): (Colour | null)[] {
  return Array.from({ length: PERIMETER }, (_, place) => {
    const cell = rimCell(place, inset);
    return colourAt(pixels, cell[0], cell[1]);
  });
}

/** 0 for the same colour and nearly 1 for black and white, however bright the light is. */
export function contrast(a: Colour, b: Colour): number {
  const gap = Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]), Math.abs(a[2] - b[2]));
  return gap / (Math.max(a[0], a[1], a[2], b[0], b[1], b[2]) + 20);
}

export function readSurround(frame: SkImage, corners: Corners): Surround {
  const pixels = drawRaster({ width: WIDTH, height: WIDTH }, canvas => {
    canvas.translate(MARGIN, MARGIN);
    drawSheet(canvas, frame, corners, SHEET_CELLS);
  }).data;
  const samples: Colour[] = [];
  for (let y = 4; y < SHEET_CELLS; y += 8) {
    for (let x = 4; x < SHEET_CELLS; x += 8) {
      const colour = colourAt(pixels, x, y);
      if (colour) {
        samples.push(colour);
      }
    }
  }
  samples.sort((a, b) => a[1] - b[1]);
  return { pixels, paper: samples[Math.floor(samples.length * 0.75)] ?? [0, 0, 0] };
}

/** Whether the sheet is lighter than the desk along half of its edge, as a bare desk is not. */
export function standsOut({ pixels }: Surround): boolean {
  const outside = ring(pixels, -8);
  const lighter = ring(pixels, 6).filter((colour, place) => {
    const desk = outside[place];
    return colour && desk && colour[1] > desk[1] && contrast(colour, desk) > 0.15;
  });
  return lighter.length > PERIMETER / 2;
}

/** Whether there are lines or specks on all four sides, as on tiles or a cutting mat. */
export function isPatterned({ pixels }: Surround): boolean {
  const specks = [0, 0, 0, 0];
  for (const colours of [ring(pixels, -6), ring(pixels, -11)]) {
    colours.forEach((colour, place) => {
      const next = colours[place + 2];
      if (colour && next && contrast(colour, next) > 0.06) {
        specks[Math.floor(place / SHEET_CELLS)]!++;
      }
    });
  }
  return specks.every(count => count >= 4);
}
