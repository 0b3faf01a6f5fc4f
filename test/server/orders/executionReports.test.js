import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { useTradingSandbox } from './trading.js';

const desk = useTradingSandbox();
const { report } = desk;
const FILL = { kind: 'fill', exec_id: 'A', qty: '2', price: '490' };
const ABSURD = [
  ['names AAPL', { symbol: 'AAPL' }],
  ['side is sell', { side: 'sell' }],
  ['names another account', { account_id: randomUUID() }],
  ['price is far from', { price: '0.0001' }],
  ['price is far from', { price: '49000' }],
  ['dated 1970', { at: new Date(0) }],
  ['dated 2031', { at: new Date('2031-03-03T15:00:00Z') }],
];

const openExceptionsOf = async ({ id }) =>
  (
    await desk.brolga.ctx.db.models.Exception.findAll({ where: { order_id: id, resolved_at: null }, order: ['seq'] })
  ).map(row => row.message);
const settle = (order, line) => desk.operate('settle-order', { order_id: order.id, ...line });

async function restingBuy(fields, cash = { USD: '1000' }) {
  const ann = await desk.investor(cash);
  return { ann, order: await ann.order({ symbol: 'VOO', qty: '2', limit_price: '490', ...fields }) };
}

async function confirmationOf(investor, order) {
  await desk.brolga.settle();
  const [{ sections }] = accepted(await investor.get(`/orders/${order.id}/confirmations`)).items;
  return Object.fromEntries(sections.flatMap(({ rows }) => rows.map(row => [row.label, row.value])));
}

beforeEach(() => desk.brolga.pin('VOO', '500'));

it("never doubles a statement's line that the venue later reports under another id", async () => {
  const { ann, order } = await restingBuy();
  const one = { ...FILL, qty: '1' };
  await settle(order, { ...one, exec_id: 'Line 7', at: desk.brolga.ctx.clock.now().toISOString() });
  await report(order, { ...one, cum_qty: '1' });
  expect((await ann.reread(order)).filled_qty).toBe('1');
  expect(await openExceptionsOf(order)).toEqual([expect.stringContaining('may repeat a line')]);

  await report(order, { ...one, exec_id: 'B', cum_qty: '2' });
  expect((await ann.reread(order)).filled_qty).toBe('2');
});

describe('a report that cannot be right', () => {
  it('is not booked as a fill, and leaves the hold', async () => {
    const { ann, order } = await restingBuy();
    const reports = ABSURD.map(([, fields], index) => ({ ...FILL, exec_id: `X${index}`, is_final: true, ...fields }));
    await report(order, ...reports);
    await report(order, ...reports, { kind: 'cancelled' });
    expect(await ann.reread(order)).toMatchObject({ status: 'working', filled_qty: '0', cash: { held: '980.00' } });
    expect(await openExceptionsOf(order)).toEqual(ABSURD.map(([why]) => expect.stringContaining(why)));
  });

  it('is not booked as a correction or bust, before or after its fill', async () => {
    const { ann, order } = await restingBuy();
    const corrections = prefix =>
      ABSURD.map(([, fields], index) => ({
        ...FILL,
        kind: 'correction',
        exec_id: prefix + index,
        ref_exec_id: 'A',
        price: '480',
        ...fields,
      }));
    await report(order, ...corrections('early'));
    await report(order, { ...FILL, symbol: 'VOO', side: 'buy', account_id: ann.account_id });
    await report(order, ...corrections('late'), { kind: 'bust', exec_id: 'B', ref_exec_id: 'A', symbol: 'AAPL' });
    expect(await ann.reread(order)).toMatchObject({ status: 'filled', total: '980.00' });
    expect(await openExceptionsOf(order)).toHaveLength(2 * ABSURD.length + 1);
  });

  it("gives way to the statement's line for the same execution", async () => {
    const { ann, order } = await restingBuy();
    await report(order, { ...FILL, at: new Date(0) });
    await expect(settle(order, { ...FILL, at: '2031-03-03T15:00:00Z' })).rejects.toThrow('in the future');
    await settle(order, { ...FILL, at: order.created_at });
    expect(await ann.reread(order)).toMatchObject({ status: 'filled', total: '980.00' });
    expect(await openExceptionsOf(order)).toEqual([]);
  });

  it('frees the hold when the statement shows no trade, whatever the venue had counted', async () => {
    const { ann, order } = await restingBuy();
    await report(order, { ...FILL, symbol: 'AAPL' }, { kind: 'done', cum_qty: '2' });
    await settle(order, { kind: 'cancelled' });
    expect(await ann.cash('USD')).toMatchObject({ available: '1000.00', held: '0.00' });
    expect(await openExceptionsOf(order)).toEqual([]);
  });
});

describe('a real gap in the price', () => {
  it('is booked once operations confirm it', async () => {
    const { ann, order } = await restingBuy();
    const line = { ...FILL, price: '100', at: order.created_at };
    await report(order, line);
    await expect(settle(order, line)).rejects.toThrow('price is far from');
    await settle(order, { ...line, confirm: true });
    await report(order, line);
    expect(await ann.reread(order)).toMatchObject({ status: 'filled', total: '200.00' });
    expect(await openExceptionsOf(order)).toEqual([]);
  });

  it('is booked when the feed catches up, and not when the market gets there much later', async () => {
    await desk.brolga.pin('VTI', '500');
    const [soon, later] = [await restingBuy({ symbol: 'VTI' }), await restingBuy({ symbol: 'VTI' })];
    for (const { order } of [soon, later])
      await desk.brolga.anonymous.post(`/sandbox/exchange/orders/${order.id}/cancel`, {});
    await report(soon.order, { ...FILL, price: '100' });
    await report(later.order, { ...FILL, price: '10' });
    await desk.brolga.pin('VTI', '105');
    await desk.brolga.setClock(desk.brolga.ctx.clock.now().getTime() + 16 * 60_000);
    await desk.brolga.pin('VTI', '10');
    expect(await soon.ann.reread(soon.order)).toMatchObject({ status: 'filled', total: '200.00' });
    expect(await openExceptionsOf(soon.order)).toEqual([expect.stringContaining('after the order had ended')]);
    expect((await later.ann.reread(later.order)).filled_qty).toBe('0');
  });
});

