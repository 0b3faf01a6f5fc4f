import { createAction } from '@reduxjs/toolkit';
import { openPath, pathTo } from '../../navigation';
import { refreshAccount } from '../../services/cache/queryClient';
import { store } from '../../store';
import { refreshOrder } from './queries';

export const orderPlaced = createAction('orders/placed');

export function showPlaced(order, navigation) {
  refreshAccount(order.account_id);
  refreshOrder(order.id);
  openPath(pathTo.order(order.id), navigation);
  store.dispatch(orderPlaced());
}
