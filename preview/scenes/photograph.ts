import type { CanvasKit } from 'canvaskit-wasm';
import type { Point, Size } from '../../src/store/lib/geometry';
import type { Corners } from '../../src/store/paper/model/corners';
import { drawToBytes } from '../canvasKit';
import { brushOn, type Brush } from './brush';
import { drawDesk, type Desk } from './desk';
import { drawLighting, drawNoise, type Lighting } from './lighting';
import { seeded } from './random';
import { laySheet, type Sheet } from './sheet';
import { drawHand, drawPen, drawThing, type Hand } from './things';

/** Everything that a camera sees. It is plain data: change a part, and photograph it again. */
export interface Setting {
  size: Size;
  desk: Desk;
  /** Things on the desk, beneath the sheets. */
  clutter?: Point[];
  /** The lowest first. */
  sheets: { sheet: Sheet; corners: Corners }[];
  pens?: { at: Point; turn: number }[];
  hand?: Hand;
  lighting?: Lighting;
  noise?: { seed: number; levels?: number };
}

export function drawSetting(brush: Brush, setting: Setting) {
  const { desk, clutter = [], sheets, pens = [], hand, lighting, noise } = setting;
  const random = seeded(desk.seed ?? 0);
  drawDesk(brush, desk);
  clutter.forEach(at => drawThing(brush, random, at));
  sheets.forEach(({ sheet, corners }) => laySheet(brush, sheet, corners));
  pens.forEach(({ at, turn }) => drawPen(brush, at, turn, '#1f3f8f'));
  if (hand) {
    drawHand(brush, hand);
  }
  if (lighting) {
    drawLighting(brush, lighting);
  }
  if (noise) {
    drawNoise(brush, noise.seed, noise.levels);
  }
}

/** The setting as a JPEG. */
export const photograph = (kit: CanvasKit, setting: Setting, quality = 85): Uint8Array =>
  drawToBytes(kit, { ...setting.size, format: 'JPEG', quality }, canvas =>
    drawSetting(brushOn(kit, canvas, setting.size), setting),
  );
