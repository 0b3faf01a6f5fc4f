import { randomUUID } from 'node:crypto';
import { dec } from '#core/money';
import { lastCloseOf } from './prices/options.js';

const EXERCISE_FROM = '0.01';

/** Holds exercise and lapse instructions until their contract's last close, then reports what became of each. */
export function createExercises({ journal, clock, market, report }) {
  const waiting = journal.table('exercises');

  function decide(request, contract) {
    const closedAt = new Date(lastCloseOf(contract));
    const price = market.priceAt(contract.underlying, closedAt);
    const worth = dec(price)
      .minus(contract.strike)
      .times(contract.right === 'call' ? 1 : -1);
    const kind = request.kind === 'exercise' && worth.gte(EXERCISE_FROM) ? 'exercise' : 'lapse';
    waiting.delete(request.id);
    report(kind, request, { exec_id: randomUUID(), qty: request.qty, price, at: closedAt });
  }

  return {
    /** Takes `{ id, venue, kind: 'exercise' or 'lapse', account, symbol, qty }`. */
    instruct: request => waiting.set(request.id, request),
    sweep() {
      for (const request of waiting.values()) {
        const contract = market.describe(request.symbol);
        if (lastCloseOf(contract) <= clock.now().getTime()) decide(request, contract);
      }
    },
  };
}
