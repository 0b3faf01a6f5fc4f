import { FX_SYMBOL } from '#core/instruments/symbols';
import { lastQuotes } from './sql.js';

const SILENT_AFTER_MS = 10_000;
const SNAPSHOT_WAIT_MS = 3000;
export const RENEW_EVERY_MS = 30_000;

/** What every process knows of the market: the latest quotes, which of them are live, and whether the feed is. */
export function createQuoteBoard(ctx) {
  const { bus, db } = ctx;
  const latest = new Map();
  // Symbols that the feed is keeping up to date. Any other quote on the board is only the last one known.
  const live = new Set();
  const askedAt = new Map();
  const heardAt = new Map();
  const waiters = new Set();

  /** Options and the exchange rate can come over connections of their own. */
  function feedOf(symbol) {
    if (symbol === FX_SYMBOL) return 'FX';
    const instrument = ctx.instruments.get(symbol);
    return instrument?.class === 'option' ? 'OPTIONS' : instrument?.market;
  }
  const isQuoted = symbol => symbol === FX_SYMBOL || ctx.instruments.get(symbol)?.state === 'active';

  const isFeedSilent = feed => !(performance.now() - heardAt.get(feed) <= SILENT_AFTER_MS);

  /** Asks whichever process holds the feed to subscribe, or to stay subscribed. */
  function want(symbols) {
    const now = performance.now();
    const due = symbols.filter(symbol => !(now - askedAt.get(symbol)?.last < RENEW_EVERY_MS / 2) && isQuoted(symbol));
    if (due.length === 0) return;
    db.afterCommit(() => {
      for (const symbol of due) askedAt.set(symbol, { first: askedAt.get(symbol)?.first ?? now, last: now });
      bus.publish('symbols_wanted', { symbols: due, unseen: due.filter(symbol => !live.has(symbol)) });
    });
  }

  function snapshotsOf(symbols) {
    return new Promise(resolve => {
      const waiter = { missing: new Set(symbols), finish };
      const timer = setTimeout(finish, SNAPSHOT_WAIT_MS);
      function finish() {
        clearTimeout(timer);
        waiters.delete(waiter);
        resolve();
      }
      waiters.add(waiter);
    });
  }

  // A symbol that the feed has never answered for holds up its first callers only.
  const isOnItsWay = symbol =>
    !live.has(symbol) &&
    performance.now() - askedAt.get(symbol)?.first < SNAPSHOT_WAIT_MS &&
    !isFeedSilent(feedOf(symbol));

  async function quotes(wanted) {
    const symbols = [...wanted];
    want(symbols);
    const awaited = symbols.filter(isOnItsWay);
    // Inside a transaction the request has not left yet, and waiting would hold its locks.
    if (awaited.length > 0 && !db.inTransaction()) await snapshotsOf(awaited);
    return new Map(symbols.filter(symbol => latest.has(symbol)).map(symbol => [symbol, latest.get(symbol)]));
  }

  function forget(symbols) {
    for (const symbol of symbols) {
      live.delete(symbol);
      askedAt.delete(symbol);
    }
  }

  function askAgain() {
    const symbols = [...askedAt.keys()];
    forget([...symbols, ...live]);
    want(symbols);
  }

  bus.subscribe('quotes', arrived => {
    for (const quote of arrived) {
      latest.set(quote.symbol, quote);
      live.add(quote.symbol);
    }
    for (const waiter of waiters) {
      for (const { symbol } of arrived) waiter.missing.delete(symbol);
      if (waiter.missing.size === 0) waiter.finish();
    }
  });
  bus.subscribe('feed_alive', markets => markets.forEach(market => heardAt.set(market, performance.now())));
  bus.subscribe('symbols_dropped', forget);
  bus.subscribe('symbol_retired', ({ symbol, new_symbol }) => {
    if (latest.has(symbol)) latest.set(new_symbol, { ...latest.get(symbol), symbol: new_symbol });
    latest.delete(symbol);
    forget([symbol]);
  });
  bus.subscribe('feed_started', askAgain);
  bus.subscribe('resync', askAgain);

  return {
    want,
    quotes,
    feedOf,
    isFeedSilent,
    quote: async symbol => (await quotes([symbol])).get(symbol) ?? null,
    latest: symbol => latest.get(symbol) ?? null,
    revise: (symbol, change) => latest.has(symbol) && latest.set(symbol, change(latest.get(symbol))),
    /** Whether `latest` is the price right now, and not merely the last one known. */
    isLive: symbol => live.has(symbol) && !isFeedSilent(feedOf(symbol)),

    async load() {
      for (const { quote } of await lastQuotes(db)) if (!latest.has(quote.symbol)) latest.set(quote.symbol, quote);
    },
  };
}
