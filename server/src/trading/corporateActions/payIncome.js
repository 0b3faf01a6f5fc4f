import { dividendFor } from '#core/dividends';
import { formatMoney, formatPrice, formatQty } from '#core/format';
import { dec } from '#core/money';
import { inAud } from '#core/valuation';
import { holdersAt } from './sql.js';
import { tellHolder } from './tellHolder.js';

export const isIncome = action => action.kind === 'dividend' || action.kind === 'distribution';

/** Posts an income row's cash and tax or, once the row is reversed, their opposites. */
function postIncome(book, { id, kind, symbol, currency, ...income }) {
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
  const paid = `${symbol} ${kind}: ${formatQty(income.qty)} at ${formatPrice(income.per_unit)}`;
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
export function takeBackIncome(book, standing) {
  const income = book.update('income', standing, { reversed_at: book.now });
  postIncome(book, income);
  return formatMoney(dec(income.gross).minus(income.withheld), income.currency);
}

export function payIncome(ctx, book, action, { qty, hasTaxNumber, fxRate }) {
  const { kind, symbol, terms } = action;
  const { market, currency } = ctx.instruments.get(symbol);
  const { gross, withheld, franked, franking_credit } = dividendFor({
    qty,
    market,
    hasTaxNumber,
    perUnit: terms.amount,
    frankedPct: terms.franked_pct,
    companyTaxPct: terms.company_tax_pct,
    withholdingPct: terms.withholding_pct,
  });
  if (gross.eq(0)) return;

  const income = book.insert('income', {
    account_id: book.accountId,
    action_id: action.id,
    kind,
    symbol,
    qty,
    per_unit: terms.amount,
    currency,
    gross,
    withheld,
    fx_rate: fxRate,
    gross_aud: inAud(gross, currency, fxRate),
    withheld_aud: inAud(withheld, currency, fxRate),
    franked_aud: franked,
    franking_credit_aud: franking_credit,
    ex_date: action.date,
    paid_at: action.due_at,
  });
  postIncome(book, income);

  const afterTax = withheld.gt(0) ? `, after ${formatMoney(withheld, currency)} of tax was withheld` : '';
  const body = `${formatMoney(gross.minus(withheld), currency)} was added to your cash${afterTax}.`;
  tellHolder(ctx, book, { kind, title: `${symbol} paid a ${action.is_special ? 'special ' : ''}${kind}`, body });
}

/** The books commands that pay everyone who held units when the ex-date began. */
export async function incomeCommands(ctx, action) {
  const commands = [];
  const fxRate = await ctx.prices.fxRateAt(action.due_at);
  for (const { qty, ...account } of await holdersAt(ctx.db, action.symbol, action.terms.entitled_before)) {
    const holder = { qty, hasTaxNumber: await ctx.onboarding.hasTaxNumber(account), fxRate };
    commands.push({ account, decide: book => payIncome(ctx, book, action, holder) });
  }
  return commands;
}
