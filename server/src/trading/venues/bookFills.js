import { sydneyDate } from '#core/calendar/dates';
import { formatPrice, formatQty } from '#core/format';
import { dec } from '#core/money';
import { isConverted } from '#core/orders/charges';
import { chargeFill, divideFill, FILL_FIGURES, totalsOf, venueQtyOf } from '#core/orders/fills';
import { instrumentLabel } from '#core/orders/progress';
import { rescaleQty } from '#core/parcels/holding';
import { atPriceBeforeSpread } from '#core/transfers/cashWording';
import { acquire, correctMovement, dispose, joinSplits, removeMovement, restate } from '#money/books';

/** A buy's fills of one Sydney day make one parcel. */
export const lotOf = (orderId, at) => `${orderId} ${sydneyDate(at)}`;

export const fillsOf = order => order.book.find('fills', { order_id: order.id }).sort((a, b) => a.number - b.number);
export const standingFills = order => fillsOf(order).filter(fill => !fill.is_busted);

const describeUnits = ({ row, instrument }, fill) =>
  `${row.side === 'buy' ? 'Bought' : 'Sold'} ${formatQty(fill.qty)} ${instrumentLabel(instrument)}`;

export const describeFill = (order, fill) => `${describeUnits(order, fill)} at ${formatPrice(fill.price)}`;

const settlementOf = (ctx, order, at) => ctx.controls.calendar().settlement(order.instrument.market, at);

/** One ledger entry for each part of a trade's price. `figures` are negative where a correction takes them back. */
function postCash(ctx, order, figures, { fill, prefix = '' }) {
  const { ts: at, fx_rate: fxRate } = fill;
  const { book, trade, row } = order;
  const { currency } = trade.instrument;
  const label = instrumentLabel(trade.instrument);
  const isBuy = row.side === 'buy';
  const settlesAt = isBuy ? null : settlementOf(ctx, order, at).at;
  const shared = { currency, refId: order.id, effectiveAt: at, settlesAt };
  const post = (kind, contra, amount, text, changes) =>
    book.post({ kind, contra, amount, description: prefix + text, ...shared, ...changes });

  const inPayCurrency = { currency: trade.payCurrency };
  const cover = `Covered by us, to keep ${label} within its maximum`;
  post('price_protection', 'write_offs', figures.covered, cover, inPayCurrency);
  if (isConverted(trade)) {
    const conversion = `Converted ${trade.payCurrency} to ${currency} at ${dec(fxRate)} for ${label}`;
    post('fx', 'fx_desk', figures.pay_total.plus(figures.covered).neg(), conversion, inPayCurrency);
    post('fx', 'fx_desk', figures.total, conversion);
  }
  const traded = figures.spread.eq(0)
    ? describeFill(order, fill)
    : describeUnits(order, fill) + atPriceBeforeSpread(fill.venue_price);
  post('trade', row.venue, (isBuy ? figures.cost.neg() : figures.cost).plus(figures.spread), traded);
  post('spread', 'crypto_spread', figures.spread.neg(), `Spread on ${label}`);
  post('brokerage', 'brokerage', figures.brokerage.neg(), `Brokerage on ${label}`);
  post('regulatory_fees', 'regulators', figures.fees.neg(), `Regulatory fees on ${label}`);
  post('fx_fee', 'fx_fees', figures.fx_fee.neg(), `FX fee on ${label}`);
}

/** The customer's units of `fill` and what they are charged, after the `earlier` ones. */
function figuresOf({ row, trade }, earlier, fill) {
  const size = { instrument: trade.instrument, amount: row.venue_amount, forSale: row.side === 'sell' && row.qty };
  const units = divideFill(size, earlier, venueQtyOf(fill), fill.venue_price);
  return Object.assign(chargeFill(trade, earlier, { ...fill, ...units }, row.max_total), units);
}

