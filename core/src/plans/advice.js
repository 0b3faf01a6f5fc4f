import { formatDecimal, formatMoney } from '../format.js';
import { percentOf, roundTo, sum, sumOf } from '../money.js';
import { tradeOf } from '../orders/pricing.js';
import { warningsFor } from '../orders/warnings.js';

const COSTLY_BROKERAGE_PCT = 1;
const TO_ACKNOWLEDGE = ['leveraged_fund', 'wide_spread'];

/**
 * The yearly fund fee of `legs` (`{ pct, expense_ratio_pct }`, zero for a share). A fund whose fee is unknown is
 * left out, never taken as free, and `known_pct` says how much of the plan the figure covers.
 */
export function blendedExpenseRatio(legs) {
  const known = legs.filter(leg => leg.expense_ratio_pct !== null);
  const knownPct = sumOf(known, 'pct');
  const weighted = sum(known.map(leg => percentOf(leg.expense_ratio_pct, leg.pct)));
  return { pct: knownPct.gt(0) ? roundTo(weighted.times(100).div(knownPct), 3) : null, known_pct: knownPct };
}

/** Warns where `brokerage` is over 1% of the `size` of a leg's usual order. */
export function brokerageWarning({ symbol, size, brokerage }, currency) {
  if (brokerage.lte(percentOf(size, COSTLY_BROKERAGE_PCT))) return null;
  const pct = formatDecimal(brokerage.times(100).div(size), 0, 2);
  return {
    code: 'high_brokerage',
    symbol,
    message: `Brokerage of ${formatMoney(brokerage, currency)} would take ${pct}% of each ${symbol} order. A larger amount, less often, costs less.`,
  };
}

export const needsAcknowledging = warning => TO_ACKNOWLEDGE.includes(warning.code);

/** The ticket's warnings about trading `instrument`, at any size. Its spread counts only where a `quote` is given. */
export function ticketWarnings(instrument, rates, quote, side = 'buy') {
  const trade = tradeOf({ side }, instrument, rates);
  return warningsFor({ request: { type: quote && 'market' }, trade, quote, estimate: { cost: 0 } })
    .filter(needsAcknowledging)
    .map(({ code, message }) => ({ code, symbol: instrument.symbol, message: `${instrument.symbol}: ${message}` }));
}
