// Format 1 named a wireless camera by its URL, password and all, and did not say whose an upload was.
// Each step can be repeated, so a migration that is cut short is simply run again.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { v5 } from 'uuid';
import * as v from 'valibot';
import { cameraTable, ORIENTATIONS_KEY, storeCamera } from '../../camera/cameraRecords';
import type { WirelessCamera } from '../../camera/model/cameras';
import { randomId } from '../../lib/ids';
import { batchesOf, parseJson, Table, type Records } from '../../lib/records';
import type { Device } from '../../types';
import { jobId, JobSchema, UNKNOWN_OWNER, type UploadJob } from '../../uploads/model/job';
import { PhotoSchema } from '../model/photo';

/** Gives each try the same new ids. Once it is gone, no id can be traced to a password. */
const SALT_KEY = 'migration-salt';

const NOT_SENT =
  'An earlier DocCam did not note whose account this was for. Upload the photo again.';

const isOldId = (id = '') => /^(service:|[\d.]+:\d+\/)/.test(id);

type Rename = (id: string) => string;

async function migratePhotos(records: Records, keys: string[], rename: Rename) {
  const table = new Table('photo/', PhotoSchema);
  for (const batch of batchesOf(table.ownKeys(keys))) {
    const old = (await table.read(records, batch)).filter(photo => isOldId(photo.sourceCameraId));
    await table.write(
      records,
      old.map(photo => ({ ...photo, sourceCameraId: rename(photo.sourceCameraId!) })),
    );
  }
}

async function migrateOrientations(records: Records, rename: Rename) {
  const text = await records.getItem(ORIENTATIONS_KEY);
  if (text !== null) {
    const entries = Object.entries(parseJson(text) ?? {}).map(([id, turn]: [string, unknown]) => [
      rename(id),
      turn,
    ]);
    await records.setItem(ORIENTATIONS_KEY, JSON.stringify(Object.fromEntries(entries)));
  }
}

async function migrateCameras(
  device: Pick<Device, 'keychain' | 'records'>,
  keys: string[],
  rename: Rename,
) {
  const oldKeys = cameraTable.ownKeys(keys).filter(key => isOldId(key.slice('camera/'.length)));
  for (const camera of await cameraTable.read(device.records, oldKeys)) {
    const announced = camera.id.startsWith('service:') || undefined;
    await storeCamera(device, { ...(camera as WirelessCamera), id: rename(camera.id), announced });
  }
  for (const batch of batchesOf(oldKeys)) {
    await device.records.removeMany(batch);
  }
}

/** One step of a Dropbox path, as format 1's releases sent it. */
const sentToDropbox = (name: string) =>
  name.replace(/[/\\\p{Cc}\p{Cs}\u{10000}-\u{10ffff}]/gu, '_').replace(/[. ]$/, '_');

const OldJobSchema = v.omit(JobSchema, ['owner']);

/** Even a queued job may have been retried by the next person, so no owner can be inferred. */
function withoutOwner(job: v.InferOutput<typeof OldJobSchema>): UploadJob {
  const migrated = {
    ...job,
    owner: UNKNOWN_OWNER,
    ...(job.provider === 'dropbox' && {
      folder: sentToDropbox(job.folder),
      remoteName: sentToDropbox(`${job.title}.jpg`),
    }),
    ...(job.state !== 'done' && { state: 'failed' as const, error: NOT_SENT }),
  };
  return { ...migrated, id: jobId(migrated) };
}

async function migrateJobs(records: Records, keys: string[]) {
  const table = new Table('upload/', OldJobSchema);
  const old = (await table.read(records, keys)).filter(job => !('owner' in job));
  await table.write(records, old.map(withoutOwner));
  await table.remove(records, old);
}

export async function migrateToFormat2(device: Pick<Device, 'keychain' | 'records'>) {
  const { records } = device;
  const salt = (await records.getItem(SALT_KEY)) ?? randomId();
  await records.setItem(SALT_KEY, salt);
  const rename = weakMapMemoize((id: string) => (isOldId(id) ? v5(id, salt) : id));
  const keys = await records.getAllKeys();
  await migratePhotos(records, keys, rename);
  await migrateOrientations(records, rename);
  await migrateCameras(device, keys, rename);
  await migrateJobs(records, keys);
  await records.removeMany([SALT_KEY]);
}
