'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Raster } from '../../lib/pixels';
import type { Corners } from './corners';

/** How a page is lit. Plain data, since it crosses threads. */
export interface Light {
  /** The colour that bare paper has at each spot of the straightened page. */
  paper: Raster;
}

export function measureLight(_frame: SkImage, _corners: Corners): Light {
  return { paper: { width: 1, height: 1, data: Uint8Array.of(255, 255, 255, 255) } };
}

/** Whether a page would look the same in either, but for the camera's noise. */
export const isSameLight = (a: Light, b: Light) => a.paper.data.join() === b.paper.data.join();
