import { expect, it } from 'vitest';
import { sumOf } from '#core/money';
import { accepted } from '../../support/sandbox.js';
import { fund, openHistory, person } from './history.js';

openHistory();

const read = async (investor, path) => accepted(await investor.get(`/accounts/${investor.account_id}/${path}`));

it("lists a sold holding's trades page by page, and realises its proceeds less its cost", async () => {
  const first = await read(person, 'transactions?symbol=VOO&limit=3');
  const rest = await read(person, `transactions?symbol=VOO&cursor=${first.next_cursor}`);
  expect(first.items.map(({ type, qty }) => `${type} ${qty}`)).toEqual(['Sell -60', 'Sell -40', 'Sell -100']);
  expect(rest.items).toMatchObject([{ type: 'Buy', qty: '200', currency: 'USD', amount_aud: '60000.00' }]);
  expect(await read(person, 'parcels/VOO')).toMatchObject({
    items: [],
    realised_aud: sumOf(first.items, 'amount_aud').minus(60000).toFixed(2),
  });
});

it("gives a share's parcels and trades as it does a coin's, and keeps shares out of the crypto history", async () => {
  expect(await read(fund, 'parcels/BHP.AX')).toMatchObject({ items: [{ qty: '100' }], realised_aud: '0.00' });
  const symbolsIn = async path => new Set((await read(fund, path)).items.map(({ symbol }) => symbol));
  expect(await symbolsIn('transactions')).toEqual(new Set(['BHP.AX', 'BTC-USD', 'SHIB-USD']));
  expect(await symbolsIn('transactions?symbol=BHP.AX')).toEqual(new Set(['BHP.AX']));
  expect(await symbolsIn('crypto/history')).toEqual(new Set(['BTC-USD', 'SHIB-USD']));
});
