import { lazyNamed } from '../../navigation';
import { OrderUpdates } from './OrderUpdates';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Orders',
      path: '/orders',
      title: 'orders:title',
      component: lazyNamed(() => import('./OrdersScreen'), 'OrdersScreen'),
    },
    {
      name: 'Order',
      path: '/orders/:id',
      title: 'orders:status.title',
      component: lazyNamed(() => import('./OrderScreen'), 'OrderScreen'),
    },
  ],
  slots: {
    'app.overlays': [{ key: 'orders', component: OrderUpdates }],
    'portfolio.tabs': [
      {
        key: 'orders',
        order: 40,
        title: 'orders:title',
        onPaper: true,
        component: lazyNamed(() => import('./OrderLists'), 'AllOrders'),
      },
    ],
  },
};
