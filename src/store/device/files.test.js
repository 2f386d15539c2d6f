import { readFileSync } from 'node:fs';
import { tabletDisk } from '../../../testing/doubles/fs';
import { files } from './files';

afterEach(() => tabletDisk.wipe());

test('bytes are written, moved into a new folder, and read back by path and by URL', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, i) => i);
  await files.write('tmp/a', bytes);
  await files.move('tmp/a', 'photos/a.jpg');
  expect([await files.list('tmp'), await files.list('photos')]).toEqual([[], ['a.jpg']]);
  expect(await files.read('photos/a.jpg')).toEqual(bytes);
  const { uri } = await files.openUri('photos/a.jpg');
  expect(readFileSync(new URL(uri)).equals(bytes)).toBe(true);
});

test('what is missing lists as empty and removes without complaint', async () => {
  expect(await files.list('photos')).toEqual([]);
  await expect(files.remove('photos/a.jpg')).resolves.toBeUndefined();
});
