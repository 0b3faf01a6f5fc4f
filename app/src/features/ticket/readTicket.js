import { CASH_PLACES, convert, CURRENCIES, dec, roundDown } from '@brolga/core/money';
import { sizeForPercent } from '@brolga/core/orders/review';
import { takesAmount } from '@brolga/core/orders/sizes';
import { readNumber } from '../../shared';

const FUNDED_FROM = 100;
// The price or the exchange rate can move between "Max" and the approval, and the order must still be covered then.
const MAX_WHILE_MOVING_PCT = '99.5';

export const otherCurrency = currency => CURRENCIES.find(each => each !== currency);

/** An estimate at the price that the order is likely to get, which is the quote for a limit that would trade at once. */
export const likely = estimate => estimate && { ...estimate, ...estimate.at_once };

export function blankValues(instrument, side) {
  const sizeBy = instrument.class === 'crypto' ? 'notional' : 'qty';
  return { side, type: 'market', tif: 'day', sizeBy, size: '', limit: '', payCurrency: null, percent: null };
}

export const saleValues = (instrument, qty) => ({
  ...blankValues(instrument, 'sell'),
  sizeBy: 'qty',
  size: qty.toFixed(),
});

/** The instrument's own currency, which costs no FX fee, unless it is all but empty and the other is not. */
function fundedCurrency({ currency }, available, fxRate) {
  const other = otherCurrency(currency);
  const isFunded = dec(available[currency]).gte(FUNDED_FROM);
  return !isFunded && fxRate && convert(available[other], other, currency, fxRate).gt(available[currency])
    ? other
    : currency;
}

/** The form's values after `changes`. `undone` names any other choice that had to give way, so that the user is told. */
export function withChanges(values, changes, instrument) {
  const next = { ...values, percent: null, undone: null, ...changes };
  if (next.type === 'market' && next.tif !== 'day') Object.assign(next, { tif: 'day', undone: 'gtc' });
  if (next.sizeBy === 'notional' && !takesAmount(instrument, next)) {
    Object.assign(next, { sizeBy: 'qty', size: '', undone: 'amount' });
  } else if (next.sizeBy !== values.sizeBy) {
    // 500 dollars must never turn into 500 shares.
    next.size = changes.size ?? '';
  }
  return next;
}

/** Turns the form's values into an order request. `problems` are what could not be read. */
export function readTicket(values, { instrument, available, fxRate }, t) {
  const { side, type, tif, sizeBy } = values;
  const canConvert = side === 'buy';

  const sizeUnit = sizeBy === 'notional' ? instrument.currency : undefined;
  let size = readNumber(values.size, sizeUnit);
  if (sizeBy === 'notional' && size.value && !roundDown(size.value, CASH_PLACES).eq(size.value)) {
    size = { value: null, problem: t('wholeCents') };
  }
  const limit = readNumber(type === 'limit' ? values.limit : '', instrument.currency);

  return {
    sizeBy,
    sizeUnit,
    canConvert,
    problems: { size: size.problem, limit: limit.problem },
    request: {
      symbol: instrument.symbol,
      side,
      type,
      tif,
      qty: null,
      notional: null,
      [sizeBy]: size.value,
      limit_price: limit.value,
      pay_currency: canConvert
        ? (values.payCurrency ?? fundedCurrency(instrument, available, fxRate))
        : instrument.currency,
    },
  };
}

/** The form's size for `percent` of the cash or the holding. A sale is always by quantity, which leaves no dust. */
export function sizeFor(percent, { request, sizeBy, facts }) {
  if (request.side === 'sell') return { sizeBy: 'qty', size: sizeForPercent(request, facts, percent).qty.toFixed() };
  const canMove = request.pay_currency !== facts.instrument.currency || (request.type === 'market' && sizeBy === 'qty');
  const at = share => sizeForPercent(request, facts, share)[sizeBy];
  const withRoom = at(percent === 100 && canMove ? MAX_WHILE_MOVING_PCT : percent);
  return { size: (withRoom.gt(0) ? withRoom : at(percent)).toFixed() };
}
