import assert from 'node:assert/strict';
import { matchOrder } from '#core/matching/matcher';
import { dec, stepUp, sum, sumOf } from '#core/money';
import { stepPrice } from '#core/orders/prices';
import { qtyStep } from '#core/orders/sizes';

export const valueOf = fills => sum(fills.map(fill => dec(fill.qty).times(fill.price)));

/** One account's orders at a venue that trades honestly, but reports late, twice and out of order. */
export function unrulyVenue(random, clock) {
  const orders = new Map();
  let undelivered = [];
  const delivered = [];
  let executions = 0;

  const cumQty = order => sumOf(order.fills, 'qty').toFixed();
  const report = (order, kind, fields) =>
    undelivered.push({ kind, order_id: order.order_id, at: clock.now(), cum_qty: cumQty(order), ...fields });
  const nextExecId = () => `E${(executions += 1)}`;

  function end(order, kind, fields) {
    order.ending = kind;
    report(order, kind, fields);
  }

  const ANSWERS = {
    new(instruction) {
      assert(!orders.has(instruction.order_id), 'An order was sent twice');
      const { qty, limit_price: limit, instrument } = instruction;
      const isOnStep = (figure, step) => !figure || !step || dec(figure).mod(step).eq(0);
      assert(isOnStep(qty, instrument.qty_step) && isOnStep(limit, instrument.price_step), 'An order is off its steps');
      const order = { ...instruction, fills: [] };
      orders.set(order.order_id, order);
      if (random.chance(0.04)) end(order, 'rejected', { reason: 'Not today' });
      else if (random.chance(0.9)) report(order, 'accepted');
    },
    cancel(instruction, order) {
      if (order.ending || random.chance(0.05)) return report(order, 'cancel_refused');
      // Without a count of its fills, one that is still on its way arrives after the hold has gone.
      const hidesFills = order.fills.length > 0 && random.chance(0.1);
      venue.hasRewrittenHistory ||= hidesFills;
      return end(order, 'cancelled', hidesFills && { cum_qty: undefined });
    },
    status: (instruction, order) => report(order, order.ending ?? 'accepted'),
  };

  const venue = {
    orders,
    hasRewrittenHistory: false,
    openOrders: () => [...orders.values()].filter(order => !order.ending),
    receive: instruction => ANSWERS[instruction.kind](instruction, orders.get(instruction.order_id)),
    cancelUnasked: order => end(order, 'cancelled', { reason: 'Purged' }),
    drop(id) {
      orders.delete(id);
      undelivered = undelivered.filter(each => each.order_id !== id);
    },

    /** Says whether anything came of it. */
    trade(order, quote) {
      const progress = {
        ...order,
        filled_qty: cumQty(order),
        filled_value: valueOf(order.fills),
      };
      const whole = matchOrder(progress, quote);
      if (!whole) return false;
      const part = stepUp(dec(whole.qty).times(random.between(1, 150)).div(100), qtyStep(order.instrument));
      const { is_final, ...traded } = part.gt(0) ? matchOrder(progress, quote, part) : whole;
      if (dec(traded.qty).eq(0)) {
        end(order, 'cancelled');
        return true;
      }
      const fill = { ...traded, exec_id: nextExecId(), at: clock.now() };
      order.fills.push(fill);
      if (is_final) order.ending = 'done';
      report(order, 'fill', { ...fill, is_final });
      return true;
    },

    amend() {
      const order = random.pick([...orders.values()].filter(each => each.fills.length > 0));
      if (!order) return;
      venue.hasRewrittenHistory = true;
      const [fill] = order.fills.splice(random.between(0, order.fills.length - 1), 1);
      const amended = { ...fill, exec_id: nextExecId(), ref_exec_id: fill.exec_id };
      if (random.chance(0.5)) return report(order, 'bust', { ...amended, at: clock.now() });
      amended.price = stepPrice(order.instrument, fill.price, order.amount ? -1 : random.pick([1, -1])).toFixed();
      order.fills.push(amended);
      report(order, 'correction', { ...amended, at: clock.now() });
    },

    someReports() {
      const reports = [];
      while (undelivered.length > 0 && random.chance(0.7)) {
        reports.push(...undelivered.splice(random.chance(0.7) ? 0 : random.between(0, undelivered.length - 1), 1));
      }
      delivered.push(...reports);
      return delivered.length > 0 && random.chance(0.3) ? [...reports, random.pick(delivered)] : reports;
    },
    allReports: () => undelivered.splice(0),
  };
  return venue;
}
