import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { openPack } from '../../support/documents.js';
import { codeOf, itemsAt, join, otherOfficer } from '../../support/members.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { connectSocket } from '../../support/sockets.js';

let brolga, owner, trader, viewer, fund;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await brolga.pin('AAPL', { bid: '199', ask: '201', last: '200' });
  const cash = { USD: '50000' };
  owner = await brolga.investor({ account_type: 'smsf', cash });
  trader = await join(owner, await otherOfficer(brolga, { cash }), 'trade');
  viewer = await join(owner, await brolga.investor({ cash }), 'view');
  fund = { account_id: owner.account_id };
});
afterAll(() => brolga.close());

const limit = side => ({ symbol: 'AAPL', side, qty: '1', limit_price: '200' });
async function cancel(person, order) {
  accepted(await person.post(`/orders/${order.id}/cancel`));
  await brolga.settle();
}

it('says who approved an order, and tells each member what concerns them', async () => {
  const socket = await connectSocket(brolga.url, viewer.access_token);
  onTestFinished(() => socket.close());
  const draft = accepted(await trader.draft({ ...fund, symbol: 'AAPL', qty: '20' }));
  expect(await codeOf(trader.post(`/orders/${draft.id}/submit`, { approval: owner.approval }))).toBe('approval_failed');
  expect(accepted(await trader.submit(draft)).approved_by).toBe(trader.user_id);
  await brolga.settle();

  await expect.poll(() => socket.heard('order_update').at(-1)?.status).toBe('filled');
  const hasNotice = async person =>
    (await itemsAt(person, '/notifications')).some(({ link }) => link.includes(draft.id));
  const hasConfirmation = async ({ email }) =>
    (await brolga.mail(email)).some(({ text }) => /Approved by\W+Daniel Okafor/.test(text));
  const activity = await itemsAt(viewer, `/accounts/${fund.account_id}/activity`);
  expect([activity[0].approved_by_name, activity.at(-1).approved_by_name]).toEqual(['Daniel Okafor', null]);
  const files = openPack(accepted(await viewer.get(`/accounts/${fund.account_id}/reports/year-end.zip?year=2027`)));
  for (const name of ['transactions.csv', 'cash-statement.csv'])
    expect(files[name].at(-1)['Approved by']).toBe('Daniel Okafor');
  expect(await Promise.all([owner, trader, viewer].map(hasNotice))).toEqual([true, true, false]);
  expect(await Promise.all([owner, trader, viewer].map(hasConfirmation))).toEqual([true, true, false]);
});

it('refuses an order that could meet one in any account that the same person trades', async () => {
  const sale = await owner.order(limit('sell'));
  expect((await trader.draft(limit('buy'))).body).toMatchObject({
    code: 'self_trade',
    message: expect.stringContaining('Sample Super Fund'),
  });
  expect((await viewer.draft(limit('buy'))).status).toBe(201);
  await cancel(owner, sale);

  const purchase = await trader.order(limit('buy'));
  const { code, message } = (await owner.draft(limit('sell'))).body;
  expect(code).toBe('self_trade');
  expect(message).not.toMatch(/200|Individual/);
  await cancel(trader, purchase);
});

it('places only one of two such orders that race', async () => {
  for (let round = 0; round < 5; round += 1) {
    const drafts = [await trader.draft({ ...fund, ...limit('sell') }), await trader.draft(limit('buy'))].map(accepted);
    const { OrderDraft, Account } = brolga.ctx.db.models;
    const approved = await Promise.all(
      drafts.map(async ({ id, account_id: accountId }) => ({
        user: trader.user,
        account: await Account.findByPk(accountId, { raw: true }),
        draft: await OrderDraft.findByPk(id, { raw: true }),
        acknowledged: drafts.flatMap(draft => draft.warnings.map(warning => warning.code)),
      })),
    );
    const outcomes = await Promise.allSettled(approved.map(brolga.ctx.orders.submit));
    expect(outcomes.map(({ reason }) => reason?.code ?? 'placed').sort()).toEqual(['placed', 'self_trade']);
    await cancel(trader, outcomes.find(({ value }) => value).value);
  }
});
