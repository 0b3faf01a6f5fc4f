import { SECTORS } from '#core/catalogue/sectors';
import { chance, seedOf } from '../exchange/prices/noise.js';
import { statedBy } from './research/sources.js';

const SAMPLE_DATE = '2026-06-30';
const ONE_IN_SO_MANY_ON_ASX = 8;
const BIRDS = 'Bellbird Bowerbird Currawong Finch Galah Ibis Jabiru Lyrebird Pardalote Rosella Wagtail'.split(' ');
const STYLES = 'Core Select Quality Value Growth Focused Enhanced Ethical Screened Active Broad Steady Income'.split(
  ' ',
);
const TOWNS = 'Gumnut Billabong Spinifex Saltbush Paperbark Boab Mulga'.split(' ');
const TRADES = [
  'Media',
  'Outfitters',
  'Grocers',
  'Petroleum',
  'Bank',
  'Medical',
  'Freight',
  'Software',
  'Minerals',
  'Estates',
  'Power',
];
const THEMES = [
  ['Australian Shares', 'shares', 'australia'],
  ['Australian Dividend', 'shares', 'australia'],
  ['US Large Companies', 'shares', 'us'],
  ['US Small Companies', 'shares', 'us'],
  ['US Dividend', 'shares', 'us'],
  ['Global Shares', 'shares', 'global'],
  ['Global Dividend', 'shares', 'global'],
  ['Emerging Markets', 'shares', 'emerging'],
  ['Asian Shares', 'shares', 'asia'],
  ['China Shares', 'shares', 'china'],
  ['Japan Shares', 'shares', 'japan'],
  ['India Shares', 'shares', 'india'],
  ['European Shares', 'shares', 'europe'],
  ['Global Technology', 'shares', 'global', 'Information Technology'],
  ['Global Health Care', 'shares', 'global', 'Health Care'],
  ['Global Energy', 'shares', 'global', 'Energy'],
  ['Global Property', 'property', 'global', 'Real Estate'],
  ['Australian Bond', 'bonds', 'australia'],
  ['US Bond', 'bonds', 'us'],
  ['Global Bond', 'bonds', 'global'],
  ['Emerging Markets Bond', 'bonds', 'emerging'],
  ['Balanced', 'mixed', 'global'],
  ['Commodity', 'commodities', 'global'],
];

function sampleFund(number) {
  // No real US ticker has digits, and no ASX fund has six characters that end in four.
  const symbol = `ZZ${String(number + 1).padStart(4, '0')}${number % ONE_IN_SO_MANY_ON_ASX === 0 ? '.AX' : ''}`;
  let draws = 0;
  const between = (least, most) => least + (most - least) * chance(seedOf(symbol), (draws += 1));
  // The lists' lengths share no factor, so names do not repeat until every combination is used.
  const turn = (list, step = 0) => list[(number + step) % list.length];
  const [theme, asset_class, region, focus] = turn(THEMES);
  const hasCompanies = ['shares', 'property'].includes(asset_class);
  const issuer = `Sample ${turn(BIRDS)}`;
  const falling = (count, first) => Array.from({ length: count }, (_, place) => (first * 0.82 ** place).toFixed(2));
  const sectors = focus
    ? [{ name: focus, weight_pct: '100' }]
    : falling(5, between(20, 27)).map((weight_pct, place) => ({ name: turn(SECTORS, place), weight_pct }));
  const largest = falling(10, between(4, 9)).map((weight_pct, place) => ({
    name: `Sample ${turn(TOWNS, place)} ${turn(TRADES, place)}`,
    weight_pct,
  }));
  const stated = values => ({ symbol, facts: statedBy('Fictional sample', SAMPLE_DATE, values) });

  return {
    instrument: { symbol, class: 'etf', name: `${issuer} ${turn(STYLES)} ${theme} ETF`, sample: true },
    // Middling figures keep real funds at both ends of any sort.
    research: stated({
      issuer,
      asset_class,
      region,
      expense_ratio_pct: between(0.3, 0.7).toFixed(2),
      net_assets: between(5e6, 9e7).toFixed(0),
      yield_pct: between(0.4, 1.6).toFixed(2),
      return_1y_pct: between(1, 7).toFixed(2),
      holdings_count: Math.round(between(30, 100)),
      sectors: hasCompanies ? sectors : null,
    }),
    holdings: stated({ largest: hasCompanies ? largest : null }),
  };
}

export async function addSampleFunds(ctx, count) {
  const funds = Array.from({ length: count }, (_, number) => sampleFund(number));
  await ctx.imports.save(['research', 'holdings'].map(kind => ({ kind, entries: funds.map(fund => fund[kind]) })));
  await ctx.instruments.upsert(funds.map(fund => fund.instrument));
}
