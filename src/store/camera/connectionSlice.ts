import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CameraAddress } from './model/address';
import type { CameraPause, CameraSource, Quality } from './model/cameras';
import type { StreamFailure } from './model/failure';

/** A camera from a list, or an address that was typed. */
export type ConnectTarget = CameraSource | ({ kind: 'address' } & CameraAddress);

export type ConnectFailure =
  StreamFailure | CameraPause | 'undecodable' | 'wired-failed' | 'camera-denied' | 'network-denied';

export interface CameraProblem {
  cause: ConnectFailure | 'lost';
  /** The camera's name, or the address that was typed. */
  subject: string;
  /** What to connect to again once the teacher has given a password. */
  locked?: ConnectTarget;
}

export interface ConnectionState {
  /** `lost`: the retries ran out. The camera is kept until it is left, for what is still on the screen. */
  status: 'idle' | 'connecting' | 'connected' | 'reconnecting' | 'lost';
  target: ConnectTarget | null;
  camera: CameraSource | null;
  /** While it lasts the status is `reconnecting`, and no retries are spent. */
  pause: CameraPause | null;
  frozen: boolean;
  /** Why it was lost. */
  loss?: 'password';
  fps: number;
  problem: CameraProblem | null;
}

const idle: ConnectionState = {
  status: 'idle',
  target: null,
  camera: null,
  pause: null,
  frozen: false,
  fps: 0,
  problem: null,
};

export function nameOf(target: ConnectTarget): string {
  if (target.kind !== 'address') {
    return target.name;
  }
  return target.port ? `${target.address}:${target.port}` : target.address;
}

const failed = (cause: CameraProblem['cause'], target: ConnectTarget): ConnectionState => ({
  ...idle,
  problem: { cause, subject: nameOf(target), ...(cause === 'password' && { locked: target }) },
});

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: idle,
  reducers: {
    connectRequested: (_state, { payload }: PayloadAction<ConnectTarget>): ConnectionState => ({
      ...idle,
      status: 'connecting',
      target: payload,
    }),
    connectFailed: (state, { payload }: PayloadAction<ConnectFailure>) =>
      state.target ? failed(payload, state.target) : state,
    connected(state, { payload }: PayloadAction<CameraSource>) {
      if (state.status === 'connecting' || state.status === 'reconnecting') {
        state.status = 'connected';
        state.target = null;
        state.camera = payload;
      }
    },
    frameRateMeasured(state, { payload }: PayloadAction<number>) {
      if (state.status === 'connected') {
        state.fps = payload;
      }
    },
    pauseChanged(state, { payload }: PayloadAction<CameraPause | null>) {
      if (state.status === 'connected' || state.status === 'reconnecting') {
        state.status = 'reconnecting';
        state.fps = 0;
        state.pause = payload;
      }
    },
    streamDropped(state) {
      state.pause = null;
      if (state.status === 'connected') {
        state.status = 'reconnecting';
        state.fps = 0;
      }
    },
    retriesRanOut(state, { payload }: PayloadAction<ConnectionState['loss']>) {
      if (state.status === 'reconnecting') {
        state.status = 'lost';
        state.loss = payload;
      }
    },
    retryRequested(state) {
      if (state.status === 'lost') {
        state.status = 'reconnecting';
      }
    },
    /** The stream restarts. A connected camera stays so meanwhile, and a time lapse goes on. */
    qualityChosen(state, { payload }: PayloadAction<Quality>) {
      if (state.camera?.kind === 'wired' && (state.camera.quality ?? 'smooth') !== payload) {
        state.camera.quality = payload;
        state.pause = null;
        state.status = state.status === 'lost' ? 'reconnecting' : state.status;
      }
    },
    freezeToggled(state) {
      if (state.status === 'connected' || state.status === 'reconnecting') {
        state.frozen = !state.frozen;
      }
    },
    /** The teacher cancelled, or left Live View. */
    cameraLeft: state =>
      state.status === 'lost' && state.camera ? failed(state.loss ?? 'lost', state.camera) : idle,
    problemDismissed(state) {
      state.problem = null;
    },
  },
});

export const { selectSlice: selectConnection } = connectionSlice;

export const {
  cameraLeft,
  connected,
  connectFailed,
  connectRequested,
  frameRateMeasured,
  freezeToggled,
  pauseChanged,
  problemDismissed,
  qualityChosen,
  retriesRanOut,
  retryRequested,
  streamDropped,
} = connectionSlice.actions;
