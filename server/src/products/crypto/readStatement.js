import { sum } from '#core/money';
import { readTable, RowProblem, unreadableFile } from '#platform/tables';

export const MAX_STATEMENT_BYTES = 5 * 1024 ** 2;
const MOST_COINS = 2000;
const CODE = /^([A-Z\d]{1,15})(?:[-/]USD)?$/;
const TOTAL_LINE = /^(?:grand |sub-?)?totals?:?$/i;

const LAYOUT = {
  columns: {
    coin: ['Coin', 'Symbol', 'Ticker', 'Asset', 'Currency'],
    qty: ['Quantity', 'Qty', 'Units', 'Balance', 'Total Balance', 'Holding', 'Amount'],
  },
};

/** Reads the provider's holdings as a Map of symbol to quantity. A coin's lines, one a wallet, are added up. */
export async function readStatement(bytes, coins) {
  const symbolsByName = new Map(coins.map(coin => [coin.name.toUpperCase(), coin.symbol]));
  const held = new Map();
  for (const row of (await readTable(bytes, LAYOUT)).rows) {
    if (row.cells.some(cell => TOTAL_LINE.test(cell))) continue;
    if (row.surplus > 0) throw new RowProblem(row.line, 'there are more values than headings');
    const written = row.text('coin')?.toUpperCase() ?? '';
    const symbol = symbolsByName.get(written) ?? (CODE.test(written) && written.replace(CODE, '$1-USD'));
    if (!symbol) throw row.problem('coin', 'is not a coin');
    const qty = row.number('qty');
    if (qty === null) throw row.problem('qty', 'is missing');
    held.set(symbol, sum([qty, held.get(symbol) ?? 0]).toFixed());
  }
  if (held.size === 0) throw unreadableFile('The statement lists no coins.');
  if (held.size > MOST_COINS) throw unreadableFile(`The statement lists more than ${MOST_COINS} coins.`);
  return held;
}
