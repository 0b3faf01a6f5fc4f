import { describe, expect, it } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { kindsOf, useTradingSandbox } from './trading.js';

const desk = useTradingSandbox();
const pin = (symbol, quote) => desk.brolga.pin(symbol, quote);
const times = (count, work) => Promise.all(Array.from({ length: count }, work));

it('buys and sells with every cent in the activity, and keeps it all across a restart', async () => {
  await pin('AAPL', '200');
  const ann = await desk.investor({ USD: '30000' });
  const draft = accepted(await ann.draft({ symbol: 'aapl', qty: '100' }));
  expect(draft).toMatchObject({ status: 'draft', estimate: { total: '20005.00', max_total: '20405.10' } });
  expect(await ann.cash('USD')).toMatchObject({ available: '30000.00', held: '0.00' });
  expect(await ann.own('orders')).toEqual([]);

  accepted(await ann.submit(draft));
  await desk.brolga.settle();
  const bought = await ann.reread(draft);
  expect(bought).toMatchObject({
    status: 'filled',
    brokerage: '5.00',
    cash: { held: '0.00', spent: '20005.00', released: '400.10' },
  });
  expect(kindsOf(bought)).toEqual(['approved', 'sent', 'accepted', 'fill', 'filled']);

  await pin('AAPL', '210');
  await desk.brolga.restart();
  expect(await ann.own('positions')).toMatchObject([
    { qty: '100', avg_cost: '200.05', market_value: '21000.00', unrealised_pl: '995.00', weight_pct: '100' },
  ]);
  expect(accepted(await ann.get('/accounts')).real_total).toBe('47684.61');

  await pin('AAPL', '200');
  await ann.order({ symbol: 'AAPL', side: 'sell', qty: '100' });
  expect((await ann.own('activity')).map(row => [row.kind, row.amount, row.balance]).reverse()).toEqual([
    ['deposit', '30000.00', '30000.00'],
    ['trade', '-20000.00', '10000.00'],
    ['brokerage', '-5.00', '9995.00'],
    ['trade', '20000.00', '29995.00'],
    ['brokerage', '-5.00', '29990.00'],
    ['regulatory_fees', '-0.44', '29989.56'],
  ]);
  expect((await ann.get(`/accounts/${ann.account_id}/activity.csv`)).body).toContain(
    `trade,Bought 100 AAPL at 200.00,USD,-20000.00,10000.00,${draft.id}`,
  );
  expect(await ann.own('positions')).toEqual([]);
  expect(await ann.notified()).toEqual(['order_filled', 'order_filled']);
});

it('converts only what fills, at the rate of that moment, and never past the maximum', async () => {
  await pin('VOO', { bid: '500', ask: '500', last: '500', size: '1' });
  const bo = await desk.investor({ AUD: '2000' });
  const order = await bo.order({ symbol: 'VOO', qty: '2', limit_price: '500', pay_currency: 'AUD' });
  expect(order).toMatchObject({
    status: 'partially_filled',
    max_total: '1561.62',
    cash: { spent: '773.08', held: '788.54' },
  });
  await pin('AUDUSD', '0.5');
  await pin('VOO', '500');
  await pin('AUDUSD', '0.65');
  expect(await bo.reread(order)).toMatchObject({ status: 'filled', fx_fee: '5.00', pay_total: '1561.62' });
  expect((await bo.own('cash')).map(row => row.available)).toEqual(['438.38', '0.00']);
});

it('buys crypto by amount and sells all of it, leaving no dust', async () => {
  await pin('BTC-USD', '100000');
  await pin('SHIB-USD', '0.0000084');
  const cy = await desk.investor({ USD: '200' }, { crypto: true });
  expect(await cy.order({ symbol: 'BTC-USD', notional: '100' })).toMatchObject({
    status: 'filled',
    qty: '0.000997',
    total: '100.00',
    spread: '0.30',
    fills: [{ price: '100300' }],
  });
  const { filled_qty: qty } = await cy.order({ symbol: 'SHIB-USD', notional: '100' });
  expect(await cy.order({ symbol: 'SHIB-USD', side: 'sell', qty })).toMatchObject({ status: 'filled', total: '99.40' });
  expect((await cy.own('positions')).map(position => position.symbol)).toEqual(['BTC-USD']);
});

