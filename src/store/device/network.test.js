import { Buffer as LibraryBuffer } from 'buffer';
import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { server, testController } from '../../../testing/tablet';
import { network } from './network';

const { TcpSockets } = NativeModules;

function exchange({ port }, signal = testController().signal) {
  const pieces = [];
  const onData = bytes => pieces.push(bytes);
  return network
    .exchange({ host: '127.0.0.1', port, request: 'GET /a HTTP/1.1\r\n\r\n', onData, signal })
    .then(opened => ({ opened, received: Buffer.concat(pieces) }));
}

function onAndroid(version) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
  TcpSockets.wifiIsOn = true;
});

test('bytes arrive whole, and the socket leaves no listener behind', async () => {
  const sent = randomBytes(100_001);
  const { opened, received } = await exchange(await server(socket => socket.end(sent)));
  expect([opened, received.equals(sent)]).toEqual([true, true]);
  expect(DeviceEventEmitter.listenerCount('data')).toBe(0);
});

test("the library's own base64 decode is bypassed", async () => {
  const sent = randomBytes(999);
  const from = jest.spyOn(LibraryBuffer, 'from');
  await exchange(await server(socket => socket.end(sent)));
  const decodes = from.mock.calls.filter(([text]) => text === sent.toString('base64'));
  // In Jest the library's Buffer is Node's, so the one decode is the stand-in for the native one.
  expect(decodes).toHaveLength(1);
});

test('a closed port reports that nothing opened, and every connect has a timeout', async () => {
  const closed = await server();
  await closed.close();
  expect((await exchange(closed)).opened).toBe(false);
  expect(TcpSockets.connects).toEqual([
    { host: '127.0.0.1', port: closed.port, connectTimeout: 2000 },
  ]);
});

test('an abort during the connect still closes the socket, and sends nothing', async () => {
  const camera = await server(() => {});
  const controller = testController();
  const running = exchange(camera, controller.signal);
  controller.abort();
  await running;
  expect([TcpSockets.openCount(), camera.requests]).toEqual([0, []]);
});

test('Android asks for Wi-Fi, and does without when there is none', async () => {
  onAndroid(36);
  const camera = await server(socket => socket.end('hi'));
  await exchange(camera);
  TcpSockets.wifiIsOn = false;
  expect((await exchange(camera)).opened).toBe(true);
  expect(TcpSockets.connects.map(options => options.interface)).toEqual([
    'wifi',
    'wifi',
    undefined,
  ]);
});

test('local network access: unknowable on iOS, asked for from Android API 37', async () => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  expect(await network.requestAccess()).toBe('unknown');
  onAndroid(36);
  expect(await network.requestAccess()).toBe('granted');
  onAndroid(37);
  expect(await network.requestAccess()).toBe('denied');
  expect(request.mock.calls).toEqual([['android.permission.ACCESS_LOCAL_NETWORK']]);
});
