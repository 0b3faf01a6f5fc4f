import { Op } from 'sequelize';
import { dec, sumOf } from '#core/money';
import { checkCleared, clearanceOf } from '#core/transfers/cards';
import { settlementIn, unsettledRows } from './bookedTransfer.js';
import { cardDepositRows, clearedBefore } from './cardDeposits.js';

function worthIn(book, priced, leavingUnits) {
  const rowsOf = (table, values) => book.find(table, { ...values, account_id: book.accountId });
  const cash = ({ currency, available, held }) => ({ currency, amount: dec(available).plus(held) });
  const leaving = ({ currency, amount }) => ({ currency, amount: dec(amount).neg() });
  const holding = ({ symbol, currency, multiplier, last }) => ({
    currency,
    amount: dec(book.position(symbol).qty)
      .minus(
        sumOf(
          leavingUnits.flatMap(({ from, by }) => book.find(from, { ...by, symbol })),
          'qty',
        ),
      )
      .times(multiplier)
      .times(last ?? 0),
  });
  return [
    ...rowsOf('cash_balances').map(cash),
    ...rowsOf('transfers', { kind: 'withdraw', status: 'pending' }).map(leaving),
    ...priced.map(holding),
  ];
}

/**
 * What a command must `load` so that `withdrawableIn(book, currency)` can say how much cash may leave the account, and
 * `checkCleared(book)` whether the holdings that are set to leave it may.
 */
export async function prepareWithdrawable(ctx, account) {
  const now = ctx.clock.now();
  const own = { account_id: account.id };
  const byCard = { method: 'card', paid_at: { [Op.gt]: clearedBefore(now) } };
  const recent = { ...own, [Op.or]: [byCard, { clears_at: { [Op.gt]: now } }] };
  // A holding that is bought after this has no price, and so counts for nothing.
  const priced = (await ctx.db.models.Transfer.count({ where: recent }))
    ? (await ctx.accounts.value(account)).positions
    : [];
  const leavingUnits = ctx.hooks.leavingUnits(account.id);
  const standingIn = book => ({
    deposits: ['card', 'debit'].flatMap(method => book.find('transfers', { ...own, method })),
    worth: worthIn(book, priced, leavingUnits),
    fxRate: ctx.prices.fxRate(),
    now: book.now,
  });
  return {
    checkCleared: book => checkCleared(standingIn(book)),
    load: [
      ...leavingUnits,
      ...unsettledRows(account.id, now),
      ...cardDepositRows(account.user_id, now),
      { from: 'positions', by: own, where: 'qty <> 0' },
      { from: 'transfers', by: own, where: `(status = 'pending' OR clears_at > '${now.toISOString()}')` },
    ],
    withdrawableIn(book, currency) {
      const settlement = settlementIn(ctx, book, currency);
      const clearance = clearanceOf(currency, settlement.settled, standingIn(book));
      return { currency, ...settlement, ...clearance };
    },
  };
}
