import { convert, dec, max, percentOf, sum, toCents } from '../money.js';
import { chargesFor, costWithin } from '../orders/charges.js';
import { venueAmount } from '../orders/prices.js';
import { tradeOf } from '../orders/pricing.js';
import { takesFractions } from '../orders/sizes.js';
import { daysBetween } from '../performance/rates.js';
import { dueAfter } from './schedule.js';

// A shorter past says more about luck than about the mix.
const LEAST_DAYS = 350;

/** What is left of a leg's `share` of each payment after fees. One that saves up pays them only when it buys. */
function afterFees({ instrument, quote }, share, currency, { rates, fxRate }) {
  const trade = tradeOf({ side: 'buy', pay_currency: currency }, instrument, rates);
  const smallest = takesFractions(instrument) ? rates.fractional_min : (quote?.ask ?? rates.fractional_min);
  const order = toCents(
    max(convert(share, currency, instrument.currency, fxRate), chargesFor(trade, 1, smallest).total),
  );
  return share.times(venueAmount(trade, costWithin(trade, order))).div(order);
}

/**
 * What `amount` at each due date would have become, over the days on which every leg has a value.
 * `legs` are `{ instrument, quote, pct, history }`, each history from `totalReturn` in `currency`.
 * Gives null where that is less than about a year.
 */
export function pastGrowth({ legs, amount, currency, frequency }, facts) {
  const values = legs.map(({ history }) => new Map(history.map(step => [step.date, step.value])));
  const dates = [...values[0].keys()].filter(date => values.every(valueOn => valueOn.get(date) > 0));
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || daysBetween(from, to) < LEAST_DAYS) return null;

  const invested = legs.map(leg => afterFees(leg, percentOf(amount, leg.pct), currency, facts));
  const units = legs.map(() => 0);
  const points = [];
  let [due, payments] = [from, 0];
  for (const date of dates) {
    if (date < due && date !== to) continue;
    for (; due <= date; due = dueAfter({ start_date: from, frequency }, due)) {
      payments += 1;
      invested.forEach((share, at) => (units[at] += share.toNumber() / values[at].get(date)));
    }
    const value = toCents(sum(units.map((held, at) => held * values[at].get(date))));
    points.push({ date, money_in: dec(amount).times(payments), value });
  }
  const { money_in, value } = points.at(-1);
  return { from, to, payments, money_in, value, fees: toCents(money_in.minus(sum(invested).times(payments))), points };
}
