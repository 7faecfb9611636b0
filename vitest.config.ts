import { defineConfig } from 'vitest/config';

/** The first two mock a module or the environment. The last is the slowest file, and starts first. */
const isolatedFiles = [
  'test/api/sign-in.test.ts',
  'test/property/money.test.ts',
  'test/release/phone-bundles.test.ts',
];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 25 } },
    // Each file's server has its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      { extends: true, test: { name: 'isolated', include: isolatedFiles } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{contract,server,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'dev/app', ...isolatedFiles],
          // Importing the server takes seconds, so these files share each worker's modules.
          isolate: false,
        },
      },
    ],
  },
});
