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

export const isCloudAccount = hasFields<CloudAccount>({ id: 'string', displayLabel: 'string' });
