import { formatPrice, formatQty } from '#core/format';
import { dec, max, PRICE_PLACES, roundDown, roundUp, sum } from '#core/money';
import { venueQtyOf } from '#core/orders/fills';
import { customerPrice, isPast, venueLimit, workingLimit } from '#core/orders/prices';
import { describeTraded, dropReplacement } from '#trading/orders';
import { amendFill, bookFill, describeFill, fillsOf, standingFills } from './bookFills.js';
import { excessOf } from './misfits.js';
import { recordShortfall } from './shortfall.js';

// Execution ids are unique only within a venue's day.
const stampOf = report => [report.exec_id, new Date(report.at).toISOString().slice(0, 10)];

export const isSameReport = (a, b) => String(stampOf(a)) === String(stampOf(b));

export const isAlreadyBooked = (order, report) =>
  fillsOf(order).some(fill => fill.reports.some(stamp => String(stamp) === String(stampOf(report))));

/** The customer never gets a worse price than they approved. Operations take up the difference with the venue. */
function tradedTerms(order, report) {
  const { trade } = order;
  const limit = venueLimit(trade, workingLimit(order.row));
  let price = (trade.side === 'buy' ? roundUp : roundDown)(report.price, PRICE_PLACES);
  if (isPast(price, trade.side, limit)) {
    order.raise(
      'price_past_limit',
      `Filled at ${formatPrice(price)}, past the limit of ${formatPrice(limit)}, and booked at the limit.`,
      report,
    );
    price = limit;
  }
  return { qty: dec(report.qty).toFixed(), venue_price: price, price: customerPrice(trade, price) };
}

/** An ended order stays ended, but whether it counts as filled follows what now stands. */
function restateEnding(order, isComplete) {
  const status = isComplete ? 'filled' : 'cancelled';
  if (status !== order.row.status) {
    const reason = isComplete
      ? `Filled, as ${order.venueName} reported later.`
      : `Its trades were changed later by ${order.venueName}.`;
    order.change({ status, end_reason: reason, reject_reason: null });
  }
  if (isComplete) order.change({ qty: order.row.filled_qty });
  order.ctx.hooks.onOrderEnded(order.book, order.row);
}

function followUp(order, report, { kind, headline, message }) {
  const { filled_qty: filled, qty, venue_amount: amount } = order.row;
  const traded = sum(standingFills(order).map(venueQtyOf));
  const isLastOfAmount = Boolean(amount && report.is_final) && traded.gte(report.cum_qty ?? 0);
  order.addEvent(kind, message);
  if (!order.isOpen) restateEnding(order, dec(filled).gt(0) && (isLastOfAmount || max(traded, filled).gte(qty)));
  order.raise(kind, message, report);
  order.notify('order_corrected', headline, `${message} Now: ${describeTraded(order)}`);
  recordShortfall(order);
}

function applyFill(order, report, facts) {
  const misfit = excessOf(order, report, standingFills(order));
  if (misfit) return misfit;
  dropReplacement(order, 'The original order traded before it could be changed.');
  const fill = bookFill(
    order,
    {
      ...tradedTerms(order, report),
      reports: [stampOf(report)],
      at: new Date(report.at),
      is_from_statement: Boolean(report.is_from_statement),
    },
    facts,
  );
  const isAllResidue = dec(fill.qty).eq(0);
  if (!order.isOpen) {
    if (isAllResidue) return null;
    followUp(order, report, {
      kind: 'late_fill',
      headline: 'Late fill',
      message: `${describeFill(order, fill)}, reported after the order had ended.`,
    });
    return null;
  }
  if (!isAllResidue) order.addEvent('fill', `${describeFill(order, fill)}.`);
  if (report.is_final) order.change({ venue_ending: { status: 'filled', cum_qty: report.cum_qty } });
  return null;
}

function applyAmendment(order, report, { splits }) {
  const fills = standingFills(order);
  const fill = fills.findLast(({ reports }) => reports.some(([execId]) => execId === report.ref_exec_id));
  if (!fill) return 'it refers to a fill that is not on the books';
  const reports = [...fill.reports, stampOf(report)];
  const traded = `The trade of ${formatQty(fill.qty)} at ${formatPrice(fill.price)}`;

  if (report.kind === 'bust') {
    amendFill(order, fill, { is_busted: true, reports }, splits);
    followUp(order, report, {
      kind: 'bust',
      headline: 'Trade reversed',
      message: `${traded} was reversed by ${order.venueName}.`,
    });
  } else {
    const misfit = excessOf(
      order,
      report,
      fills.filter(other => other !== fill),
    );
    if (misfit) return misfit;
    const { qty, price } = amendFill(order, fill, { ...tradedTerms(order, report), residue: '0', reports }, splits);
    const message = `${traded} was corrected by ${order.venueName} to ${formatQty(qty)} at ${formatPrice(price)}.`;
    followUp(order, report, { kind: 'correction', headline: 'Trade corrected', message });
  }
  dropReplacement(order, 'A trade of the original order was corrected before it could be changed.');
  return null;
}

/** Each books its report, or changes nothing and says why the report does not fit. */
export const EXECUTIONS = { fill: applyFill, bust: applyAmendment, correction: applyAmendment };
