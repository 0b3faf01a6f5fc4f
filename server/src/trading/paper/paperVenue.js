import { matchOrder } from '#core/matching/matcher';

const JOB = 'match_paper_orders';

/**
 * The venue of every paper order: the matcher, run against real quotes. An order fills whole or not at all, so the
 * venue needs no store: after a restart the books ask about each open order, which puts it back.
 */
export function createPaperVenue(ctx) {
  const resting = new Map();
  const inbox = [];
  let host;

  /** Yesterday's close is still the latest quote at the open, and filling on it would hand over the night's move. */
  function freshQuote(instrument, now) {
    const session = ctx.controls.calendar().sessionFor(instrument, now);
    if (!session.isOpen || ctx.controls.haltOf(instrument) || !ctx.prices.isLive(instrument.symbol)) return null;
    const quote = ctx.prices.latest(instrument.symbol);
    return instrument.market === 'CRYPTO' || new Date(quote.ts) >= session.opensAt ? quote : null;
  }

  function answer(instruction) {
    const { kind, order_id, instrument } = instruction;
    if (kind === 'cancel') {
      resting.delete(order_id);
      return { kind: 'cancelled', order_id, cum_qty: '0' };
    }
    resting.set(order_id, instruction);
    ctx.prices.want([instrument.symbol]);
    return { kind: 'accepted', order_id, cum_qty: '0' };
  }

  function tradesAt(now) {
    return [...resting.values()].flatMap(({ order_id, ...order }) => {
      const quote = freshQuote(order.instrument, now);
      const match = quote && matchOrder(order, quote);
      if (!match) return [];
      if (Number(match.qty) === 0)
        return { kind: 'cancelled', order_id, cum_qty: '0', reason: 'the amount buys nothing at this price' };
      return { ...match, kind: 'fill', order_id, exec_id: order_id, cum_qty: match.qty, at: now };
    });
  }

  async function run(now) {
    if (!host) return 0;
    const { unwanted, onReports } = host;
    const answers = inbox.splice(0).map(answer);
    const possible = tradesAt(now);
    const ended = new Set(possible.length > 0 ? await unwanted(possible.map(trade => trade.order_id)) : []);
    const reports = [...answers, ...possible.filter(trade => !ended.has(trade.order_id))];
    if (reports.length > 0) await onReports(reports);
    for (const { order_id } of possible) resting.delete(order_id);
    return reports.length;
  }

  ctx.jobs.add({ name: JOB, everyMs: 500, run });

  return {
    takesAmounts: true,
    takesStatusRequests: true,
    takesExercises: false,
    start(given) {
      host = given;
      host.onUp();
    },
    stop() {
      host = undefined;
      resting.clear();
      inbox.length = 0;
    },
    isUp: () => Boolean(host),
    stage: instructions => ctx.db.afterCommit(() => inbox.push(...instructions)),
    flush: () => ctx.jobs.wake(JOB),
    // All its work is that job's.
    settled() {},
  };
}
