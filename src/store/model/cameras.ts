export interface Endpoint {
  address: string;
  port: number;
  path: string;
}

export interface WiredCamera {
  kind: 'wired';
  id: string;
  name: string;
  lastConnectedAt?: string;
}

export interface WirelessCamera extends Endpoint {
  kind: 'wireless';
  id: string;
  name: string;
  lastConnectedAt?: string;
}

export type CameraSource = WiredCamera | WirelessCamera;

export interface AnnouncedService {
  name: string;
  address: string;
  port: number;
}

export const hostOf = ({ address, port }: Omit<Endpoint, 'path'>) => `${address}:${port}`;

const urlOf = (endpoint: Endpoint) => hostOf(endpoint) + endpoint.path;

const ANNOUNCED = 'service:';

/** Known by its announced name, so that it stays one camera when its address changes. */
export const announcedCamera = (name: string, endpoint: Endpoint): WirelessCamera => ({
  kind: 'wireless',
  id: ANNOUNCED + name,
  name,
  ...endpoint,
});

/** False for another announced camera that once had the service's address. */
export const isCameraOf = (service: AnnouncedService, camera: WirelessCamera) =>
  hostOf(camera) === hostOf(service) &&
  (camera.id === ANNOUNCED + service.name || !camera.id.startsWith(ANNOUNCED));

/** The known camera at a typed address, or a new one. */
export function cameraAt(endpoint: Endpoint, known: WirelessCamera[]): WirelessCamera {
  const id = urlOf(endpoint);
  const name = `Camera ${endpoint.address}`;
  return known.find(camera => urlOf(camera) === id) ?? { kind: 'wireless', id, name, ...endpoint };
}

export function isCameraSource(value: unknown): value is CameraSource {
  const camera = value as Partial<Record<keyof WirelessCamera, unknown>> | null;
  return (
    typeof camera?.id === 'string' &&
    typeof camera.name === 'string' &&
    (camera.kind === 'wired' ||
      (camera.kind === 'wireless' &&
        typeof camera.address === 'string' &&
        typeof camera.port === 'number' &&
        typeof camera.path === 'string'))
  );
}
