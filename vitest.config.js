import { configDefaults, defineConfig } from 'vitest/config';

const SERVER_TESTS = 'test/{server,simulation}/**/*.test.js';
const OTHER_TESTS = process.env.BROLGA_TEST_POSTGRES_URL
  ? 'test/postgres/**/*.test.js'
  : '{core,server,dev}/**/*.test.js';

/** `npm run test:long` runs these, which keeps `npm test` within ten minutes on two cores. */
const LONG_TESTS = [
  'test/server/plans/fiveYears.test.js',
  'test/simulation/*.test.js',
  'test/server/sandbox/story.test.js',
  'test/server/releases/*.test.js',
  'test/server/plans/{rebalance,reinvestment}.test.js',
  'test/server/debits/debits.test.js',
  'test/server/performance/performance.test.js',
  'test/server/options/{options,windUp}.test.js',
  'test/server/reconciliations/close.test.js',
  'test/server/corporateActions/capital.test.js',
  'test/server/reports/{exports,statement,taxYear}.test.js',
  'test/server/sandbox/controls.test.js',
  'test/server/catalogue/publicData.test.js',
  'test/server/system/serve.test.js',
];

/** What `--mode` picks. Without one, every test runs. */
const MODES = {
  quick: { exclude: [...configDefaults.exclude, ...LONG_TESTS, 'test/server/fuzz/**'] },
  long: { include: LONG_TESTS },
};

// Sequelize makes much short-lived garbage, and no core is free to help collect it.
const HEAP_FLAGS = [
  '--min-semi-space-size=32',
  '--max-semi-space-size=32',
  '--initial-old-space-size=512',
  '--single-threaded-gc',
];

export default defineConfig(({ mode }) => ({
  test: {
    include: [SERVER_TESTS, OTHER_TESTS],
    ...MODES[mode],
    globalSetup: 'test/support/globalSetup.js',
    // Each file starts a server of its own, so sharing loaded modules between files is safe and much faster.
    isolate: false,
    // Node loads all but the tests itself, as it does in production. Vite's copies are slower to load and to run.
    server: { deps: { external: [/(?<!\.test)\.js$/] } },
    execArgv: HEAP_FLAGS,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
}));
