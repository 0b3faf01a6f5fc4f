import { cryptoShare, formatShare, isPastLimit, wholeFund } from '@brolga/core/crypto/strategyLimit';

/** How a valued account stands against its strategy limit. `words` fill in the strings that say so. */
export function standingOf(valued, crypto, addedAud) {
  const { strategy_limit_pct: limit, held_elsewhere: elsewhere } = crypto ?? {};
  const share = cryptoShare(wholeFund(valued, elsewhere), addedAud);
  return {
    share,
    limit,
    isPast: Boolean(limit) && isPastLimit({ share, limit }),
    words: { share: formatShare(share), limit: limit && formatShare(limit), context: elsewhere ? 'whole' : undefined },
  };
}
