'worklet';
import { distance } from '../../../lib/geometry';
import { project } from '../../../lib/matrix';
import { paperToFrame, type Corners } from '../corners';
import type { Edges } from './edges';
import type { Outline } from './outlines';
import { areaOf, clipped, encloses, outlineOf, pointOn, sidesOf } from './polygons';
import { alike, hueGap, mean, toneAt, typical, type Tone, type Tones } from './tones';
import type { Writing } from './writing';

/** What has been seen in a frame. */
export interface Sight {
  tones: Tones;
  edges: Edges;
  writing: Writing[];
}

export interface Judged extends Outline {
  /** The share of the frame that it covers. */
  share: number;
  /** The colour of its margins. */
  paper: Tone;
  /** The share of its margins that has that colour. */
  even: number;
  /** The shares of its rim at which the outside looks like more of the same paper, and is paler. */
  blends: number;
  darker: number;
  /** The share of its inside at which there are edges, as print too small to make out leaves. */
  detail: number;
  /** Places with writing: inside it, inside it on its own paper, and outside it on such paper. */
  holds: number;
  own: number;
  cuts: number;
  /** Places with writing on what surrounds it, if that is no darker than it is. */
  amid: number;
}

function rimOf(outline: Outline, tones: Tones) {
  const visible = clipped(outlineOf(tones), outline.sides);
  const margins: Tone[] = [];
  const pairs: { inner: Tone; outer: Tone }[] = [];
  sidesOf(visible).forEach((side, i) => {
    const length = distance(visible[i]!, visible[(i + 1) % visible.length]!);
    for (let along = 5; along < length - 3; along += 10) {
      const inner = toneAt(tones, pointOn(side, along, 3));
      const outer = toneAt(tones, pointOn(side, along, -3.5));
      if (inner) {
        margins.push(inner);
      }
      if (inner && outer) {
        pairs.push({ inner, outer });
      }
    }
  });
  return { margins, pairs, share: areaOf(visible) / (tones.width * tones.height) };
}

function detailIn({ corners }: Outline, { tones, edges }: Sight): number {
  const toFrame = paperToFrame(corners as Corners);
  const samples = 150;
  let count = 0;
  for (let n = 0; n < samples; n++) {
    const { x, y } = project(toFrame, {
      x: 0.12 + (0.76 * n) / samples,
      y: 0.1 + 0.8 * ((n * 0.618) % 1),
    });
    count += edges.cos[Math.floor(y) * tones.width + Math.floor(x)] ? 1 : 0;
  }
  return count / samples;
}

export function judged(outline: Outline, sight: Sight): Judged {
  const { margins, pairs, share } = rimOf(outline, sight.tones);
  const paper = typical(margins);
  const surround = typical(pairs.map(pair => pair.outer));
  const counts = { holds: 0, own: 0, cuts: 0, amid: 0 };
  for (const place of sight.writing) {
    const same = Number(alike(place.paper, paper));
    if (encloses(outline.sides, place, 1)) {
      counts.holds++;
      counts.own += same;
    } else {
      counts.cuts += same;
      counts.amid += Number(surround.light > paper.light - 3 && alike(place.paper, surround));
    }
  }
  return {
    ...outline,
    ...counts,
    share,
    paper,
    even: mean(margins.map(tone => Number(alike(tone, paper)))),
    blends: mean(
      pairs.map(({ inner, outer }) =>
        Number(outer.light > inner.light - 4 && hueGap(inner, outer) < 8),
      ),
    ),
    darker: mean(pairs.map(({ inner, outer }) => Number(outer.light > inner.light + 4))),
    detail: outline.supports.length === 4 ? detailIn(outline, sight) : 0,
  };
}
