import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { WirelessStreams } from './camera/wirelessStreams';
import type { reducer } from './createStore';
import type { StoredFormat } from './format/StoredFormat';
import type { Library } from './gallery/library';
import type { SaveQueue } from './gallery/SaveQueue';
import type { Device } from './model/adapters';
import type { FrameSlot } from './model/slot';

/** What thunks and listeners are given. */
export interface Services extends Device {
  format: StoredFormat;
  frames: FrameSlot;
  library: Library;
  saves: SaveQueue;
  streams: WirelessStreams;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;

/** What long-running work is given. It ends when `signal` aborts. */
export interface Task {
  dispatch: AppDispatch;
  getState(): RootState;
  extra: Services;
  signal: AbortSignal;
}
