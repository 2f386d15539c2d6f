import { readdirSync, readFileSync } from 'node:fs';
import * as fs from '../../../testing/doubles/fs';
import { shareSheet } from '../../../testing/doubles/share';
import { saveShots, videoOf } from '../../../testing/sending';
import { launch, savePhoto } from '../../../testing/tablet';
import { shareMadeFile, sharePhotos } from './share';

let app, photo, sheets;

beforeEach(async () => {
  app = await launch();
  photo = await savePhoto(app, 1);
  sheets = shareSheet.opened.length;
});

afterEach(() => jest.restoreAllMocks());

const told = () => JSON.stringify(app.getState().notices);

test('1,001 photos are refused with what to do instead, and 1,000 are shared', async () => {
  await app.dispatch(sharePhotos(Array(1001).fill(photo)));
  expect(app.notices()).toEqual(['Too many to share']);
  expect(told()).toMatch(/at most 1000 .* 1001.*Upload.*Video/);
  expect(shareSheet.opened).toHaveLength(sheets);

  await app.dispatch(sharePhotos(Array(1000).fill(photo)));
  expect(shareSheet.opened.at(-1).urls).toHaveLength(1000);
  expect(app.notices()).toEqual([]);
});

test('copies that would fill the disk are refused, but a few can leave a disk that is full', async () => {
  jest.spyOn(app.device.files, 'freeBytes').mockResolvedValue(photo.sizeBytes * 10);
  await app.dispatch(sharePhotos(Array(10).fill(photo)));
  expect(app.notices()).toEqual(['Not enough room to share']);
  expect(shareSheet.opened).toHaveLength(sheets);

  await app.dispatch(sharePhotos([photo, photo]));
  expect(shareSheet.opened.at(-1).urls).toHaveLength(2);
  expect(app.notices()).toEqual([]);
});

test('a made file is shared from a disk with no room for a copy', async () => {
  const file = await videoOf(app, (await saveShots(app, 1)).albumId);
  jest.spyOn(fs, 'copyFile').mockRejectedValue(new Error('No space left on device'));
  await app.dispatch(shareMadeFile(file));
  expect(readFileSync(new URL(shareSheet.opened.at(-1).urls[0]), 'utf8')).toBe('film');
  expect(await app.device.files.list('documents')).toEqual([]);
});

test('if one copy fails, the others are not left on the disk', async () => {
  jest.spyOn(fs, 'copyFile').mockRejectedValueOnce(new Error('No space left on device'));
  await app.dispatch(sharePhotos(Array(20).fill(photo)));
  expect(app.notices()).toEqual(['Sharing failed']);
  expect(readdirSync(`${fs.CachesDirectoryPath}/shared`)).toEqual([]);
});
