import { encodeFields, readCount, readDecimal, readTime, SOH, Type, withoutSecrets } from '#platform/fix';
import { identify } from './orderIds.js';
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

const VENUE_ORDER_ID = /^(?!NONE$)[ -~]{1,200}$/;
const ALREADY_PENDING_CANCEL = '3';
const FILLS = [Exec.partialFill, Exec.fill, Exec.trade];
const NO_NEWS = [Exec.pendingCancel, Exec.pendingReplace, Exec.calculated];
const ENDS = [Exec.fill, Exec.cancelled, Exec.expired];
const EXPIRY = { kind: 'cancelled', is_expiry: true };
const STATES = new Map([
  [Exec.pendingNew, { kind: 'received' }],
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

function execTypeOf(message) {
  const said = message.get('ExecType');
  const type = TRANSACTION_TYPES.get(message.get('ExecTransType')) ?? said;
  // Some venues mark a cancelled order with 20=1 too. A bust names a fill, or at least a quantity.
  const isOfOrder = said === Exec.cancelled && !message.get('ExecRefID') && !Number(message.get('LastQty'));
  return type === Exec.bust && isOfOrder ? said : type;
}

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
  const subjectOf = createSubjectReader(config, store);
  const originalOf = async orderId => (await store.originals([orderId])).get(orderId);

  // "Done for day" ends a day order, and leaves any other open for tomorrow.
  async function readDoneForDay(orderId) {
    const sent = await originalOf(orderId);
    const isDayOrder = sent?.body.includes(SOH + encodeFields({ TimeInForce: TIMES_IN_FORCE.day }));
    return [isDayOrder ? EXPIRY : { kind: 'accepted' }];
  }

  function readExecutionReport(message, { order_id, isCancel }) {
    const type = execTypeOf(message);
    if (type === Exec.bust) return readExecution(message, 'bust');
    if (type === Exec.correction) return readExecution(message, 'correction');
    if (FILLS.includes(type)) return readExecution(message, 'fill');

    const status = message.get('OrdStatus');
    const state = type === Exec.status || (type === Exec.doneForDay && ENDS.includes(status)) ? status : type;
    const reason = state === Exec.rejected && message.get('OrdRejReason');
    // The refusal is of a second copy. The order itself stands.
    if (reason === RejectReason.duplicateOrder || NO_NEWS.includes(state)) return [];
    const isNotFound =
      type === Exec.status && state === Exec.rejected && !reason && (message.get('OrderID') ?? 'NONE') === 'NONE';
    if (reason === RejectReason.unknownOrder || isNotFound) return [{ kind: 'unknown_order' }];
    if (state === Exec.doneForDay) return readDoneForDay(order_id);
    // Under a cancel request's id, what was refused is the cancel.
    if (type === Exec.rejected && isCancel) return [{ kind: 'cancel_refused' }];
    return STATES.has(state)
      ? [STATES.get(state)]
      : unreadable('it changes an order in a way that Brolga does not book');
  }

  async function readReject(message) {
    const seq = readCount(message.get('RefSeqNum'));
    const [sent] = seq ? await store.sentBetween(seq, seq) : [];
    const type = sent?.type ?? message.get('RefMsgType');
    const order_id = sent?.order_id ?? (await identify(message.get('BusinessRejectRefID'), config, store)).order_id;
    if (type === Type.OrderStatusRequest) return [];
    const isAnswered = !sent && type === Type.NewOrderSingle && (await originalOf(order_id))?.state !== 'sent';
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
    [Type.News]: () => [{ kind: 'news' }],
  };

  async function read(message) {
    if (message.problem) return unreadable(`it is not valid (${message.problem.text}, tag ${message.problem.tag})`);
    const ownId = message.get('ClOrdID') ?? message.get('PosReqID') ?? message.get('OrigPosReqRefID');
    const { order_id: named, isCancel } = await identify(ownId, config, store);
    const { order_id = named } = await identify(message.get('OrigClOrdID'), config, store);
    const shared = {
      order_id,
      venue_order_id: VENUE_ORDER_ID.exec(message.get('OrderID') ?? '')?.[0],
      ...(await subjectOf(message, order_id)),
      exec_id: message.get('ExecID'),
      cum_qty: readDecimal(message.get('CumQty')),
      reason: withoutSecrets(message.get('Text'), config),
      // A repeat must carry the same time as the original, since execution ids are unique only within a day.
      at: ['TransactTime', 'OrigSendingTime', 'SendingTime'].map(name => readTime(message.get(name))).find(Boolean),
    };
    return (await readers[message.type](message, { order_id, isCancel })).map(report =>
      Object.assign({}, shared, report),
    );
  }

  return { read, types: Object.keys(readers) };
}
