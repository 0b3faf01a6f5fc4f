import { formatPrice } from '#core/format';
import { pathTo } from '#core/paths';
import { alertSchema, withInstrument } from './schemas.js';

const BATCH = 1000;

const reached = (direction, comparison, price) => `
  SELECT id FROM alerts
  WHERE symbol = $1 AND state = 'armed' AND direction = '${direction}' AND level ${comparison} ${price}::numeric
    AND armed_at <= $4 AND outdated_price IS DISTINCT FROM ${price}::numeric`;

// Checking the state again on the locked row is what makes each alert fire once, whoever else is trying.
const FIRE = `
  UPDATE alerts SET state = 'fired', fired_at = $5, fired_price = CASE direction WHEN 'above' THEN $2 ELSE $3 END
  WHERE state = 'armed' AND id = ANY(ARRAY(
    ${reached('above', '<=', '$2')} UNION ALL ${reached('below', '>=', '$3')} LIMIT ${BATCH}))
  RETURNING *`;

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

/** Fires the alerts that were armed by `seenAt` and that prices between `low` and `high` have reached. */
export async function fireAlerts(ctx, symbol, { high, low, seenAt }) {
  const count = await ctx.db.transaction(async () => {
    const rows = await ctx.db.query(FIRE, [symbol, high, low, seenAt, ctx.clock.now()]);
    const fired = rows.map(row => alertSchema.parse(withInstrument(ctx, row)));
    for (const alert of fired) {
      ctx.bus.publish('user_event', { user_id: alert.user_id, event: 'alert_fired', payload: alert });
    }
    await ctx.notifications.sendAll(fired.map(notificationOf));
    return fired.length;
  });
  if (count === BATCH) await fireAlerts(ctx, symbol, { high, low, seenAt });
}
