import { fireAlerts } from './fireAlerts.js';
import { nearestLevels } from './sql.js';

/**
 * Watches quotes for alerts. Memory holds just each symbol's nearest level in each direction, so a quote costs two
 * comparisons however many alerts are armed. The database, with exact decimals, decides which ones fire.
 */
export function watchLevels(ctx) {
  const { bus, clock, db } = ctx;
  const levels = new Map();
  const unchecked = new Map();
  let turn = Promise.resolve();

  // Reads take turns, so that an older answer never replaces a newer one.
  const inTurn = work => (turn = turn.then(work, work));

  async function read(only) {
    for (const { symbol, above, below } of await nearestLevels(db, only)) {
      if (above === null && below === null) levels.delete(symbol);
      else levels.set(symbol, { above: above ?? Infinity, below: below ?? -Infinity });
    }
  }
  const readAll = () => inTurn(() => read());

  async function check(symbol) {
    const range = unchecked.get(symbol);
    unchecked.delete(symbol);
    await fireAlerts(ctx, symbol, range);
    await read(symbol);
  }

  function consider({ symbol, last }) {
    const level = levels.get(symbol);
    const price = Number(last);
    if (!level || (price < level.above && price > level.below)) return;
    // A split halts its symbol, and until it is booked the price and the levels are in different units.
    if (ctx.controls.haltOf(ctx.instruments.get(symbol))?.scope === symbol) return;

    // A spike that comes and goes while the database is busy still counts.
    const range = unchecked.get(symbol);
    if (!range) {
      unchecked.set(symbol, { high: last, low: last, seenAt: clock.now() });
      inTurn(() => check(symbol));
    } else if (price > Number(range.high)) range.high = last;
    else if (price < Number(range.low)) range.low = last;
  }

  function considerAll(quotes) {
    const before = turn;
    if (ctx.prices.holdsFeed()) quotes.forEach(consider);
    return turn === before ? undefined : turn;
  }

  bus.subscribe('quotes', considerAll);
  bus.subscribe('alerts_moved', symbol => inTurn(() => read(symbol)));
  bus.subscribe('alert_armed', async symbol => {
    await inTurn(() => read(symbol));
    if (ctx.prices.isLive(symbol)) await considerAll([ctx.prices.latest(symbol)]);
  });
  bus.subscribe('resync', readAll);

  return { start: readAll, neededSymbols: () => [...levels.keys()] };
}
