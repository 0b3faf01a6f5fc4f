import { Op } from 'sequelize';
import { dec } from '#core/money';
import { clearanceOf } from '#core/transfers/cards';
import { settlementIn, unsettledRows } from './bookedTransfer.js';
import { cardDepositRows, clearedBefore } from './cardDeposits.js';

function worthIn(book, priced) {
  const rowsOf = (table, values) => book.find(table, { ...values, account_id: book.accountId });
  const cash = ({ currency, available, held }) => ({ currency, amount: dec(available).plus(held) });
  const leaving = ({ currency, amount }) => ({ currency, amount: dec(amount).neg() });
  const holding = ({ symbol, currency, multiplier, last }) => ({
    currency,
    amount: dec(book.position(symbol).qty)
      .times(multiplier)
      .times(last ?? 0),
  });
  return [
    ...rowsOf('cash_balances').map(cash),
    ...rowsOf('transfers', { kind: 'withdraw', status: 'pending' }).map(leaving),
    ...priced.map(holding),
  ];
}

/** What a command must `load` so that `withdrawableIn(book, currency)` can say how much cash may leave the account. */
export async function prepareWithdrawable(ctx, account) {
  const now = ctx.clock.now();
  const own = { account_id: account.id };
  const recent = { ...own, method: 'card', paid_at: { [Op.gt]: clearedBefore(now) } };
  // A holding that is bought after this has no price, and so counts for nothing.
  const priced = (await ctx.db.models.Transfer.count({ where: recent }))
    ? (await ctx.accounts.value(account)).positions
    : [];
  return {
    load: [
      ...unsettledRows(account.id, now),
      ...cardDepositRows(account.user_id, now),
      { from: 'positions', by: own, where: 'qty <> 0' },
      { from: 'transfers', by: own, where: "status = 'pending'" },
    ],
    withdrawableIn(book, currency) {
      const settlement = settlementIn(ctx, book, currency);
      const clearance = clearanceOf(currency, settlement.settled, {
        deposits: book.find('transfers', { ...own, method: 'card' }),
        worth: worthIn(book, priced),
        fxRate: ctx.prices.fxRate(),
        now: book.now,
      });
      return { currency, ...settlement, ...clearance };
    },
  };
}
