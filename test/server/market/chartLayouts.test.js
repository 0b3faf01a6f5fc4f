import { afterAll, beforeAll, expect, it } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
let ann;

const level = (id, price) => ({ id, tool: 'horizontal_line', points: [{ ts: 1803945600000, price }] });
const pricesIn = reply => Object.fromEntries(accepted(reply).drawings.map(({ id, points }) => [id, points[0].price]));

async function split(symbol, more) {
  await brolga.ctx.operations.run('split', { symbol, from: 1, to: 4, ...more }, { actor: 'test' });
  await brolga.settle();
}

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-03-02T15:00:00Z' });
  ann = await brolga.investor();
});
afterAll(() => brolga.close());

it('keeps the edits of devices that save at once, and refuses more than five indicators between them', async () => {
  const edit = change => ann.patch('/charts/AAPL', change);
  await Promise.all([
    edit({ put_drawings: [level('a', 1)] }),
    edit({ add_indicators: ['rsi'] }),
    edit({ put_drawings: [level('b', 2)] }),
  ]);
  const tooMany = await edit({ add_indicators: [2, 3, 4, 5, 6].map(period => `SMA(${period})`) });
  expect(tooMany.body.code).toBe('limit_reached');
  const saved = await edit({ remove_drawings: ['unknown'] });
  expect([saved.body.indicators, pricesIn(saved)]).toEqual([['RSI(14)'], { a: 1, b: 2 }]);
});

it('rescales what a device drew before it heard of a split, and only that', async () => {
  await brolga.pin('AMZN', '200');
  const before = accepted(await ann.put('/charts/AMZN', { indicators: [], drawings: [level('a', 200)] }));
  await split('AMZN');
  const after = await ann.put('/charts/AMZN', { ...before, indicators: ['OBV'] });
  expect(pricesIn(after)).toEqual({ a: 50 });

  await ann.patch('/charts/AMZN', { as_of: before.as_of, put_drawings: [level('offline', 220)] });
  const last = await ann.patch('/charts/AMZN', { as_of: after.body.as_of, put_drawings: [level('new', 52)] });
  expect(pricesIn(last)).toEqual({ a: 50, offline: 55, new: 52 });
});

it('leaves a drawing made at the new prices alone when the split is entered late', async () => {
  await brolga.pin('NVDA', '200');
  await ann.patch('/charts/NVDA', { put_drawings: [level('old', 220)] });
  await brolga.setClock('2027-03-03T14:29:00Z');
  await brolga.pin('NVDA', '50');
  await brolga.setClock('2027-03-03T16:00:00Z');
  await ann.patch('/charts/NVDA', { put_drawings: [level('new', 52)] });
  await split('NVDA', { date: '2027-03-03' });
  expect(pricesIn(await ann.get('/charts/NVDA'))).toEqual({ old: 55, new: 52 });
});
