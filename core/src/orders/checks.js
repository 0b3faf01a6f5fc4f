import { checkAccountActive } from '../accounts.js';
import { formatPrice, formatQty } from '../format.js';
import { dec, max, roundDown } from '../money.js';
import { Refusal } from '../refusal.js';
import { isConverted } from './charges.js';
import { isPast, qtyPlaces, tickAt, tickDown, tickUp, workingLimit } from './prices.js';

const invalid = (field, message) => new Refusal('invalid_request', message, { field });

/** The halt, if any, that covers an instrument. A scope is `everything`, `market:US` or a symbol. */
export function findHalt(halts, instrument) {
  const scopes = ['everything', `market:${instrument.market}`, instrument.symbol, instrument.underlying];
  return halts.find(halt => scopes.includes(halt.scope));
}

/** What must hold both when an order is placed and when it leaves the queue. */
export function checkTradable({ account, instrument, halt }) {
  checkAccountActive(account);
  if (instrument.state === 'delisted') throw new Refusal('not_tradable', `${instrument.symbol} is no longer listed`);
  if (halt) throw new Refusal('halted', `Trading in ${instrument.symbol} is halted: ${halt.reason}`);
  if (account.type === 'paper') return;
  if (instrument.class === 'option' && !account.options_enabled) {
    throw new Refusal('disclosure_required', 'Read the options disclosure and turn on options for this account first', {
      kind: 'options',
    });
  }
  if (instrument.class === 'crypto' && !account.crypto_enabled) {
    throw new Refusal('disclosure_required', 'Read the crypto risk warning and turn on crypto for this account first', {
      kind: 'crypto',
    });
  }
}

function checkQtyPlaces({ qty, tif }, instrument) {
  const fits = places => roundDown(qty, places).eq(qty);
  if (fits(qtyPlaces(instrument, tif))) return;
  const places = qtyPlaces(instrument);
  if (fits(places)) throw invalid('tif', 'Fractions of a share need a day order');
  if (places > 0) throw invalid('qty', `Use at most ${places} decimals`);
  throw invalid('qty', `Enter a whole number of ${instrument.class === 'option' ? 'contracts' : 'units'}`);
}

/** Refuses an order whose fields do not fit together or do not fit its instrument. */
export function checkShape(request, trade) {
  const { type, side, qty, notional, limit_price: limit, tif } = request;
  const { instrument } = trade;
  if (qty && notional) throw invalid('qty', 'Give a quantity or an amount, not both');
  if (!dec(qty ?? notional ?? 0).gt(0)) throw invalid('qty', 'Enter a quantity or an amount');
  if (qty) checkQtyPlaces(request, instrument);

  const takesAmount =
    instrument.market === 'CRYPTO' || (qtyPlaces(instrument) > 0 && type === 'market' && side === 'buy');
  if (notional && !takesAmount)
    throw invalid('notional', 'Orders by amount are for crypto, and market buys of US shares and ETFs');

  if (type === 'market' && limit) throw invalid('limit_price', 'A market order has no limit price');
  if (type === 'market' && tif !== 'day') throw invalid('tif', 'Market orders are day orders');
  if (type === 'limit' && !dec(limit ?? 0).gt(0)) throw invalid('limit_price', 'Enter a limit price');
  if (limit && !tickDown(instrument, limit).eq(limit)) {
    const nearest = [tickDown, tickUp]
      .map(round => round(instrument, limit))
      .filter(price => price.gt(0))
      .map(formatPrice);
    throw invalid(
      'limit_price',
      `The price moves in steps of ${tickAt(instrument, limit)}. Try ${nearest.join(' or ')}.`,
    );
  }

  if (isConverted(trade) && side === 'sell')
    throw invalid('pay_currency', `Sale proceeds stay in ${instrument.currency}`);
  if (isConverted(trade) && tif !== 'day')
    throw invalid('pay_currency', `Paying in ${trade.payCurrency} needs a day order`);
}

export function checkMinimum(request, { instrument, side, rates }, { qty, estimate }, position) {
  if (side === 'sell' && dec(position.qty).gt(0) && qty.eq(position.qty)) return;
  if (instrument.market === 'CRYPTO') {
    if (dec(request.notional ?? estimate.cost).lt(rates.crypto_min))
      throw new Refusal('below_minimum', `Minimum USD ${rates.crypto_min}`);
  } else if (request.notional || !qty.mod(1).eq(0)) {
    const afterFees = side === 'buy' ? estimate.cost : estimate.total;
    if (afterFees.lt(rates.fractional_min))
      throw new Refusal('below_minimum', `Minimum USD ${rates.fractional_min} after fees`);
  }
  if (qty.eq(0)) throw new Refusal('below_minimum', 'That amount is too small at this price');
}

export function checkPosition(qty, position, { symbol }) {
  const free = dec(position.qty).minus(position.held_qty);
  if (qty.lte(free)) return;
  if (dec(position.qty).lte(0)) throw new Refusal('insufficient_position', `This account holds no ${symbol}`);
  const offered = dec(position.held_qty).gt(0) ? `, as open orders already offer ${formatQty(position.held_qty)}` : '';
  throw new Refusal('insufficient_position', `You can sell up to ${formatQty(max(free, 0))}${offered}`);
}

/** `openOrders` are the user's open orders for the same symbol, in all real accounts, each with its `account_name`. */
export function checkNoSelfTrade(order, openOrders) {
  const couldTrade = other =>
    other.side !== order.side && !isPast(workingLimit(other), order.side, workingLimit(order));
  const other = openOrders.find(couldTrade);
  if (other) {
    throw new Refusal(
      'self_trade',
      `This could trade with your own open ${other.side} order at ${formatPrice(workingLimit(other))} in your ${other.account_name} account. Cancel that order or change the price.`,
    );
  }
}
