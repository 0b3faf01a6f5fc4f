import { CASH_PLACES, convert, dec, percentOf, roundDown, roundUp, ZERO } from '../money.js';
import { Refusal } from '../refusal.js';
import { otherCurrency } from './cash.js';

const HELD_RATE_BAND_PCT = '0.25';

/** Too little to leave behind, so it may be converted whatever it gives. */
const isDust = amount => dec(amount).lt(1);

/** Whether a request takes the last cents of a `balance`. Cash on hold could be freed, a little at a time, to do so again. */
export const sweepsDust = ({ everything, amount }, balance) =>
  Boolean(everything) && isDust(amount) && dec(balance.held).eq(0);

/** What `amount` of `currency` becomes at the mid `rate`. The fee comes out of the amount, unless it `isSweep`. */
export function priceConversion({ amount, currency, isSweep }, rate, rates) {
  const fee = isSweep ? ZERO : roundUp(percentOf(amount, rates.fx_pct), CASH_PLACES);
  const to = otherCurrency(currency);
  const received = roundDown(convert(dec(amount).minus(fee), currency, to, rate), CASH_PLACES);
  if (received.lte(0) && !isSweep)
    throw new Refusal('below_minimum', 'That is too little to give a cent after the fee');
  return { fee, fx_rate: rate, to_currency: to, to_amount: received };
}

/**
 * Whether a conversion that was priced at a held rate may go ahead. Whatever the fee table says, it must not give
 * more than it takes at the live rate, or repeating it would make money.
 */
export function standsAt(liveRate, { amount, currency, fx_rate: heldRate, to_amount: received, to_currency: to }) {
  const isInBand = dec(liveRate).minus(heldRate).abs().lte(percentOf(heldRate, HELD_RATE_BAND_PCT));
  return isInBand && convert(amount, currency, to, liveRate).gte(received);
}
