import { firstMatch } from '#core/catalogue/firstMatch';
import { byWeight, isCompleteList, kindOfLabel, kindOfName, TOP_HOLDINGS, totalWeight } from '#core/catalogue/holdings';
import { sectorOf } from '#core/catalogue/sectors';
import { marketOf } from '#core/instruments/symbols';
import { roundTo, sumOf } from '#core/money';
import { RowProblem, unreadableFile } from '../table/index.js';
import {
  eachRow,
  numberWithin,
  PROVENANCE_COLUMNS,
  provenanceReader,
  shortText,
  subjectOf,
  symbolIn,
  toSymbol,
} from './cells.js';

const WEIGHT_PLACES = 6;
const MOST_WEIGHT = 100_000;
// A company has one or two classes of share. More lines under one bare name are its bonds or contracts.
const MOST_SHARE_CLASSES = 2;
const MARKETS_BY_PLACE = [
  ['US', /^(?:U[SNWQFAPR]|U\.?S\.?A?\.?|USD|United States)$/i],
  ['ASX', /^(?:A[TU]|AUS|AUD|Australia)$/i],
];

/** "BHP AT" and "BHP AU" are BHP.AX and "MSFT UW" is MSFT, but "BA/ LN" is not Boeing. */
function identityIn(row, fund) {
  const ids = ['isin', 'sedol', 'cusip'].map(column => shortText(row, column)?.replace(/^0+/, '')).filter(Boolean);
  if (row.text('own_symbol')) return { symbol: toSymbol(row.text('own_symbol')), ids };
  const [, ticker, exchange] = shortText(row, 'ticker')?.match(/^(.+?)(?:[ -]([A-Z]{2})(?: Equity)?)?$/) ?? [];
  if (!ticker) return { ids };
  // AT is the ASX to Bloomberg, and Austria as a country.
  const place = exchange ?? row.text('country')?.replace(/^AT$/, 'Austria') ?? row.text('currency') ?? marketOf(fund);
  const market = ticker.endsWith('.AX') ? 'ASX' : firstMatch(MARKETS_BY_PLACE, place);
  return market ? { symbol: toSymbol(ticker, market), ids } : { ids: [...ids, `${ticker} ${place}`] };
}

function holdingIn(row, fund) {
  const name = shortText(row, 'name') ?? shortText(row, 'ticker') ?? shortText(row, 'own_symbol');
  const isTiny = row.text('weight').startsWith('<');
  const sector = sectorOf(row.text('sector')) ?? undefined;
  const { symbol, ids } = identityIn(row, fund);
  const statedKind = kindOfLabel(row.text('kind')) ?? (row.text('maturity') && 'bond');
  const kind = statedKind ?? (name ? (!sector && kindOfName(name)) || (symbol && 'share') : 'unnamed');
  const isShare = !kind || kind === 'share';
  return {
    name: name ?? 'Not named',
    weight_pct: isTiny ? null : numberWithin(row, 'weight', -MOST_WEIGHT, MOST_WEIGHT),
    value: row.number('value'),
    kind,
    ...(isShare && { symbol, sector }),
    ...(ids.length > 0 && { ids: ids.map(id => `#${id}`) }),
  };
}

/** Vanguard writes "<0.01%" for thousands of holdings that together are several percent, but gives their values. */
function withAllWeights(holdings) {
  const known = holdings.filter(holding => holding.weight_pct !== null && holding.value !== null);
  const largest = known.sort(byWeight).slice(0, TOP_HOLDINGS);
  const perUnit = sumOf(largest, 'value').gt(0) ? totalWeight(largest).div(sumOf(largest, 'value')) : undefined;
  return holdings.map(({ value, ...holding }) => ({
    ...holding,
    weight_pct: roundTo(holding.weight_pct ?? perUnit?.times(value ?? 0) ?? 0, WEIGHT_PLACES).toFixed(),
  }));
}

