// What a worker gets for `@shopify/react-native-skia`, whose own entry needs a page and React.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { loadSkia } from './loadSkia';

export * from '@shopify/react-native-skia/lib/module/skia/types';

await loadSkia();

export const Skia = JsiSkApi(globalThis.CanvasKit);
