import { hasFields, Table } from '../lib/records';
import type { Device } from '../types';
import type { CameraSource, WiredCamera, WirelessCamera } from './model/cameras';
import { USUAL_PLACES } from './model/places';

type Storage = Pick<Device, 'keychain' | 'records'>;

/** Any part of a path can be a password, so all but the well-known ones are kept in the keychain. */
type StoredCamera = WiredCamera | (Omit<WirelessCamera, 'path'> & { path?: string });

const PUBLIC_PATHS = USUAL_PLACES.flatMap(place => place.paths);

export const ORIENTATIONS_KEY = 'orientations';

const isNamed = hasFields<CameraSource>({ id: 'string', name: 'string' });
const hasHost = hasFields<WirelessCamera>({ address: 'string', port: 'number' });

export const cameraTable = new Table(
  'camera/',
  (value): value is StoredCamera =>
    isNamed(value) && (value.kind === 'wired' || (value.kind === 'wireless' && hasHost(value))),
);

const secretKey = (id: string) => `camera.${id}`;

/** A keychain that fails costs the path alone, which the teacher can type again. */
export async function storeCamera({ keychain, records }: Storage, camera: CameraSource) {
  if (camera.kind === 'wired' || PUBLIC_PATHS.includes(camera.path)) {
    await cameraTable.write(records, [camera]);
  } else {
    await cameraTable.write(records, [{ ...camera, path: undefined }]);
    await keychain.write(secretKey(camera.id), camera.path).catch(console.warn);
  }
}

/** A tablet that was restored from a backup has no secrets. There `/` has the port searched. */
export async function readCameras({ keychain, records }: Storage): Promise<CameraSource[]> {
  const secretPath = (id: string) => keychain.read(secretKey(id)).catch(console.warn);
  return Promise.all(
    (await cameraTable.read(records)).map(async camera =>
      camera.kind === 'wired'
        ? camera
        : { ...camera, path: camera.path ?? (await secretPath(camera.id)) ?? '/' },
    ),
  );
}
