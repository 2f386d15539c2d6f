import { messageOf, sleep } from '../model/async';
import {
  CloudError,
  RECONNECT,
  type CloudAccount,
  type Provider,
  type Uploader,
  type UploadJob,
} from '../model/cloud';
import type { RootState, Task } from '../types';
import { DISCONNECTED, expireAccount } from './accounts';
import { changeJobs, failWaitingJobs } from './jobs';
import { sendJob } from './sendJob';
import { reachLearned, selectJobs } from './uploadsSlice';

const FIRST_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 120_000;

const nextJob = (state: RootState, skipping: Provider[] = []) =>
  selectJobs(state).find(job => job.state === 'queued' && !skipping.includes(job.provider));

const queuedJob = (state: RootState, id: string) =>
  selectJobs(state).find(job => job.id === id && job.state === 'queued');

type Outcome = Partial<UploadJob> | 'offline' | 'signed-out' | 'cancelled';

const outcomeOf = (error: unknown): Outcome =>
  error instanceof CloudError && (error.trouble === 'offline' || error.trouble === 'signed-out')
    ? error.trouble
    : { state: 'failed', error: messageOf(error) };

/** Sends the queued jobs one at a time, and waits out a provider that cannot be reached. */
export class UploadQueue {
  /** While it runs. Aborting it ends the wait that is under way, or the next. */
  private alarm: AbortController | null = null;
  private current: { id: string; sending: AbortController } | null = null;

  /** Runs until no job is queued. If it is running already, that run is woken. */
  async run(task: Task): Promise<void> {
    const { clock, system } = task.extra;
    const wake = () => this.alarm?.abort();
    if (this.alarm) {
      return wake();
    }
    const subscriptions = [system.onNetworkChange(wake), system.onForeground(wake)];
    let backoff = FIRST_BACKOFF_MS;
    while (nextJob(task.getState())) {
      const alarm = (this.alarm = new AbortController());
      await this.sendAll(task);
      if (nextJob(task.getState())) {
        await sleep(clock, backoff, alarm.signal);
        backoff = alarm.signal.aborted ? FIRST_BACKOFF_MS : Math.min(backoff * 2, MAX_BACKOFF_MS);
      }
    }
    this.alarm = null;
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Stops the upload that is under way, if its job has been cancelled or failed. */
  review(state: RootState): void {
    if (this.current && !queuedJob(state, this.current.id)) {
      this.current.sending.abort();
    }
  }

  /** One provider that is blocked at school does not hold up the other. */
  private async sendAll(task: Task): Promise<void> {
    const { dispatch, getState, extra } = task;
    const offline: Provider[] = [];
    // By account, since a new sign-in has other folders.
    const uploaders = new Map<CloudAccount, Uploader>();
    for (let job; (job = nextJob(getState(), offline)); ) {
      const { provider } = job;
      const account = getState().uploads.accounts[provider];
      // If an outcome cannot be stored, the next launch repeats the job, which is safe.
      if (!account || account.expired) {
        const reason = account ? RECONNECT : DISCONNECTED;
        await dispatch(failWaitingJobs(provider, reason)).catch(console.warn);
        continue;
      }
      const uploader = uploaders.get(account) ?? extra.cloud[provider].newUploader();
      uploaders.set(account, uploader);
      const outcome = await this.send(task, job, uploader);
      dispatch(reachLearned({ provider, offline: outcome === 'offline' }));
      if (outcome === 'offline') {
        offline.push(provider);
      } else if (outcome === 'signed-out') {
        await dispatch(expireAccount(account)).catch(console.warn);
      } else if (outcome !== 'cancelled') {
        const latest = queuedJob(getState(), job.id);
        await dispatch(changeJobs(latest ? [latest] : [], outcome)).catch(console.warn);
      }
    }
  }

  private async send(task: Task, job: UploadJob, uploader: Uploader): Promise<Outcome> {
    const sending = new AbortController();
    this.current = { id: job.id, sending };
    const outcome = await sendJob({ ...task, signal: sending.signal }, job, uploader).then(
      (remoteId): Outcome => ({ state: 'done', remoteId }),
      outcomeOf,
    );
    this.current = null;
    return sending.signal.aborted ? 'cancelled' : outcome;
  }
}
