'worklet';
import { distance, type Point } from '../../../lib/geometry';
import { judged, type Judged, type Sight } from './evidence';
import type { Outline } from './outlines';
import { encloses } from './polygons';
import {
  alike,
  hueGap,
  LOG,
  mean,
  quantile,
  toneAt,
  typical,
  type Tone,
  type Tones,
} from './tones';
import type { Writing } from './writing';

/** A camera makes paper at least this pale when it sees little else. */
const DIMMEST_PAPER = LOG[75]!;
const SMALLEST_SHARE = 0.015;
/** Fewer places with writing than this may be chance. */
const SOME_WRITING = 3;

function slenderness(corners: Point[]): number {
  const [a = 0, b = 0, c = 0, d = 0] = corners.map((corner, i) =>
    distance(corner, corners[(i + 1) % 4]!),
  );
  return Math.max((a + c) / (b + d), (b + d) / (a + c));
}

/** Whether an outline is a box, a table or a picture on a page, with more writing around it. */
function isOnPage({ supports, blends, overrun, holds, cuts, amid }: Judged): boolean {
  const much = (places: number) => places >= SOME_WRITING && places > 0.1 * holds;
  const isOpen = supports.length < 3 || (supports.length === 3 && Math.min(...supports) < 0.7);
  return (
    much(amid) ||
    (much(cuts) && cuts > holds && overrun > 0.15) ||
    (much(cuts) && (blends > 0.4 || isOpen))
  );
}

/** The more of a written page is out of the frame, the clearer the rest has to be. */
function passesAsWritten({
  supports,
  share,
  even,
  overrun,
  closure,
  holds,
  own,
  paper,
}: Judged): boolean {
  const isSure = supports.length === 3 || (paper.light > DIMMEST_PAPER && closure > 0.7);
  return supports.length === 4
    ? mean(supports) > 0.42 && overrun < mean(supports) - 0.3
    : mean(supports) > 0.56 && even > 0.6 && own > 0.4 * holds && share > 0.06 && isSure;
}

const palerBy = (paper: Tone, frame: Tone) =>
  paper.light - frame.light + 0.45 * Math.max(paper.blue - frame.blue, 0);

/** Whether an outline may be only a stretch of tiles, whose joints pass for faint sides and sparse print. */
function mayBeTiles({ supports, share, holds, darker, paper }: Judged, frame: Tone): boolean {
  const faint = supports.filter(one => one < 0.65).length;
  return (
    faint >= 2 && share > 0.25 && holds < 20 * share && darker < 0.5 && palerBy(paper, frame) < 8
  );
}

/** With no writing to vouch for it, a page has to stand out from the desk all round. */
function passesAsBlank(page: Judged, frame: Tone): boolean {
  const { supports, share, even, blends, darker, detail, closure, paper } = page;
  const [clarity, weakest] = [mean(supports), Math.min(...supports)];
  const paler = palerBy(paper, frame);
  const isSharp = clarity > 0.8 || supports.filter(one => one > 0.85).length >= 3;
  const isClear =
    clarity > 0.7 &&
    closure > 0.7 &&
    weakest > 0.55 &&
    even > 0.7 &&
    blends < 0.12 &&
    darker < 0.15;
  // A tile's edges run on past its corners. So do those of a sheet on tiles, but that is far paler.
  const standsOut =
    (paler > 45 && isSharp) ||
    (paler > 25 && detail > (isSharp ? 0.1 : 0.22) && blends < 0.1 && closure > 0.8);
  if (page.overrun > (standsOut ? 0.35 : 0.16) || (paper.light < DIMMEST_PAPER && detail < 0.06)) {
    return false;
  }
  if (supports.length < 4) {
    return supports.length === 3 && isClear && share > 0.12 && paler > 20;
  }
  const isBright =
    paler > 30 &&
    closure > 0.7 &&
    (isSharp || clarity > 0.6 + page.overrun / 2) &&
    even > 0.6 &&
    blends < 0.25 &&
    darker < 0.15;
  const isApart = darker > 0.75 || (blends < 0.2 && darker < 0.3 && paler > 0);
  const isPrinted =
    detail > 0.06 &&
    share > 0.07 &&
    closure > 0.8 &&
    weakest > 0.42 &&
    (even > 0.7 || weakest > 0.55);
  const isCrisp = closure > 0.95 && blends + darker < 0.04 && paler > 3;
  return (isClear && (paler > 10 || share > 0.25 || isCrisp)) || isBright || (isPrinted && isApart);
}

