import { approvalSubject } from '../approvalSubject.js';
import { dec, max, roundTo } from '../money.js';

export const STOP_DAYS = 90;
export const TRAIL_PLACES = 2;
const TERMS = ['qty', 'stop_price', 'trail_pct', 'limit_price', 'target_price'];

export const canHaveStop = instrument => instrument.class !== 'option';

/** What a person chooses about a stop, with null for whatever they left out. */
export const termsOf = request => Object.fromEntries(TERMS.map(field => [field, request[field] ?? null]));

/** The terms of a stop that exists. A trail's price is not one of them. */
export const chosenTerms = stop => termsOf(stop.trail_pct ? { ...stop, stop_price: null } : stop);

/** A stop's terms with its `stop_price` or `target_price` moved. A trail takes the percentage that gives that price. */
export function movedTerms(stop, moved) {
  const pctAt = price => roundTo(dec(100).minus(dec(price).times(100).div(stop.high_price)), TRAIL_PLACES);
  const trail = stop.trail_pct &&
    moved.stop_price && { trail_pct: max(pctAt(moved.stop_price), `1e-${TRAIL_PLACES}`).toFixed() };
  return chosenTerms({ ...stop, ...moved, ...trail });
}

export const stopApproval = (accountId, request) =>
  approvalSubject('stop', { account_id: accountId, symbol: request.symbol, ...termsOf(request) });

export const stopChangeApproval = (id, request) => approvalSubject('stop_change', { id, ...termsOf(request) });
