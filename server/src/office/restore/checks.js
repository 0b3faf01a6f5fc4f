import { Op } from 'sequelize';
import { formatDate, formatSydneyTime, sydneyDate } from '#core/calendar/dates';
import { unitsOf } from '#core/moves/requests';
import { formatQty } from '#core/format';
import { describeOrder } from '#core/orders/progress';
import { formatBankCode } from '#core/transfers/requests';
import { readSeqPage } from '#platform/http';
import { amountOf, paymentReference } from '#money/transfers';
import { toBeSent } from './marks.js';

const PAGE = 200;

async function describeWithdrawals(ctx, transfers) {
  const where = { id: transfers.map(transfer => transfer.batch_id) };
  const batches = await ctx.db.models.PaymentBatch.findAll({ where, raw: true });
  return (await ctx.transfers.present(transfers)).map(payment => {
    const { bank_account: bank } = payment;
    const batch = batches.find(({ id }) => id === payment.batch_id);
    const place = batch ? `in batch ${batch.seq}` : 'in no batch';
    return {
      ...payment,
      description: `${paymentReference(payment)}: ${amountOf(payment)} to ${formatBankCode(bank)} ${bank.number}, ${place}`,
      can_mark: true,
    };
  });
}

async function describeOrders(ctx, orders) {
  const unanswered = await ctx.db.models.FixMessage.findAll(toBeSent(orders.map(order => order.id)));
  return orders.map(order => {
    const isUnsent = !order.sent_at || unanswered.some(message => message.order_id === order.id);
    const state = `${isUnsent ? 'not known to be sent' : 'sent'}${order.ended_at ? ', and ended during the hold' : ''}`;
    return {
      ...order,
      description: `${describeOrder(order, ctx.instruments.get(order.symbol))} at ${order.venue}, ${state}`,
      can_mark: isUnsent,
      needs_terms: order.is_deferred,
    };
  });
}

async function describeHoldingTransfers(ctx, transfers) {
  const where = { id: transfers.map(transfer => transfer.account_id) };
  const accounts = await ctx.db.models.Account.findAll({ where, raw: true });
  return transfers.map(transfer => ({
    ...transfer,
    user_id: accounts.find(({ id }) => id === transfer.account_id).user_id,
    description: `Transfer ${transfer.direction} of ${unitsOf(transfer)}, not booked`,
  }));
}

async function describeStops(ctx, stops) {
  const where = { id: stops.map(stop => stop.account_id), type: 'paper' };
  const onPaper = new Set((await ctx.db.models.Account.findAll({ where, raw: true })).map(account => account.id));
  return stops
    .filter(stop => !onPaper.has(stop.account_id))
    .map(stop => ({
      ...stop,
      description: `Stop on ${formatQty(stop.qty)} ${stop.symbol}, ${stop.order_id ? `selling by order ${stop.order_id}` : 'armed'}`,
      can_mark: true,
    }));
}

async function describeIncomeUses(ctx, uses) {
  const holdings = await ctx.db.models.Reinvestment.findAll({
    where: { id: uses.map(use => use.reinvestment_id) },
    raw: true,
  });
  return uses.map(use => {
    const { symbol } = holdings.find(({ id }) => id === use.reinvestment_id);
    const purpose = use.plan_id ? "for a plan's next run" : 'to be reinvested';
    return { ...use, id: use.income_id, description: `${amountOf(use)} from ${symbol}, ${purpose}`, can_mark: true };
  });
}

