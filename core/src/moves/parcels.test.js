import { expect, test } from 'vitest';
import { sumOf } from '../money.js';
import { givenParcels, splitParcels, withUnknownRest } from './parcels.js';

const parcel = (qty, cost) => ({ acquired_on: '2020-03-02', qty, cost_aud: cost });

test('a cost of nothing is known, and one that is left out is not', () => {
  expect(givenParcels.parse([parcel(1, 0), { qty: '2' }])).toEqual([
    parcel('1', '0'),
    { acquired_on: null, qty: '2', cost_aud: null },
  ]);
});

test('units that no parcel lists have an unknown cost', () => {
  expect(withUnknownRest([parcel('6.5', '10')], '10')[1]).toEqual({ acquired_on: null, qty: '3.5', cost_aud: null });
  expect(withUnknownRest([parcel('10', '10')], '10')).toHaveLength(1);
});

test('a split keeps each cost, and parcels still add up to the units that move', () => {
  const parcels = [parcel('1', '10'), parcel('1', null), parcel('1', '30')];
  expect(splitParcels(parcels, '12', '12')).toEqual([parcel('4', '10'), parcel('4', null), parcel('4', '30')]);
  const consolidated = splitParcels(parcels, '1.5', '1');
  expect(sumOf(consolidated, 'qty').toFixed()).toBe('1');
  expect(consolidated.map(each => each.cost_aud)).toEqual(['6.67', null, '20']);
});
