import { encodeFields } from './encode.js';
import { withFields } from './fieldLists.js';
import { absenceOf, echoOf, headerProblem, Problem, rejectBody, rejectionOf } from './problems.js';
import { TAGS, Type } from './tags.js';
import { readCount } from './values.js';

const NUMBERS_NEEDED = new Map([
  [Type.Logon, ['HeartBtInt']],
  [Type.ResendRequest, ['BeginSeqNo', 'EndSeqNo']],
  [Type.SequenceReset, ['NewSeqNo']],
]);
const REJECTS = [Type.Reject, Type.BusinessMessageReject];

function numberProblem(message) {
  const names = NUMBERS_NEEDED.get(message.type) ?? [];
  const unreadable = names.find(name => readCount(message.get(name)) === undefined);
  return unreadable && (absenceOf(message, names) ?? Problem.format(TAGS[unreadable]));
}

/** The FIX session rules: what to do about each message that arrives. Calls must not overlap. */
export function createProtocol({ config, store, app, sender, sequencer, probes, status, end }) {
  const isForApp = message => app.takes.includes(message.type);
  let hasSentLogon = false;
  let hasAskedForReset = false;

  /** Stops waiting for the numbers before `seq`. A report that did arrive among them is still booked. */
  async function giveUpBefore(seq, cause) {
    await app.onGap?.(cause);
    for (const { message } of sequencer.takeEarlyBefore(seq)) if (isForApp(message)) sequencer.deliver(message);
  }

  async function restart() {
    await giveUpBefore(Infinity, hasSentLogon ? 'venue_reset' : 'logon_reset');
    await sequencer.commit();
    await store.reset();
    sequencer.restart();
    sender.restart();
  }

  async function logOn({ withReset }) {
    if (withReset) await restart();
    hasSentLogon = true;
    hasAskedForReset = withReset;
    const fields = {
      EncryptMethod: 0,
      HeartBtInt: status.heartbeatSeconds,
      DefaultApplVerID: config.applicationVersion,
    };
    const complete = (body, header) =>
      withFields(config.completeLogon?.(body, header) ?? body, withReset ? [[TAGS.ResetSeqNumFlag, 'Y']] : []);
    await sender.send(Type.Logon, encodeFields(fields), complete);
  }

  /** What was received earlier is booked before anything is said about what came after it. */
  async function reply(type, body) {
    await sequencer.commit();
    await sender.send(type, body);
  }

  async function logOut(reason, text) {
    if (status.leaving) return;
    status.leaving = { reason, since: performance.now() };
    await reply(Type.Logout, encodeFields({ Text: text }));
  }

  async function hangUp(reason) {
    await logOut(reason, reason);
    end(reason, { isRefusal: true });
  }

  const reject = (message, problem) => reply(Type.Reject, rejectionOf(message, problem, config));
  const tooLow = ({ seq }) => hangUp(`MsgSeqNum too low, expecting ${sequencer.expected()} but received ${seq}`);

  async function resetSequence(message) {
    const seq = readCount(message.get('NewSeqNo'));
    if (seq < sequencer.expected()) return reject(message, Problem.outOfRange());
    // A gap fill stands in for its own number too.
    if (message.is('GapFillFlag')) await giveUpBefore(seq, 'gap_fill');
    else if (seq > sequencer.expected()) await giveUpBefore(seq, 'venue_skip');
    return sequencer.moveTo(seq);
  }

  async function act(message) {
    const { type, problem } = message;
    // The application hears of its rejected messages too, since each may stand for a trade.
    if (isForApp(message)) sequencer.deliver(message);
    if (problem) return reject(message, problem);
    if (type === Type.SequenceReset) return resetSequence(message);
    if (type === Type.TestRequest) {
      return reply(Type.Heartbeat, encodeFields({ TestReqID: echoOf(message.get('TestReqID')) }));
    }
    if (type === Type.Heartbeat) {
      await sequencer.commit();
      return probes.answer(message.get('TestReqID'));
    }
    if (isForApp(message) || REJECTS.includes(type)) return undefined;
    const refusal = rejectBody(message, { Text: 'Unsupported Message Type', BusinessRejectReason: 3 });
    return reply(Type.BusinessMessageReject, refusal);
  }

  /** Acts on a message when its number comes up. One that `isHandled` only takes its place in the sequence. */
  async function takeInTurn(message, { isHandled = false } = {}) {
    if (message.seq > sequencer.expected()) {
      if (!sequencer.keepEarly({ message, isHandled }) || status.leaving) return;
      await reply(Type.ResendRequest, encodeFields({ BeginSeqNo: sequencer.expected(), EndSeqNo: 0 }));
      return;
    }
    for (let next = { message, isHandled }; next; next = sequencer.takeNext()) {
      sequencer.moveTo(next.message.seq + 1);
      if (!next.isHandled) await act(next.message);
      if (sequencer.isBatchFull()) await sequencer.commit();
    }
    if (sequencer.closeGap()) probes.repeat();
  }

  async function receiveLogon(message) {
    const isReset = message.is('ResetSeqNumFlag');
    if (status.isLoggedOn && !isReset) return hangUp('Logon received while logged on');
    if (!isReset && message.seq < sequencer.expected()) return tooLow(message);
    if (!hasSentLogon) status.heartbeatSeconds = readCount(message.get('HeartBtInt'));
    if (!hasSentLogon || (isReset && !hasAskedForReset)) await logOn({ withReset: isReset });
    hasAskedForReset = false;
    status.isLoggedOn = true;
    await takeInTurn(message, { isHandled: true });
    return app.onLogon?.();
  }

  async function receiveLogout(message) {
    const text = message.get('Text');
    const said = `The other side ${status.isLoggedOn ? 'logged out' : 'refused the logon'}${text ? `: ${text}` : ''}`;
    // Its number counts only if it is the next one, or a message that is still missing would be skipped.
    const hasHeardAll = status.isLoggedOn && message.seq === sequencer.expected();
    if (hasHeardAll) sequencer.moveTo(message.seq + 1);
    await sequencer.commit();
    if (status.isLoggedOn) await logOut(said);
    end(status.leaving?.reason ?? said, { isRefusal: !status.isLoggedOn, hasHeardAll });
  }

  /** Answered at once, even out of turn: if both sides waited for their own gap first, neither would ever move. */
  async function receiveResendRequest(message) {
    await sequencer.commit();
    await sender.resend(Math.max(1, readCount(message.get('BeginSeqNo'))), readCount(message.get('EndSeqNo')));
    probes.repeat();
    if (message.seq >= sequencer.expected()) await takeInTurn(message, { isHandled: true });
  }

  function receiveRepeat(message) {
    if (!message.is('PossDupFlag')) return tooLow(message);
    const problem = message.type !== Type.SequenceReset && absenceOf(message, ['OrigSendingTime']);
    return problem && reject(message, problem);
  }

  async function receive(message, arrivedAt) {
    const { type, seq } = message;
    const isOurVersion = message.get('BeginString') === config.beginString;
    const problem = headerProblem(message, config, arrivedAt) ?? config.validate?.(message) ?? numberProblem(message);
    message.problem = problem;

    if (type === Type.Logout) return receiveLogout(message);
    if (!status.isLoggedOn && (type !== Type.Logon || !isOurVersion || problem || !seq)) {
      const fault = problem?.text ?? (isOurVersion ? 'Not a logon' : 'Incorrect BeginString');
      return end(`The other side's first message was refused: ${fault}`, { isRefusal: true });
    }
    if (!isOurVersion) return logOut('Incorrect BeginString', 'Incorrect BeginString');
    if (seq === undefined) return hangUp('MsgSeqNum missing');
    if (problem?.isFatal) {
      // Its number is not used up, so the message is asked for again on the next connection.
      await reject(message, problem);
      return logOut(problem.text);
    }
    if (!problem && type === Type.Logon) return receiveLogon(message);
    if (!problem && type === Type.ResendRequest) return receiveResendRequest(message);
    if (type === Type.SequenceReset && !message.is('GapFillFlag')) {
      if (problem) return reject(message, problem);
      await resetSequence(message);
      const next = sequencer.takeNext();
      return next ? takeInTurn(next.message, next) : sequencer.closeGap() && probes.repeat();
    }
    return seq < sequencer.expected() ? receiveRepeat(message) : takeInTurn(message);
  }

  return { logOn, logOut, receive };
}
