import { dec } from '#core/money';
import { yearAt } from '#core/tax/years';
import { cashSumPages, positionVersions, unitSumPages } from '../sql.js';

const NOTHING_YET = { now: new Date(0), versions: {}, units: [], lastEntry: '0', cash: [] };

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
async function readChangedUnits(job, earlier) {
  const versions = await positionVersions(job);
  const isSame = symbol => versions[symbol] === earlier.versions[symbol];
  const standing = earlier.units.filter(row => isSame(row.symbol));
  const changed = Object.keys(versions).filter(symbol => !isSame(symbol));
  const fresh = changed.length > 0 ? await allRows(unitSumPages(job, standing.length > 0 ? changed : null)) : [];
  return { versions, standing, fresh };
}

/**
 * An account's `units` and `cash` movements up to `job.now`, added up by kind and financial year. Each sum is `at` an
 * instant in its year. If the result `isWhole`, a later reading may start from it, whatever any process has booked
 * meanwhile: it adds the newer ledger entries, since one account's commit in order, and reads changed holdings again.
 */
export async function readYearSums(job, kept) {
  const earlier = kept?.now <= job.now ? kept : NOTHING_YET;
  const [{ versions, standing, fresh }, entries] = await Promise.all([
    readChangedUnits(job, earlier),
    allRows(cashSumPages(job, earlier.lastEntry)),
  ]);
  const isPast = row => row.at < job.now;
  return {
    now: job.now,
    isWhole: fresh.every(isPast) && entries.every(isPast),
    versions,
    units: [...standing, ...merged(fresh.filter(isPast), ['symbol', 'kind', 'cause'], 'qty')],
    lastEntry: entries.at(-1)?.reached ?? earlier.lastEntry,
    cash: merged([...earlier.cash, ...entries.filter(isPast)], ['currency', 'contra', 'kind'], 'amount'),
  };
}
