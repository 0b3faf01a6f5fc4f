import { sydneyDate } from '#core/calendar/dates';
import { incomeFrom } from '#core/dividends';
import { formatMoney, formatPrice, formatQty } from '#core/format';
import { dec } from '#core/money';
import { pathTo } from '#core/paths';
import { INCOME_KINDS } from './models.js';
import { holdersAt } from './sql.js';
import { tellHolder } from './tellHolder.js';

export const isIncome = action => INCOME_KINDS.includes(action.kind);
export const paymentName = ({ kind, is_special, terms }) =>
  [terms.label, is_special && 'special', kind].filter(Boolean).join(' ');
export const incomeLink = () => pathTo.portfolio({ tab: 'income' });

/** The accounts that a payment goes to, each with its `qty`. Until the ex-date, they are those that hold units so far. */
export const entitledHolders = ({ db }, { symbol, terms }) => holdersAt(db, symbol, terms.entitled_before);

/** Posts an income row's cash and tax or, once the row is reversed, their opposites. */
function postIncome(book, { id, kind, symbol, currency, ...income }, name = kind) {
  const [sign, prefix] = income.reversed_at ? [-1, 'Reversed: '] : [1, ''];
  const post = (amount, text, entry) =>
    book.post({
      ...entry,
      currency,
      amount: amount.times(sign),
      description: prefix + text,
      refId: id,
      effectiveAt: income.paid_at,
    });
  const paid = `${symbol} ${name}: ${formatQty(income.qty)} at ${formatPrice(income.per_unit)}`;
  post(dec(income.gross), paid, { contra: 'issuers', kind });
  post(dec(income.withheld).neg(), `Tax withheld from the ${symbol} ${kind}`, {
    contra: 'tax_withheld',
    kind: 'tax_withheld',
  });
}

export const incomeRows = (accountId, action) => [
  { from: 'income', by: { account_id: accountId, action_id: action.id } },
];

/** What the account has been paid under `action`, if that stands. Needs `incomeRows`. */
export const standingIncome = (book, action) =>
  book.find('income', { account_id: book.accountId, action_id: action.id }).find(income => !income.reversed_at);

/** Gives the cash that was taken back, in words. */
export function takeBackIncome(ctx, book, standing) {
  const income = book.update('income', standing, { reversed_at: book.now });
  postIncome(book, income);
  ctx.hooks.onIncomeChanged(book, income);
  return formatMoney(dec(income.gross).minus(income.withheld), income.currency);
}

export function payIncome(ctx, book, action, holder) {
  const { kind, symbol, terms } = action;
  const figures = incomeFrom(terms, ctx.instruments.get(symbol), { ...holder, paidOn: sydneyDate(action.due_at) });
  const { gross, withheld, currency } = figures;
  if (gross.eq(0)) return;

  const income = book.insert('income', {
    ...figures,
    account_id: book.accountId,
    action_id: action.id,
    kind,
    symbol,
    ex_date: action.date,
    paid_at: action.due_at,
  });
  postIncome(book, income, paymentName(action));
  ctx.hooks.onIncomeChanged(book, income);

  const afterTax = withheld.gt(0) ? `, after ${formatMoney(withheld, currency)} of tax was withheld` : '';
  const body = `${formatMoney(gross.minus(withheld), currency)} was added to your cash${afterTax}.`;
  tellHolder(ctx, book, { kind, title: `${symbol} paid a ${paymentName(action)}`, body, link: incomeLink() });
}

/** The books commands that pay everyone who held units when the ex-date began. */
export async function incomeCommands(ctx, action) {
  const commands = [];
  const fxRate = await ctx.prices.fxRateAt(action.due_at);
  for (const { qty, ...account } of await entitledHolders(ctx, action)) {
    const holder = { qty, ...(await ctx.onboarding.taxStatusOf(account)), fxRate };
    commands.push({ account, decide: book => payIncome(ctx, book, action, holder) });
  }
  return commands;
}
