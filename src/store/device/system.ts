import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import type { System } from '../model/adapters';
import { countedWakeLock } from '../model/wakeLock';
import { appState } from './appState';
import { onNetworkChange } from './connectivity';

export const system: System = {
  ...appState,
  onNetworkChange,
  keepAwake: countedWakeLock(awake => (awake ? activateKeepAwake() : deactivateKeepAwake())),
  openSettings: () => Linking.openSettings(),
};