it('books a correction that names the symbol which the order was sent under', async () => {
  await desk.brolga.pin('QQQ', '500');
  const { ann, order } = await restingBuy({ symbol: 'QQQ', limit_price: '500' });
  await desk.operate('change-symbol', { symbol: 'QQQ', new_symbol: 'QQQN' });
  accepted(await desk.brolga.anonymous.post(`/sandbox/exchange/orders/${order.id}/correct`, { price: '499' }));
  expect(await ann.reread(order)).toMatchObject({ symbol: 'QQQN', total: '998.00' });
});

describe('a fill with nine decimals', () => {
  const fillsOf = (...sizes) => sizes.map((qty, index) => ({ ...FILL, exec_id: `N${index}`, qty }));
  const residueOf = ({ id }) =>
    desk.brolga.ctx.db.one(
      'SELECT trim_scale(sum(residue)) AS residue FROM fills WHERE order_id = $1 AND NOT is_busted',
      [id],
    );

  it('gives the customer what can be sold, and the house the residue', async () => {
    const { ann, order } = await restingBuy();
    await report(order, ...fillsOf('1.123456789'), { kind: 'cancelled', cum_qty: '1.123456789' });
    expect(await ann.reread(order)).toMatchObject({ status: 'cancelled', filled_qty: '1.123456', total: '550.50' });
    expect(await residueOf(order)).toEqual({ residue: '0.000000789' });
    expect((await ann.order({ symbol: 'VOO', side: 'sell', qty: '1.123456' })).status).toBe('filled');
    expect(await desk.exceptionsOf(order)).toEqual([]);
  });

  it('completes the order when the residues add up, and divides them afresh after a bust', async () => {
    const { ann, order } = await restingBuy();
    await report(order, ...fillsOf('0.000000004', '0.666666663', '1.333333332', '0.000000001'));
    const filled = await ann.reread(order);
    expect(filled).toMatchObject({ status: 'filled', filled_qty: '2', total: '980.00' });
    expect(filled.fills.map(fill => fill.qty)).toEqual(['0.666666', '1.333333', '0.000001']);
    expect(await residueOf(order)).toEqual({ residue: '0' });

    await report(order, { kind: 'bust', exec_id: 'B', ref_exec_id: 'N1' });
    expect(await ann.own('positions')).toMatchObject([{ qty: '1.333333' }]);
    expect(await residueOf(order)).toEqual({ residue: '0.000000337' });
    await report(order, { ...FILL, kind: 'correction', exec_id: 'C', ref_exec_id: 'N0', qty: '0.5' });
    expect(await ann.own('positions')).toMatchObject([{ qty: '1.833333' }]);
  });
});

describe('the time of a fill', () => {
  it('shows what was covered when the rate of that time takes a converted buy past its maximum', async () => {
    const { ann, order } = await restingBuy({ pay_currency: 'AUD' }, { AUD: '2000' });
    await desk.brolga.pin('AUDUSD', '0.60');
    await report(order, FILL);
    await desk.brolga.pin('AUDUSD', '0.65');
    expect(await ann.reread(order)).toMatchObject({ total: '984.90', covered: '111.11', pay_total: '1530.39' });
    expect(await confirmationOf(ann, order)).toMatchObject({
      'Total in USD': 'USD 984.90',
      'Total in AUD': 'AUD 1,641.50',
      'Covered by us, to keep to your maximum': expect.stringContaining('111.11'),
      'Total paid': 'AUD 1,530.39',
    });
    expect((await ann.own('activity')).filter(entry => entry.currency === 'AUD').map(entry => entry.amount)).toEqual([
      '-1641.50',
      '111.11',
      '2000.00',
    ]);
  });

  it('gives a US trade from 20:00 in New York the next trade date', async () => {
    await desk.brolga.setClock('2027-03-04T02:30:00Z');
    const { ann, order } = await restingBuy({ limit_price: '500' });
    expect(await confirmationOf(ann, order)).toMatchObject({
      'Trade date': '4 Mar 2027',
      'Settlement date': '5 Mar 2027',
    });
  });

  it("gives a late fill its own date's exchange rate", async () => {
    const { ann, order } = await restingBuy({ tif: 'gtc' });
    await desk.brolga.setClock('2027-03-08T15:00:00Z');
    await desk.brolga.pin('AUDUSD', '0.50');
    await report(order, FILL);
    expect((await ann.reread(order)).fills).toMatchObject([{ fx_rate: '0.65' }]);
    expect(
      await desk.brolga.ctx.db.query('SELECT cost_aud FROM parcels WHERE account_id = $1', [ann.account_id]),
    ).toEqual([{ cost_aud: '1507.69' }]);
  });
});

it('books a fill that is sent again, rightly, in the batch that parked it', async () => {
  const { ann, order } = await restingBuy();
  await desk.report(order, { ...FILL, price: '49000' }, FILL);
  expect([(await ann.reread(order)).status, await openExceptionsOf(order)]).toEqual(['filled', []]);
});
