import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

const CALL = 'AAPL270305C00190000';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
  for (const [symbol, price] of Object.entries({ AUDUSD: '0.5', AAPL: '200', [CALL]: '10', 'BTC-USD': '100000' })) {
    await brolga.pin(symbol, price);
  }
});
afterAll(() => brolga.close());

async function learner() {
  const investor = await brolga.investor({ cash: { AUD: '1000' }, options: true });
  const { id } = accepted(await investor.post('/paper'));
  const read = async part => accepted(await investor.get(`/accounts/${id}/${part}`)).items;
  return {
    ...investor,
    read,
    paper_id: id,
    trade: fields => investor.order({ ...fields, account_id: id }),
    usd: async () => (await read('cash')).find(cash => cash.currency === 'USD'),
    statusOf: async order => accepted(await investor.get(`/orders/${order.id}`)).status,
  };
}

test('straight after sign-up, asking many times at once opens one account of USD 100,000', async () => {
  const { auth } = brolga.ctx;
  const user = await auth.createUser({ email: 'new@example.com', password: 'a long enough phrase', status: 'new' });
  const client = brolga.client((await auth.startSession(user)).access_token);
  const replies = await Promise.all(Array.from({ length: 8 }, () => client.post('/paper')));
  expect(new Set(replies.map(reply => accepted(reply).id)).size).toBe(1);
  expect(accepted(await client.get('/accounts'))).toMatchObject({
    real_total: '0.00',
    items: [{ type: 'paper', state: 'active', cash: [{ available: '0.00' }, { available: '100000.00' }] }],
  });
  const draft = await client.post(`/accounts/${replies[0].body.id}/orders`, {
    symbol: CALL,
    side: 'buy',
    type: 'market',
    qty: '1',
  });
  expect(draft.body.code).toBe('disclosure_required');
});

test('paper orders fill with real fees, reach no venue and leave the real total alone', async () => {
  const ann = await learner();
  expect(await ann.trade({ symbol: CALL, qty: '1' })).toMatchObject({
    status: 'filled',
    is_paper: true,
    total: '1000.55',
  });
  expect(await ann.trade({ symbol: 'BTC-USD', notional: '100' })).toMatchObject({ status: 'filled', qty: '0.000997' });
  expect((await ann.usd()).available).toBe('98899.45');
  expect(accepted(await ann.get('/accounts')).real_total).toBe('1000.00');
  expect(accepted(await brolga.anonymous.get('/sandbox/exchange/orders')).items).toEqual([]);
  const contras = await brolga.ctx.db.query('SELECT DISTINCT contra FROM ledger_entries WHERE account_id = $1', [
    ann.paper_id,
  ]);
  expect(contras).toEqual([{ contra: 'paper' }]);
});

test('it cannot be funded, converted, made to earn yield or reported on', async () => {
  const ann = await learner();
  await ann.trade({ symbol: 'AAPL', qty: '2' });
  await ann.trade({ symbol: 'AAPL', side: 'sell', qty: '1' });
  const paper = `/accounts/${ann.paper_id}`;
  const attempts = await Promise.all([
    ann.get(`${paper}/funding`),
    ann.post(`${paper}/card-deposits`, { amount: '100', currency: 'AUD' }),
    ann.post(`${paper}/conversions`, { amount: '100', currency: 'USD' }),
    ann.patch(paper, { yield_enabled: true }),
    ann.get(`${paper}/reports/capital-gains?year=2027`),
  ]);
  expect(attempts.map(reply => reply.body.code)).toEqual(attempts.map(() => 'paper_account'));
  await expect(brolga.sandbox.deposit({ id: ann.paper_id, user_id: ann.user_id }, { USD: '1' })).rejects.toThrow(
    'never mix',
  );
  expect(accepted(await ann.get(`/accounts/${ann.account_id}/reports/capital-gains?year=2027`)).disposals).toEqual([]);
});

test('a resting order survives a restart, and fills only once the quote is live', async () => {
  await brolga.pin('MSFT', '400');
  const ann = await learner();
  const order = await ann.trade({ symbol: 'MSFT', qty: '1', limit_price: '390' });
  await brolga.restart();

  const isLive = vi.spyOn(brolga.ctx.prices, 'isLive').mockReturnValue(false);
  await brolga.pin('MSFT', '389');
  expect(await ann.statusOf(order)).toBe('working');
  isLive.mockRestore();
  await brolga.settle();
  expect(accepted(await ann.get(`/orders/${order.id}`)).fills).toMatchObject([{ qty: '1', price: '389' }]);
});

test('a reset cancels its orders, empties it and restores the balance', async () => {
  const ann = await learner();
  await ann.trade({ symbol: 'AAPL', qty: '10' });
  const open = [
    await ann.trade({ symbol: 'AAPL', side: 'sell', qty: '4', limit_price: '300' }),
    await ann.trade({ symbol: 'AAPL', qty: '4', limit_price: '100' }),
  ];
  accepted(await ann.post('/paper/reset'));
  expect(await Promise.all(open.map(ann.statusOf))).toEqual(['cancelled', 'cancelled']);
  expect(await ann.read('positions')).toEqual([]);
  expect(await ann.usd()).toMatchObject({ available: '100000.00', held: '0.00' });
});

test('a paper option is exercised without a broker, and nothing fills while the market is closed', async () => {
  const ann = await learner();
  await ann.trade({ symbol: CALL, qty: '1' });
  const resting = await ann.trade({ symbol: 'MSFT', qty: '1', limit_price: '300', tif: 'gtc' });

  await brolga.setClock('2027-03-06T15:00:00Z');
  await brolga.pin('MSFT', '299');
  expect(await ann.read('positions')).toMatchObject([{ symbol: 'AAPL', qty: '100', cost: '20000.55' }]);
  expect(await ann.statusOf(resting)).toBe('working');

  await brolga.setClock('2027-03-08T15:00:00Z');
  expect(await ann.statusOf(resting)).toBe('filled');
  expect(await ann.usd()).toMatchObject({ accrued_yield: '0' });
  expect(await brolga.ctx.operations.run('audit', {}, { actor: 'test' })).toMatchObject({ ok: true });
});
