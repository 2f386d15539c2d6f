import { useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light, type Colors } from './colors';
import { size } from './metrics';

export type { ColorName, Colors } from './colors';
export * from './metrics';

export const useColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

/**
 * A phone or a split view is `narrow` one way up and `short` the other, and `compact` both ways.
 * Only a `wide` window has room for a full header in large type.
 */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const [narrow, short] = [width < size.narrowWindow, height < size.shortWindow];
  return {
    narrow,
    short,
    compact: narrow || short,
    wide: width >= size.wideWindow && !short,
    landscape: width > height,
  };
}

/** Makes a hook for styles that depend on the colour scheme; each scheme's are built once. */
export function themed<Styles>(build: (colors: Colors) => Styles): () => Styles {
  const [lightStyles, darkStyles] = [build(light), build(dark)];
  return function useStyles() {
    return useColors() === dark ? darkStyles : lightStyles;
  };
}
