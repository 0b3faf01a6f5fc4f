import { dec, divideToCents, max, min, roundTo, sum, sumOf, toCents, ZERO } from '../money.js';
import { SECTOR_OF_CLASS } from './contents.js';
import { byWeight, groupSame, labelOf, totalWeight } from './holdings.js';
import { asShare, overlapOf } from './overlap.js';

const WHOLE = '100';

const byValue = (a, b) => b.value.cmp(a.value);

/** Gives each part its share of a value. Weights that pass 100 are trimmed to fit, but none is ever stretched. */
function valued(parts, value) {
  const held = parts.filter(part => dec(part.weight_pct).gt(0));
  const perPercent = dec(value).div(max(totalWeight(held), WHOLE));
  return held.map(part => Object.assign({}, part, { value: perPercent.times(part.weight_pct) }));
}

const sectorsIn = ({ value, contents }) => valued(contents.sectors, value);
const countriesIn = ({ value, contents }) => valued(contents.countries, value);
const holdingsIn = ({ symbol, value, contents }) =>
  valued(contents.holdings, value).map(holding => Object.assign(holding, { through: symbol }));

/** The value in bonds, cash funds, commodities and crypto, which never passes what known companies leave. */
function outsideCompanies(position) {
  const classes = sectorsIn(position).filter(({ name }) => Object.values(SECTOR_OF_CLASS).includes(name));
  if (classes.length === 0) return ZERO;
  const companies = holdingsIn(position).filter(holding => holding.is_company);
  return min(sumOf(classes, 'value'), max(dec(position.value).minus(sumOf(companies, 'value')), 0));
}

/** One fund's countries, each once and the largest first. */
export const countriesOf = contents =>
  sumBy('name', countriesIn({ value: WHOLE, contents })).map(({ name, value }) => ({
    name,
    weight_pct: roundTo(value, 2),
  }));

function sumBy(field, parts) {
  const totals = new Map();
  for (const part of parts) totals.set(part[field], (totals.get(part[field]) ?? ZERO).plus(part.value));
  return [...totals].map(([key, value]) => ({ [field]: key, value })).sort(byValue);
}

/**
 * What positions, each `{ symbol, value, contents }` in one currency, hold underneath. Sectors, countries and companies,
 * each with the parts that follow it, add up to the total to the cent.
 */
export function lookThrough(positions, { companyLimit, countryLimit }) {
  const total = sumOf(positions, 'value');

  /** Rounds running totals rather than each part, so that no cent is lost. The last part takes what is left. */
  function shareOut(parts) {
    let running = ZERO;
    return [...parts, { value: max(total.minus(sumOf(parts, 'value')), 0) }].map(part => {
      const before = toCents(running);
      running = running.plus(part.value);
      const value = toCents(running).minus(before);
      return { ...part, value, weight_pct: total.gt(0) ? divideToCents(value.times(100), total) : ZERO };
    });
  }

  const companies = groupSame(positions.flatMap(holdingsIn).filter(holding => holding.is_company))
    .map(group => ({ group, value: sumOf(group, 'value') }))
    .sort(byValue);
  const described = ({ group, value }) => ({
    ...labelOf(group),
    value,
    held_through: sumBy('through', group).map(({ through }) => through),
  });
  const sectorParts = sumBy('name', positions.flatMap(sectorsIn));
  const countryParts = sumBy('name', positions.flatMap(countriesIn));

  const sectors = shareOut(sectorParts);
  const countries = shareOut([
    ...countryParts.slice(0, countryLimit),
    { value: sumOf(countryParts.slice(countryLimit), 'value') },
  ]);
  const [other_countries, unknown_countries] = countries.splice(-2);
  const named = shareOut([
    ...companies.slice(0, companyLimit).map(described),
    { value: sumOf(companies.slice(companyLimit), 'value') },
    { value: sum(positions.map(outsideCompanies)) },
  ]);
  const [other_companies, not_companies, unknown_companies] = named.splice(-3);
  return {
    total_value: total,
    sectors: sectors.slice(0, -1),
    unknown_sectors: sectors.at(-1),
    countries,
    other_countries,
    unknown_countries,
    companies: named,
    company_count: companies.length,
    other_companies,
    not_companies,
    unknown_companies,
  };
}

/** How much of a fund is in things that the positions already hold, and its overlap with each of them. */
export function overlapWithPositions(contents, positions) {
  const all = part => positions.flatMap(position => position.contents[part]);
  const everything = { holdings: all('holdings'), rests: all('rests') };
  const is_partial = contents.is_partial || positions.some(position => position.contents.is_partial);
  const shared = overlapOf(contents, everything).shared.map(({ weights_pct, ...holding }) => ({
    ...holding,
    weight_pct: weights_pct[0],
  }));
  const isKnown =
    shared.length > 0 || (contents.holdings.length > 0 && (everything.holdings.length > 0 || !is_partial));
  return {
    owned_pct: isKnown ? asShare(totalWeight(shared), is_partial) : null,
    is_partial,
    shared: shared.sort(byWeight),
    positions: positions
      .map(position => ({ ...position, ...overlapOf(contents, position.contents) }))
      .filter(({ overlap_pct }) => overlap_pct?.gt(0))
      .sort((a, b) => b.overlap_pct.cmp(a.overlap_pct)),
  };
}
