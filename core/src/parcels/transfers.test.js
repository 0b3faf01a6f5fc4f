import { expect, test } from 'vitest';
import { replayMovements } from './holding.js';

const arrive = (...parcels) => ({
  kind: 'transfer_in',
  qty: String(parcels.reduce((total, [, qty]) => total + qty, 0)),
  parcels: parcels.map(([date, qty, cost], index) => ({
    id: `parcel ${index}`,
    acquired_at: date,
    qty: String(qty),
    cost,
    cost_aud: cost,
  })),
});
const buy = (qty, cost) => ({ kind: 'acquire', qty: String(qty), amount: cost, amount_aud: cost });
const sell = (qty, proceeds, method = 'fifo') => ({ kind: 'dispose', qty: `-${qty}`, amount_aud: proceeds, method });
const leave = (qty, method = 'fifo') => ({ kind: 'transfer_out', qty: `-${qty}`, method });

function replay(...movements) {
  const carried = [];
  const history = movements.map((movement, seq) => ({ ...movement, id: `m${seq}`, seq, at: `2027-02-0${seq + 1}` }));
  return { ...replayMovements(history, (movement, effect) => carried.push(...(effect.carried ?? []))), carried };
}

test('parcels from another firm keep their dates and costs, and are sold before later purchases', () => {
  const { disposals, parcels } = replay(
    buy(10, '500'),
    arrive(['2021-03-01', 10, '200'], ['2019-05-01', 10, '100']),
    sell(15, '900'),
  );
  expect(disposals).toMatchObject([
    { acquired_at: '2019-05-01', qty: '10', cost_aud: '100', proceeds_aud: '600' },
    { acquired_at: '2021-03-01', qty: '5', cost_aud: '100', proceeds_aud: '300' },
  ]);
  expect(parcels[1]).toMatchObject({ acquired_at: '2021-03-01', held_since: '2027-02-02', qty: '5' });
});

test('an unknown cost stays unknown through a purchase, a split and a sale', () => {
  const split = { kind: 'split', ratio: { from: 1, to: 2 } };
  const holding = replay(arrive([null, 10, null]), buy(10, '500'), split, sell(5, '300'));
  expect(holding).toMatchObject({ qty: '35', cost: null, disposals: [{ cost_aud: null, proceeds_aud: '300' }] });
  expect(holding.parcels.map(parcel => parcel.cost_aud)).toEqual([null, '500']);
});

test('a holding that is closed and bought again has a cost', () => {
  expect(replay(arrive([null, 10, null]), sell(10, '300'), buy(2, '80')).cost).toBe('80');
});

test('the highest cost method uses an unknown cost last, even after a cost of nothing', () => {
  const parcels = arrive(['2019-01-01', 1, null], ['2020-01-01', 1, '0'], ['2021-01-01', 1, '9']);
  const { disposals } = replay(parcels, sell(3, '30', 'highest_cost'));
  expect(disposals.map(disposal => disposal.cost_aud)).toEqual(['9', '0', null]);
});

test('units leave with their parcels by the method, and are no sale', () => {
  const holding = replay(buy(10, '100'), buy(10, '300'), leave(15, 'lifo'));
  expect(holding.carried).toEqual([
    { acquired_at: '2027-02-02', qty: '10', cost_aud: '300' },
    { acquired_at: '2027-02-01', qty: '5', cost_aud: '50' },
  ]);
  expect(holding).toMatchObject({ qty: '5', disposals: [], parcels: [{ qty: '5', cost_aud: '50' }] });
});

test('units that arrive cover a shortfall first', () => {
  const holding = replay(sell(3, '90'), arrive(['2020-01-01', 2, '20'], ['2021-01-01', 4, '80']));
  expect(holding.disposals.map(({ qty, cost_aud: cost }) => [qty, cost])).toEqual([
    ['2', '20'],
    ['1', '20'],
  ]);
  expect(holding).toMatchObject({ qty: '3', cost: '60', parcels: [{ qty: '3', cost_aud: '60' }] });
});
