import { FX_SYMBOL } from '#core/instruments/symbols';
import { faultOf, priceOrNull, tidyQuote } from '#core/market/quotes';
import { RENEW_EVERY_MS } from './quoteBoard.js';

const LEASE_MS = 4 * RENEW_EVERY_MS;

/**
 * The duty of the one process that holds the market feed. Subscriptions are leases: any process may take or renew one
 * over the bus, and one that nobody renews is given up.
 */
export function holdFeed(ctx, recorder, splits) {
  const { bus, clock, db, log } = ctx;
  const leases = new Map();
  const dropped = { crossed: 0, zero: 0, out_of_order: 0, malformed: 0 };
  let halts = new Set();
  let feed;

  function lease(symbols) {
    if (!feed) return;
    const until = performance.now() + LEASE_MS;
    const added = [];
    for (const symbol of symbols) {
      if (!leases.has(symbol)) added.push(symbol);
      leases.set(symbol, { ...leases.get(symbol), until });
    }
    if (added.length > 0) feed.subscribe(added);
  }

  function giveUp(symbols) {
    if (symbols.length === 0) return;
    for (const symbol of symbols) leases.delete(symbol);
    feed.unsubscribe(symbols);
    bus.publish('symbols_dropped', symbols);
  }

  async function reviewLeases() {
    if (!feed) return;
    // A halted symbol stays subscribed, or the end of its halt would go unheard.
    const needed = [...halts, ...(await ctx.hooks.neededSymbols()).flat()];
    lease([FX_SYMBOL, ...needed.filter(symbol => ctx.instruments.get(symbol)?.state === 'active')]);
    giveUp([...leases.keys()].filter(symbol => leases.get(symbol).until < performance.now()));
    keepUnquotedTrades();
  }

  /** The orders that stand in a halt can be anywhere, so their mid price must not replace the last trade. */
  function withLastWhileHalted(raw) {
    const instrument = ctx.instruments.get(raw.symbol);
    const isHalted = halts.has(raw.symbol) || halts.has(instrument?.underlying);
    return isHalted ? { ...raw, last: ctx.prices.latest(raw.symbol)?.last } : raw;
  }

  /** A suspended symbol has no bid or ask to trade on, but the last trade that its feed still gives is the day's price. */
  function keepUnquotedTrades() {
    for (const [symbol, { unquotedTrade }] of leases)
      if (unquotedTrade && !ctx.prices.isFeedSilent(ctx.prices.feedOf(symbol)))
        recorder.keep(unquotedTrade, clock.now());
  }

  function onQuotes(arrived) {
    const now = clock.now();
    const accepted = [];
    for (const raw of arrived) {
      const held = leases.get(raw.symbol);
      if (!held) continue;
      const fault = faultOf(raw, held.quote);
      if (fault) {
        dropped[fault] += 1;
        if (fault === 'zero' && priceOrNull(raw.last))
          held.unquotedTrade = tidyQuote({ ...raw, bid: raw.last, ask: raw.last }, now);
        continue;
      }
      const quote = splits.fromFeed(tidyQuote(raw.last ? raw : withLastWhileHalted(raw), now));
      recorder.record(quote, held.quote, now);
      held.quote = quote;
      held.unquotedTrade = undefined;
      accepted.push(quote);
    }
    if (accepted.length > 0) bus.publish('quotes', accepted);
  }

  /** A price from before a silence must not pass as live after it, so each such symbol is asked for afresh. */
  function onAlive(feeds) {
    const returning = feeds.filter(ctx.prices.isFeedSilent);
    const isOutdated = symbol => leases.get(symbol).quote && returning.includes(ctx.prices.feedOf(symbol));
    const outdated = returning.length > 0 ? [...leases.keys()].filter(isOutdated) : [];
    bus.publish('feed_alive', feeds);
    if (outdated.length === 0) return;
    giveUp(outdated);
    lease(outdated);
  }

  // A halt and its lifting must reach the database in the order they were announced.
  let lastWrite = Promise.resolve();
  const inOrder = write =>
    (lastWrite = lastWrite.then(write).catch(error => log.error({ err: error }, 'feed notice was not stored')));

  const onHalt = ({ symbol, halted }) =>
    inOrder(async () => {
      if (halted === halts.has(symbol)) return;
      const halt = { scope: symbol, source: 'feed', reason: 'Halted by the exchange' };
      await (halted ? ctx.controls.setHalt(halt) : ctx.controls.clearHalt(halt));
      halts[halted ? 'add' : 'delete'](symbol);
    });

  bus.subscribe('symbols_wanted', ({ symbols, unseen }) => {
    const known = unseen.map(symbol => leases.get(symbol)?.quote).filter(Boolean);
    if (known.length > 0) bus.publish('quotes', known);
    lease(symbols);
  });

  const duty = ctx.leadership.add('market_feed', {
    async start() {
      halts = new Set((await db.models.Halt.findAll({ where: { source: 'feed' } })).map(halt => halt.scope));
      await ctx.links.feed.start({
        instrumentOf: ctx.instruments.get,
        haltOf: ctx.controls.haltOf,
        onQuotes,
        onHalt,
        onAlive,
        onInstruments: rows => inOrder(() => ctx.instruments.upsert(rows)),
      });
      feed = ctx.links.feed;
      bus.publish('feed_started');
      await reviewLeases();
    },
    async stop() {
      feed?.unsubscribe([...leases.keys()]);
      feed = undefined;
      leases.clear();
      await ctx.links.feed.stop();
      await inOrder(recorder.save);
    },
  });

  ctx.jobs.add({ name: 'review_subscriptions', everyMs: RENEW_EVERY_MS, isUpkeep: true, run: reviewLeases });

  return {
    holdsFeed: duty.isHeld,
    idle: () => lastWrite,
    subscribedSymbols: () => [...leases.keys()],
    droppedQuotes: () => ({ ...dropped }),
  };
}
