import { hasFields } from '../../lib/records';

export const PROVIDERS = ['drive', 'dropbox'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const DEFAULT_FOLDER = 'DocCam';

export const RECONNECT = 'Reconnect account';

export interface CloudAccount {
  id: Provider;
  /** Its email address, which is also how jobs name their owner. */
  displayLabel: string;
  connectedAt: string;
  /** The provider no longer accepts the sign-in. */
  expired?: boolean;
  /** What the Upload sheet offers next time. */
  lastUpload?: { folder: string; at: string };
}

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

export const isCloudAccount = hasFields<CloudAccount>({ id: 'string', displayLabel: 'string' });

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

/**
 * - `offline`: the provider cannot be reached at all.
 * - `blocked`: something else on the network answers in its place.
 * - `temporary`: a timeout or a server error.
 * - `busy`: it asks to be left alone for a while.
 * - `signed-out`: it refuses the sign-in, even when renewed, or the sign-in is someone else's.
 * - `refused`: asking again would not help.
 */
export type Trouble = 'offline' | 'blocked' | 'temporary' | 'busy' | 'signed-out' | 'refused';

/** Never carries the request that caused it, which holds a token. */
export class CloudError extends Error {
  constructor(readonly trouble: Trouble, message: string, readonly retryAfterMs?: number) {
    super(message);
  }
}

export const signedOut = () => new CloudError('signed-out', RECONNECT);

export interface Upload extends RemoteFile, Pick<UploadJob, 'photoId' | 'folder'> {
  name: string;
  jpeg: Uint8Array;
  /** Stores where the file is about to go. A repeat is given the same, so it finds the file there. */
  keep(file: RemoteFile): Promise<void>;
  /** Whether that file is already some other photo's. */
  isAnothers(remoteId: string): boolean;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/** Resolves with the file as the provider has it. Repeating an upload never makes a second file. */
export type Uploader = (upload: Upload) => Promise<Required<RemoteFile>>;

export interface CloudClient {
  name: string;
  /** False in a build without the provider's client id. */
  isSetUp: boolean;
  /** Resolves with the account's address, or null if the teacher cancelled. */
  signIn(): Promise<string | null>;
  /** Forgets this tablet's sign-in. False if the provider should have been told, and could not be. */
  signOut(): Promise<boolean>;
  /** For a run of one account's uploads, in which each folder is looked up once. */
  newUploader(owner: string): Uploader;
}

export type Cloud = Record<Provider, CloudClient>;
