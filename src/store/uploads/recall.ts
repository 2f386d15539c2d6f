import { messageOf } from '../lib/errors';
import { logError } from '../lib/log';
import { selectPhotos } from '../library/librarySlice';
import { problemArose } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { resumeHeldJobs } from './accounts';
import { inSendingOrder } from './jobs';
import { accountTable, jobTable } from './tables';
import { recallFailed, uploadsRecalled } from './uploadsSlice';

/** After the library has opened, since the job of a photo that is gone must not run. */
export const recallUploads =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { format, records }) => {
    try {
      await format.upgraded();
      const keys = await records.getAllKeys();
      const accounts = await accountTable.read(records, keys);
      const stored = await jobTable.read(records, keys);
      const photoIds = new Set(
        stored.length > 0 ? selectPhotos(getState()).map(({ id }) => id) : [],
      );
      const jobs = stored.filter(job => photoIds.has(job.photoId)).sort(inSendingOrder);
      dispatch(uploadsRecalled({ accounts, jobs }));
      await dispatch(resumeHeldJobs());
      const strays = stored.filter(job => !photoIds.has(job.photoId));
      await jobTable.remove(records, strays).catch(logError);
    } catch (error) {
      // No account can be used meanwhile: a new job would overwrite what the stored one knows.
      dispatch(recallFailed());
      const detail = `They will go on when the app next starts. ${messageOf(error)}`;
      dispatch(
        problemArose({ title: 'Waiting uploads could not be read', detail, subject: 'jobs' }),
      );
    }
  };
