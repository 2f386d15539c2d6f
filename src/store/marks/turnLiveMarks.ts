import { weakMapMemoize } from '@reduxjs/toolkit';
import { sizeOf } from '../lib/images';
import { orientedSize, type Orientation, type Turn } from '../lib/orientation';
import type { AppThunk } from '../types';
import { marksTurned, selectHistory } from './marksSlice';
import type { Mark } from './model/mark';
import { turnMark } from './model/turnMark';

/** Turns every step of the history with the picture, so that Undo and Redo stay true as well. */
export const turnLiveMarks =
  (turn: Turn, from: Orientation): AppThunk =>
  (dispatch, getState, { fonts, frames }) => {
    const picture = frames.hold();
    if (!picture) {
      return;
    }
    const size = orientedSize(sizeOf(picture.value), from);
    picture.release();
    // Once for each mark: the steps share their marks, and are compared by identity.
    const turnOne = weakMapMemoize((mark: Mark) => turnMark(mark, turn, size, fonts));
    const turnAll = (marks: Mark[]) => marks.map(mark => turnOne(mark));
    const { past, present, future } = selectHistory(getState(), 'live');
    const { saved } = getState().marks.live;
    dispatch(
      marksTurned({
        board: 'live',
        saved: { ...saved, marks: turnAll(saved.marks) },
        history: {
          past: past.map(turnAll),
          present: turnAll(present),
          future: future.map(turnAll),
        },
      }),
    );
  };
