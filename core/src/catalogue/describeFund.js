import { dec } from '../money.js';
import { guessSector, hedgingIn, holdsCompanies, sectorFocusIn } from './classify.js';
import { assetClassFact, benchmarkFact, regionFact } from './exposure.js';
import { derived, inferred, newestFact, valuesAndSources } from './facts.js';
import { gearingFact, isGeared } from './gearing.js';
import { countHoldings, countryWeights, sectorWeights, topTenWeight } from './holdings.js';
import { issuerFact } from './issuers.js';
import { SECTORS } from './sectors.js';

const FOCUS_FROM_PCT = 60;
const AS_PUBLISHED = [
  'expense_ratio_pct',
  'net_assets',
  'yield_pct',
  'return_1y_pct',
  'return_3y_pct',
  'return_5y_pct',
  'inception',
  'distributions',
  'franked_pct',
  'category',
  'domicile',
  'pds_url',
  'tmd_url',
];

/** A published figure comes first, unless it only stands in until something is imported. */
const publishedOr = (published, worked) => (published?.provisional && worked) || published || worked;

const dominantSector = ([largest]) =>
  SECTORS.includes(largest.name) && dec(largest.weight_pct).gte(FOCUS_FROM_PCT) && largest.name;

/**
 * All that is known of a fund, from its listing, its imported facts and its lists of holdings.
 * An unknown field is null, and `sources` says where each of the others came from.
 */
export function describeFund(instrument, facts = {}, { complete, largest } = {}) {
  const { name, market } = instrument;
  const asset_class = assetClassFact(name, facts);
  const top_sectors = publishedOr(facts.sectors, derived(complete, sectorWeights));
  const known = {
    issuer: issuerFact(name, facts),
    asset_class,
    region: regionFact(name, facts),
    benchmark: benchmarkFact(facts),
    sector: holdsCompanies(asset_class?.value ?? null)
      ? (derived(facts.category, sectorFocusIn) ?? derived(top_sectors, dominantSector) ?? inferred(guessSector(name)))
      : undefined,
    hedged: facts.hedged?.value ? facts.hedged : (inferred(hedgingIn(name, market)) ?? facts.hedged),
    gearing: gearingFact(name, facts),
    holdings_count: publishedOr(facts.holdings_count, derived(complete, countHoldings)),
    top_sectors,
    countries: publishedOr(facts.countries, derived(complete, countryWeights)),
  };
  for (const field of AS_PUBLISHED) known[field] = facts[field];

  return {
    ...instrument,
    leveraged: instrument.leveraged || isGeared(known.gearing?.value),
    top_ten_pct: topTenWeight(newestFact(complete, largest)?.value),
    ...valuesAndSources(known),
  };
}
