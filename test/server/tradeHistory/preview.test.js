import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { takeTurns } from '../../../server/src/trading/tradeHistory/takeTurns.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { SAMPLES } from './samples.js';

let brolga, ann;
beforeAll(async () => {
  brolga = await startTestSandbox();
  ann = await brolga.investor();
});
afterAll(() => brolga.close());

const run = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
function preview(texts, fields = {}) {
  const form = new FormData();
  for (const text of texts) form.append('file', new File([text], 'trades.csv'));
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return ann.post(`/accounts/${ann.account_id}/trade-history/preview`, form);
}

it("turns the sandbox's sample into holdings that a move accepts", async () => {
  const { items, skipped } = accepted(await preview([accepted(await brolga.anonymous.get('/sandbox/trade-file'))]));
  expect(items.map(({ symbol, qty }) => `${qty} ${symbol}`)).toEqual(['120 BHP.AX', '75 NDQ.AX', '85 VAS.AX']);
  expect(skipped).toMatchObject([{ file: 'trades.csv', line: 7 }]);
  const move = { direction: 'in', counterparty: { name: 'Old Broker', reference: 'X1' }, approval: ann.approval };
  expect((await ann.post(`/accounts/${ann.account_id}/moves`, { ...move, holdings: items })).status).toBe(201);
});

it("uses imported rates and never today's, and follows splits and new symbols", async () => {
  const apple = async () => accepted(await preview([SAMPLES['Interactive Brokers']])).items[0];
  expect(await apple()).toMatchObject({ symbol: 'AAPL', parcels: [{ qty: '6', cost_aud: null }] });
  await brolga.ctx.db.models.DailyPrice.create({
    symbol: 'AUDUSD',
    date: '2021-08-23',
    close: '0.8',
    source: 'Test',
    as_of: '2021-08-23',
    saved_at: 1,
  });
  await run('split', { symbol: 'AAPL', from: 1, to: 4 });
  await run('change-symbol', { symbol: 'AAPL', new_symbol: 'APPL' });
  await brolga.settle();
  expect(await apple()).toMatchObject({ symbol: 'APPL', qty: '24', parcels: [{ qty: '24', cost_aud: '750.75' }] });
});

it('names a file that cannot be read, and refuses if no other can', async () => {
  expect(accepted(await preview([SAMPLES.CMC, '']))).toMatchObject({
    items: [{ symbol: 'VAS.AX' }],
    skipped: [{ line: null, reason: 'The file is empty.' }],
  });
  expect((await preview(['a,b,c\n1,2,3'])).body).toMatchObject({
    code: 'unreadable_file',
    files: [{ asks: ['columns'] }],
  });
  for (const options of ['{', '[{"columns":{"date":0}}]'])
    expect((await preview([SAMPLES.CMC], { options })).body.code).toBe('invalid_request');
});

it("reads another customer's file before one customer's second", async () => {
  const [inTurn, order] = [takeTurns(), []];
  const read = person => inTurn(person, () => nextTurn().then(() => order.push(person)));
  await Promise.all(['ann', 'ann', 'ann', 'bob'].map(read));
  expect(order).toEqual(['ann', 'bob', 'ann', 'ann']);
});
