import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { RNZeroconf } from '../../../testing/doubles/zeroconf';
import { discovery, SERVICE_TYPES } from './discovery';

test('cycles through the types, reports IPv4 addresses, and stops', async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  RNZeroconf.announced = {
    http: [{ name: 'Six', addresses: ['fe80::1'], port: 80 }],
    'axis-video': [{ name: 'Axis', addresses: ['fe80::2', '127.0.0.2'], port: 80 }],
    droidcamobs: [{ name: 'Phone', addresses: ['127.0.0.3'], port: 4747 }],
  };
  const found = [];
  const controller = new AbortController();
  const scanning = discovery.scan(service => found.push(service), controller.signal);
  await jest.advanceTimersByTimeAsync(7500);
  expect(found).toEqual([
    { name: 'Axis', address: '127.0.0.2', port: 80 },
    { name: 'Phone', address: '127.0.0.3', port: 4747 },
  ]);
  expect(RNZeroconf.scanning).toEqual({ type: 'http', implementation: 'DNSSD' });

  controller.abort();
  await scanning;
  expect(RNZeroconf.scanning).toBeNull();
  expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
});

test('iOS is told of every type that is scanned', () => {
  const plist = readFileSync('ios/DocCam/Info.plist', 'utf8');
  expect(plist.match(/(?<=<string>_)[\w-]+(?=\._tcp)/g)).toEqual(SERVICE_TYPES);
});
