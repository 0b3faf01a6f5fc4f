import { countryName } from '#core/catalogue/countries';
import { firstMatch } from '#core/catalogue/firstMatch';
import { kindOfLabel, kindOfName } from '#core/catalogue/holdings';
import { sectorOf } from '#core/catalogue/sectors';
import { marketOf, toSymbol } from '#core/instruments/symbols';
import { RowProblem } from '#platform/tables';
import { numberWithin, shortText } from './cells.js';

const MOST_WEIGHT = 100_000;
const MARKETS_BY_PLACE = [
  ['US', /^(?:U[SNWQFAPR]|U\.?S\.?A?\.?|USD|United States)$/i],
  ['ASX', /^(?:A[TU]|AUS|AUD|Australia)$/i],
];
const MARKETS_BY_EXCHANGE = [
  ['US', /^(?:New York Stock|NYSE(?! Euronext)|Nasdaq(?! OMX)|Cboe BZX|XNYS|XNAS)/i],
  ['ASX', /^X?ASX\b/i],
];

/** "BHP AT" and "BHP AU" are BHP.AX and "MSFT UW" is MSFT, but "BA/ LN" is not Boeing. */
function identityIn(row, fund) {
  const ids = ['isin', 'sedol', 'cusip']
    .map(column => shortText(row, column)?.replace(/^0+/, ''))
    .filter(id => /\d/.test(id));
  if (row.text('own_symbol')) return { symbol: toSymbol(row.text('own_symbol')), ids };
  const [, ticker, suffix] = shortText(row, 'ticker')?.match(/^(.+?)(?:[ -]([A-Z]{2})(?: Equity)?)?$/) ?? [];
  if (!ticker) return { ids };
  // AT is the ASX to Bloomberg, and Austria as a country.
  const place = suffix ?? row.text('country')?.replace(/^AT$/, 'Austria') ?? row.text('currency') ?? marketOf(fund);
  // A ticker belongs to its exchange, wherever the company is from.
  const exchange = row.text('exchange');
  const isAsxCode = ticker.endsWith('.AX') || (!suffix && /asx/i.test(row.heading('ticker')));
  const listedIn = exchange ? firstMatch(MARKETS_BY_EXCHANGE, exchange) : firstMatch(MARKETS_BY_PLACE, place);
  const market = isAsxCode ? 'ASX' : listedIn;
  if (market === 'ASX' || (market === 'US' && !/^\d/.test(ticker))) return { symbol: toSymbol(ticker, market), ids };
  return { ids: [...ids, `${ticker} ${place}`] };
}

/** One holding. Its weight is null if it has to be worked out from its `value`. */
export function holdingIn(row, fund) {
  const name = shortText(row, 'name') ?? shortText(row, 'ticker') ?? shortText(row, 'own_symbol');
  const isTiny = row.text('weight')?.startsWith('<');
  const weight_pct = isTiny ? null : numberWithin(row, 'weight', -MOST_WEIGHT, MOST_WEIGHT);
  const value = row.number('value');
  if (weight_pct === null && !isTiny && !(name && value)) throw new RowProblem(row.line, 'no weight');

  const sector = sectorOf(row.text('sector')) ?? undefined;
  const { symbol, ids } = identityIn(row, fund);
  const statedKind = kindOfLabel(row.text('kind')) ?? (row.text('maturity') && 'bond');
  const kind = statedKind ?? (name ? (!sector && kindOfName(name)) || (symbol && 'share') : 'unnamed');
  const isShare = !kind || kind === 'share';
  const country = !['cash', 'derivative'].includes(kind) && countryName(row.text('country'));
  return {
    name: name ?? 'Not named',
    weight_pct,
    value,
    kind,
    ...(isShare && { symbol, sector }),
    ...(country && { country }),
    ...(ids.length > 0 && { ids: ids.map(id => `#${id}`) }),
  };
}
