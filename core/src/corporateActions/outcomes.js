import { sydneyDate } from '../calendar/dates.js';
import { dec, QTY_PLACES, roundDown, sum, sumIfKnown, sumOf, toCents, ZERO } from '../money.js';
import { sizeDown } from '../orders/sizes.js';
import { applyMovement, rescaleQty } from '../parcels/holding.js';
import { inAud } from '../valuation.js';

// A capital action changes what a holding cost, ends it, or gives units of another instrument, `terms.into`, for it.
// `terms.price` is the value of one of those, and `terms.amount` is the cash for each old unit.

export const ENDING_KINDS = ['takeover', 'worthless'];
export const CAPITAL_KINDS = [...ENDING_KINDS, 'capital_return', 'demerger', 'chain_split', 'airdrop'];

export const kindInWords = kind => (kind === 'worthless' ? 'write-off' : kind.replace('_', ' '));

/** What a ratio makes of `qty` units: those that are `kept`, and the `fraction` that cannot be traded and is paid in cash. */
export function splitUnits(qty, ratio, instrument) {
  const rescaled = rescaleQty(qty, ratio);
  const kept = sizeDown(instrument, rescaled);
  return { kept, fraction: rescaled.minus(kept) };
}

function newUnits(qty, ratio, into) {
  if (!into) return { kept: ZERO, fraction: ZERO };
  // Nobody pays for a coin's dust, so it is kept.
  return into.class === 'crypto' ? { kept: rescaleQty(qty, ratio), fraction: ZERO } : splitUnits(qty, ratio, into);
}

/** What `qty` units get: new units of the instrument `into`, their own `cash`, and that with the fraction's as `paid`. */
export function entitlementOf({ ratio, amount = 0, price = 0 }, qty, into) {
  const { kept, fraction } = newUnits(qty, ratio, into);
  const cash = toCents(dec(qty).times(amount));
  return { kept, fraction, cash, paid: cash.plus(toCents(fraction.times(price))) };
}

/** Shares `units` among the `carried` parcels. `cost` is in the instrument's currency, and serves only for its average. */
function inNewUnits(carried, units, costOf) {
  let [left, oldLeft] = [units, sumOf(carried, 'qty')];
  const parcels = carried.map(parcel => {
    const qty = roundDown(left.times(parcel.qty).div(oldLeft), QTY_PLACES);
    [left, oldLeft] = [left.minus(qty), oldLeft.minus(parcel.qty)];
    return { ...parcel, qty: qty.toFixed(), cost: costOf(parcel) };
  });
  const perNewUnit = step => ({ ...step, units: sumOf(carried, 'qty').times(step.units).div(units).toFixed() });
  return parcels
    .filter(parcel => parcel.qty !== '0')
    .map(({ origins, ...parcel }) => ({ ...parcel, origins: [...origins.slice(0, -1), perNewUnit(origins.at(-1))] }));
}

/** The movement that hands cost over, and the one that brings it into the new holding. */
function handOver(leaving, { holding, into, units, value, fxRate, base }) {
  const paidAud = sumIfKnown(holding.parcels.map(parcel => parcel.cost_aud));
  const ratePaid = holding.cost && paidAud?.gt(0) ? dec(holding.cost).div(paidAud) : (fxRate ?? 1);
  const costOf = ({ cost_aud: aud, acquired_at: isRolled }) =>
    aud && toCents(dec(aud).times(isRolled ? ratePaid : (fxRate ?? 1))).toFixed();
  const parcels = inNewUnits(applyMovement(holding, { ...base, ...leaving }).carried, units, costOf);
  return [leaving, { kind: 'carry_in', symbol: into.symbol, qty: units, amount: value, parcels }];
}

function freeUnits(symbol, qty, cost, { toAud }) {
  const parcel = { qty: qty.toFixed(), cost: cost.toFixed(), cost_aud: toAud(cost) };
  return { kind: 'carry_in', symbol, qty, parcels: [parcel] };
}

const givingUp = ({ holding, terms, cash, value, toAud }) => ({
  kind: 'exchange',
  qty: dec(holding.qty).neg(),
  amount: cash.plus(value),
  terms: { cash: cash.toFixed(), cash_aud: toAud(cash), units_aud: toAud(value), is_rollover: terms.is_rollover },
});

const MOVEMENTS = {
  capital_return({ cash, toAud, paidAt }) {
    const cost_change = { on: sydneyDate(paidAt), amount: toAud(cash.neg()), by: 'units', returned: cash.toFixed() };
    return [
      { kind: 'change_cost', cost_change },
      { kind: 'pay_back', at: paidAt, amount: cash, terms: { cash: cash.toFixed() } },
    ];
  },
  takeover: facts => handOver(givingUp(facts), facts),
  demerger: facts =>
    handOver({ kind: 'carve_out', amount: facts.value, terms: { cost_pct: facts.terms.cost_pct } }, facts),
  worthless: facts => [givingUp(facts)],
  chain_split: facts => [
    ...(facts.terms.is_abandoned
      ? [givingUp(facts), freeUnits(facts.base.symbol, dec(facts.holding.qty), ZERO, facts)]
      : []),
    freeUnits(facts.into.symbol, facts.units, ZERO, facts),
  ],
  airdrop: facts => [freeUnits(facts.into.symbol, facts.units, facts.value, facts)],
};

/**
 * What a capital action does to the `holding` of `instrument` that takes part in it: its `entitlementOf`, and the
 * `movements` that book it `at` an instant. Only a capital return is `paidAt` a later one.
 */
export function outcomeOf({ kind, terms }, holding, { instrument: { symbol, currency }, into, at, paidAt = at }) {
  if (dec(holding.qty).lte(0)) return { ...entitlementOf(terms, 0, into), movements: [] };
  const entitlement = entitlementOf(terms, holding.qty, into);
  const { kept, fraction, cash, paid } = entitlement;
  const fxRate = currency === 'AUD' ? null : terms.fx_rate;
  const toAud = amount => inAud(amount, currency, fxRate).toFixed();
  const base = { symbol, cause: kind, at, qty: ZERO, amount: ZERO, fx_rate: fxRate };
  const units = kept.plus(fraction);
  const value = toCents(units.times(terms.price ?? 0));

  const movements = MOVEMENTS[kind]({ terms, holding, into, units, value, cash, paidAt, fxRate, toAud, base });
  if (fraction.gt(0)) {
    const amount = paid.minus(cash);
    const sale = { kind: 'dispose', cause: 'cash_in_lieu', symbol: into.symbol, qty: fraction.neg() };
    movements.push({ ...sale, amount, amount_aud: toAud(amount) });
  }
  const asRow = ({ qty, amount, ...movement }) => ({
    amount_aud: sum((movement.parcels ?? []).map(parcel => parcel.cost_aud ?? 0)).toFixed(),
    ...{ ...movement, qty: qty.toFixed(), amount: amount.toFixed() },
  });
  return { ...entitlement, movements: movements.map(movement => asRow({ ...base, ...movement })) };
}
