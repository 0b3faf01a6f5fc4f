import { z } from 'zod';
import { PRICE_PLACES } from '#core/money';
import { found } from '#core/refusal';
import { positiveDecimal } from '../../server/src/platform/http/schemas.js';

/** The exchange's own view of orders, and the things that a venue does unasked. */
export function addOrderControls({ exchange, control }) {
  const { orders } = exchange;

  function amendLastFill(id, price) {
    const order = found(orders.get(id), 'Order');
    orders.amendFill(order, found(order.fills.at(-1), 'Fill'), price);
    return orders.get(id);
  }

  control({ method: 'get', path: '/exchange/orders' }, () => ({ items: orders.all().reverse(), next_cursor: null }));

  control({ method: 'post', path: '/exchange/orders/:id/cancel' }, ({ params }) => {
    found(orders.cancel(params.id, { reason: 'Cancelled by the exchange' }), 'Open order');
    return orders.get(params.id);
  });

  control({ method: 'post', path: '/exchange/orders/:id/bust' }, ({ params }) => amendLastFill(params.id));

  control(
    { method: 'post', path: '/exchange/orders/:id/correct', body: z.object({ price: positiveDecimal(PRICE_PLACES) }) },
    ({ params, body }) => amendLastFill(params.id, body.price),
  );
}
