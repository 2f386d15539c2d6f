import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { connected } from './connectionSlice';
import type { NetworkAccess } from './model/adapters';
import {
  identityOf,
  type CameraSource,
  type WiredCamera,
  type WirelessCamera,
} from './model/cameras';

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
    cameraChanged(state, { payload }: PayloadAction<CameraSource>) {
      state.known[payload.id] = payload;
    },
    cameraForgotten(state, { payload: id }: PayloadAction<string>) {
      delete state.known[id];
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
      cameras
        .filter(camera => camera.kind === 'wireless')
        // Earlier releases could store one camera twice.
        .filter(
          (camera, i, all) =>
            all.findIndex(other => identityOf(other) === identityOf(camera)) === i,
        ),
    ),
    /** Those that are plugged in, under the teacher's names. The last one used comes first. */
    selectWiredCameras: createSelector(
      (state: CameraListState) => state.plugged,
      selectRecentFirst,
      (plugged, known): WiredCamera[] => {
        const [last] = known.filter(camera => camera.kind === 'wired' && camera.lastConnectedAt);
        return (plugged ?? [])
          .map(
            camera => ({ ...camera, ...known.find(({ id }) => id === camera.id) }) as WiredCamera,
          )
          .sort((a, b) => Number(b.id === last?.id) - Number(a.id === last?.id));
      },
    ),
    selectLastUsedKind: state =>
      selectRecentFirst(state).find(camera => camera.lastConnectedAt)?.kind,
  },
});

export const {
  cameraAnswered,
  cameraChanged,
  cameraForgotten,
  cameraSilent,
  camerasRecalled,
  discoveryReported,
  networkAccessLearned,
  pluggedListed,
  searchSettled,
  searchStarted,
} = cameraListSlice.actions;

export const { selectLastUsedKind, selectWiredCameras, selectWirelessCameras } =
  cameraListSlice.selectors;
