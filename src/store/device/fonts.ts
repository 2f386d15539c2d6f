import type { MarkFonts } from '../marks/model/textLayout';

/** Android has the first and iOS the second; Skia falls back from there, script by script. */
export const fonts: MarkFonts = { families: ['sans-serif', 'Helvetica Neue'] };
