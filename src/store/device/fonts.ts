import type { MarkFonts } from '../model/marks/textLayout';

/** Android has the first and iOS the second; Skia falls back from there, script by script. */
export const fonts: MarkFonts = { families: ['sans-serif', 'Helvetica Neue'] };
