// What .ci/run checks after `npm test`.
import { runLanes } from './runLanes.js';

await runLanes(
  // These wait for browsers, restarts and reconnections, so only two run at once.
  // Playwright's suites share test-results/, and so a lane.
  [
    ['test:journeys', 'test:screens'],
    ['crash-test -- 4', 'test:fix', 'test:mail', 'test:full-disk'],
  ],
  // Each of Jest's workers would compile the whole app for itself.
  [['test:long -- --maxWorkers 2'], ['test:fuzz', 'test:bundles'], ['test:phones -- --runInBand'], ['test:package']],
  // Its failover tests run against the clock, so it has the machine to itself.
  [['test:postgres']],
);
