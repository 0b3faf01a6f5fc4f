import { addDays, DAY_MS, makeDate } from '../calendar/dates.js';
import { dec, toCents, ZERO } from '../money.js';
import { isForeignOn } from './taxpayer.js';

/** The last day before indexation, at whose end each parcel's cost is reset to its value. */
export const RESET_DAY = '2027-06-30';

// `divisor` is 2 where half of a gain is discounted.
const RULES = {
  individual: { name: 'one half', divisor: 2, isIndexed: true },
  trust: { name: 'one half', divisor: 2, isIndexed: true },
  smsf: { name: 'one third', divisor: 3 },
};

/** Companies and foreign residents get neither the discount nor indexation. */
export const getsDiscount = (taxpayer, date) => taxpayer.type in RULES && !isForeignOn(taxpayer, date);
/** Whether indexation takes the place of the discount, for growth since the reset, in a sale on `date`. */
export const isIndexed = (taxpayer, date) =>
  date > RESET_DAY && getsDiscount(taxpayer, date) && Boolean(RULES[taxpayer.type].isIndexed);
export const discountName = accountType => RULES[accountType]?.name ?? 'none';
export const discountOn = (gain, accountType) =>
  accountType in RULES ? toCents(dec(gain).div(RULES[accountType].divisor)) : ZERO;

/** The day after a purchase's anniversary. The anniversary of 29 February is 28 February. */
export function dayAfterAnniversary(boughtOn) {
  const [year, month, day] = boughtOn.split('-').map(Number);
  return addDays(makeDate(year + 1, month, month === 2 ? Math.min(day, 28) : day), 1);
}

export const isHeldForAYear = (boughtOn, date) => date >= dayAfterAnniversary(boughtOn);

const NO_RELIEF = { relief: null, discount_from: null, discount_days: null };

/**
 * What holding a parcel for over a year earns, from which day, and the days until then, which are 0 once it has come.
 * The `relief` is 'discount', 'indexation', or 'both': the discount up to the reset and indexation after it.
 */
export function discountWait({ taxpayer, boughtOn, today, expiry }) {
  const from = dayAfterAnniversary(boughtOn);
  const soldOn = from > today ? from : today;
  // An option's last session closes on the next morning in Sydney.
  if (!getsDiscount(taxpayer, soldOn) || (expiry && from > addDays(expiry, 1))) return NO_RELIEF;
  const whenIndexed = boughtOn > RESET_DAY ? 'indexation' : 'both';
  return {
    relief: isIndexed(taxpayer, soldOn) ? whenIndexed : 'discount',
    discount_from: from,
    discount_days: (Date.parse(soldOn) - Date.parse(today)) / DAY_MS,
  };
}
