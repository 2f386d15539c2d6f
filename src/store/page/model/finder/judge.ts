'worklet';
import { distance, type Point } from '../../../lib/geometry';
import type { Outline } from './outlines';
import { areaOf, clipped, encloses, outlineOf, pointOn, sidesOf } from './polygons';
import { hueGap, toneAt, type Tone, type Tones } from './tones';
import type { Writing } from './writing';

const SMALLEST_SHARE = 0.015;
/** Fewer places with writing than this may be chance. */
const SOME_WRITING = 3;

interface Judged extends Outline {
  /** The share of the frame that it covers. */
  share: number;
  /** The colour of its margins. */
  paper: Tone;
  /** The share of its margins that has that colour. */
  even: number;
  /** The share of its rim at which the outside looks like more of the same paper. */
  blends: number;
  /** Places with writing: inside it, inside it on its own paper, and outside it on such paper. */
  holds: number;
  own: number;
  cuts: number;
}

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

const quantile = (values: number[], share: number) =>
  values.sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;

const typical = (tones: Tone[]): Tone => ({
  light: quantile(
    tones.map(tone => tone.light),
    0.6,
  ),
  blue: quantile(
    tones.map(tone => tone.blue),
    0.5,
  ),
  green: quantile(
    tones.map(tone => tone.green),
    0.5,
  ),
});

/** Whether two colours may be one paper. Shade changes the light a good deal, and the hue a little. */
function alike(a: Tone, b: Tone): boolean {
  const shade = Math.abs(a.light - b.light);
  return shade < 60 && hueGap(a, b) < 10 + 0.25 * shade;
}

function judged(outline: Outline, tones: Tones, writing: Writing[]): Judged {
  const visible = clipped(outlineOf(tones), outline.sides);
  const margins: Tone[] = [];
  const blending: number[] = [];
  sidesOf(visible).forEach((side, i) => {
    const length = distance(visible[i]!, visible[(i + 1) % visible.length]!);
    for (let along = 5; along < length - 3; along += 9) {
      const inner = toneAt(tones, pointOn(side, along, 3));
      const outer = toneAt(tones, pointOn(side, along, -3.5));
      if (inner) {
        margins.push(inner);
      }
      if (inner && outer) {
        blending.push(Number(outer.light > inner.light - 4 && hueGap(inner, outer) < 8));
      }
    }
  });
  const paper = typical(margins);
  let [holds, own, cuts] = [0, 0, 0];
  for (const place of writing) {
    const same = Number(alike(place.paper, paper));
    if (encloses(outline.sides, place, 1)) {
      holds++;
      own += same;
    } else {
      cuts += same;
    }
  }
  const share = areaOf(visible) / (tones.width * tones.height);
  const even = mean(margins.map(tone => Number(alike(tone, paper))));
  return { ...outline, share, paper, even, blends: mean(blending), holds, own, cuts };
}

function slenderness(corners: Point[]): number {
  const [a = 0, b = 0, c = 0, d = 0] = corners.map((corner, i) =>
    distance(corner, corners[(i + 1) % 4]!),
  );
  return Math.max((a + c) / (b + d), (b + d) / (a + c));
}

/** The less of an outline is seen, and the less is written in it, the clearer it has to be. */
function isCredible(page: Judged, frame: Tone, written: number): boolean {
  const { supports, share, even, blends, holds, own, cuts } = page;
  const clarity = mean(supports);
  const isOpen = supports.length < 3 || (supports.length === 3 && Math.min(...supports) < 0.7);
  const isBox = cuts >= SOME_WRITING && cuts > 0.1 * holds && (blends > 0.4 || isOpen);
  if (share < SMALLEST_SHARE || isBox) {
    return false;
  }
  if (holds >= SOME_WRITING && holds >= 0.15 * written) {
    const closed = supports.length === 4;
    return closed
      ? clarity > 0.42
      : clarity > 0.56 && even > 0.6 && own > 0.4 * holds && share > 0.06;
  }
  const paler = page.paper.light - frame.light + 0.45 * Math.max(page.paper.blue - frame.blue, 0);
  const whole = supports.length === 4 && (paler > 10 || (paler > 0 && share > 0.25) || share > 0.4);
  const cut = supports.length === 3 && share > 0.12 && paler > 20;
  const isClear = clarity > 0.7 && Math.min(...supports) > 0.55 && even > 0.7 && blends < 0.12;
  const isBright = supports.length === 4 && paler > 30 && clarity > 0.6 && even > 0.6;
  return (
    (((whole || cut) && isClear) || isBright) && blends < 0.25 && slenderness(page.corners) < 3.5
  );
}

