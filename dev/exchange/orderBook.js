import { randomUUID } from 'node:crypto';
import { matchOrder, matchOrders } from '#core/matching/matcher';
import { dec } from '#core/money';
import { chance, seedOf } from './prices/noise.js';
import { calendar } from './prices/tradingTime.js';

/** Unless its quote is pinned, an order trades between one and two times this value each second. */
const DEPTH = 30_000;

/** The exchange's orders. Each change calls `report(kind, order, detail)`; the caller commits the journal. */
export function createOrderBook({ journal, clock, market, pins, halts, faults, report }) {
  const orders = journal.table('orders');
  const resting = new Map(
    orders
      .values()
      .filter(order => order.status === 'open')
      .map(order => [order.id, order]),
  );

  function save(order) {
    orders.set(order.id, order);
    if (order.status === 'open') resting.set(order.id, order);
    else resting.delete(order.id);
    return order;
  }

  const tell = (kind, order, detail) => report(kind, order, { exec_id: randomUUID(), at: clock.now(), ...detail });
  const end = (order, status, detail) => tell(status, save({ ...order, status, reason: detail.reason }), detail);

  function fill({ order: { id }, qty, price, is_final }) {
    const order = orders.get(id);
    if (dec(qty).eq(0)) return end(order, 'cancelled', { reason: 'The amount left is too small to trade' });
    pins.use(order.symbol, qty);
    const execution = { exec_id: randomUUID(), qty, price };
    const filled = save({
      ...order,
      status: is_final ? 'filled' : 'open',
      filled_qty: dec(order.filled_qty).plus(qty).toFixed(),
      filled_value: dec(qty).times(price).plus(order.filled_value).toFixed(),
      fills: [...order.fills, execution],
    });
    tell('fill', filled, execution);
  }

  function match(symbol, candidates) {
    if (halts.get(symbol) || !market.sessionOf(symbol).isOpen) return;
    const instrument = market.describe(symbol);
    const contenders = candidates.map(order => ({ ...order, instrument }));
    const pin = pins.get(symbol);
    if (pin) return matchOrders(contenders, pin, pin.size).forEach(fill);
    const quote = market.quote(symbol);
    const value = DEPTH * (1 + chance(seedOf(symbol + quote.ts)));
    const size = Math.ceil(value / (Number(quote.last) * (instrument.multiplier ?? 1)));
    for (const order of contenders) {
      const matched = matchOrder(order, quote, size);
      if (matched) fill({ order, ...matched });
    }
  }

  function endOf({ symbol, tif, expires_at }) {
    if (expires_at) return new Date(expires_at).toISOString();
    return tif === 'day' ? calendar.sessionFor(market.describe(symbol), clock.now()).closesAt.toISOString() : null;
  }

  const newOrder = request => ({
    ...request,
    status: 'open',
    received_at: clock.now().toISOString(),
    expires_at: endOf(request),
    times_received: 1,
    filled_qty: '0',
    filled_value: '0',
    fills: [],
  });

  return {
    get: orders.get,
    all: orders.values,

    /** Takes `{ id, venue, account, symbol, side, qty or amount, limit_price, tif, expires_at }`. */
    place(request) {
      const known = orders.get(request.id);
      // Counted, so that a test can see an order that was sent twice.
      if (known) return tell('duplicate', save({ ...known, times_received: known.times_received + 1 }));
      const order = newOrder(request);
      if (faults.broker === 'reject') return end(order, 'rejected', { reason: 'The broker refused this order' });
      tell('accepted', save(order));
      match(order.symbol, [orders.get(order.id)]);
    },

    /** Takes in an order that is open at Brolga, without a word to it. */
    adopt: (request, traded) => save({ ...newOrder(request), ...traded }),

    /** Gives false where there is no open order to cancel. */
    cancel(id, detail = {}) {
      if (!resting.has(id)) return false;
      end(resting.get(id), 'cancelled', detail);
      return true;
    },

    reportStatus(request) {
      const order = orders.get(request.id);
      if (order) tell('status', order, { reason: order.reason });
      else tell('unknown', { ...newOrder(request), status: 'rejected' }, { reason: 'Unknown order' });
    },

    /** Takes a fill back or, given a `price`, corrects it. */
    amendFill(order, execution, price) {
      const replacement = price && { ...execution, exec_id: randomUUID(), price };
      const fills = order.fills.flatMap(each => (each === execution ? (replacement ?? []) : each));
      const filled_qty = price ? order.filled_qty : dec(order.filled_qty).minus(execution.qty).toFixed();
      const change = dec(price ?? 0)
        .minus(execution.price)
        .times(execution.qty);
      const status = order.status === 'filled' && !price ? 'cancelled' : order.status;
      const amended = save({
        ...order,
        status,
        fills,
        filled_qty,
        filled_value: change.plus(order.filled_value).toFixed(),
      });
      const { qty, price: tradedAt } = execution;
      tell(price ? 'correction' : 'bust', amended, {
        qty,
        price: tradedAt,
        ...replacement,
        ref_exec_id: execution.exec_id,
      });
    },

    /** When each closed market that has resting orders next opens, soonest first. */
    nextOpens() {
      const sessions = [...resting.values()].map(({ symbol }) =>
        calendar.sessionFor(market.describe(symbol), clock.now()),
      );
      return [...new Set(sessions.filter(({ isOpen }) => !isOpen).map(({ opensAt }) => opensAt))].sort((a, b) => a - b);
    },

    /** Ends orders whose time is up, and trades the rest at the current quotes. */
    sweep() {
      const now = clock.now().toISOString();
      const bySymbol = new Map();
      for (const order of [...resting.values()]) {
        if (order.expires_at && order.expires_at <= now) end(order, 'expired', {});
        else if (bySymbol.has(order.symbol)) bySymbol.get(order.symbol).push(order);
        else bySymbol.set(order.symbol, [order]);
      }
      for (const [symbol, candidates] of bySymbol) match(symbol, candidates);
    },
  };
}
