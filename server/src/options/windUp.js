import { addDays, dateIn, NEW_YORK } from '#core/calendar/dates';
import { dec } from '#core/money';
import { contractsCovered, isInTheMoney, lastCloseOf, windUpTimeOf } from '#core/options/contracts';
import { Refusal } from '#core/refusal';
import { positionRows } from '../books/holdings.js';
import { ORDER_HEAD } from '../orders/bookedOrder.js';
import { claim } from './claims.js';
import { countContracts, expiringHoldings, noticeOf } from './holders.js';
import { describeNeed } from './remindHolders.js';
import { decidingPrice } from './underlyingPrice.js';

// A closure can bring a contract's last close forward from its expiry date.
const LOOK_AHEAD_DAYS = 4;

const OPEN_ORDERS = `
  SELECT ${ORDER_HEAD}, submitted_at, cancel_requested_at FROM orders JOIN instruments USING (symbol)
  WHERE ended_at IS NULL AND expiry <= $1`;

/** Claims for exercise as many free contracts as the account can cover and, once trading has ended, the rest to lapse. */
function claimContracts(ctx, { account, contract }, { mayExercise, hasClosed }) {
  const { symbol, underlying, currency } = contract;
  return ctx.books.run({
    account,
    load: [symbol, underlying].flatMap(held => positionRows(account.id, held)),
    decide(book) {
      const free = book.freeUnits(symbol);
      const means = { cash: book.cash(currency).available, shares: book.freeUnits(underlying) };
      const covered = contractsCovered(contract, mayExercise ? free : 0, means);
      if (covered.gt(0)) claim(ctx, book, { contract, kind: 'exercise', qty: covered });
      if (hasClosed && free.gt(covered)) claim(ctx, book, { contract, kind: 'lapse', qty: free.minus(covered) });
      if (!hasClosed && covered.gt(0)) {
        const body = `We have set aside ${describeNeed(contract, covered)} to exercise ${countContracts(covered)} if it is still in the money at the close.`;
        ctx.notifications.write(
          book,
          noticeOf(account, contract, { kind: 'option_covered', headline: 'Ready to exercise', body }),
        );
      }
      return { hasClaimed: book.freeUnits(symbol).lt(free), hasMore: book.freeUnits(symbol).gt(0) };
    },
  });
}

/** Offers the uncovered contracts for sale, once: a holder who cancels that order has chosen to keep them. */
async function offerForSale(ctx, { account, contract }) {
  const { symbol } = contract;
  const market = await ctx.orders.marketFor([symbol]);
  function decide(book) {
    const qty = book.freeUnits(symbol).toFixed();
    const why = `Exercising ${countContracts(qty)} takes ${describeNeed(contract, qty)}, which the account does not have.`;
    const request = { symbol, side: 'sell', type: 'market', qty, placed_by: `Placed for you before expiry. ${why}` };
    const { id } = ctx.orders.place(book, request, market);
    const body = `${why} Whatever has not sold by the close expires worthless.`;
    const notice = noticeOf(account, contract, { kind: 'option_offered', headline: 'Offered for sale', body });
    ctx.notifications.write(book, { ...notice, link: `/orders/${id}` });
    return true;
  }
  try {
    const key = `expiry sale ${account.id} ${symbol}`;
    return await ctx.books.run({ account, key, load: ctx.orders.rowsFor(account, [symbol], 'sell'), decide });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // A halt or a silent feed may be over by the next try, but there are only minutes left for a person to act.
    const key = `expiry sale refused ${account.id} ${symbol}`;
    const body = `It is in the money and the account cannot cover its exercise, but its sale was refused: ${error.message}`;
    await ctx.exceptions.raise({
      key,
      kind: 'option_unsold',
      account_id: account.id,
      message: `${contract.name}: ${body}`,
    });
    const notice = noticeOf(account, contract, { kind: 'option_unsold', headline: 'About to lapse', body });
    await ctx.notifications.send({ ...notice, key, user_id: account.user_id, account_id: account.id });
    return false;
  }
}

async function windUpHolding(ctx, holding, now) {
  const hasClosed = now >= lastCloseOf(holding.contract, ctx.controls.calendar());
  const price = await decidingPrice(ctx, holding.contract, now);
  // With no closing price the contracts are covered anyway, and a person finds out what became of them.
  const mayExercise = price ? isInTheMoney(holding.contract, price) : hasClosed;
  if (!mayExercise && !hasClosed) return false;
  const { hasClaimed, hasMore } = await claimContracts(ctx, holding, { mayExercise, hasClosed });
  return (hasMore && (await offerForSale(ctx, holding))) || hasClaimed;
}

/**
 * Runs from thirty minutes before a contract's last close until none of it is unclaimed, so that one which comes into
 * the money late is still covered.
 */
export async function windUpContracts(ctx, now) {
  const calendar = ctx.controls.calendar();
  const isOverdue = order => {
    const contract = ctx.instruments.get(order.symbol);
    const windsUpAt = windUpTimeOf(contract, calendar);
    return (
      !order.cancel_requested_at &&
      now >= (order.submitted_at < windsUpAt ? windsUpAt : lastCloseOf(contract, calendar))
    );
  };
  const open = await ctx.db.query(OPEN_ORDERS, [addDays(dateIn(now, NEW_YORK), LOOK_AHEAD_DAYS)]);
  const overdue = open.filter(isOverdue);
  if (overdue.length > 0) return (await ctx.orders.cancel(overdue, 'option_expiry')).length;

  // A cancel is waited for, so that one sale can offer everything, but not past the close.
  const cancelling = new Set(
    open.filter(order => order.cancel_requested_at).map(order => order.account_id + order.symbol),
  );
  const due = (await expiringHoldings(ctx, now, LOOK_AHEAD_DAYS)).filter(({ account, contract, qty, held_qty }) => {
    const startOf = cancelling.has(account.id + contract.symbol) ? lastCloseOf : windUpTimeOf;
    return dec(qty).gt(held_qty) && now >= startOf(contract, calendar);
  });
  return (await Promise.all(due.map(holding => windUpHolding(ctx, holding, now)))).filter(Boolean).length;
}
