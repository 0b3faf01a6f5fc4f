import { Op } from 'sequelize';
import { DAY_MS } from '#core/calendar/dates';
import { rescalePrice, rescaleQuote } from '#core/market/splitPrices';

// A tick can be on its way as a split is applied.
const IN_FLIGHT_MS = 5000;
const IN_FLIGHT_MOVE = 0.005;
const LONGEST_TRADING_DAY_MS = 7 * DAY_MS;

/** Keeps quotes in the units that customers hold, from a split until the feed has nothing left from before it. */
export function followSplits(ctx, board) {
  const { bus, clock, db } = ctx;
  const { PriceSplit } = db.models;
  const splits = new Map();

  function isOld(quote, split) {
    const at = new Date(quote.ts);
    if (split.repriced_at && at >= new Date(split.repriced_at)) return false;
    const move = Math.abs(rescalePrice(quote.last, split.ratio) / split.price - 1);
    return move <= (at - new Date(split.applied_at) < IN_FLIGHT_MS ? IN_FLIGHT_MOVE : 0);
  }

  // The previous close is from before the split for all of the first day at the new price.
  const isPast = ({ symbol, repriced_at: repricedAt }, quote) =>
    repricedAt &&
    new Date(repricedAt) < ctx.controls.calendar().latestDayStart(ctx.instruments.get(symbol), new Date(quote.ts));

  function inCurrentUnits(given, onNewPrice) {
    return (splits.get(given.symbol) ?? []).reduce((quote, split) => {
      if (isOld(quote, split)) return rescaleQuote(quote, split, true);
      // A feed that has only rescaled its last price has not yet seen a trade.
      if (!split.repriced_at && Number(quote.last) !== Number(split.price)) onNewPrice?.(split);
      return isPast(split, quote) ? quote : rescaleQuote(quote, split, false);
    }, given);
  }

  function remember(split) {
    const known = new Map((splits.get(split.symbol) ?? []).map(other => [other.action_id, other]));
    splits.set(split.symbol, [...known.set(split.action_id, split).values()]);
  }

  async function load() {
    const isRecent = { [Op.or]: [null, { [Op.gt]: new Date(clock.now() - LONGEST_TRADING_DAY_MS) }] };
    const rows = await PriceSplit.findAll({ where: { repriced_at: isRecent }, order: ['effective_at'], raw: true });
    splits.clear();
    rows.forEach(remember);
    for (const symbol of splits.keys()) board.revise(symbol, inCurrentUnits);
  }

  bus.subscribe('resync', load);
  bus.subscribe('price_split', split => {
    remember(split);
    board.revise(split.symbol, inCurrentUnits);
    if (ctx.prices.holdsFeed() && board.isLive(split.symbol)) bus.publish('quotes', [board.latest(split.symbol)]);
  });
  bus.subscribe('split_repriced', async split => {
    remember(split);
    if (ctx.prices.holdsFeed()) await PriceSplit.upsert(split);
  });
  bus.subscribe('symbol_retired', ({ symbol }) => splits.delete(symbol));

  return {
    load,
    /** Takes each quote from the feed. */
    fromFeed: quote =>
      inCurrentUnits(quote, split => bus.publish('split_repriced', { ...split, repriced_at: quote.ts })),
    async add(split) {
      await PriceSplit.create(split);
      bus.publish('price_split', split);
    },
    end: symbol => PriceSplit.update({ repriced_at: clock.now() }, { where: { symbol, repriced_at: null } }),
  };
}
