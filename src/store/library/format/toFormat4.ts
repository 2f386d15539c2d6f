// Until format 4, only its wording told a default title from one that the teacher had given.
import { batchesOf } from '../../lib/records';
import type { Device } from '../../types';
import { albumTable, photoTable } from '../disk';
import { isTimeLapse } from '../model/album';
import { isNumbered } from '../model/titles';

const DEFAULT_TITLE = /^(IMG|Time lapse) \d{4}-\d\d-\d\d \d\d:\d\d:\d\d( \(copy\))?$/;

const flagged = <T extends { title: string }>(items: T[]) =>
  items
    .filter(item => !DEFAULT_TITLE.test(item.title) && !isNumbered(item))
    .map(item => ({ ...item, titled: true as const }));

export async function migrateToFormat4({ records }: Pick<Device, 'records'>) {
  const keys = await records.getAllKeys();
  for (const batch of batchesOf(photoTable.ownKeys(keys))) {
    await photoTable.write(records, flagged(await photoTable.read(records, batch)));
  }
  const albums = await albumTable.read(records, keys);
  await albumTable.write(records, flagged(albums.filter(isTimeLapse)));
}
