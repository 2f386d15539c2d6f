// The app without its screens: the real store and native adapters, over doubles of the native edge.
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { StandIn, standInHosts } from '../preview/cloud/standIn';
import { FONT_FILES } from '../preview/fonts';
import { mjpegPart } from '../preview/mjpegServer';
import { cameraLeft, connectRequested } from '../src/store/camera/connectionSlice';
import { savePicture } from '../src/store/capture/capture';
import { createStore } from '../src/store/createStore';
import { createDevice } from '../src/store/device';
import { createCloud } from '../src/store/device/cloud';
import { launch as launchApp } from '../src/store/launch';
import { disposing, imageFromJpeg } from '../src/store/lib/images';
import { createFrameSlot } from '../src/store/lib/Slot';
import { selectPhotos } from '../src/store/library/librarySlice';
import { tabletDisk } from './doubles/fs';
import { secrets } from './doubles/keychain';
import { TabletXhr } from './doubles/networking';
import { signInSheet } from './doubles/signIn';
import { usb } from './doubles/visionCamera';
import { RNZeroconf } from './doubles/zeroconf';
import { numberedJpeg, Pixels } from './pixels';
import { serveRaw, STREAM_HEAD } from './rawServer';
import { breathe, eventually, FakeClock } from './time';

const provider = Skia.TypefaceFontProvider.Make();
const fontData = Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_FILES.dejavu)));
provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), 'dejavu');

export const fonts = { families: ['dejavu'], provider };

export const pixelsOf = image =>
  disposing(
    image.makeNonTextureImage(),
    copy => new Pixels(copy.encodeToBytes(ImageFormat.JPEG, 95)),
  );

const cleanups = [];

export function setAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('testAppState', state);
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) =>
    DeviceEventEmitter.addListener('testAppState', listener);
});

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
  await eventually(() => expect(NativeModules.TcpSockets.openCount()).toBe(0));
  await breathe();
  NativeModules.TcpSockets.connects.length = 0;
  RNZeroconf.announced = {};
  tabletDisk.wipe();
  usb.reset();
  secrets.clear();
  signInSheet.reset();
  TabletXhr.systemError = null;
  jest.restoreAllMocks();
});

/** Aborts when the test ends. */
export function testController() {
  const controller = new AbortController();
  cleanups.push(() => controller.abort());
  return controller;
}

export async function server(respond) {
  const raw = await serveRaw(respond);
  cleanups.push(raw.close);
  return { ...raw, address: '127.0.0.1' };
}

/** Sends frame 1 on connect, then only what the test sends. Set `mode` to make it misbehave. */
export async function wirelessCamera(streamPath = '/stream') {
  const camera = await server((socket, path) => {
    if (camera.mode === 'dead') {
      socket.destroy();
    } else if (path !== streamPath) {
      socket.end('HTTP/1.0 200 OK\r\nContent-Type: text/html\r\n\r\n<html>Hello</html>');
    } else if (camera.mode !== 'silent') {
      socket.write(STREAM_HEAD);
      socket.write(mjpegPart(numberedJpeg(1, 320, 180)));
    }
  });
  return Object.assign(camera, {
    mode: 'working',
    target: { kind: 'address', address: camera.address, port: camera.port, path: streamPath },
    send: n => camera.sockets.forEach(socket => socket.write(mjpegPart(numberedJpeg(n, 320, 180)))),
    drop: () => camera.sockets.forEach(socket => socket.destroy()),
  });
}

export async function standInCloud() {
  const cloud = await new StandIn().listen();
  cleanups.push(() => cloud.close());
  signInSheet.cloud = cloud;
  return cloud;
}

/** The providers are the stand-in, or not set up, whatever cloud.json says. */
export function newDevice({ cloud, records } = {}) {
  const clock = new FakeClock();
  const device = createDevice();
  return {
    ...device,
    clock,
    fonts,
    cloud: createCloud(standInHosts(cloud?.url), { ...device, clock }),
    records: records ?? device.records,
  };
}

/**
 * Pass the same `device` again to restart. The places to search are only the test's own.
 * With `opened: false` it returns before what is stored has been read.
 */
export async function launch({ device = newDevice(), places = [], opened = true } = {}) {
  const frames = createFrameSlot();
  const store = createStore(device, frames, places);
  cleanups.push(() => store.dispatch(cameraLeft()));
  const launching = store.dispatch(launchApp());
  const app = {
    ...store,
    device,
    frames,
    clock: device.clock,
    connection: () => store.getState().connection,
    photos: () => selectPhotos(store.getState()),
    notices: () => store.getState().notices.map(notice => notice.title),
    problem: () => store.getState().notices.at(-1) ?? null,
    read: async path => new Pixels(await device.files.read(path)),
    reaches: status => eventually(() => expect(app.connection().status).toBe(status)),
    shows: n => eventually(() => expect(pixelsOf(frames.shared.value).number).toBe(n)),
    async opened() {
      await launching;
      await eventually(() => {
        const { library, uploads } = store.getState();
        expect(uploads.status !== 'reading' || library.status === 'failed').toBe(true);
      });
    },
    async connect(target) {
      store.dispatch(connectRequested(target));
      await app.reaches('connected');
    },
  };
  if (opened) {
    await app.opened();
  }
  return app;
}

/** A photo of `numberedJpeg(n)`, saved as a capture is. */
export function savePhoto(app, n) {
  const value = imageFromJpeg(numberedJpeg(n, 160, 96));
  return app.dispatch(savePicture({ value, number: n, release: () => value.dispose() }, 'live'));
}

export const allRecords = async ({ records }) => records.getMany(await records.getAllKeys());
