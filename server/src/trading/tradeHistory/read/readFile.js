import { Refusal } from '#core/refusal';
import { dateReadings, findTable, readSheets, RowProblem } from '#platform/tables';
import { BROKER_LAYOUTS } from './brokerLayouts.js';
import { COIN_LAYOUTS } from './coinLayouts.js';
import { asMatched, byHeadings, columnsOf, matchedIn } from './otherLayouts.js';
import { readTrade } from './tradeRow.js';

const LAYOUTS = [...BROKER_LAYOUTS, ...COIN_LAYOUTS, byHeadings];
const TOTAL = /^(?:grand |sub[- ]?)?totals?\b|\btotals?:?$/i;
const SALE = /^(?:sell|sold|sale|disposal)$/i;

const askForColumns = message => new Refusal('unreadable_file', message, { asks: 'columns' });

function findLayout({ layouts, sheets }, dateOrder) {
  for (const layout of layouts) {
    const narrowed = sheets.map(sheet => ({ ...sheet, rows: layout.narrow?.(sheet.rows) ?? sheet.rows }));
    const table = findTable(narrowed, { ...layout, dateOrder: dateOrder ?? layout.dateOrder });
    if (!table) continue;
    if (!layout.name && !table.has('side') && table.rows.some(row => row.cells.some(cell => SALE.test(cell))))
      throw askForColumns('The file has sales, but it is not clear which column says buy or sell.');
    return { layout, table };
  }
  throw askForColumns("The file's headings do not show which columns have the date, code, units and price.");
}

/** A total, title or footnote, which is no trade that has gone missing. */
function isRemark(row) {
  if (Object.values(dateReadings(row.text('date') ?? '')).some(Boolean)) return false;
  const filled = row.cells.filter(Boolean);
  const isCode = /^[A-Z0-9.]{1,8}$/.test(row.text('symbol'));
  return filled.some(cell => TOTAL.test(cell)) || (filled.length <= 2 && !isCode);
}

/** Trades of one day have no other order than the file's. */
function oldestFirst(trades) {
  const steps = trades.slice(1).map(({ date }, at) => Number(date > trades[at].date) - Number(date < trades[at].date));
  return steps.reduce((total, step) => total + step, 0) < 0 ? trades.reverse() : trades;
}

function readRows({ layout, table }) {
  const [trades, skipped] = [[], []];
  for (const section of table.sections) {
    for (const row of section.rows.filter(each => !isRemark(each))) {
      const { line, surplus } = row;
      try {
        if (surplus > 0) throw new RowProblem(line, 'It has more values than the file has headings');
        if (surplus < 0 && row === table.rows.at(-1) && row.cells.length < (table.rows.at(-2)?.cells.length ?? 0))
          throw new RowProblem(line, 'The file ends in the middle of this row');
        const found = layout.read ? layout.read(row, section) : readTrade(row);
        for (const trade of [found].flat()) trades.push({ ...trade, line, market: trade.market ?? layout.market });
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        skipped.push({ line, reason: error.reason });
      }
    }
  }
  return { layout: layout.name, likelyMarket: layout.likelyMarket, trades: oldestFirst(trades), skipped };
}

/**
 * One file's `trades`, under the tickers that it gives them, and its `skipped` rows. A file that cannot be read has a
 * `problem` instead, and `asks` for any option that would settle it.
 */
export async function readFile(bytes, options) {
  let columns = [];
  let matched = options.columns ?? null;
  try {
    const sheets = await readSheets(bytes);
    columns = columnsOf(sheets);
    const candidates = options.columns ? asMatched(sheets, options.columns) : { layouts: LAYOUTS, sheets };
    const found = findLayout(candidates, options.date_order);
    matched ??= matchedIn(found.table, columns);
    return { columns, matched, problem: null, asks: [], ...readRows(found) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { asks = [] } = error.details;
    return { columns, matched, problem: error.message, asks: [asks].flat(), layout: null, trades: [], skipped: [] };
  }
}
