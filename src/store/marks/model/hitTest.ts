import {
  contains,
  gapBetween,
  type Point,
  type Rect,
  type Segment,
  type Size,
} from '../../lib/geometry';
import type { Mark } from './mark';
import { outline } from './outline';
import { textBox, type MarkFonts } from './textLayout';

const border = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
  { x, y },
];

function boundsOf(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

const isNear = (a: Rect, b: Rect, reach: number) =>
  a.x - reach <= b.x + b.width &&
  b.x - reach <= a.x + a.width &&
  a.y - reach <= b.y + b.height &&
  b.y - reach <= a.y + a.height;

const passes = (sweep: Segment, run: Point[], reach: number) =>
  run.some((point, i) => gapBetween(sweep, [point, run[i + 1] ?? point]) <= reach);

/** Measures a mark once, and returns whether a sweep comes within `reach` of it. */
export function hitTest(mark: Mark, picture: Size, fonts: MarkFonts, reach: number) {
  if (mark.tool === 'text') {
    const box = textBox(mark, picture, fonts);
    return (sweep: Segment) => contains(box, sweep[1]) || passes(sweep, border(box), reach);
  }
  const runs = outline(mark, picture);
  const bounds = boundsOf(runs.flat());
  const lineReach = reach + (mark.size * picture.width) / 2;
  return (sweep: Segment) =>
    isNear(bounds, boundsOf([...sweep]), lineReach) &&
    runs.some(run => passes(sweep, run, lineReach));
}
