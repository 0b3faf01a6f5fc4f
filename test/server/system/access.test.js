import { afterAll, beforeAll, expect, it } from 'vitest';
import { acquireBelongings, requestsFor } from '../../support/belongings.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { connectSocket } from '../../support/sockets.js';

const PUBLIC =
  /^\w+ \/v1\/(auth\/|console\/auth\/(codes|sign-in)|shared-reports\/|about|trading-rules|card-callbacks|card-returns|coins\/\{symbol\}\/icon|disclosures\/\{kind\}\/document)/;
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
