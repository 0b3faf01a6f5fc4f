import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { COLLECTIONS, FACETS, FIGURE_SORTS, SORTS } from '#core/catalogue/filters';
import { addSampleFunds } from '../../../dev/starter/sampleFunds.js';
import { fundListSchema } from '../../../server/src/products/catalogue/schemas.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
let ann;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await addSampleFunds(brolga.ctx, 250);
  ann = await brolga.investor({ cash: { USD: '9000' } });
});
afterAll(() => brolga.close());

const get = async (path, query) => accepted(await ann.get(`${path}?${new URLSearchParams(query)}`));
const symbolsAt = async (path, query) => (await get(path, query)).items.map(item => item.symbol);

async function everyFund(query) {
  const funds = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await get('/etfs', { ...query, limit: 97, cursor });
    funds.push(...page.items);
    cursor = page.next_cursor;
  }
  return funds;
}

describe('instrument search', () => {
  test.each([
    [{ q: 'bhp' }, ['BHP', 'BHP.AX']],
    [{ q: 'bhp', class: 'au_share' }, ['BHP.AX']],
    [{ q: 'bhp', class: 'us_share' }, ['BHP']],
    [{ q: 'ivv', class: 'option_underlying' }, ['IVV']],
    [{ q: 'bitcoin', class: 'crypto' }, ['BTC-USD', 'BCH-USD']],
    [{ q: 'bitcoin', class: 'etf', market: 'ASX' }, ['VBTC.AX']],
    [{ q: 'brk/b' }, ['BRK.B']],
    [{ q: 'mcdonalds' }, ['MCD']],
    [{ q: 'microsfot' }, ['MSFT']],
    [{ q: 'appel' }, ['AAPL']],
    [{ q: 'commbank' }, ['CBA.AX']],
    [{ q: 'faceb' }, ['META']],
    [{ q: 'facebook' }, ['META']],
    [{ q: 'tesla share price' }, ['TSLA']],
    [{ q: 'Rio Tinto Ltd' }, ['RIO.AX']],
    [{ q: 'constructor' }, []],
    [{ q: "%_'\\" }, []],
  ])('%j', async (query, expected) => expect(await symbolsAt('/instruments', query)).toEqual(expected));

  test('sample funds come last, or not at all', async () => {
    const flags = async query => (await get('/instruments', { limit: 200, ...query })).items.map(item => item.sample);
    for (const query of [{ class: 'etf' }, { q: 'ethical global shares etf' }]) {
      const found = await flags(query);
      expect([found[0], found.indexOf(true)]).toEqual([false, found.lastIndexOf(false) + 1]);
      expect(await flags({ ...query, samples: false })).toEqual(found.filter(sample => !sample));
    }
  });

  test('option contracts appear only when asked for', async () => {
    await brolga.pin('AAPL270319C00200000', '2');
    expect(await symbolsAt('/instruments', { q: 'aapl' })).toEqual(['AAPL']);
    expect(await symbolsAt('/instruments', { q: 'aapl', class: 'option' })).toContain('AAPL270319C00200000');
  });
});

describe.each(['/instruments', '/etfs'])('ordinary words at %s', path => {
  test.each([
    ['global share fund', 'BGBL.AX'],
    ['international shares', 'VGS.AX'],
    ['aussie shares', 'VAS.AX'],
    ['australian bonds', 'VGB.AX'],
    ['ethical etf', 'VESG.AX'],
    ['esg etf', 'E200.AX'],
    ['world ex-US', 'VEU.AX'],
  ])('"%s" finds %s first', async (q, symbol) => expect(await symbolsAt(path, { q, limit: 1 })).toEqual([symbol]));

  test('a synonym matches, and what a fund leaves out does not', async () => {
    expect(await symbolsAt(path, { q: 'global shares', limit: 5 })).toContain('VGS.AX');
    expect(await symbolsAt(path, { q: 'overseas stocks' })).toContain('VGS.AX');
    expect(await symbolsAt(path, { q: 'vanguard us shares' })).not.toContain('VEU.AX');
  });

  test('"google" finds what "alphabet" finds', async () => {
    const found = await symbolsAt(path, { q: 'alphabet' });
    expect(found).not.toEqual([]);
    expect(await symbolsAt(path, { q: 'google' })).toEqual(found);
  });
});

