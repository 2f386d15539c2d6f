import type { Raster } from '../../lib/pixels';
import { serve } from './serve.web';

const RGBA = { format: 'RGBA' } as const;

/** Null if EXIF turns the picture, which `copyTo` would ignore. */
async function byBrowser(jpeg: Uint8Array, spare: Raster | null): Promise<Raster | null> {
  const decoder = new ImageDecoder({ data: jpeg, type: 'image/jpeg' });
  let frame: (VideoFrame & { rotation?: number; flip?: boolean }) | undefined;
  try {
    frame = (await decoder.decode()).image;
    if (frame.rotation || frame.flip) {
      return null;
    }
    const { width, height } = frame.visibleRect!;
    const length = width * height * 4;
    const data = spare?.data.length === length ? spare.data : new Uint8Array(length);
    await frame.copyTo(data, RGBA);
    return { width, height, data };
  } finally {
    frame?.close();
    decoder.close();
  }
}

async function bySkia(jpeg: Uint8Array): Promise<Raster | null> {
  const { decodeRaster } = await import('./decodeRaster.web');
  return decodeRaster(jpeg);
}

const jobs = {
  /**
   * The browser's decoder is as quick as a tablet's, but refuses some pictures that a tablet takes,
   * such as one with no end marker. Skia is loaded for those.
   */
  decode: async (jpeg: Uint8Array, spare: Raster | null) =>
    (await byBrowser(jpeg, spare).catch(() => null)) ?? bySkia(jpeg),
};

export type DecoderJobs = typeof jobs;

serve(jobs);
