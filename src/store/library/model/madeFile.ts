import * as v from 'valibot';

export const MADE_FOLDER = 'documents';

/**
 * An `OutgoingFile` that was made from photos, and is kept only until it has gone out. Each has a path
 * of its own and one keeper, which removes it: first the sheet that made it, then perhaps an upload.
 */
export const MadeFileSchema = v.object({
  /** The same whenever the same file is made again. */
  id: v.string(),
  /** One of the photos that it was made from. Without that, the same file cannot be made again. */
  photoId: v.string(),
  path: v.string(),
  name: v.string(),
  type: v.string(),
  size: v.number(),
});

export type MadeFile = v.InferOutput<typeof MadeFileSchema>;
