import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './support/chromium';

const APP_PORT = Number(process.env.E2E_PORT ?? 18081);

export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      command: `expo start dev --offline --port ${APP_PORT}`,
      cwd: '..',
      // Requesting the bundle makes the first test independent of Metro's cold build time.
      url: `http://localhost:${APP_PORT}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      env: { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
      reuseExistingServer: process.env.E2E_PORT !== undefined,
      timeout: 600_000,
    },
  ],
});
