import { FX_SYMBOL } from '#core/instruments/symbols';
import { dec } from '#core/money';

/** The step in which the simulated market quotes an instrument near `price`. */
export function quoteStep({ symbol, market, class: kind }, price) {
  if (symbol === FX_SYMBOL) return '0.0001';
  if (market === 'CRYPTO') return `1e${Math.min(-2, Math.max(-10, Math.floor(Math.log10(price)) - 4))}`;
  if (kind === 'option') return price < 3 ? '0.01' : '0.05';
  if (market === 'US') return price < 1 ? '0.0001' : '0.01';
  if (price <= 0.1) return '0.001';
  return price <= 2 ? '0.005' : '0.01';
}

/** A simulated price as a decimal string on a step, and never zero. */
export function onStep(instrument, price, round = Math.round) {
  const step = quoteStep(instrument, price);
  return dec(step)
    .times(Math.max(1, round(price / Number(step))))
    .toFixed();
}
