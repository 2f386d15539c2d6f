import type { SkCanvas } from '@shopify/react-native-skia';
import type { Mark } from '../mark';
import { arrow } from './arrow';
import type { Ground, MarkKind } from './MarkKind';
import { pen } from './pen';
import { text } from './text';

/** A kind that is added to `Mark` does not compile until it is here. */
const KINDS: { [M in Mark as M['tool']]: MarkKind<M> } = { pen, arrow, text };

export const kindOf = <M extends Mark>(mark: M) =>
  KINDS[mark.tool] as MarkKind<Mark> as MarkKind<M>;

/** Draws marks in a picture's own pixels, for the screen and for the saved photo alike. */
export function paintMarks(canvas: SkCanvas, marks: Mark[], ground: Ground): void {
  marks.forEach(mark => kindOf(mark).paint(canvas, mark, ground));
}
