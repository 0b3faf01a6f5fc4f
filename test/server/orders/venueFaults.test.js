import { describe, expect, it } from 'vitest';
import { kindsOf, useTradingSandbox } from './trading.js';

const desk = useTradingSandbox();
const pin = (symbol, quote) => desk.brolga.pin(symbol, quote);
const { report } = desk;
const atExchange = (order, action, body = {}) =>
  desk.brolga.anonymous.post(`/sandbox/exchange/orders/${order.id}/${action}`, body);

describe('the venue has the last word', () => {
  it('frees the hold of a rejected order and tells the user', async () => {
    await pin('AAPL', '200');
    const ann = await desk.investor({ USD: '1000' });
    await desk.brolga.setFaults({ broker: 'reject' });
    expect(await ann.order({ symbol: 'AAPL', qty: '1' })).toMatchObject({
      status: 'rejected',
      reject_reason: expect.stringContaining('Rejected by the broker'),
    });
    await desk.brolga.setFaults({ broker: null });
    expect(await ann.cash('USD')).toMatchObject({ available: '1000.00', held: '0.00' });
    expect(await ann.notified()).toEqual(['order_rejected']);
  });

  it('waits while the link is down, and never sends what was cancelled meanwhile', async () => {
    const bo = await desk.investor({ USD: '1000' });
    await desk.brolga.setFaults({ broker: 'down' });
    const kept = await bo.order({ symbol: 'AAPL', qty: '1' });
    const dropped = await bo.order({ symbol: 'AAPL', qty: '2' });
    expect(kept).toMatchObject({
      status: 'submitted',
      status_note: expect.stringContaining('Waiting for the connection'),
    });
    await bo.post(`/orders/${dropped.id}/cancel`);
    await desk.brolga.setFaults({ broker: null });
    expect((await bo.reread(kept)).status).toBe('filled');
    expect(kindsOf(await bo.reread(dropped))).toEqual(['approved', 'cancelled']);
  });

  it('keeps the hold until the fills that a cancel counted have come, and books a repeat once', async () => {
    const cy = await desk.investor({ USD: '2000' });
    const order = await cy.order({ symbol: 'AAPL', qty: '10', limit_price: '190' });
    const fill = { kind: 'fill', exec_id: 'A', qty: '4', price: '190' };
    await report(order, { kind: 'cancelled', cum_qty: '4' });
    expect(await cy.cash('USD')).toMatchObject({ held: '1901.00' });
    await report(order, fill, fill);
    await report(order, fill, { kind: 'accepted' });
    expect(await cy.reread(order)).toMatchObject({ status: 'cancelled', filled_qty: '4' });
    expect(await cy.cash('USD')).toMatchObject({ available: '1239.00', held: '0.00' });
    expect(await desk.exceptionsOf(order)).toEqual([]);
  });

  it('raises what fits no order, and never charges past the limit', async () => {
    const di = await desk.investor({ USD: '2000' });
    const order = await di.order({ symbol: 'AAPL', qty: '10', limit_price: '190' });
    await report(
      order,
      { kind: 'fill', exec_id: 'A', qty: '11', price: '190' },
      { kind: 'fill', exec_id: 'B', qty: '10', price: '199' },
    );
    await report({ id: 'not-ours' }, { kind: 'fill', exec_id: 'C', qty: '1', price: '1' });
    expect(await di.reread(order)).toMatchObject({ status: 'filled', total: '1901.00' });
    expect(await desk.exceptionsOf(order)).toEqual(['report_misfit', 'price_past_limit']);
    expect((await desk.operate('exceptions', {})).message).toContain('unmatched_report');
  });

  it('books a late fill, and records what it leaves owing', async () => {
    await pin('VOO', '500');
    const ed = await desk.investor({ USD: '1000' });
    const order = await ed.order({ symbol: 'VOO', qty: '2', limit_price: '490' });
    await atExchange(order, 'cancel');
    await ed.order({ symbol: 'VOO', qty: '1' });
    await desk.operate('settle-order', {
      order_id: order.id,
      kind: 'fill',
      exec_id: 'L',
      qty: '2',
      price: '490',
      at: order.created_at,
    });
    expect((await ed.reread(order)).status).toBe('filled');
    expect((await ed.cash('USD')).available).toBe('-480.00');
    expect(await desk.exceptionsOf(order)).toEqual(['late_fill', 'debt']);
    expect((await ed.draft({ symbol: 'VOO', qty: '1' })).body.code).toBe('account_restricted');
  });

  it('restates parcels and gains after a correction and a bust', async () => {
    const fay = await desk.investor({ USD: '5000' });
    const gains = () =>
      desk.brolga.ctx.db.query('SELECT cost_aud, proceeds_aud FROM disposals WHERE account_id = $1', [fay.account_id]);
    const trade = async (side, price) => {
      await pin('IVV', price);
      return fay.order({ symbol: 'IVV', side, qty: '10' });
    };
    const first = await trade('buy', '65');
    await trade('buy', '130');
    await trade('sell', '195');
    expect(await gains()).toEqual([{ cost_aud: '1000.00', proceeds_aud: '2999.91' }]);
    await atExchange(first, 'correct', { price: '58.50' });
    expect(await gains()).toMatchObject([{ cost_aud: '900.00' }]);
    await atExchange(first, 'bust');
    expect(await gains()).toMatchObject([{ cost_aud: '2000.00' }]);
    expect(await fay.reread(first)).toMatchObject({ status: 'cancelled', total: '0.00', fills: [] });
    expect(await fay.own('positions')).toEqual([]);
    expect((await fay.cash('USD')).available).toBe('5649.94');
  });
});

