import { createSelector } from '@reduxjs/toolkit';
import type { SkImage } from '@shopify/react-native-skia';
import { selectOrientation } from '../camera/orientationSlice';
import type { BoardName } from '../lib/boards';
import { logError } from '../lib/log';
import type { Look } from '../page/model/look';
import { selectCorners, selectPage } from '../page/pageSlice';
import type { AppThunk, RootState } from '../types';

export const selectLook = createSelector(
  (state: RootState, board: BoardName) => selectCorners(state, board),
  (state: RootState, board: BoardName) =>
    board === 'live' ? selectOrientation(state) : state.copy.savedLook.orientation,
  (corners, orientation): Look => ({ corners, orientation }),
);

/** Live View's look for a frame that it has not shown, in which the page may have moved. */
export const lookFor =
  (frame: SkImage): AppThunk<Promise<Look>> =>
  async (_dispatch, getState, { survey }) => {
    const look = selectLook(getState(), 'live');
    const { clean, placed } = selectPage(getState(), 'live');
    const request = { corners: look.corners, placed: false };
    const page = clean && !placed && (await survey(frame, request).catch(logError));
    return page ? { ...look, corners: page.corners } : look;
  };
