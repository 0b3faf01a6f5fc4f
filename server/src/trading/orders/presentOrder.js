import { dec } from '#core/money';
import { describeProgress } from '#core/orders/progress';

function cashOf(order) {
  if (order.side === 'sell') return { held: 0, spent: 0, released: 0, received: order.pay_total };
  const released = order.ended_at && !order.awaits_original ? dec(order.max_total).minus(order.pay_total) : 0;
  return { held: order.held, spent: order.pay_total, released, received: 0 };
}

/** An order's row with what its owner is shown beside it, ready for `orderSchema`. */
export function presentOrder({ instruments, clock, restoreHold }, order) {
  const instrument = instruments.get(order.symbol);
  return {
    name: instrument.name,
    ...order,
    market: instrument.market,
    class: instrument.class,
    currency: instrument.currency,
    is_paper: order.venue === 'paper',
    status_note: restoreHold.noteOn(order) ?? describeProgress(order, clock.now()),
    cash: cashOf(order),
  };
}
