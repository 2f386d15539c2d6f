import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INK_COLORS, type Ink } from './model/mark';

export interface InkState {
  inHand: Ink;
  /** The highlighter has a colour of its own. This is whichever of the two is not in use. */
  otherColor: string;
  /** A finger or a pen is making a mark. */
  marking: boolean;
}

const initialState: InkState = {
  inHand: { tool: 'pen', color: INK_COLORS.Red, width: 4 },
  otherColor: INK_COLORS.Yellow,
  marking: false,
};

export const inkSlice = createSlice({
  name: 'ink',
  initialState,
  reducers: {
    inkChosen(state, { payload }: PayloadAction<Partial<Ink>>) {
      const { tool, color } = state.inHand;
      if (((payload.tool ?? tool) === 'highlighter') !== (tool === 'highlighter')) {
        [state.inHand.color, state.otherColor] = [state.otherColor, color];
      }
      Object.assign(state.inHand, payload);
    },
    markingChanged(state, { payload }: PayloadAction<boolean>) {
      state.marking = payload;
    },
  },
});

export const { inkChosen, markingChanged } = inkSlice.actions;

export const { selectSlice: selectInk } = inkSlice;
