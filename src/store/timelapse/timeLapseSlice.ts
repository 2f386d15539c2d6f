import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cameraLeft, connectRequested, retriesRanOut } from '../camera/connectionSlice';
import type { TimeLapse, Ending, Interruption } from '../library/model/album';

export interface TimeLapseState {
  /** The running album, or the last one until the teacher dismisses the news of its end. */
  albumId: string | null;
  running: boolean;
  /** The first cause to end the run. It goes on `running` until its shots are saved. */
  ending: Ending | null;
  /** On the clock's `elapsed`. */
  nextShotAt: number;
  /** The ids of albums whose delete is under way. */
  deleting: string[];
}

const idle = { albumId: null, running: false, ending: null, nextShotAt: 0 };

const initialState: TimeLapseState = { ...idle, deleting: [] };

function end(state: TimeLapseState, ending: Ending): void {
  if (state.running) {
    state.ending ??= ending;
  }
}

const stop = (state: TimeLapseState) => end(state, { state: 'stopped' });

export const timeLapseSlice = createSlice({
  name: 'timeLapse',
  initialState,
  reducers: {
    runStarted: (state, { payload }: PayloadAction<TimeLapse>) => ({
      ...state,
      ...idle,
      albumId: payload.id,
      running: true,
    }),
    shotAwaited(state, { payload }: PayloadAction<number>) {
      state.nextShotAt = payload;
    },
    stopRequested: stop,
    runInterrupted: (state, { payload }: PayloadAction<Interruption>) =>
      end(state, { state: 'interrupted', interruption: payload }),
    runEnded: state => ({ ...state, ...idle, albumId: state.albumId }),
    endDismissed: state => (state.running ? state : { ...state, ...idle }),
    albumDeleteRequested(state, { payload }: PayloadAction<{ id: string; withPhotos: boolean }>) {
      state.deleting.push(payload.id);
    },
    albumDeleteEnded(state, { payload }: PayloadAction<string>) {
      state.deleting = state.deleting.filter(id => id !== payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cameraLeft, stop)
      .addCase(connectRequested, stop)
      .addCase(retriesRanOut, state =>
        end(state, { state: 'interrupted', interruption: 'camera-lost' }),
      ),
});

export const {
  albumDeleteEnded,
  albumDeleteRequested,
  endDismissed,
  runEnded,
  runInterrupted,
  runStarted,
  shotAwaited,
  stopRequested,
} = timeLapseSlice.actions;
