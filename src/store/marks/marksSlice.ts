import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { emptyHistory, record, redo, undo, type History } from '../model/marks/history';
import {
  eraseMarks,
  INK_COLORS,
  putMark,
  TEXT_SIZES,
  type Ink,
  type Mark,
  type MarkEdit,
  type TextMark,
} from '../model/marks/mark';

/** Live View's marks, and those on a copy of a photo. */
export type BoardName = 'live' | 'copy';

export interface Board {
  history: History;
  /** Text that is being typed. It enters the history, as one step, when typing ends. */
  typing: TextMark | null;
}

export interface MarksState extends Record<BoardName, Board> {
  ink: Ink;
}

const emptyBoard: Board = { history: emptyHistory, typing: null };

const initialState: MarksState = {
  ink: { tool: 'pen', color: INK_COLORS.Red, width: 4 },
  live: emptyBoard,
  copy: emptyBoard,
};

/** The history once any typing has ended. */
const settle = ({ history, typing }: Board) =>
  typing ? record(history, putMark(history.present, typing)) : history;

const atRest = (history: History): Board => ({ history, typing: null });

function applyEdit(board: Board, edit: MarkEdit): Board {
  const history = settle(board);
  if (edit.kind === 'type') {
    return { history, typing: edit.mark };
  }
  const marks =
    edit.kind === 'put'
      ? putMark(history.present, edit.mark)
      : eraseMarks(history.present, edit.ids);
  return atRest(record(history, marks));
}

/** A new colour or width restyles the text being typed; a new tool ends it. */
function applyInk(board: Board, from: Ink, change: Partial<Ink>): Board {
  const { typing } = board;
  if (!typing || (change.tool && change.tool !== 'text')) {
    return atRest(settle(board));
  }
  const growth = TEXT_SIZES[change.width ?? from.width] / TEXT_SIZES[from.width];
  const color = change.color ?? typing.color;
  return { ...board, typing: { ...typing, color, size: typing.size * growth } };
}

/** Works on plain values, because the history compares marks by identity. */
const onBoard =
  <Payload>(change: (board: Board, payload: Payload) => Board) =>
  (state: MarksState, { payload }: PayloadAction<Payload & { board: BoardName }>) => {
    state[payload.board] = change(original(state)![payload.board], payload);
  };

/** Counts text that is still being typed. */
const selectSettled = createSelector((state: MarksState, board: BoardName) => state[board], settle);

export const marksSlice = createSlice({
  name: 'marks',
  initialState,
  reducers: {
    inkChosen(state, { payload }: PayloadAction<Partial<Ink>>): MarksState {
      const { ink, live, copy } = original(state)!;
      return {
        ink: { ...ink, ...payload },
        live: applyInk(live, ink, payload),
        copy: applyInk(copy, ink, payload),
      };
    },
    edited: onBoard<{ edit: MarkEdit }>((board, { edit }) => applyEdit(board, edit)),
    textTyped: onBoard<{ text: string }>((board, { text }) => ({
      ...board,
      typing: board.typing && { ...board.typing, text },
    })),
    typingEnded: onBoard(board => atRest(settle(board))),
    undone: onBoard(board => atRest(undo(settle(board)))),
    redone: onBoard(board => atRest(redo(settle(board)))),
    cleared: onBoard(board => atRest(record(settle(board), []))),
    historyReplaced: onBoard<{ history: History }>((_board, { history }) => atRest(history)),
    boardDiscarded: onBoard(() => emptyBoard),
  },
  selectors: {
    selectHistory: selectSettled,
    selectMarks: (state, board: BoardName): Mark[] => selectSettled(state, board).present,
  },
});

export const {
  boardDiscarded,
  cleared,
  edited,
  historyReplaced,
  inkChosen,
  redone,
  textTyped,
  typingEnded,
  undone,
} = marksSlice.actions;

export const { selectHistory, selectMarks } = marksSlice.selectors;
