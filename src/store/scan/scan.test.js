import { loadCanvasKit } from '../../../preview/canvasKit';
import { deskFilm } from '../../../preview/deskFilm';
import { mjpegPart } from '../../../preview/mjpegServer';
import { tabletDisk } from '../../../testing/doubles/fs';
import { faulty } from '../../../testing/faults';
import { BLUE } from '../../../testing/pixels';
import { launch, newDevice, wirelessCamera } from '../../../testing/tablet';
import { asTeacher } from '../../../testing/teaching';
import { eventually } from '../../../testing/time';
import { cleanSwitched, cornersPlaced, edited } from '../board/boardSlice';
import { readSource } from '../board/open';
import { selectLook } from '../board/selectors';
import { cameraLeft, freezeToggled } from '../camera/connectionSlice';
import { selectAlbumPhotos, selectSets } from '../library/librarySlice';
import { deleteAlbum } from '../library/manage';
import { markingChanged } from '../marks/inkSlice';
import { capture } from '../teaching/capture';
import { closePanel, placeCorners } from '../teaching/panels';
import { startTimeLapse } from '../timelapse/run';
import { finishScan, retake, selectLastTake, startScan } from './scan';
import { selectDropped } from './scanSlice';

let film;

beforeAll(async () => {
  film = deskFilm(await loadCanvasKit(), { size: { width: 800, height: 600 } });
});

const dot = { id: 'dot', tool: 'pen', color: '#000000', size: 0.05, points: [{ x: 0.5, y: 0.5 }] };

async function overDesk(device = newDevice()) {
  const [app, camera] = await Promise.all([launch({ device }), wirelessCamera()]);
  await app.connect(camera.target);
  return Object.assign(asTeacher(app), {
    camera,
    corners: () => selectLook(app.getState(), 'live').corners,
    retake: () => app.dispatch(retake(selectLastTake(app.getState())?.id ?? '')),
    clean: () => app.dispatch(cleanSwitched({ board: 'live', clean: true })),
    /** The camera sends this picture five times a second. */
    async watch(jpeg, ms = 1000) {
      for (let sent = 0; sent < ms; sent += 200) {
        camera.sockets.forEach(socket => socket.write(mjpegPart(jpeg)));
        await app.clock.advance(200);
      }
    },
  });
}

const isPage = ({ width, height }) => height > width;

test('nothing is surveyed while Clean page is off, or twice while the view is frozen', async () => {
  const device = newDevice();
  const survey = jest.spyOn(device, 'survey');
  const app = await overDesk(device);
  await app.watch(film.still(0));
  expect(survey).not.toHaveBeenCalled();

  app.dispatch(freezeToggled());
  app.clean();
  await app.watch(film.still(1));
  expect([survey.mock.calls.length, app.corners()[0].x]).toEqual([
    1,
    expect.closeTo(film.corners(0)[0].x, 1),
  ]);
});

test('the page holds still under a writing hand and under the pen, and then follows', async () => {
  const app = await overDesk();
  app.clean();
  await app.watch(film.still(0), 1400);
  const corners = app.corners();
  await app.watch(film.writing(0, 0), 600);
  await app.watch(film.writing(0, 1), 600);
  app.dispatch(markingChanged(true));
  await app.watch(film.still(1));
  expect(app.corners()).toBe(corners);

  app.dispatch(markingChanged(false));
  await app.watch(film.still(1));
  expect(app.corners()[0].x).toBeCloseTo(film.corners(1)[0].x, 1.6);
});

test("a time lapse's shots are cleaned, each by where the page is then, also while frozen", async () => {
  const app = await overDesk();
  app.clean();
  await app.watch(film.still(0), 1400);
  app.dispatch(freezeToggled());
  await app.watch(film.still(1), 200);
  await app.dispatch(startTimeLapse({ intervalSec: 1, plannedShots: 1 }));
  await eventually(() => expect(app.photos().map(isPage)).toEqual([true]));
  const shot = await app.read(app.photos()[0].fileUri);
  expect([shot.at(0.04, 0.04), shot.at(0.96, 0.96)].flat().every(value => value > 235)).toBe(true);
});

test("a scan leaves Live View's marks out, goes on after a lost camera, and ends with it", async () => {
  const app = await overDesk();
  app.dispatch(edited({ board: 'live', edit: { kind: 'put', mark: dot } }));
  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  app.camera.drop();
  await app.clock.advance(2000);
  await app.reaches('connected');
  await app.watch(film.still(0));
  await app.watch(film.still(1), 1400);
  await eventually(() =>
    expect(app.albums()).toMatchObject([[{ annotated: false }, { annotated: false }]]),
  );

  app.dispatch(cameraLeft());
  expect(app.getState().teaching.scan).toBeNull();
});

