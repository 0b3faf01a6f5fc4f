import { afterAll, beforeAll, expect, test } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from './importing.js';

const listing = (row, date) => ({ 'list.csv': `symbol,name,class,sector,as_of\n${row},${date}` });
const OLD = listing('GUM.AX,Gum Mining Ltd,share,Materials', '2027-01-01');
const NEW = { 'list.csv': 'symbol,name,class,MER,as_of\nGUM.AX,Global Utilities ETF,etf,0.3,2027-03-04' };

let brolga;
let ann;
let load;
const get = async route => accepted(await ann.get(route));
const ofAccount = route => get(`/accounts/${ann.account_id}/${route}`);
const buy = qty => ann.order({ symbol: 'GUM.AX', side: 'buy', type: 'market', qty });

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-03-02T01:00:00Z' });
  ann = await brolga.investor({ cash: { AUD: '5000' } });
  ({ load } = importingInto(brolga));
  await load({ ...OLD, 'GUM.AX.csv': 'Date,Close\n2027-03-02,2.01' });
  await brolga.pin('GUM.AX', '2');
  await buy('100');
  await brolga.setClock('2027-03-03T01:00:00Z');
});
afterAll(() => brolga.close());

test('a listing cannot turn a share that is held into a fund', async () => {
  expect(await load(listing('GUM.AX,Global Utilities ETF,etf,', '2027-03-03'))).toMatchObject({
    ok: false,
    message: expect.stringContaining('delist it first'),
  });
  const { message } = await load(listing('GUM.AX,Gum Lithium Ltd,share,', '2027-03-03'), { dry_run: true });
  expect(message).toContain('is renamed from Gum Mining Ltd to Gum Lithium Ltd');
});

test('a stale listing neither renames nor relists what was delisted', async () => {
  await brolga.ctx.operations.run('delist', { symbol: 'GUM.AX' }, { actor: 'test' });
  expect((await load(listing('GUM.AX,GUM MINING LIMITED,share,', '2027-03-09'))).message).toContain('delisted by');
  expect((await load(listing('GUM.AX,Gum Lithium Ltd,share,', '2027-03-01'))).message).toContain('from 2027-03-03');
  expect(await get('/instruments/GUM.AX')).toMatchObject({ name: 'Gum Mining Ltd', state: 'delisted' });
});

test('a reused ticker trades as the new fund, and the old holding keeps its name and reports', async () => {
  await brolga.setClock('2027-03-04T01:00:00Z');
  const rehearsed = await load(NEW, { dry_run: true });
  expect(brolga.ctx.instruments.get('GUM.OLD.AX')).toBeUndefined();
  const { reports, message } = await load(NEW);
  expect(reports).toEqual(rehearsed.reports);
  expect(message).toContain('The delisted Gum Mining Ltd becomes GUM.OLD.AX');

  await brolga.pin('GUM.AX', '50');
  await buy('3');
  const positions = (await ofAccount('positions')).items.sort((a, b) => a.qty - b.qty);
  expect(positions).toMatchObject([
    { symbol: 'GUM.AX', name: 'Global Utilities ETF', qty: '3', market_value_aud: '150.00' },
    { symbol: 'GUM.OLD.AX', name: 'Gum Mining Ltd', qty: '100', market_value_aud: '200.00' },
  ]);
  expect(await get('/etfs/GUM.AX')).toMatchObject({ expense_ratio_pct: '0.3' });
  expect(await get('/instruments/GUM.OLD.AX')).toMatchObject({ class: 'share', state: 'delisted' });
  expect((await ofAccount('reports/valuation?date=2027-03-02')).holdings).toMatchObject([
    { symbol: 'GUM.AX', name: 'Gum Mining Ltd', value_aud: '200.00', published_price: '2.01' },
  ]);
  await brolga.setClock('2027-03-05T01:00:00Z');
  expect((await ofAccount('reports/valuation?date=2027-03-04')).holdings).toMatchObject([
    { name: 'Global Utilities ETF', value_aud: '150.00' },
    { name: 'Gum Mining Ltd', value_aud: '200.00' },
  ]);
  expect(await brolga.ctx.operations.run('audit', {}, { actor: 'test' })).toMatchObject({ ok: true });
});

test("the old company's files do not reach the new fund, and a repeat changes nothing", async () => {
  const { reports } = await load({ ...OLD, 'GUM.AX.csv': 'Date,Close\n2027-03-02,2.01\n2027-03-04,50' });
  const skipped = [{ line: 2, reason: 'GUM.AX was another instrument before 2027-03-03' }];
  expect(reports).toMatchObject([{ skipped }, { skipped, added: 1 }]);
  expect(brolga.ctx.instruments.get('GUM.AX')).toMatchObject({ name: 'Global Utilities ETF', sector: null });
  expect((await load(NEW)).reports).toMatchObject([{ unchanged: 1 }, { unchanged: 1 }]);
});
