import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { domicileOf } from '#core/instruments/domicile';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { startTestSandbox } from '../../support/sandbox.js';
import { workbook } from '../../support/workbook.js';
import { importingInto } from './importing.js';

let brolga;
let ann;
let run;
let load;
let list;
let folderOf;
beforeAll(async () => {
  brolga = await startTestSandbox();
  ann = await brolga.investor();
  ({ run, load, list, folderOf } = importingInto(brolga));
});
afterAll(() => brolga.close());

const fund = async symbol => (await ann.get(`/etfs/${symbol}`)).body;

describe('domicile, countries, franking and documents', () => {
  test('reach the fund, and its domicile reaches the instrument whichever file comes first', async () => {
    await load({
      'facts.csv': `symbol,Domicile,countries,Franking level,PDS,tmd_url,as_of,source
DOM.AX,us,JP: 5.5|United States:60|USA:10|Other:2,74.83%,https://example.com/a pds.pdf,http://example.com/tmd,2026-04-30,A sheet`,
    });
    await list('DOM.AX');
    expect(await fund('DOM.AX')).toMatchObject({
      domicile: 'US',
      countries: [
        { name: 'United States', weight_pct: '70' },
        { name: 'Japan', weight_pct: '5.5' },
        { name: 'Other', weight_pct: '2' },
      ],
      franked_pct: '74.83',
      pds_url: 'https://example.com/a%20pds.pdf',
      tmd_url: 'http://example.com/tmd',
      sources: { countries: { source: 'A sheet', as_of: '2026-04-30' } },
    });
    const domiciles = ['DOM.AX', 'BHP.AX', 'AAPL'].map(symbol => domicileOf(brolga.ctx.instruments.get(symbol)));
    expect(domiciles).toEqual(['US', 'AU', 'US']);
  });

  test.each([
    ['pds_url', 'javascript:alert(document.cookie)', 'is not a web address'],
    ['pds_url', 'https://issuer.example.com@example.org/pds', 'is not a web address'],
    ['tmd_url', 'ftp://example.com/tmd.pdf', 'is not a web address'],
    ['domicile', 'ZZ', 'is not a country'],
    ['countries', 'US:0.7|JP:0.3', 'looks like fractions'],
    ['countries', 'US:70|JP:40', 'more than 100%'],
    ['franked_pct', '130', 'is not between 0 and 100'],
    ['Franking', '0.75', 'look like fractions'],
  ])('a %s of %s is refused', async (column, cell, why) => {
    const bytes = Buffer.from(`symbol,${column}\nDOM.AX,${cell}`);
    await expect(readReferenceFile({ name: 'bad.csv', bytes }, {})).rejects.toThrow(why);
  });

  test('a whole list of holdings gives countries, without its cash', async () => {
    await list('GEO.AX');
    await load({
      'GEO.AX.csv': `Name,Asset class,Location,Weight (%)
Han River Chips,Equity,Korea (South),60
Thames Water Wheels,Equity,Britain,38
AUD cash,Cash,Australia,2`,
    });
    expect((await fund('GEO.AX')).countries).toEqual([
      { name: 'South Korea', weight_pct: '60' },
      { name: 'United Kingdom', weight_pct: '38' },
    ]);
  });

  test('a share has its market value, P/E and yield, and a list of companies that gives one is still a listing', async () => {
    const { reports } = await load({
      'companies.csv': 'ASX code,Company name,Market Cap\nCAP,Capstan Ltd,"5,000,000"\nLOS,Lossmaker Ltd,900000',
      'ratios.csv': 'symbol,P/E,Dividend yield,as_of\nCAP.AX,17.5,4.2%,2026-06-30\nLOS.AX,-3,0%,2026-06-30',
    });
    expect(reports.flatMap(report => report.skipped)).toEqual([]);
    expect((await ann.get('/instruments/CAP.AX/stats')).body).toMatchObject({
      market_cap: '5000000',
      pe_ratio: '17.5',
      yield_pct: '4.2',
      franked_pct: null,
      sources: { pe_ratio: { source: 'ratios', as_of: '2026-06-30' } },
    });
    expect((await ann.get('/instruments/LOS.AX/stats')).body).toMatchObject({ pe_ratio: null, yield_pct: '0' });
  });
});

