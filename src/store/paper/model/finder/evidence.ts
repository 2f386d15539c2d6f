'worklet';
import { distance } from '../../../lib/geometry';
import { project } from '../../../lib/matrix';
import { paperToFrame, type Corners } from '../corners';
import type { Edges } from './edges';
import type { Outline } from './outlines';
import { areaOf, clipped, encloses, rectangleOf, pointOn, sidesOf } from './polygons';
import { alike, hueGap, mean, toneAt, typicalTone, type Tone, type Tones } from './tones';
import type { Writing } from './writing';

/** What has been found in a frame. */
export interface Features {
  tones: Tones;
  edges: Edges;
  writing: Writing[];
}

export interface Candidate extends Outline {
  /** The share of the frame that it covers. */
  area: number;
  /** The colour of its margins. */
  paper: Tone;
  /** The share of its margins that has that colour. */
  evenness: number;
  /** The shares of its rim at which the outside passes for more of the same paper, and is paler. */
  faintRim: number;
  darkRim: number;
  /** The share of its inside at which there are edges, as print too small to make out leaves. */
  detail: number;
  /** Places with writing: inside it, inside it on its own paper, and outside it on such paper. */
  inside: number;
  onPaper: number;
  cutOff: number;
  /** Places with writing on what surrounds it, if that is no darker than it is. */
  around: number;
}

function rimOf(outline: Outline, tones: Tones) {
  const visible = clipped(rectangleOf(tones), outline.sides);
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
  return { margins, pairs, area: areaOf(visible) / (tones.width * tones.height) };
}

function detailIn({ corners }: Outline, { tones, edges }: Features): number {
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

export function candidateOf(outline: Outline, features: Features): Candidate {
  const { margins, pairs, area } = rimOf(outline, features.tones);
  const paper = typicalTone(margins);
  const surround = typicalTone(pairs.map(pair => pair.outer));
  const counts = { inside: 0, onPaper: 0, cutOff: 0, around: 0 };
  for (const place of features.writing) {
    const same = Number(alike(place.paper, paper));
    if (encloses(outline.sides, place, 1)) {
      counts.inside++;
      counts.onPaper += same;
    } else {
      counts.cutOff += same;
      counts.around += Number(surround.light > paper.light - 3 && alike(place.paper, surround));
    }
  }
  return {
    ...outline,
    ...counts,
    area,
    paper,
    evenness: mean(margins.map(tone => Number(alike(tone, paper)))),
    faintRim: mean(
      pairs.map(({ inner, outer }) =>
        Number(outer.light > inner.light - 4 && hueGap(inner, outer) < 8),
      ),
    ),
    darkRim: mean(pairs.map(({ inner, outer }) => Number(outer.light > inner.light + 4))),
    detail: outline.supports.length === 4 ? detailIn(outline, features) : 0,
  };
}
