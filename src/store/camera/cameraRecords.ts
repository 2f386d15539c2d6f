import { logError } from '../lib/log';
import { Table } from '../lib/records';
import type { Device } from '../types';
import { CameraSchema, type CameraSource } from './model/cameras';
import { USUAL_PLACES } from './model/places';

type Storage = Pick<Device, 'keychain' | 'records'>;

const PUBLIC_PATHS = USUAL_PLACES.flatMap(place => place.paths);

export const ORIENTATIONS_KEY = 'orientations';

export const cameraTable = new Table('camera/', CameraSchema);

const secretKey = (id: string) => `camera.${id}`;

/** A keychain that fails costs the path alone, which the teacher can type again. */
export async function storeCamera({ keychain, records }: Storage, camera: CameraSource) {
  if (camera.kind === 'wired' || PUBLIC_PATHS.includes(camera.path)) {
    await cameraTable.write(records, [camera]);
  } else {
    await cameraTable.write(records, [{ ...camera, path: undefined }]);
    await keychain.write(secretKey(camera.id), camera.path).catch(logError);
  }
}

/** A tablet that was restored from a backup has no secrets. There `/` has the port searched. */
export async function readCameras({ keychain, records }: Storage): Promise<CameraSource[]> {
  const secretPath = (id: string) => keychain.read(secretKey(id)).catch(logError);
  return Promise.all(
    (await cameraTable.read(records)).map(async camera =>
      camera.kind === 'wired'
        ? camera
        : { ...camera, path: camera.path ?? (await secretPath(camera.id)) ?? '/' },
    ),
  );
}
