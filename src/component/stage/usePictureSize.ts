import type { SkImage } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../store/lib/geometry';

/** Watches frames on the UI runtime, and renders only when their size changes. */
export function usePictureSize(picture: SharedValue<SkImage | null>): Size | null {
  const [dimensions, setDimensions] = useState('');
  useAnimatedReaction(
    () => {
      const image = picture.value;
      return image ? `${image.width()} ${image.height()}` : '';
    },
    (now, before) => {
      if (now && now !== before) {
        scheduleOnRN(setDimensions, now);
      }
    },
  );
  return useMemo(() => {
    const [width, height] = dimensions.split(' ').map(Number);
    return width && height ? { width, height } : null;
  }, [dimensions]);
}
