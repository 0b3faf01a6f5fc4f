import { dec, toCents } from '../money.js';
import { EXAMPLE_BALANCE } from './fundFees.js';

/** What the same sum became in each of several price histories, from the first time that they all have a price. */
export function growthOf(histories) {
  const start = histories
    .flatMap(candles => (candles.length > 1 ? [candles[0].ts] : []))
    .sort()
    .pop();
  return histories.map(candles => {
    const shared = candles.filter(candle => candle.ts >= start);
    if (shared.length < 2) return [];
    return shared.map(({ ts, close }) => ({
      ts,
      value: toCents(dec(close).times(EXAMPLE_BALANCE).div(shared[0].close)),
    }));
  });
}
