import { endOfSydneyDay } from '#core/calendar/dates';
import { symbolBefore } from '#core/instruments/renames';
import { currencyOfMarket, FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { convert, dec } from '#core/money';
import { RESET_DAY } from '#core/tax/discount';
import { closeFileEnd, splitsSince, symbolChangesSince } from '../sql.js';
import { readEvidence } from './evidence.js';

export const RESET_AT = endOfSydneyDay(RESET_DAY);

/** Nothing says which units a published close is in, if its file runs on past a split. */
async function mayBeAdjusted(job, symbol, splits) {
  if (splits.length === 0) return false;
  const lastDay = await closeFileEnd(job, symbol);
  return !lastDay || splits.some(split => split.effective_at < endOfSydneyDay(lastDay));
}

/** A unit's value in AUD as the reset day ended, and the `splits` since. The published close serves where none was stored. */
export async function readReset(job, current) {
  const symbol = symbolBefore((await symbolChangesSince(job, RESET_AT)).reverse(), current);
  const wanted = [
    { symbol: FX_SYMBOL, current_symbol: FX_SYMBOL },
    { symbol, current_symbol: current },
  ];
  const evidence = await readEvidence(job, wanted, { date: RESET_DAY, until: RESET_AT, isFinal: true });
  const splits = await splitsSince(job, [symbol, current], RESET_AT);
  const [unit, fx] = [evidence.get(symbol), evidence.get(FX_SYMBOL)];
  const price = unit.price ?? ((await mayBeAdjusted(job, current, splits)) ? null : unit.published_price);
  const [currency, rate] = [currencyOfMarket(marketOf(symbol)), fx.price ?? fx.published_price];
  if (!price || (currency !== 'AUD' && !rate)) return { price: null, splits };
  return { price: convert(dec(price).times(unit.multiplier ?? 1), currency, 'AUD', rate), splits };
}

/** Gives a function that adds the `reset_price` to held or sold parcels from before the reset, in their own units. */
export function createResetPricer(job) {
  const resets = new Map();

  async function resetOf(symbol) {
    if (!resets.has(symbol)) resets.set(symbol, await readReset(job, symbol));
    return resets.get(symbol);
  }

  /** Follows the value of the units held at the reset through every split, takeover and demerger `until` an instant. */
  async function priceOf({ symbol, origins }, until) {
    const steps = [...(origins ?? []).filter(({ at }) => new Date(at) >= RESET_AT), { symbol, at: until, units: 1 }];
    let [{ price }, from] = [await resetOf(steps[0].symbol), new Date(0)];
    if (!price) return undefined;
    for (const step of steps) {
      const at = new Date(step.at);
      price = (await resetOf(step.symbol)).splits
        .filter(split => split.effective_at > from && split.effective_at <= at)
        .reduce((before, { ratio }) => before.times(ratio.from).div(ratio.to), price.times(step.units));
      from = at;
    }
    return price.toFixed();
  }

  return async parcels => {
    for (const parcel of parcels) {
      const until = new Date(parcel.disposed_at ?? job.now);
      if (until >= RESET_AT && new Date(parcel.acquired_at) < RESET_AT)
        parcel.reset_price = await priceOf(parcel, until);
    }
    return parcels;
  };
}
