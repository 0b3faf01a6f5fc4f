import { isOpen } from './states.js';
import * as to from './transitions.js';

/** Each phase, and the stage that it is part of. */
export const PHASES = {
  draft: 'draft',
  waiting: 'unsent', // for the order that it replaces to end
  queued: 'unsent', // for its market to open, or for the link
  sent: 'atVenue', // and not yet answered
  live: 'atVenue',
  cancelDue: 'atVenue',
  cancelSent: 'atVenue',
  ending: 'atVenue', // The venue has ended it, and fills that it counted are still to come.
  ended: 'over',
  endedUnsent: 'over',
};

export function phaseOf(order) {
  if (order.status === 'draft') return 'draft';
  if (!isOpen(order)) return order.sent_at ? 'ended' : 'endedUnsent';
  if (!order.sent_at) return order.awaits_original ? 'waiting' : 'queued';
  if (order.venue_ending) return 'ending';
  if (order.cancel_requested_at) return order.send_at ? 'cancelDue' : 'cancelSent';
  return order.status === 'submitted' ? 'sent' : 'live';
}

const ignored = () => null;

function never(order, event) {
  throw new Error(`An order that is ${phaseOf(order)} cannot take the event ${event.type}`);
}

const NOT_SENT = { draft: never, unsent: never, endedUnsent: never };

/** What each event does in each stage. A phase that is named goes before its stage. */
export const TABLE = {
  placed: { draft: to.place, unsent: never, atVenue: never, over: never },
  // A closure is applied to orders that were read before their lock was taken.
  market_closed: { draft: never, unsent: to.postpone, atVenue: ignored, over: ignored },
  market_reopened: { draft: never, unsent: to.bringForward, atVenue: ignored, over: ignored },
  price_missing: { draft: never, waiting: never, queued: to.retrySoon, atVenue: never, over: never },
  check_failed: { draft: never, waiting: never, queued: to.refuse, atVenue: never, over: never },
  sent: { draft: never, waiting: never, queued: to.send, atVenue: never, over: never },
  // After a restore, even an order that has since been cancelled here may turn out to have left.
  found_sent: { draft: never, unsent: to.markSent, atVenue: ignored, ended: ignored, endedUnsent: to.markSent },

  // One that has left keeps its hold until the venue confirms. A second cancel only calls off a change.
  cancel_asked: { draft: never, unsent: to.cancelAtOnce, atVenue: to.queueCancel, over: ignored },
  cancel_sent: { ...NOT_SENT, atVenue: to.sendCancel, ended: never },
  chased: { ...NOT_SENT, atVenue: to.awaitAnswer, ended: never },

  // For a replacement. One that was found sent must not rejoin the queue, where it would go out as a cancel.
  original_ended: { draft: never, waiting: to.takeOver, queued: never, atVenue: to.takeHold, over: never },
  change_failed: { draft: never, waiting: to.giveUp, queued: never, atVenue: to.recall, over: never },

  // Reports repeat and overtake one another, so none is impossible once the order has left.
  accepted: { ...NOT_SENT, atVenue: to.accept, live: ignored, ended: ignored },
  cancel_refused: { ...NOT_SENT, atVenue: to.keepAsking, sent: ignored, live: ignored, ended: ignored },
  // This alone ends nothing. `reported`, which follows every report, does so once the fills are in.
  end_reported: { ...NOT_SENT, atVenue: to.noteEnding, ended: ignored },
  reported: { ...NOT_SENT, atVenue: to.settle, ended: ignored },
  // A change was approved for what had filled by then, so either of these calls it off.
  traded: { ...NOT_SENT, atVenue: to.noteTrade, ended: ignored },
  trade_amended: { ...NOT_SENT, atVenue: to.noteAmendment, ended: ignored },
  fills_booked: { ...NOT_SENT, atVenue: to.addUp, ended: to.addUp },
  // After a late fill, bust or correction an ended order stays ended, but may become or cease to be filled.
  past_changed: { ...NOT_SENT, atVenue: to.explain, ended: to.restate },
};

/**
 * What an event does to an order: `changes` to its row, and `effects` to carry out in turn. Beside its own facts, an
 * event has its `type`, its time `at`, the `instrument`, and the `replacementId` of an order waiting to take over.
 */
export function transition(order, event) {
  const [row, phase] = [TABLE[event.type], phaseOf(order)];
  const { effects = [], ...changes } = (row[phase] ?? row[PHASES[phase]])(order, event) ?? {};
  return { changes, effects: effects.filter(Boolean) };
}
