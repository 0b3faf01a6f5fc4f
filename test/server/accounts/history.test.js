import { expect, test } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { useTradingSandbox } from '../orders/trading.js';

const desk = useTradingSandbox();

test('each ended day is valued with the units, cash, price and rate of that day', async () => {
  const { brolga } = desk;
  await brolga.pin('AUDUSD', '0.5');
  await brolga.pin('VOO', '500');
  const investor = await desk.investor({ AUD: '100', USD: '2000' });
  await investor.order({ symbol: 'VOO', qty: '2', pay_currency: 'USD' });
  expect(await investor.own('daily-values')).toEqual([]);

  await brolga.setClock('2027-03-03T15:00:00Z');
  await brolga.pin('VOO', '600');
  await investor.order({ symbol: 'VOO', qty: '1', pay_currency: 'USD' });

  await brolga.setClock('2027-03-04T15:00:00Z');
  await brolga.pin('AUDUSD', '0.8');
  await investor.order({ symbol: 'VOO', qty: '3', side: 'sell' });
  accepted(await investor.post(`/accounts/${investor.account_id}/conversions`, { currency: 'AUD', amount: '100' }));

  expect(await investor.own('daily-values')).toEqual([
    { date: '2027-03-03', total_value: '4100.00' },
    { date: '2027-03-04', total_value: '4500.00' },
  ]);
});
