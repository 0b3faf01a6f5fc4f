import { dec, PRICE_PLACES, roundTo } from '#core/money';
import { encodeFields } from '../../../server/src/platform/fix/encode.js';
import { Type } from '../../../server/src/platform/fix/tags.js';
import { fixDate, fixTime } from '../../../server/src/platform/fix/values.js';
import {
  Exec,
  PositionStatus,
  RejectReason,
  TRANSACTION_TYPES,
} from '../../../server/src/platform/links/venue/readReports.js';
import { POSITION_CHANGES, SIDES } from '../../../server/src/platform/links/venue/writeInstruction.js';

const ENDED = { filled: Exec.fill, cancelled: Exec.cancelled, expired: Exec.expired, rejected: Exec.rejected };
const EVENTS = {
  fill: Exec.trade,
  bust: Exec.bust,
  correction: Exec.correction,
  status: Exec.status,
  unknown: Exec.status,
  duplicate: Exec.rejected,
};
const REASONS = { duplicate: RejectReason.duplicateOrder, unknown: RejectReason.unknownOrder };
const TRANSACTIONS = new Map([...TRANSACTION_TYPES].map(([code, event]) => [event, code]));

function eventFields(kind, OrdStatus, is42) {
  const event = EVENTS[kind] ?? OrdStatus;
  if (!is42) return { ExecType: event, OrdStatus };
  return {
    ExecTransType: TRANSACTIONS.get(event) ?? '0',
    ExecType: event === Exec.rejected ? event : OrdStatus,
    OrdStatus,
  };
}

function executionReport({ kind, order, detail, named, is42 }) {
  const hasTraded = dec(order.filled_qty).gt(0);
  return {
    OrderID: order.id,
    ...(detail.cancel_id ? { ClOrdID: detail.cancel_id, OrigClOrdID: order.id } : { ClOrdID: order.id }),
    ExecID: detail.exec_id,
    ExecRefID: detail.ref_exec_id,
    ...eventFields(kind, ENDED[order.status] ?? (hasTraded ? Exec.partialFill : Exec.new), is42),
    OrdRejReason: REASONS[kind],
    Account: order.account,
    ...named,
    Side: SIDES[order.side],
    OrderQty: order.qty,
    CashOrderQty: order.amount,
    LastQty: detail.qty,
    LastPx: detail.price,
    LeavesQty: order.status === 'open' && order.qty ? dec(order.qty).minus(order.filled_qty).toFixed() : 0,
    CumQty: order.filled_qty,
    AvgPx: hasTraded ? roundTo(dec(order.filled_value).div(order.filled_qty), PRICE_PLACES).toFixed() : 0,
    TransactTime: fixTime(detail.at),
    Text: detail.reason,
  };
}

const positionReport = ({ kind, order: request, detail, named, instrument }) => ({
  PosMaintRptID: detail.exec_id,
  PosTransType: POSITION_CHANGES[kind],
  PosReqID: request.id,
  PosMaintAction: 1,
  OrigPosReqRefID: request.id,
  PosMaintStatus: PositionStatus.completed,
  ClearingBusinessDate: fixDate(instrument.expiry),
  Account: request.account,
  AccountType: 1,
  ...named,
  TransactTime: fixTime(detail.at),
  NoPositions: [{ PosType: 'EX', LongQty: request.qty }],
});

/** One of the exchange's reports as a FIX message. `named` holds the fields that name its instrument. */
export const writeReport = report =>
  report.kind in POSITION_CHANGES
    ? { type: Type.PositionMaintenanceReport, body: encodeFields(positionReport(report)) }
    : { type: Type.ExecutionReport, body: encodeFields(executionReport(report)) };

/** The refusal to cancel an `order` that has ended, or that the exchange does not know. */
export const writeCancelRefusal = (request, order) => ({
  type: Type.OrderCancelReject,
  body: encodeFields({
    OrderID: order?.id ?? 'NONE',
    ClOrdID: request.get('ClOrdID'),
    OrigClOrdID: request.get('OrigClOrdID'),
    OrdStatus: ENDED[order?.status ?? 'rejected'],
    CxlRejResponseTo: 1,
    CxlRejReason: order ? 0 : 1,
    Text: order ? 'Too late to cancel' : 'Unknown order',
  }),
});
