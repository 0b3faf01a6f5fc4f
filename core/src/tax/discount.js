import { addDays, DAY_MS, makeDate } from '../calendar/dates.js';
import { dec, toCents, ZERO } from '../money.js';
import { yearOfDate } from './years.js';

const FIRST_INDEXED_YEAR = 2028;

// `divisor` is 2 where half of a gain is discounted.
const RULES = {
  individual: { name: 'one half', divisor: 2, indexedFrom: FIRST_INDEXED_YEAR },
  trust: { name: 'one half', divisor: 2, indexedFrom: FIRST_INDEXED_YEAR },
  smsf: { name: 'one third', divisor: 3 },
};

/** Whether the law has replaced this kind of account's discount with indexation in `year`. */
export const isIndexed = (accountType, year) => year >= (RULES[accountType]?.indexedFrom ?? Infinity);
const hasDiscount = (accountType, year) => accountType in RULES && !isIndexed(accountType, year);
export const discountName = accountType => RULES[accountType]?.name ?? 'none';
export const discountOn = (gain, accountType) =>
  accountType in RULES ? toCents(dec(gain).div(RULES[accountType].divisor)) : ZERO;

/** The day after a purchase's anniversary. The anniversary of 29 February is 28 February. */
export function dayAfterAnniversary(boughtOn) {
  const [year, month, day] = boughtOn.split('-').map(Number);
  return addDays(makeDate(year + 1, month, month === 2 ? Math.min(day, 28) : day), 1);
}

/** Whether a gain on something bought and sold on these Sydney dates can be discounted. */
export const isDiscountable = ({ accountType, boughtOn, soldOn }) =>
  hasDiscount(accountType, yearOfDate(soldOn)) && soldOn >= dayAfterAnniversary(boughtOn);

/** The day from which a parcel that is held `today` can be sold with the discount, or null if it never can. */
export function discountDate({ accountType, boughtOn, today }) {
  const date = dayAfterAnniversary(boughtOn);
  return hasDiscount(accountType, yearOfDate(date > today ? date : today)) ? date : null;
}

/** That day and the days until it, which are 0 once it has come. Both are null for an option that expires first. */
export function discountWait({ expiry, ...parcel }) {
  const date = discountDate(parcel);
  // An option's last session closes on the next morning in Sydney.
  if (!date || (expiry && date > addDays(expiry, 1))) return { discount_from: null, discount_days: null };
  return { discount_from: date, discount_days: Math.max((Date.parse(date) - Date.parse(parcel.today)) / DAY_MS, 0) };
}
