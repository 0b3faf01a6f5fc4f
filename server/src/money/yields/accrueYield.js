import { Op } from 'sequelize';
import { addDays, formatDate, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { CURRENCIES } from '#core/money';
import { isForeignResident } from '#core/tax/taxpayer';
import { australianTaxOn, quotesTaxNumber, taxFormOf } from '#core/tax/withholding';
import { payableYield } from '#core/transfers/cash';
import { accrue } from '#core/yields/accrue';
import { accountOf } from '#money/books';

const BATCH = 250;

/** Rows to load in order to `catchUp` or `payOut`. */
export const yieldRows = ({ id, user_id }) => [
  { from: 'yield_accounts', by: { account_id: id } },
  { from: 'applications', by: { account_id: id } },
  { from: 'applications', by: { user_id, kind: 'identity' } },
];

function statusOf(book) {
  const { details } = book.find('applications', taxFormOf(book.account))[0] ?? {};
  return { hasTaxNumber: quotesTaxNumber(details), isForeign: isForeignResident(details) };
}

const taxOn = (book, amount) => australianTaxOn(amount, statusOf(book), 'interest');

/** Notes the balance before each day's first change, so that a day that is accrued late earns on what it ended with. */
export function noteOpening(book, currency) {
  if (!book.account.yield_enabled) return;
  const { available, openings } = book.cash(currency);
  book.annotateCash(currency, { openings: { [sydneyDate(book.now)]: available, ...openings } });
}

function pay(book, currency, { date, amount }, effectiveAt) {
  const description = `Yield to ${formatDate(addDays(date, -1))}`;
  book.post({ currency, amount, contra: 'yield', kind: 'yield', description, effectiveAt });
  const withheld = {
    contra: 'tax_withheld',
    kind: 'tax_withheld',
    description: `Tax withheld from yield: ${statusOf(book).isForeign ? 'foreign resident' : 'no TFN given'}`,
  };
  book.post({ ...withheld, currency, amount: taxOn(book, amount).neg(), effectiveAt });
  book.annotateCash(currency, { paid_yield: amount.plus(book.cash(currency).paid_yield) });
}

/** Accrues every day that has ended since the account was last accrued. The day moves on with the money, so never twice. */
function catchUp(ctx, book) {
  const progress = book.get('yield_accounts', { account_id: book.accountId });
  const today = sydneyDate(book.now);
  if (!progress || progress.accrued_until >= today) return;
  const isEarning = book.account.yield_enabled && book.account.state !== 'closed';
  const period = { from: progress.accrued_until, today, isEarning, feeTable: ctx.controls.fees() };

  for (const currency of CURRENCIES) {
    const { days, payments, accrued } = accrue(book.cash(currency), period);
    for (const day of days) book.insert('yield_days', { ...day, account_id: book.accountId, currency });
    for (const payment of payments) pay(book, currency, payment, startOfSydneyDay(payment.date));
    book.annotateCash(currency, { accrued_yield: accrued, openings: {} });
  }

  const isOwed = CURRENCIES.some(currency => payableYield(book.cash(currency)).gt(0));
  if (isEarning || isOwed) book.update('yield_accounts', progress, { accrued_until: today });
  else book.remove('yield_accounts', progress);
  ctx.accounts.announce(book);
}

/**
 * For someone who is emptying a balance: pays the accrued yield's whole cents now, and drops the fraction.
 * Gives the tax that was withheld from them.
 */
export function payOut(ctx, book, currency) {
  catchUp(ctx, book);
  const amount = payableYield(book.cash(currency));
  pay(book, currency, { date: sydneyDate(book.now), amount });
  book.annotateCash(currency, { accrued_yield: '0' });
  return taxOn(book, amount);
}

/** Accrues the days gone by as they were, then sets the switch. */
export const switchYield = (ctx, account, isOn) =>
  ctx.books.run({
    account,
    load: yieldRows(account),
    decide(book) {
      catchUp(ctx, book);
      const progress = { account_id: account.id, user_id: account.user_id, accrued_until: sydneyDate(book.now) };
      if (isOn && !book.get('yield_accounts', progress)) book.insert('yield_accounts', progress);
      ctx.accounts.change(book, { yield_enabled: isOn });
    },
  });

export async function accrueDue(ctx, now) {
  const where = { accrued_until: { [Op.lt]: sydneyDate(now) } };
  const due = await ctx.db.models.YieldAccount.findAll({ where, order: ['accrued_until'], limit: BATCH, raw: true });
  const commandFor = row => ({
    account: accountOf(row),
    load: yieldRows(accountOf(row)),
    decide: book => catchUp(ctx, book),
  });
  return (await Promise.all(due.map(row => ctx.books.run(commandFor(row))))).length;
}
