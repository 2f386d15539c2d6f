import type { SkCanvas } from '@shopify/react-native-skia';
import type { PictureChange, Segment, Size } from '../../../lib/geometry';
import type { MarkFonts } from '../textLayout';

/** The picture that a mark is on. Its size gives the units for drawing and touching. */
export interface Ground {
  size: Size;
  fonts: MarkFonts;
}

/** All that the app needs to know about one kind of mark. */
export interface MarkKind<M> {
  paint(canvas: SkCanvas, mark: M, ground: Ground): void;
  /** Measures the mark once, and returns whether a sweep comes within `reach` of it. */
  hitTest(mark: M, ground: Ground, reach: number): (sweep: Segment) => boolean;
  /** The mark on the same spot of the changed picture. */
  transform(mark: M, change: PictureChange, fonts: MarkFonts): M;
}

/** A mark's `size` that comes to as many pixels after the change as before it. */
export const resized = (size: number, { before, after }: PictureChange) =>
  (size * before.width) / after.width;