describe('research', () => {
  test('the newest value wins field by field, in any order, and a repeat changes nothing', async () => {
    const filesFor = symbol =>
      [
        `symbol,name,class\n${symbol},Plain,etf`,
        `symbol,expense_ratio_pct,return_1y_pct,as_of,source\n${symbol},0.5,9,2025-01-31,Old`,
        `symbol,expense_ratio_pct,return_1y_pct,as_of,source\n${symbol},0.2,N/A,2026-01-31,New`,
        `symbol,expense_ratio_pct,yield_pct\n${symbol},0.9,4`,
      ].map(content => folderOf({ 'file.csv': content }));
    const forwards = filesFor('FWD');
    for (const folder of [...forwards, ...filesFor('BACK').reverse()]) await run([folder]);
    for (const symbol of ['FWD', 'BACK']) {
      expect(await fund(symbol)).toMatchObject({
        expense_ratio_pct: '0.2',
        return_1y_pct: '9',
        yield_pct: '4',
        holdings_count: null,
        sources: { expense_ratio_pct: { source: 'New', as_of: '2026-01-31' }, return_1y_pct: { source: 'Old' } },
      });
    }
    expect((await run(forwards)).reports.map(report => report.added + report.changed)).toEqual([0, 0, 0, 0]);
  });

  test('of two files with one date, the one saved later is the correction', async () => {
    await list('FIX');
    const [first, second] = ['0.9', '0.09'].map(fee =>
      folderOf({ 'f.csv': `symbol,MER,as_of\nFIX,${fee},2026-01-31` }),
    );
    fs.utimesSync(path.join(first, 'f.csv'), 1, 1);
    await run([second, first]);
    expect((await fund('FIX')).expense_ratio_pct).toBe('0.09');
  });

  test('never creates an instrument, and reports each bad row', async () => {
    const { ok, message, reports } = await load({
      'r.csv': 'symbol,name,expense_ratio_pct\nGHOST,Ghost ETF,0.1\nSPY,S,cheap\nSPY,S,95\nSPY,S,0,09\n,S,1',
    });
    expect(ok).toBe(false);
    expect(message).toContain('Nothing was loaded');
    expect(reports[0].skipped.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
      '2 not in any listing',
      '3 expense_ratio_pct "cheap" is not a number',
      '4 expense_ratio_pct "95" is not between 0 and 25',
      '5 more values than the header has columns',
      '6 no symbol',
    ]);
    expect((await ann.get('/instruments/GHOST')).status).toBe(404);
  });

  test('an older workbook still replaces starter facts, and is searchable at once', async () => {
    await ann.get('/etfs?q=wombat');
    await load({
      'screen.xlsx': workbook([
        ['Data as of 2020-01-31'],
        ['Symbol', 'ER', 'Assets', 'Index', 'Leveraged'],
        ['VTI', '0.09%', '$1,200', 'Wombat 50', '-2x'],
      ]),
    });
    expect((await ann.get('/etfs?q=wombat')).body.items).toMatchObject([
      { symbol: 'VTI', expense_ratio_pct: '0.09', net_assets: '1200', gearing: 'inverse' },
    ]);
    expect((await ann.get('/etfs/VTI')).body.sources).toMatchObject({ net_assets: { as_of: '2020-01-31' } });
    expect(brolga.ctx.instruments.get('VTI').leveraged).toBe(true);
  });

  test('one file can list a fund and describe it, with semicolons', async () => {
    await load({
      'both.csv':
        'Symbol; Name ;CLASS;expense_ratio_pct;sectors\n both.ax ;Both;ETF;0,25;Financials:18,2|Healthcare:4,5',
    });
    expect(await fund('BOTH.AX')).toMatchObject({
      expense_ratio_pct: '0.25',
      top_sectors: [
        { name: 'Financials', weight_pct: '18.2' },
        { name: 'Health Care', weight_pct: '4.5' },
      ],
    });
  });
});

test("issuers' holdings match across layouts, and the same ticker on another exchange does not", async () => {
  await list('ONE.AX', 'TWO.AX');
  await load({
    'ONE.AX.csv':
      'Ticker,Name,Asset Class,Sector,Weight (%)\nBHP AT,BHP GROUP LTD,Equities,Materials,60\nBA/ LN,BAE SYSTEMS,Equities,,39\nAUD,AUD,Cash,,1',
    'TWO.AX_holdings (1).csv':
      'Fund Holdings as of,"Mar 31, 2026"\n\nTicker,Name,Sector,Asset Class,Weight (%),Location\nBHP,B.H.P. Billiton,Materials,Equity,25,Australia\nBA,Boeing,Industrials,Equity,75,United States\nTotal,,,,100,\n"Holdings are subject to change."',
  });
  const { funds, overlaps } = (await ann.get('/etf-comparison?symbols=ONE.AX,TWO.AX')).body;
  expect(overlaps).toMatchObject([
    {
      overlap_pct: '25',
      is_partial: false,
      shared: [{ symbol: 'BHP.AX' }],
      sources: [{ as_of: null }, { as_of: '2026-03-31' }],
    },
  ]);
  expect(funds[0]).toMatchObject({ holdings_count: 2, top_sectors: [{ name: 'Materials', weight_pct: '60' }] });
});

