import { formatCompact, formatDecimal, formatMoney } from '../format.js';
import { tickerOf } from '../instruments/symbols.js';
import { assetClassIn, regionIn } from './classify.js';
import { EXAMPLE_BALANCE, feesOver } from './fundFees.js';
import { isGeared } from './gearing.js';
import { isHedged } from './trackedIndex.js';

const ONE_COUNTRY_FROM_PCT = 90;
const LEANING_FROM_PCT = { country: 55, sector: 40, topTen: 35 };
const SMALL_BELOW = 25e6;
const POINTS_TO_WATCH = 2;

const COUNTABLE = { shares: 'shares', property: 'property stocks', bonds: 'debt securities' };
const ASSETS = {
  ...COUNTABLE,
  cash: 'cash and deposits',
  mixed: 'a diversified mix of assets',
  commodities: 'commodities',
  crypto: 'crypto assets',
  currency: 'currencies',
  alternatives: 'alternative investments',
};

const PLACES = {
  australia: 'Australian',
  us: 'US',
  global: 'international',
  emerging: 'emerging-market',
  asia: 'Asia-Pacific',
  china: 'Chinese',
  japan: 'Japanese',
  india: 'Indian',
  europe: 'European',
};
const REGION_OF_COUNTRY = { Australia: 'australia', 'United States': 'us' };

const STANCES = { leveraged: 'is a geared position on', inverse: 'is a position against' };

const RISKS = {
  leveraged: 'its leverage (it magnifies losses as well as gains)',
  inverse: 'its direction (it loses when its market rises)',
  bonds: 'interest rates (they move the price of debt, as do defaults)',
  cash: 'interest rates (its income falls with them)',
  commodities: 'commodity prices (they can swing widely)',
  crypto: 'its swings (crypto assets can lose most of their value)',
  currency: 'exchange rates (they decide its value)',
};
// Such debt resets its interest, so rates barely move its price.
const FLOATS = /floating|\bFRN\b|hybrid/i;
const FLOATING_RISK = 'its borrowers (it falls when their credit weakens)';

const percent = value => `${formatDecimal(value, 0)}%`;
const isOfCompanies = fund => ['shares', 'property'].includes(fund.asset_class) && !isGeared(fund.gearing);

/** The ASX files a fund of US shares under "Global", so what a fund holds outranks its region. */
function regionOf({ countries, region }) {
  const [largest] = countries ?? [];
  return (Number(largest?.weight_pct) >= ONE_COUNTRY_FROM_PCT && REGION_OF_COUNTRY[largest.name]) || region;
}

function assetsOf(fund) {
  const { asset_class, holdings_count: count, sector } = fund;
  if (!COUNTABLE[asset_class]) return ASSETS[asset_class];
  // A short list is of other funds or of contracts, and says nothing of how many securities lie beneath.
  const isCounted = count >= 10 && !isGeared(fund.gearing) && !fund.sources.asset_class.inferred;
  return [
    isCounted && formatDecimal(count, 0),
    PLACES[regionOf(fund)],
    asset_class === 'shares' && sector?.toLowerCase(),
    COUNTABLE[asset_class],
  ]
    .filter(Boolean)
    .join(' ');
}

/** A guess turns to the index only for what the name leaves unsaid. */
function cluesOf({ name, sources }) {
  const clueTo = readFrom => (readFrom(name) ? 'name' : 'index');
  const forClass = clueTo(assetClassIn);
  return sources.region?.inferred && clueTo(regionIn) !== forClass ? 'name and index' : forClass;
}

function whatItHolds(fund) {
  const subject = `${tickerOf(fund.symbol)}${fund.sample ? ', a fictional sample fund,' : ''}`;
  const assets = assetsOf(fund);
  const holds = assets
    ? `${STANCES[fund.gearing] ?? 'holds'} ${assets}`
    : `is a fund listed ${fund.market === 'ASX' ? 'on the ASX' : 'in the US'}`;
  const leaders = isOfCompanies(fund) && !fund.sector && fund.top_sectors?.slice(0, 2);
  return [
    fund.sources.asset_class?.inferred && `Going by its ${cluesOf(fund)}`,
    `${subject} ${holds}`,
    leaders && `led by ${leaders.map(({ name }) => name.toLowerCase()).join(' and ')}`,
    fund.benchmark && `with the ${fund.benchmark.replace(/^the /i, '')} as its benchmark`,
  ]
    .filter(Boolean)
    .join(', ');
}

const whatItCosts = ({ expense_ratio_pct: fee, currency }) =>
  fee === null
    ? 'Brolga has no figure for its fee'
    : `Its fee of ${formatDecimal(fee, 2, 4)}% comes to ${formatMoney(feesOver(1, fee), currency)} a year on every ${formatDecimal(EXAMPLE_BALANCE, 0)} invested`;

function concentrationOf(fund) {
  const { sector, top_ten_pct: topTen } = fund;
  const leaning = ([largest], least, named) =>
    largest?.weight_pct >= least && `its concentration (${percent(largest.weight_pct)} is in ${named(largest.name)})`;
  if (sector) return `its reliance on one sector (${sector.toLowerCase()})`;
  return (
    (regionOf(fund) === 'global' &&
      leaning(fund.countries ?? [], LEANING_FROM_PCT.country, name => name.replace(/^United/, 'the $&'))) ||
    leaning(fund.top_sectors ?? [], LEANING_FROM_PCT.sector, name => name.toLowerCase()) ||
    (topTen >= LEANING_FROM_PCT.topTen &&
      topTen <= 100 &&
      `its concentration (ten holdings are ${percent(topTen)} of it)`)
  );
}

function currencyRiskOf(fund) {
  if (fund.market === 'US') return 'the exchange rate (it is priced in US dollars)';
  const isOverseas = isOfCompanies(fund) && ![null, 'australia'].includes(regionOf(fund));
  return isOverseas && !isHedged(fund) && 'the Australian dollar (unhedged holdings abroad lose value as it rises)';
}

/** The points that most set the fund apart, gravest first. */
function whatToWatch(fund) {
  const { net_assets: size, currency } = fund;
  const isFloating = fund.asset_class === 'bonds' && FLOATS.test(`${fund.name} ${fund.benchmark}`);
  const points = [
    RISKS[fund.gearing],
    fund.market === 'ASX' && fund.domicile === 'US' && 'its US domicile (US tax is withheld from its payouts)',
    isFloating ? FLOATING_RISK : RISKS[fund.asset_class],
    isOfCompanies(fund) && concentrationOf(fund),
    size !== null && size < SMALL_BELOW && `its size (a fund of ${currency} ${formatCompact(size)} may close)`,
    currencyRiskOf(fund),
    isOfCompanies(fund) && !fund.sector && regionOf(fund) === 'australia' && 'its reliance on the Australian market',
  ].filter(Boolean);
  return `Watch ${points.slice(0, POINTS_TO_WATCH).join(' and ') || 'the markets that it invests in, as it falls with them'}`;
}

/** What a fund from `describeFund` holds, what it costs and what to watch, in a sentence each. */
export const summarise = fund => [whatItHolds, whatItCosts, whatToWatch].map(say => `${say(fund)}.`).join(' ');
