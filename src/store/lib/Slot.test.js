import fc from 'fast-check';
import { Slot } from './Slot';

const DECODE_MS = 10;

function camera(slot) {
  const frames = [];
  const send = () => {
    const frame = { made: 0, dropped: 0, disposed: 0, dispose: () => frame.disposed++ };
    frames.push(frame);
    slot.offer({
      make() {
        frame.made++;
        return new Promise(resolve => setTimeout(resolve, DECODE_MS, frame));
      },
      drop: () => frame.dropped++,
    });
  };
  return { frames, send };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const uiCatchesUp = () => jest.runAllTimersAsync();

test('of a backlog, only the first and the newest frame are made', async () => {
  const slot = new Slot(null);
  const { frames, send } = camera(slot);
  Array.from({ length: 60 }, send);
  await uiCatchesUp();
  expect(frames.filter(frame => frame.made)).toEqual([frames[0], frames[59]]);
  expect(slot.shared.value).toBe(frames[59]);
});

test('a frame that cannot be made leaves the last good one', async () => {
  const slot = new Slot(null);
  const { frames, send } = camera(slot);
  send();
  slot.offer({ make: () => null });
  await uiCatchesUp();
  expect(slot.shared.value).toBe(frames[0]);
});

test('a frame that is still being decoded at Freeze is not shown until Unfreeze', async () => {
  const slot = new Slot(null);
  const { frames, send } = camera(slot);
  send();
  await uiCatchesUp();
  send();
  slot.setPaused('frozen', true);
  await uiCatchesUp();
  expect(slot.shared.value).toBe(frames[0]);
  slot.setPaused('frozen', false);
  await uiCatchesUp();
  expect([slot.shared.value, frames[1].made]).toEqual([frames[1], 1]);
});

test('while hidden nothing is decoded but what is asked for', async () => {
  const slot = new Slot(null);
  const { frames, send } = camera(slot);
  slot.setPaused('hidden', true);
  Array.from({ length: 5 }, send);
  const newest = slot.holdNewest();
  await uiCatchesUp();
  expect((await newest).value).toBe(frames[4]);
  expect([slot.shared.value, frames.map(frame => frame.made)]).toEqual([null, [0, 0, 0, 0, 1]]);
});

test('nothing shown or held is disposed of, and in the end everything is, once', () => {
  const steps = fc.array(
    fc.constantFrom(
      'send',
      'send',
      'ui',
      'tick',
      'freeze',
      'thaw',
      'hold',
      'shoot',
      'release',
      'clear',
    ),
    { size: 'medium' },
  );
  return fc.assert(
    fc.asyncProperty(steps, async names => {
      const slot = new Slot(null);
      const { frames, send } = camera(slot);
      const held = [];
      const actions = {
        send,
        ui: uiCatchesUp,
        tick: () => jest.advanceTimersByTimeAsync(DECODE_MS),
        freeze: () => slot.setPaused('frozen', true),
        thaw: () => slot.setPaused('frozen', false),
        hold: () => held.push(slot.hold()),
        shoot() {
          slot.holdNewest().then(hold => held.push(hold));
        },
        release: () => held.shift()?.release(),
        clear: () => slot.clear(),
      };
      for (const name of names) {
        await actions[name]();
        const inUse = [slot.shared.value, ...held.map(hold => hold?.value)];
        expect(inUse.filter(frame => frame?.disposed)).toEqual([]);
      }
      await uiCatchesUp();
      held.forEach(hold => hold?.release());
      slot.clear();
      await uiCatchesUp();
      for (const { made, dropped, disposed } of frames) {
        expect([made + dropped, disposed]).toEqual([1, made]);
      }
    }),
  );
});
