import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { forEachBoard, type BoardName } from '../lib/boards';
import { emptyHistory, record, redo, undo, type History } from './model/history';
import {
  eraseMarks,
  INK_COLORS,
  putMark,
  sameMarks,
  TEXT_SIZES,
  type Ink,
  type Mark,
  type MarkEdit,
  type TextMark,
} from './model/mark';

export interface Board {
  history: History;
  /** Text that is being typed. It enters the history, as one step, when typing ends. */
  typing: TextMark | null;
  /** What the last save had in it. `picture` is the frame's number in its slot. */
  saved: { marks: Mark[]; picture?: number; photoId?: string };
}

export interface MarksState extends Record<BoardName, Board> {
  ink: Ink;
  /** The highlighter has a colour of its own. This is whichever of the two is not in use. */
  otherColor: string;
  /** The camera whose page the live marks are on. */
  cameraId: string | null;
  /** A finger or a pen is making a mark. */
  marking: boolean;
}

const emptyBoard: Board = {
  history: emptyHistory,
  typing: null,
  saved: { marks: [] },
};

const initialState: MarksState = {
  ink: { tool: 'pen', color: INK_COLORS.Red, width: 4 },
  otherColor: INK_COLORS.Yellow,
  cameraId: null,
  marking: false,
  ...forEachBoard(() => emptyBoard),
};

/** The history once any typing has ended. */
const settle = ({ history, typing }: Board) =>
  typing ? record(history, putMark(history.present, typing)) : history;

const atRest = (history: History) => ({ history, typing: null });

function applyEdit(board: Board, edit: MarkEdit): Partial<Board> {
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
function applyInk(board: Board, change: Partial<Ink>): Board {
  const { typing } = board;
  if (!typing || (change.tool && change.tool !== 'text')) {
    return { ...board, ...atRest(settle(board)) };
  }
  const { color = typing.color, width = typing.width } = change;
  const size = (typing.size * TEXT_SIZES[width]) / TEXT_SIZES[typing.width];
  return { ...board, typing: { ...typing, color, width, size } };
}

/** Works on plain values, because the history compares marks by identity. */
const onBoard =
  <Payload>(change: (board: Board, payload: Payload) => Partial<Board>) =>
  (state: MarksState, { payload }: PayloadAction<Payload & { board: BoardName }>) => {
    const board = original(state)[payload.board];
    state[payload.board] = { ...board, ...change(board, payload) };
  };

/** Counts text that is still being typed. */
const selectSettled = createSelector((state: MarksState, board: BoardName) => state[board], settle);

export const marksSlice = createSlice({
  name: 'marks',
  initialState,
  reducers: {
    inkChosen(state, { payload }: PayloadAction<Partial<Ink>>): MarksState {
      const before = original(state);
      const { ink, otherColor } = before;
      const swaps = ((payload.tool ?? ink.tool) === 'highlighter') !== (ink.tool === 'highlighter');
      return {
        ...before,
        ...forEachBoard(board => applyInk(before[board], payload)),
        ink: { ...ink, color: swaps ? otherColor : ink.color, ...payload },
        otherColor: swaps ? ink.color : otherColor,
      };
    },
    /** Marks outlast a lost camera, for its return, but never go onto another's picture. */
    cameraShown(state, { payload: cameraId }: PayloadAction<string>) {
      if (cameraId !== state.cameraId) {
        state.cameraId = cameraId;
        state.live = emptyBoard;
      }
    },
    /** The marks that a photo was saved with. */
    marksOpened: onBoard<{ marks: Mark[] }>((_board, { marks }) => ({
      ...atRest({ ...emptyHistory, present: marks }),
      saved: { marks },
    })),
    markingChanged(state, { payload }: PayloadAction<boolean>) {
      state.marking = payload;
    },
    edited: onBoard<{ edit: MarkEdit }>((board, { edit }) => applyEdit(board, edit)),
    textTyped: onBoard<{ text: string }>((board, { text }) => ({
      typing: board.typing && { ...board.typing, text },
    })),
    typingEnded: onBoard(board => atRest(settle(board))),
    undone: onBoard(board => atRest(undo(settle(board)))),
    redone: onBoard(board => atRest(redo(settle(board)))),
    cleared: onBoard(board => atRest(record(settle(board), []))),
    marksMoved: onBoard<Pick<Board, 'history' | 'saved'>>((_board, { history, saved }) => ({
      ...atRest(history),
      saved,
    })),
    boardSaved: onBoard<Pick<Board, 'saved'>>((_board, { saved }) => ({ saved })),
    boardDiscarded: onBoard(() => emptyBoard),
  },
  selectors: {
    selectBoard: (state, board: BoardName) => state[board],
    selectIsMarking: (state, board: BoardName) => state.marking || state[board].typing !== null,
    selectMarksCamera: state => state.cameraId,
    selectHistory: selectSettled,
    selectMarks: (state, board: BoardName): Mark[] => selectSettled(state, board).present,
    selectMarksUnsaved(state, board: BoardName): boolean {
      const { present } = selectSettled(state, board);
      return present.length > 0 && !sameMarks(present, state[board].saved.marks);
    },
  },
});

export const {
  boardDiscarded,
  boardSaved,
  cameraShown,
  cleared,
  edited,
  inkChosen,
  marksMoved,
  markingChanged,
  marksOpened,
  redone,
  textTyped,
  typingEnded,
  undone,
} = marksSlice.actions;

export const {
  selectBoard,
  selectHistory,
  selectIsMarking,
  selectMarks,
  selectMarksCamera,
  selectMarksUnsaved,
} = marksSlice.selectors;
