import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { Refusal } from '#core/refusal';
import { acquireBelongings, requestsFor } from '../../support/belongings.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { connectSocket } from '../../support/sockets.js';

const PUBLIC =
  /^\w+ \/v1\/(auth\/|console\/auth\/(codes|sign-in)|shared-reports\/|about|contacts|trading-rules|card-callbacks|card-returns|coins\/\{symbol\}\/icon|disclosures\/\{kind\}\/document)/;
/** What belongs to a person, and to none of their accounts. */
const PERSONAL = /\/(sessions|keys|alerts|support-cases)\/\{id\}|\/invitations\/\{id\}\//;
const BEYOND_VIEWING = {
  view: ['DELETE /accounts/{id}/membership', 'POST /orders/{id}/support-cases', 'POST /transfers/{id}/support-cases'],
  trade: [
    'POST /accounts/{id}/orders',
    'POST /orders/{id}/submit',
    'POST /orders/{id}/cancel',
    'POST /accounts/{id}/orders/cancel',
    'POST /accounts/{id}/stops',
    'PUT /stops/{id}',
    'POST /stops/{id}/cancel',
    'PUT /accounts/{id}/exercise-choice',
    'POST /accounts/{id}/cancelled-requests',
    'POST /accounts/{id}/plans/preview',
    'POST /accounts/{id}/plans/past-growth',
    'POST /rebalances/{id}/cancel',
    'PUT /accounts/{id}/reinvestment',
    'PUT /accounts/{id}/reinvestment/{symbol}',
    ...['plans', 'baskets'].flatMap(sources => [
      `POST /accounts/{id}/${sources}`,
      `PATCH /${sources}/{id}`,
      `DELETE /${sources}/{id}`,
      `POST /${sources}/{id}/runs`,
      `POST /${sources}/{id}/runs/preview`,
      `POST /${sources}/{id}/rebalances`,
      `POST /${sources}/{id}/rebalances/preview`,
    ]),
  ],
  move: [
    'POST /accounts/{id}/card-deposits',
    'POST /accounts/{id}/withdrawals',
    'POST /accounts/{id}/conversions',
    'POST /transfers/{id}/cancel',
    'POST /accounts/{id}/bank-accounts',
    'DELETE /bank-accounts/{id}',
    'PUT /plans/{id}/debit',
    'DELETE /plans/{id}/debit',
    'POST /accounts/{id}/surrenders',
    'POST /second-approvals/{id}/approve',
    'POST /second-approvals/{id}/decline',
    'POST /accounts/{id}/moves',
    'POST /moves/{id}/cancel',
    'POST /accounts/{id}/wallets',
    'DELETE /wallets/{id}',
    'POST /accounts/{id}/holding-transfers',
    'PUT /holding-transfers/{id}/parcels',
    'POST /accounts/{id}/trade-history/preview',
  ],
  manage: [
    'PATCH /accounts/{id}',
    'PUT /accounts/{id}/options',
    'POST /accounts/{id}/crypto/enable',
    'PUT /accounts/{id}/crypto/strategy-limit',
    'PUT /accounts/{id}/held-elsewhere',
    'POST /accounts/{id}/held-elsewhere/evidence',
    'PUT /accounts/{id}/reports/earlier-losses',
    'PUT /accounts/{id}/reports/fund-statements',
    'POST /accounts/{id}/report-links',
    'DELETE /report-links/{id}',
    'POST /accounts/{id}/members',
    'DELETE /accounts/{id}/members/{user_id}',
    'DELETE /invitations/{id}',
    ...['GET', 'PUT', 'PATCH', 'DELETE'].map(method => `${method} /applications/{id}`),
    'POST /applications/{id}/submit',
    'POST /applications/{id}/changes',
    'POST /accounts/{id}/closure',
    'POST /applications/{id}/documents',
  ],
};
const SHARED_EVENTS = ['subscribe', 'unsubscribe', 'quote', 'heartbeat', 'split', 'refusal'];

let brolga, owner, stranger, sockets, document, ids, requests;
beforeAll(async () => {
  brolga = await startTestSandbox();
  const funded = { cash: { AUD: '5000', USD: '5000' }, crypto: true, options: true };
  [owner, stranger] = [await brolga.investor(funded), await brolga.investor(funded)];
  sockets = await Promise.all([owner, stranger].map(investor => connectSocket(brolga.url, investor.access_token)));
  ids = await acquireBelongings(brolga, owner);
  document = accepted(await brolga.anonymous.get('/openapi.json'));
  requests = requestsFor(document, ids, stranger.approval);
});
afterAll(async () => {
  for (const socket of sockets) socket.close();
  await brolga.close();
});

