import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { tabletDisk } from '../../../testing/doubles/fs';
import { shareSheet } from '../../../testing/doubles/share';
import { RED } from '../../../testing/pixels';
import { launch, wirelessCamera } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { edited } from '../marks/marksSlice';
import { INK_COLORS } from '../model/marks/mark';
import { capture } from './capture';
import { renamePhoto, sharePhotos } from './manage';

let app;
let camera;

beforeEach(async () => {
  [app, camera] = await Promise.all([launch(), wirelessCamera()]);
  await app.connect(camera.target);
  await app.shows(1);
});

test('a capture has its files, and a record that describes them', async () => {
  const photo = await app.dispatch(capture());
  expect(photo).toEqual({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    fileUri: `photos/${photo.id}.jpg`,
    thumbUri: `thumbnails/${photo.id}.jpg`,
    title: 'IMG 2027-01-05 09:14:07',
    createdAt: new Date(app.clock.now()).toISOString(),
    width: 320,
    height: 180,
    sizeBytes: (await app.device.files.read(photo.fileUri)).length,
    annotated: false,
    sourceCameraId: app.connection().camera.id,
  });
  expect((await app.read(photo.thumbUri)).number).toBe(1);
});

test('captures in one second each keep the frame and the marks of their own moment', async () => {
  const dot = {
    id: 'dot',
    tool: 'pen',
    color: INK_COLORS.Red,
    size: 0.1,
    points: [{ x: 0.5, y: 0.5 }],
  };
  const { freeBytes } = app.device.files;
  const slowDisk = Promise.withResolvers();
  jest
    .spyOn(app.device.files, 'freeBytes')
    .mockImplementation(() => slowDisk.promise.then(freeBytes));

  const saving = [];
  for (const n of [2, 3, 4]) {
    camera.send(n);
    await app.shows(n);
    await app.clock.advance(100);
    saving.push(app.dispatch(capture()));
    app.dispatch(edited({ board: 'live', edit: { kind: 'put', mark: dot } }));
  }
  slowDisk.resolve();
  await Promise.all(saving);

  const photos = (await launch(app)).photos();
  const pictures = await Promise.all(photos.map(photo => app.read(photo.fileUri)));
  expect(pictures.map(picture => picture.number)).toEqual([4, 3, 2]);
  expect(pictures.map(picture => picture.is(RED, 0.5, 0.5))).toEqual([true, true, false]);
  expect(photos.map(photo => photo.annotated)).toEqual([true, true, false]);
});

test('under 50 MB free, a capture is refused', async () => {
  tabletDisk.freeSpace = 50 * 2 ** 20 - 1;
  expect(await app.dispatch(capture())).toBeNull();
  expect(app.problem().title).toBe('Storage full');
  expect(await app.device.files.list('photos')).toEqual([]);

  tabletDisk.freeSpace++;
  await app.dispatch(capture());
  expect([app.photos().length, app.problem()]).toEqual([1, null]);
});

test('a new title lasts, and moves no file', async () => {
  const photo = await app.dispatch(capture());
  await app.dispatch(renamePhoto(photo, '../Küche/实验'));
  expect((await launch(app)).photos()).toEqual([{ ...photo, title: '../Küche/实验' }]);
});

test('check 12: the share sheet is given the JPEGs, under safe forms of their titles', async () => {
  const photos = [
    await app.dispatch(capture()),
    await app.dispatch(capture()),
    await app.dispatch(capture()),
  ];
  photos[2] = { ...photos[2], title: "Léa's #1: 50% a/b?" };
  shareSheet.cancels = true;
  await app.dispatch(sharePhotos(photos));

  const { urls, ...options } = shareSheet.opened.at(-1);
  expect(options).toEqual({ type: 'image/jpeg', failOnCancel: false });
  urls.forEach(url => expect(url).toMatch(/^file:\/\/\/[\w/.()%-]+\.jpg$/));
  const paths = urls.map(url => fileURLToPath(url));
  expect(paths.map(path => basename(path))).toEqual([
    'IMG 2027-01-05 09.14.07.jpg',
    'IMG 2027-01-05 09.14.07 (2).jpg',
    "Léa's _1. 50_ a_b_.jpg",
  ]);
  expect(readFileSync(paths[0]).equals(await app.device.files.read(photos[0].fileUri))).toBe(true);
  expect(app.problem()).toBeNull();

  await launch(app);
  await eventually(() => expect(() => readFileSync(paths[0])).toThrow('ENOENT'));
});

test('a share that fails says so', async () => {
  const photo = await app.dispatch(capture());
  await app.device.files.remove(photo.fileUri);
  await app.dispatch(sharePhotos([photo]));
  expect(app.problem().title).toBe('Sharing failed');
});
