import fc from 'fast-check';
import { mjpegPart } from '../../../preview/mjpegServer';
import { jpegOf, numberedJpeg, PAPER } from '../../../testing/pixels';
import { STREAM_HEAD } from '../../../testing/rawServer';
import { launch, server, wirelessCamera } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { capture } from '../teaching/capture';
import { codec } from '../device/codec';
import { connectRequested, freezeToggled } from './connectionSlice';
import { decodeFrame } from './model/decodeFrame';

const GOOD = numberedJpeg(9, 320, 180);
const markerAt = (jpeg, code) => Buffer.from(jpeg).indexOf(Buffer.from([0xff, code]));
const closedAt = (jpeg, length) => Uint8Array.from([...jpeg.subarray(0, length), 0xff, 0xd9]);
const dataStart = jpeg => markerAt(jpeg, 0xda) + 14;

const DAMAGED = [
  ['are of a kind that does not decode', GOOD.with(markerAt(GOOD, 0xc0) + 1, 0xc3)],
  ['are cut in half and closed', closedAt(GOOD, Math.floor((dataStart(GOOD) + GOOD.length) / 2))],
];

describe.each(DAMAGED)('frames that %s', (_how, damaged) => {
  async function sendFor(app, camera, ms) {
    for (let sent = 0; sent < ms; sent += 250) {
      const { offered } = app.frames;
      camera.sockets.forEach(socket => socket.write(mjpegPart(damaged)));
      await eventually(() => expect(app.frames.offered).toBeGreaterThan(offered));
      await app.clock.advance(250);
    }
  }

  async function live() {
    const [app, camera] = await Promise.all([launch(), wirelessCamera()]);
    await app.connect(camera.target);
    await app.shows(1);
    camera.mode = 'silent';
    return { app, camera };
  }

  test('are not shown or counted, and after 3 s are a stall', async () => {
    const { app, camera } = await live();
    await sendFor(app, camera, 2000);
    await app.shows(1);
    expect(app.connection()).toMatchObject({ status: 'connected', fps: 0 });
    await sendFor(app, camera, 1000);
    expect(app.connection().status).toBe('reconnecting');
    expect(await app.dispatch(capture())).toBeNull();
  });

  test('are found out while the page is frozen, too', async () => {
    const { app, camera } = await live();
    app.dispatch(freezeToggled());
    await sendFor(app, camera, 4000);
    expect(app.connection().status).toBe('reconnecting');
  });

  test('never count as connected, and are named as the cause', async () => {
    const [app, camera] = await Promise.all([
      launch(),
      server(socket => socket.write(STREAM_HEAD)),
    ]);
    app.dispatch(
      connectRequested({ kind: 'address', address: camera.address, port: camera.port, path: '/x' }),
    );
    await eventually(() => expect(camera.requests).toHaveLength(1));
    await sendFor(app, camera, 8750);
    expect(app.connection().status).toBe('connecting');
    await app.clock.advance(250);
    expect(app.connection().problem.cause).toBe('undecodable');
  });
});

describe('decoding a frame', () => {
  const decodes = async jpeg => {
    const image = await decodeFrame(jpeg, codec);
    image?.dispose();
    return image !== null;
  };
  const GREY = [128, 128, 128];
  const grain = (x, y) => [3, 5, 7].map(k => 160 + 90 * Math.sin(997 * x * k + 613 * y));
  const PICTURES = [
    jpegOf(160, 96, grain),
    jpegOf(157, 93, (x, y) => (y > 0.8 ? GREY : grain(x, y))),
    jpegOf(160, 96, (x, y) => (x < 0.2 && y < 0.2 ? GREY : PAPER)),
    jpegOf(160, 96, () => GREY),
  ];

  test('a picture that really is grey in a corner, or all over, is shown', async () => {
    expect(await Promise.all(PICTURES.map(decodes))).toEqual([true, true, true, true]);
  });

  test('a picture that is cut and closed is dropped, wherever the cut is', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...PICTURES),
        fc.integer({ min: 0, max: 90 }),
        async (jpeg, percent) => {
          const kept = Math.floor(((jpeg.length - dataStart(jpeg)) * percent) / 100);
          expect(await decodes(closedAt(jpeg, dataStart(jpeg) + kept))).toBe(false);
        },
      ),
      { numRuns: 60 },
    ));
});
