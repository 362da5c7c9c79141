import { defineConfig } from '@playwright/test';
import which from 'which';

const TEST_PORT = 8091;

/** `PREVIEW_URL` points the tests at a running `npm run dev` instead of a server of their own. */
const previewUrl = process.env.PREVIEW_URL as string | undefined;
const chromiumPath = process.env.CHROMIUM_PATH as string | undefined;
const baseURL = previewUrl ?? `http://localhost:${TEST_PORT}`;

export default defineConfig({
  workers: 1,
  fullyParallel: true,
  // Without a GPU, Chromium renders Skia in software.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    launchOptions: {
      executablePath: chromiumPath ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader', '--disable-background-networking'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.browser.ts', timeout: 900_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${TEST_PORT}`,
        // Requesting the bundle makes the first, slow build part of the start-up.
        url: `${baseURL}/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes`,
        env: { EXPO_UNSTABLE_HEADLESS: '1' },
        timeout: 600_000,
      },
});
