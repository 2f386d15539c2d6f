import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Colours } from './model/colours';

const initialState: { chosen: Colours } = { chosen: 'Natural' };

export const coloursSlice = createSlice({
  name: 'colours',
  initialState,
  reducers: {
    coloursChosen(state, { payload }: PayloadAction<Colours>) {
      state.chosen = payload;
    },
  },
  selectors: { selectColours: state => state.chosen },
});

export const { coloursChosen } = coloursSlice.actions;

export const { selectColours } = coloursSlice.selectors;
