const { defineConfig } = require('@playwright/test');
const { CHROMIUM_ARGS, gstreamerPython, program } = require('./testing/programs');

['ffmpeg', 'motion', 'pdftoppm', 'qpdf', 'ustreamer'].forEach(program);
gstreamerPython();

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.js',
  // Software WebGL takes several cores for one live picture.
  workers: Number(process.env.WORKERS ?? 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    viewport: { width: 1280, height: 800 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: program('chromium'), args: CHROMIUM_ARGS },
  },
});
