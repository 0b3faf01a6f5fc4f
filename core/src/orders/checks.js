import { checkAccountActive } from '../accounts.js';
import { formatPrice, formatQty } from '../format.js';
import { tickerOf } from '../instruments/symbols.js';
import { dec, max, roundDown, stepDown, stepUp } from '../money.js';
import { Refusal } from '../refusal.js';
import { isConverted } from './charges.js';
import { isPast, qtyPlaces, tickAt, tickDown, venueLimit, workingLimit } from './prices.js';
import { qtyStep, sizeDown, takesAmount, takesFractions, venueQty } from './sizes.js';

const invalid = (field, message) => new Refusal('invalid_request', message, { field });

const freeUnits = position => dec(position.qty).minus(position.held_qty);

/** Says which multiples of `step` lie either side of `value`. */
function offStep(what, value, step, format) {
  const nearest = [stepDown(value, step), stepUp(value, step)].filter(each => each.gt(0));
  return `The ${what} moves in steps of ${step}. Try ${nearest.map(format).join(' or ')}.`;
}

/** Whether a contract's last session came before `session`. */
export const hasExpired = (instrument, session) => Boolean(instrument.expiry) && session.date > instrument.expiry;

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
  const kind = { option: 'options', crypto: 'crypto' }[instrument.class];
  if (!kind || account[`${kind}_enabled`]) return;
  const title = kind === 'options' ? 'options disclosure' : 'crypto risk warning';
  throw new Refusal('disclosure_required', `Read the ${title} and turn on ${kind} for this account first`, { kind });
}

function checkQty({ qty, tif = 'day', side }, instrument, position) {
  if (sizeDown(instrument, qty, tif).eq(qty)) return;
  const places = qtyPlaces(instrument);
  if (places === 0)
    throw invalid('qty', `Enter a whole number of ${instrument.class === 'option' ? 'contracts' : 'units'}`);
  // A holding can be older than the steps that orders take at present.
  const sellsAll = side === 'sell' && freeUnits(position).eq(qty);
  if (!takesFractions(instrument) && !sellsAll) throw invalid('qty', `${instrument.symbol} trades only in whole units`);
  if (!roundDown(qty, places).eq(qty)) throw invalid('qty', `Use at most ${places} decimals`);
  if (instrument.market === 'US' && tif !== 'day') throw invalid('tif', 'Fractions of a share need a day order');
  if (!sellsAll) throw invalid('qty', offStep('quantity', qty, qtyStep(instrument), formatQty));
}

/** Refuses an order whose fields do not fit together or do not fit its instrument. */
export function checkShape(request, trade, position) {
  const { type, side, qty, notional, limit_price: limit, tif } = request;
  const { instrument } = trade;
  if (qty && notional) throw invalid('qty', 'Give a quantity or an amount, not both');
  if (!dec(qty ?? notional ?? 0).gt(0)) throw invalid('qty', 'Enter a quantity or an amount');
  if (qty) checkQty(request, instrument, position);

  if (notional && instrument.fractional === false)
    throw invalid('notional', `${instrument.symbol} trades only in whole units. Give a quantity.`);
  if (notional && !takesAmount(instrument, request))
    throw invalid('notional', 'Orders by amount are for crypto, and market buys of US shares and ETFs');

  if (type === 'market' && limit) throw invalid('limit_price', 'A market order has no limit price');
  if (type === 'market' && tif !== 'day') throw invalid('tif', 'Market orders are day orders');
  if (type === 'limit' && !dec(limit ?? 0).gt(0)) throw invalid('limit_price', 'Enter a limit price');
  if (limit && !tickDown(instrument, limit).eq(limit))
    throw invalid('limit_price', offStep('price', limit, tickAt(instrument, limit), formatPrice));
  if (limit && venueLimit(trade, limit).eq(0))
    throw invalid('limit_price', 'That price is too low to cover the spread');

  if (isConverted(trade) && side === 'sell')
    throw invalid('pay_currency', `Sale proceeds stay in ${instrument.currency}`);
  if (isConverted(trade) && tif !== 'day')
    throw invalid('pay_currency', `Paying in ${trade.payCurrency} needs a day order`);
}

/** The provider's own minimum, in words, if `qty` of a coin worth `value` falls short of it. */
export function missedMinimum({ symbol, min_qty: leastQty, min_amount: leastValue }, qty, value) {
  if (leastQty && dec(qty).lt(leastQty)) return `Minimum ${formatQty(leastQty)} ${tickerOf(symbol)}`;
  return leastValue && dec(value).lt(leastValue) ? `Minimum USD ${leastValue}, not counting the spread` : null;
}

/** What the venue asks of the order that it is sent. */
export function checkVenueMinimum(trade, order) {
  const qty = venueQty(trade.instrument, order.qty);
  const value = order.venue_amount ?? qty.times(venueLimit(trade, workingLimit(order)));
  const missed = missedMinimum(trade.instrument, qty, value);
  if (missed || qty.eq(0)) throw new Refusal('below_minimum', missed ?? 'That amount is too small at this price');
}

function checkNotAllDust(instrument, qty) {
  if (venueQty(instrument, qty).gt(0)) return;
  throw new Refusal(
    'below_minimum',
    `The least that can be sold is ${qtyStep(instrument)} ${tickerOf(instrument.symbol)}. This is sold with the rest if you buy more.`,
  );
}

/** An instrument's steps can change while an order waits to be sent. */
export function checkStillOnStep({ instrument, side }, { qty, venue_amount: amount }) {
  if (side === 'sell') return checkNotAllDust(instrument, qty);
  if (amount ? takesFractions(instrument) : sizeDown(instrument, qty).eq(qty)) return;
  throw invalid('qty', `${instrument.symbol} has changed to trading in multiples of ${qtyStep(instrument)}`);
}

export function checkMinimum(request, trade, priced, position) {
  const { instrument, side, rates } = trade;
  const { qty, estimate } = priced;
  if (side === 'sell' && dec(position.qty).gt(0) && qty.eq(position.qty)) return checkNotAllDust(instrument, qty);
  if (instrument.market === 'CRYPTO') {
    if (dec(request.notional ?? estimate.cost).lt(rates.crypto_min))
      throw new Refusal('below_minimum', `Minimum USD ${rates.crypto_min}`);
  } else if (request.notional || !qty.mod(1).eq(0)) {
    const afterFees = side === 'buy' ? estimate.cost : estimate.total;
    if (afterFees.lt(rates.fractional_min))
      throw new Refusal('below_minimum', `Minimum USD ${rates.fractional_min} after fees`);
  }
  checkVenueMinimum(trade, Object.assign({}, request, priced));
}

export function checkPosition(qty, position, { symbol }) {
  const free = freeUnits(position);
  if (qty.lte(free)) return;
  if (dec(position.qty).lte(0)) throw new Refusal('insufficient_position', `This account holds no ${symbol}`);
  const offered = dec(position.held_qty).gt(0)
    ? `, as ${formatQty(position.held_qty)} are set aside for open orders, stops, transfers or an option’s exercise`
    : '';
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
      // An account has no name here if some members may not see it, and then neither is its price told.
      other.account_name
        ? `This could trade with your own open ${other.side} order at ${formatPrice(workingLimit(other))} in your ${other.account_name} account. Cancel that order or change the price.`
        : 'This could trade with an open order that you or another member has in a different account. Cancel that order or change the price.',
    );
  }
}
