import { isAnyOf } from '@reduxjs/toolkit';
import { logError } from '../lib/log';
import { libraryOpened, photosDeleted } from '../library/librarySlice';
import { discardFile } from '../library/madeFiles';
import type { StartListening } from '../types';
import { removeJobs } from './jobs';
import { keepsFile } from './model/job';
import { leftoversFound, recallUploads } from './recall';
import { UploadQueue } from './UploadQueue';
import {
  accountChanged,
  accountRemoved,
  jobsChanged,
  jobsQueued,
  jobsRemoved,
  selectAllJobs,
  uploadsRecalled,
} from './uploadsSlice';

export function listenToUploads(startListening: StartListening): void {
  const queue = new UploadQueue();

  startListening({
    actionCreator: libraryOpened,
    effect: (_action, { dispatch }) => dispatch(recallUploads()),
  });

  startListening({
    actionCreator: leftoversFound,
    async effect({ payload: paths }, { dispatch, getState, take }) {
      if (getState().uploads.status !== 'ready') {
        await take(uploadsRecalled.match);
      }
      const jobs = selectAllJobs(getState());
      const needed = new Set(jobs.filter(keepsFile).map(job => job.made?.path));
      for (const path of paths.filter(one => !needed.has(one))) {
        await dispatch(discardFile({ path }));
      }
    },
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
      const jobs = selectAllJobs(getState()).filter(
        job => gone.has(job.photoId) && !keepsFile(job),
      );
      // If their records stay, the next launch removes them.
      return dispatch(removeJobs(jobs)).catch(logError);
    },
  });
}
