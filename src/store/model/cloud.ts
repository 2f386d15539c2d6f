import { hasFields } from './records';

export const PROVIDERS = ['drive', 'dropbox'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const DEFAULT_FOLDER = 'DocCam';

export const RECONNECT = 'Reconnect account';

export interface CloudAccount {
  id: Provider;
  displayLabel: string;
  connectedAt: string;
  /** The provider no longer accepts the sign-in. */
  expired?: boolean;
}

/** There is one for each photo, provider and folder, so asking twice uploads once. */
export interface UploadJob {
  id: string;
  photoId: string;
  provider: Provider;
  folder: string;
  /** The photo's when it was queued: a repeat must use the same name. */
  title: string;
  queuedAt: string;
  /** One that is being sent is still `queued`, which is what a restart should find. */
  state: 'queued' | 'done' | 'failed';
  error?: string;
  remoteId?: string;
}

export const jobId = (provider: Provider, photoId: string, folder: string) =>
  `${provider}/${photoId}/${folder}`;

export const isCloudAccount = hasFields<CloudAccount>({ id: 'string', displayLabel: 'string' });

export const isUploadJob = hasFields<UploadJob>({
  id: 'string',
  photoId: 'string',
  provider: 'string',
  folder: 'string',
  title: 'string',
  queuedAt: 'string',
  state: 'string',
});

/**
 * - `offline`: the provider cannot be reached at all.
 * - `temporary`: a timeout or a server error.
 * - `busy`: it asks to be left alone for a while.
 * - `signed-out`: it refuses the sign-in, even when renewed.
 * - `refused`: asking again would not help.
 */
export type Trouble = 'offline' | 'temporary' | 'busy' | 'signed-out' | 'refused';

/** Never carries the request that caused it, which holds a token. */
export class CloudError extends Error {
  constructor(readonly trouble: Trouble, message: string, readonly retryAfterMs?: number) {
    super(message);
  }
}

export interface Upload extends Pick<UploadJob, 'photoId' | 'title' | 'folder' | 'remoteId'> {
  jpeg: Uint8Array;
  /** Stores an id for the file before it is sent, to be given back as `remoteId` on a repeat. */
  keepId(remoteId: string): Promise<void>;
  /** Whether that file is already some other photo's. */
  isAnothers(remoteId: string): boolean;
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/** Resolves with the file's id. Repeating an upload never makes a second file. */
export type Uploader = (upload: Upload) => Promise<string>;

export interface CloudClient {
  name: string;
  /** False in a build without the provider's client id. */
  isSetUp: boolean;
  /** Resolves with the account's label, or null if the teacher cancelled. */
  signIn(): Promise<string | null>;
  /** Revokes the sign-in. It is forgotten even if that rejects. */
  signOut(): Promise<void>;
  /** For a run of uploads, in which each folder is looked up once. */
  newUploader(): Uploader;
}

export type Cloud = Record<Provider, CloudClient>;
