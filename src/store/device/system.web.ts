import { logError } from '../lib/log';
import type { System } from '../lib/system';
import { appState } from './appState';
import { onNetworkChange } from './connectivity';
import { countedWakeLock } from './wakeLock';

let lock: Promise<WakeLockSentinel | null> | null = null;

function setAwake(awake: boolean): void {
  lock?.then(sentinel => sentinel?.release()).catch(logError);
  lock = awake ? navigator.wakeLock.request('screen').catch(() => null) : null;
}

// A browser takes the lock back whenever the tab is hidden.
appState.onForeground(() => setAwake(lock !== null));

export const system: System = {
  ...appState,
  onNetworkChange,
  keepAwake: countedWakeLock(setAwake),
  openSettings: null,
};