async function expectEach(chosen, client, status) {
  const unexpected = [];
  for (const { route, sendAs } of chosen) {
    const reply = await sendAs(client);
    if (reply.status !== status) unexpected.push(`${route}: ${reply.status} ${reply.body.message}`);
  }
  expect(unexpected).toEqual([]);
  expect(chosen.length).toBeGreaterThan(20);
}

const withAccess = access => requests.filter(request => request.access === access);

it('opens only the routes meant to be public to nobody', async () => {
  await expectEach(
    requests.filter(({ route }) => !PUBLIC.test(route)),
    brolga.anonymous,
    401,
  );
});

it('keeps investors out of the console, and reviewers out of trading', async () => {
  await expectEach(withAccess('reviewer'), stranger, 401);
  await expectEach(withAccess('investor'), await signedInReviewer(brolga), 401);
});

it("answers 404 for every one of another user's things", async () => {
  const naming = withAccess('investor').filter(({ route }) => route.includes('{id}'));
  expect(naming.filter(({ url }) => url.includes('undefined')).map(({ route }) => route)).toEqual([]);
  await expectEach(naming, stranger, 404);
  await expectEach(
    naming.filter(({ route }) => route.startsWith('GET')),
    owner,
    200,
  );
});

it("asks the one door, with the right action, before even an owner reaches an account's things", async () => {
  const authorize = vi.spyOn(brolga.ctx.access, 'authorize').mockImplementation(async (user, account, action) => {
    throw new Refusal('barred', 'Barred', { asked: [user.id, account.id, action] });
  });
  onTestFinished(() => authorize.mockRestore());
  const naming = withAccess('investor').filter(({ route }) => route.includes('{id}') && !PERSONAL.test(route));
  for (const { route, sendAs } of naming) {
    const listed = Object.keys(BEYOND_VIEWING).find(name => BEYOND_VIEWING[name].includes(route.replace('/v1', '')));
    const action = listed ?? (route.startsWith('GET') && 'view');
    const accountId = /applications|documents/.test(route) ? ids.applications : ids.accounts;
    expect.soft((await sendAs(owner)).body.asked, route).toEqual([owner.user_id, accountId, action]);
  }
  expect(naming.length).toBeGreaterThan(70);
  expect((await owner.post('/paper/reset')).body.asked).toEqual([owner.user_id, expect.any(String), 'trade']);
});

it('refuses a route that changes something without naming its action, and any unknown action', async () => {
  const { accountRoute, authorize } = brolga.ctx.access;
  expect(() => accountRoute({ method: 'post', path: '/gifts' })).toThrow('POST /accounts/:id/gifts must name one of');
  expect(() => accountRoute({ path: '/gifts', action: 'peek' })).toThrow('GET /accounts/:id/gifts must name one of');
  await expect(authorize({ id: owner.user_id }, { user_id: owner.user_id }, 'peek')).rejects.toThrow('must name');
});

it("shows nothing of another user's in any list or export", async () => {
  const secrets = [owner.email, owner.user_id, ...Object.values(ids)];
  for (const { route, sendAs } of withAccess('investor').filter(request => request.route.startsWith('GET'))) {
    const { body } = await sendAs(stranger);
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(
      secrets.filter(secret => text.includes(secret)),
      route,
    ).toEqual([]);
  }
});

it('sends each private socket event to its owner alone', async () => {
  const [own, foreign] = sockets;
  const events = Object.keys(document['x-socket-events']).filter(event => !SHARED_EVENTS.includes(event));
  foreign.emit('subscribe', [owner.user_id, `user:${owner.user_id}`]);
  brolga.ctx.auth.announce(owner.user_id);
  await brolga.pin('VOO', '9001');
  await expect.poll(() => events.filter(event => own.heard(event).length === 0), { timeout: 10_000 }).toEqual([]);
  expect(events.flatMap(foreign.heard)).toEqual([]);
  await expect(connectSocket(brolga.url, undefined)).rejects.toMatchObject({ data: { code: 'unauthorized' } });
});

it('refuses oversized, deeply nested and unstorable requests', async () => {
  const codeFor = async extra => (await stranger.draft({ symbol: 'VOO', qty: '1', extra })).body;
  expect(await codeFor('x'.repeat(300_000))).toMatchObject({ code: 'too_large' });
  expect((await codeFor(JSON.parse(`${'['.repeat(40)}${']'.repeat(40)}`))).message).toContain('nested');
  expect((await codeFor('a\0b')).message).toContain('not text');
});
