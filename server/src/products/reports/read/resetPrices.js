import { endOfSydneyDay } from '#core/calendar/dates';
import { symbolBefore } from '#core/instruments/renames';
import { currencyOfMarket, FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { convert, dec } from '#core/money';
import { RESET_DAY } from '#core/tax/discount';
import { splitsSince, symbolChangesSince } from '../sql.js';
import { readEvidence } from './evidence.js';

const RESET_AT = endOfSydneyDay(RESET_DAY);

/** A unit's value in AUD as the reset day ended, and the `splits` since. The published close serves where none was stored. */
async function readReset(job, current) {
  const symbol = symbolBefore((await symbolChangesSince(job, RESET_AT)).reverse(), current);
  const wanted = [
    { symbol: FX_SYMBOL, current_symbol: FX_SYMBOL },
    { symbol, current_symbol: current },
  ];
  const evidence = await readEvidence(job, wanted, { date: RESET_DAY, until: RESET_AT, isFinal: true });
  const splits = await splitsSince(job, [symbol, current], RESET_AT);
  const [unit, fx] = [evidence.get(symbol), evidence.get(FX_SYMBOL)];
  // After a split, nothing says which units a published close is in.
  const price = unit.price ?? (splits.length === 0 ? unit.published_price : null);
  const [currency, rate] = [currencyOfMarket(marketOf(symbol)), fx.price ?? fx.published_price];
  if (!price || (currency !== 'AUD' && !rate)) return null;
  return { price: convert(dec(price).times(unit.multiplier ?? 1), currency, 'AUD', rate), splits };
}

/** Gives a function that adds the `reset_price` to held or sold parcels from before the reset, in their own units. */
export function createResetPricer(job) {
  const resets = new Map();
  return async parcels => {
    for (const parcel of parcels) {
      const until = new Date(parcel.disposed_at ?? job.now);
      if (until < RESET_AT || new Date(parcel.acquired_at) >= RESET_AT) continue;
      if (!resets.has(parcel.symbol)) resets.set(parcel.symbol, await readReset(job, parcel.symbol));
      const reset = resets.get(parcel.symbol);
      parcel.reset_price = reset?.splits
        .filter(split => split.effective_at <= until)
        .reduce((price, { ratio }) => price.times(ratio.from).div(ratio.to), reset.price)
        .toFixed();
    }
    return parcels;
  };
}