test('a scan with no page left, or whose album is deleted, leaves no album', async () => {
  const app = await overDesk();
  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  await app.retake();
  expect([await app.dispatch(finishScan()), app.albums(), app.photos()]).toEqual([null, [], []]);

  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  await eventually(() => expect(app.photos()).toHaveLength(1));
  await app.dispatch(deleteAlbum(app.getState().teaching.scan.id, false));
  await app.watch(film.still(1), 1400);
  expect([app.albums(), app.photos().length]).toEqual([[], 1]);
});

test.each(['before', 'after'])(
  "a kill %s any step of saving a scan's page leaves it whole and in its set, or leaves nothing",
  async when => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    for (let target = 1; ; target++) {
      tabletDisk.wipe();
      const device = newDevice();
      const fault = faulty(device, { target, when, dies: true });
      const dying = await overDesk(fault.device);
      dying.dispatch(startScan());
      await dying.watch(film.laying(0), 400);
      fault.armed = true;
      await dying.dispatch(capture());
      await fault.idle();

      const next = await launch({ device });
      const pages = selectSets(next.getState()).flatMap(({ id }) =>
        selectAlbumPhotos(next.getState(), id),
      );
      expect(pages).toEqual(next.photos());
      expect(pages.every(page => isPage(page) && page.originalBytes > 0)).toBe(true);
      expect(await device.files.list('originals')).toEqual(pages.map(({ id }) => `${id}.jpg`));
      if (fault.steps < target) {
        expect([pages.length, target > 8]).toEqual([1, true]);
        return;
      }
      dying.dispatch(cameraLeft());
    }
  },
  120_000,
);

test('after a sheet that could not be saved, Retake deletes no other, and the sheet is tried again', async () => {
  const app = await overDesk();
  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  await eventually(() => expect(app.photos()).toHaveLength(1));
  const room = tabletDisk.freeSpace;
  tabletDisk.freeSpace = 0;
  await app.watch(film.still(1), 1400);
  await app.dispatch(retake(app.photos()[0].id));
  expect([app.photos().length, selectDropped(app.getState())]).toEqual([1, 'failed']);

  tabletDisk.freeSpace = room;
  await app.watch(film.laying(1), 600);
  await app.watch(film.still(1), 1400);
  await eventually(() => expect(app.albums()[0]).toHaveLength(2));
});

test('placing the corners during a scan takes the sheet no second time', async () => {
  const app = await overDesk();
  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  app.dispatch(placeCorners());
  const placed = [film.inFrame(0, { x: 0.15, y: 0.15 }), ...film.corners(0).slice(1)];
  app.dispatch(cornersPlaced({ board: 'live', placed }));
  await app.watch(film.still(0));
  app.dispatch(closePanel());
  await app.watch(film.still(0), 3400);
  expect(app.photos()).toHaveLength(1);
});

test('a capture straight after the page has moved is cut to where it is now', async () => {
  const app = await overDesk();
  app.clean();
  await app.watch(film.still(0), 1400);
  await app.watch(film.still(1), 200);
  const { edits } = await readSource(await app.dispatch(capture()), app.services);
  expect(edits.look.corners[0].y).toBeCloseTo(film.corners(1)[0].y, 1.6);
});

test('text on the desk is cropped away with it, and comes back', async () => {
  const app = await overDesk();
  await app.watch(film.still(0), 200);
  const mark = {
    ...dot,
    tool: 'text',
    color: '#1463FF',
    text: 'B+',
    width: 4,
    at: { x: 0.02, y: 0.5 },
  };
  app.dispatch(edited({ board: 'live', edit: { kind: 'put', mark } }));
  const blue = async () =>
    (await app.read((await app.dispatch(capture())).fileUri)).count(BLUE, [0, 0.3, 0.3, 0.58]);
  app.clean();
  await app.watch(film.still(0));
  expect(await blue()).toBe(0);
  app.dispatch(cleanSwitched({ board: 'live', clean: false }));
  expect(await blue()).toBeGreaterThan(50);
});

describe('Retake drops the last take alone, once, when that', () => {
  test.each([
    [
      'was edited in Gallery',
      app => app.editInGallery(app.photos()[0], on => app.draw('x', on)),
      false,
    ],
    ['missed its album', () => {}, true],
  ])('%s', async (_name, afterwards, missesAlbum) => {
    const app = await overDesk();
    const shown = () => selectLastTake(app.getState());
    app.dispatch(startScan());
    await app.watch(film.still(0), 1400);
    const first = shown();
    if (missesAlbum) {
      jest.spyOn(app.services.library, 'changeAlbum').mockRejectedValueOnce(new Error('Locked'));
    }
    await app.watch(film.still(1), 1400);
    await afterwards(app);
    expect([app.photos().length, shown()]).toEqual([2, app.photos()[0]]);
    const { id } = shown();
    await Promise.all([retake(first.id), retake(id), retake(id)].map(app.dispatch));
    await app.retake();
    expect([app.photos(), app.albums()]).toEqual([[first], [[first]]]);
  });
});