it('rests a market order that the price gapped past, and says why', async () => {
  await pin('MSFT', '400');
  const di = await desk.investor({ USD: '5000' });
  const draft = accepted(await di.draft({ symbol: 'MSFT', qty: '1' }));
  await pin('MSFT', '440');
  accepted(await di.submit(draft));
  await desk.brolga.settle();
  expect(await di.reread(draft)).toMatchObject({
    status: 'working',
    status_note: expect.stringContaining('408.00'),
    cash: { held: '409.00' },
  });
  expect(await di.notified()).toEqual(['order_resting']);
  await di.post(`/orders/${draft.id}/cancel`);
  await desk.brolga.settle();
  expect(await di.reread(draft)).toMatchObject({
    status: 'cancelled',
    brokerage: '0.00',
    cash: { released: '409.00' },
  });
});

it('checks again at submit', async () => {
  await pin('QQQ', '500');
  const ed = await desk.investor({ USD: '9000' });
  const submit = async draft => (await ed.post(`/orders/${draft.id}/submit`, { approval: ed.approval })).body;
  const [first, repeat, withdrawn] = await times(3, async () => accepted(await ed.draft({ symbol: 'QQQ', qty: '2' })));

  expect(
    (await ed.post(`/orders/${first.id}/submit`, { approval: { method: 'password', password: 'not-the-password' } }))
      .body.code,
  ).toBe('approval_failed');
  expect((await submit(first)).status).toBe('submitted');
  expect(await submit(repeat)).toMatchObject({ code: 'warning_unacknowledged', warnings: [{ code: 'duplicate' }] });
  await ed.post(`/orders/${withdrawn.id}/cancel`);
  expect((await submit(withdrawn)).code).toBe('draft_expired');

  await desk.brolga.settle();
  await ed.order({ symbol: 'QQQ', side: 'sell', qty: '1', limit_price: '505' });
  expect((await submit(repeat)).code).toBe('self_trade');
  expect((await ed.draft({ symbol: 'QQQ', qty: '1', limit_price: '504' })).status).toBe(201);

  await desk.brolga.setClock(new Date(Date.parse(repeat.draft_expires_at) + 1000));
  expect((await submit(repeat)).code).toBe('draft_expired');
  expect(await submit(first)).toMatchObject({ id: first.id, status: 'filled' });
});

describe('all at once', () => {
  async function race(investor, drafts) {
    const replies = await Promise.all(
      drafts.map(({ id }) =>
        investor.post(`/orders/${id}/submit`, { approval: investor.approval, acknowledged: ['duplicate'] }),
      ),
    );
    await desk.brolga.settle();
    return replies.map(({ body }) => body.code ?? 'accepted').sort();
  }
  const outcomes = (acceptedCount, code) =>
    Array.from({ length: 50 }, (_, index) => (index < acceptedCount ? 'accepted' : code));

  it('50 buys against cash for 10 accept exactly 10, and so do 50 sales against 10 units', async () => {
    await pin('IVV', '100');
    const fay = await desk.investor({ USD: '1000' });
    const drafts = side =>
      times(50, async () => accepted(await fay.draft({ symbol: 'IVV', side, qty: '1', limit_price: '100' })));
    expect(await race(fay, await drafts('buy'))).toEqual(outcomes(10, 'insufficient_cash'));
    expect(await fay.cash('USD')).toMatchObject({ available: '0.00', held: '0.00' });
    expect(await race(fay, await drafts('sell'))).toEqual(outcomes(10, 'insufficient_position'));
    expect(await fay.own('positions')).toEqual([]);
  });

  it('one draft submitted 50 times is one order', async () => {
    const gus = await desk.investor({ USD: '100000' });
    const draft = accepted(await gus.draft({ symbol: 'IVV', qty: '1' }));
    expect(await race(gus, Array(50).fill(draft))).toEqual(outcomes(50));
    expect(await gus.own('orders')).toMatchObject([{ id: draft.id, filled_qty: '1' }]);
  });
});

