import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules', 'dev/app'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 25 } },
    // Each file's server has its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Files share no state but imported modules, which take seconds to load again.
    isolate: false,
  },
});
