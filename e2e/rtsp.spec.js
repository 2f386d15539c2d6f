// GStreamer's RTSP server, and the codec page that tablets run too.
import { Pixels } from '../testing/pixels';
import { RTSP_LOGIN, serveRtsp } from '../testing/rtspServer';
import { beforeCodec } from './support/beforeCodec';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  serve: async ({ browserName: _ }, provide) => {
    const servers = [];
    await provide(async options => {
      servers.push(await serveRtsp(options));
      return servers.at(-1);
    });
    await Promise.all(servers.map(server => server.close()));
  },
});

const [RED, BLUE, WHITE] = [
  [255, 0, 0],
  [0, 0, 255],
  [255, 255, 255],
];

/** Two spots of three will do, since the ball may be on one. */
const showsCard = picture =>
  [0.02, 0.5, 0.99].every(y => picture.is(RED, 0.1, y)) &&
  [0.1, 0.5, 0.9].filter(y => picture.is(BLUE, 0.6, y)).length >= 2;

/** How much of the ball is in each cell of a grid. */
const ballIn = picture =>
  Array.from({ length: 49 }, (_, i) => {
    const [left, top] = [0.28 + (i % 7) / 10, 0.15 + Math.floor(i / 7) / 10];
    return picture.count(WHITE, [left, top, left + 0.1, top + 0.1]);
  }).join();

async function expectLive(teacher) {
  await expect(teacher.get('status', 'Connected')).toBeVisible();
  await teacher.expectToSee(showsCard).toBe(true);
  const before = ballIn(await teacher.sees());
  await teacher.expectToSee(ballIn).not.toBe(before);
}

async function expectShownAndCaptured(teacher) {
  await expectLive(teacher);
  const photo = await teacher.capture();
  // H.264 codes 368 rows for these 360.
  expect([photo.width, photo.height, showsCard(photo)]).toEqual([640, 360, true]);
}

const codecPages = page => page.locator('iframe[title=Codec]');

test('H.264 is found from an address and a port, and its page goes with the camera', async ({
  teacher,
  page,
  serve,
}) => {
  await teacher.connect(await serve());
  await expectShownAndCaptured(teacher);
  await expect(codecPages(page)).toHaveCount(1);
  await teacher.press('Cameras');
  await expect(codecPages(page)).toHaveCount(0);
});

test('JPEG is shown and captured, with no codec page', async ({ teacher, page, serve }) => {
  await teacher.enterAddress(`rtsp://127.0.0.1:${(await serve()).port}/jpeg`);
  await expectShownAndCaptured(teacher);
  await expect(codecPages(page)).toHaveCount(0);
});

test('H.264 behind a Digest password asks for it', async ({ teacher, page, serve }) => {
  await teacher.enterAddress(`rtsp://127.0.0.1:${(await serve({ auth: 'digest' })).port}/live`);
  await teacher.fill({ 'User name': RTSP_LOGIN.user });
  await page.getByLabel('Password', { exact: true }).fill(RTSP_LOGIN.password);
  await teacher.confirm('Connect');
  await expectShownAndCaptured(teacher);
});

test('JPEG behind a Basic password takes it from the address', async ({ teacher, serve }) => {
  const { port } = await serve({ auth: 'basic' });
  await teacher.enterAddress(
    `rtsp://${RTSP_LOGIN.user}:${RTSP_LOGIN.password}@127.0.0.1:${port}/jpeg`,
  );
  await expectShownAndCaptured(teacher);
});

test('H.264 can be frozen, and taken as a time lapse', async ({ teacher, page, serve }) => {
  await teacher.connect(await serve());
  await expectLive(teacher);
  await teacher.press('Freeze');
  await expect(teacher.get('status', 'Frozen')).toBeVisible();
  const frozen = ballIn(await teacher.sees());
  await page.waitForTimeout(1500);
  expect(ballIn(await teacher.sees())).toBe(frozen);
  await teacher.press('Unfreeze');
  await expectLive(teacher);

  await teacher.startTimeLapse(2, 2);
  await expect(teacher.timeLapse).toContainText('2 of 2 shots taken, 0 skipped');
  const names = await teacher.stored('photos');
  const shots = await Promise.all(
    names.map(async name => new Pixels(await teacher.readPhoto(name))),
  );
  expect(shots.map(showsCard)).toEqual([true, true]);
  expect(ballIn(shots[0])).not.toBe(ballIn(shots[1]));
});

test('H.264 comes back after the server restarts', async ({ teacher, serve }) => {
  const server = await serve();
  await teacher.connect(server);
  await server.close();
  await expect(teacher.get('status', 'Reconnecting')).toBeVisible();
  await serve({ port: server.port });
  await expectLive(teacher);
});

test('a codec page that is removed, or stops answering, is replaced', async ({
  teacher,
  page,
  serve,
}) => {
  await teacher.connect(await serve());
  for (const kill of [frame => frame.remove(), frame => (frame.srcdoc = '')]) {
    const killed = await codecPages(page).elementHandle();
    await killed.evaluate(kill);
    await expect.poll(() => killed.evaluate(frame => frame.isConnected)).toBe(false);
    await expectLive(teacher);
    await expect(codecPages(page)).toHaveCount(1);
  }
});

test('H.264 is shown by a web view that has no workers', async ({ teacher, page, serve }) => {
  await beforeCodec(page, 'delete window.Worker');
  await teacher.connect(await serve());
  await expectLive(teacher);
});

test('without a decoder, the app says so', async ({ teacher, page, serve }) => {
  await beforeCodec(page, 'delete window.VideoDecoder');
  await teacher.enterAddress(`rtsp://127.0.0.1:${(await serve()).port}/live`);
  await expect(page.getByRole('alert')).toContainText(
    /This tablet cannot show the camera.s H\.264/,
  );
});
