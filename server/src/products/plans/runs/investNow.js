import { randomUUID } from 'node:crypto';
import { sydneyDate } from '#core/calendar/dates';
import { formatMoney } from '#core/format';
import { dec, max } from '#core/money';
import { checkAmount, checkCanInvest, investApproval } from '#core/plans/terms';
import { found, Refusal } from '#core/refusal';
import { requested } from '#money/books';
import { readValuation } from '../valuation.js';
import { isRoomAsSeen, readCoinRules } from './coinRules.js';
import { isAsSeen, placeRun, runRows } from './placeRun.js';
import { readRuns } from './presentRun.js';
import { warningsAbout } from './warnings.js';

const NOTHING_BOUGHT = {
  too_small: ['below_minimum', 'That amount is too small to buy anything in this basket'],
  not_tradable: ['not_tradable', 'Nothing here is listed any more'],
  halted: ['halted', 'Trading is halted. Try again later.'],
  quote_stale: ['quote_stale', 'Prices are delayed. Try again shortly.'],
  disclosure_required: ['disclosure_required', 'Read and accept the crypto risk warning first', { kind: 'crypto' }],
  strategy_limit: ['strategy_limit', "This would take crypto past the account's strategy limit"],
  self_trade: ['self_trade', 'This could trade with your own open sell order. Cancel that order first.'],
};

function checkWorthwhile({ legs, plan_id: planId }) {
  // A plan's money is not idle while it saves up for a unit, but a basket carries nothing.
  if (legs.some(leg => leg.order_id || (planId && leg.note === 'too_small'))) return;
  throw new Refusal(...(NOTHING_BOUGHT[legs[0].note] ?? [legs[0].note, 'None of these orders could be placed']));
}

/** An approved run outside any schedule: a plan's "Invest now" or a basket's "Invest". Its `id` makes it safe to retry. */
export async function investNow(ctx, store, seen, { approval, acknowledged, ...request }, { user, session }) {
  const { id = randomUUID(), amount, currency } = request;
  const { account } = seen;
  checkCanInvest(account);
  checkAmount(request);
  await ctx.approvals.verify({ user, session, approval, subject: investApproval(seen, request) });

  const valuation = await readValuation(ctx, [seen]);
  const checkWarnings = await ctx.orders.warningGuard(user, acknowledged);
  const coins = await readCoinRules(ctx, account.id, seen, [user.id]);
  await ctx.books.run({
    account,
    ...requested('runs', id, { source_id: seen.id, amount, currency }),
    load: runRows(ctx, store.table, seen),
    decide(book) {
      const source = store.current(book, seen.id);
      ctx.access.check(user, book.account, 'trade');
      checkCanInvest(book.account);
      if (!isAsSeen(seen, source) || !isRoomAsSeen(book, coins))
        throw new Refusal('changed', 'This has just changed. Review it and try again.');
      const { available } = book.cash(currency);
      if (dec(available).lt(amount)) {
        throw new Refusal(
          'insufficient_cash',
          `Not enough cash: ${formatMoney(max(available, 0), currency)} is available`,
        );
      }
      const terms = { id, amount, currency, date: sydneyDate(book.now) };
      const run = placeRun(ctx, book, store.table, source, terms, { ...valuation, coins, approvedBy: user.id });
      checkWorthwhile(run);
      checkWarnings(warningsAbout(ctx, source, { ...valuation, buying: run.legs.filter(leg => leg.order_id) }));
      ctx.accounts.announce(book);
    },
  });
  return found((await readRuns(ctx, { id, account_id: account.id }))[0], 'Run');
}
