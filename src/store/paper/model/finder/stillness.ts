'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import { distance, type Point, type Size } from '../../../lib/geometry';
import { sizeOf } from '../../../lib/images';
import { areaOf, clipped, encloses, rectangleOf, sidesOf } from './polygons';
import { crossingsOn, edgeThrough, unitOf, probe } from './probes';

/** How far an edge may be from where it was, in the units of `unitOf`. */
const SLACK = 2.2;

/**
 * What has become of a side. It is `firm` if paper ends there, `faint` if there is only some edge,
 * `hidden` if there is none, and `outside` if it is not in the frame.
 */
export type SideState = 'firm' | 'faint' | 'hidden' | 'moved' | 'outside';

export function checkSides(frame: SkImage, shown: Point[]): SideState[] {
  const slack = SLACK * unitOf(sizeOf(frame));
  return shown.map((corner, i) => {
    const probed = probe(frame, corner, shown[(i + 1) % 4]!);
    const { line, tried, crossings } = probed;
    if (tried < 4) {
      return 'outside';
    }
    const held = crossingsOn(line, crossings, slack);
    const edge = held.length < 0.75 * tried ? edgeThrough(probed, slack / 2) : null;
    if (edge && crossingsOn(edge, crossings, slack / 2).length > 1.3 * held.length + 2) {
      return 'moved';
    }
    if (held.filter(crossing => crossing.paler).length >= 0.4 * tried) {
      return 'firm';
    }
    return held.length >= 0.3 * tried ? 'faint' : 'hidden';
  });
}

const count = (states: SideState[], ...kinds: SideState[]) =>
  states.filter(state => kinds.includes(state)).length;

/** Whether the sides alone show that the paper lies still, so that there is no need to search. */
export const liesStill = (states: SideState[]) =>
  count(states, 'firm') >= 3 && count(states, 'firm', 'outside') === 4;

/** Whether `shown` still fits, given what became of its sides and what a search found. */
export function stillFits(
  shown: Point[],
  states: SideState[],
  found: Point[] | null,
  size: Size,
): boolean {
  const unit = unitOf(size);
  const moved = count(states, 'moved');
  const held = count(states, 'firm', 'faint');
  if (!found) {
    return moved === 0 && held >= 2 && count(states, 'firm') > 0;
  }
  if (found.every(a => shown.some(b => distance(a, b) < SLACK * unit))) {
    return true;
  }
  const [before, now] = [shown, found].map(corners => clipped(rectangleOf(size), sidesOf(corners)));
  const within = (margin: number) =>
    now!.every(point => encloses(sidesOf(shown), point, margin * unit));
  if (held + count(states, 'outside') === 4 && held >= 2) {
    return within(12);
  }
  // A hand that hides a side leaves less of the paper to find, and never more.
  const isPart = within(5) && areaOf(now!) < 0.97 * areaOf(before!);
  return moved === 0 ? held >= 2 && within(5) : moved === 1 && held === 3 && isPart;
}
