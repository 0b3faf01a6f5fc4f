import { addDays } from '#core/calendar/dates';
import { ZERO } from '#core/money';
import { VENUES } from '#core/reconciling/checks';
import { tradedBefore } from '#core/reconciling/days';
import { venueCashByHour } from './sql.js';

/** What is `payable` to each venue, net, on each settlement date from `from` to `to`. */
export async function settlementsBetween({ db, clock, controls }, from, to) {
  const calendar = controls.calendar();
  const settlements = new Map();
  for (const [venue, { market, currency }] of Object.entries(VENUES)) {
    const cutOffOf = date => tradedBefore(calendar, market, date, 'settlement');
    for (const { hour, amount, count } of await venueCashByHour(db, venue, cutOffOf(addDays(from, -1)), cutOffOf(to))) {
      const { date } = calendar.settlement(market, hour);
      const soFar = settlements.get(venue + date) ?? {
        date,
        venue,
        currency,
        payable: ZERO,
        count: 0,
        is_final: cutOffOf(date) <= clock.now(),
      };
      settlements.set(venue + date, { ...soFar, payable: soFar.payable.minus(amount), count: soFar.count + count });
    }
  }
  return [...settlements.values()].sort((a, b) => a.date.localeCompare(b.date));
}
