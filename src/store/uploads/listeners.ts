import { isAnyOf } from '@reduxjs/toolkit';
import { logError } from '../lib/log';
import { libraryOpened, photosDeleted } from '../library/librarySlice';
import type { StartListening } from '../types';
import { removeJobs } from './jobs';
import { recallUploads } from './recall';
import { UploadQueue } from './UploadQueue';
import {
  accountChanged,
  accountRemoved,
  jobsChanged,
  jobsQueued,
  jobsRemoved,
  uploadsRecalled,
} from './uploadsSlice';

export function listenToUploads(startListening: StartListening): void {
  const queue = new UploadQueue();

  startListening({
    actionCreator: libraryOpened,
    effect: (_action, { dispatch }) => dispatch(recallUploads()),
  });

  startListening({
    matcher: isAnyOf(uploadsRecalled, accountChanged, jobsQueued),
    effect: (_action, task) => queue.run(task),
  });

  startListening({
    matcher: isAnyOf(accountChanged, accountRemoved, jobsChanged, jobsRemoved),
    effect: (_action, { getState }) => queue.review(getState()),
  });

  startListening({
    actionCreator: photosDeleted,
    effect: ({ payload }, { dispatch, getState }) => {
      const gone = new Set(payload);
      const jobs = getState().uploads.jobs.filter(job => gone.has(job.photoId));
      // If their records stay, the next launch removes them.
      return dispatch(removeJobs(jobs)).catch(logError);
    },
  });
}
