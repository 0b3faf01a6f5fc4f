import fs from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { describeFund } from '#core/catalogue/describeFund';
import { sectorOf } from '#core/catalogue/sectors';
import { hasPublicData, publicData } from '../../support/publicData.js';

const MOST_WRONG = 1 / 50;
const ASIA = ['asia', 'china', 'japan', 'india'];
const OVERSEAS = ['global', 'us', 'europe', 'emerging', ...ASIA];

// The guesses that each publisher's label allows. A label that is not here does not settle the field.
const ALLOWED = {
  asset_class: [
    [/^Equity/, ['shares']],
    [/^(?:Fixed Income|Bond|Preferred Stock)/, ['bonds']],
    [/^Cash|Money Market/, ['cash']],
    [/^Property|Real Estate/, ['property']],
    [/^(?:Mixed |Multi-)Asset/, ['mixed']],
    [/^Commodity|Commodities|Precious Metals/, ['commodities']],
    [/^Crypto|^Currency \/ /, ['crypto']],
    [/^Currency/, ['currency']],
    [/^(?:Alternatives|Volatility)/, ['alternatives']],
    [/ \/ .*Equit/, ['shares']],
    [/ \/ .*Bond/, ['bonds']],
  ],
  region: [
    [/ - Australia/, ['australia']],
    [/Global|Foreign|International/, OVERSEAS],
    [/Asia/, ASIA],
    [/Asia Pacific/, ['australia', 'emerging']],
    [/Emerging|Latin America/, ['emerging', 'china', 'india']],
    [/Europe/, ['europe']],
    [/China/, ['china']],
    [/Japan/, ['japan']],
  ],
  sector: [
    [/^Property|Real Estate/, ['Real Estate']],
    [/Technology/, ['Information Technology']],
    [/Health/, ['Health Care']],
    [/Energy|MLPs/, ['Energy']],
    [/Industrials|Transportation/, ['Industrials']],
    [/Communications/, ['Communication Services']],
    ...['Financials', 'Materials', 'Utilities', 'Consumer Staples', 'Consumer Discretionary'].map(sector => [
      new RegExp(sector),
      [sector],
    ]),
  ],
};

const rowsOf = (file, options) => parse(fs.readFileSync(publicData(file)), { columns: true, bom: true, ...options });
const columnOf = (column, ...files) =>
  new Map(files.flatMap(file => rowsOf(file)).map(row => [row.symbol, row[column]]));
const stated = value => (value ? { value } : undefined);

function asxFunds() {
  const names = columnOf('name', 'reference/listings/asx-funds.csv', 'australia/funds/asx-funds-new.csv');
  const benchmarks = columnOf('benchmark', 'reference/funds/asx-research.csv');
  return rowsOf('australia/funds/asx-returns.csv').map(({ symbol, category }) => ({
    listing: { symbol, name: names.get(symbol), market: 'ASX' },
    benchmark: stated(benchmarks.get(symbol)),
    label: category,
  }));
}

// The screener calls most funds "Equity" until it has given them a category.
const usFunds = () =>
  rowsOf('reference/funds/us-screener.csv', { from_line: 2 })
    .filter(row => row['ETF Database Category'] !== 'n/a')
    .map(row => ({
      listing: { symbol: row.Symbol, name: row.Name, market: 'US' },
      label: `${row['Asset Class']} / ${row['ETF Database Category']}`,
    }));

/** For each kind of guess, such as "asset_class bonds", how many were judged and which were wrong. */
function judge(funds) {
  const kinds = {};
  for (const { listing, benchmark, label } of funds) {
    const guessed = describeFund(listing, { benchmark });
    for (const [field, rules] of Object.entries(ALLOWED)) {
      const allowed = rules.flatMap(([pattern, values]) => (pattern.test(label) ? values : []));
      if (!guessed[field] || allowed.length === 0) continue;
      const kind = (kinds[`${field} ${guessed[field]}`] ??= { count: 0, wrong: [] });
      kind.count += 1;
      if (!allowed.includes(guessed[field])) kind.wrong.push(`${listing.name}: ${label}`);
    }
  }
  return Object.entries(kinds);
}

describe.skipIf(!hasPublicData)('guesses against published categories', () => {
  test.each([
    ['the ASX', asxFunds, 750],
    ['ETF Database', usFunds, 2500],
  ])('no kind of guess differs from %s more than once in fifty', (_, funds, fewest) => {
    const kinds = judge(funds());
    expect(kinds.filter(([, { count, wrong }]) => wrong.length > count * MOST_WRONG)).toEqual([]);
    expect(kinds.reduce((sum, [, { count }]) => sum + count, 0)).toBeGreaterThan(fewest);
  });

  test('a guessed sector is the largest in the fund’s published weights', () => {
    const names = new Map(usFunds().map(({ listing }) => [listing.symbol, listing.name]));
    const judged = rowsOf('reference/funds/us-sectors.csv')
      .filter(({ symbol }) => names.has(symbol))
      .map(({ symbol, sectors }) => {
        const [[largest]] = sectors
          .split('|')
          .map(part => part.split(':'))
          .sort((a, b) => b[1] - a[1]);
        return { symbol, guessed: describeFund({ name: names.get(symbol) }).sector, largest: sectorOf(largest) };
      })
      .filter(({ guessed }) => guessed);
    expect(judged.length).toBeGreaterThan(150);
    expect(judged.filter(({ guessed, largest }) => guessed !== largest)).toEqual([]);
  });

  test('every fund in the ASX’s report takes its class from it', () => {
    const funds = asxFunds().map(({ listing, benchmark, label }) =>
      describeFund(listing, { benchmark, category: stated(label) }),
    );
    expect(funds.filter(fund => fund.sources.asset_class?.inferred !== false)).toEqual([]);
    expect(funds.filter(fund => /unaware|applicable/i.test(fund.benchmark))).toEqual([]);
    expect(Object.fromEntries(funds.map(fund => [fund.symbol, fund]))).toMatchObject({
      'ZYUS.AX': { asset_class: 'shares', region: 'us' },
      'OZF.AX': { asset_class: 'shares', region: 'australia', sector: 'Financials' },
      'DAOR.AX': { asset_class: 'shares', region: 'global' },
      'IOO.AX': { asset_class: 'shares', region: 'global' },
    });
  });
});
