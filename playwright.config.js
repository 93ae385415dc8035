const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./tests/support/chromium');

const port = process.env.PORT ?? '8190';

module.exports = defineConfig({
  testDir: 'tests/e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90000,
  expect: {timeout: 10000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 1180, height: 820},
    hasTouch: true,
    locale: 'en-US',
    launchOptions,
  },
  webServer: {command: 'node scripts/serve-web.mjs', env: {PORT: port}, port: Number(port)},
});
