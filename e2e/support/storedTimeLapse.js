import { labelShot, newAlbum } from '../../src/store/library/model/album';

/** Stores a completed time lapse of these `{ jpeg, width, height }`, and starts the app afresh. */
export async function storeTimeLapse(page, title, shots) {
  const start = Date.now() - 86_400_000;
  const album = { ...newAlbum({ intervalSec: 1, plannedShots: shots.length }, start), title };
  const photos = shots.map(({ jpeg, ...size }, n) => ({
    ...labelShot(album, n + 1, start + n * 1000),
    ...size,
    sizeBytes: jpeg.length,
    annotated: false,
  }));
  const records = [
    [`album/${album.id}`, { ...album, state: 'completed', shotCount: shots.length }],
    ...photos.map(photo => [`photo/${photo.id}`, photo]),
  ];
  const files = photos.flatMap(({ fileUri, thumbUri }, n) =>
    [fileUri, thumbUri].map(path => [path, Buffer.from(shots[n].jpeg).toString('base64')]),
  );

  // The app makes its database, and then makes way.
  await page.getByRole('tab').first().waitFor();
  const home = page.url();
  await page.goto(new URL('/preview/signed-in', home).href);
  await page.evaluate(
    async stored => {
      const root = await navigator.storage.getDirectory();
      for (const [path, base64] of stored.files) {
        const [folder, name] = path.split('/');
        const parent = await root.getDirectoryHandle(folder, { create: true });
        const stream = await (await parent.getFileHandle(name, { create: true })).createWritable();
        await stream.write(Uint8Array.fromBase64(base64));
        await stream.close();
      }
      const opening = indexedDB.open('doccam');
      await new Promise(resolve => (opening.onsuccess = resolve));
      const [table] = opening.result.objectStoreNames;
      const writing = opening.result.transaction(table, 'readwrite');
      for (const [key, value] of stored.records) {
        writing.objectStore(table).put(JSON.stringify(value), key);
      }
      await new Promise(resolve => (writing.oncomplete = resolve));
    },
    { files, records },
  );
  await page.goto(home);
}
