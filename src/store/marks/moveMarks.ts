import { weakMapMemoize } from '@reduxjs/toolkit';
import type { BoardName } from '../lib/boards';
import type { PictureChange } from '../lib/geometry';
import type { AppThunk } from '../types';
import { marksMoved, selectBoard, selectHistory } from './marksSlice';
import { kindOf } from './model/kinds';
import type { Mark } from './model/mark';

/** Moves every step of the history with the picture, so that Undo and Redo stay true as well. */
export const moveMarks =
  (board: BoardName, change: PictureChange): AppThunk =>
  (dispatch, getState, { fonts }) => {
    // Once for each mark: the steps share their marks, and are compared by identity.
    const moveOne = weakMapMemoize((mark: Mark) => kindOf(mark).transform(mark, change, fonts));
    const moveAll = (marks: Mark[]) => marks.map(mark => moveOne(mark));
    const { past, present, future } = selectHistory(getState(), board);
    const { saved } = selectBoard(getState(), board);
    dispatch(
      marksMoved({
        board,
        saved: { ...saved, marks: moveAll(saved.marks) },
        history: {
          past: past.map(moveAll),
          present: moveAll(present),
          future: future.map(moveAll),
        },
      }),
    );
  };