function isCredible(page: Judged, frame: Tone, written: number): boolean {
  if (page.share < SMALLEST_SHARE || isOnPage(page) || mayBeTiles(page, frame)) {
    return false;
  }
  return page.holds >= Math.max(SOME_WRITING, 0.15 * written)
    ? passesAsWritten(page)
    : slenderness(page.corners) < 3.5 && passesAsBlank(page, frame);
}

/** Whether there is plenty more of the same paper past an outline with few sides, as there is past a picture. */
function goesOn({ sides, supports, paper }: Judged, grid: (Tone & Point)[]): boolean {
  const isMore = (place: Tone & Point) =>
    !encloses(sides, place, 4) &&
    Math.abs(place.light - paper.light) < 8 &&
    hueGap(place, paper) < 6;
  return supports.length < 3 && grid.filter(isMore).length > 0.1 * grid.length;
}

const merit = ({ rank, blends, even, holds, own, cuts }: Judged) =>
  rank *
  (1.3 - blends) *
  (0.4 + even) *
  ((holds + 6) / (holds + 2 * cuts + 6)) *
  (0.5 + (own + 2) / (holds + 4));

/** Whether `inner` is a sheet, and `outer` only the desk, folder or mat that it lies on. */
function liesOn(inner: Judged, outer: Judged): boolean {
  const shared = inner.sides.filter(side => side.totals && outer.sides.includes(side)).length;
  const isClearer = Math.min(...inner.supports) > Math.min(...outer.supports) + 0.08;
  return (
    (shared <= 1 || (shared === 2 && isClearer) || outer.supports.length < inner.supports.length) &&
    inner.share < 0.9 * outer.share &&
    inner.supports.length >= Math.max(3, outer.supports.length) &&
    Math.min(...inner.supports) > 0.45 &&
    inner.closure > 0.7 &&
    (inner.blends < 0.25 || outer.supports.length < 4) &&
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
    Math.min(...whole.supports) >= Math.min(0.55, ...part.supports) &&
    whole.closure >= 0.85 * part.closure &&
    whole.supports.length >= part.supports.length &&
    mean(whole.supports) > mean(part.supports) - 0.08
  );
}

function gridOf(tones: Tones): (Tone & Point)[] {
  return Array.from({ length: 144 }, (_, i) => {
    const [x, y] = [((i % 12) + 0.5) / 12, (Math.floor(i / 12) + 0.5) / 12];
    const place = { x: x * tones.width, y: y * tones.height };
    return { ...place, ...toneAt(tones, place)! };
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
    writing.length >= 4 * SOME_WRITING &&
    paper.light > DIMMEST_PAPER &&
    Math.max(across, down) > 0.35 &&
    clean.length > 0.3 * grid.length
  );
}

/** The outline that is a page, 'all' if the page fills the frame, or null. */
export function choosePage(outlines: Outline[], sight: Sight): Outline | 'all' | null {
  const { tones, writing } = sight;
  const grid = gridOf(tones);
  const frame = typical(grid);
  const pages = outlines
    .map(outline => judged(outline, sight))
    .filter(page => isCredible(page, frame, writing.length) && !goesOn(page, grid))
    .sort((a, b) => merit(b) - merit(a));
  const best = pages[0];
  if (best) {
    const whole = pages.find(page => isPartOf(best, page)) ?? best;
    return pages.find(page => liesOn(page, whole)) ?? whole;
  }
  return isAllPaper(tones, grid, writing) ? 'all' : null;
}
