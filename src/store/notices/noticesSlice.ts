import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Problem {
  title: string;
  detail: string;
}

/** Problems with one code share a notice, which shows the latest one's words. */
export interface CodedProblem extends Problem {
  code: string;
}

export interface Notice extends CodedProblem {
  /** What each of them is about. The notice goes when all of these have been put right. */
  subjects: string[];
}

function raise(notices: Notice[], notice: Notice): void {
  const same = notices.find(({ code }) => code === notice.code);
  if (same) {
    const subjects = [...new Set([...same.subjects, ...notice.subjects])];
    Object.assign(same, notice, { subjects });
  } else {
    notices.push(notice);
  }
}

/** Oldest first. They are kept here, not in a screen, so that work that fails late is still seen. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    problemArose(state, { payload }: PayloadAction<CodedProblem & { subject: string }>) {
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
    noticeReworded(state, { payload }: PayloadAction<{ code: string; as: CodedProblem }>) {
      const at = state.findIndex(({ code }) => code === payload.code);
      if (at >= 0) {
        raise(state, { ...state.splice(at, 1)[0]!, ...payload.as });
      }
    },
    noticeDismissed: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ code }) => code !== payload),
  },
  selectors: {
    selectHasNotice: (state, code: string) => state.some(notice => notice.code === code),
  },
});

export const { noticeDismissed, noticeReworded, problemArose, problemEnded } = noticesSlice.actions;

export const { selectHasNotice } = noticesSlice.selectors;
