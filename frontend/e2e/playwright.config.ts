import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './support/chromium';
import { APP_PORT, BACKEND_PORT, BACKEND_URL, USES_RUNNING_SERVERS } from './support/ports';

const appServer = {
  command: `expo start dev --offline --port ${APP_PORT}`,
  cwd: '..',
  // Requesting the bundle makes the first test independent of Metro's cold build time.
  url: `http://localhost:${APP_PORT}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
  env: {
    CI: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
    EXPO_PUBLIC_DEV_BACKEND_PORT: BACKEND_PORT,
  },
  reuseExistingServer: USES_RUNNING_SERVERS,
  timeout: 600_000,
};

const backendServer = {
  command: `poetry run python -m dev --temporary --host 127.0.0.1 --port ${BACKEND_PORT}`,
  cwd: '../../backend',
  url: `${BACKEND_URL}/health`,
  // The default signal, SIGKILL, would leave the temporary database behind.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  timeout: 120_000,
} as const;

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
  webServer: USES_RUNNING_SERVERS ? [appServer] : [backendServer, appServer],
});
