import { disposing, imageFromJpeg } from '../../lib/images';
import { rasterOf, type Raster } from '../../lib/pixels';

/** Null if Skia cannot decode it. */
export function decodeRaster(jpeg: Uint8Array): Raster | null {
  const lazy = imageFromJpeg(jpeg);
  try {
    return lazy && disposing(lazy, rasterOf);
  } catch (error) {
    if (error instanceof WebAssembly.RuntimeError) {
      throw error;
    }
    return null;
  }
}
