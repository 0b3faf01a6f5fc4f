import { expect, it, onTestFinished } from 'vitest';
import { audit } from '../../../server/src/office/system/audit.js';
import { importStatements } from '../../simulation/backOffice.js';
import { createWorld } from '../../simulation/world.js';
import { accepted } from '../../support/sandbox.js';

async function openAccount() {
  const world = await createWorld(1, 1);
  onTestFinished(world.close);
  const [investor] = world.investors;
  const { api, path, approval } = investor;
  const read = async part => accepted(await api.get(`${path}/${part}`));
  const goTo = date => world.clock.advance(Date.parse(`${date}T11:00+11:00`) - world.clock.now());

  async function send(side) {
    const order = accepted(await api.post(`${path}/orders`, { symbol: 'BHP.AX', side, type: 'market', qty: '100' }));
    accepted(await api.post(`/orders/${order.id}/submit`, { approval }));
    await world.runJobs();
    async function settle(line) {
      await world.operate('settle-order', { order_id: order.id, ...line });
      await world.runJobs();
      expect((await audit(world.ctx())).problems).toEqual([]);
      return { cash: (await read('cash')).items[0].available, units: (await read('positions')).items[0]?.qty };
    }
    return { order, settle };
  }

  goTo('2027-03-03');
  world.publishPrices();
  world.banks.AUD.receive(investor, 1000);
  await importStatements(world);
  return { world, read, goTo, send, at: world.clock.now().toISOString() };
}

it('splits the units that a busted sale brings back, though none were held at the split', async () => {
  const { world, goTo, send, at } = await openAccount();
  const fill = { kind: 'fill', exec_id: 'A', qty: '100', price: '1.95', at };
  await (await send('buy')).settle(fill);
  const { settle } = await send('sell');
  await settle(fill);
  goTo('2027-03-04');
  await world.operate('split', { symbol: 'BHP.AX', to: 4, from: 1 });
  expect(await settle({ kind: 'bust', exec_id: 'B', ref_exec_id: 'A' })).toEqual({ cash: '804.00', units: '400' });
});

it('books a fill from before a dividend, a split and new symbols as of its own day, and takes all back with a bust', async () => {
  const { world, read, goTo, send, at } = await openAccount();
  const { order, settle } = await send('buy');
  await settle({ kind: 'cancelled' });
  goTo('2027-03-04');
  await world.operate('dividend', { symbol: 'BHP.AX', amount: '0.1', ex_date: '2027-03-04', franked_pct: '100' });
  goTo('2027-03-05');
  await world.operate('split', { symbol: 'BHP.AX', to: 4, from: 1 });
  goTo('2027-03-08');
  await world.operate('change-symbol', { symbol: 'BHP.AX', new_symbol: 'BHQ.AX' });

  expect(await settle({ kind: 'fill', exec_id: 'A', qty: '100', price: '1.95', at })).toEqual({
    cash: '814.00',
    units: '400',
  });
  expect((await read('reports/valuation?date=2027-03-04')).holdings).toMatchObject([{ qty: '100' }]);
  await world.operate('change-symbol', { symbol: 'BHQ.AX', new_symbol: 'BHR.AX' });
  expect((await read('positions')).items).toMatchObject([{ symbol: 'BHR.AX' }]);
  expect(await settle({ kind: 'correction', exec_id: 'B', ref_exec_id: 'A', qty: '60', price: '1.95' })).toEqual({
    cash: '888.00',
    units: '240',
  });
  // The symbol changes again before the payment has been worked out for this correction.
  const repriced = { kind: 'correction', exec_id: 'C', ref_exec_id: 'B', qty: '60', price: '1.90' };
  await world.operate('settle-order', { order_id: order.id, ...repriced });
  await world.operate('change-symbol', { symbol: 'BHR.AX', new_symbol: 'BHS.AX' });
  expect(await settle(repriced)).toEqual({ cash: '891.00', units: '240' });
  expect(await settle({ kind: 'bust', exec_id: 'D', ref_exec_id: 'C' })).toEqual({ cash: '1000.00', units: undefined });
});

