import assert from 'node:assert/strict';
import { CURRENCIES, dec, sumOf } from '#core/money';
import { isPast } from '#core/orders/prices';
import { isStopSale } from '#core/orders/states';
import { valueOf } from '../outside/unrulyVenue.js';

// A cost is rounded to a cent, and so is a coin's spread. Each split rounds a holding to eight decimals.
const ORDER_ROUNDING = '0.015';
const SPLIT_ROUNDING = '0.000001';

const valueWithinLimit = ({ fills, side, limit_price: limit }) =>
  valueOf(fills.map(fill => (isPast(fill.price, side, limit) ? { ...fill, price: limit } : fill)));

/** Gives a function from the values of `keys` to the sum of the ledger entries that have them. */
async function ledgerSums(world, keys) {
  const rows = await world
    .ctx()
    .db.query(`SELECT concat_ws(',', ${keys}) AS key, sum(amount) FROM ledger_entries GROUP BY 1`);
  const sums = new Map(rows.map(row => [row.key, row.sum]));
  return (...values) => dec(sums.get(values.join()) ?? 0);
}

async function checkOrders(world) {
  const booked = await ledgerSums(world, ['ref_id', 'contra', 'asset']);
  const orders = await world
    .ctx()
    .db.query(
      'SELECT *, (SELECT sum(qty * venue_price) FROM fills WHERE order_id = orders.id AND NOT is_busted) AS value FROM orders',
    );
  assert.deepEqual(
    orders
      .filter(order => order.source === 'manual' && !isStopSale(order))
      .map(order => order.id)
      .sort(),
    world.investors.flatMap(({ placed }) => placed.map(order => order.id)).sort(),
  );
  for (const order of orders) {
    const atVenue = world.investorOf(order).venue.orders.get(order.id);
    assert.equal(Boolean(order.sent_at), Boolean(atVenue));
    if (!atVenue) continue;
    assert.deepEqual(
      {
        filled: dec(order.filled_qty).toFixed(),
        hasEnded: Boolean(order.ended_at),
        value: dec(order.value ?? 0).toFixed(),
      },
      {
        filled: sumOf(atVenue.fills, 'qty').toFixed(),
        hasEnded: Boolean(atVenue.ending),
        value: valueWithinLimit(atVenue).toFixed(),
      },
      JSON.stringify({ order, atVenue }, null, 2),
    );
    const paid = booked(order.id, order.venue, atVenue.instrument.currency).times(order.side === 'buy' ? -1 : 1);
    assert(
      paid.minus(valueWithinLimit(atVenue)).abs().lte(ORDER_ROUNDING),
      `${order.id} settles ${paid} with its venue`,
    );
  }
}

async function checkAccounts(world) {
  const { banks, registry } = world;
  const cash = await ledgerSums(world, ['account_id', 'contra', 'asset']);
  const units = await ledgerSums(world, ['account_id', 'asset']);
  await registry.learnFractions(world.ctx().db);

  for (const investor of world.investors) {
    const { id } = investor.account;
    for (const currency of CURRENCIES) {
      const outside = {
        bank: banks[currency].heldFor(investor),
        cards: investor.card.collected(currency),
        issuers: registry.paidTo(investor, currency),
      };
      for (const [contra, amount] of Object.entries(outside))
        assert.equal(
          cash(id, contra, currency).toFixed(2),
          amount.toFixed(2),
          `${investor.name} has ${currency} ${cash(id, contra, currency)} from ${contra}, not ${amount}`,
        );
    }
    for (const symbol of world.symbols) {
      const [booked, registered] = [units(id, symbol), registry.unitsOf(investor, symbol)];
      assert(
        booked.minus(registered).abs().lt(SPLIT_ROUNDING),
        `${investor.name} has ${booked} ${symbol}, not ${registered}`,
      );
    }
  }
}

/** Once all news has arrived, the books must agree with what the venues, bank, card scheme and issuers have counted. */
export async function checkAgainstOutside(world) {
  await checkOrders(world);
  await checkAccounts(world);
}
