import { REAL_CLOCK } from '../../bin/serverCommands.js';

// Loaded into `brolga serve` when the suite runs on a weekend or holiday, so that an ETF order is sent instead of queued.
REAL_CLOCK.now = () => new Date(Date.now() + Number(process.env.MS_UNTIL_OPEN));
