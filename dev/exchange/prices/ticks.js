import { FX_SYMBOL } from '#core/instruments/symbols';
import { dec } from '#core/money';
import { tickAt } from '#core/orders/prices';

/** The step in which the simulated market quotes an instrument near `price`. */
function quoteStep(instrument, price) {
  if (instrument.symbol === FX_SYMBOL) return '0.0001';
  if (instrument.market === 'CRYPTO') return `1e${Math.min(-2, Math.max(-10, Math.floor(Math.log10(price)) - 4))}`;
  return tickAt(instrument, price);
}

/** A simulated price as a decimal string on a step, and never zero. */
export function onStep(instrument, price, round = Math.round) {
  const step = quoteStep(instrument, price);
  return dec(step)
    .times(Math.max(1, round(price / Number(step))))
    .toFixed();
}
