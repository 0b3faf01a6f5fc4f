import { dec } from '#core/money';
import { venueQtyOf } from '#core/orders/fills';
import { id } from '#platform/http';
import { orderIdOf } from '#platform/links';
import { ordersKnownAs, otherIdsOf } from './sql.js';

const isOrderId = text => id.safeParse(text).success;
const pairsIn = (messages, field) =>
  messages.filter(message => message[field]).map(message => [message[field].toLowerCase(), message.order_id]);
const idPairs = messages => [...pairsIn(messages, 'client_number'), ...pairsIn(messages, 'venue_order_id')];

/** What a comparison of trades may ask about the orders that it could not match at once. */
export function orderQuestions({ db, controls }, { venue, market, from, until }) {
  const asTraded = fill => ({
    qty: venueQtyOf(fill).toFixed(),
    price: dec(fill.venue_price).toFixed(),
    exec_id: fill.reports.at(-1)[0],
    date: controls.calendar().tradeDate(market, fill.ts),
    isOfDay: fill.ts >= from && fill.ts < until,
  });

  return {
    otherIds: async orderIds => idPairs(await otherIdsOf(db, venue, orderIds)),

    async ownIds(written) {
      const others = written.filter(text => !isOrderId(text));
      const short = others.map(text => [text, orderIdOf(text, { hasShortIds: true })]);
      const sent = others.length > 0 ? await ordersKnownAs(db, venue, others) : [];
      return [...idPairs(sent), ...short.filter(([, orderId]) => isOrderId(orderId))];
    },

    async orders(written) {
      const ids = written.filter(isOrderId);
      const attributes = ['id', 'account_id', 'symbol', 'side'];
      const orders = await db.models.Order.findAll({ attributes, where: { id: ids, venue }, raw: true });
      const where = { order_id: ids, is_busted: false };
      const standing = await db.models.Fill.findAll({ where, order: ['number'], raw: true });
      return orders.map(order => {
        const all = standing.filter(fill => fill.order_id === order.id).map(asTraded);
        return { ...order, fills: all.filter(fill => fill.isOfDay), otherFills: all.filter(fill => !fill.isOfDay) };
      });
    },
  };
}
