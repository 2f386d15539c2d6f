import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectAlbumPhotos, selectPhotosNamed } from './librarySlice';
import type { PageSet } from './model/album';
import { withPageInstead } from './model/pages';
import type { Photo } from './model/photo';

export interface LessonState {
  /** The album that captures go to, as it was when the lesson began. */
  set: PageSet | null;
  /** Without a lesson, the captures since the camera was connected. */
  looseIds: string[];
  lastSavedId: string | null;
  pinnedId: string | null;
  /** For each page that has been saved anew, the photo that took its place. */
  successors: Record<string, string>;
}

const initialState: LessonState = {
  set: null,
  looseIds: [],
  lastSavedId: null,
  pinnedId: null,
  successors: {},
};

export const lessonSlice = createSlice({
  name: 'lesson',
  initialState,
  reducers: {
    lessonBegan: (_state, { payload: set }: PayloadAction<PageSet>) => ({ ...initialState, set }),
    lessonEnded: () => initialState,
    /** Another class may be watching now. */
    cameraConnected: state => (state.set ? state : initialState),
    /** `lessonId` is of the lesson that was on when it was captured. */
    pageSaved(
      state,
      { payload }: PayloadAction<{ id: string; replacedId?: string; lessonId?: string }>,
    ) {
      const { id, replacedId, lessonId } = payload;
      if (lessonId === state.set?.id) {
        state.lastSavedId = id;
        if (replacedId) {
          state.successors[replacedId] = id;
        }
        state.looseIds = lessonId ? [] : withPageInstead(state.looseIds, replacedId, id);
        state.pinnedId = state.pinnedId === replacedId ? id : state.pinnedId;
      }
    },
    pagePinned(state, { payload }: PayloadAction<string | null>) {
      state.pinnedId = payload;
    },
  },
  selectors: {
    selectLesson: state => state.set,
    selectLatestId({ successors }, pageId: string): string {
      let id = pageId;
      while (successors[id]) {
        id = successors[id]!;
      }
      return id;
    },
  },
});

export const { cameraConnected, lessonBegan, lessonEnded, pagePinned, pageSaved } =
  lessonSlice.actions;

export const { selectLatestId, selectLesson } = lessonSlice.selectors;

/** What Pages shows: this lesson's, and no others. */
export const selectLessonPages = (state: RootState): Photo[] =>
  state.lesson.set
    ? selectAlbumPhotos(state, state.lesson.set.id)
    : selectPhotosNamed(state, state.lesson.looseIds);

export const selectPinnedPage = createSelector(
  selectLessonPages,
  (state: RootState) => state.lesson.pinnedId,
  (pages, id) => pages.find(page => page.id === id),
);
