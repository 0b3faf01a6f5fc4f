import { expect, test } from 'vitest';
import { matchOrder, matchOrders } from './matcher.js';

const QUOTE = { bid: '99', ask: '100' };
const order = fields => ({
  instrument: { market: 'US', class: 'share' },
  side: 'buy',
  limit_price: '102',
  qty: '10',
  ...fields,
});

test('a marketable order trades at the quote, not at its limit', () => {
  expect(matchOrder(order(), QUOTE)).toEqual({ qty: '10', price: '100', is_final: true });
  expect(matchOrder(order({ side: 'sell', limit_price: '99', filled_qty: '4' }), QUOTE)).toEqual({
    qty: '6',
    price: '99',
    is_final: true,
  });
});

test('nothing trades past a limit, against an empty side, or with no units on offer', () => {
  expect(matchOrder(order({ limit_price: '99.99' }), QUOTE)).toBeNull();
  expect(matchOrder(order({ side: 'sell', limit_price: '99.01' }), QUOTE)).toBeNull();
  expect(matchOrder(order(), { bid: '99', ask: '0' })).toBeNull();
  expect(matchOrder(order(), QUOTE, '0')).toBeNull();
});

test('an ASX order takes only whole units of what is on offer', () => {
  expect(matchOrder(order({ instrument: { market: 'ASX' } }), QUOTE, '2.9')).toMatchObject({
    qty: '2',
    is_final: false,
  });
});

test('an amount buys what is left of it, rounded down', () => {
  const coin = order({ instrument: { market: 'CRYPTO' }, qty: null, amount: '99.7008973', limit_price: '102000' });
  expect(matchOrder(coin, { ask: '100000' })).toMatchObject({ qty: '0.000997', is_final: true });
  expect(matchOrder({ ...coin, filled_value: '49.7' }, { ask: '50000' })).toMatchObject({ qty: '0.00100001' });
  expect(matchOrder({ ...coin, filled_value: '99.7' }, { ask: '100000' })).toMatchObject({ qty: '0', is_final: true });
});

test('scarce units go to the best price, then to the oldest order', () => {
  const orders = ['101', '101', '105', '101'].map((limit_price, id) => order({ id, limit_price }));
  expect(matchOrders(orders, QUOTE, '25').map(match => [match.order.id, match.qty])).toEqual([
    [2, '10'],
    [0, '10'],
    [1, '5'],
  ]);
});
