import type { CameraAddress } from './address';

/** A port and the paths to try on it, in order. One without paths is where RTSP would be. */
export interface StreamPlace {
  port: number;
  paths: string[];
}

/** Where common Motion JPEG servers keep their streams; docs/cameras.md names them. */
export const USUAL_PLACES: StreamPlace[] = [
  { port: 8080, paths: ['/video', '/?action=stream', '/stream'] },
  { port: 4747, paths: ['/video', '/mjpegfeed'] },
  { port: 81, paths: ['/stream', '/'] },
  { port: 8081, paths: ['/'] },
  {
    port: 80,
    paths: [
      '/',
      '/axis-cgi/mjpg/video.cgi',
      '/videostream.cgi',
      '/video.cgi',
      '/video.mjpg',
      '/mjpg/video.mjpg',
    ],
  },
  { port: 554, paths: [] },
  { port: 8554, paths: [] },
];

/**
 * A URL with a path is taken at its word. One that ends in `/` is usually the camera's home page,
 * so it is tried first and then searched like a bare address.
 */
export function placesFor({ port, path }: CameraAddress, usual: StreamPlace[]): StreamPlace[] {
  if (path !== undefined && path !== '/') {
    return [{ port: port ?? 80, paths: [path] }];
  }
  if (port === undefined) {
    return usual.filter(place => place.paths.length > 0);
  }
  const paths = [
    ...(path ? [path] : []),
    ...(usual.find(place => place.port === port)?.paths ?? []),
    ...usual.flatMap(place => place.paths),
  ];
  return [{ port, paths: [...new Set(paths)] }];
}

/** Where to ask whether a camera without Motion JPEG speaks RTSP. A URL is taken at its word. */
export function rtspPortsFor({ port, path }: CameraAddress, usual: StreamPlace[]): number[] {
  if (path !== undefined && path !== '/') {
    return [];
  }
  return port ? [port] : usual.filter(({ paths }) => paths.length === 0).map(place => place.port);
}
