import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{app/src,core,server,dev}/**/*.test.ts'],
    setupFiles: 'server/test/support/seeded.ts',
    // Far from any school's zone, so that a date taken from the server's clock shows up as wrong.
    env: { TZ: 'America/Los_Angeles' },
    execArgv: ['--import', './dev/server/tsxInThreads.js'],
    // A file's server opens up to 15 connections, and a stock PostgreSQL allows 100.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
