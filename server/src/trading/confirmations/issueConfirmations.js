import { isDeepStrictEqual } from 'node:util';
import { membersWho, roleOf } from '#core/members';
import { instrumentLabel } from '#core/orders/progress';
import { pathTo } from '#core/paths';
import { entityNames } from '#identity/disclosures';
import { emailsOf, readDue, takeDue } from './sql.js';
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

const word = (worker, confirmations) =>
  confirmations.length < WORTH_A_THREAD ? wordMails(confirmations) : worker.run(WORDING, 'wordMails', [confirmations]);

async function issueBatch(ctx, now, worker) {
  const { db } = ctx;
  const due = await readDue(db, BATCH);
  const orders = [...new Map(due.map(order => [order.id, order])).values()].filter(
    order => order.id && !isConfirmed(order),
  );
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
  const mails = (await word(worker, toWord)).flatMap((mail, index) =>
    readersOf(orders[index]).map(userId => ({ to: emails.get(userId), ...mail })),
  );
  await db.transaction(async () => {
    await takeDue(
      db,
      due.map(note => note.due_id),
    );
    await db.insertRows('confirmations', rows);
    await ctx.mail.sendAll(mails.filter(mail => mail.to));
  });
  return due.length;
}

/** Gives the function that issues and mails a batch of confirmations, and gives the number of notes that it dealt with. */
export function createIssuer(ctx, worker) {
  const { db } = ctx;
  let lastTurn = Promise.resolve();

  // The embedded database has one process, and every order would wait while a transaction held its connection for the worker.
  const inTurn = work =>
    db.embedded ? (lastTurn = lastTurn.then(work, work)) : db.transaction(() => db.lock('confirmations').then(work));

  return async now => {
    if (!(await db.models.ConfirmationDue.findOne({ raw: true }))) return 0;
    const count = await inTurn(() => issueBatch(ctx, now, worker));
    if (count === BATCH) await ctx.jobs.giveWay();
    return count;
  };
}
