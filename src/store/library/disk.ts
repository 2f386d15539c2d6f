import { batchesOf, Table } from '../lib/records';
import type { Services } from '../types';
import type { Files } from './model/adapters';
import { AlbumSchema } from './model/album';
import { originalPath, PhotoSchema, type Photo } from './model/photo';

export const TEMPORARY_FOLDER = 'tmp';

export type Disk = Pick<Services, 'clock' | 'codec' | 'files' | 'format' | 'records'>;

export const photoTable = new Table('photo/', PhotoSchema);

export const albumTable = new Table('album/', AlbumSchema);

export const EDITS_PREFIX = 'edits/';

export const temporaryFor = (path: string) => `${TEMPORARY_FOLDER}/${path.replace('/', '-')}`;

/** The file is whole under its name, or not there. */
export async function putFile(files: Files, path: string, bytes: Uint8Array): Promise<void> {
  await files.write(temporaryFor(path), bytes);
  await files.move(temporaryFor(path), path);
}

/** The edits go last, since it is by their key that a launch finds an original. */
export async function removeOriginals({ files, records }: Disk, ids: string[]): Promise<void> {
  for (const batch of batchesOf(ids)) {
    await Promise.all(batch.map(id => files.remove(originalPath(id))));
    await records.removeMany(batch.map(id => EDITS_PREFIX + id));
  }
}

/** For photos whose records are marked. */
export async function finishDeleting(disk: Disk, photos: Photo[]): Promise<void> {
  const { files, records } = disk;
  for (const batch of batchesOf(photos)) {
    const paths = batch.flatMap(photo => [photo.fileUri, photo.thumbUri]);
    await Promise.all(paths.map(path => files.remove(path)));
    await removeOriginals(
      disk,
      batch.filter(photo => photo.originalBytes).map(({ id }) => id),
    );
    await photoTable.remove(records, batch);
  }
}
