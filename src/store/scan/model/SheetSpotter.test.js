import fc from 'fast-check';
import { UNSURE_MS, EMPTY_MS, SheetSpotter } from './SheetSpotter';
import { MAP_SIDE } from './strokes';
import { SHEET_CELLS } from './surround';

const FRAME_MS = 200;
const MINIATURE = new Uint8Array(128 * 96 * 4).fill(200);

/** Sheet `n` has one stroke, too far from any other sheet's for a nudge. */
const STROKES = [0, 1, 2, 3].map(n => {
  const centres = Int32Array.from({ length: 30 }, (_, i) => (50 + 100 * n) * MAP_SIDE + 50 + i);
  const depth = new Uint8Array(MAP_SIDE ** 2);
  centres.forEach(pixel => (depth[pixel] = 100));
  return { depth, centres, darkness: new Uint8Array(30).fill(100) };
});
const hand = (sure, hides = 0) => ({ sure, hidden: new Uint8Array(SHEET_CELLS ** 2).fill(hides) });

function sheet(n, { place = 0, ...rest } = {}) {
  const corner = (x, y) => ({ x: x + 0.02 * (place % 10), y });
  const corners = [corner(0.2, 0.1), corner(0.6, 0.1), corner(0.6, 0.9), corner(0.2, 0.9)];
  return { corners, miniature: MINIATURE, strokes: STROKES[n], hand: null, bare: false, ...rest };
}

function scanning() {
  const spotter = new SheetSpotter();
  let time = 0;
  /** Shows one thing from now until `ms` later, and returns the answers. */
  const show = (seen, ms = 0) =>
    Array.from({ length: 1 + Math.ceil(ms / FRAME_MS) }, () =>
      spotter.see(seen, (time += FRAME_MS)),
    );
  return { spotter, show };
}

const takes = answers => answers.filter(answer => answer === 'take').length;

test('whatever happens between them, each sheet is taken once, within three frames of lying still', () => {
  const step = fc.record({
    change: fc.constantFrom('none', 'swap', 'empty desk', 'bare desk'),
    upset: fc.constantFrom('none', 'nudge', 'hand', 'missed find', 'arm', 'damaged frame'),
    frames: fc.integer({ min: 0, max: 4 }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 15 }), steps => {
      const { show } = scanning();
      let [n, place] = [0, 0];
      expect(show(sheet(n), 600)).toEqual(['moving', 'moving', 'take', 'taken']);
      for (const { change, upset, frames } of steps) {
        const meanwhile = {
          none: () => [],
          nudge: () => Array.from({ length: frames }, () => show(sheet(n, { place: ++place }))[0]),
          hand: () => show(sheet(n, { place, hand: hand(true) }), 1000 * frames),
          'missed find': () => show(null),
          arm: () => show(null, FRAME_MS * frames),
          'damaged frame': () => show(sheet(3, { place })),
        };
        expect(takes(meanwhile[upset]())).toBe(0);
        if (change === 'swap') {
          n = (n + 1) % 3;
        } else if (change !== 'none') {
          const desk = change === 'bare desk' ? sheet(3, { place, bare: true }) : null;
          expect(new Set(show(desk, EMPTY_MS))).toEqual(new Set(['no-page']));
        }
        expect(takes(show(sheet(n, { place }), 400))).toBe(change === 'none' ? 0 : 1);
        expect(show(sheet(n, { place }), FRAME_MS)).toEqual(['taken', 'taken']);
      }
    }),
  );
});

test('a hand holds a sheet back for as long as it rests there, and a tear only for a while', () => {
  const { show } = scanning();
  expect(new Set(show(sheet(0, { hand: hand(true) }), 60_000))).toEqual(new Set(['hand']));
  const torn = sheet(0, { hand: hand(false) });
  expect(takes(show(torn, UNSURE_MS - 2 * FRAME_MS))).toBe(0);
  expect(takes(show(torn, 10_000))).toBe(1);
});

test('a sheet that was captured by hand is not taken again, even if fingers hid its name', () => {
  const { spotter, show } = scanning();
  show(sheet(3, { hand: hand(true, 1) }));
  spotter.noteTaken();
  expect(takes(show(sheet(0), 2000))).toBe(0);
  expect(takes(show(sheet(1), 2000))).toBe(1);
});

test.each([
  ['touched', sheet(0, { hand: hand(true) })],
  ['moved', sheet(0, { place: 1 })],
])('a dropped sheet is taken again only once it has been %s', (_, disturbed) => {
  const { spotter, show } = scanning();
  show(sheet(0), 1000);
  spotter.forgetLast();
  expect(takes([...show(sheet(0), 2000), ...show(null), ...show(sheet(0), 2000)])).toBe(0);
  show(disturbed);
  expect(takes(show(sheet(0), 2000))).toBe(1);
});
