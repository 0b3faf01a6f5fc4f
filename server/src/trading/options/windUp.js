import { Op } from 'sequelize';
import { addDays, dateIn, MINUTE_MS, NEW_YORK } from '#core/calendar/dates';
import { isInTheMoney, lastCloseOf, windUpTimeOf } from '#core/options/contracts';
import { coverContracts, coverRows } from './coverContracts.js';
import { offerForSale, saleRows } from './offerForSale.js';
import { forgetEndedExpiries, resolveUnsold, undecidedHolders } from './sql.js';
import { decidingPrice, isCloseRecorded } from './underlyingPrice.js';
import { tellOutcome, tellSaleInDoubt, UNSOLD_KEY } from './windUpNotices.js';

// A closure can bring a contract's last close forward from its expiry date.
const LOOK_AHEAD_DAYS = 4;
const CANCEL_PATIENCE_MS = 5 * MINUTE_MS;

/** A cancel is waited for: it settles how many contracts are left, and so which of them the account's cash can cover. */
async function windUpAccount(ctx, account, contracts, { now, cancelling }) {
  const expiring = await Promise.all(
    contracts.map(async contract => ({
      contract,
      price: await decidingPrice(ctx, contract, now),
      closesAt: lastCloseOf(contract, ctx.controls.calendar()),
      isFinal: cancelling.length === 0 && isCloseRecorded(ctx, contract, now),
    })),
  );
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
  await forgetEndedExpiries(ctx.db);
  await resolveUnsold(ctx.db, UNSOLD_KEY, now);

  const include = { association: 'instrument', attributes: [], where: { expiry: { [Op.lte]: latestExpiry } } };
  const orders = await ctx.db.models.Order.scope('open').findAll({ include, raw: true });
  const open = orders.filter(order => isWindingUp(order.symbol));
  const overdue = open.filter(order => !order.cancel_requested_at && isOverdue(order));
  if (overdue.length > 0) return (await ctx.orders.cancel(overdue, 'option_expiry')).length;

  const cancels = open.filter(order => order.cancel_requested_at);
  const isAwaited = order => now - order.cancel_requested_at < CANCEL_PATIENCE_MS;
  for (const order of cancels) {
    const hasClosed = now >= lastCloseOf(ctx.instruments.get(order.symbol), calendar);
    if (hasClosed && order.side === 'sell' && !isAwaited(order)) await tellSaleInDoubt(ctx, order);
  }

  const acted = await Promise.all(
    (await undecidedHolders(ctx.db, latestExpiry)).map(({ symbols, ...account }) => {
      const contracts = symbols.filter(isWindingUp).map(symbol => ctx.instruments.get(symbol));
      const cancelling = cancels.filter(order => order.account_id === account.id && isAwaited(order));
      return contracts.length > 0 && windUpAccount(ctx, account, contracts, { now, cancelling });
    }),
  );
  return acted.filter(Boolean).length;
}
