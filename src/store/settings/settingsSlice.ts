import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { logError } from '../lib/log';
import { parseJson } from '../lib/records';
import type { AppThunk } from '../types';
import { DEFAULTS, settingsFrom, type Settings } from './model/settings';

const KEY = 'settings';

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

export const { selectSlice: selectSettings } = settingsSlice;

export const recallSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { records }) => {
    const text = await records.getItem(KEY).catch(logError);
    dispatch(settingsChanged(settingsFrom(parseJson(text ?? null))));
  };

/** Holds at once. Rejects if it could not be stored for the next launch. */
export const changeSettings =
  (change: Partial<Settings>): AppThunk<Promise<void>> =>
  (dispatch, getState, { records }) => {
    dispatch(settingsChanged(change));
    return records.setItem(KEY, JSON.stringify(getState().settings));
  };