const merit = ({ rank, even, holds, own, cuts }: Judged) =>
  rank * (0.4 + even) * ((holds + 6) / (holds + 2 * cuts + 6)) * (0.5 + (own + 2) / (holds + 4));

/** Whether `inner` is a sheet, and `outer` only the desk, folder or mat that it lies on. */
function liesOn(inner: Judged, outer: Judged): boolean {
  const shared = inner.sides.filter(side => side.totals && outer.sides.includes(side)).length;
  return (
    shared <= 1 &&
    inner.share < 0.9 * outer.share &&
    inner.supports.length >= Math.max(3, outer.supports.length) &&
    Math.min(...inner.supports) > 0.5 &&
    inner.blends < 0.25 &&
    inner.holds >= Math.max(SOME_WRITING, 0.92 * outer.holds)
  );
}

/** Whether `part` is only a piece of `whole`, cut off by a shadow, a fold or a band of print. */
function isPartOf(part: Judged, whole: Judged): boolean {
  const shared = whole.sides.filter(side => part.sides.includes(side)).length;
  return (
    shared >= 2 &&
    whole.share > 1.05 * part.share &&
    whole.score > part.score &&
    whole.closure >= 0.85 * part.closure &&
    whole.supports.length >= part.supports.length &&
    mean(whole.supports) > mean(part.supports) - 0.08
  );
}

function gridOf(tones: Tones): Tone[] {
  return Array.from({ length: 144 }, (_, i) => {
    const [x, y] = [((i % 12) + 0.5) / 12, (Math.floor(i / 12) + 0.5) / 12];
    return toneAt(tones, { x: x * tones.width, y: y * tones.height })!;
  });
}

/** Whether the frame shows only paper, with writing on it here and there. */
function isAllPaper(tones: Tones, grid: Tone[], writing: Writing[]): boolean {
  const paper = typical(writing.map(place => place.paper));
  const spread = (values: number[]) => quantile(values, 0.95) - quantile(values, 0.05);
  const across = spread(writing.map(place => place.x)) / tones.width;
  const down = spread(writing.map(place => place.y)) / tones.height;
  // On a speckled or grained desk, what is between the marks is paler than the whole.
  const clean = grid.filter(tone => alike(tone, paper) && tone.light > paper.light - 14);
  return (
    writing.length >= 3 * SOME_WRITING &&
    Math.max(across, down) > 0.35 &&
    clean.length > 0.3 * grid.length &&
    grid.filter(tone => alike(tone, paper)).length > 0.5 * grid.length
  );
}

/** The outline that is a page, 'all' if the page fills the frame, or null. */
export function choosePage(
  outlines: Outline[],
  tones: Tones,
  writing: Writing[],
): Outline | 'all' | null {
  const grid = gridOf(tones);
  const frame = typical(grid);
  const pages = outlines
    .map(outline => judged(outline, tones, writing))
    .filter(page => isCredible(page, frame, writing.length))
    .sort((a, b) => merit(b) - merit(a));
  const best = pages[0];
  if (best) {
    const whole = pages.find(page => isPartOf(best, page)) ?? best;
    return pages.find(page => liesOn(page, whole)) ?? whole;
  }
  return isAllPaper(tones, grid, writing) ? 'all' : null;
}
