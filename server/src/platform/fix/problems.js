import { encodeFields } from './encode.js';
import { TAGS } from './tags.js';
import { readTime } from './values.js';

const CLOCK_TOLERANCE_MS = 120_000;
const LAST_REASON_IN_42 = 11;

const problem = (reason, text) => tag => ({ reason, text, tag });

/** Why a message is rejected, in the standard's words. Each takes the tag at fault, if there is one. */
export const Problem = {
  invalidTag: problem(0, 'Invalid tag number'),
  missing: problem(1, 'Required tag missing'),
  notForType: problem(2, 'Tag not defined for this message type'),
  empty: problem(4, 'Tag specified without a value'),
  outOfRange: problem(5, 'Value is incorrect (out of range) for this tag'),
  format: problem(6, 'Incorrect data format for value'),
  compId: problem(9, 'CompID problem'),
  sendingTime: problem(10, 'SendingTime accuracy problem'),
  invalidType: problem(11, 'Invalid MsgType'),
  repeated: problem(13, 'Tag appears more than once'),
  outOfOrder: problem(14, 'Tag specified out of required order'),
  groupCount: problem(16, 'Incorrect NumInGroup count for repeating group'),
};

export function absenceOf(message, names) {
  const name = names.find(each => !message.get(each));
  return name && (message.tags.includes(TAGS[name]) ? Problem.empty : Problem.missing)(TAGS[name]);
}

/** What is wrong with a message's header, if anything. A problem that `isFatal` ends the connection. */
export function headerProblem(message, { sender, target }, arrivedAt) {
  const absence = absenceOf(message, ['SenderCompID', 'TargetCompID', 'SendingTime']);
  if (absence) return absence;
  if (message.get('SenderCompID') !== target || message.get('TargetCompID') !== sender) {
    return { ...Problem.compId(), isFatal: true };
  }
  const sentAt = readTime(message.get('SendingTime'));
  if (!sentAt) return Problem.format(TAGS.SendingTime);
  const isFromTheFuture = message.is('PossDupFlag') && readTime(message.get('OrigSendingTime')) > sentAt;
  const isUntimely = isFromTheFuture || Math.abs(sentAt - arrivedAt) > CLOCK_TOLERANCE_MS;
  return isUntimely ? { ...Problem.sendingTime(), isFatal: true } : undefined;
}

const ROUTES = ['CompID', 'SubID', 'LocationID'].flatMap(part => [
  [`DeliverTo${part}`, `OnBehalfOf${part}`],
  [`OnBehalfOf${part}`, `DeliverTo${part}`],
]);

/** A received value, made fit to send back. */
export const echoOf = text => text?.slice(0, 200).replace(/[^ -~]/g, '?') || undefined;

/** A venue may quote the logon back in a refusal, so its words pass through this before they are logged or stored. */
export const withoutSecrets = (text, { secrets }) =>
  (secrets?.() ?? []).reduce((rest, secret) => rest?.replaceAll(secret, '***'), text);

/** The body of a Reject or BusinessMessageReject, routed back the way that `message` came. */
export const rejectBody = (message, fields) =>
  encodeFields({
    ...Object.fromEntries(ROUTES.map(([to, from]) => [to, echoOf(message.get(from))])),
    RefSeqNum: message.seq,
    RefMsgType: echoOf(message.type),
    ...fields,
  });

export const rejectionOf = (message, { reason, text, tag }, { beginString }) =>
  rejectBody(message, {
    Text: text,
    RefTagID: tag,
    SessionRejectReason: beginString === 'FIX.4.2' && reason > LAST_REASON_IN_42 ? undefined : reason,
  });

/** Thrown at a process whose link has been claimed by another. */
export class Replaced extends Error {
  message = 'Another server process has taken over this link';
}
