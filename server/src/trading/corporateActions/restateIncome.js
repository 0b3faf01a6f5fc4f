import { formatQty } from '#core/format';
import { max } from '#core/money';
import { pathTo } from '#core/paths';
import { heldBefore, historyRows } from '#money/books';
import { incomeRows, payIncome, standingIncome, takeBackIncome } from './payIncome.js';
import { changedTrades } from './sql.js';
import { tellHolder } from './tellHolder.js';

const BATCH = 200;

export function notePastTrade(book, symbol, tradedAt) {
  if (book.account.type !== 'paper')
    book.insert('changed_trades', { account_id: book.accountId, symbol, traded_at: tradedAt });
}

function payAfresh(ctx, book, symbol, { action, ...holder }) {
  const { kind, terms, reversal_reason: isReversed } = book.get('corporate_actions', action);
  const qty = max(heldBefore(book, symbol, new Date(terms.entitled_before)), 0);
  const standing = standingIncome(book, action);
  if (isReversed || qty.eq(standing?.qty ?? 0)) return;

  if (standing) {
    const body = `A trade from before the ex-date has changed, so ${formatQty(qty)} units earned it, not ${formatQty(standing.qty)}. The ${takeBackIncome(ctx, book, standing)} that was paid has been taken back.`;
    tellHolder(ctx, book, { kind, title: `${symbol} ${kind} restated`, body });
  }
  payIncome(ctx, book, action, { ...holder, qty });
  if (qty.lt(standing?.qty ?? 0)) {
    const explanation = `A ${symbol} payment on units that were not held has been taken back.`;
    ctx.accounts.recordDebt(book, {
      cause: `a ${kind} was restated`,
      explanation,
      link: pathTo.portfolio({ tab: 'positions' }),
    });
  }
}

async function commandFor(ctx, { id, symbol, account, payments }) {
  const taxStatus = payments.length > 0 && (await ctx.onboarding.taxStatusOf(account));
  const holders = [];
  for (const action of payments)
    holders.push({ action, ...taxStatus, fxRate: await ctx.prices.fxRateAt(action.due_at) });
  const rowsOf = action => [
    { from: 'corporate_actions', by: { id: action.id } },
    ...incomeRows(account.id, action),
    ...historyRows(account.id, symbol),
  ];
  return {
    account,
    load: [{ from: 'changed_trades', by: { id } }, ...payments.flatMap(rowsOf)],
    mayOverdraw: true,
    decide(book) {
      // Since it was read, another process may have dealt with it, or its holding been renamed.
      if (book.get('changed_trades', { id })?.symbol !== symbol) return;
      book.remove('changed_trades', { id });
      for (const holder of holders) payAfresh(ctx, book, symbol, holder);
    },
  };
}

/** Makes dividends that are already paid follow the late fills, corrections and busts from before their ex-dates. */
export async function restateIncome(ctx, now) {
  const commands = [];
  for (const trade of await changedTrades(ctx.db, now, BATCH)) commands.push(await commandFor(ctx, trade));
  return (await Promise.all(commands.map(ctx.books.run))).length;
}
