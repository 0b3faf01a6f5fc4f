import { holdsCompanies } from '@brolga/core/catalogue/classify';
import { isGeared } from '@brolga/core/catalogue/gearing';

// The fields of each part of a fund's page, in the order in which they are read.
export const HEADLINES = [
  'expense_ratio_pct',
  'return_1y_pct',
  'yield_pct',
  'net_assets',
  'holdings_count',
  'franked_pct',
];
export const CARD = [...HEADLINES, 'top_sectors'];
export const RETURNS = ['return_1y_pct', 'return_3y_pct', 'return_5y_pct'];
export const DESCRIPTION = [
  'benchmark',
  'issuer',
  'category',
  'asset_class',
  'region',
  'domicile',
  'hedged',
  'gearing',
  'distributions',
  'inception',
];
export const DOCUMENTS = ['pds_url', 'tmd_url'];
export const PAGE = [...new Set([...CARD, ...RETURNS, 'countries', 'top_holdings', ...DESCRIPTION, ...DOCUMENTS])];

const isOnAsx = fund => fund.market === 'ASX';
const holdsSecurities = fund => !['cash', 'commodities', 'crypto', 'currency'].includes(fund.asset_class);
const never = () => false;

/** Nobody misses the sectors of a gold fund, or the franking of a US one. */
const IS_EXPECTED = {
  franked_pct: fund => isOnAsx(fund) && fund.region === 'australia' && fund.asset_class === 'shares',
  top_sectors: fund => holdsCompanies(fund.asset_class),
  holdings_count: holdsSecurities,
  top_holdings: holdsSecurities,
  countries: fund => holdsSecurities(fund) && !['australia', 'us'].includes(fund.region),
  pds_url: isOnAsx,
  tmd_url: isOnAsx,
  category: never,
  distributions: never,
  region: never,
  hedged: never,
  gearing: never,
};

export const knownOf = (fund, fields) =>
  fields.filter(field => (field === 'gearing' ? isGeared(fund.gearing) : (fund[field] ?? null) !== null));

export const missingOf = (fund, fields) =>
  fields.filter(field => fund[field] === null && (IS_EXPECTED[field]?.(fund) ?? true));
