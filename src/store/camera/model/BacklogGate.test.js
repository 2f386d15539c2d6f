import fc from 'fast-check';
import { FakeClock } from '../../../../testing/time';
import { BacklogGate } from './BacklogGate';

/** Sends frames that are each `[milliseconds after the last, whether the next has begun]`. */
async function run(frames) {
  const clock = new FakeClock();
  const pass = ms => clock.advance(ms);
  const shown = [];
  const gate = new BacklogGate(clock, ({ n, sent }) =>
    shown.push({ n, at: clock.elapsed(), waited: clock.elapsed() - sent }),
  );
  for (const [n, [gap, nextHasBegun]] of frames.entries()) {
    await pass(gap);
    gate.pass({ n, sent: clock.elapsed() }, nextHasBegun);
  }
  await pass(1000);
  return shown;
}

const times = (count, frame) => Array(count).fill(frame);

test('frames that come one at a time do not wait', async () => {
  expect((await run(times(30, [33, false]))).map(({ waited }) => waited)).toEqual(times(30, 0));
});

test('of a backlog only the last frame is shown, at once', async () => {
  expect(await run([...times(59, [3, true]), [3, false]])).toEqual([{ n: 59, at: 180, waited: 0 }]);
});

test.each([17, 24, 33, 100])(
  'on a full link, with frames %i ms apart, nearly all show at once',
  async gap => {
    const count = Math.round(120_000 / gap);
    const shown = await run(times(count, [gap, true]));
    expect(shown.filter(({ waited }) => waited === 0).length / count).toBeGreaterThan(0.985);
  },
);

test('a backlog is still skipped after one hold was in vain', async () => {
  const shown = await run([[0, true], [200, true], ...times(20, [3, true]), [3, false]]);
  expect(shown.map(({ n }) => n)).toEqual([0, 22]);
});

test('a hold that a busy thread slept through is made again', async () => {
  const [clock, shown] = [new FakeClock(), []];
  const gate = new BacklogGate(clock, frame => shown.push(frame));
  gate.pass('old', true);
  clock.stall(120);
  await clock.advance(0);
  gate.pass('newer', true);
  gate.pass('newest', false);
  expect(shown).toEqual(['newest']);
});

test('frames show in order, and never too long apart; the last always shows', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(40), fc.boolean()), { minLength: 1, size: 'large' }),
      fc.boolean(),
      async (some, flood) => {
        const frames = flood ? some.map(([gap]) => [gap % 20, true]) : some;
        const shown = await run(frames);
        expect(shown.at(-1).n).toBe(frames.length - 1);
        shown.forEach(({ n, at }, i) => {
          expect(n).toBeGreaterThan(shown[i - 1]?.n ?? -1);
          expect(at - (shown[i - 1]?.at ?? 0)).toBeLessThan(500);
        });
      },
    ),
  ));
