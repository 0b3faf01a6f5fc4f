import { percentOf, roundDown, toCents, ZERO } from '../money.js';
import { isEntity } from '../onboarding/kinds.js';

const US_TREATY_PCT = 15;
const US_FULL_PCT = 30;
export const NO_TAX_NUMBER_PCT = 47;

/** The fields that pick out the application which holds an account's tax file status. */
export const taxFormOf = account =>
  isEntity(account.type) ? { account_id: account.id } : { user_id: account.user_id, kind: 'identity' };

/** Whether an application quotes a TFN, an ABN in its place, or an exemption. */
export const quotesTaxNumber = details => ['tfn', 'abn', 'exempt'].includes(details?.tax_status);

/** The tax office takes whole dollars only. */
export const australianTaxOn = (amount, { hasTaxNumber }) =>
  hasTaxNumber ? ZERO : roundDown(percentOf(amount, NO_TAX_NUMBER_PCT), 0);

/** The treaty's rate needs a W-8 that is in force on the day of payment. */
export const usTaxOn = (amount, { usFormExpiresOn, paidOn }) =>
  toCents(percentOf(amount, paidOn > usFormExpiresOn ? US_FULL_PCT : US_TREATY_PCT));
