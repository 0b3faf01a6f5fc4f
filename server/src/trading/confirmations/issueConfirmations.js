import { isDeepStrictEqual } from 'node:util';
import { membersWho, roleOf } from '#core/members';
import { instrumentLabel } from '#core/orders/progress';
import { pathTo } from '#core/paths';
import { entityNames } from '#identity/disclosures';
import { claimDue, emailsOf } from './sql.js';
import { wordMails } from './wordMails.js';

const BATCH = 50;
const WORDING = new URL('./wordMails.js', import.meta.url);
const WORTH_A_THREAD = 10;

function tradeOf(ctx, order) {
  const { symbol, side, fills, avg_price, cost, spread, brokerage, fees, fx_fee, total, pay_total, pay_currency } =
    order;
  const instrument = ctx.instruments.get(symbol);
  const { name, market, currency, multiplier } = instrument;
  const tradeDateOf = fill => ctx.controls.calendar().tradeDate(market, new Date(fill.ts));
  return {
    trade_dates: fills.filter(fill => !fill.is_busted).map(tradeDateOf),
    ...entityNames(ctx.settings),
    ...{ symbol, name, market, currency, multiplier, label: instrumentLabel(instrument) },
    ...{ order_number: order.seq, side, qty: order.filled_qty, is_open: !order.ended_at, fills },
    ...{ avg_price, cost, spread, brokerage, fees, fx_fee, total, pay_total, pay_currency },
  };
}

/** Each admin, and whoever approved the order while they can still trade in its account. */
const readersOf = ({ account, approved_by: approverId }) =>
  membersWho(account, 'trade').filter(userId => userId === approverId || roleOf(account, userId) === 'admin');

const isConfirmed = ({ confirmed, fills, ended_at }) =>
  isDeepStrictEqual(confirmed?.fills, fills) && confirmed.is_open === !ended_at;

/** The embedded database has one connection, and every order would wait while this transaction held it for the worker. */
const word = (db, worker, confirmations) =>
  db.embedded || confirmations.length < WORTH_A_THREAD
    ? wordMails(confirmations)
    : worker.run(WORDING, 'wordMails', [confirmations]);

/** Issues and mails a batch of confirmations, and gives the number of orders it looked at. */
export async function issueDue(ctx, now, worker) {
  const { db } = ctx;
  if (!(await db.models.ConfirmationDue.findOne({ raw: true }))) return 0;
  const count = await db.transaction(async () => {
    await db.lock('confirmations');
    const claimed = await claimDue(db, BATCH);
    const orders = claimed.filter(order => !isConfirmed(order));
    const holders = await ctx.onboarding.holderNames(orders.map(order => order.account));
    const nameOf = await ctx.access.namesOf(orders.map(order => order.account.entity_name && order.approved_by));
    const emails = await emailsOf(db, orders.flatMap(readersOf));
    const rows = orders.map(order => ({
      order_id: order.id,
      version: (order.version ?? 0) + 1,
      issued_at: now,
      covered: order.covered,
      trade: { ...tradeOf(ctx, order), ...(order.account.entity_name && { approver: nameOf(order.approved_by) }) },
    }));
    const toWord = orders.map(({ id, account }, index) => ({
      row: rows[index],
      account,
      holder: holders.get(account.id),
      address: ctx.settings.BROLGA_PUBLIC_URL + pathTo.order(id),
    }));
    const mails = (await word(db, worker, toWord)).flatMap((mail, index) =>
      readersOf(orders[index]).map(userId => ({ to: emails.get(userId), ...mail })),
    );
    await db.insertRows('confirmations', rows);
    await ctx.mail.sendAll(mails.filter(mail => mail.to));
    return claimed.length;
  });
  if (count === BATCH) await ctx.jobs.giveWay();
  return count;
}