function finishList(read) {
  const lines = new Map();
  for (const { name } of read) lines.set(name, (lines.get(name) ?? 0) + 1);
  return withAllWeights(read)
    .map(holding =>
      !holding.kind && lines.get(holding.name) > MOST_SHARE_CLASSES ? { ...holding, kind: 'unnamed' } : holding,
    )
    .sort((a, b) => byWeight(a, b) || a.name.localeCompare(b.name, 'en'));
}

function checkArePercentages(holdings, table) {
  const [row] = table.rows;
  const saysPercent = /%|pct|percent/i.test(`${row.heading('weight')} ${row.text('weight')}`);
  if (!saysPercent && totalWeight(holdings).minus(1).abs().lt('0.02')) {
    throw unreadableFile('The weights add up to 1, so they look like fractions. Format them as percentages.');
  }
}

async function read(table, file) {
  const subject = table.has('fund') ? undefined : subjectOf(table, file);
  const provenanceOf = provenanceReader(table, file, { source: subject && 'Issuer’s holdings file' });
  const lists = new Map();
  const skipped = await eachRow(table, row => {
    if (row.text('weight') === null) {
      if (row.text('name') === null) return;
      throw new RowProblem(row.line, 'no weight');
    }
    const symbol = subject ?? symbolIn(row, 'fund', file.market);
    const holding = holdingIn(row, symbol);
    const provenance = provenanceOf(row);
    const key = `${symbol} ${provenance.as_of}`;
    if (!lists.has(key)) lists.set(key, { symbol, provenance, lines: [], holdings: [] });
    lists.get(key).lines.push(row.line);
    lists.get(key).holdings.push(holding);
  });

  const entries = [...lists.values()].map(({ symbol, provenance, lines, holdings }) => {
    const value = finishList(holdings);
    if (subject) checkArePercentages(value, table);
    return { symbol, lines, facts: { [isCompleteList(value) ? 'complete' : 'largest']: { value, ...provenance } } };
  });
  return { entries, skipped, subject };
}

const COLUMNS = {
  ...PROVENANCE_COLUMNS,
  weight: [
    'weight_pct',
    'Weighting',
    '% of funds',
    '% of fund',
    '% of net assets',
    '% net assets',
    'Portfolio weight',
    'Percent of assets',
    'Holding percent',
  ],
  own_symbol: ['holding_symbol'],
  kind: ['Asset class', 'Security type'],
  sector: ['sector', 'Sector classification', 'GICS sector', 'Sub-industry', 'Industry'],
  country: ['country', 'Country code', 'Trade country name', 'Location'],
  currency: ['Local currency', 'Market currency', 'Currency'],
  value: ['Market value', 'Market value (AUD)', 'Market value (USD)'],
  maturity: ['Maturity', 'Maturity date'],
  isin: ['ISIN'],
  sedol: ['SEDOL'],
  cusip: ['CUSIP'],
};

/** Brolga's own layout, in which `symbol` is the fund. */
export const ownHoldings = {
  name: 'holdings',
  columns: { ...COLUMNS, fund: ['symbol'], name: ['holding_name'], ticker: ['holding_ticker'] },
  required: ['fund', 'weight', ['name', 'own_symbol', 'ticker']],
  read,
};

/** An issuer's export, in which a symbol is a holding's. */
export const issuerHoldings = {
  name: 'holdings',
  columns: {
    ...COLUMNS,
    fund: ['Fund ticker', 'Fund symbol', 'ETF ticker', 'Fund'],
    name: [
      'Holding name',
      'Name',
      'Holdings',
      'Holding',
      'Security name',
      'Security',
      'Company name',
      'Company',
      'Security description',
      'Description',
    ],
    ticker: ['Holding ticker', 'Ticker', 'Symbol', 'ASX code', 'Security code', 'Code'],
  },
  required: ['weight', ['name', 'ticker']],
  read,
};
