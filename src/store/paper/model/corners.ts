'worklet';
import type { Point } from '../../lib/geometry';
import type { Matrix } from '../../lib/matrix';

/**
 * Where the paper lies: its top left, top right, bottom right and bottom left corner, 0–1 on the frame
 * as the camera sends it. A corner that is out of sight lies outside that range.
 */
export type Corners = [Point, Point, Point, Point];

export const WHOLE_FRAME: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The homography from 0–1 on the paper to 0–1 on the frame. */
export function paperToFrame([a, b, c, d]: Corners): Matrix {
  const [sumX, sumY] = [a.x - b.x + c.x - d.x, a.y - b.y + c.y - d.y];
  const cross = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (sumX * (d.y - c.y) - (d.x - c.x) * sumY) / cross;
  const h = ((b.x - c.x) * sumY - sumX * (b.y - c.y)) / cross;
  return [
    [b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x],
    [b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y],
    [g, h, 1],
  ].flat();
}
