import { hasFields } from '../../lib/records';
import type { Provider } from './account';

/** Of a job that format 1 stored. No account has this address, so the job is never sent. */
export const UNKNOWN_OWNER = '';

/** Where a photo's file is at the provider, or will be if it gets there. */
export interface RemoteFile {
  remoteId?: string;
  remoteName?: string;
}

/**
 * There is one for each account, photo and folder. It is kept for as long as the photo is, because
 * what it knows of the remote file is what keeps a repeat from making a second one.
 */
export interface UploadJob extends RemoteFile {
  id: string;
  provider: Provider;
  /** The address of the account that it was queued for. It is sent to no other. */
  owner: string;
  photoId: string;
  /** As the provider names it. */
  folder: string;
  /** The photo's, when it was last queued. */
  title: string;
  queuedAt: string;
  /** One that is being sent is still `queued`, which is what a restart should find. */
  state: 'queued' | 'done' | 'failed' | 'cancelled';
  error?: string;
}

export const isUnfinished = ({ state }: UploadJob) => state === 'queued' || state === 'failed';

/** Dropbox has refused emoji, drops a last space or dot, and cannot sync some signs to Windows. */
const dropboxName = (text: string) =>
  text
    .replace(/:/g, '.')
    .replace(/[/\\<>"|?*\p{Cc}\p{Cs}\u{10000}-\u{10ffff}]/gu, '_')
    .replace(/[. ]$/, '_');

/** What a folder or a file of this name is called at the provider. */
export const nameAt = (provider: Provider, name: string) =>
  provider === 'dropbox' ? dropboxName(name) : name;

export const fileNameOf = ({ provider, title }: Pick<UploadJob, 'provider' | 'title'>) =>
  nameAt(provider, `${title}.jpg`);

/** Folder names that come to the same in Dropbox, which ignores case, give the same job. */
export const jobId = (job: Pick<UploadJob, 'provider' | 'owner' | 'photoId' | 'folder'>) =>
  [
    job.provider,
    job.owner,
    job.photoId,
    job.provider === 'dropbox' ? dropboxName(job.folder).toLowerCase() : job.folder,
  ].join('/');

export const isUploadJob = hasFields<UploadJob>({
  id: 'string',
  provider: 'string',
  owner: 'string',
  photoId: 'string',
  folder: 'string',
  title: 'string',
  queuedAt: 'string',
  state: 'string',
});
