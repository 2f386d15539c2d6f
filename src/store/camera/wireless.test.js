import { mjpegPart } from '../../../preview/mjpegServer';
import { secrets } from '../../../testing/doubles/keychain';
import { RNZeroconf } from '../../../testing/doubles/zeroconf';
import { numberedJpeg } from '../../../testing/pixels';
import { STREAM_HEAD } from '../../../testing/rawServer';
import {
  allRecords,
  launch,
  server,
  testController,
  wirelessCamera,
} from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { selectWirelessCameras } from './cameraListSlice';
import { cameraLeft, connectRequested } from './connectionSlice';
import { forgetCamera, renameCamera } from './manage';
import { searchWirelessCameras } from './search';

const login = { user: 'miss', password: 's3cret' };
const CHALLENGE = 'HTTP/1.1 401 No\r\nWWW-Authenticate: Basic realm="x"\r\n\r\n';
const STREAM = Buffer.concat([Buffer.from(STREAM_HEAD), mjpegPart(numberedJpeg(1, 160, 96))]);
const redirectTo = location => `HTTP/1.1 302 Found\r\nLocation: ${location}\r\n\r\n`;
const at = ({ address, port }, more) => ({ kind: 'address', address, port, ...more });
const tries = camera => camera.requests.filter(request => request.includes('Authorization')).length;
const rows = app => selectWirelessCameras(app.getState());

async function lockedCamera(respond = () => STREAM) {
  const camera = await server((socket, path) => {
    const isLetIn = camera.requests.at(-1).includes(btoa(`miss:${camera.password}`));
    socket.write(isLetIn ? respond(path) : CHALLENGE);
  });
  return Object.assign(camera, { password: login.password });
}

async function failureOf(app, target) {
  app.dispatch(connectRequested(target));
  await app.clock.advance(1000);
  await app.reaches('idle');
  return app.connection().problem.cause;
}

test('a wrong password is sent once, and a right one is kept in the keychain alone', async () => {
  const [first, camera] = [await launch(), await lockedCamera()];
  const wrong = at(camera, { path: '/', login: { ...login, password: 'no' } });
  expect([await failureOf(first, wrong), tries(camera)]).toEqual(['password', 1]);
  await first.connect(at(camera, { login, path: '/video' }));
  await first.clock.advance(0);
  first.dispatch(cameraLeft());
  expect(JSON.stringify(await allRecords(first.device))).not.toMatch(/s3cret|miss/);

  const app = await launch(first);
  await app.connect(at(camera, { path: '/stream' }));
  expect(rows(app)).toHaveLength(1);
  app.dispatch(cameraLeft());
  await app.dispatch(forgetCamera(rows(app)[0]));
  expect([secrets.size, rows(await launch(app))]).toEqual([0, []]);
});

test('a password that is changed during a lesson is not tried in a loop', async () => {
  const [app, camera] = [await launch(), await lockedCamera()];
  await app.connect(at(camera, { login, path: '/video' }));
  camera.password = 'other';
  camera.sockets.forEach(socket => socket.destroy());
  await app.clock.advance(30_000);
  app.dispatch(searchWirelessCameras(testController().signal));
  await app.clock.advance(0);
  expect([app.connection().problem.cause, tries(camera)]).toEqual(['password', 2]);
});

test('redirects are followed, but not for ever, and the password stays with its own camera', async () => {
  const [app, open, other] = [await launch(), await wirelessCamera(), await lockedCamera()];
  const targets = {
    '/a/first': 'next?x=1',
    '/a/next?x=1': `http://127.0.0.1:${open.port}/stream`,
    '/loop': '/loop',
    '/away': `//127.0.0.1:${other.port}/stream`,
  };
  const camera = await lockedCamera(path => redirectTo(targets[path]));
  await app.connect(at(camera, { login, path: '/a/first' }));
  expect(app.connection().camera).toMatchObject({ port: camera.port, path: '/a/first' });
  expect(await failureOf(app, at(camera, { login, path: '/loop' }))).toBe('no-stream');
  expect(await failureOf(app, at(camera, { login, path: '/away' }))).toBe('redirected');
  expect([tries(open), tries(other)]).toEqual([0, 0]);
});

test.each([true, false])(
  'a snapshot camera is asked one request at a time (sized: %s)',
  async sized => {
    let mostAtOnce = 0;
    const camera = await server(socket => {
      const jpeg = numberedJpeg(camera.requests.length, 160, 96);
      mostAtOnce = Math.max(mostAtOnce, camera.sockets.size);
      socket.write(`HTTP/1.1 200 OK\r\nContent-Type: image/jpeg\r\n`);
      socket.write(sized ? `Content-Length: ${jpeg.length}\r\n\r\n` : '\r\n');
      socket[sized ? 'write' : 'end'](jpeg);
    });
    const app = await launch();
    await app.connect(at(camera, { path: '/shot.jpg' }));
    await app.clock.advance(1000);
    await app.shows(16);
    expect([app.connection().status, mostAtOnce]).toEqual(['connected', 1]);
  },
);

test('a camera whose password in the address changes stays one row, and another channel is another', async () => {
  const [app, camera] = [await launch(), await server(socket => socket.write(STREAM))];
  for (const path of ['/cam?n=1&pwd=a', '/cam?n=1&pwd=b', '/cam?n=2&pwd=b']) {
    await app.connect(at(camera, { path }));
    await app.clock.advance(10);
  }
  expect(rows(app).map(({ path }) => path)).toEqual(['/cam?n=2&pwd=b', '/cam?n=1&pwd=b']);
});

test('a password within the path makes no second row either', async () => {
  const [app, camera] = [await launch(), await server(socket => socket.write(STREAM))];
  for (const password of ['a_1', 'b']) {
    await app.connect(at(camera, { path: `/user=admin_password=${password}_channel=1` }));
  }
  expect(rows(app)).toHaveLength(1);
});

test('cameras that hang hold up the check of no other', async () => {
  const app = await launch();
  const cameras = await Promise.all(Array.from({ length: 7 }, () => wirelessCamera()));
  for (const camera of cameras) {
    await app.connect(camera.target);
    await app.clock.advance(10);
  }
  app.dispatch(cameraLeft());
  cameras.slice(1).forEach(camera => (camera.mode = 'silent'));
  app.dispatch(searchWirelessCameras(testController().signal));
  const answers = () => rows(app).map(({ id }) => app.getState().cameraList.answers[id]);
  await app.clock.advance(0);
  expect(answers()).toEqual([...Array(6).fill(undefined), true]);
  await app.clock.advance(4000);
  expect(answers()).toEqual([...Array(6).fill(false), true]);
});

test('a discovered camera keeps its new name when it moves', async () => {
  const places = [{ port: 0, paths: ['/stream'] }];
  let app = await launch({ places });
  for (const name of ['Lab', 'Room 4']) {
    const { port } = await wirelessCamera();
    RNZeroconf.announced.http = [{ name: 'Lab', port, addresses: ['127.0.0.1'] }];
    const searching = testController();
    app.dispatch(searchWirelessCameras(searching.signal));
    await eventually(() => expect(rows(app)).toMatchObject([{ name, port }]));
    searching.abort();
    await app.dispatch(renameCamera(rows(app)[0], 'Room 4'));
    app = await launch({ device: app.device, places });
  }
});
