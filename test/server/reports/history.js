import { afterAll, beforeAll } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

export const FUND_NAME = '=Nguyễn 陈伟 <b>Super</b> Fund';
export let brolga;
export let fund;
export let person;

export const report = async (investor, path) =>
  accepted(await investor.get(`/accounts/${investor.account_id}/reports/${path}`));
export const operate = async (name, input) => {
  await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
};
export const pinAll = async prices => {
  for (const [symbol, price] of Object.entries(prices)) await brolga.pin(symbol, price);
};

// The clock only goes forward, so one history serves every test.
async function makeHistory() {
  brolga = await startTestSandbox({ now: '2026-02-02T01:00:00Z' });
  fund = await brolga.investor({
    account_type: 'smsf',
    entity_name: FUND_NAME,
    crypto: true,
    cash: { AUD: '100000', USD: '100000' },
  });
  person = await brolga.investor({ crypto: true, cash: { USD: '100000' } });
  await pinAll({ AUDUSD: '0.5', 'BTC-USD': '10000', 'SHIB-USD': '0.0000084', VOO: '150', 'BHP.AX': '40' });
  await fund.order({ symbol: 'BTC-USD', qty: '3' });
  await fund.order({ symbol: 'SHIB-USD', qty: '1000000' });
  await fund.order({ symbol: 'BHP.AX', qty: '100' });
  await brolga.setClock('2026-02-02T06:00:00Z');
  await person.order({ symbol: 'VOO', qty: '200' });

  await brolga.setClock('2027-02-02T12:59:00Z');
  await operate('dividend', { symbol: 'BHP.AX', amount: '0.70', ex_date: '2027-02-01', franked_pct: '100' });
  await operate('dividend', { symbol: 'VOO', amount: '1', ex_date: '2027-02-01' });
  await pinAll({ AUDUSD: '0.6', 'BTC-USD': '18000', VOO: '200' });
  await fund.order({ symbol: 'BTC-USD', side: 'sell', qty: '1' });
  await person.order({ symbol: 'VOO', side: 'sell', qty: '100' });

  await brolga.setClock('2027-02-02T13:00:00Z');
  await fund.order({ symbol: 'BTC-USD', side: 'sell', qty: '1' });

  await brolga.setClock('2027-06-30T13:59:00Z');
  await pinAll({ AUDUSD: '0.4', VOO: '150' });
  await person.order({ symbol: 'VOO', side: 'sell', qty: '40' });
  await person.patch(`/accounts/${person.account_id}`, { yield_enabled: true });
  await brolga.setClock('2027-06-30T14:00:00Z');
  await person.order({ symbol: 'VOO', side: 'sell', qty: '60' });
  await brolga.setClock('2027-07-05T02:00:00Z');
}

/** Gives a test file one sandbox, in which a fund and a person have traded. */
export function openHistory() {
  beforeAll(makeHistory);
  afterAll(() => brolga.close());
}
