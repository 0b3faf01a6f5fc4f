import { formatMoney, formatPercent, formatPrice } from '../format.js';
import { dec, midOf, percentOf } from '../money.js';
import { isPast, quotedPrice, through } from './prices.js';

function priceFar({ request, trade, quote }) {
  if (request.type !== 'limit') return null;
  if (!quote) return 'There is no current price to compare your limit with. Check it carefully.';
  const quoted = quotedPrice(trade, quote);
  if (!isPast(request.limit_price, trade.side, through(quoted, trade.side, trade.rates.price_far_pct))) return null;
  const direction = trade.side === 'buy' ? 'above' : 'below';
  return `Your limit of ${formatPrice(request.limit_price)} is more than ${trade.rates.price_far_pct}% ${direction} the current price of ${formatPrice(quoted)}. Check that it is what you meant.`;
}

function largeOrder({ request, trade, estimate }) {
  if (dec(request.notional ?? estimate.cost).lt(trade.rates.large_order)) return null;
  return `This is a large order: ${formatMoney(estimate.total, trade.instrument.currency)}. Check the size.`;
}

const duplicate = ({ isRepeat }) =>
  isRepeat && 'You placed the same order less than a minute ago. This would be a second one.';

function wideSpread({ request, trade: { instrument, rates }, quote }) {
  if (request.type !== 'market') return null;
  const gap = dec(quote.ask).minus(quote.bid);
  const widest = instrument.class === 'option' ? rates.option_wide_spread_pct : rates.wide_spread_pct;
  if (gap.lte(percentOf(midOf(quote), widest))) return null;
  return `Buyers and sellers are ${formatPercent(gap.times(100).div(midOf(quote)))} apart, so a market order may get a poor price. A limit order lets you choose it.`;
}

const WARNINGS = Object.entries({
  price_far: priceFar,
  large_order: largeOrder,
  duplicate,
  wide_spread: wideSpread,
  leveraged_fund: ({ trade }) =>
    trade.side === 'buy' &&
    trade.instrument.leveraged &&
    'This fund is leveraged or inverse. It can lose value quickly, and over more than a day it may not follow its index.',
});

export const warningsFor = facts =>
  WARNINGS.map(([code, explain]) => ({ code, message: explain(facts) })).filter(warning => warning.message);
