'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from '../../page/model/corners';
import type { LitPage } from '../../page/model/survey';

/** What Scan needs to know of one frame. Plain data, since it crosses threads. */
export interface Glimpse {
  corners: Corners;
}

export function glimpse(_frame: SkImage, { corners }: LitPage): Glimpse {
  return { corners };
}
