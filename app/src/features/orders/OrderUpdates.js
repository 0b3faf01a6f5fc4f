import { useSocketEvent } from '../../hooks';
import { refreshOrder } from './queries';

/** The event carries the order but not its timeline, so the order is fetched again. */
export function OrderUpdates() {
  useSocketEvent('order_update', order => refreshOrder(order.id));
  return null;
}
