import { choiceFor, spendsIncome } from '#core/plans/reinvestment';
import { windowAt } from '#core/plans/schedule';
import { marketsOf } from '#core/plans/terms';
import { keptNotice } from './notices.js';

// A "use" says what becomes of one payment. Like carry, one that is waiting is a note and holds no cash.

export const REINVEST_JOB = 'reinvest_income';
export const NOT_DUE = { check_at: null, gives_up_at: null };

/** Rows to load in order to `followChoice` or `keepAsCash`. */
export const choiceRows = accountId => [
  { from: 'reinvestments', by: { account_id: accountId } },
  { from: 'plans', by: { account_id: accountId } },
];

const ofAccount = (book, table) => book.find(table, { account_id: book.accountId });
export const reinvestmentFor = (book, use) =>
  ofAccount(book, 'reinvestments').find(row => row.id === use.reinvestment_id);
export const choiceOf = (book, symbol) => choiceFor(ofAccount(book, 'reinvestments'), symbol);

/** A holding's row, or for a null `symbol` the account's, which is made when first needed. */
export const reinvestmentOf = (book, symbol) =>
  ofAccount(book, 'reinvestments').find(row => row.symbol === symbol) ??
  book.insert('reinvestments', {
    account_id: book.accountId,
    user_id: book.account.user_id,
    symbol,
    legs: symbol ? [{ symbol, pct: '100' }] : [],
  });

/** The payment is read too, since its reversal reaches the use a moment later. */
export const useRows = use => [
  { from: 'income_uses', by: { income_id: use.income_id } },
  { from: 'income', by: { id: use.income_id } },
];

/** The use as it stands, if it can still be invested. Needs `useRows`. */
export function stillWaiting(book, seen) {
  const use = book.get('income_uses', seen);
  if (use.state !== 'waiting') return undefined;
  if (!book.get('income', { id: use.income_id }).reversed_at) return use;
  book.update('income_uses', use, { ...NOT_DUE, state: 'kept' });
}

export function keepAsCash(ctx, book, use, reason) {
  const kept = book.update('income_uses', use, { ...NOT_DUE, state: 'kept', reason });
  const notice = keptNotice(reinvestmentFor(book, use).symbol, kept);
  if (notice) ctx.notifications.write(book, notice);
  return kept;
}

export const markUsed = (book, use, run) =>
  book.update('income_uses', use, { ...NOT_DUE, state: 'used', reason: null, run_id: run.id });

/** Sends a waiting payment where its holding's choice says, and gives it as it then stands. */
export function followChoice(ctx, book, use) {
  const { symbol, legs } = reinvestmentFor(book, use);
  const { mode, plan_id: planId } = choiceOf(book, symbol);
  const isStopped = id => id && !ofAccount(book, 'plans').find(plan => plan.id === id).check_at;
  if (!spendsIncome({ mode }))
    return keepAsCash(ctx, book, use, isStopped(use.plan_id) ? 'plan_stopped' : 'by_request');

  const timing = planId
    ? { ...NOT_DUE, reason: null }
    : { check_at: windowAt(marketsOf(legs), book.now, ctx.controls.calendar()).startsAt };
  const sent = book.update('income_uses', use, { mode, plan_id: planId, ...timing });
  return isStopped(planId) ? keepAsCash(ctx, book, sent, 'plan_stopped') : sent;
}
