import { approvalSubject } from '../../approvalSubject.js';

/** The legs and the units to sell are named, so that nothing else is sold and an edit made meanwhile voids it. */
export const rebalanceApproval = (source, { id, sales }) =>
  approvalSubject('rebalance', { of: source.id, legs: source.legs, id, sales });
