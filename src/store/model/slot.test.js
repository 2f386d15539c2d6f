import fc from 'fast-check';
import { Slot } from './slot';

function camera(slot) {
  const frames = [];
  const send = () => {
    const frame = { made: 0, dropped: 0, disposed: 0, dispose: () => frame.disposed++ };
    frames.push(frame);
    slot.offer({
      make: () => Object.assign(frame, { made: frame.made + 1 }),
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

test('nothing shown or held is disposed of, and in the end everything is, once', () => {
  const steps = fc.array(
    fc.constantFrom('send', 'send', 'ui', 'freeze', 'thaw', 'hold', 'release', 'clear'),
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
        freeze: () => slot.setFrozen(true),
        thaw: () => slot.setFrozen(false),
        hold: () => held.push(slot.hold()),
        release: () => held.shift()?.release(),
        clear: () => slot.clear(),
      };
      for (const name of names) {
        await actions[name]();
        const inUse = [slot.shared.value, ...held.map(hold => hold?.value)];
        expect(inUse.filter(frame => frame?.disposed)).toEqual([]);
      }
      held.forEach(hold => hold?.release());
      slot.clear();
      await uiCatchesUp();
      for (const { made, dropped, disposed } of frames) {
        expect([made + dropped, disposed]).toEqual([1, made]);
      }
    }),
  );
});
