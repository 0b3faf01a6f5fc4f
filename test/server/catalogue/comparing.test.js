import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { addSampleFunds } from '../../../dev/starter/sampleFunds.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';

const csv = (...lines) => lines.join('\n');

let brolga;
let ann;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await addSampleFunds(brolga.ctx, 40);
  ann = await brolga.investor({ cash: { AUD: '30000' } });
  await importingInto(brolga).load({
    'listing.csv': csv(
      'symbol,name,class',
      'ALLIN.AX,All In One ETF,etf',
      ...['DEAR', 'CHEAP', 'ALIKE'].map(code => `${code}.AX,Global Shares ETF,etf`),
      'HEDGE.AX,Global Shares Hedged ETF,etf',
      'PICKY.AX,Global Shares Active ETF,etf',
      'AWAY,Far Shares ETF,etf',
    ),
    'research.csv': csv(
      'symbol,benchmark,expense_ratio_pct',
      'ALLIN.AX,,0.25',
      'DEAR.AX,Wide 3 Index,0.4',
      'CHEAP.AX,Wide 3 Index,0.1',
      'ALIKE.AX,Broad 3 Index,0.2',
      'HEDGE.AX,Wide 3 Hedged AUD Index,0.1',
      'PICKY.AX,Wide 3 Index,0.1',
    ),
    'holdings.csv': csv(
      'symbol,holding_name,holding_symbol,weight_pct,country,as_of',
      'ALLIN.AX,Global Shares ETF,DEAR.AX,60,Australia,2026-09-30',
      'ALLIN.AX,Unlisted Bond Fund,,40,,2026-09-30',
      'CHEAP.AX,Acme,,70,Japan,2026-08-31',
      'CHEAP.AX,Bolt,,30,France,2026-08-31',
      'ALIKE.AX,Acme,,68,Japan,2026-07-31',
      'ALIKE.AX,Bolt,,32,France,2026-07-31',
    ),
  });
  await brolga.settle();
});
afterAll(() => brolga.close());

const get = async path => accepted(await ann.get(path));

test('each pair of the best-known funds has an overlap, with a list for each side', async () => {
  const { overlaps } = await get('/etf-comparison?symbols=VAS.AX,A200.AX,VGS.AX,IVV.AX');
  const apart = 'different_markets';
  expect(overlaps.map(pair => pair.relation ?? pair.overlap_pct > 10)).toEqual([
    true,
    apart,
    apart,
    apart,
    apart,
    true,
  ]);
  expect(overlaps.flatMap(pair => pair.sources)).not.toContain(null);
});

test('a fund inside a fund is opened through its stand-in, and each list is cited', async () => {
  const { overlaps, countries } = await get('/etf-comparison?symbols=ALLIN.AX,ALIKE.AX');
  expect(overlaps[0]).toMatchObject({
    overlap_pct: '60',
    is_partial: true,
    lists: [
      { symbol: 'ALLIN.AX', as_of: '2026-09-30', stand_in: null },
      { symbol: 'DEAR.AX', as_of: '2026-08-31', stand_in: 'CHEAP.AX' },
      { symbol: 'ALIKE.AX', as_of: '2026-07-31', stand_in: null },
    ],
  });
  expect(countries[0].parts).toEqual([
    { name: 'Japan', weight_pct: '42' },
    { name: 'France', weight_pct: '18' },
  ]);
});

test('cheaper funds have the same index and hedging, or the same holdings', async () => {
  expect((await get('/etfs/DEAR.AX')).cheaper).toMatchObject([
    { symbol: 'CHEAP.AX', same: 'index', overlap_pct: null },
  ]);
  expect((await get('/etfs/ALIKE.AX')).cheaper).toMatchObject([
    { symbol: 'CHEAP.AX', same: 'holdings', overlap_pct: '98' },
  ]);
  expect((await get('/etfs/CHEAP.AX')).cheaper).toEqual([]);
});

test.each([
  ['VAS.AX', ['A200.AX', 'IOZ.AX', 'STW.AX']],
  ['VGS.AX', ['BGBL.AX']],
  ['VGAD.AX', ['HGBL.AX']],
])("%s's market costs less through another index: %j", async (symbol, rivals) => {
  const { cheaper } = await get(`/etfs/${symbol}`);
  expect(cheaper.map(other => [other.symbol, other.same]).sort()).toEqual(rivals.map(rival => [rival, 'market']));
});

