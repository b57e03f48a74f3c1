import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  EXPO_PORT,
  GATEWAY_TOKEN,
  PREVIEW_ORIGIN,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 300_000;

function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(directory, name),
      ),
    )
    .find(existsSync);
}

const serverDefaults = {
  timeout: SERVER_START_TIMEOUT_MS,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
} as const;

export default defineConfig({
  // The tests share the dev server's movable clock.
  workers: 1,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      timeout: 600_000,
    },
  ],
  webServer: [
    {
      ...serverDefaults,
      command: 'go run ./dev/cmd/devserver -reset',
      cwd: 'server',
      env: { HTTP_ADDR: `127.0.0.1:${API_PORT}`, DATABASE_URL, GATEWAY_TOKEN },
      url: `${API_URL}/readyz`,
    },
    {
      ...serverDefaults,
      command: `npm run preview -- --localhost --port ${EXPO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      // Requesting the bundle builds it before the first test starts.
      url: `${PREVIEW_ORIGIN}/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=false`,
    },
  ],
});
