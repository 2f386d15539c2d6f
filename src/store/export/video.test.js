// The test plays the page. The real one, and the file that it makes, are in e2e/video.spec.js.
import * as fs from '../../../testing/doubles/fs';
import { display } from '../../../testing/doubles/keepAwake';
import { settled } from '../../../testing/inFlight';
import { Pixels } from '../../../testing/pixels';
import { saveShots } from '../../../testing/sending';
import { launch, newDevice, setAppState } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { MAX_AHEAD, pageEncoder, PATIENCE_SECONDS } from '../device/codecPage/video/pageEncoder';
import { photoStored } from '../library/librarySlice';
import { deletePhotos } from '../library/manage';
import { makeVideo } from './video';

const COUNT = MAX_AHEAD + 3;

let app, albumId, shots, pages;

const left = () => app.device.files.list('documents');
const piece = (position, text) => `piece ${position} ${Buffer.from(text).toString('base64')}`;

/** `outcome` is the file, null, or the message of the failure. */
async function begin({ fps = 10, name = 'Cress' } = {}) {
  const [stopping, onProgress, known] = [new AbortController(), jest.fn(), pages.length];
  const outcome = app
    .dispatch(makeVideo(albumId, fps, { name, onProgress, signal: stopping.signal }))
    .catch(error => error.message);
  await eventually(() => expect(pages.length).toBe(known + 1));
  const page = pages.at(-1);
  async function say(...messages) {
    for (const message of messages) {
      page.onMessage(message);
      await settled();
    }
  }
  const numbers = () =>
    page.heard
      .filter(message => message.startsWith('shot '))
      .map(message => new Pixels(Buffer.from(message.slice(5), 'base64')).number);
  return { outcome, page, say, numbers, onProgress, cancel: () => stopping.abort() };
}

async function expectNothingLeft() {
  expect(await left()).toEqual([]);
  expect(pages.filter(page => page.isOpen)).toEqual([]);
  expect(display.awake).toBe(false);
}

beforeEach(async () => {
  pages = [];
  const open = events => {
    const page = { ...events, heard: [], isOpen: true };
    pages.push(page);
    return { send: message => page.heard.push(message), close: () => (page.isOpen = false) };
  };
  const device = newDevice();
  app = await launch({
    device: { ...device, encodeVideo: pageEncoder(async () => open, device.clock) },
  });
  ({ albumId, shots } = await saveShots(app, COUNT));
});

afterEach(() => jest.restoreAllMocks());

test('shots go in order, a few ahead, and each piece is written in its place', async () => {
  const { outcome, page, say, numbers, onProgress } = await begin();
  await say('ready');
  expect(JSON.parse(page.heard[0].slice(6))).toMatchObject({ width: 160, count: COUNT, fps: 10 });
  expect([numbers().length, display.awake]).toEqual([MAX_AHEAD, true]);
  await say('took');
  expect(numbers()).toHaveLength(MAX_AHEAD + 1);
  await say(...Array(COUNT - 1).fill('took'));
  expect(numbers()).toEqual(shots.map((_, i) => i + 1));
  expect(onProgress).toHaveBeenLastCalledWith(1);

  await say(piece(0, 'ftyp....'), piece(8, 'mdat'), piece(4, 'moov'), 'done');
  const file = await outcome;
  expect(file).toMatchObject({ name: 'Cress.mp4', type: 'video/mp4', size: 12 });
  expect(String(Buffer.from(await app.device.files.read(file.path)))).toBe('ftypmoovmdat');
  expect(page.heard.filter(message => message === 'wrote')).toHaveLength(3);
  expect([page.isOpen, display.awake]).toEqual([false, false]);
});

test('fewer shots are sent ahead when they are large', async () => {
  shots.forEach(shot => app.dispatch(photoStored({ ...shot, width: 4160, height: 3120 })));
  const { say, numbers, cancel, outcome } = await begin();
  await say('ready');
  expect(numbers()).toEqual([1, 2]);
  cancel();
  expect(await outcome).toBeNull();
});

test('only the same shots at the same speed under the same name are the same file', async () => {
  const idOf = async options => {
    const { say, outcome } = await begin(options);
    await say('ready', 'done');
    return (await outcome).id;
  };
  const ids = [];
  for (const options of [{}, { fps: 5 }, { name: 'Beans' }]) {
    ids.push(await idOf(options));
  }
  expect(await idOf({ name: 'Cress.MP4' })).toBe(ids[0]);
  await app.dispatch(deletePhotos([shots[3]]));
  expect(new Set([...ids, await idOf()]).size).toBe(4);
});

