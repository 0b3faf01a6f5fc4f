import { lazyNamed, screen } from '../../navigation';
import { OrderUpdates } from './OrderUpdates';
import { strings } from './strings';

export { canChange, hasTraded, sourcePath, unfilled } from './figures';
export { AllOrders, RecentOrders } from './OrderLists';
export { orderEndpoint, useCancelOrder, useOrder, useOrders } from './queries';
export { orderPlaced, showPlaced } from './showPlaced';
export { typedPrice, useShowTypedPrice } from './typedPrice';

export default {
  strings,
  screens: [
    screen('orders', 'orders:title', () => import('./OrdersScreen'), { section: 'trade' }),
    screen('order', 'orders:status.title', () => import('./OrderScreen'), { section: 'trade', docks: true }),
  ],
  slots: {
    'app.overlays': [{ key: 'orders', component: OrderUpdates }],
    'holding.tabs': [
      {
        key: 'orders',
        order: 40,
        title: 'orders:title',
        component: lazyNamed(() => import('./OrderLists'), 'HoldingOrders'),
      },
    ],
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
