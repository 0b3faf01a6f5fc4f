import { Op } from 'sequelize';
import { models } from './models.js';
import { receiveReports } from './receiveReports.js';
import { recheckParked } from './recheckParked.js';
import { chaseUnanswered, reconcile, sendDue } from './sendInstructions.js';
import { settleOrderOperation } from './settleOrder.js';
import { recordShortfall, shortfallRows } from './shortfall.js';

/** Joins the books to each venue's link. One process at a time holds a link, and only that one sends. */
function setup(ctx) {
  const { Order } = ctx.db.models;
  const links = new Map();

  async function unwanted(ids) {
    const isWanted = { ended_at: null, cancel_requested_at: null, expires_at: { [Op.gt]: ctx.clock.now() } };
    return (await Order.scope('head').findAll({ where: { id: ids, [Op.not]: isWanted } })).map(order => order.id);
  }

  function add(venue, link) {
    // After each logon, every open order is checked with the venue.
    let round = { unchecked: [] };
    const host = {
      onReports: (reports, alongside) => receiveReports(ctx, venue, reports, alongside),
      onUp() {
        round = {};
        ctx.jobs.wake(`send_to_${venue}`);
      },
      unwanted,
    };
    const duty = ctx.leadership.add(`venue ${venue}`, {
      start: () => link.start(host),
      stop: () => link.stop(),
      waitsAfterRestore: true,
    });
    const whileUp = work => now => (duty.isHeld() && link.isUp() ? work(now) : 0);

    async function send(now) {
      const current = round;
      current.unchecked ??= await Order.scope('open', 'sent', 'head').findAll({ where: { venue } });
      return (await reconcile(ctx, link, current.unchecked)) + (await sendDue(ctx, venue, link, now));
    }

    links.set(venue, link);
    ctx.jobs.add({ name: `send_to_${venue}`, everyMs: 1000, run: whileUp(send) });
    ctx.jobs.add({
      name: `chase_${venue}`,
      everyMs: 10_000,
      run: whileUp(now => chaseUnanswered(ctx, venue, link, now)),
    });
  }

  ctx.jobs.add({ name: 'recheck_parked_reports', everyMs: 5000, run: now => recheckParked(ctx, now) });
  for (const [venue, link] of Object.entries(ctx.links.venues)) add(venue, link);
  return {
    add,
    link: venue => links.get(venue),
    links: () => [...links.values()],
    shortfallRows: (head, symbol) => shortfallRows(ctx, head, symbol),
    recordShortfall: (book, trade, about) => recordShortfall(ctx, book, trade, about),
  };
}

export const venuesArea = {
  name: 'venues',
  needs: [
    'db',
    'jobs',
    'leadership',
    'http',
    'exceptions',
    'links',
    'controls',
    'prices',
    'books',
    'accounts',
    'orders',
    'corporateActions',
    'venueAccounts',
  ],
  models,
  operations: [settleOrderOperation],
  setup,
};
