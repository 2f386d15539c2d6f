import type { CanvasKit } from 'canvaskit-wasm';
import type { Point, Size } from '../src/store/lib/geometry';
import { project } from '../src/store/lib/matrix';
import { paperToFrame, type Corners } from '../src/store/paper/model/corners';
import { cornersSeen } from './scenes/camera';
import { photograph, type Setting } from './scenes/photograph';
import { seeded } from './scenes/random';
import { A4 } from './scenes/sheet';
import { SKINS } from './scenes/things';
import { PLACES, WORD, worksheet } from './worksheet';

interface Options {
  names?: string[];
  size?: Size;
}

/**
 * The frames of a dim desk on which pupils' sheets are laid, as JPEGs. Sheets count from 0.
 * Each frame is drawn when it is first asked for, and kept.
 */
export function deskFilm(kit: CanvasKit, options: Options = {}) {
  const { names = ['Amara', 'Ben', 'Chen', 'Dalia'], size = { width: 1920, height: 1080 } } =
    options;
  const drawn = new Map<string, Uint8Array>();
  function frame(key: string, things: Partial<Setting>): Uint8Array {
    const jpeg =
      drawn.get(key) ??
      photograph(kit, {
        size,
        desk: { colour: '#8a5a32', seed: 3 },
        lighting: { colour: '#cdbb8e', falloff: 0.35 },
        noise: { seed: drawn.size },
        sheets: [],
        ...things,
      });
    drawn.set(key, jpeg);
    return jpeg;
  }

  /** Where sheet `n` is when it has come `part` of the way from beyond the bottom of the picture. */
  function corners(n: number, part = 1): Corners {
    const { between } = seeded(n);
    const away = 1 - part;
    const quarter = Math.sqrt((0.26 * size.width * A4.height) / (size.height * A4.width));
    return cornersSeen(A4, size, {
      tilt: 8,
      turn: (n % 2 ? -1 : 1) * between(4, 8) - 14 * away,
      fill: Math.min(quarter, 0.82),
      centre: { x: between(0.44, 0.56) + 0.2 * away, y: 0.485 + away },
    });
  }

  function withSheet(n: number, part: number, fingers?: Point, pen = false): Uint8Array {
    const name = names[n];
    if (name === undefined) {
      throw new Error(`There is no sheet ${n}: the film has ${names.length}, counted from 0.`);
    }
    const lying = corners(n, part);
    return frame(JSON.stringify([n, part, fingers, pen]), {
      sheets: [{ sheet: worksheet(name, n), corners: lying }],
      hand: fingers && { at: project(paperToFrame(lying), fingers), skin: SKINS[1], pen },
    });
  }

  return {
    names,
    size,
    /** Boxes, 0–1 on every sheet. */
    places: PLACES,
    /** What is printed in `places.word`. */
    word: WORD,
    corners,
    /** Where a point, 0–1 on sheet `n` as it lies still, is in the frame, 0–1. */
    inFrame: (n: number, point: Point) => project(paperToFrame(corners(n)), point),
    empty: () => frame('empty', {}),
    still: (n: number) => withSheet(n, 1),
    /** At `part` 1 the sheet is in its place, and the hand still holds it. */
    laying: (n: number, part = 1) => withSheet(n, part, { x: 0.7, y: 0.8 }),
    /** The hand is further along its line at each `step`, of four. It leaves no ink. */
    writing: (n: number, step = 0) =>
      withSheet(n, 1, { x: 0.45 + 0.06 * (step % 4), y: 0.55 }, true),
  };
}

export type DeskFilm = ReturnType<typeof deskFilm>;
