import { loadCanvasKit } from './canvasKit';
import { deskFilm, type DeskFilm } from './deskFilm';
import { serveMjpeg } from './mjpegServer';

const FPS = 10;
const PARTS = [0.55, 0.85, 0.95];

const lasting = (seconds: number, frame: () => Uint8Array) =>
  Array.from({ length: Math.round(seconds * FPS) }, () => frame);

/** A hand brings the sheet, leaves it for a while, and takes it away. */
function turnOf(film: DeskFilm, n: number) {
  const coming = PARTS.map(part => () => film.laying(n, part));
  const held = lasting(0.5, () => film.laying(n));
  return [
    ...coming,
    ...held,
    ...lasting(4, () => film.still(n)),
    ...held,
    ...[...coming].reverse(),
    ...lasting(0.5, film.empty),
  ];
}

export async function serveDeskCamera() {
  const film = deskFilm(await loadCanvasKit(), { size: { width: 1440, height: 1080 } });
  const frames = film.names.flatMap((_, n) => turnOf(film, n));
  // Counts the frames sent, so that none is skipped while the first round is being drawn.
  let sent = 0;
  const camera = await serveMjpeg({ fps: FPS, frame: () => frames[sent++ % frames.length]!() });
  return { ...camera, service: { name: 'Sample desk', address: '127.0.0.1', port: camera.port } };
}
