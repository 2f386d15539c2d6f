import { messageOf, sleep } from '../model/async';
import { CloudError, type Uploader, type UploadJob } from '../model/cloud';
import { picturePath } from '../model/photos/photo';
import type { Task } from '../types';
import { changeJobs } from './jobs';
import { progressed, selectJobs } from './uploadsSlice';

const ATTEMPTS = 2;
const RETRY_PAUSE_MS = 2000;

/** Being asked to wait spends no attempt, within these limits. */
const MAX_WAITS = 6;
const MAX_WAIT_MS = 15 * 60_000;

/** Resolves with the file's id, and rejects with the trouble that there is no use waiting out. */
export async function sendJob(task: Task, job: UploadJob, uploader: Uploader): Promise<string> {
  const { dispatch, getState, extra, signal } = task;
  const jpeg = await extra.files.read(picturePath(job.photoId)).catch(error => {
    throw new Error(`The photo could not be read. ${messageOf(error)}`);
  });
  const upload = {
    ...job,
    jpeg,
    signal,
    onProgress: (progress: number) => dispatch(progressed({ id: job.id, progress })),
    isAnothers: (remoteId: string) =>
      selectJobs(getState()).some(
        other => other.remoteId === remoteId && other.photoId !== job.photoId,
      ),
    async keepId(remoteId: string) {
      upload.remoteId = remoteId;
      if (!signal.aborted) {
        await dispatch(changeJobs([job], { remoteId }));
      }
    },
  };

  let [attempts, waits] = [0, 0];
  const pauseAfter = (error: unknown): number | null => {
    if (!(error instanceof CloudError) || signal.aborted) {
      return null;
    }
    if (error.trouble === 'busy') {
      const pause = error.retryAfterMs ?? RETRY_PAUSE_MS * 2 ** waits;
      return ++waits <= MAX_WAITS && pause <= MAX_WAIT_MS ? pause : null;
    }
    return error.trouble === 'temporary' && ++attempts < ATTEMPTS ? RETRY_PAUSE_MS : null;
  };

  for (;;) {
    try {
      return await uploader(upload).finally(() => dispatch(progressed(null)));
    } catch (error) {
      const pause = pauseAfter(error);
      if (pause === null) {
        throw error;
      }
      await sleep(extra.clock, pause, signal);
    }
  }
}
