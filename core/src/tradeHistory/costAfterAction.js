import { currencyOfMarket, marketOf } from '../instruments/symbols.js';
import { dec, max, percentOf, toCents } from '../money.js';
import { inAud } from '../valuation.js';

/** Gives a function from a parcel to its cost after a corporate action, if the action's terms settle that. */
export function costAfterAction({ kind, symbol, terms }) {
  if (kind === 'demerger') return ({ cost_aud: cost }) => dec(cost).minus(toCents(percentOf(cost, terms.cost_pct)));
  const currency = currencyOfMarket(marketOf(symbol));
  if (kind !== 'capital_return' || (currency !== 'AUD' && !terms.fx_rate)) return undefined;
  return ({ cost_aud: cost, qty }) =>
    max(dec(cost).minus(inAud(toCents(qty.times(terms.amount)), currency, terms.fx_rate)), 0);
}
