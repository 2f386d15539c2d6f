import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import type { System } from '../lib/system';
import { appState } from './appState';
import { onNetworkChange } from './connectivity';
import { countedWakeLock } from './wakeLock';

export const system: System = {
  ...appState,
  onNetworkChange,
  keepAwake: countedWakeLock(awake => (awake ? activateKeepAwake() : deactivateKeepAwake())),
  openSettings: () => Linking.openSettings(),
};