test('prices and Reserve Bank rates', async () => {
  const folder = folderOf({
    'AAPL.csv':
      'Date,Open,High,Low,Close,Volume\n2024-12-06 00:00:00-05:00,1,300,1,242.83999633789062,10\n2024-12-05,null,null,null,null,null',
    'f11.csv': 'F11.1 EXCHANGE RATES\nTitle,A$1=USD,Index\nSeries ID,FXRUSD,FXRTWI\n03-Jan-2023,0.6828,61.40',
  });
  await run([folder]);
  expect(await brolga.ctx.db.models.DailyPrice.findAll({ order: ['symbol'], raw: true })).toMatchObject([
    { symbol: 'AAPL', date: '2024-12-06', close: '242.84' },
    { symbol: 'AUDUSD', date: '2023-01-03', close: '0.6828', source: 'Reserve Bank of Australia' },
  ]);
  expect((await run([folder])).reports).toMatchObject([{ unchanged: 1 }, { unchanged: 1 }]);
});

test('a dry run reports what the import then does, and changes nothing', async () => {
  const folder = folderOf({ 'a.csv': 'symbol,ER\nDRY,0.1', 'b.csv': 'symbol,name,class\nDRY,Dry,etf' });
  const rehearsed = await run([folder], { dry_run: true });
  expect(brolga.ctx.instruments.get('DRY')).toBeUndefined();
  expect(rehearsed.reports).toMatchObject([{ added: 1 }, { added: 1 }]);
  expect((await run([folder])).reports).toEqual(rehearsed.reports);
});

test.each([
  ['damaged.csv', 'symbol,name,class\nHALF,Half,etf\nX,"Never closed', 'quotation mark'],
  ['page.csv', '<html>Sign in</html>', 'No header row was recognised'],
  ['count.csv', 'symbol;holdings_count\nVOO;3,480', 'is not a whole number'],
  ['fees.csv', 'symbol,ER\nVOO,0.0003\nSPY,0.0009\nQQQ,0.002\nGLD,0.004\nARKK,0.0075', 'look like fractions'],
  ['header.csv', 'symbol,name,class\n', 'a header and no rows'],
  ['portfolio.csv', 'Name,Weight\nApple,100', 'which instrument'],
  ['HALF.csv', 'Name,Weight\nApple,0.6\nVisa,0.4', 'look like fractions'],
])('%s cannot be read, and changes nothing', async (name, content, message) => {
  expect(await load({ [name]: content })).toMatchObject({ ok: false, message: expect.stringContaining(message) });
  expect(brolga.ctx.instruments.get('HALF')).toBeUndefined();
});

test('URLs import, and one that fails does not stop the others', async () => {
  const server = http.createServer((request, response) => {
    if (request.url === '/list.csv') response.end('symbol,name,class\nWEB,Web,etf');
    else if (request.url === '/cut.csv')
      response
        .writeHead(200, { 'content-length': 999 })
        .write('symbol,name,class\nCUT,Cut,etf\n', () => response.destroy());
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const urls = ['gone.csv', 'cut.csv', 'list.csv'].map(name => `http://127.0.0.1:${server.address().port}/${name}`);
  const { ok, reports } = await run([...urls, path.join(folderOf({}), 'missing.csv')]);
  server.close();
  expect(ok).toBe(false);
  expect(reports.map(report => report.error ?? report.added)).toEqual([
    'The server answered 404.',
    expect.stringContaining('could not be read'),
    'There is no such file or folder.',
    1,
  ]);
  expect(brolga.ctx.instruments.get('CUT')).toBeUndefined();
});

test('a reviewer can upload a file but cannot name a path, and an investor can do neither', async () => {
  const reviewer = await signedInReviewer(brolga);
  function upload(client, dryRun, content = 'symbol,name,class\nUP,Up,etf') {
    const form = new FormData();
    form.set('file', new Blob([content]), 'up.csv');
    form.set('dry_run', dryRun);
    return client.post('/console/imports', form);
  }
  expect((await upload(ann, false)).status).toBe(401);
  expect((await upload(reviewer, true)).body.items).toMatchObject([{ kind: 'listings', added: 1 }]);
  expect(
    (await reviewer.run('import', { paths: [folderOf({ 'up.csv': 'symbol,name,class\nUP,Up,etf' })] })).status,
  ).toBe(404);
  expect(brolga.ctx.instruments.get('UP')).toBeUndefined();
  expect((await upload(reviewer, false, 'nonsense')).body.code).toBe('unreadable_file');
  await upload(reviewer, false);
  expect((await fund('UP')).name).toBe('Up');
});
