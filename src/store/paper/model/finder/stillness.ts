'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import { distance, type Point, type Size } from '../../../lib/geometry';
import { sizeOf } from '../../../lib/images';
import { areaOf, clipped, encloses, outlineOf, sidesOf } from './polygons';
import { crossingsOn, edgeThrough, grainOf, probe } from './probes';

/** How far an edge may be from where it was, in grains. */
const SLACK = 2.2;

/**
 * What has become of a side. It is `firm` if paper ends there, `faint` if there is only some edge,
 * `hidden` if there is none, and `outside` if it is not in the frame.
 */
export type Verdict = 'firm' | 'faint' | 'hidden' | 'moved' | 'outside';

export function checkSides(frame: SkImage, shown: Point[]): Verdict[] {
  const slack = SLACK * grainOf(sizeOf(frame));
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

const count = (verdicts: Verdict[], ...kinds: Verdict[]) =>
  verdicts.filter(verdict => kinds.includes(verdict)).length;

/** Whether the sides alone show that the page lies still, so that there is no need to search. */
export const liesStill = (verdicts: Verdict[]) =>
  count(verdicts, 'firm') >= 3 && count(verdicts, 'firm', 'outside') === 4;

/** Whether `shown` still stands, given what became of its sides and what a search found. */
export function stands(
  shown: Point[],
  verdicts: Verdict[],
  found: Point[] | null,
  size: Size,
): boolean {
  const grain = grainOf(size);
  const moved = count(verdicts, 'moved');
  const held = count(verdicts, 'firm', 'faint');
  if (!found) {
    return moved === 0 && held >= 2 && count(verdicts, 'firm') > 0;
  }
  if (found.every(a => shown.some(b => distance(a, b) < SLACK * grain))) {
    return true;
  }
  const [before, now] = [shown, found].map(corners => clipped(outlineOf(size), sidesOf(corners)));
  const within = (margin: number) =>
    now!.every(point => encloses(sidesOf(shown), point, margin * grain));
  if (held + count(verdicts, 'outside') === 4 && held >= 2) {
    return within(12);
  }
  // A hand that hides a side leaves less of the page to find, and never more.
  const isPart = within(5) && areaOf(now!) < 0.97 * areaOf(before!);
  return moved === 0 ? held >= 2 && within(5) : moved === 1 && held === 3 && isPart;
}
