import { border, contains, passes } from '../../../lib/geometry';
import type { TextMark } from '../mark';
import { textBox, withTextLayout } from '../textLayout';
import { resized, type MarkKind } from './MarkKind';

export const text: MarkKind<TextMark> = {
  paint: (canvas, mark, { size, fonts }) =>
    withTextLayout(mark, size, fonts, (box, paragraph) => paragraph.paint(canvas, box.x, box.y)),

  hitTest(mark, { size, fonts }, reach) {
    const box = textBox(mark, size, fonts);
    return sweep => contains(box, sweep[1]) || passes(sweep, border(box), reach);
  },

  /** Text stays upright, so it is its middle that keeps to the spot. */
  transform(mark, change, fonts) {
    const { before, after } = change;
    // From `at`, not from where the box was pushed to fit, or four turns would not bring it back.
    const old = textBox(mark, before, fonts);
    const middle = {
      x: mark.at.x + old.width / 2 / before.width,
      y: mark.at.y + old.height / 2 / before.height,
    };
    const { x, y } = change.move(middle);
    const size = resized(mark.size, change, middle);
    const { width, height } = textBox({ ...mark, size }, after, fonts);
    return {
      ...mark,
      size,
      at: { x: x - width / 2 / after.width, y: y - height / 2 / after.height },
    };
  },
};
