import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { LINK_SETTINGS } from '../../../server/src/platform/links/index.js';
import { createVenueLink } from '../../../server/src/platform/links/venue/venueLink.js';
import { createLog } from '../../../server/src/platform/runtime/log.js';
import { openBareServer } from '../../support/bareServer.js';
import { startScriptedVenue, timeText } from './peer.js';

const AAPL = { symbol: 'AAPL', market: 'US', class: 'share', currency: 'USD' };
export const until = condition => vi.waitUntil(condition, { timeout: 30_000, interval: 2 });
export const fillOf = (orderId, execId) => `37=1|11=${orderId}|17=${execId}|150=F|39=1|32=1|31=199.5|14=1`;
export const again = () => `43=Y|122=${timeText(Date.now() - 1000)}`;

/** A real link and message store, whose host books reports into a table in the same transaction as the books would. */
function startLink(ctx, venue, { name = randomUUID(), options = '', login = '' } = {}) {
  const { db } = ctx;
  const config = { ...LINK_SETTINGS.BROLGA_US_BROKER_URL.parse(`fix://${login}${venue.address}${options}`), name };
  const link = createVenueLink({ ...ctx, log: createLog('silent') }, config);
  const host = {
    unwantedIds: [],
    onUp() {},
    unwanted: ids => ids.filter(id => host.unwantedIds.includes(id)),
    onReports: (reports, alongside) =>
      db.transaction(async () => {
        for (const report of reports)
          await db.query('INSERT INTO booked (link, report) VALUES ($1, $2)', [name, JSON.stringify(report)]);
        await alongside();
        if (reports.some(report => host.failsOn?.(report))) throw host.failure ?? new Error('The books failed');
      }),
  };
  link.start(host);
  onTestFinished(() => Promise.all([venue.close(), link.stop()]));

  async function stage(kind = 'new', order_id = randomUUID(), instrument = AAPL) {
    await link.stage([
      { kind, order_id, account_id: randomUUID(), instrument, side: 'buy', qty: '5', limit_price: '200', tif: 'day' },
    ]);
    return order_id;
  }
  return {
    ...link,
    name,
    host,
    stage,
    send: (...instruction) => stage(...instruction).finally(link.flush),
    booked: async () =>
      (await db.query('SELECT report FROM booked WHERE link = $1 ORDER BY id', [name])).map(row => row.report),
  };
}

export async function bringUp(venue, link) {
  const logon = await venue.logOn();
  await venue.answerTestRequest();
  await until(link.isUp);
  return logon;
}

/** One server for a file's tests, on which each starts links of its own. */
export function useLinks(instruments = []) {
  const links = {
    start: (venue, options) => startLink(links.ctx, venue, options),
    async connected(options) {
      const venue = await startScriptedVenue();
      const link = links.start(venue, options);
      return { venue, link, logon: await bringUp(venue, link) };
    },
  };
  beforeAll(async () => {
    links.server = await openBareServer({ instruments });
    links.ctx = links.server.ctx;
    await links.ctx.db.query('CREATE TABLE booked (id serial, link text, report jsonb)');
  });
  afterAll(() => links.server.close());
  return links;
}
