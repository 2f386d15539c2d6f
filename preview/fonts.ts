/** Fonts for text marks in the browser, in order of fallback. Tablets use their own. */
export const FONT_FILES: Record<string, string> = {
  dejavu: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  chinese:
    require.resolve('@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff2'),
  devanagari:
    require.resolve('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2'),
  emoji: require.resolve('@fontsource/noto-emoji/files/noto-emoji-emoji-700-normal.woff2'),
};
