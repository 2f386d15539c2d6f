import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { WirelessStreams } from './camera/mjpeg/WirelessStreams';
import type { SaveQueue } from './capture/SaveQueue';
import type { reducer } from './createStore';
import type { Device } from './lib/adapters';
import type { FrameSlot } from './lib/Slot';
import type { StoredFormat } from './library/format/StoredFormat';
import type { Library } from './library/Library';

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
