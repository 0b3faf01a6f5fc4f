import { kindInWords } from '#core/corporateActions/outcomes';
import { notePastTrade } from '../changedTrades.js';
import { accountsInAction, addMissingTerms } from '../sql.js';
import { tellHolder } from '../tellHolder.js';
import { bookOutcome, factsOf, outcomeRows } from './bookOutcome.js';
import { instrumentGiven, valueOfNewUnit } from './newUnits.js';
import { describeAction } from './wording.js';

// On one date, a split and a payment come first, then a demerger, then the end of the holding.
const dueLater = ({ kind, due_at: dueAt }) => new Date(dueAt.getTime() + (kind === 'demerger' ? 1 : 2));

/** Fixes an action's instant, price and exchange rate once, so that every holder and every restatement gets the same. */
export async function fixTerms(ctx, action) {
  const { id, terms } = action;
  // Priced before it is listed, as it was for the preview.
  const price = await valueOfNewUnit(ctx, action);
  if (terms.into && !ctx.instruments.get(terms.into)) await ctx.instruments.upsert([instrumentGiven(ctx, action)]);
  // Without a date, it takes in every trade up to and including this instant.
  const effectiveAt = terms.trades_from ? dueLater(action) : new Date(ctx.clock.now().getTime() + 1);
  return addMissingTerms(ctx.db, id, {
    ...(!terms.entitled_before && { effective_at: effectiveAt }),
    price,
    fx_rate: await ctx.prices.fxRateAt(action.due_at),
  });
}

function noticeOf(action, { before, after }) {
  const { kind, symbol, reversal_reason: reason } = action;
  if (reason) {
    const taken = before === 'nothing' ? '' : `, and ${before} has been taken back`;
    const body = `It was entered in error. Your holding and its cost are as they were${taken}. Reason: ${reason}`;
    return { kind, title: `${symbol} ${kindInWords(kind)} reversed`, body };
  }
  const { title, taxNote } = describeAction(action);
  return { kind, title, body: `You received ${after}. ${taxNote}` };
}

/** The books commands that apply a capital action to its holders or, once it has a reason for reversal, undo it. */
export async function capitalCommands(ctx, action) {
  const facts = await factsOf(ctx, action);
  const { instrument, cutOff } = facts;
  return (await accountsInAction(ctx.db, action.id, instrument.symbol, cutOff)).map(account => ({
    account,
    load: outcomeRows(ctx, account.id, facts),
    mayOverdraw: true,
    decide(book) {
      const received = bookOutcome(ctx, book, facts, action.reversal_reason ? 'Reversed: ' : '');
      if (!received) return;
      tellHolder(ctx, book, noticeOf(action, received));
      notePastTrade(book, instrument.symbol, cutOff);
    },
  }));
}

/** Books an applied action afresh, after a change to what was held before it. */
export function restateOutcome(ctx, book, facts) {
  const { kind, symbol } = facts.action;
  const { before, after } = bookOutcome(ctx, book, facts, 'Corrected: ') ?? {};
  if (before === after) return ctx.accounts.announce(book);
  const body = `Your holding from before it has changed, so you receive ${after} in place of ${before}.`;
  tellHolder(ctx, book, { kind, title: `${symbol} ${kindInWords(kind)} restated`, body });
}
