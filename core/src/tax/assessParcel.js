import { addDays, sydneyDate } from '../calendar/dates.js';
import { dec, max, toCents } from '../money.js';
import { costBaseOf, followCost, followIndexedCost } from './costBase.js';
import { dayAfterAnniversary, getsDiscount, isHeldForAYear, isIndexed, RESET_DAY } from './discount.js';
import { createIndex, quarterEndOf } from './indexation.js';

// A parcel here is held or sold, as the books keep it. One from before the reset also has `reset_price`, which is
// what one of its units was then worth in AUD, or null if that is unknown.

const NOT_INDEXED = { reset_aud: null, deferred_aud: null, indexed_cost_aud: null, later_aud: null, awaited_cpi: [] };
const inCents = amount => amount?.toFixed(2) ?? null;

/** Capital that is returned on units already sold has no cost to come off, so all of it is a gain. */
const isPaidAfter = (soldOn, change) => change.is_payment && soldOn < change.on;

/** Any other change that falls due after the sale is made just before it. */
const changesOf = ({ cost_changes: changes }, soldOn) =>
  (changes ?? [])
    .filter(change => !isPaidAfter(soldOn, change))
    .map(change => (soldOn < change.on ? { ...change, on: soldOn } : change));

/** Follows a parcel's cost up to the reset, as `before`, and from then or its later purchase, as `after`. */
function followThroughReset(parcel, boughtOn, changes, index) {
  const follow = (on, amount) =>
    followIndexedCost(
      { on, amount },
      changes.filter(change => change.on > RESET_DAY),
      { index, indexedFrom: dayAfterAnniversary(boughtOn) },
    );
  const before = followCost(
    parcel.cost_aud,
    changes.filter(change => change.on <= RESET_DAY),
  );
  if (boughtOn > RESET_DAY) return { before, reset: null, after: follow(boughtOn, before.cost) };
  const reset = parcel.reset_price ? toCents(dec(parcel.qty).times(parcel.reset_price)) : null;
  return { before, reset, after: reset && follow(addDays(RESET_DAY, 1), reset) };
}

function indexedResult(disposal, taxpayer, { acquired_on: boughtOn, disposed_on: soldOn }) {
  const index = createIndex(taxpayer.cpi);
  const { before, reset, after } = followThroughReset(disposal, boughtOn, changesOf(disposal, soldOn), index);
  if (!after) return { gain_aud: null, discountable: false };

  const isLongHeld = isHeldForAYear(boughtOn, soldOn);
  const indexedCost = isLongHeld ? index.total(after.costs, soldOn) : after.cost;
  const proceeds = dec(disposal.proceeds_aud);
  // Indexation can wipe out a gain, but never makes a loss.
  const later = proceeds.lt(after.cost) ? proceeds.minus(after.cost) : max(proceeds.minus(indexedCost), 0);
  const deferred = reset?.minus(before.cost);
  return {
    gain_aud: inCents(later.plus(deferred ?? 0)),
    discountable: isLongHeld && Boolean(deferred?.gt(0)),
    reset_aud: inCents(reset),
    deferred_aud: inCents(deferred),
    indexed_cost_aud: inCents(indexedCost),
    later_aud: inCents(later),
    awaited_cpi: isLongHeld && proceeds.gt(after.cost) ? [...index.awaited] : [],
  };
}

/**
 * Adds Sydney dates and the result to the sale of one parcel, whose `cost_aud` becomes its cost after any changes.
 * A loss is a negative `gain_aud`, and an unknown result is null. Under indexation it is `deferred_aud` plus `later_aud`,
 * and only the first can be `discountable`.
 */
export function assessDisposal(disposal, taxpayer) {
  const [boughtOn, soldOn] = [sydneyDate(disposal.acquired_at), sydneyDate(disposal.disposed_at)];
  const cost = costBaseOf({ cost_aud: disposal.cost_aud, cost_changes: changesOf(disposal, soldOn) });
  const sale = Object.assign({}, disposal, NOT_INDEXED, {
    event: 'sale',
    acquired_on: boughtOn,
    disposed_on: soldOn,
    cost_aud: inCents(cost),
    cost_change_aud: disposal.cost_changes ? inCents(cost?.minus(disposal.cost_aud)) : null,
  });
  if (!cost) return Object.assign(sale, { gain_aud: null, discountable: false });
  if (isIndexed(taxpayer, soldOn)) return Object.assign(sale, indexedResult(disposal, taxpayer, sale));
  const gain = dec(disposal.proceeds_aud).minus(cost);
  const discountable = gain.gt(0) && getsDiscount(taxpayer, soldOn) && isHeldForAYear(boughtOn, soldOn);
  return Object.assign(sale, { gain_aud: inCents(gain), discountable });
}

/** The gains made where a parcel had no cost left to take a reduction, each shaped as an assessed disposal. */
export function assessExcesses(parcel, taxpayer) {
  if (!parcel.cost_changes || parcel.cost_aud === null) return [];
  const boughtOn = sydneyDate(parcel.acquired_at);
  const soldOn = parcel.disposed_at ? sydneyDate(parcel.disposed_at) : undefined;
  const changes = changesOf(parcel, soldOn);
  const paidLater = parcel.cost_changes
    .filter(change => isPaidAfter(soldOn, change))
    .map(({ on, amount }) => ({ on, amount: dec(amount).neg(), event: 'paid_after_sale' }));
  const index = createIndex(taxpayer.cpi);
  const { before, after } =
    changes.length > 0 && isIndexed(taxpayer, changes.at(-1).on)
      ? followThroughReset(parcel, boughtOn, changes, index)
      : { before: followCost(parcel.cost_aud, changes) };

  return [...before.excesses, ...(after?.excesses ?? []), ...paidLater].map(({ on, amount, event = 'excess' }) => ({
    ...NOT_INDEXED,
    ...{ event, symbol: parcel.symbol, qty: parcel.qty, acquired_on: boughtOn, disposed_on: on },
    ...{ cost_aud: '0', cost_change_aud: null, proceeds_aud: inCents(amount), gain_aud: inCents(amount) },
    discountable: getsDiscount(taxpayer, on) && !isIndexed(taxpayer, on) && isHeldForAYear(boughtOn, on),
    ...(isIndexed(taxpayer, on) && {
      later_aud: inCents(amount),
      awaited_cpi: [...index.awaited].filter(quarterEnd => quarterEnd <= quarterEndOf(on)),
    }),
  }));
}
