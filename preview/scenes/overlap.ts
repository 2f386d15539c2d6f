import { WHOLE_FRAME, type Corners } from '../../src/store/paper/model/corners';
import { areaOf, clipped, sidesOf } from '../../src/store/paper/model/finder/polygons';

/** Intersection over union of what is in the frame of two pages. A page that was not found scores 0. */
export function overlap(truth: Corners, found: Corners | null): number {
  if (!found) {
    return 0;
  }
  const [a, b] = [truth, found].map(corners =>
    sidesOf(areaOf(corners) < 0 ? [...corners].reverse() : corners),
  );
  const both = areaOf(clipped(WHOLE_FRAME, [...a!, ...b!]));
  return both / (areaOf(clipped(WHOLE_FRAME, a!)) + areaOf(clipped(WHOLE_FRAME, b!)) - both);
}
