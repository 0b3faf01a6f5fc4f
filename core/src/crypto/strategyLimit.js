import { z } from 'zod';
import { formatDecimal } from '../format.js';
import { dec, percentOf, roundTo, sum, ZERO } from '../money.js';

const LIMIT_PROBLEM = 'Enter a percentage above 0 and up to 100, with at most two decimals';

export const limitSchema = z
  .string()
  .regex(/^\d{1,3}(\.\d{1,2})?$/, { error: LIMIT_PROBLEM, abort: true })
  .refine(text => dec(text).gt(0) && dec(text).lte(100), LIMIT_PROBLEM);

export const formatShare = pct => `${formatDecimal(pct, 0, 2)}%`;
export const isCoin = position => position.class === 'crypto';

const coinsValue = positions => sum(positions.filter(isCoin).map(position => position.market_value_aud ?? 0));

/** A valued account as its limit sees it: with what its holder has declared `elsewhere`, if anything. */
export function wholeFund(valued, elsewhere) {
  if (!elsewhere) return valued;
  return {
    ...valued,
    positions: [...valued.positions, { class: 'crypto', market_value_aud: elsewhere.coins_aud }],
    total_value: sum([valued.total_value, elsewhere.coins_aud, elsewhere.other_assets_aud]),
    is_partial: valued.is_partial || elsewhere.is_partial,
    has_elsewhere: true,
  };
}

/** What a share is of, in a sentence. */
export const measuredAgainst = fund => (fund.has_elsewhere ? 'all that is held here and elsewhere' : 'the account');

/** Crypto as a percentage of a valued account, after `addedAud` more of its cash has gone into coins. */
export function cryptoShare({ positions, total_value: total }, addedAud = ZERO) {
  if (dec(total).lte(0)) return ZERO;
  return roundTo(coinsValue(positions).plus(addedAud).times(100).div(total), 2);
}

/** How many more AUD of a valued account's cash can go into coins within `limit`. It is negative once past. */
export const roomUnder = (limit, { positions, total_value: total }) =>
  percentOf(total, limit).minus(coinsValue(positions));

// Without this margin, a price that hovers at the limit would tell the holder again and again.
const REARM_BELOW = '0.95';

/** Whether the account counts as past its limit. Once past, it stays so until it is clearly back under. */
export const isPastLimit = ({ share, limit, wasPast }) => share.gt(wasPast ? dec(limit).times(REARM_BELOW) : limit);
