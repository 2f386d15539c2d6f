'worklet';
import {
  colourAt,
  contrast,
  PAGE_CELLS,
  RIM,
  rimCell,
  ring,
  type Colour,
  type Surround,
} from './surround';

const NOT_PAPER = 0.1;
/** Colours that are closer than this can belong to one thing. */
const ALIKE = 0.13;
/** In cells. Staples, clips and most pens are narrower. */
const FINGER = 4;

/** Something that is not paper, and reaches in across the page's edge. */
export interface Hand {
  /** False when it could as well be a torn corner, or a picture that runs to the edge. */
  sure: boolean;
  /** 1 for each cell of the page that it hides. */
  hidden: Uint8Array;
}

/** The places round the rim, from the first up to the last, where something crosses it. */
type Stretch = { from: number; to: number };
type Ring = (Colour | null)[];

const at = (colours: Ring, place: number) => colours[(place + RIM) % RIM] ?? null;

function stretchesOf(crossed: boolean[]): Stretch[] {
  const stretches: Stretch[] = [];
  const start = crossed.indexOf(false);
  for (let place = start; start >= 0 && place < start + RIM; place++) {
    const last = stretches[stretches.length - 1];
    if (!crossed[place % RIM]) {
      continue;
    }
    // The gaps between fingers do not part a hand.
    if (last && place - last.to <= 2) {
      last.to = place + 1;
    } else {
      stretches.push({ from: place, to: place + 1 });
    }
  }
  return stretches.filter(({ from, to }) => to - from >= FINGER);
}

/** The colour of the stretch that is typical of it, by brightness. */
function typical(colours: Ring, { from, to }: Stretch): Colour | null {
  const seen: Colour[] = [];
  for (let place = from; place < to; place++) {
    const colour = at(colours, place);
    if (colour) {
      seen.push(colour);
    }
  }
  return seen.sort((a, b) => a[1] - b[1])[Math.floor(seen.length / 2)] ?? null;
}

/** A shadow fades in, where a thing has an outline. */
function hasOutline(inside: Ring, { from, to }: Stretch, strength: number): boolean {
  for (let place = from - 3; place < to + 3; place++) {
    const [before, after] = [at(inside, place - 1), at(inside, place + 1)];
    if (before && after && contrast(before, after) > Math.max(NOT_PAPER, 0.6 * strength)) {
      return true;
    }
  }
  return false;
}

/** Marks the cells that are not paper and hang together with the stretch, and counts them. */
function spread({ pixels, paper }: Surround, stretch: Stretch, least: number, hidden: Uint8Array) {
  const open: number[] = [];
  const seen = new Uint8Array(hidden.length);
  let area = 0;
  const visit = (x: number, y: number) => {
    const cell = y * PAGE_CELLS + x;
    if (x < 0 || y < 0 || x >= PAGE_CELLS || y >= PAGE_CELLS || seen[cell]) {
      return;
    }
    seen[cell] = hidden[cell] = 1;
    const colour = colourAt(pixels, x, y);
    if (colour && contrast(colour, paper) > least) {
      open.push(cell);
      area++;
    }
  };
  for (let place = stretch.from; place < stretch.to; place++) {
    visit(...rimCell(place, 1));
  }
  for (let cell = open.pop(); cell !== undefined; cell = open.pop()) {
    const x = cell % PAGE_CELLS;
    const y = (cell - x) / PAGE_CELLS;
    visit(x - 1, y);
    visit(x + 1, y);
    visit(x, y - 1);
    visit(x, y + 1);
  }
  return area;
}

/** Where the camera does not see the page's edge, the frame's edge stands for it. */
function firstInSight(pixels: Uint8Array, place: number): Colour | null {
  for (let inset = 2; inset < PAGE_CELLS / 3; inset += 2) {
    const colour = colourAt(pixels, ...rimCell(place, inset));
    if (colour) {
      return colour;
    }
  }
  return null;
}

/**
 * A hand hides the page's edge: it looks the same just inside as just outside. Print stops at the
 * edge, and a shadow leaves it in sight. No colour is taken to be that of skin.
 */
export function findHand(surround: Surround): Hand | null {
  const { pixels, paper } = surround;
  const inside = ring(pixels, 1).map((colour, place) => colour ?? firstInSight(pixels, place));
  const outside = ring(pixels, -2);
  const crossed = inside.map((colour, place) => {
    const beyond = outside[place];
    return (
      !!colour &&
      contrast(colour, paper) > NOT_PAPER &&
      (!beyond || contrast(colour, beyond) < ALIKE)
    );
  });
  const hidden = new Uint8Array(PAGE_CELLS * PAGE_CELLS);
  let hand: Hand | null = null;
  for (const stretch of stretchesOf(crossed)) {
    const { from, to } = stretch;
    const strength = contrast(typical(inside, stretch) ?? paper, paper);
    if (!hasOutline(inside, stretch, strength)) {
      continue;
    }
    const area = spread(surround, stretch, Math.max(NOT_PAPER, strength / 2), hidden);
    if (area < 2.5 * (to - from)) {
      continue;
    }
    // The desk shows through a tear, but a tear is shallow, and has no arm that hides the desk.
    const arm = typical(outside, stretch);
    const desks = [from - 14, to + 4].map(place =>
      typical(outside, { from: place, to: place + 10 }),
    );
    const hidesDesk = !!arm && desks.every(desk => !desk || contrast(arm, desk) > ALIKE);
    const isDeep = !!arm && area > 0.3 * (to - from) ** 2 && area > 60;
    hand = { sure: (hand !== null && hand.sure) || hidesDesk || isDeep, hidden };
  }
  return hand;
}
