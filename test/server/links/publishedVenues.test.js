import fs from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { LINK_SETTINGS } from '../../../server/src/platform/links/index.js';
import { createVenueLink } from '../../../server/src/platform/links/venue/venueLink.js';
import { openBareServer } from '../../support/bareServer.js';
import { makeCertificate } from './certificate.js';
import { until } from './linkHarness.js';
import { CREDENTIALS, PUBLISHED_RULES } from './publishedRules.js';
import { startStrictVenue } from './strictVenue.js';

const MANUAL = fs.readFileSync(new URL('../../../docs/operators/venues.md', import.meta.url), 'utf8');
const SYMBOLS = { US: 'VOO', CRYPTO: 'BTC-USD' };

let server, investor, config, logged;
beforeAll(async () => {
  // A Tuesday morning in New York, when none of the five is closed for its reset.
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-03-02T15:00:00Z'), shouldAdvanceTime: true });
  const log = new Proxy({}, { get: () => entry => logged.push(entry) });
  server = await openBareServer({
    instruments: [
      { symbol: 'VOO', class: 'etf' },
      { symbol: 'BTC-USD', class: 'crypto' },
    ],
    venues: ctx =>
      config ? { [config.name]: createVenueLink(Object.create(ctx, { log: { value: log } }), config) } : {},
  });
  investor = await server.investor();
  await server.deposit(investor.account, 'USD', '100000');
  for (const symbol of Object.values(SYMBOLS)) server.quote(symbol, '500');
});
afterAll(async () => {
  await server.close();
  vi.useRealTimers();
});

const run = (name, input) => server.ctx.operations.run(name, { link: 'us_broker', ...input }, { actor: 'test' });

/** Starts Brolga on the manual's address for a venue, with only the host and the credentials filled in. */
async function connectTo(name, credentials = CREDENTIALS) {
  const certificate = makeCertificate('IP:127.0.0.1');
  const venue = await startStrictVenue(PUBLISHED_RULES[name], certificate);
  onTestFinished(venue.close);
  const [, setting, line] = new RegExp(`### ${name}\\s+\`\`\`sh\\n(\\w+)='(.+)'`).exec(MANUAL);
  const address = line
    .replace(/[\w.-]+:\w+\?/, `127.0.0.1:${venue.port}?ca_file=${certificate.file}&`)
    .replace(/API_KEY|API_SECRET|PASSPHRASE/g, placeholder => credentials[placeholder]);
  config = LINK_SETTINGS[setting].parse(address);
  logged = [];
  await server.ctx.leadership.stop();
  await server.ctx.db.query('TRUNCATE fix_sessions, fix_messages');
  await server.restart();
  return { venue, link: server.ctx.venues.link(config.name) };
}

async function place(terms, { user, account } = investor) {
  const request = {
    symbol: SYMBOLS[config.market],
    side: 'buy',
    type: 'limit',
    qty: '2',
    limit_price: '499',
    tif: 'day',
  };
  const draft = await server.ctx.orders.draft(user, account, { ...request, ...terms });
  await server.ctx.orders.submit({ user, account, draft, acknowledged: ['duplicate'] });
  return draft.id;
}

const send = () => server.ctx.jobs.step(`send_to_${config.name}`);

async function expectOrder(venue, id, expected) {
  await send();
  return vi.waitFor(async () => {
    const order = await server.ctx.db.models.Order.findByPk(id, { raw: true });
    expect(venue.breaches).toEqual([]);
    expect(server.ctx.orders.present(order)).toMatchObject(expected);
    return order;
  }, 10_000);
}

describe.each(Object.keys(PUBLISHED_RULES))('%s', name => {
  test('takes a logon, orders, a fill, a second logon and cancels without a breach of its rules', async () => {
    const { venue, link } = await connectTo(name);
    await run('set-venue-account', { account_id: investor.account.id, number: 'ACC-1' });
    await until(link.isUp);
    const orders = [];
    for (const tif of name === 'DriveWealth' ? ['day'] : ['day', 'gtc'])
      orders.push(await expectOrder(venue, await place({ tif }), { status: 'working' }));

    venue.report(venue.orders[0], {
      150: PUBLISHED_RULES[name].partFilled,
      39: 1,
      31: '490.00',
      32: '0.50000000',
      14: '0.5',
    });
    const partFilled = await expectOrder(venue, orders[0].id, { status: 'partially_filled' });
    expect(Number(partFilled.filled_qty)).toBe(0.5);

    link.connection.reconnect();
    await until(() => venue.heard.filter(message => message[35] === 'A').length === 2 && link.isUp());
    await send();
    await server.ctx.orders.cancel(orders, 'user');
    for (const { id } of orders) await expectOrder(venue, id, { status: 'cancelled' });
    expect(venue.heard.some(message => message[35] === 'H')).toBe('H' in PUBLISHED_RULES[name]);
    expect(await server.ctx.db.models.Exception.findAll({ raw: true })).toEqual([]);
  });
});

