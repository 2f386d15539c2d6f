import fc from 'fast-check';
import { tabletDisk } from '../../../testing/doubles/fs';
import { launch, wirelessCamera } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { cameraLeft, freezeToggled } from '../camera/connectionSlice';
import { beginLesson, endLesson } from './lessons';
import { selectLesson, selectLessonPages } from '../library/lessonSlice';
import { selectAlbumPhotos, selectSets } from '../library/librarySlice';
import { deleteAlbum, deletePhotos } from '../library/manage';
import { cleared, edited, selectMarks } from '../marks/marksSlice';
import { nextPage } from './nextPage';
import { bringUp, captureShown, goLive } from './pages';
import { readSource } from '../board/sources';

async function teaching(before) {
  const [app, camera] = await Promise.all([launch(before), wirelessCamera()]);
  await app.connect(camera.target);
  await app.shows(1);
  const services = app.dispatch((_dispatch, _getState, extra) => extra);
  const board = () => (app.getState().shownPage ? 'page' : 'live');
  const idsOf = marks => marks.map(({ id }) => id).join('');
  return Object.assign(app, {
    camera,
    pages: () => selectLessonPages(app.getState()),
    shown: () => idsOf(selectMarks(app.getState(), board())),
    /** Each page's marks, as they are stored. */
    stored: (photos = app.pages()) =>
      Promise.all(photos.map(async photo => idsOf((await readSource(photo, services)).marks))),
    draw(id) {
      const mark = { id, tool: 'pen', color: '#000000', size: 0.05, points: [{ x: 0.5, y: 0.5 }] };
      app.dispatch(edited({ board: board(), edit: { kind: 'put', mark } }));
    },
    async turn(...ids) {
      for (const id of ids) {
        app.draw(id);
        await app.dispatch(nextPage());
      }
    },
  });
}

test('Next page saves only what is unsaved, and is live and clear before the save ends', async () => {
  const app = await teaching();
  await app.dispatch(nextPage());
  expect(app.photos()).toEqual([]);

  app.dispatch(freezeToggled());
  app.draw('a');
  const seen = [];
  app.subscribe(() => seen.push([app.connection().frozen, app.shown(), app.photos().length]));
  await app.dispatch(nextPage());
  expect(seen).toContainEqual([false, '', 0]);

  app.draw('b');
  await app.dispatch(captureShown());
  await app.dispatch(nextPage());
  expect([await app.stored(), app.shown()]).toEqual([['a', 'b'], '']);
});

test('a frozen page that is captured as it grows is one page, and new working on it another', async () => {
  const app = await teaching();
  await app.dispatch(beginLesson('Fractions'));
  app.dispatch(freezeToggled());
  app.draw('a');
  const first = app.dispatch(captureShown());
  app.draw('b');
  await Promise.all([first, app.dispatch(captureShown())]);
  app.dispatch(cleared({ board: 'live' }));
  app.draw('c');
  await app.dispatch(captureShown());
  await app.turn('d');
  expect([await app.stored(), app.photos().length]).toEqual([['ab', 'cd'], 4]);
});

test("a page comes back with its marks, and its new photo takes the old one's place", async () => {
  const app = await teaching();
  await app.turn('a', 'b');
  const old = app.pages();
  app.draw('c');
  await app.dispatch(bringUp(old[0]));
  app.draw('x');
  await app.dispatch(bringUp(old[1]));
  expect(app.shown()).toBe('b');
  await app.dispatch(goLive());
  expect([await app.stored(), await app.stored(old), app.shown()]).toEqual([
    ['ax', 'b'],
    ['a', 'b'],
    'c',
  ]);
});

test('a page that cannot be saved comes back with its ink, and is not left until it is saved', async () => {
  const app = await teaching();
  await app.turn('a');
  const room = tabletDisk.freeSpace;
  tabletDisk.freeSpace = 0;
  await app.turn('b');
  await app.dispatch(bringUp(app.pages()[0]));
  expect([await app.dispatch(goLive()), app.shown(), app.notices()]).toEqual([
    false,
    'b',
    ['Storage full'],
  ]);

  tabletDisk.freeSpace = room;
  await app.dispatch(nextPage());
  expect([await app.stored(), app.shown()]).toEqual([['a', 'b'], '']);
});

