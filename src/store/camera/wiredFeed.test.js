import { usb } from '../../../testing/doubles/visionCamera';
import { settled } from '../../../testing/inFlight';
import { numberedJpeg } from '../../../testing/pixels';
import { launch, newDevice, setAppState } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { cameraLeft, connectRequested, freezeToggled, qualityChosen } from './connectionSlice';

const formats = [
  { width: 1600, height: 1200, fps: 30 },
  { width: 3264, height: 2448, fps: 15 },
];
const runsAt = width =>
  eventually(() => expect(usb).toMatchObject({ running: true, format: { width } }));

async function live(width, device) {
  usb.devices = [{ id: 'usb', localizedName: 'Doc cam', position: 'external', formats }];
  const app = await launch({ device });
  app.dispatch(connectRequested({ kind: 'wired', id: 'usb', name: 'Doc cam' }));
  await runsAt(width);
  usb.send(numberedJpeg(1));
  await app.shows(1);
  return app;
}

test('Sharp restarts the stream under a frozen page, and is remembered for the camera', async () => {
  const app = await live(1600, newDevice());
  app.dispatch(freezeToggled());
  app.dispatch(qualityChosen('smooth'));
  app.dispatch(qualityChosen('sharp'));
  await runsAt(3264);
  await app.clock.advance(5000);
  usb.send(numberedJpeg(2));
  await settled();
  expect(usb.sessionsMade).toBe(2);
  expect(app.connection()).toMatchObject({ status: 'connected', frozen: true });
  await app.shows(1);
  app.dispatch(freezeToggled());
  await app.shows(2);

  usb.running = false;
  const later = await live(3264, newDevice({ records: app.device.records }));
  expect(later.connection().camera.quality).toBe('sharp');
});

describe('a remembered Sharp that sends no picture', () => {
  let app;
  const relaunched = () => newDevice({ records: app.device.records });

  beforeEach(async () => {
    app = await live(1600, newDevice());
    app.dispatch(qualityChosen('sharp'));
    await runsAt(3264);
    usb.send(numberedJpeg(2));
    await app.shows(2);
    app.dispatch(cameraLeft());
    await settled();
    app.dispatch(connectRequested({ kind: 'wired', id: 'usb', name: 'Doc cam' }));
    await runsAt(3264);
  });

  async function fallsBack() {
    await app.clock.advance(9000);
    await runsAt(1600);
  }

  test('gives way to Smooth, which is told and remembered', async () => {
    await fallsBack();
    usb.send(numberedJpeg(3));
    await app.shows(3);
    expect(app.notices()).toEqual(['Sharp did not work']);
    app.dispatch(cameraLeft());
    await settled();
    expect((await live(1600, relaunched())).notices()).toEqual([]);
  });

  test('stays if the teacher was in another app meanwhile', async () => {
    ['background', 'active'].forEach(setAppState);
    await app.clock.advance(9000);
    expect([app.connection().problem?.cause, app.notices()]).toEqual(['wired-failed', []]);
    await live(3264, relaunched());
  });

  test('stays if Smooth sends none either', async () => {
    await fallsBack();
    await app.clock.advance(9000);
    expect([app.connection().problem.cause, app.notices()]).toEqual(['wired-failed', []]);
    await live(3264, relaunched());
  });
});

test('while frozen few frames are copied, all are counted, and Unfreeze waits for none', async () => {
  const app = await live(1600, newDevice());
  const stream = async (jpeg, count) => {
    usb.copies = 0;
    for (let i = 0; i < count; i++) {
      usb.send(jpeg);
      await settled();
      await app.clock.advance(50);
    }
    return usb.copies;
  };
  app.dispatch(freezeToggled());
  expect(await stream(numberedJpeg(2), 81)).toBe(21);
  expect(app.connection()).toMatchObject({ status: 'connected', fps: 20 });
  app.dispatch(freezeToggled());
  await app.shows(2);
  expect(await stream(numberedJpeg(3), 10)).toBe(9);
});
