import { Op } from 'sequelize';
import { MINUTE_MS } from '#core/calendar/dates';
import { phaseOf } from '#core/orders/lifecycle';
import { instructionFor } from '#trading/orders';
import { ordersDue } from './sql.js';

const BATCH = 50;
// PostgreSQL books other people's orders beside a batch, where the embedded database makes them wait for it.
const POSTGRES_BATCH = 200;
const PATIENCE_MS = MINUTE_MS;

/** The link stores the commands' instructions in their own transaction, and writes them only once that has committed. */
async function commitThenSend(ctx, link, commands) {
  if (commands.length === 0) return 0;
  await ctx.books.runTogether(commands, async results => {
    const instructions = results.flat().filter(Boolean);
    if (instructions.length > 0) await link.stage(instructions);
  });
  await link.flush();
  return commands.length;
}

/** Leaves the last account's orders for the next batch, which would otherwise wait for its lock until this one's fills are booked. */
function withWholeAccounts(full) {
  const end = full.findLastIndex(head => head.account_id !== full.at(-1).account_id) + 1;
  return end > full.length / 2 ? full.slice(0, end) : full;
}

/** Sends a batch of the new orders and cancels that a venue is owed. */
export async function sendDue(ctx, venue, link, now) {
  const most = ctx.db.embedded ? BATCH : POSTGRES_BATCH;
  const waiting = await ordersDue(ctx.db, venue, now, Math.min(most, link.messagesPerSecond || most));
  const due = waiting.length >= POSTGRES_BATCH ? withWholeAccounts(waiting) : waiting;
  ctx.jobs.noteQueue(due.length);
  const deferred = due.filter(head => head.is_deferred);
  if (deferred.length > 0) await ctx.prices.quotes([...new Set(deferred.map(head => head.symbol))]);
  const accountIds = due.map(head => head.account_id);
  const unnumbered = await ctx.venueAccounts.unnumbered(venue, accountIds);
  const termsFor = head => ({ takesAmounts: link.takesAmounts, knowsAccount: !unnumbered.includes(head.account_id) });
  const commands = due.map(head => ctx.orders.sendCommand(head, termsFor(head)));
  return commitThenSend(ctx, link, commands).catch(async error => {
    // One order that cannot be sent must not hold up the rest. A repeat finds nothing due, so it sends nothing twice.
    ctx.log.error({ err: error, venue }, 'sending failed; trying each order alone');
    const outcomes = await Promise.allSettled(commands.map(command => commitThenSend(ctx, link, [command])));
    return outcomes.filter(outcome => outcome.status === 'fulfilled').length;
  });
}

/** Asks how an order stands, and repeats its cancel if one is outstanding. The order itself is never sent again. */
function askAbout(order, link) {
  const { row, trade } = order;
  if (!order.isOpen) return [];
  const kinds = [link.takesStatusRequests && 'status', phaseOf(row) === 'cancelSent' && 'cancel'].filter(Boolean);
  if (kinds.length > 0 || row.unanswered_since) order.apply('chased');
  return kinds.map(kind => instructionFor(kind, row, trade));
}

function askAboutEach(ctx, link, heads) {
  const commands = heads.map(head => ctx.orders.command(head, order => askAbout(order, link)));
  return commitThenSend(ctx, link, commands);
}

/** Checks a batch of `unchecked` orders with the venue and takes them off the list, so new orders can go in between. */
export async function reconcile(ctx, link, unchecked) {
  const asked = await askAboutEach(ctx, link, unchecked.slice(0, BATCH));
  return unchecked.splice(0, asked).length;
}

export async function chaseUnanswered(ctx, venue, link, now) {
  const where = { venue, unanswered_since: { [Op.lte]: new Date(now - PATIENCE_MS) } };
  const silent = await ctx.db.models.Order.scope('head').findAll({ where, limit: BATCH });
  for (const { id, account_id } of silent) {
    const message = `${venue} has left this order or its cancel unanswered for a minute. It stays open, with its hold.`;
    await ctx.exceptions.raise({
      key: `unanswered ${id}`,
      kind: 'unanswered_order',
      message,
      account_id,
      order_id: id,
    });
  }
  return askAboutEach(ctx, link, silent);
}
