import { formatMoney } from '#core/format';
import { dec, sumOf } from '#core/money';
import { pathTo } from '#core/paths';
import { historyRows, removeMovement, restate } from '#money/books';
import { venueFor } from '#trading/orders';
import { runOnce } from './applyAction.js';
import { incomeRows, isIncome, standingIncome, takeBackIncome } from './payIncome.js';
import { tellHolder } from './tellHolder.js';

const withAccounts = (Model, where) => Model.findAll({ where, include: 'account', raw: true, nest: true });

const INCOME = {
  payments: ({ db }, { id }) => withAccounts(db.models.Income, { action_id: id, reversed_at: null }),
  rows: (payment, action) => incomeRows(payment.account_id, action),
  takeBack(ctx, book, payment, action) {
    const standing = standingIncome(book, action);
    return standing && takeBackIncome(ctx, book, standing);
  },
};

const PAYOUT = {
  payments: ({ db }, { id }) => withAccounts(db.models.Movement, { ref_id: id, cause: 'delisting' }),
  rows: payment => historyRows(payment.account_id, payment.symbol),
  takeBack(ctx, book, payment) {
    const { symbol, amount, at, ref_id: refId } = book.get('movements', payment);
    const instrument = ctx.instruments.get(symbol);
    const entry = {
      kind: 'delisting',
      contra: venueFor(book.account, instrument),
      description: `Reversed: Paid out when ${symbol} was delisted`,
      effectiveAt: at,
      refId,
    };
    removeMovement(book, payment);
    restate(book, symbol, entry);
    book.post({ ...entry, currency: instrument.currency, amount: dec(amount).neg() });
    return formatMoney(amount, instrument.currency);
  },
};

async function relist({ db, instruments }, { id, symbol }) {
  const where = { kind: ['delisting', 'symbol_change'], symbol };
  const endings = await db.models.CorporateAction.scope('standing').findAll({ where, raw: true });
  if (endings.every(ending => ending.id === id)) await instruments.upsert([{ symbol, state: 'active' }]);
}

const paymentKindOf = action => (isIncome(action) ? INCOME : PAYOUT);

export async function previewReversal(ctx, action) {
  const paid = (await paymentKindOf(action).payments(ctx, action)).filter(({ account }) => account.type !== 'paper');
  const total = sumOf(paid, isIncome(action) ? 'gross' : 'amount');
  return { holders: paid.length, total, currency: ctx.instruments.get(action.symbol).currency };
}

/** Takes back what an action paid, by entries of the payment's own date. It is safe to repeat. */
export async function reverseAction(ctx, action) {
  const { id, kind, symbol, reversal_reason: reason } = action;
  const { payments, rows, takeBack } = paymentKindOf(action);
  const commands = (await payments(ctx, action)).map(payment => ({
    account: payment.account,
    load: rows(payment, action),
    mayOverdraw: true,
    decide(book) {
      const taken = takeBack(ctx, book, payment, action);
      if (!taken) return;
      const body = `${taken} was paid in error and has been taken back. Reason: ${reason}`;
      tellHolder(ctx, book, { kind, title: `${symbol} ${kind} reversed`, body });
      ctx.accounts.recordDebt(book, {
        cause: `a ${kind} was reversed`,
        explanation: `A ${symbol} payment that was made in error has been taken back.`,
        link: pathTo.portfolio({ tab: 'positions' }),
      });
    },
  }));
  await runOnce(ctx, `reverse action ${id}`, commands);
  if (kind === 'delisting') await relist(ctx, action);
  await ctx.db.models.CorporateAction.update({ reversed_at: ctx.clock.now() }, { where: { id, reversed_at: null } });
  return true;
}
