import { loadCanvasKit } from '../../../preview/canvasKit';
import { deskFilm } from '../../../preview/deskFilm';
import { mjpegPart } from '../../../preview/mjpegServer';
import { tabletDisk } from '../../../testing/doubles/fs';
import { faulty } from '../../../testing/faults';
import { launch, newDevice, wirelessCamera } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { cameraLeft, freezeToggled } from '../camera/connectionSlice';
import { selectAlbumPhotos, selectSets } from '../library/librarySlice';
import { deleteAlbum } from '../library/manage';
import { edited, markingChanged } from '../marks/marksSlice';
import { cleanSwitched, selectCorners } from '../page/pageSlice';
import { startTimeLapse } from '../timelapse/run';
import { capture } from './capture';
import { finishScan, retake, startScan } from './scan';

let film;

beforeAll(async () => {
  film = deskFilm(await loadCanvasKit(), { size: { width: 800, height: 600 } });
});

const dot = { id: 'dot', tool: 'pen', color: '#000000', size: 0.05, points: [{ x: 0.5, y: 0.5 }] };

async function overDesk(device = newDevice()) {
  const [app, camera] = await Promise.all([launch({ device }), wirelessCamera()]);
  await app.connect(camera.target);
  return Object.assign(app, {
    camera,
    corners: () => selectCorners(app.getState(), 'live'),
    pages: () => selectSets(app.getState()).map(({ id }) => selectAlbumPhotos(app.getState(), id)),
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
    expect(app.pages()).toMatchObject([[{ annotated: false }, { annotated: false }]]),
  );

  app.dispatch(cameraLeft());
  expect(app.getState().scan.set).toBeNull();
});

test('a scan with no page left, or whose album is deleted, leaves no album', async () => {
  const app = await overDesk();
  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  await app.dispatch(retake());
  expect([await app.dispatch(finishScan()), app.pages(), app.photos()]).toEqual([null, [], []]);

  app.dispatch(startScan());
  await app.watch(film.still(0), 1400);
  await eventually(() => expect(app.photos()).toHaveLength(1));
  await app.dispatch(deleteAlbum(app.getState().scan.set.id, false));
  await app.watch(film.still(1), 1400);
  expect([app.pages(), app.photos().length]).toEqual([[], 1]);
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
