import { dec, min } from '@brolga/core/money';
import { canHaveStop } from '@brolga/core/stops/terms';
import { pathTo } from '../../navigation';

/** The path to a stop on the units that a ticket would sell, at its limit if that is under the market. Null if it can have none. */
export function stopPathFor({ request, review, facts: { instrument, position, quote } }) {
  const free = dec(position.qty).minus(position.held_qty);
  if (request.side !== 'sell' || !canHaveStop(instrument) || free.lte(0)) return null;
  const isUnderMarket = request.limit_price && quote && dec(request.limit_price).lt(quote.bid);
  return pathTo.newStop(instrument.symbol, {
    qty: review.qty && min(review.qty, free).toFixed(),
    stop_price: isUnderMarket ? request.limit_price : undefined,
  });
}
