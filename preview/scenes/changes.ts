import { project } from '../../src/store/lib/matrix';
import { paperToFrame, type Corners } from '../../src/store/paper/model/corners';
import type { Setting } from './photograph';
import { seeded } from './random';
import { SKINS } from './things';

/** The same page, with a hand and a pen somewhere on it. */
export function writtenOn(setting: Setting, seed: number): Setting {
  const { between, pick } = seeded(seed);
  const page = paperToFrame(setting.sheets.at(-1)!.corners);
  const at = project(page, { x: between(0.1, 0.95), y: between(0.1, 0.95) });
  const hand = { at, turn: between(-70, 30), skin: pick(SKINS), pen: true };
  return { ...setting, hand, noise: { ...setting.noise, seed } };
}

/** The same page, moved in some direction by this share of the frame. */
export function nudged(setting: Setting, share: number, seed: number): Setting {
  const angle = seeded(seed).between(0, 2 * Math.PI);
  const { sheet, corners } = setting.sheets.at(-1)!;
  const moved = corners.map(({ x, y }) => ({
    x: x + share * Math.cos(angle),
    y: y + share * Math.sin(angle),
  }));
  return {
    ...setting,
    sheets: [...setting.sheets.slice(0, -1), { sheet, corners: moved as Corners }],
  };
}
