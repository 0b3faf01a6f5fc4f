import { dec, max, roundTo, sumOf, toCents, ZERO } from '../money.js';
import { holdsCompanies } from './classify.js';
import { byWeight, groupSame, identifiable, labelOf, totalWeight } from './holdings.js';
import { asShare, overlapOf } from './overlap.js';

// "Contents" say what owning an instrument amounts to: `{ holdings, is_partial, sectors }`, in percent.

const WHOLE = '100';
const UNKNOWN = { holdings: [], is_partial: true, sectors: [] };
const SECTOR_OF_CLASS = { bonds: 'Bonds', cash: 'Cash funds', commodities: 'Commodities', crypto: 'Crypto' };

const wholly = name => (name ? [{ name, weight_pct: WHOLE }] : []);

export function contentsOfInstrument({ symbol, name, class: kind, sector }) {
  if (kind === 'crypto') return { holdings: [], is_partial: false, sectors: wholly('Crypto') };
  if (kind !== 'share') return UNKNOWN;
  return {
    holdings: identifiable([{ symbol, name, kind, weight_pct: WHOLE }]),
    is_partial: false,
    sectors: wholly(sector),
  };
}

export function contentsOfFund(fund, { complete, largest }) {
  // A geared fund's exposure comes from derivatives, so its holdings would mislead.
  if (fund.leveraged) return UNKNOWN;
  const listed = (complete ?? largest)?.value ?? [];
  const holdings = identifiable(listed, fund.asset_class);
  const unmatched = totalWeight(listed.filter(holding => holding.kind !== 'cash')).minus(totalWeight(holdings));
  return {
    holdings,
    is_partial: !complete || unmatched.gt(1),
    sectors: holdsCompanies(fund.asset_class) ? (fund.top_sectors ?? []) : wholly(SECTOR_OF_CLASS[fund.asset_class]),
  };
}

const byValue = (a, b) => b.value.cmp(a.value);

/** Gives each part its share of a value. Weights that pass 100 are trimmed to fit, but none is ever stretched. */
function valued(parts, value) {
  const held = parts.filter(part => dec(part.weight_pct).gt(0));
  const perPercent = dec(value).div(max(totalWeight(held), WHOLE));
  return held.map(part => ({ ...part, value: perPercent.times(part.weight_pct) }));
}

const sectorsIn = ({ value, contents }) => valued(contents.sectors, value);
const holdingsIn = ({ symbol, value, contents }) =>
  valued(contents.holdings, value).map(holding => ({ ...holding, through: symbol }));

function sumBy(field, parts) {
  const totals = new Map();
  for (const part of parts) totals.set(part[field], (totals.get(part[field]) ?? ZERO).plus(part.value));
  return [...totals].map(([key, value]) => ({ [field]: key, value })).sort(byValue);
}

/**
 * What positions, each `{ symbol, value, contents }` in one currency, hold underneath. Sectors and their unknown part
 * add up to the total to the cent, as do the companies with the three parts that follow them.
 */
export function lookThrough(positions, { companyLimit }) {
  const total = sumOf(positions, 'value');

  /** Rounds running totals rather than each part, so that no cent is lost. The last part takes what is left. */
  function shareOut(parts) {
    let running = ZERO;
    return [...parts, { value: max(total.minus(sumOf(parts, 'value')), 0) }].map(part => {
      const before = toCents(running);
      running = running.plus(part.value);
      const value = toCents(running).minus(before);
      return { ...part, value, weight_pct: total.gt(0) ? roundTo(value.times(100).div(total), 2) : ZERO };
    });
  }

  const companies = groupSame(positions.flatMap(holdingsIn).filter(holding => holding.is_company))
    .map(group => ({
      ...labelOf(group),
      value: sumOf(group, 'value'),
      held_through: sumBy('through', group).map(({ through }) => through),
    }))
    .sort(byValue);
  const sectorParts = sumBy('name', positions.flatMap(sectorsIn));
  const hasNoCompanies = ({ contents }) =>
    Object.values(SECTOR_OF_CLASS).includes(contents.sectors[0]?.name) &&
    !contents.holdings.some(holding => holding.is_company);

  const sectors = shareOut(sectorParts);
  const named = shareOut([
    ...companies.slice(0, companyLimit),
    { value: sumOf(companies.slice(companyLimit), 'value') },
    { value: sumOf(positions.filter(hasNoCompanies), 'value') },
  ]);
  const [other_companies, not_companies, unknown_companies] = named.splice(-3);
  return {
    total_value: total,
    sectors: sectors.slice(0, -1),
    unknown_sectors: sectors.at(-1),
    companies: named,
    company_count: companies.length,
    other_companies,
    not_companies,
    unknown_companies,
  };
}

/** How much of a fund is in things that the positions already hold, and its overlap with each of them. */
export function overlapWithPositions(contents, positions) {
  const everything = { holdings: positions.flatMap(position => position.contents.holdings) };
  const is_partial = contents.is_partial || positions.some(position => position.contents.is_partial);
  const shared = overlapOf(contents, everything).shared.map(({ name, symbol, weights_pct }) => ({
    name,
    symbol,
    weight_pct: weights_pct[0],
  }));
  const isKnown = contents.holdings.length > 0 && (everything.holdings.length > 0 || !is_partial);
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
