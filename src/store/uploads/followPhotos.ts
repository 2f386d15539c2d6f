// What becomes of jobs when photos are revised or deleted. If that is not stored, the next launch does it again.
import { selectIsCurrent, selectSourcePhotos } from '../library/current';
import { selectPhoto } from '../library/librarySlice';
import { OUTDATED } from '../library/model/madeFile';
import type { AppThunk } from '../types';
import { changeJobs, removeJobs } from './jobs';
import { canRemake, isUnfinished, keepsFile, type UploadJob } from './model/job';
import { selectWaitingFiles } from './summaries';
import { selectAllJobs } from './uploadsSlice';

/** A made file's job waits for as long as any of its photos may be left. */
export const removeJobsOfNoPhoto = (): AppThunk<Promise<void>> => (dispatch, getState) => {
  const state = getState();
  const isOfUse = (job: UploadJob) =>
    job.made && isUnfinished(job)
      ? !job.made.source || selectSourcePhotos(state, job.made.source).length > 0
      : selectPhoto(state, job.photoId);
  return dispatch(removeJobs(selectAllJobs(state).filter(job => !isOfUse(job))));
};

/** A PDF is made again at its turn. Any other such file's job fails. */
export const removeOutdatedFiles = (): AppThunk<Promise<unknown>> => (dispatch, getState) =>
  Promise.all(
    selectWaitingFiles(getState())
      .filter(job => keepsFile(job) && !selectIsCurrent(getState(), job.made?.source))
      .map(job => {
        const failure = canRemake(job) ? {} : ({ state: 'failed', error: OUTDATED } as const);
        return dispatch(changeJobs([job], { outdated: true, ...failure }));
      }),
  );
