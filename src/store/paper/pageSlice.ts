import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { forEachBoard, type BoardName } from '../lib/boards';
import type { Corners } from './model/corners';
import type { Light } from './model/light';
import { CornersSchema } from './model/placing';

/** What the teacher has chosen. It is remembered for each camera. */
export const CleaningSchema = v.object({
  clean: v.boolean(),
  /** Corners that were placed by hand. */
  placed: v.nullable(CornersSchema),
});

export type Cleaning = v.InferOutput<typeof CleaningSchema>;

export const NOT_CLEANING: Cleaning = { clean: false, placed: null };

export interface PageState extends Cleaning {
  /** Where the page has been found. Undefined until it has been looked for. */
  found?: Corners | null;
  /** While no page is in sight, where the last one was. */
  lost: Corners | null;
  light: Light | null;
}

const unseen = ({ clean, placed }: Cleaning): PageState => ({
  clean,
  placed,
  lost: null,
  light: null,
});

const initialState = forEachBoard(() => unseen(NOT_CLEANING));

/** Works on plain values, so that corners keep their identity. */
const onPage =
  <Payload>(change: (page: PageState, payload: Payload) => PageState) =>
  (state: typeof initialState, { payload }: PayloadAction<Payload & { board: BoardName }>) => {
    state[payload.board] = change(original(state)[payload.board], payload);
  };

export const pageSlice = createSlice({
  name: 'page',
  initialState,
  reducers: {
    /** The board has another camera or photo now. */
    pageOpened: onPage<Cleaning>((_page, cleaning) => unseen(cleaning)),
    cleanSwitched: onPage<{ clean: boolean }>((page, { clean }) =>
      clean === page.clean ? page : unseen({ ...page, clean }),
    ),
    /** Null goes back to finding them. */
    cornersPlaced: onPage<{ placed: Corners | null }>((page, { placed }) =>
      page.clean && placed === page.placed ? page : unseen({ clean: true, placed }),
    ),
    pageSeen: onPage<{ found: Corners | null; light: Light | null }>((page, { found, light }) => ({
      ...page,
      found,
      light,
      lost: found ? null : (page.found ?? page.lost),
    })),
  },
  selectors: {
    selectPage: (state, board: BoardName) => state[board],
    selectIsFinding: (state, board: BoardName) => state[board].clean && !state[board].placed,
    /** Null while the whole frame is shown. */
    selectCorners(state, board: BoardName): Corners | null {
      const { clean, placed, found } = state[board];
      return clean ? (placed ?? found ?? null) : null;
    },
  },
});

export const { cleanSwitched, cornersPlaced, pageOpened, pageSeen } = pageSlice.actions;

export const { selectCorners, selectIsFinding, selectPage } = pageSlice.selectors;
