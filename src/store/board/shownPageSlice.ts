import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { turned, type Orientation, type Turn } from '../lib/orientation';
import type { PageSet } from '../library/model/album';
import type { Look } from '../paper/model/look';

/** The earlier page that Live View shows in place of the camera's picture. */
export interface ShownPage {
  /** Null if no photo has it: its save failed, or its photo has been deleted. */
  photoId: string | null;
  /** The photo whose place a new one would take. */
  replacesId?: string;
  /** The lesson or the scan that it is a page of, even if that has ended since. */
  set: PageSet | null;
  savedLook: Look;
  orientation: Orientation;
}

export const shownPageSlice = createSlice({
  name: 'shownPage',
  initialState: null as ShownPage | null,
  reducers: {
    pageBroughtUp: (_state, { payload }: PayloadAction<Omit<ShownPage, 'orientation'>>) => ({
      ...payload,
      orientation: payload.savedLook.orientation,
    }),
    shownPageChanged: (state, { payload }: PayloadAction<Partial<ShownPage>>) =>
      state && { ...state, ...payload },
    shownPageTurned: (state, { payload }: PayloadAction<Turn>) =>
      state && { ...state, orientation: turned(state.orientation, payload) },
    pagePutAway: () => null,
  },
});

export const { pageBroughtUp, pagePutAway, shownPageChanged, shownPageTurned } =
  shownPageSlice.actions;
