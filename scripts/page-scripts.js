// Metro's config requires this, so it is plain JavaScript.
const { buildSync } = require('esbuild');
const path = require('node:path');

const bundle = (entry, define = {}) =>
  buildSync({
    entryPoints: [path.join(__dirname, '../src/store/device/codecPage', entry)],
    bundle: true,
    minify: true,
    write: false,
    define,
    // The first web views with WebCodecs.
    target: ['ios16.4', 'chrome94'],
    tsconfigRaw: {},
  }).outputFiles[0].text;

exports.decoderScript = () =>
  bundle('decoder/main.page.ts', {
    WORKER_SCRIPT: JSON.stringify(bundle('decoder/worker.page.ts')),
  });

const moduleOf = script => `export const SCRIPT = ${JSON.stringify(script)};\n`;

/** The source of each module that holds one of the codec page's scripts, by its name. */
exports.pageModules = () =>
  new Map([
    ['virtual:decoder-script', moduleOf(exports.decoderScript())],
    ['virtual:video-script', moduleOf(bundle('video/main.page.ts'))],
  ]);
