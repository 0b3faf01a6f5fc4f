import { sydneyDate } from '#core/calendar/dates';
import { formatPrice, formatQty } from '#core/format';
import { dec, PRICE_PLACES, roundTo, sum, sumOf } from '#core/money';
import { isConverted } from '#core/orders/charges';
import { chargeFill, FILL_FIGURES, totalsOf } from '#core/orders/fills';
import { instrumentLabel } from '#core/orders/progress';
import { rescaleQty } from '#core/parcels/holding';
import { acquire, dispose, restate } from '../books/holdings.js';

/** A buy's fills of one Sydney day make one parcel. */
export const lotOf = (orderId, at) => `${orderId} ${sydneyDate(at)}`;

export const fillsOf = order => order.book.find('fills', { order_id: order.id }).sort((a, b) => a.number - b.number);
export const standingFills = order => fillsOf(order).filter(fill => !fill.is_busted);

export const describeFill = ({ row, instrument }, fill) =>
  `${row.side === 'buy' ? 'Bought' : 'Sold'} ${formatQty(fill.qty)} ${instrumentLabel(instrument)} at ${formatPrice(fill.price)}`;

const settlementOf = (order, at) => order.ctx.controls.calendar().settlement(order.instrument.market, at);

/** One ledger entry for each part of a trade's price. `figures` are negative where a correction takes them back. */
function postCash(order, figures, { description, at, fxRate, prefix = '' }) {
  const { book, trade, row } = order;
  const { currency } = trade.instrument;
  const label = instrumentLabel(trade.instrument);
  const isBuy = row.side === 'buy';
  const shared = { currency, refId: order.id, effectiveAt: at, settlesAt: isBuy ? null : settlementOf(order, at).at };
  const post = (kind, contra, amount, text, changes) =>
    book.post({ ...shared, kind, contra, amount, description: prefix + text, ...changes });

  const inPayCurrency = { currency: trade.payCurrency };
  post(
    'price_protection',
    'write_offs',
    figures.covered,
    `Covered by us, to keep ${label} within its maximum`,
    inPayCurrency,
  );
  if (isConverted(trade)) {
    const conversion = `Converted ${trade.payCurrency} to ${currency} at ${dec(fxRate)} for ${label}`;
    post('fx', 'fx_desk', figures.pay_total.plus(figures.covered).neg(), conversion, inPayCurrency);
    post('fx', 'fx_desk', figures.total, conversion);
  }
  post(
    'trade',
    row.venue,
    (isBuy ? figures.cost.neg() : figures.cost).plus(figures.spread),
    figures.spread.eq(0) ? description : `${description}, spread apart`,
  );
  post('spread', 'crypto_spread', figures.spread.neg(), `Spread on ${label}`);
  post('brokerage', 'brokerage', figures.brokerage.neg(), `Brokerage on ${label}`);
  post('regulatory_fees', 'regulators', figures.fees.neg(), `Regulatory fees on ${label}`);
  post('fx_fee', 'fx_fees', figures.fx_fee.neg(), `FX fee on ${label}`);
}

function updateTotals(order) {
  const fills = standingFills(order);
  const qty = sumOf(fills, 'qty');
  const value = sum(fills.map(fill => dec(fill.qty).times(fill.price)));
  order.change({
    ...totalsOf(fills),
    filled_qty: qty.toFixed(),
    avg_price: qty.gt(0) ? roundTo(value.div(qty), PRICE_PLACES) : null,
  });
  order.holdExactly(order.need);
}

/** Books one new fill: its cash, units and parcel. `splits` are those applied since it traded. */
export function bookFill(order, { at, ...traded }, splits) {
  const { book, ctx, row } = order;
  const priced = { ...traded, fx_rate: ctx.market.fxRate() ?? row.estimate.fx_rate };
  const figures = chargeFill(order.trade, standingFills(order), priced, row.max_total);
  const fill = book.insert('fills', {
    ...priced,
    ...figures,
    order_id: order.id,
    number: fillsOf(order).length + 1,
    first_qty: traded.qty,
    ts: at,
    settles_on: settlementOf(order, at).date,
  });

  const description = describeFill(order, fill);
  postCash(order, figures, { description, at, fxRate: fill.fx_rate });
  (row.side === 'buy' ? acquire : dispose)(book, {
    id: fill.id,
    symbol: row.symbol,
    qty: splits.reduce(rescaleQty, fill.qty),
    amount: fill.total,
    amountAud: fill.total_aud,
    fxRate: fill.fx_rate,
    lot: row.side === 'buy' ? lotOf(order.id, at) : null,
    contra: row.venue,
    description,
    refId: order.id,
    at,
  });
  updateTotals(order);
  return fill;
}

/** Busts or corrects a fill. Fees follow the running total, so every fill is charged afresh and the difference posted. */
export function amendFill(order, fill, changes) {
  const { book, row, trade } = order;
  const before = totalsOf(standingFills(order));
  book.update('fills', fill, changes);
  if (changes.is_busted) {
    book.remove('movements', fill);
  } else {
    const { qty } = book.get('movements', fill);
    book.update('movements', fill, { qty: rescaleQty(qty, { from: fill.qty, to: changes.qty }).toFixed() });
  }

  const charged = [];
  for (const standing of standingFills(order)) {
    const figures = chargeFill(trade, charged, standing, row.max_total);
    charged.push(book.update('fills', standing, figures));
    book.update('movements', standing, { amount: figures.total, amount_aud: figures.total_aud });
  }

  const after = totalsOf(charged);
  const difference = Object.fromEntries(FILL_FIGURES.map(figure => [figure, after[figure].minus(before[figure])]));
  const prefix = changes.is_busted ? 'Reversed: ' : 'Corrected: ';
  const description = describeFill(order, book.get('fills', fill));
  postCash(order, difference, { description, prefix, at: fill.ts, fxRate: fill.fx_rate });
  restate(book, row.symbol, {
    contra: row.venue,
    kind: 'trade',
    description: prefix + description,
    refId: order.id,
    effectiveAt: fill.ts,
  });
  updateTotals(order);
}
