import { addDays } from '../calendar/dates.js';
import { convert, dec, sumIfKnown, toCents } from '../money.js';

// The Reserve Bank publishes nothing on weekends and holidays. Easter with Anzac Day is its longest break.
const LONGEST_BREAK_DAYS = 5;

function rateOn(rates, date) {
  for (let back = 0; back <= LONGEST_BREAK_DAYS; back += 1) {
    const rate = rates.get(addDays(date, -back));
    if (rate) return rate;
  }
  return undefined;
}

/**
 * What a purchase cost, from the `{ amount, currency }` that were `paid`. `rates` maps a date to its USD for one AUD.
 * Gives `cost_aud`, null if unknown, and any `doubt` about it.
 */
export function costInAud({ date, paid, aud_per_usd: ownRate }, rates) {
  if (!paid) return { cost_aud: null, doubt: 'no_cost' };
  let doubt;
  const parts = paid.map(({ amount, currency }) => {
    if (currency === 'AUD' || Number(amount) === 0) return amount;
    const rate = currency === 'USD' && rateOn(rates, date);
    if (rate) return convert(amount, 'USD', 'AUD', rate);
    doubt = ownRate ? 'own_rate' : 'no_rate';
    return ownRate ? dec(amount).times(ownRate) : null;
  });
  const cost = sumIfKnown(parts);
  return { cost_aud: cost && toCents(cost), doubt: cost?.eq(0) ? 'free' : doubt };
}
