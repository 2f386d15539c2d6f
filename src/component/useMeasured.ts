import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../store/lib/geometry';

/** A view's size, from its first layout on. */
export function useMeasured() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser lays a covered screen out at no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return [size, onLayout] as const;
}
