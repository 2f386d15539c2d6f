import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { scanChanged } from '../teaching/teachingSlice';
import type { Waiting } from './model/SheetSpotter';

export interface ScanState {
  waiting: Waiting;
  /** The sheet that was taken last: its photo, or why it has none. */
  last: { id: string } | { dropped: 'retaken' | 'failed' } | null;
}

const initialState: ScanState = { waiting: 'no-page', last: null };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanWaited(state, { payload }: PayloadAction<Waiting>) {
      state.waiting = payload;
    },
    takeChanged(state, { payload }: PayloadAction<ScanState['last']>) {
      state.last = payload;
    },
  },
  extraReducers: builder => builder.addCase(scanChanged, () => initialState),
  selectors: {
    selectLastTakeId: ({ last }) => (last && 'id' in last ? last.id : undefined),
    selectDropped: ({ last }) => (last && 'dropped' in last ? last.dropped : undefined),
  },
});

export const { scanWaited, takeChanged } = scanSlice.actions;

export const { selectDropped, selectLastTakeId } = scanSlice.selectors;
