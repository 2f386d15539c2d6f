'worklet';
import { distance, type Point } from '../../../lib/geometry';
import { candidateOf, type Candidate, type Features } from './evidence';
import type { Outline } from './outlines';
import { encloses } from './polygons';
import {
  alike,
  hueGap,
  LOG,
  mean,
  quantile,
  toneAt,
  typicalTone,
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

/** Whether an outline is a box, a table or a picture on the paper, with more writing around it. */
function isFigure({ supports, faintRim, overrun, inside, cutOff, around }: Candidate): boolean {
  const much = (places: number) => places >= SOME_WRITING && places > 0.1 * inside;
  const isOpen = supports.length < 3 || (supports.length === 3 && Math.min(...supports) < 0.7);
  return (
    much(around) ||
    (much(cutOff) && cutOff > inside && overrun > 0.15) ||
    (much(cutOff) && (faintRim > 0.4 || isOpen))
  );
}

/** The more that written paper runs out of the frame, the clearer the rest has to be. */
function passesAsWritten({
  supports,
  area,
  evenness,
  overrun,
  closure,
  inside,
  onPaper,
  paper,
}: Candidate): boolean {
  const isSure = supports.length === 3 || (paper.light > DIMMEST_PAPER && closure > 0.7);
  return supports.length === 4
    ? mean(supports) > 0.42 && overrun < mean(supports) - 0.3
    : mean(supports) > 0.56 && evenness > 0.6 && onPaper > 0.4 * inside && area > 0.06 && isSure;
}

const palerBy = (paper: Tone, overall: Tone) =>
  paper.light - overall.light + 0.45 * Math.max(paper.blue - overall.blue, 0);

/** Whether an outline may be only some tiles, whose joints pass for faint sides and sparse print. */
function mayBeTiles({ supports, area, inside, darkRim, paper }: Candidate, overall: Tone): boolean {
  const faint = supports.filter(one => one < 0.65).length;
  return (
    faint >= 2 && area > 0.25 && inside < 20 * area && darkRim < 0.5 && palerBy(paper, overall) < 8
  );
}

/** With no writing to vouch for it, the paper has to stand out from the desk all round. */
function passesAsBlank(shape: Candidate, overall: Tone): boolean {
  const { supports, area, evenness, faintRim, darkRim, detail, closure, paper } = shape;
  const [clarity, weakest] = [mean(supports), Math.min(...supports)];
  const paler = palerBy(paper, overall);
  const isSharp = clarity > 0.8 || supports.filter(one => one > 0.85).length >= 3;
  const isClear =
    clarity > 0.7 &&
    closure > 0.7 &&
    weakest > 0.55 &&
    evenness > 0.7 &&
    faintRim < 0.12 &&
    darkRim < 0.15;
  // A tile's edges run on past its corners. So do those of a sheet on tiles, but that is far paler.
  const standsOut =
    (paler > 45 && isSharp) ||
    (paler > 25 && detail > (isSharp ? 0.1 : 0.22) && faintRim < 0.1 && closure > 0.8);
  if (shape.overrun > (standsOut ? 0.35 : 0.16) || (paper.light < DIMMEST_PAPER && detail < 0.06)) {
    return false;
  }
  if (supports.length < 4) {
    return supports.length === 3 && isClear && area > 0.12 && paler > 20;
  }
  const isBright =
    paler > 30 &&
    closure > 0.7 &&
    (isSharp || clarity > 0.6 + shape.overrun / 2) &&
    evenness > 0.6 &&
    faintRim < 0.25 &&
    darkRim < 0.15;
  const isApart = darkRim > 0.75 || (faintRim < 0.2 && darkRim < 0.3 && paler > 0);
  const isPrinted =
    detail > 0.06 &&
    area > 0.07 &&
    closure > 0.8 &&
    weakest > 0.42 &&
    (evenness > 0.7 || weakest > 0.55);
  const isCrisp = closure > 0.95 && faintRim + darkRim < 0.04 && paler > 3;
  return (isClear && (paler > 10 || area > 0.25 || isCrisp)) || isBright || (isPrinted && isApart);
}

function isCredible(shape: Candidate, overall: Tone, allWriting: number): boolean {
  if (shape.area < SMALLEST_SHARE || isFigure(shape) || mayBeTiles(shape, overall)) {
    return false;
  }
  return shape.inside >= Math.max(SOME_WRITING, 0.15 * allWriting)
    ? passesAsWritten(shape)
    : slenderness(shape.corners) < 3.5 && passesAsBlank(shape, overall);
}

/** Whether there is plenty more of the same paper past an outline with few sides, as there is past a picture. */
function paperGoesOn({ sides, supports, paper }: Candidate, grid: (Tone & Point)[]): boolean {
  const isMore = (place: Tone & Point) =>
    !encloses(sides, place, 4) &&
    Math.abs(place.light - paper.light) < 8 &&
    hueGap(place, paper) < 6;
  return supports.length < 3 && grid.filter(isMore).length > 0.1 * grid.length;
}

const merit = ({ rank, faintRim, evenness, inside, onPaper, cutOff }: Candidate) =>
  rank *
  (1.3 - faintRim) *
  (0.4 + evenness) *
  ((inside + 6) / (inside + 2 * cutOff + 6)) *
  (0.5 + (onPaper + 2) / (inside + 4));

/** Whether `inner` is a sheet, and `outer` only the desk, folder or mat that it lies on. */
function liesOn(inner: Candidate, outer: Candidate): boolean {
  const shared = inner.sides.filter(side => side.totals && outer.sides.includes(side)).length;
  const isClearer = Math.min(...inner.supports) > Math.min(...outer.supports) + 0.08;
  return (
    (shared <= 1 || (shared === 2 && isClearer) || outer.supports.length < inner.supports.length) &&
    inner.area < 0.9 * outer.area &&
    inner.supports.length >= Math.max(3, outer.supports.length) &&
    Math.min(...inner.supports) > 0.45 &&
    inner.closure > 0.7 &&
    (inner.faintRim < 0.25 || outer.supports.length < 4) &&
    inner.inside >= Math.max(SOME_WRITING, 0.92 * outer.inside)
  );
}

/** Whether `part` is only a piece of `whole`, cut off by a shadow, a fold or a band of print. */
function isPartOf(part: Candidate, whole: Candidate): boolean {
  const shared = whole.sides.filter(side => part.sides.includes(side)).length;
  return (
    shared >= 2 &&
    whole.area > 1.05 * part.area &&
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
  const paper = typicalTone(writing.map(place => place.paper));
  const spread = (values: number[]) => quantile(values, 0.95) - quantile(values, 0.05);
  const across = spread(writing.map(place => place.x)) / tones.width;
  const down = spread(writing.map(place => place.y)) / tones.height;
  // On a speckled or grained desk, what is between the specks is paler than the whole.
  const clean = grid.filter(tone => alike(tone, paper) && tone.light > paper.light - 14);
  return (
    writing.length >= 4 * SOME_WRITING &&
    paper.light > DIMMEST_PAPER &&
    Math.max(across, down) > 0.35 &&
    clean.length > 0.3 * grid.length
  );
}

/** The outline that is the paper, 'all' if that fills the frame, or null. */
export function choosePaper(outlines: Outline[], features: Features): Outline | 'all' | null {
  const { tones, writing } = features;
  const grid = gridOf(tones);
  const overall = typicalTone(grid);
  const shapes = outlines
    .map(outline => candidateOf(outline, features))
    .filter(shape => isCredible(shape, overall, writing.length) && !paperGoesOn(shape, grid))
    .sort((a, b) => merit(b) - merit(a));
  const best = shapes[0];
  if (best) {
    const whole = shapes.find(shape => isPartOf(best, shape)) ?? best;
    return shapes.find(shape => liesOn(shape, whole)) ?? whole;
  }
  return isAllPaper(tones, grid, writing) ? 'all' : null;
}
