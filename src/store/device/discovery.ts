import Zeroconf, { type Service } from 'react-native-zeroconf';
import type { Discovery } from '../camera/model/adapters';
import { createQueue, sleep } from '../lib/async';
import { clock } from './clock';

/** iOS finds only the types that Info.plist lists under NSBonjourServices. */
export const SERVICE_TYPES = ['http', 'axis-video', 'droidcamobs'];

const SCAN_MS = 2500;
const ANDROID_IMPLEMENTATION = 'DNSSD';

/** The native module runs one scan at a time, so types take turns, and so do callers. */
const inTurn = createQueue();

export const discovery: Discovery = {
  scan: (onFound, signal, onError) =>
    inTurn(async () => {
      const zeroconf = new Zeroconf();
      zeroconf.on('resolved', ({ name, addresses, port }: Service) => {
        const address = addresses?.find(candidate => /^\d+(\.\d+){3}$/.test(candidate));
        if (address && !signal.aborted) {
          onFound({ name, address, port });
        }
      });
      zeroconf.on('error', error => signal.aborted || onError(error));
      try {
        for (let turn = 0; !signal.aborted; turn++) {
          const type = SERVICE_TYPES[turn % SERVICE_TYPES.length]!;
          zeroconf.scan(type, 'tcp', 'local.', ANDROID_IMPLEMENTATION);
          await sleep(clock, SCAN_MS, signal);
          zeroconf.stop(ANDROID_IMPLEMENTATION);
        }
      } finally {
        zeroconf.removeDeviceListeners();
      }
    }),
};
