import { drawToBytes, loadCanvasKit } from './canvasKit';
import { serveMjpeg } from './mjpegServer';
import { PAGE_SIZE, samplePage } from './samplePage';

const FRAMES_PER_SWING = 60;

export async function serveSampleCamera() {
  const kit = await loadCanvasKit();
  const draw = samplePage(kit);
  const frames = Array.from({ length: FRAMES_PER_SWING }, (_, n) =>
    drawToBytes(kit, { ...PAGE_SIZE, format: 'JPEG', quality: 85 }, canvas =>
      draw(canvas, n / FRAMES_PER_SWING),
    ),
  );
  const camera = await serveMjpeg({ frame: n => frames[n % FRAMES_PER_SWING]! });
  return { ...camera, service: { name: 'Sample camera', address: '127.0.0.1', port: camera.port } };
}
