import { CURRENCIES } from '../money.js';

export const VENUES = {
  us_broker: { market: 'US', currency: 'USD', label: 'US broker', noun: 'broker' },
  asx_broker: { market: 'ASX', currency: 'AUD', label: 'ASX broker', noun: 'broker' },
  crypto_provider: { market: 'CRYPTO', currency: 'USD', label: 'crypto provider', noun: 'provider' },
};

/** Whether a statement counts a trade from the day it is made, or from the day it settles. */
export const BASES = ['trade', 'settlement'];

/** Every comparison that a day's close needs. The `subject` is a venue or a currency. */
export const CHECKS = [
  ...Object.keys(VENUES).flatMap(subject => ['trades', 'holdings'].map(kind => ({ kind, subject }))),
  ...CURRENCIES.map(subject => ({ kind: 'bank', subject })),
];

/** What can lie between customers' cash and the bank's balance. */
export const BANK_PARTS = {
  unsettled: 'Unsettled trades',
  uncleared: 'Uncleared deposits',
  uncredited: 'Received and not credited',
  in_flight: 'Payments in flight',
  income: 'Income not yet received',
  house: "The house's own money",
  unexplained: 'Unexplained',
};
