import { holdsCompanies } from './classify.js';
import { identifiable } from './holdings.js';
import { layersWithin, scaled } from './layers.js';

// "Contents" say what owning an instrument amounts to: `{ holdings, rests, is_partial, sectors, countries }`, in percent.
// A "rest" is the part of a fund whose holdings are not known. It is the same thing wherever that fund is held.

const WHOLE = '100';
const UNKNOWN = { holdings: [], rests: [], is_partial: true, sectors: [], countries: [], lists: [] };
export const SECTOR_OF_CLASS = { bonds: 'Bonds', cash: 'Cash funds', commodities: 'Commodities', crypto: 'Crypto' };
const NO_COUNTRY = 'Commodities and crypto';
const COUNTRY_OF_MARKET = { ASX: 'Australia', US: 'United States' };
const COUNTRY_OF_REGION = {
  australia: 'Australia',
  us: 'United States',
  china: 'China',
  japan: 'Japan',
  india: 'India',
};
const FROM_ABROAD = /\b(?:ADR|ADS|depositary|plc|limited|ltd|N\.V|S\.A|AG|SE)\b/i;

const wholly = name => (name ? [{ name, weight_pct: WHOLE }] : []);

export function contentsOfInstrument({ symbol, name, class: kind, market, sector, country }) {
  if (kind === 'crypto')
    return { ...UNKNOWN, is_partial: false, sectors: wholly('Crypto'), countries: wholly(NO_COUNTRY) };
  if (kind !== 'share') return UNKNOWN;
  const listedAtHome = market === 'ASX' || !FROM_ABROAD.test(name);
  return {
    ...UNKNOWN,
    holdings: identifiable([{ symbol, name, kind, weight_pct: WHOLE }]),
    is_partial: false,
    sectors: wholly(sector),
    countries: wholly(country ?? (listedAtHome && COUNTRY_OF_MARKET[market])),
  };
}

/** A split that the fund, or else another on its index, has published. */
function published({ fund, twins, lists_funds, source: list }, field) {
  // Added up from a list of funds, it would call them all "Financials".
  const isOfTheList = fund.sources[field]?.source === list?.source && fund.sources[field]?.as_of === list?.as_of;
  const from = [...(lists_funds && isOfTheList ? [] : [fund]), ...twins].find(each => each[field]);
  return (
    from && { parts: from[field], source: { ...from.sources[field], stand_in: from === fund ? null : from.symbol } }
  );
}

const impliedBy = (fund, field, name) => name && { parts: wholly(name), source: fund.sources[field] };

function statedSectors(layer) {
  const { fund } = layer;
  if (holdsCompanies(fund.asset_class)) return published(layer, 'top_sectors');
  return impliedBy(fund, 'asset_class', SECTOR_OF_CLASS[fund.asset_class]);
}

function statedCountries(layer) {
  const { fund } = layer;
  if (['commodities', 'crypto'].includes(fund.asset_class)) return impliedBy(fund, 'asset_class', NO_COUNTRY);
  return published(layer, 'countries') ?? impliedBy(fund, 'region', COUNTRY_OF_REGION[fund.region]);
}

/** What is stated of a whole fund covers the funds inside it. Without that, its holdings and those funds are added up. */
function splitOf(symbol, layers, stated, field) {
  const statedOf = layer => (layer.fund.leveraged ? { parts: [] } : stated(layer));
  const listed = ({ direct }) =>
    direct.filter(holding => holding[field]).map(holding => ({ name: holding[field], weight_pct: holding.weight_pct }));
  const parts = layersWithin(symbol, layers, layer => !statedOf(layer)).flatMap(layer =>
    scaled(statedOf(layer)?.parts ?? listed(layer), layer.share),
  );
  const outer = layers.get(symbol);
  return { parts, source: (parts.length > 0 && (statedOf(outer) ?? outer).source) || null };
}

function restsOf({ fund, inner, is_partial, unknown_pct }, layers) {
  const own = { name: fund.name, symbol: fund.symbol, key: fund.symbol, weight_pct: unknown_pct };
  return [...(is_partial && unknown_pct.gt(0) ? [own] : []), ...inner.filter(part => !layers.has(part.symbol))].map(
    ({ key, ...part }) => ({ ...part, is_rest: true, keys: [`fund ${key}`] }),
  );
}

/** A fund with the funds inside it opened up. `layers` maps each of their symbols to its layer. */
export function contentsOfFund(symbol, layers) {
  const within = layersWithin(symbol, layers);
  const rests = within.flatMap(layer => scaled(restsOf(layer, layers), layer.share));
  const sectors = splitOf(symbol, layers, statedSectors, 'sector');
  const countries = splitOf(symbol, layers, statedCountries, 'country');
  return {
    holdings: within.flatMap(layer => scaled(layer.holdings, layer.share)),
    rests,
    is_partial: rests.length > 0 || within.some(layer => layer.is_partial || layer.is_cut),
    sectors: sectors.parts,
    countries: countries.parts,
    sources: { holdings: within[0].source, sectors: sectors.source, countries: countries.source },
    lists: within.filter(layer => layer.source).map(({ fund, source }) => ({ symbol: fund.symbol, ...source })),
  };
}
