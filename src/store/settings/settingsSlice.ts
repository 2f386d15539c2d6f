import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isInRange } from '../lib/numbers';
import { parseJson } from '../lib/records';
import { INTERVAL_SECONDS, type StopCondition } from '../library/model/album';
import type { AppThunk } from '../types';

export const JPEG_QUALITY = { min: 60, max: 100 };

const KEY = 'settings';

export interface Settings {
  jpegQuality: number;
  defaultIntervalSec: number;
  defaultStop: StopCondition;
}

const DEFAULTS: Settings = { jpegQuality: 90, defaultIntervalSec: 10, defaultStop: 'count' };

function settingsFrom(stored: unknown): Settings {
  const { jpegQuality, defaultIntervalSec, defaultStop } = Object(stored);
  return {
    ...DEFAULTS,
    ...(isInRange(jpegQuality, JPEG_QUALITY) && { jpegQuality }),
    ...(isInRange(defaultIntervalSec, INTERVAL_SECONDS) && { defaultIntervalSec }),
    ...(defaultStop === 'duration' && { defaultStop }),
  };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULTS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

const { settingsChanged } = settingsSlice.actions;

export const recallSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { records }) => {
    const text = await records.getItem(KEY).catch(console.warn);
    dispatch(settingsChanged(settingsFrom(parseJson(text ?? null))));
  };

/** Holds at once. Rejects if it could not be stored for the next launch. */
export const changeSettings =
  (change: Partial<Settings>): AppThunk<Promise<void>> =>
  (dispatch, getState, { records }) => {
    dispatch(settingsChanged(change));
    return records.setItem(KEY, JSON.stringify(getState().settings));
  };
