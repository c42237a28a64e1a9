import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../e2e/support/buildPreview.ts',
  timeout: 600_000,
  projects: [
    { name: 'phone', use: { viewport: { width: 393, height: 852 } } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    {
      name: 'large-text',
      use: {
        storageState: {
          cookies: [],
          origins: [
            { origin: baseConfig.use?.baseURL ?? '', localStorage: [{ name: 'lintel.fontScale', value: '2' }] },
          ],
        },
      },
    },
    { name: 'tablet', use: { viewport: { width: 834, height: 1194 } } },
  ],
});
