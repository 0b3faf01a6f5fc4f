import { formatPrice, formatQty } from '#core/format';
import { dec, PRICE_PLACES, roundDown, roundUp } from '#core/money';
import { customerPrice, isPast, venueLimit, workingLimit } from '#core/orders/prices';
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

function followUp(ctx, order, news) {
  order.apply('past_changed', { ...news, fills: standingFills(order) });
  const gainedUnits = news.report.kind === 'fill' && order.row.side === 'buy';
  recordShortfall(ctx, order.book, { ...order.row, gainedUnits }, { order_id: order.id });
}

function applyFill(ctx, order, report, facts) {
  const misfit = excessOf(order, report, standingFills(order));
  if (misfit) return misfit;
  order.apply('traded', { report });
  const traded = {
    reports: [stampOf(report)],
    ...tradedTerms(order, report),
    at: new Date(report.at),
    is_from_statement: Boolean(report.is_from_statement),
  };
  const fill = bookFill(ctx, order, traded, facts);
  const isAllResidue = dec(fill.qty).eq(0);
  if (isAllResidue) return null;
  const message = `${describeFill(order, fill)}${order.isOpen ? '' : ', reported after the order had ended'}.`;
  if (order.isOpen) order.addEvent('fill', message);
  else followUp(ctx, order, { report, kind: 'late_fill', headline: 'Late fill', message });
  return null;
}

function applyAmendment(ctx, order, report, { splits }) {
  const fills = standingFills(order);
  const fill = fills.findLast(({ reports }) => reports.some(([execId]) => execId === report.ref_exec_id));
  if (!fill) return 'it refers to a fill that is not on the books';
  const reports = [...fill.reports, stampOf(report)];
  const traded = `The trade of ${formatQty(fill.qty)} at ${formatPrice(fill.price)}`;

  if (report.kind === 'bust') {
    amendFill(ctx, order, fill, { is_busted: true, reports }, splits);
    const message = `${traded} was reversed by ${order.venueName}.`;
    followUp(ctx, order, { report, kind: 'bust', headline: 'Trade reversed', message });
  } else {
    const others = fills.filter(other => other !== fill);
    const misfit = excessOf(order, report, others);
    if (misfit) return misfit;
    const corrected = { ...tradedTerms(order, report), residue: '0', reports };
    const { qty, price } = amendFill(ctx, order, fill, corrected, splits);
    const message = `${traded} was corrected by ${order.venueName} to ${formatQty(qty)} at ${formatPrice(price)}.`;
    followUp(ctx, order, { report, kind: 'correction', headline: 'Trade corrected', message });
  }
  order.apply('trade_amended');
  return null;
}

/** Each books its report, or changes nothing and says why the report does not fit. */
export const EXECUTIONS = { fill: applyFill, bust: applyAmendment, correction: applyAmendment };
