import { CASH_PLACES, convert, dec, max, min, roundDown, roundUp, toCents } from '../money.js';
import { chargesFor, costWithin, isConverted, payTotalOf, valueAt } from './charges.js';
import { isPast, protectionPrice, protectionWithin, quotedPrice, through, venueAmount, venuePrice } from './prices.js';
import { sizeDown } from './sizes.js';

export const tradeOf = (order, instrument, rates) => ({
  instrument,
  side: order.side,
  payCurrency: order.pay_currency ?? instrument.currency,
  rates,
});

const inPayCurrency = (trade, amount, fxRate) => convert(amount, trade.instrument.currency, trade.payCurrency, fxRate);

/** What `cash` in the pay currency is worth in the instrument's, in whole cents. */
export const spendingPower = (trade, cash, fxRate) =>
  roundDown(convert(max(cash, 0), trade.payCurrency, trade.instrument.currency, fxRate), CASH_PLACES);

function sizeAt(request, trade, price, approved) {
  if (request.qty) return { qty: dec(request.qty), venue_amount: null };
  const { instrument } = trade;
  if (trade.side === 'sell')
    return { qty: dec(approved?.qty ?? sizeDown(instrument, dec(request.notional).div(price))), venue_amount: null };
  const amount = venueAmount(trade, costWithin(trade, request.notional));
  return { qty: sizeDown(instrument, amount.div(venuePrice(trade, price))), venue_amount: amount };
}

function estimateAt(trade, qty, price, fxRate) {
  const charges = chargesFor(trade, qty, valueAt(trade.instrument, qty, price));
  return {
    price,
    ...charges,
    spread: toCents(price.minus(venuePrice(trade, price)).abs().times(qty)),
    pay_total: payTotalOf(trade, [{ fx_rate: fxRate, ...charges }]),
    fx_rate: fxRate ?? null,
  };
}

/** What a limit that the quote already meets would come to at that quote. Null for any other order. */
function estimateAtOnce(request, trade, size, { quote, fxRate }) {
  if (request.type !== 'limit' || !quote) return null;
  const price = quotedPrice(trade, quote);
  if (price.lte(0) || isPast(price, trade.side, request.limit_price)) return null;
  const { qty } = trade.side === 'buy' ? sizeAt(request, trade, price) : size;
  return { ...estimateAt(trade, qty, price, fxRate), qty };
}

/**
 * Sizes and itemises an order without judging it. `cash` is what it may spend, in the pay currency.
 * `approved` is the draft being submitted, whose protection price and maximum are never loosened.
 */
export function priceOrder(request, trade, { quote, fxRate, cash, approved }) {
  const { instrument, side } = trade;
  const isMarket = request.type === 'market';
  let price = isMarket ? quotedPrice(trade, quote) : dec(request.limit_price);
  let protection = isMarket ? dec(approved?.protection_price ?? protectionPrice(trade, price)) : null;
  if (isMarket) price = (side === 'buy' ? min : max)(price, protection);

  const size = sizeAt(request, trade, price, approved);
  const estimate = {
    max_total: dec(0),
    at_once: estimateAtOnce(request, trade, size, { quote, fxRate }),
    ...estimateAt(trade, size.qty, price, fxRate),
  };
  if (side === 'sell') return { protection_price: protection, estimate, ...size };

  const totalAt = limit => chargesFor(trade, size.qty, valueAt(instrument, size.qty, limit)).total;
  if (isMarket && !request.notional) {
    const power = spendingPower(trade, min(cash, approved?.estimate.max_total ?? cash), fxRate);
    if (totalAt(protection).gt(power)) {
      const covered = costWithin(trade, power, size.qty).div(size.qty.times(instrument.multiplier));
      protection = protectionWithin(trade, price, covered);
    }
  }

  const worst = inPayCurrency(trade, request.notional ?? totalAt(protection ?? price), fxRate);
  const wanted = isConverted(trade) ? roundUp(through(worst, side, trade.rates.fx_move_pct), CASH_PLACES) : worst;
  const needed = payTotalOf(trade, [{ ...estimate, total: request.notional ?? estimate.total }]);
  const maxTotal = min(approved?.estimate.max_total ?? wanted, max(cash, needed));
  return { protection_price: protection, needed, estimate: { ...estimate, max_total: maxTotal }, ...size };
}
