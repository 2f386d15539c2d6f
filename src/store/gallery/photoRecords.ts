import type { Records } from '../model/adapters';
import { isPhoto, type Photo } from '../model/photos/photo';
import { readRecords } from '../model/records';

const PREFIX = 'photo/';

/** `deleted` marks a delete that has begun; the next launch finishes it. */
export type PhotoRecord = Photo & { deleted?: true };

export const readPhotoRecords = (records: Records): Promise<PhotoRecord[]> =>
  readRecords(records, PREFIX, isPhoto);

// Each of these is atomic, and takes at most one of `batchesOf`'s batches.

export const writePhotoRecords = (records: Records, batch: PhotoRecord[]) =>
  records.setMany(
    Object.fromEntries(batch.map(photo => [PREFIX + photo.id, JSON.stringify(photo)])),
  );

export const removePhotoRecords = (records: Records, batch: Photo[]) =>
  records.removeMany(batch.map(photo => PREFIX + photo.id));
