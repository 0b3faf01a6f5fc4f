import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'test/{server,simulation}/**/*.test.js';
const isOnPostgres = Boolean(process.env.BROLGA_TEST_POSTGRES_URL);

export default defineConfig({
  test: {
    include: [SERVER_TESTS, isOnPostgres ? 'test/postgres/**/*.test.js' : '{core,server,dev}/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each file starts a server of its own, so sharing loaded modules between files is safe and much faster.
    isolate: false,
    // Node loads all but the tests itself, as it does in production. Vite's copies are slower to load and to run.
    server: { deps: { external: [/(?<!\.test)\.js$/] } },
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
