import type { Records } from '../model/adapters';
import { isPhoto, type Photo } from '../model/photos/photo';
import { batchesOf, readRecords } from '../model/records';

const PREFIX = 'photo/';

/** `deleted` marks a delete that has begun; the next launch finishes it. */
export type PhotoRecord = Photo & { deleted?: true };

export const readPhotoRecords = (records: Records): Promise<PhotoRecord[]> =>
  readRecords(records, PREFIX, isPhoto);

export async function writePhotoRecords(records: Records, photos: PhotoRecord[]): Promise<void> {
  for (const batch of batchesOf(photos)) {
    await records.setMany(
      Object.fromEntries(batch.map(photo => [PREFIX + photo.id, JSON.stringify(photo)])),
    );
  }
}

export async function removePhotoRecords(records: Records, photos: Photo[]): Promise<void> {
  for (const batch of batchesOf(photos)) {
    await records.removeMany(batch.map(photo => PREFIX + photo.id));
  }
}
