import type { Size } from '../../lib/geometry';
import { turnPoint, type Turn } from '../../lib/orientation';
import type { Mark } from './mark';
import { textBox, type MarkFonts } from './textLayout';

/** The mark on the same spot of a picture that is turned. Text stays readable, about its middle. */
export function turnMark<M extends Mark>(mark: M, turn: Turn, before: Size, fonts: MarkFonts): M {
  const after = turn === 'rotate' ? { width: before.height, height: before.width } : before;
  const size = (mark.size * before.width) / after.width;
  if (mark.tool !== 'text') {
    return { ...mark, size, points: mark.points.map(point => turnPoint(point, turn)) };
  }
  // From `at`, not from where the box was pushed to fit, or four turns would not bring it back.
  const old = textBox(mark, before, fonts);
  const { x, y } = turnPoint(
    { x: mark.at.x + old.width / 2 / before.width, y: mark.at.y + old.height / 2 / before.height },
    turn,
  );
  const { width, height } = textBox({ ...mark, size }, after, fonts);
  return {
    ...mark,
    size,
    at: { x: x - width / 2 / after.width, y: y - height / 2 / after.height },
  };
}
