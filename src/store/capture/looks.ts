import { createSelector } from '@reduxjs/toolkit';
import type { SkImage } from '@shopify/react-native-skia';
import { selectOrientation } from '../camera/orientationSlice';
import type { BoardName } from '../lib/boards';
import { logError } from '../lib/log';
import type { Look } from '../page/model/look';
import { selectCorners } from '../page/pageSlice';
import type { AppThunk, RootState } from '../types';

export const selectLook = createSelector(
  (state: RootState, board: BoardName) => selectCorners(state, board),
  (state: RootState, board: BoardName) =>
    board === 'live' ? selectOrientation(state) : state.copy.savedLook.orientation,
  (corners, orientation): Look => ({ corners, orientation }),
);

/** The look with the corners that the page has in this very frame, if it can be found there. */
export const foundAgain =
  (frame: SkImage, look: Look): AppThunk<Promise<Look>> =>
  async (_dispatch, _getState, { survey }) => {
    const page = await survey(frame, { corners: look.corners, placed: false }).catch(logError);
    return page ? { ...look, corners: page.corners } : look;
  };
