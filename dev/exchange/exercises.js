import { randomUUID } from 'node:crypto';
import { isInTheMoney, lastCloseOf } from '#core/options/contracts';
import { calendar } from './prices/tradingTime.js';

/** Holds exercise and lapse instructions until their contract's last close, then reports what became of each. */
export function createExercises({ journal, clock, market, report }) {
  const waiting = journal.table('exercises');

  function decideIfDue(request) {
    const contract = market.describe(request.symbol);
    const closedAt = lastCloseOf(contract, calendar);
    if (closedAt > clock.now()) return;
    const isExercised =
      request.kind === 'exercise' && isInTheMoney(contract, market.priceAt(contract.underlying, closedAt));
    waiting.delete(request.id);
    report(isExercised ? 'exercise' : 'lapse', request, { exec_id: randomUUID(), at: closedAt });
  }

  return {
    /** Takes `{ id, venue, kind: 'exercise' or 'lapse', account, symbol, qty }`. */
    instruct(request) {
      waiting.set(request.id, request);
      decideIfDue(request);
    },
    sweep: () => waiting.values().forEach(decideIfDue),
  };
}
