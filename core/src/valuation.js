import { convert, dec, divideToCents, divideToPrice, sum, toCents, ZERO } from './money.js';

/** A part as a percentage of a whole, or null where either is unknown. */
export const percent = (part, whole) =>
  part && whole && dec(whole).gt(0) ? divideToCents(dec(part).times(100), whole) : null;

/** Null while the amount, or the rate it needs, is unknown. */
export function inAud(amount, currency, fxRate) {
  if (amount === null) return null;
  if (currency === 'AUD' || dec(amount).eq(ZERO)) return toCents(amount);
  return fxRate ? divideToCents(amount, fxRate) : null;
}

export const worth = (units, multiplier, price) => toCents(dec(units).times(multiplier).times(price));

/**
 * Today's result of a position, open or closed, or null without a price that it needs. `day_qty` and `day_cost` are what
 * today's trades added to it, so that units bought today count from their own price, and units sold count up to theirs.
 */
export function dayChangeOf({ qty, multiplier, day_qty: dayQty = 0, day_cost: dayCost = 0 }, quote) {
  const valueOf = (units, price) => (dec(units).eq(0) ? ZERO : price && worth(units, multiplier, price));
  const [start, end] = [valueOf(dec(qty).minus(dayQty), quote?.prev_close), valueOf(qty, quote?.last)];
  return start && end ? end.minus(start).minus(dayCost) : null;
}

/** Today's result against what it was made on. */
export const dayChangePercent = (change, value) => (change && value ? percent(change, dec(value).minus(change)) : null);

/** Adds a position's figures at a quote. The position carries `qty`, `cost`, `multiplier` and `currency`. */
export function valuePosition(position, quote, fxRate) {
  const { qty, cost, multiplier, currency } = position;
  const value = quote ? worth(qty, multiplier, quote.last) : null;
  const gain = cost === null ? null : value && value.minus(toCents(cost));
  return Object.assign({}, position, {
    avg_cost: cost === null ? null : divideToPrice(cost, dec(qty).times(multiplier)),
    last: quote?.last ?? null,
    market_value: value,
    market_value_aud: inAud(value, currency, fxRate),
    unrealised_pl: gain,
    unrealised_pl_pct: percent(gain, cost),
    day_change: dayChangeOf(position, quote),
  });
}

/** A valued position with its prices and amounts converted at one rate. Without a rate it keeps its own currency. */
export function positionInAud(position, fxRate) {
  const { currency } = position;
  if (currency === 'AUD' || !fxRate) return position;
  const price = field => position[field] && convert(position[field], currency, 'AUD', fxRate);
  const amount = field => inAud(position[field], currency, fxRate);
  return {
    ...position,
    currency: 'AUD',
    avg_cost: price('avg_cost'),
    last: price('last'),
    market_value: amount('market_value'),
    unrealised_pl: amount('unrealised_pl'),
    day_change: amount('day_change'),
  };
}

/**
 * An account's AUD totals from its cash, its valued positions and today's result, in AUD, of those that it has closed.
 * `is_partial` says that a price or the rate was missing.
 */
export function valueAccount({ cash, positions, fxRate, closedDayChange = ZERO }) {
  const total = amounts => sum(amounts.filter(Boolean));
  const cashValues = cash.map(row => inAud(dec(row.available).plus(row.held), row.currency, fxRate));
  const holdingValues = positions.map(position => position.market_value_aud);
  const totalOf = field => total(positions.map(position => inAud(position[field], position.currency, fxRate)));
  const holdingsValue = total(holdingValues);
  const totalValue = holdingsValue.plus(total(cashValues));
  const dayChange = totalOf('day_change').plus(closedDayChange);
  return {
    total_value: totalValue,
    cash_value: total(cashValues),
    holdings_value: holdingsValue,
    unrealised_pl: positions.some(position => position.cost === null) ? null : totalOf('unrealised_pl'),
    day_change: dayChange,
    closed_day_change: closedDayChange,
    day_change_pct: dayChangePercent(dayChange, totalValue),
    yield_earned: total(cash.map(row => inAud(dec(row.paid_yield).plus(row.accrued_yield), row.currency, fxRate))),
    is_partial: [...cashValues, ...holdingValues].includes(null),
    cash,
    positions: positions.map(position =>
      Object.assign({}, position, { weight_pct: percent(position.market_value_aud, holdingsValue) }),
    ),
  };
}
