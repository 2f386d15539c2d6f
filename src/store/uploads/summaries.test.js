import fc from 'fast-check';
import { reducer } from '../createStore';
import { PROVIDERS } from './model/account';
import { canRetry, isUnfinished, UNKNOWN_OWNER } from './model/job';
import { batchSelector, isAnothersFile, nextJob, selectCounts, unsentCounter } from './summaries';
import {
  accountChanged,
  accountRemoved,
  jobsChanged,
  jobsQueued,
  jobsRemoved,
  selectAllJobs,
  selectJobs,
} from './uploadsSlice';

const provider = fc.constantFrom(...PROVIDERS);
const id = fc.nat(40).map(String);
const photoId = fc.constantFrom('a', 'b', 'c', 'd');
const jobs = fc.array(
  fc.record({
    id,
    provider,
    photoId,
    owner: fc.constantFrom('ann', 'ann', 'bo', UNKNOWN_OWNER),
    state: fc.constantFrom('queued', 'queued', 'done', 'failed', 'cancelled'),
    remoteId: fc.constantFrom(undefined, undefined, 'x', 'y', 'z'),
  }),
  { maxLength: 30, size: 'max' },
);
const action = fc.oneof(
  jobs.map(some => jobsQueued(some)),
  jobs.map(some => jobsChanged(some)),
  fc.array(id).map(ids => jobsRemoved(ids)),
  fc
    .record({ id: provider, displayLabel: fc.constantFrom('ann', 'bo') })
    .map(one => accountChanged(one)),
  provider.map(one => accountRemoved(one)),
);

const inState = (some, state) => some.filter(job => job.state === state);

const perProvider = some =>
  Object.fromEntries(PROVIDERS.map(one => [one, some.filter(job => job.provider === one).length]));

const countsOf = some => ({
  queuedFor: perProvider(inState(some, 'queued')),
  queued: inState(some, 'queued').length,
  failed: inState(some, 'failed').length,
  unfinished: some.filter(isUnfinished).length,
});

test('every summary agrees with a pass over the jobs, whatever happens to them and the accounts', () => {
  const batchIds = fc.uniqueArray(id, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(fc.array(action, { minLength: 10 }), batchIds, (actions, ids) => {
      const selectBatch = batchSelector(ids);
      const selectUnsent = unsentCounter([{ id: 'a' }, { id: 'b' }]);
      let state = reducer(undefined, accountChanged({ id: 'drive', displayLabel: 'ann' }));
      for (const one of actions) {
        state = reducer(state, one);
        const own = selectJobs(state);
        const queued = inState(own, 'queued');
        expect(selectCounts(state)).toEqual(countsOf(own));
        expect(nextJob(state)).toBe(queued[0]);
        expect(nextJob(state, ['drive'])).toBe(queued.find(job => job.provider !== 'drive'));
        expect(nextJob(state, PROVIDERS)).toBeUndefined();
        expect(isAnothersFile(state, { photoId: 'a' }, 'x')).toBe(
          own.some(job => job.remoteId === 'x' && job.photoId !== 'a'),
        );
        const unsent = new Set(
          selectAllJobs(state)
            .filter(isUnfinished)
            .map(job => job.photoId),
        );
        expect(selectUnsent(state).count).toBe(unsent.has('a') + unsent.has('b'));

        const shown = ids.flatMap(wanted => own.find(job => job.id === wanted) ?? []);
        const batch = selectBatch(state);
        expect(batch).toMatchObject({
          ...countsOf(shown),
          retriableFor: perProvider(shown.filter(canRetry)),
          ahead: Math.max(
            0,
            queued.findIndex(job => shown.includes(job)),
          ),
        });
        expect(Array.from({ length: batch.total }, (_, row) => batch.at(row))).toEqual(
          inState(shown, 'failed').concat(shown.filter(job => job.state !== 'failed')),
        );
      }
    }),
  );
});
