import fs from 'node:fs';
import http from 'node:http';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { sandboxFile } from '../../../dev/store/files.js';
import { createLinkStates } from '../../../server/src/office/linkStates/linkStates.js';
import { hasPublicData } from '../../support/publicData.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { validatorOf } from '../links/dictionaries.js';

let brolga, ann;
const sent = { kinds: new Set(), invalid: [] };

const watchMessages = config => message => {
  sent.kinds.add(`${config.beginString} ${message.type}`);
  const problem = validatorOf(config)(message);
  if (problem) sent.invalid.push({ ...problem, message: String(message) });
};

beforeAll(async () => {
  brolga = await startTestSandbox({ validatorOf: hasPublicData ? watchMessages : undefined });
  ann = await brolga.investor({ cash: { AUD: '500000', USD: 900000 }, crypto: true, options: true });
});
afterAll(() => brolga.close());

const stateOf = async ({ id }) => accepted(await ann.get(`/orders/${id}`));
const control = (method, path, body) => brolga.anonymous[method](`/sandbox${path}`, body);

describe('guards', () => {
  const statusWith = (path, headers) =>
    new Promise(resolve => http.get(brolga.url + path, { headers }, response => resolve(response.resume().statusCode)));

  test.each([
    { Host: 'brolga.example' },
    { Host: 'localhost.example' },
    { Origin: 'http://localhost:1' },
    { Origin: 'null' },
    { 'X-Forwarded-For': '127.0.0.1' },
    { Forwarded: 'for=127.0.0.1' },
  ])('a request with %o is refused', async headers => {
    for (const path of ['/sandbox', '/sandbox/mail']) expect(await statusWith(path, headers)).toBe(403);
  });

  test.each([
    ['put', '/clock', { now: '2020-01-01T00:00:00Z' }, 400],
    ['put', '/clock', { now: 'tomorrow' }, 400],
    ['put', '/quotes/AAPL', { bid: '2', ask: '1' }, 400],
    ['put', '/quotes/AAPL', { last: '-1' }, 400],
    ['put', '/quotes/AAPL', {}, 400],
    ['put', '/quotes/NOSUCH', { last: '1' }, 404],
    ['put', '/quotes/AAPL270231C00200000', { last: '1' }, 404],
    ['put', '/faults', { broker: 'slow' }, 400],
    ['post', '/investors', { account_type: 'paper' }, 400],
    ['post', '/investors', { cash: { EUR: '1' } }, 400],
  ])('%s %s refuses %o', async (method, path, body, status) => {
    expect(await control(method, path, body)).toMatchObject({ status, body: { message: expect.any(String) } });
  });

  test('mail is caught for its recipient, and stays text on the page', async () => {
    await brolga.ctx.mail.send({ to: 'Kim@example.com', subject: '<script>one</script>', text: 'Hello' });
    expect(await brolga.mail('KIM@example.com')).toMatchObject([{ subject: '<script>one</script>', text: 'Hello\n' }]);
    expect(await brolga.mail('other@example.com')).toEqual([]);
    expect(accepted(await brolga.anonymous.get('/sandbox', undefined, { Origin: brolga.url }))).toContain(
      '&lt;script&gt;one',
    );
  });
});

