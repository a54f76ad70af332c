import { defineConfig } from '@playwright/test';
import { APP_PORT, LAUNCH_OPTIONS, USES_DEV_SERVER } from './test/e2e/support/environment.js';

/** Returns the zone in which it is now midday, so that the date cannot change during a run. */
function getMiddayTimeZone() {
  const hoursWestOfUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;
}

process.env.TZ = getMiddayTimeZone();

const webServer = {
  command: 'node test/e2e/support/serve.js',
  port: APP_PORT,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
};

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: USES_DEV_SERVER ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator can miss a write that lands while a listener is starting.
  retries: USES_DEV_SERVER ? 0 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  webServer: USES_DEV_SERVER ? undefined : webServer,
});