it("restates the cash for a split's fraction when the trade behind it is corrected or busted", async () => {
  const { world, goTo, send, at } = await openAccount();
  const { settle } = await send('buy');
  await settle({ kind: 'fill', exec_id: 'A', qty: '100', price: '1.95', at });
  goTo('2027-03-04');
  await world.operate('split', { symbol: 'BHP.AX', to: 1, from: 8, price: '16' });
  const corrected = { kind: 'correction', price: '1.95' };
  const [less, even] = [
    { exec_id: 'B', ref_exec_id: 'A', qty: '82' },
    { exec_id: 'C', ref_exec_id: 'B', qty: '80' },
  ];
  expect(await settle({ ...corrected, ...less })).toEqual({ cash: '843.10', units: '10' });
  expect(await settle({ ...corrected, ...even })).toEqual({ cash: '843.00', units: '10' });
  expect(await settle({ ...corrected, exec_id: 'D', ref_exec_id: 'C', qty: '86' })).toEqual({
    cash: '843.30',
    units: '10',
  });
  expect(await settle({ kind: 'bust', exec_id: 'E', ref_exec_id: 'D' })).toEqual({ cash: '1000.00', units: undefined });
  expect(await world.ctx().db.models.Exception.count({ where: { kind: 'debt' } })).toBe(0);
});

it('takes a late fill, its correction and its bust through a capital return, a takeover and what followed', async () => {
  const { world, read, goTo, send, at } = await openAccount();
  const { settle } = await send('buy');
  await settle({ kind: 'cancelled' });
  goTo('2027-03-04');
  await world.operate('capital-return', { symbol: 'BHP.AX', amount: '0.1', ex_date: '2027-03-04' });
  goTo('2027-03-05');
  await world.operate('takeover', { symbol: 'BHP.AX', new_symbol: 'BID.AX', to: 1, from: 8, cash: '1', price: '16' });
  goTo('2027-03-08');
  await world.operate('dividend', {
    symbol: 'BID.AX',
    amount: '1',
    ex_date: '2027-03-08',
    franked_pct: '100',
    confirm: true,
  });
  goTo('2027-03-09');
  await world.operate('split', { symbol: 'BID.AX', to: 2, from: 1, price: '8' });
  await world.operate('change-symbol', { symbol: 'BID.AX', new_symbol: 'BIG.AX' });

  // 10 of capital, 100 in cash, 8 for half a unit, and 12 of dividend.
  const fill = { kind: 'fill', exec_id: 'A', qty: '100', price: '1.95', at };
  expect(await settle(fill)).toEqual({ cash: '934.00', units: '24' });
  // Two thirds of the 186 left is rolled over, less the share of the half unit.
  expect((await read('parcels/BIG.AX')).items).toMatchObject([{ cost_aud: '119.04', acquired_at: at }]);
  const correction = { kind: 'correction', exec_id: 'B', ref_exec_id: 'A', qty: '80', price: '1.95' };
  expect(await settle(correction)).toEqual({ cash: '941.00', units: '20' });
  expect(await settle({ kind: 'bust', exec_id: 'C', ref_exec_id: 'B' })).toEqual({ cash: '1000.00', units: undefined });
  expect(await world.ctx().db.models.Exception.count({ where: { kind: 'debt' } })).toBe(0);
});

it('a sale reported after a takeover takes the new units back, and leaves no debt', async () => {
  const { world, goTo, send, at } = await openAccount();
  const fill = { kind: 'fill', exec_id: 'A', qty: '100', price: '1.95', at };
  await (await send('buy')).settle(fill);
  const { settle } = await send('sell');
  await settle({ kind: 'cancelled' });
  goTo('2027-03-04');
  await world.operate('takeover', { symbol: 'BHP.AX', new_symbol: 'BID.AX', to: 1, from: 2, price: '5' });
  expect(await settle({ ...fill, qty: '40' })).toEqual({ cash: '881.00', units: '30' });
  expect(await world.ctx().db.models.Exception.count({ where: { kind: 'debt' } })).toBe(0);
});

it('rescales the price once, though the venue confirms its cancel over a week after the split', async () => {
  const { world, read, goTo, send, at } = await openAccount();
  const { settle } = await send('buy');
  await settle({ kind: 'fill', exec_id: 'A', qty: '40', price: '1.95', at });
  await world.operate('split', { symbol: 'BHP.AX', to: 1, from: 10 });
  world.quotes.set('BHP.AX', { bid: '19.5', ask: '19.5' });
  goTo('2027-03-12');
  world.publishPrices();
  await settle({ kind: 'cancelled' });
  expect((await read('positions')).items).toMatchObject([{ qty: '4', market_value: '78.00' }]);
});
