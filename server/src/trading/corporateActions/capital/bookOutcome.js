import { ENDING_KINDS, outcomeOf } from '#core/corporateActions/outcomes';
import { formatQty } from '#core/format';
import { sum, sumOf } from '#core/money';
import { historyRows, holdingBefore, insertMovement, joinSplits, removeMovement, restate } from '#money/books';
import { venueFor } from '#trading/orders';
import { notePastTrade } from '../changedTrades.js';
import { recordShortfall } from '../recordShortfall.js';
import { readSplitsSince, restateFractions } from '../splitFractions.js';
import { describeAction, describeReceipt } from './wording.js';

/** What it takes to book an action, whose holdings may since have taken the names `symbol_now` and `into_now`. */
export async function factsOf(ctx, { symbol_now: symbol, into_now: intoNow, ...action }) {
  const { terms } = action;
  const cutOff = new Date(terms.entitled_before ?? terms.effective_at);
  const into = terms.into && ctx.instruments.get(intoNow ?? terms.into);
  const splits = into ? await readSplitsSince(ctx, into.symbol, cutOff) : [];
  return { action, cutOff, instrument: ctx.instruments.get(symbol ?? action.symbol), into, splits };
}

const symbolsOf = ({ instrument, into }) => [instrument.symbol, ...(into ? [into.symbol] : [])];

export const outcomeRows = (ctx, accountId, facts) => [
  { from: 'corporate_actions', by: { id: facts.action.id } },
  ...symbolsOf(facts).flatMap(symbol => [
    ...historyRows(accountId, symbol),
    ...ctx.hooks.setAsideRows(accountId, symbol).flat(),
  ]),
];

const movementsOf = (book, symbol, values) => book.find('movements', { account_id: book.accountId, symbol, ...values });

export const cashOf = movements =>
  sum(movements.map(({ cause, amount, terms }) => (cause === 'cash_in_lieu' ? amount : (terms?.cash ?? 0))));

const receiptOf = (movements, { into }) => ({
  units: sumOf(
    movements.filter(({ symbol }) => symbol === into?.symbol),
    'qty',
  ),
  cash: cashOf(movements),
});

/** Units cannot be given up before they arrived. */
function timeOf(book, { action, instrument, cutOff }) {
  if (!ENDING_KINDS.includes(action.kind)) return cutOff;
  const moved = movementsOf(book, instrument.symbol).filter(movement => Number(movement.qty) !== 0);
  return new Date(moved.reduce((latest, { at }) => Math.max(latest, new Date(at).getTime() + 1), cutOff));
}

function wantedMovements(book, facts, at) {
  const { action, instrument } = facts;
  if (book.get('corporate_actions', action).reversal_reason) return [];
  const paidAt = action.kind === 'capital_return' ? new Date(action.due_at) : at;
  return outcomeOf(action, holdingBefore(book, instrument.symbol, at), { ...facts, at, paidAt }).movements;
}

/**
 * Brings an account's part in a capital action into line with its history: it is booked afresh, or not at all once it
 * is reversed, and the ledger takes the difference. Needs `outcomeRows`. Gives what had been received and what has
 * now, in words, or null if the account has no part in it.
 */
export function bookOutcome(ctx, book, facts, prefix = '') {
  const { action, instrument, into, splits } = facts;
  const booked = symbolsOf(facts).flatMap(symbol => movementsOf(book, symbol, { ref_id: action.id }));
  for (const movement of booked) removeMovement(book, movement);
  const at = timeOf(book, facts);
  const wanted = wantedMovements(book, facts, at);
  if (booked.length + wanted.length === 0) return null;

  const [before, after] = [receiptOf(booked, facts), receiptOf(wanted, facts)];
  const description = prefix + describeAction(action).title;
  const entry = { kind: action.kind, refId: action.id, contra: venueFor(book.account, instrument), effectiveAt: at };
  for (const movement of wanted) insertMovement(book, { ...movement, ref_id: action.id });
  restate(book, instrument.symbol, { ...entry, description });
  if (into) {
    restate(book, into.symbol, { ...entry, description: `${description}: ${formatQty(after.units)} ${into.symbol}` });
    joinSplits(book, splits, { symbol: into.symbol, contra: entry.contra, description: `${into.symbol} split since` });
    restateFractions(ctx, book, into.symbol, splits);
    notePastTrade(book, into.symbol, at);
  }
  book.post({
    ...{ ...entry, description, currency: instrument.currency, amount: after.cash.minus(before.cash) },
    contra: book.account.type === 'paper' ? 'paper' : 'issuers',
    effectiveAt: action.kind === 'capital_return' ? action.due_at : at,
  });
  if (after.cash.lt(before.cash) || after.units.lt(before.units)) recordShortfall(ctx, book, action, into?.symbol);
  return { before: describeReceipt(before, facts), after: describeReceipt(after, facts) };
}
