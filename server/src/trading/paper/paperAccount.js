import { setTimeout as pause } from 'node:timers/promises';
import { dec } from '#core/money';
import { isOpen } from '#core/orders/states';
import { PAPER_BALANCE } from '#core/paper';
import { Refusal } from '#core/refusal';
import { rollOver } from '#money/books';
import { stopRows } from '#trading/stops';

const RESET_TRIES = 50;
const RETRY_MS = 100;

function restoreBalance(ctx, book, description) {
  for (const [currency, balance] of Object.entries(PAPER_BALANCE)) {
    const amount = dec(balance).minus(book.cash(currency).available);
    book.post({ currency, amount, contra: 'paper', kind: 'paper_balance', description });
  }
  ctx.accounts.announce(book);
}

/** The user's paper account, which is opened and given its balance the first time. */
export async function paperAccountOf(ctx, user) {
  const { db } = ctx;
  const account = await db.transaction(async () => {
    await db.lock(`paper ${user.id}`);
    const opened = (await ctx.access.ofUser(user.id)).find(({ type }) => type === 'paper');
    return opened ?? ctx.accounts.open({ user_id: user.id, type: 'paper', state: 'active', options_enabled: true });
  });
  await ctx.books.run({
    account: await ctx.access.authorize(user, account, 'trade'),
    key: `paper opening ${account.id}`,
    decide: book => restoreBalance(ctx, book, 'Starting paper balance'),
  });
  return account;
}

/** Empties the account and restores its balance. If any orders are open it only ends its stops, and gives the orders. */
function resetCommand(ctx, account) {
  const scope = { account_id: account.id };
  const description = 'Paper account reset';
  return {
    account,
    load: [
      { from: 'orders', by: scope, where: 'ended_at IS NULL' },
      { from: 'option_exercises', by: scope, where: 'settled_at IS NULL' },
      { from: 'positions', by: scope, where: 'qty <> 0' },
      { from: 'parcels', by: scope },
      ...stopRows(account.id),
    ],
    decide(book) {
      ctx.stops.cancelAll(book, 'The paper account was reset.');
      const open = book.find('orders', scope).filter(isOpen);
      if (open.length > 0) return open;
      for (const row of book.find('option_exercises', { ...scope, settled_at: null }))
        ctx.options.endClaim(book, row, 0);
      for (const { symbol, qty } of book.find('positions', scope)) {
        if (dec(qty).gt(0)) rollOver(book, { symbol, qty, cause: 'paper_reset', contra: 'paper', description });
      }
      restoreBalance(ctx, book, description);
      return [];
    },
  };
}

/** Even on paper the venue confirms each cancel, so that no fill can arrive after the reset. */
export async function resetPaperAccount(ctx, account) {
  for (let tries = 0; tries < RESET_TRIES; tries += 1) {
    const open = await ctx.books.run(resetCommand(ctx, account));
    if (open.length === 0) return;
    await ctx.orders.cancel(open, 'paper_reset');
    await pause(RETRY_MS);
  }
  throw new Refusal('wrong_state', 'Your paper orders are still being cancelled. Try again in a moment.');
}
