import { dec, max, min, toCents, ZERO } from '#core/money';
import { spendsIncome } from '#core/plans/reinvestment';
import { totalCarry } from '#core/plans/timetable';
import { accountOf } from '#money/books';
import { reversedNotice } from './notices.js';
import { presentRun } from '../runs/presentRun.js';
import { dropUnwantedNews, oldestNews } from '../sql.js';
import {
  choiceOf,
  choiceRows,
  followChoice,
  keepAsCash,
  NOT_DUE,
  REINVEST_JOB,
  reinvestmentFor,
  reinvestmentOf,
} from './uses.js';

export const ROUTE_JOB = 'route_income';
const BATCH = 200;

/** A payment's own command has not loaded its holder's choices, so it leaves a note for `routeIncome`. */
export function noteIncome(book, income) {
  book.insert('income_news', {
    income_id: income.id,
    account_id: book.accountId,
    is_reversal: Boolean(income.reversed_at),
  });
  book.announce('wake_job', ROUTE_JOB);
}

const sameExDate = ({ account_id, ex_date }) => ({ account_id, ex_date });

/** A payment that takes the place of a reversed one first pays for what that one bought. Gives how much. */
function coverReversed(book, news, reinvestment) {
  let covered = ZERO;
  for (const use of book.find('income_uses', { ...sameExDate(news), reinvestment_id: reinvestment.id })) {
    const part = min(use.uncovered, dec(news.net).minus(covered));
    if (part.gt(0)) book.update('income_uses', use, { uncovered: dec(use.uncovered).minus(part) });
    covered = covered.plus(part);
  }
  return covered;
}

function followPayment(ctx, book, news) {
  const { mode, plan_id } = choiceOf(book, news.symbol);
  if (!spendsIncome({ mode }) || dec(news.net).eq(0)) return;
  const reinvestment = reinvestmentOf(book, news.symbol);
  const covered = coverReversed(book, news, reinvestment);
  const use = book.insert('income_uses', {
    ...sameExDate(news),
    ...{ income_id: news.income_id, user_id: news.user_id, reinvestment_id: reinvestment.id, mode, plan_id },
    state: 'waiting',
    amount: dec(news.net).minus(covered),
    already_invested: covered,
    currency: news.currency,
    created_at: book.now,
  });
  if (covered.eq(news.net)) keepAsCash(ctx, book, use, 'already_invested');
  else followChoice(ctx, book, use);
  book.announce('wake_job', REINVEST_JOB);
}

/** The part of a payment that its run spent or carried. */
function takenByRun(book, use) {
  if (!use.run_id) return use.state === 'used' ? dec(use.amount) : ZERO;
  const run = presentRun(book.get('runs', { id: use.run_id }), book.find('orders', { source_id: use.run_id }));
  return max(dec(use.amount).minus(toCents(run.returned.times(use.amount).div(run.amount))), 0);
}

/** Nothing is sold. What the payment left in its holding's carry goes, or that would spend the holder's own cash. */
function followReversal(ctx, book, use) {
  const source = reinvestmentFor(book, use);
  const taken = takenByRun(book, use);
  const uncarried = use.plan_id ? ZERO : min(totalCarry(source), taken);
  book.update('reinvestments', source, { carry: { [source.symbol]: totalCarry(source).minus(uncarried) } });
  const uncovered = taken.minus(uncarried).plus(use.already_invested);
  const reversed = book.update('income_uses', use, { ...NOT_DUE, state: 'reversed', uncarried, uncovered });
  if (taken.gt(0)) ctx.notifications.write(book, reversedNotice(source.symbol, reversed));
}

const commandFor = (ctx, news) => ({
  account: accountOf(news),
  load: [
    { from: 'income_news', by: { id: news.id } },
    { from: 'income_uses', by: sameExDate(news) },
    ...choiceRows(news.account_id),
    ...(news.run_id
      ? [
          { from: 'runs', by: { id: news.run_id } },
          { from: 'orders', by: { source_id: news.run_id } },
        ]
      : []),
  ],
  decide(book) {
    const [use] = book.find('income_uses', { ...sameExDate(news), income_id: news.income_id });
    // Since it was read, another process may have dealt with it, or invested the payment.
    if (!book.get('income_news', news) || (use?.run_id ?? null) !== news.run_id) return;
    book.remove('income_news', news);
    if (!news.is_reversal) followPayment(ctx, book, news);
    else if (use) followReversal(ctx, book, use);
    ctx.accounts.announce(book);
  },
});

/** Follows up a batch of payments and reversals, each account's in the order they were booked. Gives its size. */
export async function routeIncome(ctx) {
  await dropUnwantedNews(ctx.db);
  const batch = await oldestNews(ctx.db, BATCH);
  return (await Promise.all(batch.map(news => ctx.books.run(commandFor(ctx, news))))).length;
}
