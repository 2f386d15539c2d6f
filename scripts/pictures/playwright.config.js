const base = require('../../playwright.config');

module.exports = {
  ...base,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: require.resolve('../../e2e/support/build.js'),
};
