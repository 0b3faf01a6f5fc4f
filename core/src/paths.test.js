import { expect, test } from 'vitest';
import { pathTo } from './paths.js';

test.each([
  [pathTo.cash(), '/cash'],
  [pathTo.home({ account: 'a1' }), '/?account=a1'],
  [pathTo.confirmation('o1', 2), '/orders/o1/confirmations/2'],
  [pathTo.trade(), '/trade'],
  [pathTo.trade('VOO', { side: 'sell', account: undefined }), '/trade/VOO?side=sell'],
  [pathTo.instrument('BRK/B?'), '/instruments/BRK%2FB%3F'],
  [pathTo.newPlan({ symbol: 'A&B', basket: 'b1' }), '/plans/new?symbol=A%26B&basket=b1'],
])('a path is filled in as %s', (path, expected) => {
  expect(path).toBe(expected);
});
