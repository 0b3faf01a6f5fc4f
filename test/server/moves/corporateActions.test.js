import { beforeAll, expect, it } from 'vitest';
import { requestMove } from '../../../server/src/trading/holdingTransfers/requestMove.js';
import { giveCosts } from '../../../server/src/trading/holdingTransfers/costs.js';
import { useActionsDesk } from '../corporateActions/desk.js';

const desk = useActionsDesk(['AAA.AX', 'BBB.AX', 'CCC.AX', 'DDD.AX', 'EEE.AX']);
beforeAll(async () => {
  desk.ctx().approvals.verify = async () => {};
  await desk.goTo('2027-03-03T00:00Z');
});

const counterparty = { name: 'Old Broker', reference: 'X1' };
const callerOf = account => ({ user: { id: account.user_id, email: 'holder@example.com' } });
const read = id => desk.ctx().db.models.HoldingTransfer.findByPk(id, { include: 'account', raw: true, nest: true });
const complete = id => desk.operate('complete-holding-transfer', { id, price: '1' });
const bought = (qty, cost) => [{ acquired_on: '2020-01-02', qty, cost_aud: cost }];
const ask = (account, direction, symbol, qty, parcels) =>
  requestMove(
    desk.ctx(),
    account,
    { direction, counterparty, holdings: [{ symbol, qty, parcels }] },
    callerOf(account),
  );

/** One account is bringing 10 units in, and another is sending 10 of its 11 out. */
async function underWay(symbol) {
  const [receiver, sender] = [await desk.investor(), await desk.investor()];
  await desk.trade(sender, symbol, 11, '12');
  const arriving = await ask(receiver, 'in', symbol, '10', bought('10', '100'));
  return { receiver, sender, arriving, leaving: await ask(sender, 'out', symbol, '10') };
}

it('a consolidation rescales pending transfers to whole units, with their share of the cost', async () => {
  const { receiver, sender, arriving, leaving } = await underWay('AAA.AX');
  const tooSmall = await ask(sender, 'out', 'AAA.AX', '1');
  await desk.operate('split', { symbol: 'AAA.AX', to: 1, from: 4 });
  expect((await read(tooSmall)).status).toBe('failed');
  for (const id of [arriving, leaving]) await complete(id);
  expect(await desk.parcels(receiver)).toMatchObject([{ qty: '2.00000000', cost_aud: '80.00' }]);
  expect(await desk.held(sender)).toEqual([]);
});

it('transfers follow a new symbol, and their costs can still be corrected', async () => {
  const { receiver, sender, arriving, leaving } = await underWay('BBB.AX');
  await desk.operate('change-symbol', { symbol: 'BBB.AX', new_symbol: 'NEW.AX' });
  for (const id of [arriving, leaving]) await complete(id);
  const unsure = await desk.investor();
  await complete(await ask(unsure, 'in', 'NEW.AX', '10'));
  await desk.operate('change-symbol', { symbol: 'NEW.AX', new_symbol: 'NWR.AX' });
  expect(await desk.parcels(unsure)).toMatchObject([{ symbol: 'NWR.AX', cost_aud: null }]);
  await giveCosts(desk.ctx(), await read(arriving), { parcels: bought('10', '70') }, callerOf(receiver));
  expect(await desk.parcels(receiver)).toMatchObject([{ symbol: 'NWR.AX', cost_aud: '70.00' }]);
  expect(await desk.held(sender)).toEqual([1]);
});

it('a delisting ends pending transfers, and pays for the units that were set aside', async () => {
  const { sender, arriving, leaving } = await underWay('CCC.AX');
  await desk.operate('delist', { symbol: 'CCC.AX', price: '12' });
  for (const id of [arriving, leaving]) expect((await read(id)).failure_reason).toContain('delisting');
  expect(await desk.cash(sender, 'AUD')).toBe('10000.00');
});

it('a split entered late reaches what was here or asked for before its date, and nothing since', async () => {
  const { receiver, sender, arriving, leaving } = await underWay('DDD.AX');
  const [early, late, later] = [await desk.investor(), await desk.investor(), await desk.investor()];
  await complete(await ask(early, 'in', 'DDD.AX', '10'));
  await desk.goTo('2027-03-04T00:00Z');
  await complete(await ask(late, 'in', 'DDD.AX', '10', bought('10', '100')));
  const pending = await ask(later, 'in', 'DDD.AX', '10');
  await desk.goTo('2027-03-05T00:00Z');
  await desk.price('DDD.AX', '3');
  await desk.operate('split', { symbol: 'DDD.AX', to: 4, from: 1, date: '2027-03-04' });
  for (const id of [arriving, leaving, pending]) await complete(id);
  const held = await Promise.all([early, receiver, sender, late, later].map(desk.held));
  expect(held.flat()).toEqual([40, 40, 4, 10, 10]);
});

it('units earn a dividend only if they were here on the eve of its ex-date', async () => {
  const { receiver, sender, arriving, leaving } = await underWay('EEE.AX');
  await desk.goTo('2027-03-09T00:00Z');
  for (const id of [arriving, leaving]) await complete(id);
  await desk.operate('dividend', { symbol: 'EEE.AX', amount: '1', ex_date: '2027-03-09', pay_date: '2027-03-09' });
  expect(await desk.income(receiver)).toEqual([]);
  expect(await desk.income(sender)).toMatchObject([{ gross: '11.00' }]);
});