function moveUnits(order, fill, splits, isBeforeEnd = false) {
  const { book, row } = order;
  if (dec(fill.qty).eq(0)) return;
  const details = { symbol: row.symbol, contra: row.venue, description: describeFill(order, fill) };
  const later = splits.filter(split => split.effective_at > new Date(fill.ts));
  const earlier = splits.filter(split => !later.includes(split));
  joinSplits(book, later, details);
  (row.side === 'buy' ? acquire : dispose)(book, {
    id: fill.id,
    ...details,
    qty: earlier.reduce((qty, { ratio }) => rescaleQty(qty, ratio), fill.qty),
    isBackdated: later.length > 0 || isBeforeEnd,
    amount: fill.total,
    amountAud: fill.total_aud,
    fxRate: fill.fx_rate,
    lot: row.side === 'buy' ? lotOf(order.id, fill.ts) : null,
    refId: order.id,
    at: fill.ts,
  });
}

/** Books one new fill: its cash, units and parcel. `fxRate` is that of its own time, and `splits` are those since. */
export function bookFill(ctx, order, { at, ...traded }, { fxRate, splits, isLate, isBeforeEnd }) {
  const priced = Object.assign(traded, { residue: '0', fx_rate: fxRate ?? order.row.estimate.fx_rate });
  const figures = figuresOf(order, standingFills(order), priced);
  const fill = order.book.insert('fills', {
    order_id: order.id,
    ...priced,
    ...figures,
    number: fillsOf(order).length + 1,
    first_qty: traded.qty,
    ts: at,
    settles_on: settlementOf(ctx, order, at).date,
  });
  postCash(ctx, order, figures, { fill });
  moveUnits(order, fill, splits, isBeforeEnd);
  ctx.corporateActions.restateFractions(order.book, order.row.symbol, splits);
  if (isLate) ctx.hooks.onPastTradeChanged(order.book, order.row.symbol, at);
  order.apply('fills_booked', { fills: standingFills(order) });
  return fill;
}

/** Makes the movement of a fill that was for `formerQty` follow what the fill has become. */
function amendMovement(order, fill, formerQty, splits) {
  const { book } = order;
  const key = { id: fill.id, account_id: book.accountId, symbol: order.row.symbol };
  const movement = book.get('movements', key);
  if (fill.is_busted || dec(fill.qty).eq(0)) return removeMovement(book, key);
  if (!movement) return moveUnits(order, fill, splits);
  const qty = rescaleQty(movement.qty, { from: formerQty, to: fill.qty }).toFixed();
  correctMovement(book, key, { qty, amount: fill.total, amount_aud: fill.total_aud });
}

/**
 * Busts or corrects a fill, and gives it as amended. Fees and residues follow the running total, so every fill is
 * worked out afresh and the difference posted.
 */
export function amendFill(ctx, order, fill, changes, splits) {
  const { book, row } = order;
  const formerly = standingFills(order);
  const before = totalsOf(formerly);
  joinSplits(book, splits, { symbol: row.symbol, contra: row.venue, description: describeFill(order, fill) });

  const charged = [];
  for (const former of formerly) {
    const reported = book.update('fills', former, former.id === fill.id ? changes : {});
    if (!reported.is_busted) charged.push(book.update('fills', former, figuresOf(order, charged, reported)));
    amendMovement(order, book.get('fills', former), former.qty, splits);
  }

  const after = totalsOf(charged);
  const difference = Object.fromEntries(FILL_FIGURES.map(figure => [figure, after[figure].minus(before[figure])]));
  const prefix = changes.is_busted ? 'Reversed: ' : 'Corrected: ';
  const amended = book.get('fills', fill);
  const description = prefix + describeFill(order, amended);
  postCash(ctx, order, difference, { fill: amended, prefix });
  restate(book, row.symbol, { contra: row.venue, kind: 'trade', description, refId: order.id, effectiveAt: fill.ts });
  ctx.corporateActions.restateFractions(book, row.symbol, splits);
  ctx.hooks.onPastTradeChanged(book, row.symbol, fill.ts);
  order.apply('fills_booked', { fills: standingFills(order) });
  return amended;
}
