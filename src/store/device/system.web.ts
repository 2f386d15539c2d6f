import type { System } from '../model/adapters';
import { appState } from './appState';

let lock: Promise<WakeLockSentinel | null> | null = null;

function keepAwake(awake: boolean): void {
  lock?.then(sentinel => sentinel?.release());
  lock = awake ? navigator.wakeLock.request('screen').catch(() => null) : null;
}

// A browser takes the lock back whenever the tab is hidden.
appState.onForeground(() => keepAwake(lock !== null));

export const system: System = { ...appState, keepAwake, openSettings: null };
