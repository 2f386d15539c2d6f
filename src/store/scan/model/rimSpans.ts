'worklet';
import { PERIMETER, type Colour } from './surround';

/** In cells. Staples, clips and most pens are narrower. */
const FINGER = 4;

/** The places round the rim, from the first up to the last, where something crosses it. */
export type Span = { from: number; to: number };
export type Ring = (Colour | null)[];

export const ringAt = (colours: Ring, place: number) =>
  colours[(place + PERIMETER) % PERIMETER] ?? null;

export function spansOf(crossed: boolean[]): Span[] {
  const spans: Span[] = [];
  const start = crossed.indexOf(false);
  for (let place = start; start >= 0 && place < start + PERIMETER; place++) {
    const last = spans[spans.length - 1];
    if (!crossed[place % PERIMETER]) {
      continue;
    }
    // The gaps between fingers do not part a hand.
    if (last && place - last.to <= 2) {
      last.to = place + 1;
    } else {
      spans.push({ from: place, to: place + 1 });
    }
  }
  return spans.filter(({ from, to }) => to - from >= FINGER);
}

/** The median colour, by brightness. */
export function medianOf(colours: Ring, { from, to }: Span): Colour | null {
  const seen: Colour[] = [];
  for (let place = from; place < to; place++) {
    const colour = ringAt(colours, place);
    if (colour) {
      seen.push(colour);
    }
  }
  return seen.sort((a, b) => a[1] - b[1])[Math.floor(seen.length / 2)] ?? null;
}

/** The colours on either side of the span, `gap` places away. */
export const flanks = (colours: Ring, { from, to }: Span, gap: number) =>
  [from - gap - 10, to + gap].map(place => medianOf(colours, { from: place, to: place + 10 }));

/** How much lighter the sheet is than the desk, as a share: the median along a span. */
export function edgeStep(inside: Ring, outside: Ring, { from, to }: Span): number {
  const steps: number[] = [];
  for (let place = from; place < to; place++) {
    const [sheet, desk] = [ringAt(inside, place), ringAt(outside, place)];
    if (sheet && desk) {
      steps.push((sheet[1] - desk[1]) / (sheet[1] + 1));
    }
  }
  return steps.sort((a, b) => a - b)[Math.floor(steps.length / 2)] ?? 0;
}
