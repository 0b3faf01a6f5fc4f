import { issuerHoldings, ownHoldings } from './kinds/holdings.js';
import { companyListings, listings } from './kinds/listings.js';
import { exchangeRates, prices } from './kinds/prices.js';
import { research, researchAlongside } from './kinds/research.js';
import { findTable, readSheets, unreadableFile } from './table/index.js';

// A file is the first kind whose columns it has. Brolga's own layouts may carry research on the same rows.
const KINDS = [
  [exchangeRates],
  [ownHoldings, researchAlongside],
  [issuerHoldings],
  [listings, research],
  [research],
  [prices],
  [companyListings],
];

const NO_KNOWN_HEADER =
  'No header row was recognised. A listing needs the columns symbol, name and class; research needs symbol and a ' +
  'figure such as expense_ratio_pct; holdings need a name and a weight; prices need date and close.';

/**
 * Reads one file without touching the database. Gives its parts, each `{ kind, subject, entries, skipped }`,
 * where an entry is `{ symbol, lines, facts }`.
 */
export async function readReferenceFile({ name, bytes, saved_at }, options) {
  const sheets = await readSheets(bytes);
  const file = { ...options, saved_at, stem: name.replace(/\.(?:csv|tsv|txt|xlsx)$/i, '') };
  const tableOf = kind => kind && findTable(sheets, { ...kind, dateOrder: options.date_order });
  const readAs = async (kind, table) => ({ kind: kind.name, ...(await kind.read(table, file)) });

  for (const [kind, alongside] of KINDS) {
    const table = tableOf(kind);
    if (!table) continue;
    const part = await readAs(kind, table);
    if (part.entries.length === 0) {
      const [first] = part.skipped;
      throw unreadableFile(
        first ? `No row could be read. Line ${first.line}: ${first.reason}.` : 'The file has a header and no rows.',
      );
    }
    const otherTable = tableOf(alongside);
    const other = otherTable && (await readAs(alongside, otherTable));
    return other?.entries.length > 0 ? [part, other] : [part];
  }
  throw unreadableFile(NO_KNOWN_HEADER);
}
