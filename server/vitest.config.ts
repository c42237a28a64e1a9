import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: ['test/support/createTemplateDatabase.ts'],
    // Each test file holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Text recognition forks a TypeScript worker.
    execArgv: ['--import', 'tsx'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