test.each([
  ['Coinbase Prime', 96],
  ['Kraken', 554],
])('%s refuses a wrong secret, and what it quotes back reaches no log, state or table', async (name, tag) => {
  const wrong = { ...CREDENTIALS, API_SECRET: 'bm90IHRoZSBzZWNyZXQ=' };
  const { venue, link } = await connectTo(name, wrong);
  await until(() => link.connection.condition().state === 'down');
  expect(venue.breaches[0]).toBe(`35=A: ${tag}`);
  const kept = JSON.stringify([logged, link.connection.condition(), await server.ctx.db.query('TABLE fix_messages')]);
  expect(kept).toContain('refused the logon: Refused');
  for (const secret of [...Object.values(wrong), venue.heard[0][tag].slice(0, 12)]) expect(kept).not.toContain(secret);
});

describe("a venue's own account numbers", () => {
  test('without one an order is refused, and one that was already placed never leaves', async () => {
    const { venue, link } = await connectTo('Alpaca');
    const newcomer = await server.investor();
    const account_id = newcomer.account.id;
    await server.deposit(newcomer.account, 'USD', '1000');
    await expect(place({}, newcomer)).rejects.toMatchObject({ code: 'venue_account_pending' });

    await run('set-venue-account', { account_id, number: 'ACC-2' });
    const id = await place({}, newcomer);
    await run('remove-venue-account', { account_id });
    await until(link.isUp);
    await expectOrder(venue, id, {
      status: 'rejected',
      status_note: expect.stringMatching(/^Not sent.* not open with/),
    });
    const timeline = await server.ctx.db.query('SELECT kind FROM order_events WHERE order_id = $1', [id]);
    expect(timeline).toContainEqual({ kind: 'rejected' });
    expect(timeline).not.toContainEqual({ kind: 'sent' });

    // The number can also go between that check and the writing of the message.
    const check = vi.spyOn(server.ctx.venueAccounts, 'unnumbered').mockImplementation(async (name, ids) => {
      if (ids.includes(account_id)) await server.ctx.db.models.VenueAccount.destroy({ where: { account_id } });
      return [];
    });
    await run('set-venue-account', { account_id, number: 'ACC-2' });
    const refused = { status: 'rejected', status_note: expect.stringContaining('not open with it yet') };
    await expectOrder(venue, await place({}, newcomer), refused);
    check.mockRestore();
    expect(venue.orders).toEqual([]);
    const where = { account_id, currency: 'USD' };
    expect(await server.ctx.db.models.CashBalance.findOne({ where })).toMatchObject({
      available: '1000.00',
      held: '0.00',
    });
  });

  test('an order keeps the number that it went out under', async () => {
    const { venue, link } = await connectTo('Alpaca');
    const account_id = investor.account.id;
    await run('set-venue-account', { account_id, number: 'ACC-1' });
    await until(link.isUp);
    const order = await expectOrder(venue, await place(), { status: 'working' });
    await run('set-venue-account', { account_id, number: 'ACC-9' });
    venue.report(venue.orders[0], { 150: 1, 39: 1, 31: 490, 32: 1, 14: 1 });
    await expectOrder(venue, order.id, { status: 'partially_filled' });
    await server.ctx.orders.cancel([order], 'user');
    await expectOrder(venue, order.id, { status: 'cancelled' });
  });

  test('no two accounts share one, and it is exported and erased with its customer', async () => {
    const [first, second] = [await server.investor(), await server.investor()];
    await run('set-venue-account', { account_id: first.account.id, number: ' dw-77 ' });
    await expect(run('set-venue-account', { account_id: second.account.id, number: 'DW-77' })).rejects.toMatchObject({
      code: 'number_in_use',
    });
    const exported = async () => (await server.ctx.hooks.exportUser(first.user)).find(part => part.venue_accounts);
    expect(await exported()).toMatchObject({ venue_accounts: [{ number: 'dw-77' }] });
    await server.ctx.hooks.eraseUser(first.user);
    expect(await exported()).toEqual({ venue_accounts: [] });
    const logged = await server.ctx.db.query('SELECT detail FROM operations_log WHERE subject = $1', [
      first.account.id,
    ]);
    expect(logged).toEqual([{ detail: { link: 'us_broker', account_id: first.account.id } }]);
  });
});
