import { launch, pixelsOf, savePhoto, testController } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { createFrameSlot } from '../lib/Slot';
import { play } from './playback';

let app, shots, slot, shown, controller;

beforeEach(async () => {
  app = await launch();
  shots = [];
  for (const n of [1, 2, 3, 4, 5]) {
    shots.push(await savePhoto(app, n));
  }
  [slot, shown, controller] = [createFrameSlot(), [], testController()];
});

function start(fps, from = 0) {
  const onShown = (index, readable) => shown.push({ index, readable, at: app.clock.elapsed() });
  return play({ shots: () => shots, from, fps, onShown }, slot, app.device, controller.signal);
}

async function step(ms) {
  await eventually(() => expect(app.clock.waitsFor(ms)).toBe(true));
  await app.clock.advance(ms);
}

const onScreen = () => pixelsOf(slot.shared.value).number;

test('five frames at 5 fps show in order, 200 ms apart, with one read ahead', async () => {
  const read = jest.spyOn(app.device.files, 'read');
  const playing = start(() => 5);
  for (const [i, ms] of [0, 200, 200, 200, 200].entries()) {
    await step(ms);
    expect(onScreen()).toBe(i + 1);
    expect(read.mock.calls.length).toBeLessThanOrEqual(i + 2);
  }
  await playing;
  expect(shown.map(({ at }) => at)).toEqual([0, 200, 400, 600, 800]);
});

test('after a hold-up no frame is left out or rushed', async () => {
  const playing = start(() => 10);
  await step(0);
  await eventually(() => expect(app.clock.waitsFor(100)).toBe(true));
  app.clock.stall(1000);
  await app.clock.advance(0);
  for (let left = 3; left > 0; left--) {
    await step(100);
  }
  await playing;
  expect(shown.map(({ at }) => at)).toEqual([0, 1000, 1100, 1200, 1300]);
});

test('a pause keeps the frame that is shown', async () => {
  const playing = start(() => 1, 2);
  await step(0);
  controller.abort();
  await playing;
  expect([onScreen(), shown.length]).toEqual([3, 1]);
});

test('a missing file is reported, and playing goes on', async () => {
  await app.device.files.remove(shots[3].fileUri);
  const playing = start(() => 5, 3);
  await step(0);
  await step(200);
  await playing;
  expect([shown.map(({ readable }) => readable), onScreen()]).toEqual([[false, true], 5]);
});
