import { isUsableTerm } from '#core/instruments/tradingTerms';
import { dec } from '#core/money';
import { readDecimal } from '#platform/fix';

function sizesIn(read) {
  // Kraken's minimum has a field of its own, and the standard's holds its step.
  if (read('QtyMin')) return { qty_step: read('MinTradeVol'), min_qty: read('QtyMin') };
  const [lot, least] = [read('RoundLot'), read('MinTradeVol')];
  // A round lot is a step only where no order may be smaller.
  return { qty_step: lot && least && dec(lot).lte(least) && lot, min_qty: least };
}

/** The steps and minimums in a list's `entry`, or null if it has none. One finer than the books restricts nothing. */
export function coinTermsIn(entry) {
  const read = name => readDecimal(entry.get(name));
  const terms = {
    price_step: read('MinPriceIncrement') ?? read('TickSize'),
    min_amount: read('MinimumCost'),
    ...sizesIn(read),
  };
  const given = Object.entries(terms).filter(([, value]) => value);
  if (given.length === 0) return null;
  return Object.fromEntries(given.map(([name, value]) => [name, isUsableTerm(name, value) ? value : null]));
}
