'worklet';
import { RIM, type Colour } from './surround';

/** In cells. Staples, clips and most pens are narrower. */
const FINGER = 4;

/** The places round the rim, from the first up to the last, where something crosses it. */
export type Stretch = { from: number; to: number };
export type Ring = (Colour | null)[];

export const at = (colours: Ring, place: number) => colours[(place + RIM) % RIM] ?? null;

export function stretchesOf(crossed: boolean[]): Stretch[] {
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
export function typical(colours: Ring, { from, to }: Stretch): Colour | null {
  const seen: Colour[] = [];
  for (let place = from; place < to; place++) {
    const colour = at(colours, place);
    if (colour) {
      seen.push(colour);
    }
  }
  return seen.sort((a, b) => a[1] - b[1])[Math.floor(seen.length / 2)] ?? null;
}

/** The colours on either side of the stretch, `gap` places away. */
export const flanks = (colours: Ring, { from, to }: Stretch, gap: number) =>
  [from - gap - 10, to + gap].map(place => typical(colours, { from: place, to: place + 10 }));

/** How much lighter the page is than the desk, as a share: the median along a stretch. */
export function edgeStep(inside: Ring, outside: Ring, { from, to }: Stretch): number {
  const steps: number[] = [];
  for (let place = from; place < to; place++) {
    const [page, desk] = [at(inside, place), at(outside, place)];
    if (page && desk) {
      steps.push((page[1] - desk[1]) / (page[1] + 1));
    }
  }
  return steps.sort((a, b) => a - b)[Math.floor(steps.length / 2)] ?? 0;
}
