import { Skia } from '@shopify/react-native-skia';
import { usb } from '../../../testing/doubles/visionCamera';
import { settled } from '../../../testing/inFlight';
import { BLUE, jpegOf, RED } from '../../../testing/pixels';
import { pixelsOf, testController } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { wired } from './wired';

const PAGE = jpegOf(160, 90, x => (x < 0.5 ? RED : BLUE));

async function play() {
  usb.devices = [{ id: 'usb', localizedName: 'Doc cam', position: 'external' }];
  const controller = testController();
  const frames = [];
  const ended = wired.play(
    'usb',
    frame => frames.push(frame),
    controller.signal,
    () => {},
  );
  await eventually(() => expect(usb.running).toBe(true));
  return { controller, ended, frames };
}

test('asks for a large, unmirrored picture', async () => {
  await play();
  expect(usb.connections).toMatchObject([
    { input: { id: 'usb' }, outputs: [{ mirrorMode: 'off' }] },
  ]);
  expect(usb.outputOptions).toMatchObject({
    pixelFormat: 'yuv',
    targetResolution: { height: 3840 },
  });
});

test('a frame is a copy that reads the right way round, and the camera gets its buffer back', async () => {
  const { frames } = await play();
  for (const isMirrored of [false, true, false]) {
    usb.send(PAGE, isMirrored);
    expect(usb.lent).toBe(0);
    await settled();
  }
  const pictures = frames.map(frame => pixelsOf(frame.make()));
  expect(pictures.map(picture => picture.is(RED, 0.1, 0.5))).toEqual([true, false, true]);
  expect(pictures[1].is(RED, 0.9, 0.5)).toBe(true);
  expect([pictures[0].width, pictures[0].height]).toEqual([160, 90]);
});

test('while the app is busy, frames are dropped uncopied', async () => {
  const { frames } = await play();
  [1, 2, 3, 4].forEach(() => usb.send(PAGE));
  await settled();
  expect([frames.length, usb.lent]).toEqual([1, 0]);
});

test('one surface serves every frame, and is disposed of at the end', async () => {
  const make = jest.spyOn(Skia.Surface, 'MakeOffscreen');
  const { controller, ended } = await play();
  for (let frame = 0; frame < 3; frame++) {
    usb.send(jpegOf(64, 48));
    await settled();
  }
  expect(make).toHaveBeenCalledTimes(1);
  const dispose = jest.spyOn(make.mock.results[0].value, 'dispose');
  controller.abort();
  await ended;
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('frames come through on every thread, with a bounded number of surfaces', async () => {
  const alive = new Set();
  const { MakeOffscreen } = Skia.Surface;
  const make = jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation((...size) => {
    const surface = MakeOffscreen(...size);
    jest.spyOn(surface, 'dispose').mockImplementation(() => alive.delete(surface));
    alive.add(surface);
    return surface;
  });
  const { controller, ended, frames } = await play();
  for (const [sent, thread] of [1, 2, 1, 3, 2, 4, 5, 6, 7].entries()) {
    usb.thread = thread;
    usb.send(PAGE);
    await eventually(() => expect(frames).toHaveLength(sent + 1));
  }
  expect([make.mock.calls.length, alive.size]).toEqual([7, 4]);
  controller.abort();
  await ended;
  expect(alive.size).toBe(0);
});

test('a session that is slow to stop does not unbind the next one', async () => {
  const first = await play();
  const slow = Promise.withResolvers();
  usb.nativeDelay = () => slow.promise;
  first.controller.abort();
  const frames = [];
  wired.play(
    'usb',
    frame => frames.push(frame),
    testController().signal,
    () => {},
  );
  await eventually(() => expect(usb.sessionsMade).toBe(2));
  slow.resolve();
  await first.ended;
  await eventually(() => {
    usb.send(PAGE);
    expect(frames).not.toEqual([]);
  });
  expect(usb).toMatchObject({ running: true, connections: [{ input: { id: 'usb' } }] });
});

test.each([
  ['an abort', controller => controller.abort()],
  ['an error', () => usb.errorListeners.forEach(listener => listener(new Error('Gone')))],
  ['an unplug', () => (usb.devices = [])],
])('%s ends it and frees the camera', async (_name, end) => {
  const { controller, ended } = await play();
  end(controller);
  await ended;
  await eventually(() =>
    expect(usb).toMatchObject({ running: false, connections: [], onFrame: undefined }),
  );
  expect(usb.errorListeners.size).toBe(0);
});
