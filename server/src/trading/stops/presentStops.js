import { atHigh, levelReached } from '#core/stops/trigger';
import { describeStatus } from '#core/stops/words';
import { conditionsOf } from './sell.js';
import { headsOf } from './sql.js';

/** An account's stops as they stand, ready for `stopSchema`. */
export async function presentStops(ctx, account, rows) {
  const trailing = rows.filter(row => row.state === 'armed' && row.trail_pct).map(row => row.id);
  const heads = trailing.length > 0 ? await headsOf(ctx.db, trailing) : [];
  const highs = new Map(heads.map(head => [head.id, head.high]));
  return rows.map(row => {
    const instrument = ctx.instruments.get(row.symbol);
    const conditions = { ...conditionsOf(ctx, instrument, ctx.clock.now()), isOnHold: ctx.restoreHold.isHeld() };
    const stop = atHigh(row, highs.get(row.id));
    const quote = ctx.prices.latest(row.symbol);
    const isBlocked = Boolean(row.blocked_at && quote && levelReached(stop, quote));
    return {
      ...stop,
      name: instrument.name,
      market: instrument.market,
      class: instrument.class,
      currency: instrument.currency,
      is_paper: account.type === 'paper',
      held_qty: row.held,
      status_note: describeStatus(row, { ...conditions, isBlocked }),
    };
  });
}
