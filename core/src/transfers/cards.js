import { DAY_MS, formatSydneyTime } from '../calendar/dates.js';
import { formatAmount, formatDecimal } from '../format.js';
import { CASH_PLACES, convert, dec, max, min, roundDown, sumOf, ZERO } from '../money.js';
import { Refusal } from '../refusal.js';
import { otherCurrency } from './cash.js';
import { MAX_CARD_DEPOSIT } from './requests.js';

const CARD_LIMIT_DAYS = 7;
export const CARD_CLEARING_DAYS = 10;

const daysAfter = (instant, days) => new Date(instant.getTime() + days * DAY_MS);

/** How much more a user may deposit by card. Their `deposits` count while they wait to be paid, and even if reversed. */
export function cardLimitLeft(deposits, now) {
  const counts = ({ status, paid_at: paidAt }) =>
    status === 'pending' || (paidAt && daysAfter(paidAt, CARD_LIMIT_DAYS) > now);
  return max(dec(MAX_CARD_DEPOSIT).minus(sumOf(deposits.filter(counts), 'amount')), 0);
}

export function checkCardLimit(amount, left) {
  if (dec(amount).lte(left)) return;
  const limit = `Card deposits can total ${formatDecimal(MAX_CARD_DEPOSIT, 0)} in ${CARD_LIMIT_DAYS} days, unpaid ones included`;
  throw new Refusal('card_limit', `${limit}, and you have ${formatAmount(left)} left. Use a bank transfer for more.`);
}

const unclearedOf = ({ deposits, now }) =>
  deposits
    .filter(deposit => deposit.status === 'done')
    .map(deposit => ({ ...deposit, clears_at: deposit.clears_at ?? daysAfter(deposit.paid_at, CARD_CLEARING_DAYS) }))
    .filter(deposit => deposit.clears_at > now);

const lastToClear = uncleared => new Date(Math.max(...uncleared.map(deposit => deposit.clears_at)));

/** What the account is worth beyond its `uncleared` deposits, in `currency`. */
function spareOf(currency, uncleared, { worth, fxRate }) {
  const totalIn = (asset, rows) =>
    sumOf(
      rows.filter(row => row.currency === asset),
      'amount',
    );
  const spareIn = asset => totalIn(asset, worth).minus(totalIn(asset, uncleared));
  const other = otherCurrency(currency);
  if (!fxRate) return spareIn(other).lt(0) ? spareIn(other) : spareIn(currency);
  return spareIn(currency).plus(convert(spareIn(other), other, currency, fxRate));
}

/**
 * Takes out of the `settled` cash in `currency` what has to stay, so that the account is still worth its uncleared
 * `deposits`. `worth` lists its cash and holdings, less whatever is on its way out, each as `{ currency, amount }`.
 */
export function clearanceOf(currency, settled, standing) {
  const uncleared = unclearedOf(standing);
  if (uncleared.length === 0) return { settled, uncleared: ZERO, clears_at: null };
  const free = min(settled, roundDown(max(spareOf(currency, uncleared, standing), 0), CASH_PLACES));
  const clearsAt = free.lt(settled) ? lastToClear(uncleared) : null;
  return { settled: free, uncleared: dec(settled).minus(free), clears_at: clearsAt };
}

/** For holdings that are to leave, and are already out of the account's `worth`: the rest must cover its uncleared deposits. */
export function checkCleared(standing) {
  const uncleared = unclearedOf(standing);
  if (uncleared.length === 0 || spareOf('AUD', uncleared, standing).gte(0)) return;
  const when = formatSydneyTime(lastToClear(uncleared));
  throw new Refusal(
    'uncleared_deposit',
    `The account must keep the value of its recent deposits until they clear, by ${when}. Move less, or wait until then.`,
  );
}
