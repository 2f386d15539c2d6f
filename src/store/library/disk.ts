import { batchesOf, Table } from '../lib/records';
import type { Services } from '../types';
import type { Files } from './model/adapters';
import { AlbumSchema } from './model/album';
import { PhotoSchema, type Photo } from './model/photo';

export const TEMPORARY_FOLDER = 'tmp';

export type Disk = Pick<Services, 'clock' | 'codec' | 'files' | 'format' | 'records'>;

export const photoTable = new Table('photo/', PhotoSchema);

export const albumTable = new Table('album/', AlbumSchema);

export const temporaryFor = (path: string) => `${TEMPORARY_FOLDER}/${path.replace('/', '-')}`;

/** The file is whole under its name, or not there. */
export async function putFile(files: Files, path: string, bytes: Uint8Array): Promise<void> {
  await files.write(temporaryFor(path), bytes);
  await files.move(temporaryFor(path), path);
}

/** For photos whose records are marked. */
export async function finishDeleting({ files, records }: Disk, photos: Photo[]): Promise<void> {
  for (const batch of batchesOf(photos)) {
    const paths = batch.flatMap(photo => [photo.fileUri, photo.thumbUri]);
    await Promise.all(paths.map(path => files.remove(path)));
    await photoTable.remove(records, batch);
  }
}
