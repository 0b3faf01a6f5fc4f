import { ASSET_CLASSES, REGIONS } from './classify.js';
import { SECTORS } from './sectors.js';

export const MAX_COMPARED = 4;
export const NOT_KNOWN = 'unknown';

const choice = (field, values) => ({ values: [...values, NOT_KNOWN], of: fund => fund[field] ?? NOT_KNOWN });

/** Each band takes the figures below its limit that no earlier band took. */
const bands = (field, limits) => ({
  values: [...Object.keys(limits), NOT_KNOWN],
  of: fund => (fund[field] === null ? NOT_KNOWN : Object.keys(limits).find(band => Number(fund[field]) < limits[band])),
});

/** Every fund has exactly one value in each facet. A facet without `values` takes whichever the funds have. */
export const FACETS = {
  market: { values: ['ASX', 'US'], of: fund => fund.market },
  asset_class: choice('asset_class', ASSET_CLASSES),
  region: choice('region', REGIONS),
  sector: choice('sector', SECTORS),
  issuer: { of: fund => fund.issuer?.replaceAll(SEPARATOR, ' ') ?? NOT_KNOWN },
  expense: bands('expense_ratio_pct', { lowest: 0.1, low: 0.25, medium: 0.5, high: 1, highest: Infinity }),
  size: bands('net_assets', { small: 1e8, medium: 1e9, large: 1e10, largest: Infinity }),
  return: bands('return_1y_pct', { negative: 0, low: 10, medium: 20, high: Infinity }),
  yield: bands('yield_pct', { lowest: 1, low: 3, medium: 6, high: Infinity }),
  hedged: { values: ['yes', 'no'], of: fund => (fund.hedged ? 'yes' : 'no') },
  gearing: { values: ['none', 'leveraged', 'inverse'], of: fund => fund.gearing ?? 'none' },
};

// Issuers' names have commas in them.
const SEPARATOR = '|';
export const readChoices = text => (text ? text.split(SEPARATOR) : []);
export const writeChoices = values => values.join(SEPARATOR) || undefined;

export const TEXT_SORTS = ['symbol', 'name'];
export const FIGURE_SORTS = [
  'expense_ratio_pct',
  'net_assets',
  'return_1y_pct',
  'return_3y_pct',
  'return_5y_pct',
  'yield_pct',
  'holdings_count',
];
export const SORTS = [...TEXT_SORTS, ...FIGURE_SORTS].flatMap(field => [field, `-${field}`]);

const ungeared = filters => ({ ...filters, gearing: 'none' });

/** Saved filters, never recommendations. `topic` is words that a fund's own name or index must have. */
export const COLLECTIONS = {
  australian_shares: ungeared({ asset_class: 'shares', region: 'australia' }),
  sp500: ungeared({ topic: 'S&P 500' }),
  global: ungeared({ asset_class: 'shares', region: 'global' }),
  bonds: ungeared({ asset_class: 'bonds' }),
  dividends: ungeared({ asset_class: 'shares', topic: 'dividend|high yield' }),
  low_cost: ungeared({ expense: 'lowest' }),
  all_in_one: ungeared({ asset_class: 'mixed' }),
  technology: ungeared({ sector: 'Information Technology' }),
  ethical: ungeared({ topic: 'ESG|ethical|sustainab|responsible' }),
  property: ungeared({ asset_class: 'property' }),
  emerging: ungeared({ region: 'emerging|china|india' }),
  commodities: ungeared({ asset_class: 'commodities' }),
};