describe('changing a limit order', () => {
  it('passes the hold on, and sends the new order only once the old one is cancelled', async () => {
    await pin('VTI', '300');
    const hal = await desk.investor({ USD: '2950' });
    const original = await hal.order({ symbol: 'VTI', qty: '10', limit_price: '290' });
    await desk.brolga.setFaults({ broker: 'down' });
    const changed = await hal.order({ symbol: 'VTI', qty: '10', limit_price: '295', replaces_id: original.id });
    expect(changed).toMatchObject({ status: 'submitted', cash: { held: '50.00' } });
    await desk.brolga.setFaults({ broker: null });
    expect(await hal.reread(original)).toMatchObject({ status: 'cancelled', replaced_by_id: changed.id });
    expect(await hal.reread(changed)).toMatchObject({ status: 'working', cash: { held: '2950.00' } });
  });

  it('drops the change if the original fills first', async () => {
    await pin('BHP', '50');
    const ida = await desk.investor({ USD: '5000' });
    const original = await ida.order({ symbol: 'BHP', qty: '10', limit_price: '49' });
    await desk.brolga.setFaults({ broker: 'down' });
    const changed = await ida.order({ symbol: 'BHP', qty: '10', limit_price: '49.50', replaces_id: original.id });
    await pin('BHP', '49');
    await desk.brolga.setFaults({ broker: null });
    expect((await ida.reread(original)).status).toBe('filled');
    expect(kindsOf(await ida.reread(changed))).toEqual(['approved', 'cancelled']);
    expect(await ida.cash('USD')).toMatchObject({ available: '4509.00', held: '0.00' });
  });
});

describe('outside hours', () => {
  it('queues an order for the next open day, checks halts again then, and ends it at that close', async () => {
    await pin('BHP.AX', '45');
    await pin('CBA.AX', '150');
    const jo = await desk.investor({ AUD: '5000' });
    const resting = await jo.order({ symbol: 'BHP.AX', qty: '10', limit_price: '44' });
    const lasting = await jo.order({ symbol: 'BHP.AX', qty: '10', limit_price: '43', tif: 'gtc' });
    const halted = await jo.order({ symbol: 'CBA.AX', qty: '1' });
    expect(resting).toMatchObject({ status: 'submitted', release_at: '2027-03-02T23:00:00.000Z' });

    await desk.operate('add-closure', { market: 'asx', date: '2027-03-03' });
    await desk.operate('halt', { symbol: 'CBA.AX', reason: 'news pending' });
    expect((await jo.draft({ symbol: 'CBA.AX', qty: '1' })).body.code).toBe('halted');
    await desk.brolga.setClock('2027-03-03T23:00:00Z');
    expect(await jo.reread(resting)).toMatchObject({ status: 'working', expires_at: '2027-03-04T05:00:00.000Z' });
    expect(await jo.reread(halted)).toMatchObject({
      status: 'rejected',
      reject_reason: expect.stringContaining('news pending'),
    });
    await desk.operate('resume', { symbol: 'CBA.AX' });
    expect((await jo.draft({ symbol: 'CBA.AX', qty: '1' })).status).toBe(201);

    await desk.brolga.setClock('2027-03-04T05:00:01Z');
    expect((await jo.own('orders?tab=open')).map(order => order.id)).toEqual([lasting.id]);
    await desk.brolga.setClock('2027-06-01T01:00:00Z');
    expect(await jo.notified()).toEqual(['order_expired', 'order_expired', 'order_rejected']);
    expect(await jo.cash('AUD')).toMatchObject({ available: '5000.00', held: '0.00' });
  });
});
