import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** Must finish before anything that uses Skia is imported. */
export const loadSkia = () => LoadSkiaWeb({ locateFile: () => wasmUrl });
