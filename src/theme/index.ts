import { useColorScheme } from 'react-native';
import { dark, light, type Colors } from './colors';

export type { ColorName, Colors } from './colors';
export * from './metrics';

export const useColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

/** Makes a hook for styles that depend on the colour scheme; each scheme's are built once. */
export function themed<Styles>(build: (colors: Colors) => Styles): () => Styles {
  const [lightStyles, darkStyles] = [build(light), build(dark)];
  return function useStyles() {
    return useColors() === dark ? darkStyles : lightStyles;
  };
}
