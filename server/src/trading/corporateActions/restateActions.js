import { formatQty } from '#core/format';
import { max } from '#core/money';
import { pathTo } from '#core/paths';
import { heldBefore, historyRows } from '#money/books';
import { factsOf, outcomeRows } from './capital/bookOutcome.js';
import { restateOutcome } from './capital/commands.js';
import { incomeRows, isIncome, payIncome, standingIncome, takeBackIncome } from './payIncome.js';
import { changedTrades } from './sql.js';
import { tellHolder } from './tellHolder.js';

const BATCH = 200;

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

/** The `rows` that it takes to work an action out again for a changed trade, and how to `restate` it. */
async function stepFor(ctx, { symbol, account }, action) {
  if (!isIncome(action)) {
    const facts = await factsOf(ctx, action);
    return { rows: outcomeRows(ctx, account.id, facts), restate: book => restateOutcome(ctx, book, facts) };
  }
  const fxRate = await ctx.prices.fxRateAt(action.due_at);
  const holder = { action, ...(await ctx.onboarding.taxStatusOf(account)), fxRate };
  const rows = [
    { from: 'corporate_actions', by: { id: action.id } },
    ...incomeRows(account.id, action),
    ...historyRows(account.id, symbol),
  ];
  return { rows, restate: book => payAfresh(ctx, book, symbol, holder) };
}

async function commandFor(ctx, trade) {
  const { id, symbol, account } = trade;
  const steps = [];
  for (const action of trade.actions) steps.push(await stepFor(ctx, trade, action));
  return {
    account,
    load: [{ from: 'changed_trades', by: { id } }, ...steps.flatMap(step => step.rows)],
    mayOverdraw: true,
    decide(book) {
      // Since it was read, another process may have dealt with it, or its holding been renamed.
      if (book.get('changed_trades', { id })?.symbol !== symbol) return;
      book.remove('changed_trades', { id });
      for (const step of steps) step.restate(book);
    },
  };
}

/** Makes applied actions follow the late fills, corrections and busts from before them. Gives how many of those it took. */
export async function restateActions(ctx, now, accountId = null) {
  const commands = [];
  for (const trade of await changedTrades(ctx.db, now, BATCH, accountId)) commands.push(await commandFor(ctx, trade));
  return (await Promise.all(commands.map(ctx.books.run))).length;
}

/** Goes on until nothing is left, since units that one action gave may have taken part in another. */
export async function restateAll(ctx, accountId) {
  while ((await restateActions(ctx, ctx.clock.now(), accountId)) > 0);
}
