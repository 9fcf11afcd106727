import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,backend,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/map/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // The routing engine's native module aborts the process when two threads load it.
    pool: 'forks',
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
