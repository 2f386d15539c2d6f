import * as v from 'valibot';
import type { Photo } from './photo';

/** The photos that a file holds, and their `stampOf` when it was made. */
export const SourceSchema = v.union([
  v.object({ stamp: v.string(), photoIds: v.array(v.string()) }),
  // A time lapse's shots up to a time. A list of them would not fit in a record.
  v.object({ stamp: v.string(), albumId: v.string(), until: v.string() }),
]);

export type Source = v.InferOutput<typeof SourceSchema>;

/** Differs once any of these photos has been revised or deleted. */
export const stampOf = (photos: Pick<Photo, 'revision'>[]) =>
  `${photos.length}/${photos.reduce((sum, { revision = 0 }) => sum + revision, 0)}`;

export const sourceOf = (photos: Pick<Photo, 'id' | 'revision'>[]): Source => ({
  stamp: stampOf(photos),
  photoIds: photos.map(({ id }) => id),
});
