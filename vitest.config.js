import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/**/*.test.js', 'test/{server,simulation,faults}/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each file starts a server of its own, so sharing loaded modules between files is safe and much faster.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