test('it starts again without a shot that is deleted meanwhile, and its record stays small', async () => {
  const { say, outcome } = await begin();
  await say('ready', piece(0, 'old'));
  await app.dispatch(deletePhotos([shots[0]]));
  await say('done');
  await eventually(() => expect(pages).toHaveLength(2));
  for (const message of ['ready', piece(0, 'newer'), 'done']) {
    pages[1].onMessage(message);
    await settled();
  }
  const file = await outcome;
  expect(JSON.parse(pages[1].heard[0].slice(6)).count).toBe(COUNT - 1);
  expect([file.size, await left()]).toEqual([5, [file.path.split('/')[1]]]);
  expect(JSON.stringify(file)).not.toContain(shots[2].id);
});

test.each([
  ['is killed', ({ page }) => page.onGone(), /system stopped the encoder/],
  ['is loaded afresh', ({ say }) => say('ready'), /system stopped the encoder/],
  ['goes silent', () => app.clock.advance(PATIENCE_SECONDS * 1000), /stopped answering/],
  ['has no encoder', ({ say }) => say('unsupported'), /cannot make H\.264/],
  ['fails', ({ say }) => say('failed Out of memory.'), /^The encoder failed\. Out of memory\.$/],
  ['cannot decode a shot', ({ say }) => say('damaged 2'), /The shot ".*#0003" is damaged/],
  [
    'fails in the background',
    ({ say }) => ['background', 'active'].forEach(setAppState) ?? say('failed Reclaimed.'),
    /Reclaimed\. Keep DocCam on the screen/,
  ],
])('a page that %s leaves nothing, and the cause is given', async (_, happen, cause) => {
  const making = await begin();
  await making.say('ready', 'took', piece(0, 'ftyp'));
  expect(await left()).toHaveLength(1);
  await happen(making);
  expect(await making.outcome).toMatch(cause);
  await expectNothingLeft();
});

test('neither a slow disk nor a suspended app is taken for silence, and Cancel waits for a write', async () => {
  const { write } = fs;
  const held = Promise.withResolvers();
  jest.spyOn(fs, 'write').mockImplementation((...args) => held.promise.then(() => write(...args)));
  const { outcome, page, say, cancel } = await begin();
  await say('ready');
  app.clock.stall(600_000);
  await app.clock.advance(1000);
  await say(piece(0, 'ftyp'));
  await app.clock.advance(PATIENCE_SECONDS * 2000);
  expect([page.isOpen, page.heard.includes('wrote')]).toEqual([true, false]);

  cancel();
  await settled();
  held.resolve();
  expect(await outcome).toBeNull();
  await settled();
  await expectNothingLeft();
});

test.each([
  ['missing', ({ fileUri }) => app.device.files.remove(fileUri), 'could not be read'],
  [
    'cut short',
    ({ fileUri }) => app.device.files.write(fileUri, Uint8Array.of(255, 216)),
    'is damaged',
  ],
])('the first shot that is %s is named', async (_, spoil, words) => {
  await Promise.all([spoil(shots[2]), spoil(shots[3])]);
  const { outcome, say } = await begin();
  await say('ready');
  expect(await outcome).toContain(`"${shots[2].title}" ${words}`);
  await expectNothingLeft();
});

test('no shots, or too little room, is refused before a page opens', async () => {
  const making = { name: 'Cress', onProgress() {}, signal: new AbortController().signal };
  await expect(app.dispatch(makeVideo('empty', 10, making))).rejects.toThrow('no shots');
  fs.tabletDisk.freeSpace = 50 * 2 ** 20 + 1000;
  await expect(app.dispatch(makeVideo(albumId, 10, making))).rejects.toThrow('needs about 1 MB');
  expect(pages).toEqual([]);
});

test.each([
  ['a write fails', 10, () => jest.spyOn(fs, 'write').mockRejectedValue(new Error('ENOENT'))],
  ['captures would have no room', 8e6, () => {}],
])('a disk that fills midway stops it when %s', async (_, bytes, prepare) => {
  const { outcome, say } = await begin();
  await say('ready', piece(0, 'ftyp'));
  fs.tabletDisk.freeSpace = 1000;
  prepare();
  await say(piece(4, Buffer.alloc(bytes)));
  expect(await outcome).toMatch(/^Storage filled up/);
  await expectNothingLeft();
});

test('the launch after a kill removes the part that was written', async () => {
  const { say, cancel, outcome } = await begin();
  await say('ready', piece(0, 'ftyp'));
  expect(await left()).toHaveLength(1);
  await launch({ device: app.device });
  await eventually(async () => expect(await left()).toEqual([]));
  cancel();
  await outcome;
});
