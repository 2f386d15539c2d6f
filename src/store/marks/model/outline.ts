import { distance, scalePoint, type Point, type Size } from '../../lib/geometry';
import type { LineMark } from './mark';

const BARB_ANGLE = Math.PI / 6.5;
const BARB_WIDTHS = 6;

/** The runs of points that a pen stroke or an arrow consists of, in the units of `picture`. */
export function outline(mark: LineMark, picture: Size): Point[][] {
  const points = mark.points.map(point => scalePoint(point, picture));
  const [tail, tip] = points;
  if (mark.tool === 'pen' || !tail || !tip) {
    return [points];
  }
  const length = Math.min(mark.size * picture.width * BARB_WIDTHS, distance(tail, tip) / 2);
  const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const barb = (angle: number) => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  });
  return [points, [tip, barb(back - BARB_ANGLE)], [tip, barb(back + BARB_ANGLE)]];
}
