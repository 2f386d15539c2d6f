'worklet';
import * as v from 'valibot';
import type { Point, Size } from './geometry';
import { wholeNumberIn } from './numbers';

/** How a camera's picture is put right: mirrored left to right, then turned clockwise. */
export const OrientationSchema = v.object({
  mirrored: v.boolean(),
  /** Quarter turns. */
  turns: wholeNumberIn({ min: 0, max: 3 }),
});

export type Orientation = v.InferOutput<typeof OrientationSchema>;

/** Each acts on the picture as it is shown. */
export type Turn = 'rotate' | 'mirror';

export const AS_SENT: Orientation = { mirrored: false, turns: 0 };

export const turned = ({ mirrored, turns }: Orientation, turn: Turn): Orientation =>
  turn === 'rotate'
    ? { mirrored, turns: (turns + 1) % 4 }
    : { mirrored: !mirrored, turns: (4 - turns) % 4 };

/** Where a point, 0–1 on the picture, goes. */
export const turnPoint = ({ x, y }: Point, turn: Turn): Point =>
  turn === 'rotate' ? { x: 1 - y, y: x } : { x: 1 - x, y };

export const orientedSize = ({ width, height }: Size, { turns }: Orientation): Size =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

const rotated = (point: Point, turns: number) =>
  Array.from({ length: turns }).reduce<Point>(moved => turnPoint(moved, 'rotate'), point);

const mirroredIf = (mirrored: boolean, point: Point) =>
  mirrored ? turnPoint(point, 'mirror') : point;

const orientPoint = (point: Point, { mirrored, turns }: Orientation) =>
  rotated(mirroredIf(mirrored, point), turns);

/** Where a point of the picture in one orientation is in another. */
export const reorientPoint = (point: Point, from: Orientation, to: Orientation) =>
  orientPoint(mirroredIf(from.mirrored, rotated(point, 4 - from.turns)), to);

/** The 3 × 3 matrix, row by row, from a frame's own pixels to the oriented picture's. */
export function orientingMatrix(frame: Size, orientation: Orientation): number[] {
  const { width, height } = orientedSize(frame, orientation);
  const corner = (x: number, y: number) => orientPoint({ x, y }, orientation);
  const [origin, right, down] = [corner(0, 0), corner(1, 0), corner(0, 1)];
  return [
    [right.x - origin.x, down.x - origin.x, origin.x * width],
    [right.y - origin.y, down.y - origin.y, origin.y * height],
    [0, 0, 1],
  ].flat();
}
