'worklet';
import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { drawRaster } from '../../lib/pixels';
import type { Corners } from './corners';

const SIDE = 240;

/**
 * The page in a frame, or null if there is none. `shown` is where it is taken to lie: for as long as
 * the frame bears that out, even with a hand on the page, those very corners are returned.
 */
export function findPage(frame: SkImage, shown: Corners | null): Corners | null {
  const { data } = drawRaster({ width: SIDE, height: SIDE }, canvas => {
    canvas.scale(SIDE / frame.width(), SIDE / frame.height());
    canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
  const blue = data.filter((_, i) => i % 4 === 2);
  const sorted = blue.slice().sort();
  const [dark, pale] = [sorted[SIDE * 24]!, sorted[SIDE * (SIDE - 12)]!];
  if (pale - dark < 50) {
    return null;
  }
  const paper = Array.from(blue.keys())
    .filter(i => blue[i]! > 0.4 * dark + 0.6 * pale)
    .map(i => ({ x: ((i % SIDE) + 0.5) / SIDE, y: (Math.floor(i / SIDE) + 0.5) / SIDE }));
  const furthest = (x: number, y: number) =>
    paper.reduce((a, b) => (a.x * x + a.y * y > b.x * x + b.y * y ? a : b));
  const found: Corners = [furthest(-1, -1), furthest(1, -1), furthest(1, 1), furthest(-1, 1)];
  const still = shown?.filter((p, i) => Math.hypot(p.x - found[i]!.x, p.y - found[i]!.y) < 0.01);
  return still && still.length >= 3 ? shown : found;
}
