import { weakMapMemoize } from '@reduxjs/toolkit';
import { sizeOf } from '../model/images';
import type { Mark } from '../model/marks/mark';
import { turnMark } from '../model/marks/turnMark';
import { orientedSize, type Orientation, type Turn } from '../model/orientation';
import type { AppThunk } from '../types';
import { marksTurned, selectHistory } from './marksSlice';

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
