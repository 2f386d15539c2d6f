'worklet';
import { ringAt, edgeStep, flanks, spansOf, medianOf, type Ring, type Span } from './rimSpans';
import {
  colourAt,
  contrast,
  SHEET_CELLS,
  PERIMETER,
  rimCell,
  ring,
  type Colour,
  type Surround,
} from './surround';

const NOT_PAPER = 0.07;
/** Colours that are closer than this can belong to one thing. */
const ALIKE = 0.13;
/** Something that is not paper, and reaches in across the sheet's edge. */
export interface Hand {
  /** False when it could as well be a torn corner, or a picture that runs to the edge. */
  sure: boolean;
  /** 1 for each cell of the sheet that it hides. */
  hidden: Uint8Array;
}

/** A shadow fades in, where a thing has an outline. */
function hasOutline(inside: Ring, span: Span, colour: Colour): boolean {
  const strength = Math.min(
    ...flanks(inside, span, 4).map(flank => (flank ? contrast(flank, colour) : 1)),
  );
  for (let place = span.from - 3; place < span.to + 3; place++) {
    const [before, after] = [ringAt(inside, place - 1), ringAt(inside, place + 2)];
    if (before && after && contrast(before, after) > Math.max(NOT_PAPER, 0.6 * strength)) {
      return true;
    }
  }
  return false;
}

/** Whether a colour could be the paper's in less light. */
function isShadeOf(paper: Colour, colour: Colour): boolean {
  const dimming = colour[1] / (paper[1] + 1);
  return dimming > 0.35 && contrast(colour, paper.map(value => value * dimming) as Colour) < 0.08;
}

/** Notes in `hidden` the cells that are not paper and join the span, and measures them. */
function floodFill({ pixels, paper }: Surround, span: Span, least: number, hidden: Uint8Array) {
  const stack: number[] = [];
  const seen = new Uint8Array(hidden.length);
  let [area, alongEdge] = [0, 0];
  const visit = (x: number, y: number) => {
    const cell = y * SHEET_CELLS + x;
    if (x < 0 || y < 0 || x >= SHEET_CELLS || y >= SHEET_CELLS || seen[cell]) {
      return;
    }
    seen[cell] = hidden[cell] = 1;
    const colour = colourAt(pixels, x, y);
    if (colour && contrast(colour, paper) > least) {
      stack.push(cell);
      area++;
      alongEdge += Number(Math.min(x, y, SHEET_CELLS - 1 - x, SHEET_CELLS - 1 - y) === 1);
    }
  };
  for (let place = span.from; place < span.to; place++) {
    visit(...rimCell(place, 1));
  }
  for (let cell = stack.pop(); cell !== undefined; cell = stack.pop()) {
    const x = cell % SHEET_CELLS;
    const y = (cell - x) / SHEET_CELLS;
    visit(x - 1, y);
    visit(x + 1, y);
    visit(x, y - 1);
    visit(x, y + 1);
  }
  return { area, alongEdge };
}

/** Where the camera does not see the sheet's edge, the frame's edge stands for it. */
function firstInSight(pixels: Uint8Array, place: number): Colour | null {
  for (let inset = 2; inset < SHEET_CELLS / 3; inset += 2) {
    const colour = colourAt(pixels, ...rimCell(place, inset));
    if (colour) {
      return colour;
    }
  }
  return null;
}

/**
 * A hand hides the sheet's edge: it is the same just inside as just outside. Print stops at the
 * edge, and a shadow leaves it in sight. No colour is taken to be that of skin.
 */
export function findHand(surround: Surround): Hand | null {
  const { pixels, paper } = surround;
  const inside = ring(pixels, 1).map((colour, place) => colour ?? firstInSight(pixels, place));
  const outside = ring(pixels, -2);
  const notPaper = inside.map((colour, place) => {
    const beyond = outside[place];
    return colour && (!beyond || contrast(colour, beyond) < ALIKE) ? contrast(colour, paper) : 0;
  });
  // On a pale desk a dim side of the sheet crosses too, and would swallow a hand that holds it.
  const spans = [0.35, 0.2, NOT_PAPER].flatMap(least =>
    spansOf(notPaper.map(strength => strength > least)),
  );
  const hidden = new Uint8Array(SHEET_CELLS * SHEET_CELLS);
  const deskStep = edgeStep(inside, outside, { from: 0, to: PERIMETER });
  let hand: Hand | null = null;
  for (const span of spans) {
    const colour = medianOf(inside, span) ?? paper;
    // On a desk as pale as the sheet the edge is faint, but a shadow leaves it no fainter.
    const mayBeShadow =
      isShadeOf(paper, colour) && Math.abs(edgeStep(inside, outside, span) - deskStep) < 0.03;
    if (!hasOutline(inside, span, colour) || (mayBeShadow && deskStep > 0.05)) {
      continue;
    }
    const least = Math.max(NOT_PAPER, contrast(colour, paper) / 2);
    const { area, alongEdge } = floodFill(surround, span, least, hidden);
    if (area < 2.5 * (span.to - span.from)) {
      continue;
    }
    // The desk shows through a tear, but a tear is shallow, and has no arm that hides the desk.
    const arm = medianOf(outside, span);
    const differs = (desk: Colour | null) =>
      !desk || Math.min(contrast(arm ?? desk, desk), contrast(colour, desk)) > ALIKE;
    // Close by, the desk may be hidden by the rest of the hand, or by its shadow.
    const hidesDesk = [4, 24].some(gap => flanks(outside, span, gap).every(differs));
    const isDeep = area > Math.max(60, 0.3 * alongEdge ** 2);
    const sure = !!arm && !mayBeShadow && (hidesDesk || isDeep);
    hand = { sure, hidden };
    if (sure) {
      break;
    }
  }
  return hand;
}
