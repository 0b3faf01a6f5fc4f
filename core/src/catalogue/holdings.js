import { dec, roundTo, sumOf, ZERO } from '../money.js';
import { holdsCompanies } from './classify.js';
import { firstMatch } from './firstMatch.js';

// A holding is `{ name, weight_pct }` and, where its file says, `symbol`, `ids`, `sector`, `country` and `kind`.

export const TOP_HOLDINGS = 10;
const LONG_LIST = 50;
const MOST_WITHOUT_DERIVATIVES = 105;

const KIND_BY_LABEL = [
  ['derivative', /future|forward|swap|option|derivative|\bfx\b/i],
  ['cash', /cash|money market|currency|reserves/i],
  ['bond', /bond|fixed|debt|note/i],
  ['share', /equit|stock|share|reit/i],
];

const KIND_BY_NAME = [
  ['derivative', /^cboe global|options clearing|\b(?:futures?|e-mini)\b.*\d|\bswap\b/i],
  [
    'cash',
    /\bcash\b(?! (?:flow|cows|converters))|money market|repurchase|\bliq|mktliq|slcmt|(?:government|treasury) obli|^dreyfus|^goldman financial|\bdollars?$/i,
  ],
  [
    'bond',
    /^u\.?s\.? treasury|^treasury (?:bill|note|bond)|^united states (?:of america|treasury|gov)|fannie mae|freddie mac|mortgage association|^umbs/i,
  ],
  // A filing names the trust that issued a fund, which does not say which of its funds is held.
  ['unnamed', /\bfunds?\b|^ishares,? (?:trust|inc)|(?:series|etf|street) trust|global advisors/i],
];

export const kindOfLabel = label => firstMatch(KIND_BY_LABEL, label);
export const kindOfName = name => firstMatch(KIND_BY_NAME, name);

const SHARE_CLASS =
  / - .*|[ -](?:class|cl|series) [a-z]\b.*|[ -](?:common|ordinary|capital) (?:stock|shares).*| (?:sponsored |sp )?adr\b.*| american depositary.*|\/.*|\(.*?\)/g;
const LEGAL_FORM =
  /^the |(?: (?:inc|incorporated|corp|corporation|co|cos|company|companies|ltd|limited|plc|the|and|[abc]))+$/g;

/** "NVIDIA Corp.", "NVIDIA CORPORATION" and "Nvidia Corp - Common Stock" give one key, as do share classes. */
export const companyKey = name =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(SHARE_CLASS, '')
    .replace(/[.'’\p{M}]/gu, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()
    .replace(LEGAL_FORM, '')
    .replaceAll(' ', '');

export const byWeight = (a, b) => dec(b.weight_pct).cmp(a.weight_pct);
export const totalWeight = parts => sumOf(parts, 'weight_pct');

/** Derivatives are reported at their exposure, so such a fund's weights are not shares of its money. */
export const isOverweight = holdings => totalWeight(holdings).gt(MOST_WITHOUT_DERIVATIVES);

/** Whether a list is all that a fund holds. A long one may lose a few percent to rounding. */
export function isCompleteList(holdings) {
  if (holdings.length === TOP_HOLDINGS || isOverweight(holdings)) return false;
  return totalWeight(holdings).gte(holdings.length > LONG_LIST ? 98 : 99);
}

export const topTenWeight = holdings =>
  holdings?.length >= TOP_HOLDINGS ? totalWeight(holdings.slice(0, TOP_HOLDINGS)).toFixed() : null;

export const countHoldings = holdings => holdings.filter(holding => holding.kind !== 'cash').length;

/** Each sector's or country's share of the whole fund. Holdings without one are left out, and the rest are not scaled up. */
const weightsBy = field => holdings => {
  const weights = new Map();
  for (const { [field]: name, weight_pct } of holdings) {
    if (name) weights.set(name, (weights.get(name) ?? ZERO).plus(weight_pct));
  }
  return [...weights].map(([name, weight]) => ({ name, weight_pct: roundTo(weight, 2).toFixed() })).sort(byWeight);
};
export const sectorWeights = weightsBy('sector');
export const countryWeights = weightsBy('country');

/** A bond fund's "JPMorgan Chase" is a loan, not a share, so a bare name counts only in a fund of shares. */
export const isCompany = (holding, assetClass) =>
  holding.kind === 'share' || (!holding.kind && holdsCompanies(assetClass));

/** The holdings that can be recognised in another fund, each with the `keys` by which it is. */
export function identifiable(holdings, assetClass) {
  if (isOverweight(holdings)) return [];
  return holdings
    .filter(holding => dec(holding.weight_pct).gt(0) && !['cash', 'derivative'].includes(holding.kind))
    .map(holding => {
      const is_company = isCompany(holding, assetClass);
      const keys = [...(holding.ids ?? []), ...(is_company ? [holding.symbol, companyKey(holding.name)] : [])];
      return { ...holding, is_company, keys: keys.filter(Boolean) };
    })
    .filter(holding => holding.keys.length > 0);
}

/** Gathers holdings that share any key, directly or through another, since each publisher gives different keys. */
export function groupSame(holdings) {
  const groupByKey = new Map();
  for (const holding of holdings) {
    const [group = [], ...others] = new Set(holding.keys.map(key => groupByKey.get(key)).filter(Boolean));
    for (const member of [...others.flat(), holding]) {
      group.push(member);
      for (const key of member.keys) groupByKey.set(key, group);
    }
  }
  return [...new Set(groupByKey.values())];
}

/** What to call a group: a name that is not all capitals if there is one. */
export const labelOf = group => ({
  name: (group.find(holding => /[a-z]/.test(holding.name)) ?? group[0]).name,
  symbol: group.find(holding => holding.symbol)?.symbol ?? null,
});