/** What may have happened between the backup and the restore. Only the outside world knows, so a person checks it. */
export const CHECKS = {
  withdrawals: {
    title: 'Withdrawals',
    advice:
      "Compare these with the bank's statement and the files that it was given. Mark each that was paid (mark-paid), or it is paid again. Record any payment that is missing here (record-payment), or its customer keeps that cash.",
    model: 'Transfer',
    where: hold => ({ kind: 'withdraw', status: 'pending', seq: { [Op.lte]: hold.last_transfer_seq } }),
    describe: describeWithdrawals,
  },
  orders: {
    title: 'Orders',
    advice:
      "Compare these with each venue's statement. Mark each that reached its venue (mark-sent), or it is sent again, and book what it traded (settle-order). Ask the broker about options that have expired. Agree sequence numbers with each venue (set-link-sequence).",
    model: 'Order',
    where: hold => ({
      venue: { [Op.ne]: 'paper' },
      seq: { [Op.lte]: hold.last_order_seq },
      [Op.or]: [{ ended_at: null }, { sent_at: null, ended_at: { [Op.gt]: hold.restored_to } }],
    }),
    describe: describeOrders,
  },
  plans: {
    title: 'Plan runs',
    advice: "Where a venue's statement shows a run's orders, mark it as run (mark-run), or it buys again.",
    model: 'Plan',
    where: (hold, now) => ({ check_at: { [Op.ne]: null }, next_due: { [Op.lte]: sydneyDate(now) } }),
    describe: (ctx, plans) =>
      plans.map(plan => ({
        ...plan,
        due: plan.next_due,
        description: `${amountOf(plan)} into ${plan.legs.map(leg => leg.symbol).join(', ')}, due ${formatDate(plan.next_due)}`,
        can_mark: true,
      })),
  },
  stops: {
    title: 'Stops',
    advice:
      "Where a venue's statement shows a sale of a stop's units that is missing here, mark the stop as fired (mark-fired), or it sells again.",
    model: 'Stop',
    where: () => ({ [Op.or]: [{ state: 'armed' }, { is_selling: true }] }),
    describe: describeStops,
  },
  reinvestments: {
    title: 'Reinvestments',
    advice:
      "Where a venue's statement shows that a payment was invested, alone or in a plan's run, mark it (mark-run), or it buys again.",
    model: 'IncomeUse',
    where: () => ({ state: 'waiting' }),
    describe: describeIncomeUses,
  },
  rebalances: {
    title: 'Rebalances',
    advice: "Where a venue's statement shows that a rebalance went on to buy, mark it (mark-run), or it buys again.",
    model: 'Rebalance',
    where: () => ({ state: 'selling' }),
    describe: (ctx, rebalances) =>
      rebalances.map(rebalance => ({
        ...rebalance,
        description: `Rebalance that is to buy ${rebalance.legs.map(leg => leg.symbol).join(', ')}`,
        can_mark: true,
      })),
  },
  deposits: {
    title: 'Deposits',
    advice:
      'Import the bank statements since then again (import-statement). Have the card page repeat its callbacks for the deposits listed here.',
    model: 'Transfer',
    where: hold => ({
      method: 'card',
      seq: { [Op.lte]: hold.last_transfer_seq },
      [Op.or]: [{ status: 'pending' }, { status: 'failed', ended_at: { [Op.gt]: hold.restored_to } }],
    }),
    describe: (ctx, deposits) =>
      deposits.map(deposit => ({ ...deposit, description: `Card deposit of ${amountOf(deposit)}, not credited` })),
  },
  debits: {
    title: 'Direct debits',
    advice:
      "These enter no file. Compare them with the files that the bank was given, and mark each paid (complete-debit), dishonoured (dishonour-debit) or not drawn (requeue-debit). Record any paid one that is missing here (record-debit). Cancel again each request that the mail server's log shows was cancelled since then (cancel-debit-request).",
    model: 'DirectDebit',
    prepare: ctx => ctx.debits.review(),
    where: () => ({ status: 'withheld' }),
    describe: (ctx, debits) =>
      debits.map(({ id, user_id, reference, amount, date }) => ({
        id,
        user_id,
        description: `${reference}: ${amountOf({ amount, currency: 'AUD' })}, due to be drawn on ${formatDate(date)}`,
      })),
  },
  holdings: {
    title: 'Transfers of holdings',
    advice:
      "Compare these with the broker's statement, and book again each that has moved (complete-holding-transfer). A customer who asked later must ask again. All coin addresses have been removed, so tell customers to add theirs again.",
    model: 'HoldingTransfer',
    where: () => ({ status: 'pending' }),
    describe: describeHoldingTransfers,
  },
  erasures: {
    title: 'Erased customers',
    advice:
      'Anyone erased since then is back, with their data and login. Erase them again (complete-deletion). These had already asked; someone who asked later must ask again.',
    model: 'DeletionRequest',
    where: () => ({ completed_at: null }),
    describe: (ctx, requests) =>
      requests.map(({ user_id, requested_at }) => ({
        id: user_id,
        user_id,
        description: `Asked to be erased on ${formatSydneyTime(requested_at)}`,
      })),
  },
  access: {
    title: 'Members and logins',
    advice:
      "Members who were removed since then are back, logins have their old addresses and passwords, and closed accounts are open. The mail server's log shows each. Repeat them on the server (remove-member, move-login, close-account), and sign out anyone who had changed a password. Changes of name or trustees must be applied for again.",
  },
  decisions: {
    title: 'Decisions',
    advice:
      'Enter again what operations decided since then: restrictions, halts, closures, corporate actions, reversed deposits, failed payments, removed reviewers and forced sign-outs.',
  },
};

/** One page of what the database itself shows to be in doubt. */
export async function readCheck(ctx, kind, page) {
  const { model, prepare, where, describe } = CHECKS[kind];
  const hold = ctx.restoreHold.hold();
  if (!hold || !model) return { items: [] };
  await prepare?.(ctx);
  const rows = await readSeqPage(ctx.db.models[model], where(hold, ctx.clock.now()), page, { oldestFirst: true });
  return { ...rows, items: await describe(ctx, rows.items) };
}

async function linesOf(ctx, kind, cursor) {
  const { items, next_cursor: next } = await readCheck(ctx, kind, { limit: PAGE, cursor });
  return [...items.map(item => `  ${item.id}  ${item.description}`), ...(next ? await linesOf(ctx, kind, next) : [])];
}

export async function writeChecklist(ctx) {
  const { restored_to: restoredTo } = ctx.restoreHold.hold();
  const since = restoredTo ? formatSydneyTime(restoredTo) : 'it was made';
  const parts = [`Payments, plan runs and orders are on hold. This database knows of nothing since ${since}.`];
  for (const [kind, { title, advice }] of Object.entries(CHECKS)) {
    parts.push([`${title}. ${advice}`, ...(await linesOf(ctx, kind))].join('\n'));
  }
  return [...parts, 'When all of that is done, run "brolga release-hold --confirm".'].join('\n\n');
}
