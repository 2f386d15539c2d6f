import * as v from 'valibot';

export const PROVIDERS = ['drive', 'dropbox'] as const;

export type Provider = (typeof PROVIDERS)[number];

export const DEFAULT_FOLDER = 'DocCam';

export const RECONNECT = 'Reconnect account';

export const AccountSchema = v.object({
  id: v.picklist(PROVIDERS),
  /** Its email address, which is also how jobs name their owner. */
  displayLabel: v.string(),
  connectedAt: v.string(),
  /** The provider no longer accepts the sign-in. */
  expired: v.optional(v.boolean()),
  /** What the Upload sheet offers next time. */
  lastUpload: v.optional(v.object({ folder: v.string(), at: v.string() })),
});

export type CloudAccount = v.InferOutput<typeof AccountSchema>;
