import { dec, percentOf, roundDown, toCents, ZERO } from '../money.js';
import { isEntity, usTaxFormExpiry } from '../onboarding/kinds.js';

const US_TREATY_PCT = 15;
const US_FULL_PCT = 30;
export const NO_TAX_NUMBER_PCT = 47;
export const FOREIGN_RESIDENT_PCT = { interest: 10, unfranked: 30 };

/** The fields that pick out the application which holds an account's tax file status. */
export const taxFormOf = account =>
  isEntity(account.type) ? { account_id: account.id } : { user_id: account.user_id, kind: 'identity' };

/** Whether an application quotes a TFN, an ABN in its place, or an exemption. */
export const quotesTaxNumber = details => ['tfn', 'abn', 'exempt'].includes(details?.tax_status);

/** A foreign resident needs no TFN, and pays a final tax instead. For want of one, the tax office takes whole dollars only. */
export function australianTaxOn(amount, { hasTaxNumber, isForeign }, income) {
  if (isForeign) return toCents(percentOf(amount, FOREIGN_RESIDENT_PCT[income]));
  return hasTaxNumber ? ZERO : roundDown(percentOf(amount, NO_TAX_NUMBER_PCT), 0);
}

/** Whether a foreign resident's payment lost that final tax, and not an amount that a return can claim back. */
export function isFinallyTaxed({ kind, gross, franked_aud, withheld }) {
  if (!(withheld > 0)) return false;
  const income = kind === 'yield' ? 'interest' : 'unfranked';
  return australianTaxOn(dec(gross).minus(franked_aud), { isForeign: true }, income).eq(withheld);
}

/** From the dates on which an account's W-8s were signed: when the last expires, and the gaps between them. */
export function usFormCover(signings) {
  const dates = [...signings].sort();
  const gaps = dates.slice(1).map((before, index) => ({ after: usTaxFormExpiry(dates[index]), before }));
  return {
    usFormExpiresOn: dates.length > 0 ? usTaxFormExpiry(dates.at(-1)) : null,
    usFormLapses: gaps.filter(({ after, before }) => after < before),
  };
}

/** The treaty's rate needs a W-8 that is in force on the day of payment. */
export function usTaxOn(amount, { usFormExpiresOn, usFormLapses = [], paidOn }) {
  const hasNone =
    paidOn > usFormExpiresOn || usFormLapses.some(({ after, before }) => paidOn > after && paidOn < before);
  return toCents(percentOf(amount, hasNone ? US_FULL_PCT : US_TREATY_PCT));
}
