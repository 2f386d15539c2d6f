import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PageSet } from '../library/model/album';
import type { Waiting } from './model/SheetSpotter';

export interface ScanState {
  /** Null unless a scan is on. The set is stored with its first page. */
  set: PageSet | null;
  waiting: Waiting;
  /** The photos that this scan has made. Its set may hold others too. */
  takenIds: string[];
  /** Why the last sheet is not in the set, if it is not. */
  dropped: 'retaken' | 'failed' | null;
  /** While the teacher places the corners. */
  paused: boolean;
}

const initialState: ScanState = {
  set: null,
  waiting: 'no-page',
  takenIds: [],
  dropped: null,
  paused: false,
};

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStarted: (_state, { payload: set }: PayloadAction<PageSet>) => ({ ...initialState, set }),
    scanWaited(state, { payload }: PayloadAction<Waiting>) {
      state.waiting = payload;
    },
    sheetSaved(state, { payload: id }: PayloadAction<string>) {
      state.takenIds.push(id);
      state.dropped = null;
    },
    sheetDropped(state, { payload }: PayloadAction<'retaken' | 'failed'>) {
      state.dropped = payload;
    },
    scanPaused(state, { payload }: PayloadAction<boolean>) {
      state.paused = payload;
    },
    scanEnded: () => initialState,
  },
});

export const { scanEnded, scanPaused, scanStarted, scanWaited, sheetDropped, sheetSaved } =
  scanSlice.actions;
