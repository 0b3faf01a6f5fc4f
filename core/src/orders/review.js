import { DAY_MS } from '../calendar/dates.js';
import { formatMoney } from '../format.js';
import { CASH_PLACES, dec, max, percentOf, roundDown } from '../money.js';
import { Refusal, refusalOf } from '../refusal.js';
import { chargesFor, costWithin, isConverted, valueAt } from './charges.js';
import { checkMinimum, checkNoSelfTrade, checkPosition, checkShape, checkTradable, hasExpired } from './checks.js';
import { qtyPlaces, quotedPrice } from './prices.js';
import { priceOrder, spendingPower, tradeOf } from './pricing.js';
import { sizeDown } from './sizes.js';
import { warningsFor } from './warnings.js';

const NO_POSITION = { qty: '0', held_qty: '0' };
const LARGEST_QTY = '1e18';
const LARGEST_VALUE = '1e12';

/** When an order that belongs to `session` is released, and when it ends. */
function orderTimes({ tif }, session, now, rates) {
  return {
    release_at: session.opensAt > now ? session.opensAt : now,
    expires_at: tif === 'gtc' ? new Date(now.getTime() + rates.gtc_days * DAY_MS) : session.closesAt,
  };
}

function checkOpenToOrders(facts) {
  checkTradable(facts);
  if (hasExpired(facts.instrument, facts.session)) throw new Refusal('not_tradable', 'This contract has expired');
}

function checkPriceable(request, trade, { quote, fxRate, position = NO_POSITION }) {
  checkShape(request, trade, position);
  if (request.type === 'market' && !quote) {
    throw new Refusal(
      'quote_stale',
      `There is no price for ${trade.instrument.symbol} right now. Try again shortly, or use a limit order.`,
    );
  }
  // A US dollar trade needs the rate even when nothing is converted, for its parcel's cost in AUD.
  if (!fxRate && (isConverted(trade) || trade.payCurrency === 'USD')) {
    throw new Refusal('quote_stale', 'There is no exchange rate right now. Try again shortly.');
  }
}

function checkAcceptable(request, trade, priced, facts) {
  const { instrument, session, isFeedSilent, cash, position = NO_POSITION, openOrders = [] } = facts;
  if (request.type === 'market' && session.isOpen && isFeedSilent) {
    throw new Refusal(
      'quote_stale',
      'Prices are delayed, so market orders are paused. Try again shortly, or use a limit order.',
    );
  }
  checkMinimum(request, trade, priced, position);
  if (request.side === 'sell') {
    checkPosition(priced.qty, position, instrument);
  } else if (priced.needed.gt(cash)) {
    const [needed, available] = [priced.needed, max(cash, 0)].map(amount => formatMoney(amount, trade.payCurrency));
    throw new Refusal('insufficient_cash', `Not enough cash: this needs ${needed} and ${available} is available`);
  } else if (priced.needed.gt(priced.estimate.max_total)) {
    throw new Refusal('draft_expired', 'The exchange rate has moved since this order was priced. Review it again.');
  }
  if (priced.qty.gte(LARGEST_QTY) || priced.estimate.cost.gte(LARGEST_VALUE))
    throw new Refusal('invalid_request', 'That order is too large');
  checkNoSelfTrade(Object.assign({}, request, priced), openOrders);
}

/**
 * Prices and judges an order, for the ticket and the server alike.
 *
 *   request  { side, type, qty or notional, limit_price, tif, pay_currency }
 *   facts    { account, instrument, quote, fxRate, rates, session, now, cash (available, in the pay currency) },
 *            and where known { position, halt, isFeedSilent, openOrders, isRepeat, approved }
 *
 * Gives `refusal` (or null), `warnings`, `release_at` and `expires_at`. Whenever the order can be priced,
 * refused or not, it also gives `qty`, `protection_price`, `venue_amount` and `estimate`.
 */
export function reviewOrder(request, facts) {
  const { instrument, rates, quote, isRepeat } = facts;
  const trade = tradeOf(request, instrument, rates);
  const times = orderTimes(request, facts.session, facts.now, rates);
  const untradable = refusalOf(() => checkOpenToOrders(facts));
  const unpriceable = refusalOf(() => checkPriceable(request, trade, facts));
  if (unpriceable) return { ...times, refusal: untradable ?? unpriceable, warnings: [], estimate: null };

  const priced = priceOrder(request, trade, facts);
  const { needed, ...terms } = priced;
  return {
    refusal: untradable ?? refusalOf(() => checkAcceptable(request, trade, priced, facts)),
    warnings: warningsFor({ request, trade, quote, isRepeat, estimate: priced.estimate }),
    ...times,
    ...terms,
  };
}

function contractsWithin(trade, power, price) {
  let [fewest, most] = [0, Number(roundDown(power.div(valueAt(trade.instrument, 1, price)), 0))];
  while (fewest < most) {
    const qty = Math.ceil((fewest + most) / 2);
    if (chargesFor(trade, qty, valueAt(trade.instrument, qty, price)).total.lte(power)) fewest = qty;
    else most = qty - 1;
  }
  return dec(fewest);
}

/**
 * The size that uses `pct` of the cash or of the free holding, as `{ qty, notional }`; 100 is "Max" and "Sell all".
 * To sell all, use the quantity: an amount would leave dust.
 */
export function sizeForPercent(request, facts, pct = 100) {
  const { instrument, quote, fxRate, rates, cash, position = NO_POSITION } = facts;
  const trade = tradeOf(request, instrument, rates);
  const price = dec(request.type === 'limit' ? (request.limit_price ?? 0) : quote ? quotedPrice(trade, quote) : 0);
  if (request.side === 'sell') {
    const share = percentOf(max(dec(position.qty).minus(position.held_qty), 0), pct);
    const takesDust = dec(pct).eq(100) && (instrument.market === 'CRYPTO' || request.tif !== 'gtc');
    const qty = takesDust ? roundDown(share, qtyPlaces(instrument)) : sizeDown(instrument, share, request.tif);
    return { qty, notional: roundDown(valueAt(instrument, qty, price), CASH_PLACES) };
  }
  if (price.eq(0) || (isConverted(trade) && !fxRate)) return { qty: dec(0), notional: dec(0) };
  const power = spendingPower(trade, percentOf(cash, pct), fxRate);
  const qty =
    instrument.class === 'option'
      ? contractsWithin(trade, power, price)
      : sizeDown(instrument, costWithin(trade, power).div(price), request.tif);
  return { qty, notional: power };
}
