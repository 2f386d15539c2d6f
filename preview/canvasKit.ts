import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import { createRequire } from 'node:module';

/** Skia for Node. Only the full build encodes JPEG. */
export const loadCanvasKit = (): Promise<CanvasKit> =>
  createRequire(__filename)('canvaskit-wasm/bin/full/canvaskit')();

interface Encoding {
  width: number;
  height: number;
  format: 'JPEG' | 'PNG';
  quality?: number;
}

export function drawToBytes(
  kit: CanvasKit,
  { width, height, format, quality }: Encoding,
  draw: (canvas: Canvas) => void,
): Uint8Array {
  const surface = kit.MakeSurface(width, height)!;
  surface.getCanvas().clear(kit.TRANSPARENT);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(kit.ImageFormat[format], quality)!;
  image.delete();
  surface.dispose();
  return bytes;
}
