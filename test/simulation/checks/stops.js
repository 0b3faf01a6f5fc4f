import assert from 'node:assert/strict';
import { dec, max } from '#core/money';
import { headsOf } from '../../../server/src/trading/stops/sql.js';

/** Follows each trail's high from the prices that the world gave, and finds no stop armed that should have fired. */
export async function checkStops(world) {
  const { db, controls, bus, jobs, prices } = world.ctx();
  const now = world.clock.now();
  await jobs.step('check_stops');
  await bus.idle();
  const armed = await db.models.Stop.findAll({ where: { state: 'armed' }, raw: true });
  const heads = await headsOf(
    db,
    armed.map(stop => stop.id),
  );
  for (const { id, symbol, trail_pct: pct, trail_number: trail, target_price: target, ...stop } of armed) {
    const instrument = world.instrument(symbol);
    // Until a split is booked, the world's prices and Brolga's are in different units.
    if (controls.haltOf(instrument) || world.backlog.has(symbol)) continue;
    const price = dec(world.quotes.get(symbol).bid);
    const { high } = heads.find(head => head.id === id);
    if (pct) {
      const key = `${id} ${trail} ${world.registry.splits.filter(split => split.symbol === symbol).length}`;
      const least = max(world.highs.get(key) ?? 0, price);
      assert(least.lte(high), `The trail of ${id} is at ${high}, though the price has been ${least}`);
      world.highs.set(key, high);
      world.count('checked a trail');
    }
    const { isOpen, opensAt } = controls.calendar().sessionFor({ market: instrument.market }, now);
    const isQuoted = instrument.market === 'CRYPTO' || new Date(prices.latest(symbol).ts) >= opensAt;
    if (!isOpen || !isQuoted || stop.expires_at <= now) continue;
    if (stop.blocked_at && (await db.models.Order.scope('open').count({ where: { symbol, side: 'buy' } }))) continue;
    const level = pct ? dec(high).times(dec(100).minus(pct)).div(100) : stop.stop_price;
    assert(price.gt(level) && !(target && price.gte(target)), `Stop ${id} did not fire at ${price}`);
  }
}
