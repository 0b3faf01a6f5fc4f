import { fallenTo } from '#core/stops/trigger';
import { inBatches } from '#platform/runtime';
import { fireReached, maySellOn } from './sell.js';
import { loosenTrails, nearestLevels, raiseTrails } from './sql.js';

const SYMBOLS_AT_ONCE = 4;
const LONGEST_QUEUE = 1000;

const liesBetween = (before, middle, after) =>
  ['last', 'bid'].every(field => (middle[field] - before[field]) * (after[field] - middle[field]) >= 0);

/**
 * Watches quotes for stops, in the process that holds the feed. Memory has just each symbol's nearest levels, so a quote
 * costs three comparisons however many stops are armed. The books, with exact decimals, decide which ones fire.
 */
export function watchQuotes(ctx) {
  const { bus, clock, db, prices } = ctx;
  const levels = new Map();
  // A symbol's quotes are checked in the order they came: a low before a high must not fire the trail that the high raises.
  const queues = new Map();
  const outdated = new Set();
  let isAllOutdated = false;
  let working;

  function effectsOf({ quote, maySell }) {
    const { stop, target, high } = levels.get(quote.symbol) ?? {};
    const [last, bid] = [Number(quote.last), Number(quote.bid)];
    return { raises: last > high, falls: maySell && Math.max(last, bid) <= stop, rises: maySell && bid >= target };
  }
  const matters = seen => Object.values(effectsOf(seen)).includes(true);

  async function read(symbols) {
    const rows = await nearestLevels(db, symbols);
    if (!symbols) levels.clear();
    for (const { symbol, stop, target, high } of rows) {
      if (stop === null) levels.delete(symbol);
      else levels.set(symbol, { stop, target: target ?? Infinity, high: high ?? Infinity });
    }
  }

  async function check(seen) {
    const { quote, seenAt } = seen;
    const { raises, falls, rises } = effectsOf(seen);
    if (raises) await raiseTrails(db, quote, seenAt);
    if (falls || rises) await fireReached(ctx, quote, seenAt);
    if (falls) await loosenTrails(db, { symbol: quote.symbol, fallenTo: fallenTo(quote).toFixed() });
    await read([quote.symbol]);
  }

  /** A quote leaves its queue only once it has been checked, so a high outlasts a failure of the database. */
  async function checkNext([symbol, queue]) {
    await check(queue[0]);
    do queue.shift();
    while (queue.length > 0 && !matters(queue[0]));
    if (queue.length === 0) queues.delete(symbol);
  }

  function consider(quote) {
    const queue = queues.get(quote.symbol);
    if (!queue && !(levels.has(quote.symbol) && matters({ quote, maySell: true }))) return;
    // A split halts its symbol, and until it is booked the price and the levels are in different units.
    if (ctx.controls.rules().halts.some(halt => halt.scope === quote.symbol)) return;
    const seenAt = clock.now();
    const seen = { quote, seenAt, maySell: maySellOn(ctx, quote, seenAt) };
    if (!queue) return matters(seen) && queues.set(quote.symbol, [seen]);
    // Only the turning points of a waiting run of prices can raise or fire anything.
    if (
      queue.length >= LONGEST_QUEUE ||
      (queue.length > 1 && liesBetween(queue.at(-2).quote, queue.at(-1).quote, quote))
    )
      queue.pop();
    queue.push(seen);
  }

  const considerLatest = symbols => [...symbols].filter(prices.isLive).map(prices.latest).forEach(consider);

  async function readOutdated() {
    const symbols = isAllOutdated ? undefined : [...outdated];
    isAllOutdated = false;
    outdated.clear();
    await read(symbols).catch(error => {
      isAllOutdated = true;
      throw error;
    });
    considerLatest(symbols ?? levels.keys());
  }

  const hasWork = () => prices.holdsFeed() && (isAllOutdated || outdated.size > 0 || queues.size > 0);

  /** One that fails must not keep the others from their turn. */
  async function checkEachSymbol() {
    const outcomes = [];
    for await (const batch of inBatches([...queues], SYMBOLS_AT_ONCE))
      outcomes.push(...(await Promise.allSettled(batch.map(checkNext))));
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function workThrough() {
    try {
      while (hasWork()) {
        if (isAllOutdated || outdated.size > 0) await readOutdated();
        await checkEachSymbol();
      }
    } finally {
      working = undefined;
    }
  }

  // One worker, so that an older answer never replaces a newer one.
  const work = () => (hasWork() ? (working ??= workThrough()) : working);

  function readAll() {
    isAllOutdated = true;
    return work();
  }

  bus.subscribe('quotes', quotes => {
    if (prices.holdsFeed()) quotes.forEach(consider);
    return working ? undefined : work();
  });
  bus.subscribe('stops_moved', symbol => prices.holdsFeed() && outdated.add(symbol) && work());
  bus.subscribe('resync', readAll);
  bus.subscribe('feed_started', () => {
    // Whatever was waiting when this process last lost the feed is long out of date.
    queues.clear();
    return readAll();
  });

  return {
    readAll,
    /** A standing price can come to count with no new quote, as when a halt is lifted. */
    checkStanding() {
      if (prices.holdsFeed()) considerLatest(levels.keys());
      return work();
    },
  };
}
