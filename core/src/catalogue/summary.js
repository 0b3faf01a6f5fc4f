import { formatDecimal, formatMoney } from '../format.js';
import { tickerOf } from '../instruments/symbols.js';
import { holdsCompanies } from './classify.js';
import { EXAMPLE_BALANCE, feesOver } from './fundFees.js';

const ASSETS = {
  shares: 'company shares',
  bonds: 'bonds and other debt',
  cash: 'cash and deposits',
  property: 'listed property',
  mixed: 'a mix of assets',
  commodities: 'commodities',
  crypto: 'crypto assets',
  currency: 'currencies',
  alternatives: 'alternative strategies',
};

const PLACES = {
  australia: 'in Australia',
  us: 'in the United States',
  global: 'across many countries',
  emerging: 'in emerging markets',
  asia: 'in Asia and the Pacific',
  china: 'in China',
  japan: 'in Japan',
  india: 'in India',
  europe: 'in Europe',
};

const GEARING = { leveraged: 'magnifies both gains and losses', inverse: 'aims to gain when its market falls' };

const listed = parts => (parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0]);

/** Each thing that the fund does, with the fields that it rests on. */
function clausesOf({ issuer, asset_class, region, sector, hedged, gearing }) {
  const assets = sector && asset_class === 'shares' ? `${sector.toLowerCase()} shares` : ASSETS[asset_class];
  const invests = [assets && `in ${assets}`, PLACES[region]].filter(Boolean).join(' ');
  return [
    [issuer && `is run by ${issuer}`, ['issuer']],
    [invests && `invests ${invests}`, ['asset_class', 'region', 'sector']],
    [hedged && 'is hedged against currency moves', ['hedged']],
    [GEARING[gearing], ['gearing']],
  ].filter(([text]) => text);
}

function whatItDoes(fund) {
  const clauses = clausesOf(fund).map(([text, fields]) => ({
    text,
    isInferred: fields.some(field => fund.sources[field]?.inferred),
  }));
  const [published, inferred] = [false, true].map(wanted =>
    listed(clauses.filter(({ isInferred }) => isInferred === wanted).map(({ text }) => text)),
  );
  return [published && `It ${published}`, inferred && `Going by its name, it ${inferred}`];
}

function whatItHolds({ holdings_count: count, top_sectors, asset_class }) {
  const largest = holdsCompanies(asset_class) && top_sectors?.[0];
  const sector =
    largest && `largest sector is ${largest.name.toLowerCase()}, at ${formatDecimal(largest.weight_pct, 0)}%`;
  if (!count) return sector && `Its ${sector}`;
  return `It has ${formatDecimal(count, 0)} ${count === 1 ? 'holding' : 'holdings'}${sector ? `, and its ${sector}` : ''}`;
}

const whatItCosts = ({ expense_ratio_pct: fee, currency }) =>
  fee !== null &&
  `Its fee of ${formatDecimal(fee, 2, 4)}% comes to ${formatMoney(feesOver(1, fee), currency)} a year on every ${formatDecimal(EXAMPLE_BALANCE, 0)} invested`;

/** A few plain sentences that say only what is known of a fund from `describeFund`. */
export function summarise(fund) {
  const listing = fund.market === 'ASX' ? 'a fund listed on the ASX' : 'a fund listed in the US';
  return [
    `${tickerOf(fund.symbol)} is ${fund.sample ? 'a fictional sample fund' : listing}`,
    ...whatItDoes(fund),
    fund.benchmark && `Its benchmark is the ${fund.benchmark.replace(/^the /i, '')}`,
    whatItHolds(fund),
    whatItCosts(fund),
  ]
    .filter(Boolean)
    .map(sentence => sentence.replace(/\.?$/, '.'))
    .join(' ');
}
