import type { Size } from '../../lib/geometry';
import type { Quality, WiredCamera } from './cameras';

export const FULL_RATE = 30;

/** Cameras for 50 Hz mains give 25. */
export const NEARLY_FULL_RATE = 25;

export const FULL_HD: Size = { width: 1920, height: 1080 };

const SIDES = { back: 'Back camera', front: 'Front camera' };

export const builtInCamera = (id: string, side: keyof typeof SIDES): WiredCamera => ({
  kind: 'wired',
  id,
  name: SIDES[side],
  builtIn: true,
});

const area = ({ width, height }: Size) => width * height;

const isFourByThree = ({ width, height }: Size) => Math.abs(width / height - 4 / 3) < 0.03;

/**
 * The sizes that suit a quality, the best first. The tallest picture tells the sensor's shape: a
 * 4:3 sensor makes 16:9 by cutting off the top and bottom, and a 16:9 one 4:3 by cutting the sides.
 */
export function sizesFor(quality: Quality, offered: Size[]): Size[] {
  const [tallest] = [...offered].sort((a, b) => b.height - a.height || b.width - a.width);
  if (!tallest || quality === 'sharp') {
    return [tallest ?? FULL_HD];
  }
  const largestFirst = [...offered].sort((a, b) => area(b) - area(a));
  const small = largestFirst.filter(size => area(size) <= area(FULL_HD));
  const whole = small.filter(size => isFourByThree(size) === isFourByThree(tallest));
  return [whole, small].find(sizes => sizes.length > 0) ?? largestFirst.slice(-1);
}
