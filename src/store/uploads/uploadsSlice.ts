import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CloudAccount, Provider, UploadJob } from '../model/cloud';

export interface UploadsState {
  /** The accounts and jobs have been read from storage. */
  recalled: boolean;
  accounts: Partial<Record<Provider, CloudAccount>>;
  /** In the order they are sent. */
  jobs: UploadJob[];
  /** The job whose bytes are going out. */
  sending: { id: string; progress: number } | null;
  /** Providers that could not be reached when they were last tried. */
  offline: Partial<Record<Provider, boolean>>;
}

const initialState: UploadsState = {
  recalled: false,
  accounts: {},
  jobs: [],
  sending: null,
  offline: {},
};

// As with photos, the jobs are kept clear of Immer: an album can make tens of thousands.
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsRecalled(
      state,
      { payload }: PayloadAction<{ accounts: CloudAccount[]; jobs: UploadJob[] }>,
    ) {
      payload.accounts.forEach(account => (state.accounts[account.id] = account));
      state.jobs = freeze(payload.jobs);
      state.recalled = true;
    },
    accountChanged(state, { payload }: PayloadAction<CloudAccount>) {
      state.accounts[payload.id] = payload;
    },
    accountRemoved(state, { payload }: PayloadAction<Provider>) {
      delete state.accounts[payload];
    },
    jobsQueued(state, { payload }: PayloadAction<UploadJob[]>) {
      const ids = new Set(payload.map(job => job.id));
      state.jobs = freeze(
        original(state)!
          .jobs.filter(job => !ids.has(job.id))
          .concat(payload),
      );
    },
    jobsChanged(state, { payload }: PayloadAction<UploadJob[]>) {
      const changed = new Map(payload.map(job => [job.id, job]));
      state.jobs = freeze(original(state)!.jobs.map(job => changed.get(job.id) ?? job));
    },
    jobsRemoved(state, { payload }: PayloadAction<string[]>) {
      const ids = new Set(payload);
      state.jobs = freeze(original(state)!.jobs.filter(job => !ids.has(job.id)));
    },
    progressed(state, { payload }: PayloadAction<UploadsState['sending']>) {
      state.sending = payload;
    },
    reachLearned(state, { payload }: PayloadAction<{ provider: Provider; offline: boolean }>) {
      state.offline[payload.provider] = payload.offline;
    },
  },
  selectors: {
    selectJobs: state => state.jobs,
    selectUnfinishedJobs: createSelector(
      (state: UploadsState) => state.jobs,
      jobs => jobs.filter(job => job.state !== 'done'),
    ),
  },
});

export const {
  accountChanged,
  accountRemoved,
  jobsChanged,
  jobsQueued,
  jobsRemoved,
  progressed,
  reachLearned,
  uploadsRecalled,
} = uploadsSlice.actions;

export const { selectJobs, selectUnfinishedJobs } = uploadsSlice.selectors;
