import fc from 'fast-check';
import { settled } from '../../../testing/inFlight';
import { launch, pixelsOf, savePhoto } from '../../../testing/tablet';
import { Playhead } from './Playhead';

let app, shots, playhead;

beforeEach(async () => {
  app = await launch();
  shots = [];
  for (const n of [1, 2, 3, 4, 5]) {
    shots.push(await savePhoto(app, n));
  }
});

afterEach(() => playhead.close());

async function open(some = shots) {
  playhead = new Playhead(app.device);
  playhead.setShots(some);
  playhead.setPlaying(true);
  await app.clock.advance(0);
}

async function after(ms) {
  await app.clock.advance(ms);
  const image = playhead.slot.shared.value;
  return image && pixelsOf(image).number;
}

test('playing holds under a finger, and goes on from where that leaves', async () => {
  await open();
  playhead.hold(true);
  playhead.seek(2);
  expect(await after(5000)).toBe(3);
  playhead.hold(false);
  expect([await after(199), await after(1), await after(200)]).toEqual([3, 4, 5]);
  expect(playhead.state).toMatchObject({ index: 4, playing: false });
});

test('a paused player stays paused, and Play goes on from the chosen shot', async () => {
  await open();
  playhead.setPlaying(false);
  playhead.hold(true);
  playhead.seek(3);
  playhead.hold(false);
  expect(await after(5000)).toBe(4);
  playhead.setPlaying(true);
  expect(await after(0)).toBe(5);
});

test('a drag over 28,801 shots reads only the first and the newest', async () => {
  await open(Array.from({ length: 28_801 }, (_, i) => shots[i % 5]));
  playhead.hold(true);
  const read = jest.spyOn(app.device.files, 'read');
  for (let index = 1; index <= 28_798; index++) {
    playhead.seek(index);
  }
  expect(await after(0)).toBe(4);
  expect(read.mock.calls).toEqual([[shots[1].fileUri], [shots[3].fileUri]]);
});

test('no other picture stands in for a damaged shot', async () => {
  await app.device.files.write(shots[2].fileUri, new Uint8Array(100));
  await open();
  playhead.hold(true);
  playhead.seek(2);
  expect([await after(0), playhead.state.readable]).toEqual([null, false]);
  playhead.seek(1);
  expect([await after(0), playhead.state.readable]).toEqual([2, true]);
});

test('shots that are taken meanwhile are played too', async () => {
  await open(shots.slice(0, 2));
  playhead.setShots(shots);
  expect(await after(800)).toBe(5);
});

test('one shot is shown, and a tap leaves it so', async () => {
  await open(shots.slice(0, 1));
  playhead.hold(true);
  playhead.seek(0);
  playhead.hold(false);
  expect([await after(1000), playhead.state.playing]).toEqual([1, false]);
});

test('whatever is done, the picture comes to be the one that is counted', async () => {
  await app.device.files.remove(shots[3].fileUri);
  const step = fc.oneof(
    fc.nat(4).map(index => () => playhead.seek(index)),
    fc.boolean().map(held => () => playhead.hold(held)),
    fc.boolean().map(playing => () => playhead.setPlaying(playing)),
    fc.constantFrom(0, 200).map(ms => () => app.clock.advance(ms)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async steps => {
      await open();
      for (const take of steps) {
        await take();
      }
      playhead.setPlaying(false);
      await settled();
      const { index, readable } = playhead.state;
      expect(readable).toBe(index !== 3);
      expect(index === 3 || (await after(0)) === index + 1).toBe(true);
      playhead.close();
    }),
    { numRuns: 40 },
  );
});
