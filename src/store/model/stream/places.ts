import type { CameraAddress } from '../address';

/** A port and the paths to try on it, in order. */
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
    return usual;
  }
  const paths = [
    ...(path ? [path] : []),
    ...(usual.find(place => place.port === port)?.paths ?? []),
    ...usual.flatMap(place => place.paths),
  ];
  return [{ port, paths: [...new Set(paths)] }];
}
