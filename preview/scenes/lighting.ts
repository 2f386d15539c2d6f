import type { Point } from '../../src/store/lib/geometry';
import type { Brush } from './brush';
import { seeded } from './random';

export interface Lighting {
  /** What white looks like where the light is strongest. */
  colour?: string;
  /** The share of the light that is lost far from `lamp`. */
  falloff?: number;
  lamp?: Point;
  /** A band of shade through a point; `soft` is in 1000ths of the frame's short side. */
  shadow?: { at: Point; turn: number; depth: number; soft: number };
  glare?: Point;
}

export function drawLighting(brush: Brush, lighting: Lighting) {
  const { colour = '#ffffff', falloff = 0.2, lamp = { x: 0.4, y: 0.3 }, shadow, glare } = lighting;
  const { kit } = brush;
  // In Skia's own kind of array, since it refuses those of Jest's realm.
  const listed = (...colours: Float32Array[]) =>
    (kit.BLACK.constructor as Float32ArrayConstructor).from(colours.flatMap(one => [...one]));
  const glow = (radius: number, inner: Float32Array, outer: Float32Array) =>
    kit.Shader.MakeRadialGradient([0, 0], radius, listed(inner, outer), null, kit.TileMode.Clamp);
  const lit = kit.parseColorString(colour);
  const dim = lit.map((value, i) => (i < 3 ? value * (1 - falloff) : 1));
  brush.at(lamp, 0, () => brush.fill({ shader: glow(1300, lit, dim), blend: 'Multiply' }));
  if (shadow) {
    const [clear, dark] = [kit.TRANSPARENT, kit.Color4f(0, 0, 0.04, shadow.depth)];
    const width = 450 + 2 * shadow.soft;
    const stops = [0, shadow.soft / width, 1 - shadow.soft / width, 1];
    const colours = listed(clear, dark, dark, clear);
    const shader = kit.Shader.MakeLinearGradient(
      [0, 0],
      [width, 0],
      colours,
      stops,
      kit.TileMode.Clamp,
    );
    brush.at(shadow.at, shadow.turn, () => brush.fill({ shader }));
  }
  if (glare) {
    const shader = glow(330, kit.Color4f(1, 1, 1, 0.9), kit.Color4f(1, 1, 1, 0));
    brush.at(glare, 0, () => brush.rect(-330, -330, 660, 660, { shader }));
  }
}

/** A sensor's noise, of about `levels` either way. Each seed gives other noise. */
export function drawNoise(brush: Brush, seed: number, levels = 4) {
  const { kit, canvas, size } = brush;
  const [side, random] = [251, seeded(seed)];
  const pixels = new Uint8Array(side * side * 4);
  for (let i = 0; i < pixels.length; i += 4) {
    const alpha = random.between(0, 2.5 * levels);
    pixels.fill(random.chance(0.5) ? alpha : 0, i, i + 3);
    pixels[i + 3] = alpha;
  }
  const format = { colorType: kit.ColorType.RGBA_8888, alphaType: kit.AlphaType.Premul };
  const info = { width: side, height: side, colorSpace: kit.ColorSpace.SRGB, ...format };
  const tile = kit.MakeImage(info, pixels, side * 4)!;
  for (let x = 0; x < size.width; x += side) {
    for (let y = 0; y < size.height; y += side) {
      canvas.drawImage(tile, x, y);
    }
  }
  tile.delete();
}
