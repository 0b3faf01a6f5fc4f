import { formatPrice } from '#core/format';
import { pathTo } from '#core/paths';
import { alertSchema, withInstrument } from './schemas.js';
import { fireReached } from './sql.js';

const BATCH = 1000;

function notificationOf({ user_id, symbol, direction, level, fired_price, instrument }) {
  const price = value => `${instrument.currency} ${formatPrice(value)}`;
  return {
    user_id,
    kind: 'alert_fired',
    title: `${instrument.class === 'option' ? instrument.name : symbol} is at ${price(fired_price)}`,
    body: `You asked to be told when ${instrument.name} was ${direction} ${price(level)}.`,
    link: pathTo.instrument(symbol),
  };
}

/** Fires the alerts that were armed by the range's `seenAt` and that prices between its `low` and `high` have reached. */
export async function fireAlerts(ctx, symbol, range) {
  const count = await ctx.db.transaction(async () => {
    const rows = await fireReached(ctx.db, symbol, range, ctx.clock.now(), BATCH);
    const fired = rows.map(row => alertSchema.parse(withInstrument(ctx, row)));
    for (const alert of fired) {
      ctx.bus.publish('user_event', { user_id: alert.user_id, event: 'alert_fired', payload: alert });
    }
    await ctx.notifications.sendAll(fired.map(notificationOf));
    return fired.length;
  });
  if (count === BATCH) await fireAlerts(ctx, symbol, range);
}
