import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Problem {
  title: string;
  detail: string;
}

/** Problems with one title share a notice, which shows the latest one's detail. */
export interface Notice extends Problem {
  /** What each of them is about. The notice goes when all of these have been put right. */
  subjects: string[];
}

function raise(notices: Notice[], notice: Notice): void {
  const same = notices.find(({ title }) => title === notice.title);
  if (same) {
    same.detail = notice.detail;
    same.subjects = [...new Set([...same.subjects, ...notice.subjects])];
  } else {
    notices.push(notice);
  }
}

/** Oldest first. They are kept here, not in a screen, so that work that fails late is still seen. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    problemArose(state, { payload }: PayloadAction<Problem & { subject: string }>) {
      const { subject, ...problem } = payload;
      raise(state, { ...problem, subjects: [subject] });
    },
    problemEnded(state, { payload: subject }: PayloadAction<string>) {
      if (state.some(({ subjects }) => subjects.includes(subject))) {
        return state
          .map(notice => ({ ...notice, subjects: notice.subjects.filter(one => one !== subject) }))
          .filter(({ subjects }) => subjects.length > 0);
      }
    },
    /** Its cause is over, but what that cost still has to be told. */
    noticeReworded(state, { payload }: PayloadAction<{ title: string; as: Problem }>) {
      const at = state.findIndex(({ title }) => title === payload.title);
      if (at >= 0) {
        raise(state, { ...state.splice(at, 1)[0]!, ...payload.as });
      }
    },
    noticeDismissed: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ title }) => title !== payload),
  },
  selectors: {
    selectHasNotice: (state, title: string) => state.some(notice => notice.title === title),
  },
});

export const { noticeDismissed, noticeReworded, problemArose, problemEnded } = noticesSlice.actions;

export const { selectHasNotice } = noticesSlice.selectors;
