import { sydneyDate } from '#core/calendar/dates';
import { CAPITAL_KINDS } from '#core/corporateActions/outcomes';
import { FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { dec, sum, ZERO } from '#core/money';
import { describeCash } from '#core/transfers/cashWording';
import { inAud } from '#core/valuation';
import { presentTransaction } from '../transactions.js';
import { createListing, MISSING } from '../write/listing.js';
import { CASH_STATEMENT, TRANSACTIONS, withApprover } from '../write/tables.js';

const UNIT_FLOWS = { Buy: 'bought', Sell: 'sold', 'Transfer in': 'moved_in', 'Transfer out': 'moved_out' };

/** The line of the cash reconciliation on which each of the house's accounts belongs. */
const CASH_FLOWS = Object.entries({
  transfers: ['bank', 'cards'],
  trades: ['us_broker', 'asx_broker', 'crypto_provider'],
  fees: ['crypto_spread', 'brokerage', 'regulators', 'fx_fees'],
  conversions: ['fx_desk'],
  income: ['issuers', 'tax_withheld', 'yield'],
});

const FLOWS_BY_CONTRA = new Map(CASH_FLOWS.flatMap(([flow, contras]) => contras.map(contra => [contra, flow])));

// Issuers pay capital too, which is no income.
const cashFlowOf = ({ contra, kind }) => (!CAPITAL_KINDS.includes(kind) && FLOWS_BY_CONTRA.get(contra)) || 'other';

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

const unitsIn = valuation => new Map(valuation.holdings.map(holding => [holding.current_symbol, holding.qty]));
const cashIn = valuation => new Map(valuation.balances.map(row => [row.currency, row.balance]));

export async function readUnitFlows(job, pages, { opening, closing }) {
  const { broker, provider } = job.subject;
  const listing = createListing(withApprover(TRANSACTIONS, job.subject.account), job);
  const totals = { bought: ZERO, sold: ZERO, moved_in: ZERO, moved_out: ZERO, other: ZERO };
  const reconciliation = createReconciliation(Object.keys(totals), unitsIn(opening));
  let count = 0;

  for await (const rows of pages) {
    const transactions = rows
      .filter(row => row.kind !== 'change_cost')
      .map(row =>
        presentTransaction(Object.assign(row, { through: marketOf(row.symbol) === 'CRYPTO' ? provider : broker })),
      );
    for (const { symbol, type, qty, amount_aud: aud, lines = 1 } of transactions) {
      count += lines;
      const flow = UNIT_FLOWS[type] ?? 'other';
      reconciliation.add(symbol, flow, qty);
      if (job.withCsv) totals[flow] = totals[flow].plus(aud);
    }
    listing.add(transactions);
  }
  return { listing, count, totals: job.withCsv && totals, lines: reconciliation.against(unitsIn(closing)) };
}

/** Today has no closing rate yet, so the live one stands in. */
const liveRateFor = ({ live, now }, { currency, date }) =>
  currency !== 'AUD' && date === sydneyDate(now) ? live?.get(FX_SYMBOL)?.price : null;

export async function readCashFlows(job, pages, { opening, closing }) {
  const listing = createListing(withApprover(CASH_STATEMENT, job.subject.account), job);
  const reconciliation = createReconciliation([...CASH_FLOWS.map(([name]) => name), 'other'], cashIn(opening));
  const balances = cashIn(opening);

  for await (const rows of pages) {
    listing.add(
      rows.map(row => {
        const amount = dec(row.amount);
        reconciliation.add(row.currency, cashFlowOf(row), amount);
        row.balance = balances.get(row.currency).plus(amount);
        balances.set(row.currency, row.balance);
        row.date = sydneyDate(row.at);
        row.description = describeCash(row);
        row.fx_rate ??= liveRateFor(job, row);
        row.amount_aud = inAud(amount, row.currency, row.fx_rate) ?? MISSING;
        return row;
      }),
    );
  }
  return { listing, lines: reconciliation.against(cashIn(closing)) };
}
