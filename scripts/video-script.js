// Metro's config requires this, so it is plain JavaScript.
const { buildSync } = require('esbuild');
const path = require('node:path');

exports.VIDEO_MODULE = 'virtual:video-script';

/** The source of that module: the video page's script, with the parts of mediabunny that it uses. */
exports.videoModuleSource = () => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../src/store/device/codecPage/video/main.page.ts')],
    bundle: true,
    minify: true,
    write: false,
    // The first web views with WebCodecs.
    target: ['ios16.4', 'chrome94'],
    tsconfigRaw: {},
  });
  return `export const VIDEO_SCRIPT = ${JSON.stringify(outputFiles[0].text)};\n`;
};
