import { encodeFields } from '../fix/encode.js';
import { SOH, Type } from '../fix/tags.js';
import { readCount, readDecimal, readTime } from '../fix/values.js';
import { orderIdOf } from './orderIds.js';
import { createSubjectReader } from './readSubject.js';
import { POSITION_CHANGES, TIMES_IN_FORCE } from './writeInstruction.js';

/** The codes of ExecType. OrdStatus shares those up to `pendingReplace`. */
// prettier-ignore
export const Exec = {
  new: '0', partialFill: '1', fill: '2', doneForDay: '3', cancelled: '4', pendingCancel: '6', rejected: '8',
  pendingNew: 'A', calculated: 'B', expired: 'C', pendingReplace: 'E', trade: 'F', correction: 'G', bust: 'H', status: 'I',
};
/** FIX 4.2 says in ExecTransType what 4.4 says in ExecType. */
export const TRANSACTION_TYPES = new Map([
  ['1', Exec.bust],
  ['2', Exec.correction],
  ['3', Exec.status],
]);
export const RejectReason = { unknownOrder: '5', duplicateOrder: '6' };
export const PositionStatus = { rejected: '2', completed: '3', completedWithWarnings: '4' };

const ALREADY_PENDING_CANCEL = '3';
const FILLS = [Exec.partialFill, Exec.fill, Exec.trade];
const NO_NEWS = [Exec.pendingNew, Exec.pendingCancel, Exec.pendingReplace, Exec.calculated];
const EXPIRY = { kind: 'cancelled', is_expiry: true };
const STATES = new Map([
  [Exec.new, { kind: 'accepted' }],
  [Exec.partialFill, { kind: 'accepted' }],
  [Exec.fill, { kind: 'done' }],
  [Exec.cancelled, { kind: 'cancelled' }],
  [Exec.expired, EXPIRY],
  [Exec.rejected, { kind: 'rejected' }],
]);
const REFUSALS = new Map([
  [Type.NewOrderSingle, 'rejected'],
  [Type.OrderCancelRequest, 'cancel_refused'],
  [Type.PositionMaintenanceRequest, 'exercise_refused'],
]);

/** A message that may matter, and that Brolga will not guess at. */
const unreadable = why => [{ kind: 'unreadable', why }];

function readExecution(message, kind) {
  const [qty, price] = ['LastQty', 'LastPx'].map(name => readDecimal(message.get(name)));
  if (!message.get('ExecID') || (kind !== 'bust' && !(qty && price)))
    return unreadable('its id, quantity or price is missing');
  const status = message.get('OrdStatus');
  const execution = { kind, qty, price, ref_exec_id: message.get('ExecRefID'), is_final: status === Exec.fill };
  const isAlsoEnd = kind === 'fill' && (status === Exec.cancelled || status === Exec.expired);
  return isAlsoEnd ? [execution, STATES.get(status)] : [execution];
}

function readPositionReport(message) {
  const status = message.get('PosMaintStatus');
  const kind = Object.keys(POSITION_CHANGES).find(name => POSITION_CHANGES[name] === message.get('PosTransType'));
  if (!Object.values(PositionStatus).includes(status)) return [];
  if (!kind) return unreadable('it changes a position in a way that Brolga does not book');
  const report = { exec_id: message.get('PosMaintRptID'), qty: readDecimal(message.get('LongQty')) };
  return [{ ...report, kind: status === PositionStatus.rejected ? 'exercise_refused' : kind }];
}

/** `read(message)` gives the reports that one of a venue's messages stands for, and `types` lists the messages it reads. */
export function createReportReader(config, store) {
  const subjectOf = createSubjectReader(config);

  // "Done for day" ends a day order, and leaves any other open for tomorrow.
  async function readDoneForDay(orderId) {
    const sent = await store.newOrder(orderId ?? '');
    const isDayOrder = sent?.body.includes(SOH + encodeFields({ TimeInForce: TIMES_IN_FORCE.day }));
    return [isDayOrder ? EXPIRY : { kind: 'accepted' }];
  }

  function readExecutionReport(message, orderId) {
    const type = TRANSACTION_TYPES.get(message.get('ExecTransType')) ?? message.get('ExecType');
    if (type === Exec.bust) return readExecution(message, 'bust');
    if (type === Exec.correction) return readExecution(message, 'correction');
    if (FILLS.includes(type)) return readExecution(message, 'fill');

    const state = type === Exec.status ? message.get('OrdStatus') : type;
    const reason = state === Exec.rejected && message.get('OrdRejReason');
    // The refusal is of a second copy. The order itself stands.
    if (reason === RejectReason.duplicateOrder || NO_NEWS.includes(state)) return [];
    const isNotFound =
      type === Exec.status && state === Exec.rejected && !reason && (message.get('OrderID') ?? 'NONE') === 'NONE';
    if (reason === RejectReason.unknownOrder || isNotFound) return [{ kind: 'unknown_order' }];
    if (state === Exec.doneForDay) return readDoneForDay(orderId);
    // Under a cancel request's id, what was refused is the cancel.
    if (type === Exec.rejected && message.get('ClOrdID')?.includes('.')) return [{ kind: 'cancel_refused' }];
    return STATES.has(state)
      ? [STATES.get(state)]
      : unreadable('it changes an order in a way that Brolga does not book');
  }

  async function readReject(message) {
    const seq = readCount(message.get('RefSeqNum'));
    const [sent] = seq ? await store.sentBetween(seq, seq) : [];
    const type = sent?.type ?? message.get('RefMsgType');
    const order_id = sent?.order_id ?? orderIdOf(message.get('BusinessRejectRefID'), config);
    if (type === Type.OrderStatusRequest) return [];
    const isAnswered =
      !sent && type === Type.NewOrderSingle && (await store.newOrder(order_id ?? ''))?.state !== 'sent';
    if (!order_id || !REFUSALS.has(type) || isAnswered) return unreadable('it refuses a message that awaits no answer');
    return [{ kind: REFUSALS.get(type), order_id }];
  }

  const readers = {
    [Type.ExecutionReport]: readExecutionReport,
    [Type.OrderCancelReject]: message =>
      message.get('CxlRejReason') === ALREADY_PENDING_CANCEL ? [] : [{ kind: 'cancel_refused' }],
    [Type.Reject]: readReject,
    [Type.BusinessMessageReject]: readReject,
    [Type.PositionMaintenanceReport]: readPositionReport,
  };

  async function read(message) {
    if (message.problem) return unreadable(`it is not valid (${message.problem.text}, tag ${message.problem.tag})`);
    const clientId =
      message.get('OrigClOrdID') ?? message.get('ClOrdID') ?? message.get('PosReqID') ?? message.get('OrigPosReqRefID');
    const shared = {
      order_id: orderIdOf(clientId?.replace(/[^ -~]/g, '?'), config),
      ...subjectOf(message),
      exec_id: message.get('ExecID'),
      cum_qty: readDecimal(message.get('CumQty')),
      reason: message.get('Text'),
      // A repeat must carry the same time as the original, since execution ids are unique only within a day.
      at: ['TransactTime', 'OrigSendingTime', 'SendingTime'].map(name => readTime(message.get(name))).find(Boolean),
    };
    return (await readers[message.type](message, shared.order_id)).map(report => ({ ...shared, ...report }));
  }

  return { read, types: Object.keys(readers) };
}