describe('fund search', () => {
  test('an exact ticker comes first, in both markets', async () => {
    expect(await symbolsAt('/etfs', { q: 'ivv', limit: 2 })).toEqual(['IVV', 'IVV.AX']);
    expect(await symbolsAt('/etfs', { q: 'IVV.AX', limit: 1 })).toEqual(['IVV.AX']);
  });

  test.each([
    ['vangard', ['VOO', 'VAS.AX']],
    ['s&p500', ['VOO', 'IVV.AX']],
    ['blackrock', ['IVV', 'IOZ.AX']],
    ['asx 300', ['VAS.AX']],
    ['nvidia', ['QQQ', 'NDQ.AX', 'SMH']],
  ])('"%s" finds what was meant', async (q, expected) => {
    expect(await symbolsAt('/etfs', { q })).toEqual(expect.arrayContaining(expected));
  });

  test('a match by holding says which', async () => {
    const { items } = await get('/etfs', { q: 'betashares nvidia' });
    expect(items).toMatchObject([{ symbol: 'NDQ.AX', matched_holding: { weight_pct: '6.4' } }, { symbol: 'BGBL.AX' }]);
  });

  test('the words that a fund lacks must all be in the name of one company that it holds', async () => {
    expect(await symbolsAt('/etfs', { q: 'nvidia betashares' })).toEqual(['NDQ.AX', 'BGBL.AX']);
    expect(await symbolsAt('/etfs', { q: 'betashares nvidia apple' })).toEqual([]);
  });

  test.each(['/etfs', '/instruments'])('a search at %s keeps nothing of the one before', async path => {
    const queries = ['vanguard', 'v', 'global shares', 'vanguard apple', 'apple', 'ivv', '$', 'banks'];
    const found = new Map();
    for (const q of queries) found.set(q, await get(path, { q }));
    for (const q of queries.toReversed()) expect(await get(path, { q }), q).toEqual(found.get(q));
    expect(found.get('$').items).toEqual([]);
  });

  test('sample funds are marked, and follow the real ones', async () => {
    const funds = await everyFund();
    expect(funds.map(fund => fund.sample)).toEqual([...Array(169).fill(false), ...Array(250).fill(true)]);
    expect(funds.filter(fund => fund.name.startsWith('Sample') !== fund.sample || !fund.summary)).toEqual([]);
    const found = (await everyFund({ q: 'global' })).map(fund => fund.sample);
    expect(found.indexOf(true)).toBe(found.lastIndexOf(false) + 1);
  });

  test.each([
    ['expense_ratio_pct', 1],
    ['expense_ratio_pct', -1],
    ['holdings_count', -1],
  ])('paging by %s gives each fund once, real ones first and unknowns last among them', async (field, direction) => {
    const funds = await everyFund({ sort: direction > 0 ? field : `-${field}` });
    const inOrder = sample => {
      const values = funds.filter(fund => fund.sample === sample).map(fund => fund[field]);
      const known = values.filter(value => value !== null).sort((a, b) => direction * (a - b));
      return [...known, ...values.filter(value => value === null)].map(value => [sample, value]);
    };
    expect(new Set(funds.map(fund => fund.symbol)).size).toBe(419);
    expect(funds.map(fund => [fund.sample, fund[field]])).toEqual([...inOrder(false), ...inOrder(true)]);
  });

  test('sample funds follow the real ones in every sort', async () => {
    for (const sort of SORTS) {
      const flags = (await get('/etfs', { sort, market: 'ASX', limit: 200 })).items.map(fund => fund.sample);
      expect(flags.indexOf(true), sort).toBe(flags.lastIndexOf(false) + 1);
    }
  });

  test("each count is what choosing that value gives under the other facets' filters", async () => {
    const filters = { market: 'ASX', asset_class: 'shares|bonds', expense: 'lowest|medium' };
    const [all, { facets, total }] = [await everyFund(), await get('/etfs', filters)];
    const passing = chosen =>
      all.filter(fund =>
        Object.entries(chosen).every(([name, values]) => values.split('|').includes(FACETS[name].of(fund))),
      ).length;
    expect(total).toBe(passing(filters));
    for (const [name, options] of Object.entries(facets)) {
      expect(options.length).toBeGreaterThan(0);
      for (const { value, count } of options) expect(count).toBe(passing({ ...filters, [name]: value }));
    }
  });

  test('every collection has real funds, and none that is geared', async () => {
    for (const filters of Object.values(COLLECTIONS)) {
      const { items } = await get('/etfs', filters);
      expect(items[0].sample).toBe(false);
      expect(items.filter(fund => fund.leveraged)).toEqual([]);
    }
  });

  test.each([
    '/etfs?sort=colour',
    '/etfs?region=mars',
    '/etfs?cursor=x',
    '/etf-comparison?symbols=VOO,IVV,SPY,QQQ,VTI',
  ])('%s is refused', async path => {
    expect((await ann.get(path)).body.code).toBe('invalid_request');
  });
});

