import { failEachStep, WAYS_TO_FAIL } from '../../../testing/eachFault';
import { settled } from '../../../testing/inFlight';
import { RED } from '../../../testing/pixels';
import { allRecords, launch, savePhoto, setAppState } from '../../../testing/tablet';
import { asTeacher, dot, put } from '../../../testing/teaching';
import { eventually } from '../../../testing/time';
import { photoTable } from '../library/disk';
import { deleteAlbum, deletePhotos, renamePhoto } from '../library/manage';
import { newSet } from '../library/model/album';
import { putInSet } from '../library/sets';
import { cleared } from './boardSlice';
import { openInGallery, readSource } from './open';
import { savePage } from './save';

/** One album with one page, which has been saved once with each of these marks. */
async function withPage(app, ...marks) {
  asTeacher(app);
  const set = newSet('Tickets', app.clock.now());
  const page = await savePhoto(app, 1);
  await app.dispatch(putInSet(set, [page.id]));
  const mark = id => app.editInGallery(page, on => app.draw(id, on));
  for (const id of marks) {
    await mark(id);
  }
  await settled();
  return Object.assign(app, { set, page, mark });
}

const filesOn = async ({ files }) =>
  (await Promise.all(['photos', 'thumbnails', 'originals', 'tmp'].map(files.list))).flat();

/** Restarts, checks that there is one whole page and no other form of it, and returns its marks. */
async function marksAfterRestart(device) {
  const app = asTeacher(await launch({ device }));
  await settled();
  const [page] = app.photos();
  expect([app.photos(), app.albums(), app.notices()]).toEqual([[page], [[page]], []]);
  const [marks] = await app.stored([page]);
  for (const path of [page.fileUri, page.thumbUri]) {
    const picture = await app.read(path);
    expect([picture.number, picture.is(RED, 0.5, 0.5)]).toEqual([1, marks !== '']);
  }
  expect(await filesOn(device)).toHaveLength(page.originalBytes ? 3 : 2);
  expect(await device.records.getAllKeys()).toHaveLength(page.originalBytes ? 4 : 3);
  return marks;
}

describe.each(WAYS_TO_FAIL)('a failure $when each step (the app dies: $dies)', how => {
  test.each([
    ['first', []],
    ['later', ['a']],
  ])("of a page's %s edit leaves one page, as she was told", async (_name, marks) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const [before, after] = [marks.join(''), `${marks.join('')}x`];
    const outcomes = await failEachStep(how, {
      prepare: app => withPage(app, ...marks),
      act: async app => (app.wasSaved = await app.mark('x')),
      async inspect(device, app) {
        const found = await marksAfterRestart(device);
        expect(app.notices()).toEqual(app.wasSaved ? [] : ['The page was not saved']);
        // An app that has died has told her nothing.
        expect(app.wasSaved ? [after] : [before, how.dies && after]).toContain(found);
        return found;
      },
    });
    expect([new Set(outcomes), outcomes.length > 8]).toEqual([new Set([before, after]), true]);
  });
});

test('a page that is edited many times keeps its title, and the files of its last form alone', async () => {
  const app = await withPage(await launch(), 'a');
  await app.dispatch(renamePhoto(app.page, 'Leaf'));
  for (const id of 'bcdef') {
    await app.mark(id);
  }
  await settled();
  expect(await filesOn(app.device)).toHaveLength(3);
  expect([app.photos()[0].title, await marksAfterRestart(app.device)]).toEqual(['Leaf', 'abcdef']);
});

test('deleting a marked album with its photos leaves no form of its pages', async () => {
  const app = await withPage(await launch(), 'a', 'b');
  await app.dispatch(deleteAlbum(app.set.id, true));
  expect([app.photos(), await filesOn(app.device)]).toEqual([[], []]);
  expect(Object.keys(await allRecords(app.device))).toEqual(['format']);
});

test('a page that is deleted while it is being saved stays deleted', async () => {
  const app = await withPage(await launch(), 'a');
  const board = await app.dispatch(openInGallery(app.page.id, true, new AbortController().signal));
  app.draw('b', board);
  await Promise.all([app.dispatch(savePage(board)), app.dispatch(deletePhotos([app.page]))]);
  await settled();
  expect([app.photos(), app.notices(), await filesOn(app.device)]).toEqual([[], [], []]);
});

test('300,000 points of ink are kept, in records that Android can read, and can be cleared', async () => {
  const app = await withPage(await launch());
  const line = Array.from({ length: 1000 }, (_, i) => ({ x: 0.3 + i / 2500, y: 0.5 }));
  await app.editInGallery(app.page, on => {
    for (let n = 0; n < 300; n++) {
      app.dispatch(put(on, { ...dot(`🐸${n}`), points: line }));
    }
  });
  const { edits } = await readSource(app.photos()[0], app.services);
  expect([edits.marks.length, edits.marks.at(-1).points.length]).toEqual([300, 1000]);
  const lengths = Object.values(await allRecords(app.device)).map(text => Buffer.byteLength(text));
  expect(Math.max(...lengths)).toBeLessThan(2_000_000);

  await app.editInGallery(app.page, board => app.dispatch(cleared({ board })));
  expect(await app.stored(app.photos())).toEqual(['']);
  await app.dispatch(deletePhotos(app.photos()));
  expect(Object.keys(await allRecords(app.device))).toHaveLength(2);
});

describe('a page whose finished picture', () => {
  const cutShort = ({ files }, { fileUri }) => files.write(fileUri, Uint8Array.of(0xff, 0xd8));

  test.each([
    ['is cut short', cutShort],
    ['is missing', ({ files }, { fileUri }) => files.remove(fileUri)],
    [
      'an earlier release found damaged',
      async (device, page) => {
        await cutShort(device, page);
        await photoTable.write(device.records, [{ ...page, damaged: true }]);
      },
    ],
  ])('%s is made again', async (_name, spoil) => {
    const app = await withPage(await launch(), 'a');
    await spoil(app.device, app.photos()[0]);
    expect(await marksAfterRestart(app.device)).toBe('a');
  });

  test('is missing from a large library is made again when the app first leaves the screen', async () => {
    const app = await withPage(await launch(), 'a');
    const { files, records } = app.device;
    const [page] = app.photos();
    const createdAt = new Date(app.clock.now() + 1000).toISOString();
    const later = Array.from({ length: 1000 }, (_, n) => {
      const [fileUri, thumbUri] = [`photos/z${n}.jpg`, `thumbnails/z${n}.jpg`];
      return { ...app.page, id: `z${n}`, createdAt, sizeBytes: 1, fileUri, thumbUri };
    });
    await photoTable.write(records, [...later, { ...page, revisedAt: undefined }]);
    for (const path of later.flatMap(({ fileUri, thumbUri }) => [fileUri, thumbUri])) {
      await files.write(path, Uint8Array.of(0));
    }
    await files.remove(page.fileUri);

    const list = jest.spyOn(files, 'list');
    const next = await launch(app);
    expect(list).not.toHaveBeenCalledWith('photos');
    setAppState('background');
    await eventually(async () =>
      expect((await next.read(next.photos().at(-1).fileUri)).is(RED, 0.5, 0.5)).toBe(true),
    );
  });
});

test('a page whose original is damaged is edited from its finished picture', async () => {
  const app = await withPage(await launch(), 'a');
  await app.device.files.write(`originals/${app.page.id}.jpg`, Uint8Array.of(0));
  await app.mark('b');
  await app.mark('c');
  expect(await marksAfterRestart(app.device)).toBe('bc');
});
