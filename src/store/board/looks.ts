import { createSelector } from '@reduxjs/toolkit';
import type { SkImage } from '@shopify/react-native-skia';
import { shallowEqual } from 'react-redux';
import { selectOrientation } from '../camera/orientationSlice';
import type { BoardName } from '../lib/boards';
import { logError } from '../lib/log';
import { AS_SENT, type Orientation } from '../lib/orientation';
import { selectBoard, selectMarks } from '../marks/marksSlice';
import { sameMarks } from '../marks/model/mark';
import type { Look } from '../paper/model/look';
import { sameCorners } from '../paper/model/placing';
import { selectCorners } from '../paper/pageSlice';
import type { AppThunk, RootState } from '../types';

const ORIENTATIONS: Record<BoardName, (state: RootState) => Orientation> = {
  live: selectOrientation,
  page: state => state.shownPage?.orientation ?? AS_SENT,
  copy: state => state.copy.savedLook.orientation,
};

export const selectLook = createSelector(
  (state: RootState, board: BoardName) => selectCorners(state, board),
  (state: RootState, board: BoardName) => ORIENTATIONS[board](state),
  (corners, orientation): Look => ({ corners, orientation }),
);

/** The look with the corners that the page has in this very frame, if it can be found there. */
export const foundAgain =
  (frame: SkImage, look: Look): AppThunk<Promise<Look>> =>
  async (_dispatch, _getState, { survey }) => {
    const page = await survey(frame, { corners: look.corners, placed: false }).catch(logError);
    return page ? { ...look, corners: page.corners } : look;
  };

/** Whether a photo's marks or look have been changed on a board, whatever they were changed to. */
export function selectIsEdited(state: RootState, board: BoardName, saved: Look): boolean {
  const { corners, orientation } = selectLook(state, board);
  return (
    !sameMarks(selectMarks(state, board), selectBoard(state, board).saved.marks) ||
    !sameCorners(corners, saved.corners) ||
    !shallowEqual(orientation, saved.orientation)
  );
}
