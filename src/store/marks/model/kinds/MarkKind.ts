import type { SkCanvas } from '@shopify/react-native-skia';
import type { PictureChange, Point, Segment, Size } from '../../../lib/geometry';
import { clamp } from '../../../lib/numbers';
import type { MarkFonts } from '../textLayout';

/** The picture that a mark is on. Its size gives the units for drawing and touching. */
export interface Ground {
  size: Size;
  fonts: MarkFonts;
}

/** All that the app needs to know about one kind of mark. */
export interface MarkKind<M> {
  paint(canvas: SkCanvas, mark: M, ground: Ground): void;
  /** Marks that together paint this one. Those of a growing stroke keep their identity, but for the last. */
  pieces?(mark: M): M[];
  /** Measures the mark once, and returns whether a sweep comes within `reach` of it. */
  hitTest(mark: M, ground: Ground, reach: number): (sweep: Segment) => boolean;
  /** The mark on the same spot of the changed picture. */
  transform(mark: M, change: PictureChange, fonts: MarkFonts): M;
}

const STEP = 1e-5;

/** The `size` at which a mark near this point covers as much of the changed picture as it did before. */
export function resized(size: number, { before, after, move }: PictureChange, at: Point): number {
  const [from, right, down] = [at, { ...at, x: at.x + STEP }, { ...at, y: at.y + STEP }].map(
    move,
  ) as [Point, Point, Point];
  const area = (right.x - from.x) * (down.y - from.y) - (right.y - from.y) * (down.x - from.x);
  const pixels = (after.width * after.height) / (before.width * before.height);
  const stretch = clamp(Math.sqrt(Math.abs(area) * pixels) / STEP, 1 / 4, 4);
  return (size * stretch * before.width) / after.width;
}