test('a page that is up outlasts the camera, and its ink outlasts its photo', async () => {
  const app = await teaching();
  await app.turn('a');
  await app.dispatch(bringUp(app.pages()[0]));
  app.draw('x');
  app.camera.mode = 'dead';
  app.camera.drop();
  await app.clock.advance(30_000);
  await app.reaches('lost');
  await app.dispatch(deletePhotos(app.photos()));
  await app.dispatch(goLive());
  expect(await app.stored()).toEqual(['ax']);
});

test("Pages holds this lesson's pages and no others, through a restart, until the next day", async () => {
  const first = await teaching();
  await first.turn('a');
  first.dispatch(cameraLeft());
  await first.connect(first.camera.target);
  expect(first.pages()).toEqual([]);
  await first.turn('b');
  await first.dispatch(beginLesson('Fractions'));
  await first.turn('c');
  first.dispatch(cameraLeft());

  const app = await teaching(first);
  await app.turn('d');
  expect(await app.stored()).toEqual(['c', 'd']);
  app.clock.moveDate(24 * 3600_000);
  await app.turn('e');
  expect([await app.stored(), selectLesson(app.getState())]).toEqual([['e'], null]);
  expect(selectSets(app.getState())[0].photoIds).toHaveLength(2);
});

test('a lesson ends at midnight, or with its album, and an empty one leaves none', async () => {
  const app = await launch();
  const state = () => [selectLesson(app.getState()), selectSets(app.getState())];
  await app.dispatch(beginLesson('A'));
  await app.clock.advance(15 * 3600_000);
  await eventually(() => expect(state()).toEqual([null, []]));
  await app.dispatch(beginLesson('B'));
  await app.dispatch(deleteAlbum(state()[0].id, false));
  await app.dispatch(beginLesson('C'));
  await app.dispatch(endLesson());
  expect([state(), selectLesson((await launch(app)).getState())]).toEqual([[null, []], null]);
});

test('whatever is pressed, however quickly, and however full the disk gets, no ink is lost', async () => {
  const app = await teaching();
  const room = tabletDisk.freeSpace;
  let count = 0;
  const step = fc.tuple(
    fc.constantFrom('draw', 'draw', 'next', 'up', 'live', 'capture', 'freeze', 'disk'),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 14 }), async steps => {
      await app.dispatch(beginLesson('Any'));
      const [drawn, work] = [[], []];
      const ACTS = {
        draw: () => app.draw(drawn[drawn.push(`<${count++}>`) - 1]),
        next: () => app.dispatch(nextPage()),
        up: () => app.pages()[0] && app.dispatch(bringUp(app.pages()[0])),
        live: () => app.dispatch(goLive()),
        capture: () => app.dispatch(captureShown()),
        freeze: () => app.dispatch(freezeToggled()),
        disk: () => (tabletDisk.freeSpace = room - tabletDisk.freeSpace),
      };
      for (const [name, waits] of steps) {
        work.push(ACTS[name]());
        await (waits ? Promise.all(work) : null);
      }
      await Promise.all(work);
      tabletDisk.freeSpace = room;
      await app.dispatch(nextPage());
      const stored = (await app.stored()).join('');
      expect(drawn.filter(id => !stored.includes(id))).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('one sheet stays one page: brought up while frozen, tapped while it is saved, or saved late', async () => {
  const app = await teaching();
  await app.dispatch(beginLesson('Fractions'));
  app.dispatch(freezeToggled());
  app.draw('a');
  await app.dispatch(captureShown());
  await app.dispatch(bringUp(app.pages()[0]));
  const room = tabletDisk.freeSpace;
  tabletDisk.freeSpace = 0;
  await app.turn('b');
  tabletDisk.freeSpace = room;
  await app.dispatch(goLive());
  expect(await app.stored()).toEqual(['ab']);

  const [page] = app.pages();
  await app.dispatch(bringUp(page));
  app.draw('c');
  await Promise.all([app.dispatch(goLive()), app.dispatch(bringUp(page))]);
  app.draw('d');
  await app.dispatch(endLesson());
  await app.dispatch(goLive());
  const album = selectAlbumPhotos(app.getState(), selectSets(app.getState())[0].id);
  expect([await app.stored(album), app.pages()]).toEqual([['abcd'], []]);
});

test('while the camera is away, Next page saves the frozen page and leaves it in view', async () => {
  const app = await teaching();
  app.dispatch(freezeToggled());
  app.camera.mode = 'dead';
  app.camera.drop();
  await app.reaches('reconnecting');
  await app.turn('a');
  expect([await app.stored(), app.shown(), app.connection().frozen]).toEqual([['a'], 'a', true]);
});
