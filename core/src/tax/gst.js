import { dec, toCents } from '../money.js';

/** GST is 10%, so it is an eleventh of a price that includes it. Only ASX brokerage does. */
export const gstIn = price => toCents(dec(price).div(11));
