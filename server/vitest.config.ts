import { defineConfig } from 'vitest/config';

/** `--mode s3` stores files in SeaweedFS; `--mode scale` also alternates requests between two instances. */
export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'scale' ? 'test/**/*.test.ts' : '{src,dev,test}/**/*.test.ts'],
    globalSetup: [
      'test/support/createTemplateDatabase.ts',
      ...(mode === 's3' || mode === 'scale' ? ['test/support/seaweedFs.ts'] : []),
    ],
    provide: { instanceCount: mode === 'scale' ? 2 : 1 },
    // Each test file holds connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Text recognition forks a TypeScript worker.
    execArgv: ['--import', 'tsx'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
