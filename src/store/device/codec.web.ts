import type { Codec } from '../lib/codec';
import { imageOf, rasterOf } from '../lib/pixels';
import { decoder, encoder } from './runtimes.web';

/** Skia's objects cannot leave their thread in a browser, so pixels go to and fro. */
export const codec: Codec = {
  async decode(jpeg) {
    const raster = await decoder.run('decode', jpeg);
    return raster && imageOf(raster);
  },

  encode: async (image, quality) => encoder.run('encode', rasterOf(image), quality),
};
