import { isUploadJob, jobId, type Provider, type UploadJob } from '../model/cloud';
import type { Photo } from '../model/photos/photo';
import { Table } from '../model/records';
import type { AppThunk } from '../types';
import { jobsChanged, jobsQueued, jobsRemoved, selectJobs } from './uploadsSlice';

export const jobTable = new Table('upload/', isUploadJob);

export const inSendingOrder = (a: UploadJob, b: UploadJob) =>
  a.queuedAt < b.queuedAt || (a.queuedAt === b.queuedAt && a.photoId < b.photoId) ? -1 : 1;

// Each of these changes the state at once, and rejects if the change could not be stored.

const queue =
  (jobs: Omit<UploadJob, 'state' | 'queuedAt'>[]): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock, records }) => {
    const change = {
      state: 'queued',
      error: undefined,
      queuedAt: new Date(clock.now()).toISOString(),
    } as const;
    const queued = jobs.map(job => ({ ...job, ...change })).sort(inSendingOrder);
    const storing = jobTable.write(records, queued);
    dispatch(jobsQueued(queued));
    return storing;
  };

export const uploadPhotos =
  (photos: Photo[], provider: Provider, folder: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const known = new Map(selectJobs(getState()).map(job => [job.id, job]));
    const jobs = photos.flatMap(({ id: photoId, title }) => {
      const id = jobId(provider, photoId, folder);
      const earlier = known.get(id);
      return earlier?.state === 'queued'
        ? []
        : { ...earlier, id, photoId, provider, folder, title };
    });
    return dispatch(queue(jobs));
  };

export const retryJobs = (jobs: UploadJob[]) => queue(jobs);

export const changeJobs =
  (jobs: UploadJob[], change: Partial<UploadJob>): AppThunk<Promise<void>> =>
  (dispatch, _getState, { records }) => {
    const changed = jobs.map(job => ({ ...job, ...change }));
    dispatch(jobsChanged(changed));
    return jobTable.write(records, changed);
  };

export const failWaitingJobs =
  (provider: Provider, error: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const waiting = selectJobs(getState()).filter(
      job => job.provider === provider && job.state === 'queued',
    );
    return dispatch(changeJobs(waiting, { state: 'failed', error }));
  };

export const cancelJobs =
  (jobs: UploadJob[]): AppThunk<Promise<void>> =>
  (dispatch, _getState, { records }) => {
    dispatch(jobsRemoved(jobs.map(job => job.id)));
    return jobTable.remove(records, jobs);
  };
