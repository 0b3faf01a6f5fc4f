import { sydneyDate } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { dec, sum, ZERO } from '#core/money';
import { CASH_WORDING, describeCash } from '#core/transfers/cashWording';
import { presentTransaction, selectTransactions } from '../transactions.js';
import { createListing } from '../write/listing.js';
import { CASH_STATEMENT, TRANSACTIONS } from '../write/tables.js';
import { cashPages, pagesByTime } from './pages.js';

const UNIT_FLOWS = { Buy: 'bought', Sell: 'sold' };

/** The line of the cash reconciliation on which each of the house's accounts belongs. */
const CASH_FLOWS = Object.entries({
  transfers: ['bank', 'cards'],
  trades: ['us_broker', 'asx_broker', 'crypto_provider'],
  fees: ['crypto_spread', 'brokerage', 'regulators', 'fx_fees'],
  conversions: ['fx_desk'],
  income: ['issuers', 'tax_withheld', 'yield'],
});
const cashFlowOf = contra => CASH_FLOWS.find(([, contras]) => contras.includes(contra))?.[0] ?? 'other';

/** Follows each asset from its `opening` balance, a Map, through the year's flows. */
function createReconciliation(flowNames, opening) {
  const lines = new Map();
  const lineOf = asset => {
    if (!lines.has(asset)) lines.set(asset, Object.fromEntries(flowNames.map(name => [name, ZERO])));
    return lines.get(asset);
  };
  return {
    add(asset, flow, amount) {
      const line = lineOf(asset);
      line[flow] = line[flow].plus(amount);
    },
    /** `difference` is whatever the flows fail to explain of the `closing` balance. */
    against: closing =>
      [...new Set([...opening.keys(), ...lines.keys(), ...closing.keys()])].sort().map(asset => {
        const [start, end] = [opening, closing].map(balances => dec(balances.get(asset) ?? 0));
        const difference = end.minus(start).minus(sum(Object.values(lineOf(asset))));
        return { asset, opening: start, ...lineOf(asset), closing: end, difference };
      }),
  };
}

// Only the pack lists each line. For the screen the database adds up like lines first.
const UNITS_LISTED = `${selectTransactions('page')} ORDER BY at, symbol, seq`;
const UNITS_SUMMED = `SELECT symbol, kind, cause, count(*)::int AS lines, sum(qty) AS qty, sum(amount_aud) AS amount_aud,
  max(at) AS at, max(at) AS reached FROM page GROUP BY symbol, kind, cause ORDER BY reached`;
const CASH_LISTED = `SELECT id, asset AS currency, contra, amount, ${CASH_WORDING}, ref_id, effective_at AS at, id AS reached
  FROM page ORDER BY id`;
const CASH_SUMMED = `SELECT max(id) AS id, asset AS currency, contra, sum(amount) AS amount, max(effective_at) AS at,
  max(id) AS reached FROM page GROUP BY asset, contra, CASE contra WHEN 'yield' THEN id END ORDER BY reached`;

const unitsIn = valuation => new Map(valuation.holdings.map(holding => [holding.current_symbol, holding.qty]));
const cashIn = valuation => new Map(valuation.balances.map(row => [row.currency, row.balance]));

export async function readUnitFlows(job, { from, until }, { opening, closing }) {
  const { broker, provider } = job.subject;
  const listing = createListing(TRANSACTIONS, job);
  const totals = { bought: ZERO, sold: ZERO, other: ZERO };
  const reconciliation = createReconciliation(Object.keys(totals), unitsIn(opening));
  const reading = job.withCsv ? { select: UNITS_LISTED } : { select: UNITS_SUMMED, isSummed: true };
  let count = 0;

  for await (const rows of pagesByTime(job, { table: 'movements', time: 'at', from, until, ...reading })) {
    const transactions = rows.map(row =>
      presentTransaction({ ...row, through: marketOf(row.symbol) === 'CRYPTO' ? provider : broker }),
    );
    for (const { symbol, type, qty, amount_aud: aud, lines = 1 } of transactions) {
      count += lines;
      const flow = UNIT_FLOWS[type] ?? 'other';
      reconciliation.add(symbol, flow, qty);
      totals[flow] = totals[flow].plus(aud);
    }
    listing.add(transactions);
  }
  return { listing, count, totals, lines: reconciliation.against(unitsIn(closing)) };
}

export async function readCashFlows(job, { from, until }, { opening, closing }) {
  const listing = createListing(CASH_STATEMENT, job);
  const reconciliation = createReconciliation([...CASH_FLOWS.map(([name]) => name), 'other'], cashIn(opening));
  const balances = cashIn(opening);
  const yieldEntryIds = [];
  const reading = job.withCsv ? { select: CASH_LISTED } : { select: CASH_SUMMED, isSummed: true };

  for await (const rows of cashPages(job, { from, until, ...reading })) {
    yieldEntryIds.push(...rows.filter(row => row.contra === 'yield').map(row => row.id));
    listing.add(
      rows.map(row => {
        reconciliation.add(row.currency, cashFlowOf(row.contra), row.amount);
        balances.set(row.currency, balances.get(row.currency).plus(row.amount));
        return {
          ...row,
          description: describeCash(row),
          date: sydneyDate(row.at),
          balance: balances.get(row.currency),
        };
      }),
    );
  }
  return { listing, yieldEntryIds, lines: reconciliation.against(cashIn(closing)) };
}
