import assert from 'node:assert/strict';
import { accepted } from '../../dev/apiClient.js';
import { eventually } from '../support/processes.js';

export const STOPPED_COIN = 'ETH-USD';
/** Stops are set at the first price. The second raises the trails to 3,135, and the last reaches every stop. */
export const STOP_PRICES = { start: '3000', high: '3300', underTrails: '3100', low: '2900' };

/** Buys the coin and protects each tenth of a unit, by turns with a trail and with a fixed stop. Gives the stops. */
export async function armStops(investor, count) {
  const { id } = await investor.order({ symbol: STOPPED_COIN, qty: String(count / 10) });
  await eventually(async () => accepted(await investor.get(`/orders/${id}`)).status === 'filled');
  const terms = { symbol: STOPPED_COIN, qty: '0.1', approval: investor.approval };
  const arm = async (unused, index) =>
    accepted(
      await investor.post(`/accounts/${investor.account_id}/stops`, {
        ...terms,
        ...(index % 2 === 0 ? { trail_pct: '5' } : { stop_price: '2950' }),
      }),
    );
  return Promise.all(Array.from({ length: count }, arm));
}

/** Each stop was cancelled and sold nothing, or fired and placed one sale. A cancel that was confirmed stands. */
export function assertFiredOnce({ stops, orders, cancelled = [] }) {
  for (const { id, state, order_id: orderId } of stops) {
    const sales = orders.filter(order => order.source_id === id).map(order => order.id);
    assert.notEqual(state, 'armed', `Stop ${id} never fired`);
    assert.deepEqual(sales, state === 'triggered' && !cancelled.includes(id) ? [orderId] : []);
  }
  assert(stops.some(stop => stop.trail_pct && stop.state === 'triggered'));
}
