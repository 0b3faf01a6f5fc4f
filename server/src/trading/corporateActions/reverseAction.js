import { CAPITAL_KINDS, ENDING_KINDS } from '#core/corporateActions/outcomes';
import { formatMoney } from '#core/format';
import { dec, sumOf } from '#core/money';
import { pathTo } from '#core/paths';
import { historyRows, removeMovement, restate } from '#money/books';
import { venueFor } from '#trading/orders';
import { runOnce } from './applyAction.js';
import { cashOf } from './capital/bookOutcome.js';
import { capitalCommands } from './capital/commands.js';
import { incomeRows, isIncome, standingIncome, takeBackIncome } from './payIncome.js';
import { restateAll } from './restateActions.js';
import { withNamesNow } from './sql.js';
import { tellHolder } from './tellHolder.js';

const DELISTING_KINDS = ['delisting', ...ENDING_KINDS];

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
  const where = { kind: [...DELISTING_KINDS, 'symbol_change'], symbol };
  const endings = await db.models.CorporateAction.scope('standing').findAll({ where, raw: true });
  if (endings.every(ending => ending.id === id)) await instruments.upsert([{ symbol, state: 'active' }]);
}

const paymentKindOf = action => (isIncome(action) ? INCOME : PAYOUT);

export async function previewReversal(ctx, action) {
  const isCapital = CAPITAL_KINDS.includes(action.kind);
  const all = await (isCapital
    ? withAccounts(ctx.db.models.Movement, { ref_id: action.id })
    : paymentKindOf(action).payments(ctx, action));
  const paid = all.filter(({ account }) => account.type !== 'paper');
  return {
    holders: new Set(paid.map(payment => payment.account_id)).size,
    total: isCapital ? cashOf(paid) : sumOf(paid, isIncome(action) ? 'gross' : 'amount'),
    currency: ctx.instruments.get(action.symbol).currency,
  };
}

/** Null while the venue still has sales of the units that are to be taken back. */
async function capitalReversals(ctx, { id }) {
  const action = await withNamesNow(ctx.db, id);
  const commands = await capitalCommands(ctx, action);
  if (!action.into_now) return commands;
  const where = { symbol: action.into_now, side: 'sell', account_id: commands.map(({ account }) => account.id) };
  const openSales = () => ctx.db.models.Order.scope('open', 'head').findAll({ where });
  await ctx.orders.cancel(await openSales(), 'action_reversed');
  return (await openSales()).length > 0 ? null : commands;
}

async function paymentReversals(ctx, action) {
  const { kind, symbol, reversal_reason: reason } = action;
  const { payments, rows, takeBack } = paymentKindOf(action);
  return (await payments(ctx, action)).map(payment => ({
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
}

/** Undoes an action, by entries of its own date. It is safe to repeat, and says whether it is finished. */
export async function reverseAction(ctx, action) {
  const { id, kind } = action;
  const isCapital = CAPITAL_KINDS.includes(kind);
  const commands = await (isCapital ? capitalReversals : paymentReversals)(ctx, action);
  if (!commands) return false;
  await runOnce(ctx, `reverse action ${id}`, commands);
  if (DELISTING_KINDS.includes(kind)) await relist(ctx, action);
  await ctx.db.models.CorporateAction.update({ reversed_at: ctx.clock.now() }, { where: { id, reversed_at: null } });
  if (isCapital) await restateAll(ctx);
  return true;
}
