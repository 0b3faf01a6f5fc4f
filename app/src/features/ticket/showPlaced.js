import { openPath } from '../../navigation';
import { refreshAccount } from '../../services/cache/queryClient';
import { store } from '../../store';
import { orderPath, refreshOrder } from '../orders/queries';
import { orderPlaced } from './slice';

export function showPlaced(order, navigation) {
  refreshAccount(order.account_id);
  refreshOrder(order.id);
  openPath(orderPath(order.id), navigation);
  store.dispatch(orderPlaced());
}
