import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Rect } from '../../store/lib/geometry';

/** A rectangle from React, as a canvas takes it. */
export function useFollowing({ x, y, width, height }: Rect): SharedValue<Rect> {
  const shared = useSharedValue({ x, y, width, height });
  useLayoutEffect(() => shared.set({ x, y, width, height }), [shared, x, y, width, height]);
  return shared;
}
