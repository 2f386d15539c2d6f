import {
  createSelector,
  createSlice,
  freeze,
  original,
  weakMapMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { PROVIDERS, type CloudAccount, type Provider } from './model/account';
import type { CloudError } from './model/adapters';
import { isUnfinished, UNKNOWN_OWNER, type UploadJob } from './model/job';
import { itemsOf, listOf, withReplaced, type TrackedList } from './model/trackedList';

/** Why a provider's next job is not going out just now. */
export type Holdup = Pick<CloudError, 'trouble' | 'message'>;

export const holdupOf = ({ trouble, message }: CloudError): Holdup => ({ trouble, message });

export interface UploadsState {
  /** Of reading the accounts and jobs from storage. */
  status: 'reading' | 'ready' | 'failed';
  accounts: Partial<Record<Provider, CloudAccount>>;
  /** Every account's, in the order they are sent. */
  jobs: TrackedList<UploadJob>;
  /** The job whose bytes are going out. */
  sending: { id: string; progress: number } | null;
  holdups: Partial<Record<Provider, Holdup>>;
}

const initialState: UploadsState = {
  status: 'reading',
  accounts: {},
  jobs: listOf([]),
  sending: null,
  holdups: {},
};

/** The same function for the same owners, so that what was counted with it stays known. */
const ownershipOf = weakMapMemoize((...owners: (string | undefined)[]) => {
  const ownerAt = Object.fromEntries(PROVIDERS.map((id, i) => [id, owners[i]]));
  return ({ provider, owner, state }: UploadJob) =>
    owner === UNKNOWN_OWNER
      ? state === 'failed'
      : owner === ownerAt[provider] && state !== 'cancelled';
});

const selectOwnership = createSelector(
  (state: UploadsState) => state.accounts,
  accounts => ownershipOf(...PROVIDERS.map(id => accounts[id]?.displayLabel)),
);

const allJobs = (state: UploadsState) => itemsOf(state.jobs);

const selectOwnJobs = createSelector(
  (state: UploadsState) => state.jobs,
  selectOwnership,
  (jobs, isOwn) => itemsOf(jobs).filter(isOwn),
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
      state.jobs = freeze(listOf(payload.jobs));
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
      if (payload.length > 0) {
        const ids = new Set(payload.map(job => job.id));
        const others = allJobs(original(state)).filter(job => !ids.has(job.id));
        state.jobs = freeze(listOf(others.concat(payload)));
      }
    },
    jobsChanged(state, { payload }: PayloadAction<UploadJob[]>) {
      state.jobs = freeze(withReplaced(original(state).jobs, payload));
    },
    jobsRemoved(state, { payload }: PayloadAction<string[]>) {
      if (payload.length > 0) {
        const ids = new Set(payload);
        state.jobs = freeze(listOf(allJobs(original(state)).filter(job => !ids.has(job.id))));
      }
    },
    progressed(state, { payload }: PayloadAction<UploadsState['sending']>) {
      state.sending = payload;
    },
    holdupChanged(state, { payload }: PayloadAction<{ provider: Provider; holdup?: Holdup }>) {
      state.holdups[payload.provider] = payload.holdup;
    },
  },
  // The lists take a pass over every job. What is read at each change of one is in summaries.ts.
  selectors: {
    selectAllJobs: allJobs,
    /** Tells the jobs of the connected accounts, and those that an earlier release left unsent. */
    selectIsOwn: selectOwnership,
    /** Those that `selectIsOwn` tells. */
    selectJobs: selectOwnJobs,
    selectUnfinishedJobs: createSelector(selectOwnJobs, jobs => jobs.filter(isUnfinished)),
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

export const { selectAllJobs, selectIsOwn, selectJobs, selectUnfinishedJobs } =
  uploadsSlice.selectors;
