import { DAY_MS, MINUTE_MS } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { dec } from '#core/money';
import { todayFor } from '#core/plans/schedule';
import { accountOf, positionRows } from '#money/books';
import { lacksLiveRate, obstacleTo } from '../runs/allocateRun.js';
import { placeRun } from '../runs/placeRun.js';
import { setAside } from '../runs/setAside.js';
import { dueUses } from '../sql.js';
import {
  choiceOf,
  choiceRows,
  followChoice,
  keepAsCash,
  markUsed,
  reinvestmentFor,
  stillWaiting,
  useRows,
} from './uses.js';

const BATCH = 40;
const LONGEST_WAIT_MS = 7 * DAY_MS;

function waitOrGiveUp(ctx, book, use) {
  if (use.gives_up_at && use.gives_up_at <= book.now) return keepAsCash(ctx, book, use, 'halted');
  const after = ms => new Date(book.now.getTime() + ms);
  book.update('income_uses', use, {
    reason: 'halted',
    check_at: after(MINUTE_MS),
    gives_up_at: use.gives_up_at ?? after(LONGEST_WAIT_MS),
  });
}

function reinvest(ctx, book, use, { market, outages }) {
  const source = reinvestmentFor(book, use);
  const { symbol } = source;
  const { amount, currency } = use;
  const obstacle = obstacleTo(ctx, symbol, market, book.now);
  if (book.account.state !== 'active') return keepAsCash(ctx, book, use, 'account_restricted');
  if (obstacle === 'not_tradable') return keepAsCash(ctx, book, use, obstacle);
  // Before the units are counted: a holding that is being renamed is halted, and may have moved already.
  if (obstacle || outages.outageIn(marketOf(symbol)) || lacksLiveRate(ctx, source, currency, market))
    return waitOrGiveUp(ctx, book, use);
  if (dec(book.position(symbol).qty).lte(0)) return keepAsCash(ctx, book, use, 'not_held');
  if (dec(book.cash(currency).available).lt(amount)) return keepAsCash(ctx, book, use, 'insufficient_cash');

  const terms = { amount, income: amount, currency, date: todayFor([marketOf(symbol)], book.now) };
  const facts = { market, holdingsOf: () => ({}), approvedBy: choiceOf(book, symbol).approved_by };
  markUsed(book, use, placeRun(ctx, book, 'reinvestments', source, terms, facts));
}

const commandFor = (ctx, seen, facts) => ({
  account: accountOf(seen),
  load: [
    ...useRows(seen),
    ...choiceRows(seen.account_id),
    ...positionRows(seen.account_id, seen.symbol),
    ...ctx.orders.rowsFor(accountOf(seen), [seen.symbol]),
  ],
  decide(book) {
    const waiting = stillWaiting(book, seen);
    if (!waiting || reinvestmentFor(book, waiting).symbol !== seen.symbol) return;
    const use = followChoice(ctx, book, waiting);
    if (use.check_at && use.check_at <= book.now) reinvest(ctx, book, use, facts);
    ctx.accounts.announce(book);
  },
});

/** Reinvests a batch of payments whose time has come, and frees those whose plan has stopped. Gives its size. */
export async function reinvestDue(ctx, outages, now) {
  const due = await dueUses(ctx.db, now, BATCH);
  if (due.length === 0) return 0;
  const market = await ctx.orders.marketFor(due.map(use => use.symbol));

  const attempt = use =>
    ctx.books.run(commandFor(ctx, use, { market, outages })).catch(error =>
      setAside(ctx, error, {
        key: `reinvestment ${use.income_id}`,
        what: 'A reinvestment',
        account_id: use.account_id,
        detail: { income_id: use.income_id },
        delay: later =>
          ctx.db.models.IncomeUse.update(later, { where: { income_id: use.income_id, state: 'waiting' } }),
      }),
    );
  return (await Promise.all(due.map(attempt))).length;
}
