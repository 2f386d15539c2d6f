import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { MarkFonts } from '../marks/model/textLayout';
import { askPreview } from './preview.web';

/** Skia cannot see a browser's fonts, so the preview's server lends it some. */
const families = await askPreview<string[]>('fonts');
const files = await Promise.all(
  families.map(family => Skia.Data.fromURI(`/preview/fonts/${family}`)),
);

function unpack(): SkTypefaceFontProvider {
  const provider = Skia.TypefaceFontProvider.Make();
  files.splice(0).forEach((data, i) => {
    provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data)!, families[i]!);
  });
  return provider;
}

let unpacked: SkTypefaceFontProvider | undefined;

/** They are unpacked for the first text. A tablet's launch spends nothing on fonts either. */
export const fonts: MarkFonts = {
  families,
  get provider() {
    return (unpacked ??= unpack());
  },
};
