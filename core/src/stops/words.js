import { formatSydneyTime } from '../calendar/dates.js';
import { formatPrice, formatQty } from '../format.js';
import { dec } from '../money.js';
import { tickDown } from '../orders/prices.js';

/** A trail or a split can leave a stop between ticks. The tick below is the first price that fires it. */
export const formatStopPrice = (price, instrument) => formatPrice(tickDown(instrument, price));

export const describeSalePrice = limit => (limit ? `for at least ${formatPrice(limit)}` : 'at the market');

/** What an armed stop will do. `units` stands in for its quantity where that is hidden. */
export function describeStop(stop, instrument, units = formatQty(stop.qty)) {
  const { symbol, trail_pct: pct, limit_price: limit, target_price: target } = stop;
  const price = `${instrument.currency} ${formatStopPrice(stop.stop_price, instrument)}`;
  const fall = pct ? `${dec(pct)}% from its highest (at present, to ${price})` : `to ${price}`;
  const rise = target ? ` If the bid reaches ${formatPrice(target)} first, it sells for at least that.` : '';
  return `If the price falls ${fall}, this sells ${units} ${symbol} ${describeSalePrice(limit)}.${rise}`;
}

/** One sentence that says what is happening to a stop now. */
export function describeStatus(stop, { session, halt, isFeedSilent, isOnHold, isBlocked }) {
  if (stop.outcome) return stop.outcome;
  if (stop.state === 'triggered')
    return dec(stop.held).gt(0)
      ? 'Fired. The rest is sent as soon as it can trade.'
      : 'Fired. Its sale has been placed.';
  if (isOnHold) return 'It cannot fire while we check our records after a fault.';
  if (halt) return `It cannot fire while trading in ${stop.symbol} is halted.`;
  if (!session.isOpen) return `It can next fire when regular hours start, on ${formatSydneyTime(session.opensAt)}.`;
  if (isFeedSilent) return 'It cannot fire while prices are delayed.';
  return isBlocked
    ? `Its sale could trade with your open buy of ${stop.symbol}, so it waits until that fills or you cancel it.`
    : 'Watching the price.';
}
