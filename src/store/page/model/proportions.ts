'worklet';
import type { Size } from '../../lib/geometry';
import type { Corners } from './corners';

/** The straightened page's size in whole pixels: its true proportions, at the frame's own detail. */
export function pageSize(corners: Corners, frame: Size): Size {
  const side = (i: number) => {
    const [from, to] = [corners[i]!, corners[(i + 1) % 4]!];
    return Math.round(Math.hypot((to.x - from.x) * frame.width, (to.y - from.y) * frame.height));
  };
  return { width: Math.max(side(0), side(2)), height: Math.max(side(1), side(3)) };
}
