const {defineConfig} = require('@playwright/test');
const {chromiumPath} = require('./dev/chromium');

const preview = 'dev --outDir ../build/browser-tests';

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: {executablePath: chromiumPath()},
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    timezoneId: 'Asia/Tokyo',
  },
  webServer: {
    command: `vite build ${preview} --logLevel error && vite preview ${preview}`,
    env: {NO_COLOR: '1', FORCE_COLOR: '0'},
    // Vite takes the first free port, and the named group becomes PREVIEW_URL.
    wait: {stdout: /(?<preview_url>http:\/\/127\.0\.0\.1:\d+)/},
    timeout: 120_000,
  },
});
