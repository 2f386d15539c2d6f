// Until format 4, only its wording told a default title from one that the teacher had given,
// and a waiting PDF did not list its pages.
import * as v from 'valibot';
import { idFor } from '../../lib/ids';
import { batchesOf, Table } from '../../lib/records';
import type { Device } from '../../types';
import { albumTable, photoTable } from '../disk';
import { isSet, isTimeLapse, type PageSet } from '../model/album';
import { MadeFileSchema } from '../model/madeFile';
import { sourceOf } from '../model/source';
import { isNumbered } from '../model/titles';

const DEFAULT_TITLE = /^(IMG|Time lapse) \d{4}-\d\d-\d\d \d\d:\d\d:\d\d( \(copy\))?$/;

const flagged = <T extends { title: string }>(items: T[]) =>
  items
    .filter(item => !DEFAULT_TITLE.test(item.title) && !isNumbered(item))
    .map(item => ({ ...item, titled: true as const }));

const MadeJobSchema = v.object({ id: v.string(), made: MadeFileSchema });
const madeJobTable = new Table('upload/', MadeJobSchema);

/** A PDF's id tells whether it is of an album as that is now. */
function withSource(job: v.InferOutput<typeof MadeJobSchema>, sets: PageSet[]) {
  const name = job.made.name.replace(/\.pdf$/, '');
  const set = sets.find(
    ({ photoIds }) => photoIds[0] === job.made.photoId && idFor([name, photoIds]) === job.made.id,
  );
  const source = set && sourceOf(set.photoIds.map(id => ({ id })));
  return source ? { ...job, made: { ...job.made, source } } : [];
}

export async function migrateToFormat4({ records }: Pick<Device, 'records'>) {
  const keys = await records.getAllKeys();
  for (const batch of batchesOf(photoTable.ownKeys(keys))) {
    await photoTable.write(records, flagged(await photoTable.read(records, batch)));
  }
  const albums = await albumTable.read(records, keys);
  await albumTable.write(records, flagged(albums.filter(isTimeLapse)));
  const jobs = await madeJobTable.read(records, keys);
  await madeJobTable.write(
    records,
    jobs.flatMap(job => withSource(job, albums.filter(isSet))),
  );
}
