const base = require('../../playwright.config');

module.exports = {
  ...base,
  testDir: '.',
  testMatch: '*.bench.js',
  outputDir: `../../${base.outputDir}`,
  workers: 1,
  timeout: 1800000,
  reporter: 'dot',
  webServer: {...base.webServer, cwd: '../..'},
};
