import { problemChanged } from '../gallery/gallerySlice';
import { messageOf } from '../model/async';
import type { AppThunk } from '../types';
import { accountTable } from './accounts';
import { inSendingOrder, jobTable } from './jobs';
import { uploadsRecalled } from './uploadsSlice';

/** After the library has opened, since the job of a photo that is gone must not run. */
export const recallUploads =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    try {
      const keys = await records.getAllKeys();
      const accounts = await accountTable.read(records, keys);
      const stored = await jobTable.read(records, keys);
      const photoIds = new Set(
        stored.length > 0 ? getState().gallery.photos.map(({ id }) => id) : [],
      );
      const jobs = stored.filter(job => photoIds.has(job.photoId)).sort(inSendingOrder);
      dispatch(uploadsRecalled({ accounts, jobs }));
      const strays = stored.filter(job => !photoIds.has(job.photoId));
      await jobTable.remove(records, strays).catch(console.warn);
    } catch (error) {
      dispatch(uploadsRecalled({ accounts: [], jobs: [] }));
      const detail = `They will go on when the app next starts. ${messageOf(error)}`;
      dispatch(problemChanged({ title: 'Waiting uploads could not be read', detail }));
    }
  };
