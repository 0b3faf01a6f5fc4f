import { formatDate } from '../calendar/dates.js';
import { formatQty } from '../format.js';
import { groupBy } from '../groupBy.js';
import { sumOf } from '../money.js';
import { costAfterAction } from './costAfterAction.js';
import { replayTrades } from './replayTrades.js';

const WORDS = {
  short: (units, when) =>
    `The history does not add up: it is short of ${units} ${when}. An earlier file or a split may be missing.`,
  no_rate: (units, when) => `There is no Reserve Bank rate for ${units} bought ${when}, so the cost is unknown.`,
  own_rate: (units, when) => `There is no Reserve Bank rate for ${units} bought ${when}, so the file's rate is used.`,
  no_cost: (units, when) => `The files give no cost for ${units} acquired ${when}.`,
  moved_in: (units, when) => `${units} came from elsewhere ${when}, with no purchase date or cost.`,
  free: (units, when) => `${units} acquired ${when} cost nothing. For tax, the cost may be that day's value.`,
  split: (_, when) => `Units are adjusted for splitting or consolidating ${when}.`,
  capital_return: (_, when) => `Costs are lowered by capital that was returned ${when}.`,
  demerger: (_, when) => `Part of the cost went to the shares that were demerged ${when}. Add those yourself.`,
};

function warningsOf(symbol, doubts) {
  return Object.entries(WORDS).flatMap(([code, words]) => {
    const alike = doubts.filter(doubt => doubt.kind === code);
    if (alike.length === 0) return [];
    const [from, to] = [alike[0], alike.at(-1)].map(doubt => formatDate(doubt.date));
    const qty = sumOf(alike, 'qty');
    const units = `${formatQty(qty)} ${qty.eq(1) ? 'unit' : 'units'}`;
    return { symbol, code, message: words(units, from === to ? `on ${from}` : `between ${from} and ${to}`) };
  });
}

const unappliedWarning = ({ symbol, kind, date }) => ({
  symbol,
  code: 'corporate_action',
  message: `The ${kind.replaceAll('_', ' ')} of ${formatDate(date)} is not in these units or costs.`,
});

/**
 * The holdings that trades leave at the end of the day `asOf`, and `warnings` of whatever makes one doubtful.
 * `otherActions` are the corporate actions, besides splits, that change units or costs.
 */
export function holdingsFrom(trades, { asOf, method, rates, splits, otherActions }) {
  const [tradesOf, splitsOf, actionsOf] = [trades, splits, otherActions].map(rows =>
    groupBy(
      rows.filter(({ date }) => date <= asOf),
      row => row.symbol,
    ),
  );
  const result = { items: [], moved_out: [], warnings: [] };
  for (const symbol of [...tradesOf.keys()].sort()) {
    const actions = (actionsOf.get(symbol) ?? []).map(action => ({ ...action, costAfter: costAfterAction(action) }));
    const costChanges = actions.filter(action => action.costAfter);
    const played = replayTrades(tradesOf.get(symbol), { splits: splitsOf.get(symbol), costChanges, rates, method });
    const { qty, parcels, last_out: out } = played;
    const isHeld = parcels.length > 0;
    if (isHeld) result.items.push({ symbol, qty, parcels });
    if (out.length > 0) result.moved_out.push({ symbol, qty: sumOf(out, 'qty').toFixed(), parcels: out });

    const doubts = played.doubts.filter(({ kind }) => isHeld || out.length > 0 || kind === 'short');
    const missed = actions.filter(
      ({ date, costAfter }) => !costAfter && parcels.some(parcel => parcel.acquired_on < date),
    );
    result.warnings.push(...warningsOf(symbol, doubts), ...missed.map(unappliedWarning));
  }
  return result;
}
