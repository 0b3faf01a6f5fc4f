import { setImmediate as nextTurn } from 'node:timers/promises';
import { MARKETS } from '#core/instruments/symbols';

const VENUES = ['us_broker', 'asx_broker', 'crypto_provider'];

function createVenueLink(ctx, exchange, venue, count) {
  const outbox = [];
  const inbox = [];
  let host;
  let wasUp = false;
  let turn = Promise.resolve();
  const isUp = () => Boolean(host) && exchange.faults.broker !== 'down';

  function deliver({ kind, order_id: id, account_id: account, instrument, ...terms }) {
    const request = { ...JSON.parse(JSON.stringify(terms)), id, venue, account, symbol: instrument?.symbol };
    const known = exchange.orders.get(id);
    const at = exchange.clock.now();
    if (kind === 'new') exchange.orders.place(request);
    else if (kind === 'exercise' || kind === 'lapse') exchange.exercises.instruct({ ...request, kind });
    else if (!known) inbox.push({ kind: 'unknown_order', order_id: id, at });
    else if (kind === 'status') exchange.orders.reportStatus(known);
    else if (!exchange.orders.cancel(id)) inbox.push({ kind: 'cancel_refused', order_id: id, at, reason: 'Too late' });
  }

  async function work() {
    await nextTurn();
    if (isUp() && !wasUp) await host.onUp();
    wasUp = isUp();
    while (isUp() && outbox.length + inbox.length > 0) {
      count();
      const batch = outbox.splice(0);
      const ids = batch.filter(({ kind }) => kind === 'new').map(({ order_id }) => order_id);
      const unwanted = new Set(ids.length > 0 ? await host.unwanted(ids) : []);
      for (const order_id of unwanted) inbox.push({ kind: 'cancelled', order_id, cum_qty: '0', at: ctx.clock.now() });
      batch.filter(({ order_id }) => !unwanted.has(order_id)).forEach(deliver);
      exchange.exercises.sweep();
      exchange.journal.commit();
      if (inbox.length > 0) await host.onReports(inbox.splice(0));
    }
  }

  const flush = () => (turn = turn.then(work).catch(error => ctx.log.error({ err: error, venue }, 'link failed')));
  exchange.events.on('faults', flush);
  exchange.events.on('report', (kind, order, detail) => {
    if (order.venue !== venue) return;
    inbox.push({
      ...(kind === 'expired' ? { kind: 'cancelled', is_expiry: true } : { kind }),
      order_id: order.id,
      account_id: order.account,
      symbol: order.symbol,
      cum_qty: order.filled_qty,
      is_final: order.status === 'filled',
      ...detail,
    });
    flush();
  });

  return {
    takesAmounts: venue !== 'asx_broker',
    takesStatusRequests: true,
    takesExercises: venue === 'us_broker',
    start(given) {
      host = given;
      flush();
    },
    async stop() {
      await turn;
      host = undefined;
    },
    isUp,
    stage: async instructions => ctx.db.afterCommit(() => outbox.push(...instructions)),
    flush: () => void flush(),
    settled: flush,
  };
}

function createFeedLink(exchange, count) {
  const subscribed = new Map();
  let host;

  function publish() {
    if (!host || exchange.faults.feed === 'down') return;
    host.onAlive(MARKETS);
    const changed = [...subscribed.keys()].map(exchange.market.snapshot).filter(({ symbol, bid, ask, last, ts }) => {
      const before = subscribed.get(symbol);
      return subscribed.set(symbol, `${bid} ${ask} ${last} ${ts}`).get(symbol) !== before;
    });
    if (changed.length === 0) return;
    count();
    host.onQuotes(changed);
  }

  exchange.events.on('tick', publish);
  exchange.events.on('halt', (symbol, halted) => host?.onHalt({ symbol, halted }));
  return {
    source: 'Sandbox exchange (simulated)',
    start(given) {
      host = given;
      publish();
    },
    stop: () => void (host = undefined),
    subscribe(symbols) {
      for (const symbol of symbols) subscribed.set(symbol, undefined);
      setImmediate(publish);
    },
    unsubscribe: symbols => symbols.forEach(symbol => subscribed.delete(symbol)),
    listOptions: async underlying => exchange.market.listOptions(underlying),
    settled: () => nextTurn(),
  };
}

/** Links that call the exchange in this process. */
export function createDirectLinks(ctx, exchange, count) {
  return {
    venues: Object.fromEntries(VENUES.map(venue => [venue, createVenueLink(ctx, exchange, venue, count)])),
    feed: createFeedLink(exchange, count),
  };
}
