import { EventEmitter, once } from 'node:events';
import { Op } from 'sequelize';
import { dateIn, NEW_YORK } from '#core/calendar/dates';

const LISTING_WAIT_MS = 5000;
const PRICE_STEP = Math.log(1.05);

/** Keeps each underlying's contracts among the instruments. Only the process that holds the feed can ask it for them. */
export function createListings(ctx) {
  const { bus, db, clock } = ctx;
  const editions = new Map();
  const listed = new EventEmitter().setMaxListeners(0);
  const beingListed = new Set();

  bus.subscribe('options_wanted', async ({ underlying, edition }) => {
    if (!ctx.prices.holdsFeed() || beingListed.has(underlying)) return;
    beingListed.add(underlying);
    const outcome = { underlying };
    try {
      const contracts = await ctx.links.feed.listOptions(underlying);
      if (!contracts) return;
      await ctx.instruments.upsert(contracts.map(contract => ({ ...contract, state: 'active' })));
      outcome.isAnswered = true;
      if (contracts.length > 0) outcome.edition = edition;
    } finally {
      beingListed.delete(underlying);
      bus.publish('options_listed', outcome);
    }
  });

  bus.subscribe('options_listed', ({ underlying, edition, isAnswered = false }) => {
    editions.set(underlying, edition);
    listed.emit(underlying, isAnswered);
  });

  return {
    /** Exchanges add expiries by the day and strikes as the price moves. Says whether the stored list is up to date. */
    async refresh(underlying, spot) {
      const edition = `${dateIn(clock.now(), NEW_YORK)} ${Math.round(Math.log(spot ?? 1) / PRICE_STEP)}`;
      if (editions.get(underlying) === edition) return true;
      if (ctx.prices.isFeedSilent('OPTIONS')) return false;
      const answer = once(listed, underlying, { signal: AbortSignal.timeout(LISTING_WAIT_MS) });
      bus.publish('options_wanted', { underlying, edition });
      const [isAnswered] = await answer.catch(() => {
        ctx.log.warn({ underlying }, 'the feed did not list options in time');
        return [false];
      });
      return isAnswered;
    },

    forget: underlying => bus.publish('options_listed', { underlying }),

    /** An underlying's unexpired contracts, by expiry, strike and right. */
    async contractsOf(underlying) {
      const { date } = ctx.controls.calendar().sessionFor({ market: 'US' }, clock.now());
      const rows = await db.models.Instrument.findAll({
        attributes: ['symbol'],
        where: { underlying, expiry: { [Op.gte]: date } },
        order: ['expiry', 'strike', 'right'],
        raw: true,
      });
      return rows.map(row => ctx.instruments.get(row.symbol)).filter(Boolean);
    },
  };
}
