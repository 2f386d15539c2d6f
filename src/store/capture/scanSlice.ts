import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PageSet } from '../library/model/album';
import type { Waiting } from './model/SheetSpotter';

export interface ScanState {
  /** Null unless a scan is on. The set is stored with its first page. */
  set: PageSet | null;
  waiting: Waiting;
}

const initialState: ScanState = { set: null, waiting: 'no-page' };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStarted: (_state, { payload: set }: PayloadAction<PageSet>) => ({ ...initialState, set }),
    scanWaited(state, { payload }: PayloadAction<Waiting>) {
      state.waiting = payload;
    },
    scanEnded: () => initialState,
  },
});

export const { scanEnded, scanStarted, scanWaited } = scanSlice.actions;
