import { addDays, dateIn, MINUTE_MS, NEW_YORK } from '#core/calendar/dates';
import { isInTheMoney, lastCloseOf, windUpTimeOf } from '#core/options/contracts';
import { ORDER_HEAD } from '#trading/orders';
import { coverContracts, coverRows } from './coverContracts.js';
import { forgetEndedExpiries } from './expiries.js';
import { offerForSale, saleRows } from './offerForSale.js';
import { decidingPrice, isCloseRecorded } from './underlyingPrice.js';
import { resolveUnsold, tellOutcome, tellSaleInDoubt } from './windUpNotices.js';

// A closure can bring a contract's last close forward from its expiry date.
const LOOK_AHEAD_DAYS = 4;
const CANCEL_PATIENCE_MS = 5 * MINUTE_MS;

const OPEN_ORDERS = `
  SELECT ${ORDER_HEAD}, submitted_at, cancel_requested_at FROM orders JOIN instruments USING (symbol)
  WHERE ended_at IS NULL AND expiry <= $1`;

// Cover counts even when its contracts have been sold, since it must be released.
const UNDECIDED = `
  SELECT accounts.id, accounts.user_id, type, array_agg(symbol ORDER BY symbol) AS symbols
  FROM positions JOIN instruments USING (symbol) JOIN accounts ON accounts.id = account_id, LATERAL (
    SELECT coalesce(sum(qty) FILTER (WHERE is_final), 0) AS claimed, bool_or(NOT is_final) AS has_cover
    FROM option_exercises WHERE account_id = accounts.id AND symbol = positions.symbol AND settled_at IS NULL) claims
  WHERE expiry <= $1 AND (qty > claimed OR has_cover)
    AND (qty > 0 OR symbol IN (SELECT symbol FROM option_exercises WHERE settled_at IS NULL))
  GROUP BY accounts.id`;

async function readExpiring(ctx, contracts, { now, isCancelling }) {
  const prices = await Promise.all(contracts.map(contract => decidingPrice(ctx, contract, now)));
  return contracts.map((contract, index) => ({
    contract,
    price: prices[index],
    closesAt: lastCloseOf(contract, ctx.controls.calendar()),
    isFinal: !isCancelling && isCloseRecorded(ctx, contract, now),
  }));
}

/** A cancel is waited for: it settles how many contracts are left, and so which of them the account's cash can cover. */
async function windUpAccount(ctx, account, contracts, { now, cancelling }) {
  const expiring = await readExpiring(ctx, contracts, { now, isCancelling: cancelling.length > 0 });
  const market = await ctx.orders.marketFor(
    expiring.filter(each => now < each.closesAt).map(each => each.contract.symbol),
  );
  const needsSale = ({ contract, price, uncovered }) =>
    uncovered.gt(0) &&
    price &&
    isInTheMoney(contract, price) &&
    !cancelling.some(({ symbol }) => symbol === contract.symbol);

  const outcomes = await ctx.books.run({
    account,
    load: [...coverRows(account.id, contracts), ...saleRows(ctx, account, contracts)],
    decide: book =>
      coverContracts(ctx, book, expiring).map(outcome => ({
        ...outcome,
        ...(needsSale(outcome) && offerForSale(ctx, book, outcome, market)),
      })),
  });
  for (const outcome of outcomes) await tellOutcome(ctx, account, outcome, now);
  return outcomes.some(outcome => outcome.hasChanged || outcome.hasActed);
}

/**
 * Runs from thirty minutes before a contract's last close until none of it is unclaimed, so that it follows the price,
 * the account's cash and the holder's own sales.
 */
export async function windUpContracts(ctx, now) {
  const calendar = ctx.controls.calendar();
  const latestExpiry = addDays(dateIn(now, NEW_YORK), LOOK_AHEAD_DAYS);
  const isWindingUp = symbol => now >= windUpTimeOf(ctx.instruments.get(symbol), calendar);
  const isOverdue = order => {
    const contract = ctx.instruments.get(order.symbol);
    return order.submitted_at < windUpTimeOf(contract, calendar) || now >= lastCloseOf(contract, calendar);
  };
  await forgetEndedExpiries(ctx);
  await resolveUnsold(ctx, now);

  const open = (await ctx.db.query(OPEN_ORDERS, [latestExpiry])).filter(order => isWindingUp(order.symbol));
  const overdue = open.filter(order => !order.cancel_requested_at && isOverdue(order));
  if (overdue.length > 0) return (await ctx.orders.cancel(overdue, 'option_expiry')).length;

  const cancels = open.filter(order => order.cancel_requested_at);
  const isAwaited = order => now - order.cancel_requested_at < CANCEL_PATIENCE_MS;
  for (const order of cancels) {
    const hasClosed = now >= lastCloseOf(ctx.instruments.get(order.symbol), calendar);
    if (hasClosed && order.side === 'sell' && !isAwaited(order)) await tellSaleInDoubt(ctx, order);
  }

  const acted = await Promise.all(
    (await ctx.db.query(UNDECIDED, [latestExpiry])).map(({ symbols, ...account }) => {
      const contracts = symbols.filter(isWindingUp).map(symbol => ctx.instruments.get(symbol));
      const cancelling = cancels.filter(order => order.account_id === account.id && isAwaited(order));
      return contracts.length > 0 && windUpAccount(ctx, account, contracts, { now, cancelling });
    }),
  );
  return acted.filter(Boolean).length;
}
