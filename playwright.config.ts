import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './scripts/lib/chromium';

// Not the app's own port, so that tests can run while it is open.
const port = Number(process.env.E2E_PORT ?? 4818);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    // Each test would fetch the whole app again. Those that need it turn it on.
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } }, grepInvert: /@tablet/ },
    { name: 'tablet', use: { viewport: { width: 1024, height: 768 } }, grep: /@both|@tablet/ },
  ],
  webServer: { command: `npm run web -- --port ${port}`, port, timeout: 180_000 },
});