describe('corporate actions', () => {
  it('splits once, after the venue has cancelled open orders, paying fractions in cash', async () => {
    await desk.brolga.setClock('2027-03-03T00:00:00Z');
    await pin('BHP.AX', '40');
    const gus = await desk.investor({ AUD: '1001' });
    await gus.order({ symbol: 'BHP.AX', qty: '25' });
    const sale = await gus.order({ symbol: 'BHP.AX', side: 'sell', qty: '5', limit_price: '41', tif: 'gtc' });

    await desk.brolga.setFaults({ broker: 'down' });
    await desk.operate('split', { symbol: 'BHP.AX', to: '1', from: '10' });
    expect((await gus.draft({ symbol: 'BHP.AX', qty: '1' })).body.code).toBe('halted');
    expect(await gus.own('positions')).toMatchObject([{ qty: '25' }]);
    await desk.brolga.setFaults({ broker: null });

    await expect(desk.operate('split', { symbol: 'BHP.AX', to: '1', from: '10' })).rejects.toThrow('already recorded');
    expect((await gus.reread(sale)).status).toBe('cancelled');
    expect(await gus.own('positions')).toMatchObject([{ qty: '2', avg_cost: '400.4' }]);
    expect((await gus.cash('AUD')).available).toBe('200.00');
    expect((await gus.draft({ symbol: 'BHP.AX', side: 'sell', qty: '1' })).status).toBe(201);
  });

  it('carries a holding to its new symbol, and pays out a delisting', async () => {
    await pin('VAS.AX', '100');
    const hal = await desk.investor({ AUD: '1000' });
    await hal.order({ symbol: 'VAS.AX', qty: '10' });
    await desk.operate('change-symbol', { symbol: 'VAS.AX', new_symbol: 'VASN.AX' });
    expect(await hal.own('positions')).toMatchObject([{ symbol: 'VASN.AX', qty: '10', avg_cost: '100' }]);
    await desk.operate('delist', { symbol: 'VASN.AX', price: '110' });
    expect((await hal.cash('AUD')).available).toBe('1100.00');
    expect((await hal.draft({ symbol: 'VASN.AX', qty: '1' })).body.code).toBe('not_tradable');
  });

  it('pays dividends on what was held before the ex-date, with withholding and franking', async () => {
    await pin('CBA.AX', '100');
    const ida = await desk.investor({ AUD: '20000', USD: '5000' });
    await ida.order({ symbol: 'CBA.AX', qty: '100' });
    await ida.order({ symbol: 'VOO', qty: '10' });
    const dates = { ex_date: '2027-03-04', pay_date: '2027-03-10' };
    await desk.operate('dividend', { symbol: 'CBA.AX', amount: '2.10', franked_pct: '100', ...dates });
    await desk.operate('dividend', { symbol: 'VOO', amount: '2', ...dates });
    await desk.brolga.setClock('2027-03-04T00:00:00Z');
    await ida.order({ symbol: 'CBA.AX', qty: '50' });
    await desk.brolga.setClock('2027-03-11T00:00:00Z');
    await desk.brolga.restart();

    expect(
      await desk.brolga.ctx.db.query('SELECT * FROM income WHERE account_id = $1 ORDER BY symbol', [ida.account_id]),
    ).toMatchObject([
      { kind: 'dividend', gross: '210.00', withheld: '0.00', franking_credit_aud: '90.00' },
      { kind: 'distribution', gross: '20.00', withheld: '3.00', gross_aud: '30.77' },
    ]);
    expect((await ida.cash('USD')).available).toBe('17.00');
  });

  it('never releases a queued order ahead of a split that fell due during downtime', async () => {
    const kim = await desk.investor({ USD: '5000' });
    await desk.operate('split', { symbol: 'AAPL', to: '4', from: '1', date: '2027-03-11' });
    const queued = await kim.order({ symbol: 'AAPL', qty: '10' });
    await pin('AAPL', '50');
    await desk.brolga.setClock('2027-03-11T15:00:00Z');
    expect(kindsOf(await kim.reread(queued))).not.toContain('sent');
    expect(await kim.cash('USD')).toMatchObject({ available: '5000.00' });
  });

  it('adds a renamed holding to one that was bought under the new symbol meanwhile', async () => {
    await pin('MSFT', '100');
    await pin('BHP', '100');
    const lee = await desk.investor({ USD: '5000' });
    await lee.order({ symbol: 'MSFT', qty: '10' });
    await desk.operate('change-symbol', { symbol: 'MSFT', new_symbol: 'BHP', date: '2027-03-12' });
    await lee.order({ symbol: 'BHP', qty: '7' });
    await desk.brolga.setClock('2027-03-12T15:00:00Z');
    expect(await lee.own('positions')).toMatchObject([{ symbol: 'BHP', qty: '17', cost: '1702' }]);
  });

  it('takes back busted contracts after a split, and after they were covered for exercise', async () => {
    const max = await desk.investor({ USD: '30000' }, { options: true });
    const buyCall = async (underlying, symbol) => {
      await pin(underlying, '210');
      await pin(symbol, '10');
      return max.order({ symbol, qty: '1' });
    };
    const adjusted = await buyCall('NVDA', 'NVDA270319C00200000');
    await desk.operate('split', { symbol: 'NVDA', to: '2', from: '1' });
    await atExchange(adjusted, 'bust');
    const expiring = await buyCall('QQQ', 'QQQ270312C00200000');
    await desk.brolga.setClock('2027-03-12T20:40:00Z');
    expect((await max.cash('USD')).held).toBe('20000.00');
    await atExchange(expiring, 'bust');
    await desk.brolga.setClock('2027-03-12T22:00:00Z');
    expect(await max.own('positions')).toEqual([]);
    expect(await max.cash('USD')).toMatchObject({ available: '30000.00', held: '0.00' });
  });
});

it('fails the audit, naming the account, when a balance is corrupted', async () => {
  const jo = await desk.investor({ AUD: '100' });
  const shift = cents =>
    desk.brolga.ctx.db.query(
      "UPDATE cash_balances SET available = available + $2 WHERE account_id = $1 AND currency = 'AUD'",
      [jo.account_id, cents],
    );
  await shift('0.01');
  expect(await desk.operate('audit', {})).toMatchObject({
    ok: false,
    message: expect.stringContaining(`Account ${jo.account_id}: AUD: the balance is 100.01, but the ledger gives 100`),
  });
  await shift('-0.01');
});
