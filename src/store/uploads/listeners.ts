import { isAnyOf } from '@reduxjs/toolkit';
import { logError } from '../lib/log';
import { altersPhotos } from '../library/current';
import { libraryOpened, photosDeleted } from '../library/librarySlice';
import { discardFile } from '../library/madeFiles';
import type { StartListening } from '../types';
import { removeJobsOfNoPhoto, removeOutdatedFiles } from './followPhotos';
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
    effect: ({ payload }, { dispatch }) => dispatch(recallUploads(payload.allKeys)),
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

  // These two come before the queue's, so that it never finds what they remove.
  startListening({
    matcher: isAnyOf(uploadsRecalled, photosDeleted),
    effect: (_action, { dispatch }) => dispatch(removeJobsOfNoPhoto()).catch(logError),
  });

  startListening({
    matcher: isAnyOf(uploadsRecalled, jobsQueued, altersPhotos),
    effect: (_action, { dispatch }) => void dispatch(removeOutdatedFiles()).catch(logError),
  });

  startListening({
    matcher: isAnyOf(uploadsRecalled, accountChanged, jobsQueued),
    effect: (_action, task) => queue.run(task),
  });

  startListening({
    matcher: isAnyOf(accountChanged, accountRemoved, jobsChanged, jobsRemoved, altersPhotos),
    effect: (_action, { getState }) => queue.review(getState()),
  });
}
