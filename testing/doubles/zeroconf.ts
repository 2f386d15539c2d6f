import { DeviceEventEmitter } from 'react-native';
import type { ImplType, Service } from 'react-native-zeroconf';

/** The native half of react-native-zeroconf: one scan at a time, of one type. */
export const RNZeroconf = {
  announced: {} as Record<string, Pick<Service, 'name' | 'addresses' | 'port'>[]>,
  scanning: null as { type: string; implementation?: ImplType } | null,

  scan(type: string, _protocol: string, _domain: string, implementation?: ImplType) {
    this.scanning = { type, implementation };
    this.announced[type]?.forEach(service =>
      DeviceEventEmitter.emit('RNZeroconfResolved', service),
    );
  },

  stop() {
    this.scanning = null;
  },
};