test("a listed fund says what its own page does, and a row only what the app's list shows", async () => {
  const query = { q: 'betashares nvidia' };
  const [full, rows] = [await get('/etfs', query), await get('/etfs', { ...query, detail: 'row' })];
  const [{ matched_holding, ...fund }] = full.items;
  expect(fundListSchema.parse(full)).toEqual(full);
  expect(matched_holding.name).toMatch(/nvidia/i);
  expect(await get(`/etfs/${fund.symbol}`)).toMatchObject(fund);
  for (const field of ['sources', 'countries', 'pds_url']) expect(fund).not.toHaveProperty(field);
  expect(fund.summary).toContain('Its fee');

  expect(rows.facets).toBeNull();
  expect(full).toMatchObject({ ...rows, facets: expect.any(Object) });
  const filtered = { market: 'ASX', sort: '-net_assets' };
  expect({ ...(await get('/etfs', filtered)), facets: null }).toMatchObject(
    await get('/etfs', { ...filtered, detail: 'row' }),
  );
  expect(Object.keys(rows.items[0])).toEqual(expect.arrayContaining(['name', 'matched_holding', ...FIGURE_SORTS]));
  expect(rows.items[0]).not.toHaveProperty('summary');
  // What one search matched a fund by is not kept for the next.
  expect((await get('/etfs', { q: fund.symbol })).items[0]).toEqual({ ...fund, matched_holding: null });
  expect(await get('/etfs', { q: 'qqqqzzzz' })).toMatchObject({ items: [], total: 0, next_cursor: null });
});

test('a fund has its card, a source for each figure, and similar funds from both markets', async () => {
  const fund = await get('/etfs/voo');
  expect(fund).toMatchObject({
    expense_ratio_pct: '0.03',
    holdings_count: 506,
    summary: expect.stringContaining('USD 3.00 a year'),
  });
  for (const field of ['expense_ratio_pct', 'holdings_count', 'top_sectors', 'return_1y_pct', 'top_holdings']) {
    expect(fund.sources[field]).toEqual({ source: expect.any(String), as_of: expect.any(String), inferred: false });
  }
  expect(fund.similar.map(other => other.symbol)).toEqual(expect.arrayContaining(['IVV', 'IVV.AX']));
  expect((await ann.get('/etfs/AAPL')).status).toBe(404);
});

test("overlap and look-through follow an account's holdings, for its owner only", async () => {
  for (const [symbol, price] of Object.entries({ AUDUSD: '0.5', QQQ: '500', AAPL: '250' }))
    await brolga.pin(symbol, price);
  for (const symbol of ['QQQ', 'AAPL']) await ann.order({ symbol, qty: '2' });
  const account = `/accounts/${ann.account_id}`;

  expect(await get(`${account}/overlap/VOO`)).toMatchObject({
    owned_pct: '34.91',
    is_partial: true,
    positions: [{ symbol: 'QQQ' }, { symbol: 'AAPL', overlap_pct: '6.66' }],
  });
  const seen = await get(`${account}/look-through`);
  expect(seen.total_value).toBe('3000.00');
  expect(seen.companies[0]).toMatchObject({ symbol: 'AAPL', value: '1152.60', held_through: ['AAPL', 'QQQ'] });
  expect(seen.unknown_companies.value).toBe('1063.00');

  const bob = await brolga.investor();
  for (const path of ['overlap/VOO', 'look-through']) expect((await bob.get(`${account}/${path}`)).status).toBe(404);
});

test('a leveraged fund warns on its draft', async () => {
  const { body } = await ann.draft({ symbol: 'TQQQ', qty: '1' });
  expect(body.warnings.map(warning => warning.code)).toContain('leveraged_fund');
});

test('research follows a change of symbol, and outlasts a restart', async () => {
  await brolga.ctx.operations.run('change-symbol', { symbol: 'SCHD', new_symbol: 'DIVS' }, { actor: 'test' });
  await brolga.settle();
  await brolga.restart();
  expect((await get('/etfs', { q: 'schwab dividend' })).items).toMatchObject([
    { symbol: 'DIVS', expense_ratio_pct: '0.06' },
  ]);
});
