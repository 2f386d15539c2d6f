import { contains, distance, type Point } from '../../lib/geometry';
import { randomId } from '../../lib/ids';
import { clamp } from '../../lib/numbers';
import { kindOf } from './kinds';
import type { Ground } from './kinds/MarkKind';
import {
  HIGHLIGHTER_WIDTHS,
  TEXT_SIZES,
  type Ink,
  type InkPoint,
  type Mark,
  type MarkBase,
  type MarkEdit,
  type TextMark,
  type Tool,
} from './mark';
import { asStored } from './storedMarks';
import { textBox } from './textLayout';

/** A finger that stays within this many points has tapped. */
export const TAP_SLOP = 8;
const FINGER_REACH = 12;
const MIN_PEN_STEP = 1;

/** The picture under the finger. `size` is its size on the screen, so reach follows the zoom. */
interface Target extends Ground {
  marks: Mark[];
}

/**
 * One touch with a tool. It takes each position, in points from the picture's top left corner,
 * and returns the edit that lifting the finger there would make.
 */
export type ToolStroke = (point: InkPoint) => MarkEdit | null;

const isOn = ({ size }: Target, point: Point) => contains({ ...size, x: 0, y: 0 }, point);

const onPicture = ({ size }: Target, point: Point): Point => ({
  x: clamp(point.x / size.width, 0, 1),
  y: clamp(point.y / size.height, 0, 1),
});

const newMark = (ink: Ink, target: Target, points: number) => ({
  id: randomId(),
  color: ink.color,
  size: points / target.size.width,
});

/** Its edits share one growing list of points, so only the newest of them may be used. */
function freehand(tool: 'pen' | 'highlighter', base: MarkBase, target: Target): ToolStroke {
  const points: InkPoint[] = [];
  let last: Point | null = null;
  let edit: MarkEdit | null = null;
  return point => {
    if (last ? distance(last, point) >= MIN_PEN_STEP : isOn(target, point)) {
      last = point;
      const pressure = tool === 'pen' ? point.pressure : undefined;
      points.push(asStored(onPicture(target, point), pressure));
      edit = { kind: 'put', mark: { ...base, tool, points } };
    }
    return edit;
  };
}

const pen = (ink: Ink, target: Target) => freehand('pen', newMark(ink, target, ink.width), target);

const highlighter = (ink: Ink, target: Target) =>
  freehand('highlighter', newMark(ink, target, HIGHLIGHTER_WIDTHS[ink.width]), target);

function arrow(ink: Ink, target: Target, start: Point): ToolStroke {
  const base = newMark(ink, target, ink.width);
  return point => {
    const points = [onPicture(target, start), onPicture(target, point)];
    const drawn = distance(start, point) > TAP_SLOP && (isOn(target, start) || isOn(target, point));
    return drawn ? { kind: 'put', mark: { ...base, tool: 'arrow', points } } : null;
  };
}

function eraser(_ink: Ink, target: Target, start: Point): ToolStroke {
  const left = new Map(
    target.marks.map(mark => [mark.id, kindOf(mark).hitTest(mark, target, FINGER_REACH)]),
  );
  let ids: string[] = [];
  let last = start;
  return point => {
    left.forEach((isHit, id) => {
      if (isHit([last, point])) {
        left.delete(id);
        ids = [...ids, id];
      }
    });
    last = point;
    return { kind: 'erase', ids };
  };
}

/** A tap reopens the text; a drag moves it. */
function grabText(mark: TextMark, target: Target, start: Point): ToolStroke {
  const box = textBox(mark, target.size, target.fonts);
  let dragging = false;
  return point => {
    dragging ||= distance(start, point) > TAP_SLOP;
    const at = onPicture(target, { x: box.x + point.x - start.x, y: box.y + point.y - start.y });
    return dragging ? { kind: 'put', mark: { ...mark, at } } : { kind: 'type', mark };
  };
}

function text(ink: Ink, target: Target, start: Point): ToolStroke {
  const touched = target.marks
    .filter(mark => mark.tool === 'text')
    .filter(mark => contains(textBox(mark, target.size, target.fonts), start, FINGER_REACH))
    .at(-1);
  if (touched) {
    return grabText(touched, target, start);
  }
  const fontSize = TEXT_SIZES[ink.width];
  const base = newMark(ink, target, fontSize);
  return point => {
    const at = onPicture(target, { x: point.x, y: point.y - fontSize / 2 });
    return isOn(target, point)
      ? { kind: 'type', mark: { ...base, tool: 'text', at, text: '', width: ink.width } }
      : null;
  };
}

const TOOLS: Record<Tool, (ink: Ink, target: Target, start: Point) => ToolStroke> = {
  pen,
  highlighter,
  arrow,
  text,
  eraser,
};

export const startStroke = (ink: Ink, target: Target, start: Point): ToolStroke =>
  TOOLS[ink.tool](ink, target, start);
