import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CloudAccount, Provider } from './model/account';
import type { CloudError } from './model/adapters';
import { isUnfinished, UNKNOWN_OWNER, type UploadJob } from './model/job';

/** Why a provider's next job is not going out just now. */
export type Holdup = Pick<CloudError, 'trouble' | 'message'>;

export const holdupOf = ({ trouble, message }: CloudError): Holdup => ({ trouble, message });

export interface UploadsState {
  /** Of reading the accounts and jobs from storage. */
  status: 'reading' | 'ready' | 'failed';
  accounts: Partial<Record<Provider, CloudAccount>>;
  /** Every account's, in the order they are sent. Screens and the queue use `selectJobs`. */
  jobs: UploadJob[];
  /** The job whose bytes are going out. */
  sending: { id: string; progress: number } | null;
  holdups: Partial<Record<Provider, Holdup>>;
}

const initialState: UploadsState = {
  status: 'reading',
  accounts: {},
  jobs: [],
  sending: null,
  holdups: {},
};

const selectOwnJobs = createSelector(
  (state: UploadsState) => state.jobs,
  (state: UploadsState) => state.accounts,
  (jobs, accounts) =>
    jobs.filter(({ provider, owner, state }) =>
      owner === UNKNOWN_OWNER
        ? state === 'failed'
        : owner === accounts[provider]?.displayLabel && state !== 'cancelled',
    ),
);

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
      state.status = 'ready';
    },
    recallFailed(state) {
      state.status = 'failed';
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
        original(state)
          .jobs.filter(job => !ids.has(job.id))
          .concat(payload),
      );
    },
    jobsChanged(state, { payload }: PayloadAction<UploadJob[]>) {
      const changed = new Map(payload.map(job => [job.id, job]));
      state.jobs = freeze(original(state).jobs.map(job => changed.get(job.id) ?? job));
    },
    jobsRemoved(state, { payload }: PayloadAction<string[]>) {
      const ids = new Set(payload);
      state.jobs = freeze(original(state).jobs.filter(job => !ids.has(job.id)));
    },
    progressed(state, { payload }: PayloadAction<UploadsState['sending']>) {
      state.sending = payload;
    },
    holdupChanged(state, { payload }: PayloadAction<{ provider: Provider; holdup?: Holdup }>) {
      state.holdups[payload.provider] = payload.holdup;
    },
  },
  selectors: {
    /** Those of the connected accounts, and those that an earlier release left unsent. */
    selectJobs: selectOwnJobs,
    selectUnfinishedJobs: createSelector(selectOwnJobs, jobs => jobs.filter(isUnfinished)),
    /** Photos that some account, connected or not, is still to get. */
    selectUnsentPhotoIds: createSelector(
      (state: UploadsState) => state.jobs,
      jobs => new Set(jobs.filter(job => isUnfinished(job) && !job.made).map(job => job.photoId)),
    ),
  },
});

export const {
  accountChanged,
  accountRemoved,
  holdupChanged,
  jobsChanged,
  jobsQueued,
  jobsRemoved,
  progressed,
  recallFailed,
  uploadsRecalled,
} = uploadsSlice.actions;

export const { selectJobs, selectUnfinishedJobs, selectUnsentPhotoIds } = uploadsSlice.selectors;
