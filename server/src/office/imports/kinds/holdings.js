import { byWeight, isCompleteList, isOverweight, TOP_HOLDINGS, totalWeight } from '#core/catalogue/holdings';
import { roundTo, sumOf } from '#core/money';
import { unreadableFile } from '#platform/tables';
import { groupBy } from '#core/groupBy';
import { eachRow, PROVENANCE_COLUMNS, provenanceReader, SAYS_PERCENT, subjectOf, symbolIn } from './cells.js';
import { holdingIn } from './holdingRow.js';

const WEIGHT_PLACES = 6;
// A company has one or two classes of share. More lines under one bare name are its bonds or contracts.
const MOST_SHARE_CLASSES = 2;
const FEWEST_ROWS_A_DATE = 3;
const NO_SECTOR = /^(?:other|unassigned|unclassified)?$/i;
const FUND_NAME = /\b(?:ETF|fund|iShares)\b/i;

/** Vanguard writes "<0.01%" for thousands of holdings that together are several percent, but gives their values. */
function withAllWeights(holdings) {
  const known = holdings.filter(holding => holding.weight_pct !== null && holding.value !== null);
  const largest = known.sort(byWeight).slice(0, TOP_HOLDINGS);
  const perUnit = sumOf(largest, 'value').gt(0) ? totalWeight(largest).div(sumOf(largest, 'value')) : undefined;
  return holdings.map(({ value, ...holding }) => {
    const weight = roundTo(holding.weight_pct ?? perUnit?.times(value ?? 0) ?? 0, WEIGHT_PLACES);
    if (holding.weight_pct === null && weight.abs().gt(100)) {
      throw unreadableFile(`${holding.name} has no exact weight, and a market value above the whole fund's.`);
    }
    return { ...holding, weight_pct: weight.toFixed() };
  });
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

function checkArePercentages(lists, { rows }) {
  const saysPercent = rows.some(row => SAYS_PERCENT.test(`${row.heading('weight')} ${row.text('weight')}`));
  if (!saysPercent && lists.every(({ value }) => totalWeight(value).lt('1.02'))) {
    throw unreadableFile('The weights add up to 1 or less, so they look like fractions. Format them as percentages.');
  }
}

/** A column called "Effective date" or "Date" may say when each bond was issued, not when the list was made. */
function datesTheList(table) {
  const heading = table.rows[0]?.heading('as_of');
  if (/^as/i.test(heading)) return true;
  if (table.has('maturity') && /effective/i.test(heading)) return false;
  const dates = new Set(
    table.sections
      .flatMap(({ header, rows }) => rows.map(({ cells }) => cells[header.positions.as_of]))
      .filter(Boolean),
  );
  return dates.size === 1 || table.has('fund') || table.rows.length >= dates.size * FEWEST_ROWS_A_DATE;
}

const listOf = rows => finishList(rows.map(({ holding }) => holding));

/** A fund of funds comes twice: the funds that it holds, then a section that looks through them. Gives the first's rows. */
function rowsLookedThrough(rows) {
  const sections = [...groupBy(rows, ({ section }) => section).values()];
  const whole = sections.length > 1 ? sections.filter(section => isCompleteList(listOf(section))) : [];
  if (whole.length < 2) return [];
  const [outer, inner] = whole;
  const isOneSheet = outer[0].section.sheet === inner[0].section.sheet;
  if (whole.length === 2 && isOneSheet && FUND_NAME.test(listOf(outer)[0].name)) return outer;
  if (groupBy(whole, ([first]) => first.provenance.as_of).size === whole.length) return [];
  throw unreadableFile(
    `The file has ${whole.length} lists that each add up to 100%. Give each fund a file of its own.`,
  );
}

function notesOn(lists, subject) {
  const [{ value }] = lists;
  const hasOlderLists = groupBy(lists, ({ symbol }) => symbol).size < lists.length;
  const isPartial = subject && !hasOlderLists && !isCompleteList(value);
  const consequence = isOverweight(value)
    ? 'they give no sectors, count or overlap'
    : 'they count as the largest holdings only';
  return [
    hasOlderLists && 'A fund has lists of several dates here. Only its latest is kept.',
    isPartial && `The ${value.length} weights add up to ${roundTo(totalWeight(value), 2)}%, so ${consequence}.`,
  ].filter(Boolean);
}

function read(table, file) {
  const subject = table.has('fund') ? undefined : subjectOf(table, file);
  const origin = { source: subject && 'Issuer’s holdings file', hasRowDates: datesTheList(table) };
  const provenanceIn = new Map(
    table.sections.map(section => [
      section,
      provenanceReader({ titles: [...section.titles, ...table.titles] }, file, origin),
    ]),
  );
  const rows = [];
  const left_out = [];
  const skipped = eachRow(table, (row, section) => {
    const symbol = subject ?? symbolIn(row, 'fund', file.market);
    const holding = holdingIn(row, symbol);
    rows.push({ line: row.line, symbol, section, holding, provenance: provenanceIn.get(section)(row) });
    if ((holding.kind ?? 'share') === 'share' && !holding.sector && !NO_SECTOR.test(row.text('sector') ?? '')) {
      left_out.push({ line: row.line, reason: row.problem('sector', 'is not a sector that Brolga knows').reason });
    }
  });
  if (rows.length === 0) return { entries: [], skipped };

  const outer = new Set(subject ? rowsLookedThrough(rows) : []);
  for (const { line } of outer) skipped.push({ line, reason: 'the next section gives what these funds hold' });
  const groups = groupBy(
    rows.filter(row => !outer.has(row)),
    ({ symbol, provenance }) => `${symbol} ${provenance.as_of}`,
  );
  const lists = [...groups.values()].map(group => ({
    ...group[0],
    lines: group.map(({ line }) => line),
    value: listOf(group),
  }));
  checkArePercentages(lists, table);

  const entries = lists.map(({ symbol, provenance, lines, value }) => ({
    symbol,
    lines,
    facts: { [isCompleteList(value) ? 'complete' : 'largest']: { value, ...provenance } },
  }));
  return { entries, skipped, left_out, subject, notes: notesOn(lists, subject) };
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
  exchange: ['Exchange'],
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
