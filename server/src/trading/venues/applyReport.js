import { formatPrice } from '#core/format';
import { dec, max, sum } from '#core/money';
import { venueQtyOf } from '#core/orders/fills';
import { isPast, quotedPrice } from '#core/orders/prices';
import { cancelReason, dropReplacement, endAsFilled, endOrder, expiryCause } from '#trading/orders';
import { fillsOf } from './bookFills.js';
import { EXECUTIONS } from './executions.js';
import { bookOrPark, parkedOn, unpark } from './parkedReports.js';

const withReason = (text, reason) => (reason ? `${text}: ${reason.replace(/\.?$/, '.')}` : `${text}.`);

function explainResting(order) {
  const { type, side, symbol, protection_price: protection } = order.row;
  const quote = order.ctx.prices.latest(symbol);
  if (type !== 'market' || !quote || !isPast(quotedPrice(order.trade, quote), side, protection)) return;
  const message = `The market has moved past this order's protection price of ${formatPrice(protection)}. It waits there until the price returns, its day ends or you cancel it.`;
  order.addEvent('resting', message);
  order.notify('order_resting', 'Waiting', message);
}

const noteEnding =
  status =>
  (order, { cum_qty, reason, is_from_statement: isLastWord }) => {
    if (isLastWord)
      unpark(order, () => true, "Not booked: the order was settled from the venue's statement without it.");
    const noted = order.row.venue_ending;
    if (isLastWord || !noted || (cum_qty && !noted.cum_qty))
      order.change({ venue_ending: { status, cum_qty, reason } });
  };

/** What each report that moves no money does to an open order. */
const NOTICES = {
  accepted(order) {
    if (order.row.status !== 'submitted') return;
    order.change({ status: 'working' });
    order.addEvent('accepted', `Accepted by ${order.venueName}.`);
    explainResting(order);
  },
  done: noteEnding('filled'),
  cancelled(order, report) {
    if (report.is_expiry && !order.row.cancel_cause) order.change({ cancel_cause: expiryCause(order.row) });
    noteEnding('cancelled')(order, report);
  },
  rejected: noteEnding('rejected'),
  cancel_refused(order, { reason }) {
    if (!order.row.cancel_requested_at || order.row.is_cancel_refused) return;
    order.change({ is_cancel_refused: true });
    order.addEvent(
      'cancel_refused',
      `${withReason(`The cancel was refused by ${order.venueName}`, reason)} We will keep asking.`,
    );
    dropReplacement(order, 'The original order could not be cancelled.');
  },
};

export const isExecution = report => Object.hasOwn(EXECUTIONS, report.kind);
export const isOrderReport = report => Object.hasOwn(NOTICES, report.kind) || isExecution(report);

function finish(order, { status, reason }) {
  const { filled_qty: filled, venue_amount: amount, cancel_cause: cause } = order.row;
  const hasTraded = dec(filled).gt(0);
  if (status === 'rejected' && !hasTraded)
    return endOrder(order, 'rejected', withReason(`Rejected by ${order.venueName}`, reason));
  if (status === 'filled' && amount && hasTraded) {
    order.change({ qty: filled });
    return endAsFilled(order);
  }
  return endOrder(
    order,
    'cancelled',
    cause ? cancelReason(order) : withReason(`Cancelled by ${order.venueName}`, reason),
  );
}

/** Brings an open order's status into line with its fills and with what the venue has said of its end. */
export function settleStatus(order, reportedQty) {
  const { filled_qty: filled, qty, venue_amount: amount, venue_ending: ending } = order.row;
  if (!amount && dec(filled).gte(qty)) return endAsFilled(order);

  const fills = fillsOf(order);
  const status = dec(filled).gt(0) ? 'partially_filled' : 'working';
  if (fills.length > 0 && status !== order.row.status) order.change({ status });

  // The hold stays until every fill that the venue counted has arrived.
  const heardOf = sum(fills.map(fill => max(venueQtyOf(fill), fill.first_qty)));
  const counted = ending?.cum_qty ?? (ending?.status === 'filled' && !amount ? qty : 0);
  const mayHaveTradedMore = !ending?.cum_qty && parkedOn(order).some(({ kind }) => kind === 'fill');
  if (ending && heardOf.gte(counted) && !mayHaveTradedMore) return finish(order, ending);

  const isOwedMore =
    Boolean(ending || order.row.cancel_requested_at) ||
    heardOf.lt(reportedQty ?? 0) ||
    order.row.status === 'submitted';
  if (isOwedMore !== Boolean(order.row.unanswered_since))
    order.change({ unanswered_since: isOwedMore ? order.book.now : null });
}

/** Applies one venue report to the order that it names. A repeated report changes nothing. */
export function applyReport(order, report, loaded) {
  if (isExecution(report)) bookOrPark(order, report, loaded);
  else if (order.isOpen) NOTICES[report.kind](order, report);
  if (order.isOpen) settleStatus(order, report.cum_qty);
}
