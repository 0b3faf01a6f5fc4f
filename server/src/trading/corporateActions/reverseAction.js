import { formatMoney } from '#core/format';
import { dec, sumOf } from '#core/money';
import { historyRows, restate } from '#money/books';
import { venueFor } from '#trading/orders';
import { runOnce } from './applyAction.js';
import { tellHolder } from './holders.js';
import { incomeRows, isIncome, standingIncome, takeBackIncome } from './payIncome.js';

const PAID_INCOME = `
  SELECT income.id, account_id, user_id, symbol, gross AS amount FROM income JOIN accounts ON accounts.id = account_id
  WHERE action_id = $1 AND reversed_at IS NULL`;
const PAID_OUT = `
  SELECT movements.id, account_id, user_id, type, symbol, amount FROM movements JOIN accounts ON accounts.id = account_id
  WHERE ref_id = $1 AND cause = 'delisting'`;

const INCOME = {
  payments: PAID_INCOME,
  rows: (payment, action) => incomeRows(payment.account_id, action),
  takeBack(ctx, book, payment, action) {
    const standing = standingIncome(book, action);
    return standing && takeBackIncome(book, standing);
  },
};

const PAYOUT = {
  payments: PAID_OUT,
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
    book.remove('movements', payment);
    restate(book, symbol, entry);
    book.post({ ...entry, currency: instrument.currency, amount: dec(amount).neg() });
    return formatMoney(amount, instrument.currency);
  },
};

async function relist({ db, instruments }, { id, symbol }) {
  const actions = await db.models.CorporateAction.findAll({
    where: { kind: ['delisting', 'symbol_change'], symbol, reversed_at: null },
  });
  if (!actions.some(other => other.id !== id && other.applied_at))
    await instruments.upsert([{ symbol, state: 'active' }]);
}

const paymentKindOf = action => (isIncome(action) ? INCOME : PAYOUT);

export async function previewReversal({ db, instruments }, action) {
  const paid = (await db.query(paymentKindOf(action).payments, [action.id])).filter(({ type }) => type !== 'paper');
  return { holders: paid.length, total: sumOf(paid, 'amount'), currency: instruments.get(action.symbol).currency };
}

/** Takes back what an action paid, by entries of the payment's own date. It is safe to repeat. */
export async function reverseAction(ctx, action) {
  const { id, kind, symbol, reversal_reason: reason } = action;
  const { payments, rows, takeBack } = paymentKindOf(action);
  const commands = (await ctx.db.query(payments, [id])).map(payment => ({
    account: { id: payment.account_id, user_id: payment.user_id },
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
        link: '/portfolio',
      });
    },
  }));
  await runOnce(ctx, `reverse action ${id}`, commands);
  if (kind === 'delisting') await relist(ctx, action);
  await ctx.db.models.CorporateAction.update({ reversed_at: ctx.clock.now() }, { where: { id, reversed_at: null } });
  return true;
}
