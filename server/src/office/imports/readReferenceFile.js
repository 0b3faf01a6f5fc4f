import { checkTableSize, findTable, readSheets, unreadableFile, unusedHeadings } from '#platform/tables';
import { asxReportFigures, asxReportFunds } from './kinds/asxReport.js';
import { cpi } from './kinds/cpi.js';
import { dividends } from './kinds/dividends.js';
import { issuerHoldings, ownHoldings } from './kinds/holdings.js';
import { companyListings, listings, screenerListings } from './kinds/listings.js';
import { exchangeRates, prices } from './kinds/prices.js';
import { plainResearch, research, researchAlongside } from './kinds/research.js';
import { taxComponents } from './kinds/taxComponents.js';
import { tradingTerms } from './kinds/tradingTerms.js';
import { isJson, readVanguardComponents } from './kinds/vanguardComponents.js';
import { unstackTickers } from './kinds/yfinance.js';

// A file is the first kind whose columns it has. Some layouts carry research or trading terms on the same rows.
const KINDS = [
  [exchangeRates],
  [cpi],
  [taxComponents],
  [asxReportFunds, asxReportFigures],
  [ownHoldings, researchAlongside],
  [issuerHoldings],
  [listings, research, tradingTerms],
  [screenerListings, research],
  [dividends],
  [plainResearch, tradingTerms],
  [tradingTerms, research],
  [prices],
  [companyListings, research],
  [research],
];

const NO_KNOWN_HEADER =
  'No header row was recognised. A listing needs the columns symbol, name and class; research needs symbol and a ' +
  'figure such as expense_ratio_pct; holdings need a name and a weight; prices need date and close; ' +
  'dividends need ex_date and amount; trading terms need symbol and a term such as qty_step or fractional; ' +
  'tax components need ex_date and cost_base_change; the CPI needs quarter_end and cpi.';

function checkHasEntries({ entries, skipped: [first] }) {
  if (entries.length > 0) return;
  throw unreadableFile(
    first ? `No row could be read. Line ${first.line}: ${first.reason}.` : 'The file has a header and no rows.',
  );
}

function unreadSheets(sheets, tables) {
  const read = new Set(tables.flatMap(({ sections }) => sections.map(({ sheet }) => sheet)));
  return sheets.filter(sheet => !read.has(sheet)).map(({ name }) => name);
}

/**
 * Reads one file without touching the database. Gives its parts, each `{ kind, subject, entries, skipped, left_out,
 * notes }`, where an entry is `{ symbol, lines, facts }`. The last also has the file's `unused_columns` and `unused_sheets`.
 */
export async function readReferenceFile({ name, bytes, saved_at }, options) {
  const file = { ...options, saved_at, stem: name.replace(/\.(?:csv|tsv|txt|xlsx|json)$/i, '') };
  if (isJson(bytes)) {
    checkTableSize(bytes.byteLength);
    const part = readVanguardComponents(bytes, file);
    checkHasEntries(part);
    return [part];
  }
  const sheets = (await readSheets(bytes)).map(unstackTickers);
  const tableOf = kind => findTable(sheets, { ...kind, dateOrder: options.date_order });

  for (const kinds of KINDS) {
    const first = tableOf(kinds[0]);
    if (!first) continue;
    const found = [first, ...kinds.slice(1).map(tableOf)];
    const tables = found.filter(Boolean);
    const parts = kinds.flatMap((kind, at) => (found[at] ? { kind: kind.name, ...kind.read(found[at], file) } : []));
    checkHasEntries(parts[0]);
    Object.assign(parts.at(-1), {
      unused_columns: unusedHeadings(tables),
      unused_sheets: unreadSheets(sheets, tables),
    });
    return parts;
  }
  throw unreadableFile(NO_KNOWN_HEADER);
}
