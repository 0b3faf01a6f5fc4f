import { dec } from '#core/money';
import { yearAt } from '#core/tax/years';
import { cashSumPages, heldInBooks, unitSumPages } from '../sql.js';

const NOTHING_YET = { now: new Date(0), held: { units: [] }, units: [], lastEntry: '0', cash: [] };

/** Joins the rows of a financial year that are alike in `keys`, adding up their `lines` and their `figure`. */
function merged(rows, keys, figure) {
  const sums = new Map();
  for (const { reached, ...row } of rows) {
    const key = [yearAt(row.at), ...keys.map(name => row[name])].join(' ');
    const before = sums.get(key);
    if (before) {
      row[figure] = dec(row[figure]).plus(before[figure]).toFixed();
      row.lines += before.lines;
    }
    sums.set(key, row);
  }
  return [...sums.values()];
}

async function allRows(pages) {
  const rows = [];
  for await (const page of pages) rows.push(...page);
  return rows;
}

/** The books write a holding's position whenever they add, correct or remove one of its movements. */
async function readChangedUnits(job, held, earlier) {
  const versions = new Map(earlier.held.units.map(({ symbol, version }) => [symbol, version]));
  const changed = new Set(
    held.units.filter(({ symbol, version }) => version !== versions.get(symbol)).map(row => row.symbol),
  );
  const standing = earlier.units.filter(row => !changed.has(row.symbol));
  const fresh = changed.size > 0 ? await allRows(unitSumPages(job, standing.length > 0 ? [...changed] : null)) : [];
  return { standing, fresh };
}

/**
 * An account's `units` and `cash` movements up to `job.now`, added up by kind and financial year, and what the books
 * `held`. Each sum is `at` an instant in its year. The result `isWhole` unless it left out something later. A whole one
 * may be `kept` for the next reading, whatever any process books meanwhile: that adds the newer ledger entries, since
 * one account's commit in the order of their ids, and reads the changed holdings again.
 */
export async function readYearSums(job, kept) {
  const earlier = kept?.now <= job.now ? kept : NOTHING_YET;
  const held = await heldInBooks(job);
  const [{ standing, fresh }, entries] = await Promise.all([
    readChangedUnits(job, held, earlier),
    allRows(cashSumPages(job, earlier.lastEntry)),
  ]);
  const isPast = row => row.at < job.now;
  return {
    now: job.now,
    isWhole: fresh.every(isPast) && entries.every(isPast),
    held,
    units: [...standing, ...merged(fresh.filter(isPast), ['symbol', 'kind', 'cause'], 'qty')],
    lastEntry: entries.at(-1)?.reached ?? earlier.lastEntry,
    cash: merged([...earlier.cash, ...entries.filter(isPast)], ['currency', 'contra', 'kind'], 'amount'),
  };
}
