import { Skia } from '@shopify/react-native-skia';
import type { MarkFonts } from '../marks/model/textLayout';
import { askPreview } from './preview.web';

/** Skia cannot see a browser's fonts, so the preview's server lends it some. */
const families = await askPreview<string[]>('fonts');
const provider = Skia.TypefaceFontProvider.Make();

await Promise.all(
  families.map(async family => {
    const data = await Skia.Data.fromURI(`/preview/fonts/${family}`);
    provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data)!, family);
  }),
);

export const fonts: MarkFonts = { families, provider };
