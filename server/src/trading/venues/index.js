import { Op } from 'sequelize';
import { receiveReports } from './receiveReports.js';
import { recheckParked } from './recheckParked.js';
import { chaseUnanswered, openAtVenue, reconcile, sendDue } from './sendInstructions.js';
import { settleOrderOperation } from './settleOrder.js';
import { recordShortfall } from './shortfall.js';

async function unwantedAmong({ db, clock }, ids) {
  const isWanted = { ended_at: null, cancel_requested_at: null, expires_at: { [Op.gt]: clock.now() } };
  const orders = await db.models.Order.scope('head').findAll({ where: { id: ids, [Op.not]: isWanted } });
  return orders.map(order => order.id);
}

/** Joins the books to each venue's link. One process at a time holds a link, and only that one sends. */
function setup(ctx) {
  const links = new Map();

  function add(venue, link) {
    // After each logon, every open order is checked with the venue.
    let round = { unchecked: [] };
    const host = {
      onReports: (reports, alongside) => receiveReports(ctx, venue, reports, alongside),
      onUp() {
        round = {};
        ctx.jobs.wake(`send_to_${venue}`);
      },
      unwanted: orderIds => unwantedAmong(ctx, orderIds),
    };
    const duty = ctx.leadership.add(`venue ${venue}`, {
      start: () => link.start(host),
      stop: () => link.stop(),
      waitsAfterRestore: true,
    });
    const whileUp = work => now => (duty.isHeld() && link.isUp() ? work(now) : 0);

    async function send(now) {
      const current = round;
      current.unchecked ??= await openAtVenue(ctx, venue);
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
  operations: [settleOrderOperation],
  setup,
};
