import assert from 'node:assert/strict';

/** What happens at an order book. Each scene leaves the book empty, and `at(cents)` is a price near the market's. */
export const bookScenes = ({ other, relay, at, place, cancel, becomes, venueHears, crash }) => ({
  async 'a resting order is cancelled'() {
    const order = await place({ qty: '5', limit_price: at(0) });
    await cancel(order);
    await becomes(order, { status: 'cancelled', filled_qty: '0' });
  },

  async 'an order fills in parts at three prices'() {
    await other.sell('2', at(-30));
    await other.sell('3', at(-20));
    const order = await place({ qty: '10', limit_price: at(0) }, { status: 'partially_filled', filled_qty: '5' });
    await other.sell('5', at(0));
    await becomes(order, { status: 'filled', filled_qty: '10', avg_price: at(-12) });
  },

  async 'the rest of a part-filled purchase is cancelled'() {
    const order = await place({ qty: '10', limit_price: at(0) });
    await other.sell('3', at(-1));
    await becomes(order, { status: 'partially_filled', filled_qty: '3' });
    await cancel(order);
    await becomes(order, { status: 'cancelled', filled_qty: '3', avg_price: at(-1) });
  },

  async 'the rest of a part-filled sale is cancelled'() {
    const order = await place({ side: 'sell', qty: '13', limit_price: at(0) });
    await other.buy('4', at(0));
    await becomes(order, { status: 'partially_filled', filled_qty: '4' });
    await cancel(order);
    await becomes(order, { status: 'cancelled', filled_qty: '4' });
  },

  async 'a changed order takes the place of the first'() {
    const first = await place({ qty: '2', limit_price: at(0) });
    const second = await place({ qty: '2', limit_price: at(-5), replaces_id: first.id });
    await other.sell('2', at(-5));
    await becomes(second, { status: 'filled', filled_qty: '2' });
    await becomes(first, { status: 'cancelled', filled_qty: '0' });
  },

  async 'a cancel that the last fill overtook is never answered, and the order ends filled'() {
    const order = await place({ qty: '2', limit_price: at(0) });
    relay.loses = 'reports';
    await other.sell('2', at(0));
    await cancel(order);
    await venueHears(`41=${order.id}`);
    await crash();
    await becomes(order, { status: 'filled', filled_qty: '2' });
  },

  async 'a cancel lost in a crash is sent again, after a part has filled'() {
    const order = await place({ qty: '6', limit_price: at(0) });
    relay.loses = 'orders';
    await cancel(order);
    await crash(() => other.sell('1', at(0)));
    await becomes(order, { status: 'cancelled', filled_qty: '1' });
  },

  async "a rejection gives the venue's reason"() {
    const order = await place({ qty: '1', limit_price: at(0), tif: 'gtc' }, { status: 'rejected' });
    assert.match(order.reject_reason, /Unsupported TIF/);
  },
});