describe('the exchange', () => {
  test('a pinned size is shared by all orders until the next pin, also across a restart', async () => {
    await brolga.pin('AAPL', { bid: '199', ask: '200', size: '4' });
    const first = await ann.order({ symbol: 'AAPL', qty: '10' });
    expect(first).toMatchObject({ status: 'partially_filled', fills: [{ qty: '4', price: '200' }] });
    const before = brolga.ctx.clock.now();
    await brolga.restart();
    expect(brolga.ctx.clock.now() - before).toBeGreaterThan(0);
    const second = await ann.order({ symbol: 'AAPL', qty: '1' });
    expect(second).toMatchObject({ status: 'working', estimate: { cost: '200.00' } });
    await brolga.pin('AAPL', '201');
    expect([await stateOf(first), await stateOf(second)]).toMatchObject([{ status: 'filled' }, { status: 'filled' }]);
  });

  test('unpinned, a large order fills in parts', async () => {
    const order = await ann.order({ symbol: 'ETH-USD', notional: '130000' });
    for (let second = 0; second < 4; second += 1) await brolga.settle();
    const { status, fills } = await stateOf(order);
    expect([status, fills.length > 2]).toEqual(['filled', true]);
  });

  test('while the broker is down orders wait and say why, the console shows it, and a cancelled one never leaves', async () => {
    const reviewer = await signedInReviewer(brolga);
    const linksDown = async () => accepted(await reviewer.get('/console/links?state=down')).items;
    await brolga.setFaults({ broker: 'down' });
    const [kept, cancelled] = [
      await ann.order({ symbol: 'AAPL', qty: '2' }),
      await ann.order({ symbol: 'AAPL', qty: '3' }),
    ];
    expect(kept).toMatchObject({ status: 'submitted', status_note: expect.stringContaining('connection') });
    expect((await linksDown())[0]).toMatchObject({ name: 'us_broker', waiting_orders: 2, reason: expect.any(String) });
    await ann.post(`/orders/${cancelled.id}/cancel`);

    await brolga.setFaults({ broker: null });
    expect((await stateOf(kept)).status).toBe('filled');
    expect(brolga.exchange.orders.get(cancelled.id)).toBeUndefined();
    expect(await linksDown()).toEqual([]);
    expect((await reviewer.run('set-link-sequence', { link: 'us_broker', next_in: 1 })).body.code).toBe('link_is_up');
  });

  test('the console lists an account as missing its number only at a venue that needs one, until it is set', async () => {
    const reviewer = await signedInReviewer(brolga);
    const listed = async query => accepted(await reviewer.get(`/console/venue-accounts?${query}`)).items;
    const { account_id } = ann;
    expect(await listed('')).toEqual([]);
    const link = Object.assign(brolga.ctx.venues.link('us_broker'), { hasAccountNumbers: true });
    onTestFinished(() => void (link.hasAccountNumbers = false));
    expect(await listed(`q=${account_id}`)).toMatchObject([{ account_id, venue: 'us_broker', number: null }]);
    accepted(await reviewer.run('set-venue-account', { link: 'us_broker', account_id, number: 'DW-1' }));
    expect(await listed(`q=${account_id}`)).toEqual([]);
    expect(await listed('state=stored&q=dw-1')).toMatchObject([{ account_id, number: 'DW-1' }]);
  });

  test('a process that holds no link sees their states, and sees when their holder has gone', async () => {
    const { ctx } = brolga;
    const statesElsewhere = async () =>
      (await createLinkStates({ ...ctx, links: {} }).list()).map(({ state }) => state);
    await createLinkStates(ctx).publish();
    expect(await statesElsewhere()).toEqual(Array(6).fill('up'));
    await ctx.db.transaction(async () => {
      await ctx.db.query(`UPDATE link_states SET reported_at = now() - interval '1 minute'`);
      expect(await statesElsewhere()).toEqual(Array(6).fill('down'));
    });
  });

  test('a fill made while the link was down is booked once it is back, even after its numbers were moved on', async () => {
    const order = await ann.order({ symbol: 'AAPL', qty: '1', limit_price: '195' });
    await brolga.setFaults({ broker: 'down' });
    await brolga.pin('AAPL', '194');
    expect((await stateOf(order)).status).toBe('working');
    await brolga.ctx.operations.run('set-link-sequence', { link: 'us_broker', next_out: '500' }, { actor: 'test' });
    await brolga.setFaults({ broker: 'reject' });
    expect(await stateOf(order)).toMatchObject({ status: 'filled', fills: [{ price: '194' }] });
    expect((await ann.order({ symbol: 'AAPL', qty: '1' })).status).toBe('rejected');
    expect((await brolga.ctx.linkStates.list())[0].next_out).toBeGreaterThan(500);
    await brolga.setFaults({ broker: null });
  });

  test('a quote pinned while the feed was down arrives with its return, and a halt stops orders until it ends', async () => {
    await brolga.setFaults({ feed: 'down' });
    await brolga.pin('AAPL', '180');
    await brolga.setFaults({ feed: null });
    expect((await ann.draft({ symbol: 'AAPL', qty: '1' })).body.estimate.cost).toBe('180.00');
    await control('put', '/halts/AAPL', { halted: true });
    expect((await ann.draft({ symbol: 'AAPL', qty: '1' })).body.code).toBe('halted');
    await control('put', '/halts/AAPL', { halted: false });
    expect((await ann.draft({ symbol: 'AAPL', qty: '1' })).status).toBe(201);
  });

  test('imported share classes and preferred shares are quoted and trade', async () => {
    const symbols = ['BF.B', 'ABR$D'];
    await brolga.ctx.instruments.upsert(symbols.map(symbol => ({ symbol, name: symbol, class: 'share' })));
    for (const symbol of symbols) expect((await ann.order({ symbol, qty: '1' })).status).toBe('filled');
  });

  test('an option from the listed chain trades', async () => {
    const { items } = accepted(await ann.get('/options/MSFT/chain'));
    expect((await ann.order({ symbol: items[20].symbol, qty: '1' })).status).toBe('filled');
  });

  test('a jump to the ASX open releases a queued order, and its FIX 4.2 venue corrects, busts and cancels', async () => {
    await brolga.pin('BHP.AX', '40');
    const [order, resting] = [
      await ann.order({ symbol: 'BHP.AX', qty: '10' }),
      await ann.order({ symbol: 'BHP.AX', qty: '1', limit_price: '39' }),
    ];
    expect(order.status).toBe('submitted');
    expect(accepted(await control('put', '/clock', { next_open: 'ASX' })).now).toMatch(/^2027-03-02T23:00/);
    await control('post', `/exchange/orders/${order.id}/correct`, { price: '39.5' });
    expect(await stateOf(order)).toMatchObject({ status: 'filled', fills: [{ price: '39.5' }] });
    await control('post', `/exchange/orders/${order.id}/bust`);
    expect((await stateOf(order)).filled_qty).toBe('0');
    await brolga.ctx.operations.run('reconnect-link', { link: 'asx_broker' }, { actor: 'test' });
    await brolga.settle();
    await ann.post(`/orders/${resting.id}/cancel`);
    await brolga.settle();
    expect((await stateOf(resting)).status).toBe('cancelled');
  });

  test('a day order does not fill on a later day', async () => {
    const order = await ann.order({ symbol: 'BHP.AX', qty: '1', limit_price: '39' });
    await brolga.setFaults({ broker: 'down' });
    await control('put', '/clock', { hours: 24 });
    await brolga.pin('BHP.AX', '38');
    await brolga.setFaults({ broker: null });
    expect(await stateOf(order)).toMatchObject({ status: 'cancelled', filled_qty: '0' });
  });

  test('a GTC order fills in a session that a jump passes over, at the price that was pinned', async () => {
    const order = await ann.order({ symbol: 'BHP.AX', qty: '1', limit_price: '37', tif: 'gtc' });
    await control('put', '/clock', { hours: 8 });
    await brolga.pin('BHP.AX', '36');
    expect((await stateOf(order)).status).toBe('working');
    await control('put', '/clock', { sydney_time: '2027-03-05T18:00' });
    expect((await stateOf(order)).fills).toMatchObject([
      { price: '36', ts: expect.stringMatching(/^2027-03-04T23:00/) },
    ]);
    await control('put', '/clock', { next_open: 'ASX' });
  });

  test('a split rescales the simulated price', async () => {
    const before = await brolga.ctx.prices.quote('NVDA');
    await brolga.ctx.operations.run('split', { symbol: 'NVDA', to: 4, from: 1 }, { actor: 'test' });
    await brolga.settle();
    expect(before.last / (await brolga.ctx.prices.quote('NVDA')).last).toBeCloseTo(4, 2);
  });

  test('on a restored database with no sandbox files, time carries on and open orders still work', async () => {
    const order = await ann.order({ symbol: 'BHP.AX', qty: '1', limit_price: '20', tif: 'gtc' });
    for (const name of ['exchange.journal', 'clock']) fs.rmSync(sandboxFile(brolga.env.BROLGA_DATA_DIR, name));
    await brolga.restart();
    await control('put', '/clock', { next_open: 'ASX' });
    await brolga.pin('BHP.AX', '20');
    expect((await stateOf(order)).status).toBe('filled');
    expect(await brolga.ctx.operations.run('audit', {}, { actor: 'test' })).toMatchObject({ ok: true });
  });
});

test.skipIf(!hasPublicData)('every message that Brolga sent meanwhile is valid under the FIX dictionaries', () => {
  expect(sent.invalid).toEqual([]);
  const inBoth = [...'A15DHVe'].flatMap(type => [`FIX.4.2 ${type}`, `FIX.4.4 ${type}`]);
  expect([...sent.kinds]).toEqual(expect.arrayContaining([...inBoth, 'FIX.4.2 F', 'FIX.4.4 4', 'FIX.4.4 x']));
});
