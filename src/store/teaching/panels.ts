import { cleanSwitched, typingEnded } from '../board/boardSlice';
import type { AppThunk } from '../types';
import {
  annotatingChanged,
  panelChosen,
  presentingChanged,
  selectTeaching,
  type Panel,
} from './teachingSlice';

export const closePanel = (): AppThunk => (dispatch, getState) => {
  dispatch(typingEnded({ board: selectTeaching(getState()).showing }));
  dispatch(panelChosen(null));
};

export const togglePanel =
  (panel: Panel): AppThunk =>
  (dispatch, getState) => {
    dispatch(panelChosen(selectTeaching(getState()).panel === panel ? null : panel));
  };

export const present = (): AppThunk => dispatch => {
  dispatch(closePanel());
  dispatch(presentingChanged(true));
};

export const toggleAnnotating = (): AppThunk => (dispatch, getState) => {
  const { annotating, panel } = selectTeaching(getState());
  dispatch(closePanel());
  dispatch(annotatingChanged(!annotating || panel === 'corners'));
};

export const placeCorners = (): AppThunk => (dispatch, getState) => {
  dispatch(cleanSwitched({ board: selectTeaching(getState()).showing, clean: true }));
  dispatch(panelChosen('corners'));
};
