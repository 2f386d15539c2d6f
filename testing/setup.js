import fc from 'fast-check';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createTcpSockets } from './doubles/tcpSockets';
import { RNZeroconf } from './doubles/zeroconf';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270105), numRuns: 150 });

// These two libraries run as they ship, over doubles of their native halves.
NativeModules.TcpSockets = createTcpSockets((name, event) => DeviceEventEmitter.emit(name, event));
NativeModules.RNZeroconf = RNZeroconf;

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('./doubles/worklets'),
}));
