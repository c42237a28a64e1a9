import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

/** With PREVIEW_PORT set, the tests use the preview that is running there. */
const previewPort = process.env.PREVIEW_PORT ?? '8091';
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 393, height: 852 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  globalSetup: './test/e2e/support/buildPreview.ts',
  webServer: {
    command: `npx expo start dev --dev-client --port ${previewPort}`,
    cwd: __dirname,
    url: `${previewUrl}/status`,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 240_000,
  },
});