test("even a sample fund's similar funds are real", async () => {
  const { similar, cheaper } = await get('/etfs/ZZ0002');
  expect([...new Set([...similar, ...cheaper].map(fund => fund.sample))]).toEqual([false]);
});

test("the look-through gives countries, and a fund's fee without those of the funds inside it", async () => {
  for (const symbol of ['ALLIN.AX', 'BHP.AX']) await brolga.pin(symbol, '100');
  await brolga.setClock('2027-03-03T02:00:00Z');
  for (const symbol of ['ALLIN.AX', 'BHP.AX']) await ann.order({ symbol, qty: '100' });
  expect(await get(`/accounts/${ann.account_id}/look-through`)).toMatchObject({
    countries: [
      { name: 'Australia', value: '10000.00' },
      { name: 'Japan', value: '4200.00' },
      { name: 'France', value: '1800.00' },
    ],
    unknown_countries: { value: '4000.00' },
    fees: { yearly_fee: '25.00', expense_ratio_pct: '0.25' },
  });
});

test('total return is in AUD with distributions reinvested, and says where they are not known', async () => {
  const ago = days => addDays(sydneyDate(brolga.ctx.clock.now()), -days);
  const DAYS_AGO = [365, 21, 0];
  const prices = (...closes) =>
    csv(
      'Date,Open,High,Low,Close,Volume',
      ...closes.map((close, at) => [ago(DAYS_AGO[at]), ...Array(4).fill(close), 1].join()),
    );
  await importingInto(brolga).load({
    'DEAR.AX.csv': prices(100, 100, 110),
    'AWAY.csv': prices(50, 50, 55),
    'AUDUSD.csv': prices(0.66, 0.63, 0.6),
    'payments.csv': csv(
      'symbol,ex_date,pay_date,amount,source',
      ...[386, 21].map(days => `AWAY,${ago(days)},${ago(days - 2)},1,Issuer`),
    ),
  });
  await brolga.settle();
  expect(await get('/etf-growth?symbols=DEAR.AX,AWAY')).toMatchObject({
    from: ago(365),
    to: ago(0),
    funds: [
      { return_pct: '10', distributions: { cover: 'none' } },
      // 10% from the price, 2% from the distribution and 10% from the currency, compounded.
      { return_pct: '23.42', lacks_rates: false, distributions: { cover: 'whole', count: 1, sources: ['Issuer'] } },
    ],
  });
  expect((await ann.get('/etf-growth?symbols=AAPL')).status).toBe(404);
  expect((await ann.get('/etf-growth?symbols=VOO&years=2')).body.code).toBe('invalid_request');
});

test('a fund without a list has the stand-in of its index on its page, and in an account’s overlap', async () => {
  const [hedged, plain] = [await get('/etfs/QHAL.AX'), await get('/etfs/QUAL.AX')];
  expect(hedged).toMatchObject({
    top_holdings: null,
    stand_in: { symbol: 'QUAL.AX', top_holdings: plain.top_holdings },
  });
  expect(plain.stand_in).toBeNull();

  const bob = await brolga.investor({ cash: { USD: '5000' } });
  for (const symbol of ['VOO', 'QQQ']) await bob.order({ symbol, qty: '1' });
  const { positions } = accepted(await bob.get(`/accounts/${bob.account_id}/overlap/IVV.AX`));
  expect(Object.fromEntries(positions.map(each => [each.symbol, each.is_same_index]))).toEqual({
    VOO: true,
    QQQ: false,
  });
});

test('a starter fund of funds shares all of the fund that it holds', async () => {
  const { overlaps } = await get('/etf-comparison?symbols=VDHG.AX,VAS.AX');
  expect(overlaps[0].overlap_pct).toBe('36');
});

test('a country that an index leaves out does not find its fund', async () => {
  const symbols = (await get('/etfs?q=aussie shares')).items.map(fund => fund.symbol);
  expect(symbols[0]).toBe('VAS.AX');
  expect(symbols).not.toContain('VAE.AX');
});
