import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/node/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const BASE_URL = `http://127.0.0.1:${PORT}`;
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

/** Returns a time zone in which it is about noon, so that no run crosses midnight. */
function getNoonTimeZone(): string {
  const hoursWestOfUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;
}

// The sample data is created in Node, and its days must be the browser's. Workers inherit the value.
process.env.PREVIEW_TIME_ZONE ??= getNoonTimeZone();
process.env.TZ = process.env.PREVIEW_TIME_ZONE;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // CanvasKit and printing each take seconds on a busy 2-core machine.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: process.env.PREVIEW_TIME_ZONE,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    cwd: __dirname,
    url: BASE_URL,
    timeout: 240_000,
  },
});
