import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { EXAMPLES } from '../../support/belongings.js';
import { codeOf, invite, itemsAt, join, sharedFund } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { connectSocket } from '../../support/sockets.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await brolga.pin('AAPL', '200');
});
afterAll(() => brolga.close());

const operate = (name, input = {}) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const exportOf = async person => JSON.stringify(accepted(await person.get('/me/export')));
async function deleteLogin({ post, approval, user_id }) {
  accepted(await post('/me/deletion-request', { approval }));
  await operate('complete-deletion', { user_id });
}

it('shuts a member out at once, from routes, sockets, drafts and their old invitation', async () => {
  const { owner, id, path } = await sharedFund(brolga);
  const trader = await brolga.investor();
  const accept = `/invitations/${accepted(await invite(owner, trader, 'trade')).id}/accept`;
  accepted(await trader.post(accept));
  const [own, gone] = await Promise.all([owner, trader].map(each => connectSocket(brolga.url, each.access_token)));
  onTestFinished(() => [own, gone].forEach(socket => socket.close()));
  const draft = accepted(await trader.draft({ account_id: id, symbol: 'AAPL', qty: '1' }));
  const { Account, OrderDraft } = brolga.ctx.db.models;
  const underWay = {
    user: { id: trader.user_id },
    account: await Account.findByPk(id, { raw: true }),
    draft: await OrderDraft.findByPk(draft.id, { raw: true }),
  };

  expect(accepted(await owner.delete(`${path}/members/${trader.user_id}`)).awaits_approval).toBe(false);
  await expect(brolga.ctx.orders.submit(underWay)).rejects.toMatchObject({ code: 'not_found' });
  for (const reply of [trader.get(path), trader.submit(draft), trader.post(accept)])
    expect((await reply).status).toBe(404);

  await owner.order({ symbol: 'AAPL', qty: '2' });
  await expect.poll(() => own.heard('order_update').at(-1)?.status).toBe('filled');
  expect(gone.heard('account_update')).toEqual([{ account_id: id }]);
  expect([...gone.heard('order_update'), ...(await itemsAt(trader, '/notifications'))]).toEqual([]);
});

it('passes the account, whole, to the other admin when its opener is removed', async () => {
  const { owner, trustee, id, path } = await sharedFund(brolga);
  const { approval } = owner;
  const order = await owner.order({ symbol: 'MSFT', qty: '1', limit_price: '100', tif: 'gtc' });
  await owner.order({ symbol: 'AAPL', qty: '4' });
  await brolga.setClock('2027-03-04T15:00:00Z');
  const stop = accepted(await owner.post(`${path}/stops`, { symbol: 'AAPL', qty: '1', stop_price: '150', approval }));
  const leaving = {
    direction: 'out',
    symbol: 'AAPL',
    qty: '2',
    counterparty: { name: 'Another Broker', reference: '123456' },
  };
  const move = accepted(await owner.post(`${path}/holding-transfers`, { ...leaving, approval }));
  const link = accepted(await owner.post(`${path}/report-links`, { ...EXAMPLES, approval }));
  const plan = accepted(await owner.post(`${path}/plans`, { ...EXAMPLES, approval }));

  for (const reply of await Promise.all([1, 2].map(() => trustee.delete(`${path}/members/${owner.user_id}`))))
    expect(reply.body).toEqual({ awaits_approval: true });
  const [request, ...earlier] = await itemsAt(owner, `${path}/second-approvals`);
  expect(earlier.map(({ kind }) => kind)).toEqual(['holdings_out']);
  accepted(await owner.post(`/second-approvals/${request.id}/approve`, { approval }));

  expect(await itemsAt(owner, '/accounts')).toEqual([]);
  expect((await itemsAt(owner, '/applications')).map(({ kind }) => kind)).toEqual(['identity']);
  const [former, heir] = [await exportOf(owner), await exportOf(trustee)];
  expect(
    [id, order.id, plan.id, 'Sample Super Fund'].filter(text => former.includes(text) || !heir.includes(text)),
  ).toEqual([]);
  expect((await fetch(link.url)).status).toBe(404);
  expect(accepted(await trustee.get(`/plans/${plan.id}`)).state).toBe('paused');
  expect(accepted(await trustee.get(`/stops/${stop.id}`)).state).toBe('cancelled');
  expect(accepted(await trustee.get(`/holding-transfers/${move.id}`)).status).toBe('failed');
  expect(await itemsAt(trustee, `${path}/positions`)).toMatchObject([{ qty: '4', held_qty: '0' }]);
  const account = await brolga.ctx.db.models.Account.findByPk(id, { raw: true });
  expect((await brolga.ctx.onboarding.entityDetails(account)).members).toEqual(['Daniel Okafor', 'Sam Sample']);
  expect(await codeOf(trustee.delete(`${path}/membership`))).toBe('last_admin');

  await brolga.pin('MSFT', '100');
  expect(accepted(await trustee.get(`/orders/${order.id}`))).toMatchObject({
    status: 'filled',
    approved_by: owner.user_id,
  });
  await join(trustee, owner, 'admin', id);
  expect(await operate('audit')).toMatchObject({ ok: true });
});

it("neither reveals nor closes the account in a member's export or deletion", async () => {
  const { owner, trustee, id, path } = await sharedFund(brolga);
  const viewer = await join(owner, await brolga.investor(), 'view');
  const order = await trustee.order({ account_id: id, symbol: 'AAPL', qty: '1' });
  await brolga.settle();
  for (const member of [viewer, trustee]) {
    const text = await exportOf(member);
    expect([id, order.id, owner.email, 'Sample Super Fund', 'AAPL'].filter(secret => text.includes(secret))).toEqual(
      [],
    );
    await deleteLogin(member);
  }
  expect(accepted(await owner.get(path))).toMatchObject({ state: 'active', is_shared: false });
  const { trade } = await brolga.ctx.db.models.Confirmation.findOne({ where: { order_id: order.id } });
  expect(trade).not.toHaveProperty('approver');
  expect(await exportOf(owner)).not.toContain(viewer.email);
  expect(await codeOf(owner.post('/me/deletion-request', { approval: owner.approval }))).toBe('holdings_remain');
});

it("leaves the account with the other admin when its opener's login is deleted", async () => {
  const { owner, trustee, id, path } = await sharedFund(brolga);
  await owner.order({ symbol: 'AAPL', qty: '3' });
  await deleteLogin(owner);
  expect(accepted(await trustee.get(path))).toMatchObject({ state: 'active', entity_name: 'Sample Super Fund' });
  expect((await itemsAt(trustee, '/applications')).map(({ kind }) => kind)).toContain('smsf');
  await trustee.order({ account_id: id, symbol: 'AAPL', qty: '1', side: 'sell' });
  await brolga.settle();
  expect(await itemsAt(trustee, `${path}/positions`)).toMatchObject([{ qty: '2' }]);
});
