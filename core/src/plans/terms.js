import { z } from 'zod';
import { checkAccountActive } from '../accounts.js';
import { approvalSubject } from '../approvalSubject.js';
import { addDays } from '../calendar/dates.js';
import { givenDate } from '../calendar/schemas.js';
import { formatDecimal } from '../format.js';
import { hundredths } from '../hundredths.js';
import { CURRENCIES, dec, sum } from '../money.js';
import { Refusal } from '../refusal.js';
import { investableClasses, marketsOf } from './markets.js';
import { FREQUENCIES, todayFor } from './schedule.js';

// These are kept apart so that the app can start without loading the schemas.
export { hasCoins, investableClasses, marketsOf } from './markets.js';

export const MAX_LEGS = 20;
export const MIN_AMOUNT = 10;
export const MAX_NAME_LENGTH = 60;
const MAX_DAYS_TO_START = 3660;

const symbol = z.string().trim().toUpperCase().min(1).max(32);
const percentage = hundredths('Enter a percentage');
const amount = hundredths('Enter an amount');
const currency = z.enum(CURRENCIES);
const date = givenDate('Enter a date');
const name = z.string().trim().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
const legsOf = leg =>
  z
    .array(leg)
    .min(1, 'Add at least one ETF or share')
    .max(MAX_LEGS, `Choose at most ${MAX_LEGS} ETFs or shares`)
    .refine(legs => new Set(legs.map(each => each.symbol)).size === legs.length, 'Each ETF or share can be there once');

export const planTermsSchema = z.object({
  name: name.nullish(),
  legs: legsOf(z.object({ symbol, pct: percentage })),
  amount,
  currency,
  frequency: z.enum(FREQUENCIES),
  start_date: date,
  end_date: date.nullish(),
  keep_to_targets: z.boolean().optional(),
});

export const basketTermsSchema = z.object({
  name: name.min(1, 'Give the basket a name'),
  legs: legsOf(z.object({ symbol, weight: percentage })),
});

export const investmentSchema = z.object({ amount, currency });

export function checkTotals100(percentages) {
  const total = sum(percentages);
  if (!total.eq(100)) {
    throw new Refusal('weights_not_100', `The percentages must total 100. They total ${formatDecimal(total, 0, 2)}.`, {
      field: 'legs',
    });
  }
}

export function checkAmount(investment) {
  if (dec(investment.amount).lt(MIN_AMOUNT)) {
    throw new Refusal('below_minimum', `Minimum ${investment.currency} ${MIN_AMOUNT}`, { field: 'amount' });
  }
}

/** `saved` is the plan that is being edited, whose own dates may have passed. */
export function checkDates(terms, now, saved = {}) {
  const invalid = (field, message) => new Refusal('invalid_request', message, { field });
  const today = todayFor(marketsOf(terms.legs), now);
  if (terms.start_date !== saved.start_date) {
    if (terms.start_date < today) throw invalid('start_date', 'The start date has passed. Choose today or later.');
    if (terms.start_date > addDays(today, MAX_DAYS_TO_START)) throw invalid('start_date', 'Start within ten years');
  }
  if (!terms.end_date) return;
  if (terms.end_date < terms.start_date) throw invalid('end_date', 'The end date is before the start date');
  if (terms.end_date !== saved.end_date && terms.end_date < today) throw invalid('end_date', 'The end date has passed');
}

export function checkInvestable(legSymbol, instrument, account) {
  const refuse = (code, problem) => new Refusal(code, `${legSymbol} ${problem}`, { field: 'legs' });
  if (!instrument) throw refuse('invalid_request', 'is not a known symbol');
  if (!investableClasses(account).includes(instrument.class)) {
    if (instrument.class !== 'crypto') throw refuse('invalid_request', 'is not an ETF, a share or a coin');
    throw refuse('disclosure_required', 'is a coin. Turn on crypto for this account first.');
  }
  if (instrument.state === 'delisted') throw refuse('not_tradable', 'is no longer listed. Remove or replace it.');
}

export function checkCanInvest(account) {
  checkAccountActive(account);
  if (account.type === 'paper') throw new Refusal('paper_account', 'Plans and baskets are for real accounts');
}

export const planApproval = (accountId, terms) => approvalSubject('plan', { account_id: accountId, ...terms });
export const planChangeApproval = (planId, changes) => approvalSubject('plan_change', { id: planId, ...changes });
/** An extra run of a plan, or a basket's "Invest". The legs are named, so that an edit made meanwhile voids it. */
export const investApproval = (source, run) =>
  approvalSubject('invest', { of: source.id, legs: source.legs, id: run.id, amount: run.amount, in: run.currency });
