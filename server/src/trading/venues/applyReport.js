import { isPast, quotedPrice } from '#core/orders/prices';
import { fillsOf } from './bookFills.js';
import { EXECUTIONS } from './executions.js';
import { bookOrPark, unpark } from './parkedReports.js';

const endingAs = status => (ctx, order, report) => {
  if (report.is_from_statement && order.isOpen)
    unpark(order, () => true, "Not booked: the order was settled from the venue's statement without it.");
  order.apply('end_reported', { status, report });
};

/** The event for each report that moves no money. */
const NOTICES = {
  accepted(ctx, order) {
    const { status, type, side, symbol, protection_price: protection } = order.row;
    const quote = status === 'submitted' && type === 'market' && ctx.prices.latest(symbol);
    order.apply('accepted', { isPastProtection: quote && isPast(quotedPrice(order.trade, quote), side, protection) });
  },
  done: endingAs('filled'),
  cancelled: endingAs('cancelled'),
  rejected: endingAs('rejected'),
  cancel_refused: (ctx, order, { reason }) => order.apply('cancel_refused', { reason }),
};

export const isExecution = report => Object.hasOwn(EXECUTIONS, report.kind);
export const isOrderReport = report => Object.hasOwn(NOTICES, report.kind) || isExecution(report);

/** Applies one venue report to the order that it names. A repeated report changes nothing. */
export function applyReport(ctx, order, report, loaded) {
  if (isExecution(report)) bookOrPark(ctx, order, report, loaded);
  else NOTICES[report.kind](ctx, order, report);
  order.apply('reported', { fills: fillsOf(order), reportedQty: report.cum_qty });
}
