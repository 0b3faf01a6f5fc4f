import { dec } from '../money.js';
import { inAud, worth } from '../valuation.js';
import { centsOf, writeCents } from './cents.js';
import { dayNumber, growthOfDay } from './rates.js';

/**
 * A tally is an account's running totals, in cents, from its first day to the end of another. Any period's figures are the
 * difference of two. Here `income` and `fees` are those of cash alone.
 */
export const emptyTally = () => ({ value: 0, deposits: 0, income: 0, fees: 0, cash: { AUD: 0, USD: 0 }, holdings: {} });

export const NEVER_HELD = {
  qty: '0',
  value: 0,
  invested: 0,
  price: 0,
  income: 0,
  fees: 0,
  days: 0,
  changes: 0,
  // A total loss is counted apart, since growth of zero would hide all that follows it.
  growth: 1,
  total_losses: 0,
  // As of the last day with a price, and what has moved since. `basis` is in the instrument's currency.
  opening: 0,
  inflow: 0,
  outflow: 0,
  basis: 0,
  unit_value: 0,
};

export const isHeld = holding => holding.qty !== '0';

export const copyTally = tally => ({
  ...tally,
  cash: { ...tally.cash },
  holdings: Object.fromEntries(Object.entries(tally.holdings).map(([symbol, holding]) => [symbol, { ...holding }])),
});

function addTrades(holding, { qty, traded, bought, sold, fees }) {
  holding.qty = dec(holding.qty).plus(qty).toFixed();
  holding.basis += traded;
  holding.inflow += bought;
  holding.outflow += sold;
  holding.invested += bought - sold;
  holding.fees += fees;
}

/** Income is a return on the units that earned it, which may have been sold before it was paid. */
function addPayment(holding, { qty, amount }) {
  const earnedOn = Math.max(qty, holding.qty) * holding.unit_value;
  holding.income += amount;
  if (earnedOn > 0) holding.growth *= 1 + amount / earnedOn;
}

function revalue(holding, { price, multiplier, currency }, { rate, nearestRate }) {
  const own = isHeld(holding) ? (price ? worth(holding.qty, multiplier, price) : null) : 0;
  holding.value = centsOf(inAud(own, currency, rate));
  if (holding.value === null) return;

  const { opening, inflow, outflow, value: closing } = holding;
  const basis = centsOf(own);
  const growth = growthOfDay({ opening, inflow, outflow, closing });
  if (growth > 0) holding.growth *= growth;
  else holding.total_losses += 1;
  holding.price += (basis - holding.basis) / (currency === 'AUD' ? 1 : nearestRate);
  if (isHeld(holding)) holding.unit_value = closing / holding.qty;
  Object.assign(holding, { basis, opening: closing, inflow: 0, outflow: 0 });
}

function addHoldings({ holdings }, day) {
  const changed = new Set([...day.trades, ...day.payments].map(({ symbol }) => symbol));
  for (const symbol of changed) (holdings[symbol] ??= { ...NEVER_HELD }).changes += 1;
  const wasHeld = Object.keys(holdings).filter(symbol => isHeld(holdings[symbol]));
  for (const trades of day.trades) addTrades(holdings[trades.symbol], trades);
  for (const symbol of new Set([...wasHeld, ...day.trades.map(trades => trades.symbol)])) {
    holdings[symbol].days += 1;
    revalue(holdings[symbol], day.pricing(symbol), day);
  }
  for (const payment of day.payments) addPayment(holdings[payment.symbol], payment);
}

function addCash(tally, day) {
  const flows = { inflow: 0, outflow: 0 };
  for (const { currency, part, amount, rate } of day.cash) {
    tally.cash[currency] += amount;
    if (!part) continue;
    const aud = centsOf(inAud(writeCents(amount), currency, rate ?? day.nearestRate));
    tally[part] += aud;
    if (part === 'deposits') flows[aud > 0 ? 'inflow' : 'outflow'] += Math.abs(aud);
  }
  return flows;
}

/** A transfer counts at its day's closing value, so it makes no gain by itself. Without that, it stays as it was booked. */
function withTransfersRevalued(trades, day) {
  if (!trades.transfers) return trades;
  const { price, multiplier, currency } = day.pricing(trades.symbol);
  if (!price || (currency !== 'AUD' && !day.rate)) return trades;
  const revalued = { ...trades };
  for (const { qty, own, aud } of trades.transfers) {
    const value = worth(dec(qty).abs(), multiplier, price);
    const change = centsOf(inAud(value, currency, day.rate)) - aud;
    for (const flow of qty > 0 ? ['bought', 'moved_in'] : ['sold', 'moved_out']) revalued[flow] += change;
    revalued.traded += Math.sign(qty) * centsOf(value) - own;
  }
  return revalued;
}

/** Holdings that came from or went to another firm count as deposits and withdrawals. */
function addTransfers(tally, day, flows) {
  for (const { moved_in: movedIn = 0, moved_out: movedOut = 0 } of day.trades) {
    tally.deposits += movedIn - movedOut;
    flows.inflow += movedIn;
    flows.outflow += movedOut;
  }
}

/**
 * Takes `tally` to the end of its next day, whose amounts are cents, in AUD unless said otherwise:
 *
 *   rate         the exchange rate as it ended, if known; `nearestRate` stands in for flows, but never for a value
 *   pricing      (symbol) => { price, multiplier, currency }
 *   trades       [{ symbol, qty, bought, sold, fees, traded }]; `traded` is net purchases before fees, in their own currency,
 *                and `moved_in` and `moved_out` are the parts of `bought` and `sold` that were `transfers`, each
 *                `{ qty, own, aud }` with its part of `traded` and its value
 *   payments     [{ symbol, qty, amount }], after tax withheld
 *   cash         [{ currency, amount, part, rate }]; `part` is deposits, income or fees where a holding does not explain it
 *
 * Gives the day's record. Its `flows` are what each holding paid the account, as `[symbol, cents]`.
 */
export function addDay(tally, booked) {
  const day = { ...booked, trades: booked.trades.map(trades => withTransfersRevalued(trades, booked)) };
  addHoldings(tally, day);
  const moved = addCash(tally, day);
  addTransfers(tally, day, moved);
  const values = [
    tally.cash.AUD,
    centsOf(inAud(writeCents(tally.cash.USD), 'USD', day.rate)),
    ...Object.values(tally.holdings).map(holding => holding.value),
  ];
  tally.value = values.includes(null) ? null : values.reduce((sum, value) => sum + value);
  tally.lacks_rate = tally.value === null && !day.rate;
  const flows = [
    ...day.trades.flatMap(({ symbol, bought, sold }) => [-bought, sold].map(amount => [symbol, amount])),
    ...day.payments.map(({ symbol, amount }) => [symbol, amount]),
  ].filter(([, amount]) => amount !== 0);
  return { date: day.date, number: dayNumber(day.date), value: tally.value, ...moved, flows };
}
