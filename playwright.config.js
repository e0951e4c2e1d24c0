const { availableParallelism } = require('node:os');

const { defineConfig } = require('@playwright/test');

const { findChromium, PHONE } = require('./tests/browser/chromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  // A percentage would count every core of the host, also in a container that may use only two.
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve dist/web --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-compression`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
