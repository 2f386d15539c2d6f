import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { AS_SENT, turned, type Orientation, type Turn } from '../lib/orientation';
import type { RootState } from '../types';

/** By camera id. */
type Orientations = Record<string, Orientation>;

const initialState: Orientations = {};

export const orientationSlice = createSlice({
  name: 'orientations',
  initialState,
  reducers: {
    orientationsRecalled: (state, { payload }: PayloadAction<Orientations>) => ({
      ...payload,
      ...state,
    }),
    pictureTurned(state, { payload }: PayloadAction<{ cameraId: string; turn: Turn }>) {
      state[payload.cameraId] = turned(state[payload.cameraId] ?? AS_SENT, payload.turn);
    },
  },
});

export const { orientationsRecalled, pictureTurned } = orientationSlice.actions;

/** That of the camera in use. */
export const selectOrientation = ({ connection: { camera }, orientations }: RootState) =>
  (camera && orientations[camera.id]) ?? AS_SENT;
