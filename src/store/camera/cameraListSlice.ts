import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { connected } from './connectionSlice';
import type { NetworkAccess } from './model/adapters';
import type { CameraSource, WiredCamera, WirelessCamera } from './model/cameras';

export interface CameraListState {
  /** Remembered and discovered cameras, by id. */
  known: Record<string, CameraSource>;
  /** The remembered ones have been read from storage. */
  recalled: boolean;
  /** Whether each wireless camera sent a picture when it was checked; absent until then. */
  answers: Record<string, boolean>;
  /** Null until the system has been asked. */
  plugged: WiredCamera[] | null;
  searching: boolean;
  /** Discovery has reported an error, and no service since. */
  discoveryFailed: boolean;
  networkAccess: NetworkAccess;
}

const initialState: CameraListState = {
  known: {},
  recalled: false,
  answers: {},
  plugged: null,
  searching: true,
  discoveryFailed: false,
  networkAccess: 'granted',
};

const selectRecentFirst = createSelector(
  (state: CameraListState) => state.known,
  known =>
    Object.values(known).sort((a, b) =>
      (b.lastConnectedAt ?? '').localeCompare(a.lastConnectedAt ?? ''),
    ),
);

export const cameraListSlice = createSlice({
  name: 'cameraList',
  initialState,
  reducers: {
    camerasRecalled(state, { payload }: PayloadAction<CameraSource[]>) {
      payload.forEach(camera => (state.known[camera.id] ??= camera));
      state.recalled = true;
    },
    pluggedListed(state, { payload }: PayloadAction<WiredCamera[]>) {
      state.plugged = payload;
    },
    searchStarted(state) {
      state.searching = true;
      state.discoveryFailed = false;
      state.answers = {};
    },
    discoveryReported(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.discoveryFailed = payload.failed;
    },
    searchSettled(state) {
      state.searching = false;
    },
    networkAccessLearned(state, { payload }: PayloadAction<NetworkAccess>) {
      state.networkAccess = payload;
    },
    cameraAnswered(state, { payload }: PayloadAction<WirelessCamera>) {
      state.known[payload.id] = { ...state.known[payload.id], ...payload };
      state.answers[payload.id] = true;
    },
    cameraSilent(state, { payload: id }: PayloadAction<string>) {
      state.answers[id] = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(connected, (state, { payload }) => {
      state.known[payload.id] = payload;
    }),
  selectors: {
    selectWirelessCameras: createSelector(selectRecentFirst, cameras =>
      cameras.filter(camera => camera.kind === 'wireless'),
    ),
    selectLastUsedKind: state =>
      selectRecentFirst(state).find(camera => camera.lastConnectedAt)?.kind,
  },
});

export const {
  cameraAnswered,
  cameraSilent,
  camerasRecalled,
  discoveryReported,
  networkAccessLearned,
  pluggedListed,
  searchSettled,
  searchStarted,
} = cameraListSlice.actions;

export const { selectLastUsedKind, selectWirelessCameras } = cameraListSlice.selectors;
