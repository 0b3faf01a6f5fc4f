import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from './importing.js';

const NASDAQ_HEADER = 'Symbol|Security Name|Market Category|Test Issue|ETF|NextShares\n';
const listing = (row, date) => ({ 'list.csv': `symbol,name,class,sector,as_of\n${row},${date}` });
const OLD = listing('GUM.AX,Gum Mining Ltd,share,Materials', '2027-01-01');
const NEW = { 'list.csv': 'symbol,name,class,MER,as_of\nGUM.AX,Global Utilities ETF,etf,0.3,2027-03-04' };

let brolga;
let ann;
let load;
let list;
const get = async route => accepted(await ann.get(route));
const fund = symbol => get(`/etfs/${symbol}`);
const ofAccount = route => get(`/accounts/${ann.account_id}/${route}`);
const buy = qty => ann.order({ symbol: 'GUM.AX', side: 'buy', type: 'market', qty });

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-03-02T01:00:00Z' });
  ann = await brolga.investor({ cash: { AUD: '5000' } });
  ({ load, list } = importingInto(brolga));
  await load({ ...OLD, 'GUM.AX.csv': 'Date,Close\n2027-03-02,2.01' });
  await brolga.pin('GUM.AX', '2');
  await buy('100');
  await brolga.setClock('2027-03-03T01:00:00Z');
});
afterAll(() => brolga.close());

describe('listings', () => {
  test('leave out test issues, warrants, rights and units, each with its line', async () => {
    const rows = [
      'NA|Nano Labs - Common Stock|G|N|N|N',
      'BLNKW|Blank Corp - Warrant|G|N|N|N',
      'BLNKU|Blank Partners Corp - Units|G|N|N|N',
      'PIPE|Pipeline, L.P. - Common Units|G|N|N|N',
      'TWOX|Example 2x Long Rights ETF|G|N|Y|N',
      'ZTST|Test Stock|G|Y|N|N',
      'File Creation Time: 0501202614:01|||||',
    ];
    const { message } = await load({ 'nasdaqlisted.txt': NASDAQ_HEADER + rows.join('\n') });
    expect(message.split('\n')).toEqual([
      'nasdaqlisted.txt (listings): 3 added, 0 changed, 0 unchanged, 3 skipped',
      '  skipped lines 3, 4: a warrant, right or unit',
      '  skipped line 7: a test issue',
      '  columns not used: "NextShares"',
    ]);
    expect((await ann.get('/instruments/NA')).body).toMatchObject({
      name: 'Nano Labs',
      class: 'share',
      currency: 'USD',
    });
    expect((await ann.get('/instruments/TWOX')).body).toMatchObject({ class: 'etf', leveraged: true });
    expect((await ann.get('/instruments/ZTST')).status).toBe(404);
  });

  test('one that is cut short removes and spoils nothing', async () => {
    const before = brolga.ctx.instruments.all().length;
    const { reports } = await load({ 'short.txt': `${NASDAQ_HEADER}MSFT|Microsoft|Q|N|N|N\nQQQ|Inve` });
    expect(reports[0].skipped).toEqual([{ line: 3, reason: 'the file ends in the middle of this row' }]);
    expect(brolga.ctx.instruments.all()).toHaveLength(before);
    expect((await fund('QQQ')).name).toContain('Invesco QQQ');
  });

  test('a list of companies never turns a fund into a share', async () => {
    await load({
      'asx.csv':
        'ASX listed companies as at Fri Dec 05 08:08:59 AEDT 2025\n\nCompany name,ASX code,GICS industry group\nPERTH MINT,PMGOLD,Not Applic\nNEW BANK,NBK,Banks',
    });
    expect(brolga.ctx.instruments.get('PMGOLD.AX').class).toBe('etf');
    expect(brolga.ctx.instruments.get('NBK.AX')).toMatchObject({ class: 'share', market: 'ASX', sector: 'Financials' });
  });
});

describe('a ticker without .AX', () => {
  const HOLDINGS = 'Name,Weight (%)\nOne,70\nTwo,30';
  const FEES = 'Ticker,MER\nTWIN,0.4\nSOLO,0.5';
  const refused = text => ({ ok: false, reports: [{ error: expect.stringContaining(text) }] });
  beforeAll(() => list('TWIN', 'TWIN.AX', 'SOLO.AX'));

  test("in a file's name needs its market if both list it", async () => {
    expect(await load({ 'TWIN.csv': HOLDINGS })).toMatchObject(refused('Which market'));
    await load({ 'TWIN.csv': HOLDINGS }, { market: 'ASX' });
    expect([(await fund('TWIN.AX')).holdings_count, (await fund('TWIN')).holdings_count]).toEqual([2, null]);
    await load({ 'TWIN.csv': HOLDINGS }, { symbol: 'TWIN' });
    expect((await fund('TWIN')).holdings_count).toBe(2);
  });

  test('that the US does not list loads no prices', async () => {
    const days = 'Date,Close\n2026-03-02,4';
    expect(await load({ 'SOLO.csv': days })).toMatchObject(refused('If the file is for SOLO.AX (Plain SOLO.AX)'));
    expect(await brolga.ctx.db.models.DailyPrice.count({ where: { symbol: 'SOLO' } })).toBe(0);
    expect(await load({ 'NONE.csv': days })).toMatchObject({
      ok: false,
      reports: [{ added: 0, skipped: [{ reason: 'not in any listing' }] }],
    });
  });

  test('among ASX codes does not reach the US fund', async () => {
    expect(await load({ 'fees.csv': FEES })).toMatchObject(refused('look like ASX codes'));
    expect((await fund('TWIN')).expense_ratio_pct).toBeNull();
    expect((await load({ 'fees.csv': FEES }, { market: 'ASX' })).reports).toMatchObject([{ added: 2 }]);
    expect((await load({ 'fees.csv': 'symbol,MER\nTWIN,0.1' })).message).toContain('read as the US one');
  });
});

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
