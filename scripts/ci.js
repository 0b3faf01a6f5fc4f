// What .ci/run checks after `npm test`.
import { runLanes } from './runLanes.js';

await runLanes(
  // These wait for browsers, restarts and reconnections, so they leave the machine some room.
  // Playwright's suites share test-results/, and so a lane.
  [
    ['test:journeys', 'test:screens'],
    ['crash-test -- 4', 'test:fix', 'test:mail', 'test:full-disk'],
  ],
  [['test:long'], ['test:fuzz'], ['test:phones', 'test:bundles'], ['test:package']],
  // Its failover tests run against the clock, so it has the machine to itself.
  [['test:postgres']],
);
