import { isStopSale } from '@brolga/core/orders/states';
import { canHaveStop } from '@brolga/core/stops/terms';
import { lazyNamed, screen } from '../../navigation';
import { hasTraded } from '../orders';
import { strings } from './strings';

export { useArmedStops } from './queries';

/** Asks approval to move a stop's `stop_price` or `target_price`, saves it and says what came of it. */
export const moveStop = async (stop, moved) => (await import('./actions')).moveStop(stop, moved);

const DOCKS = { docks: true, section: 'trade' };
const forms = () => import('./StopFormScreens');
const links = () => import('./links');

export default {
  strings,
  screens: [
    screen('newStop', 'stops:form.new', forms, DOCKS),
    screen('stop', 'stops:one', () => import('./StopScreen'), DOCKS),
    screen('changeStop', 'stops:form.change', forms, DOCKS),
  ],
  slots: {
    'orders.tabs': [
      { key: 'stops', title: 'stops:title', component: lazyNamed(() => import('./StopList'), 'StopList') },
    ],
    'holding.panels': [
      { key: 'stops', when: ({ instrument }) => canHaveStop(instrument), component: lazyNamed(links, 'HoldingStops') },
    ],
    'order.sections': [
      {
        key: 'protect',
        when: ({ order }) => order.side === 'buy' && hasTraded(order) && canHaveStop(order),
        component: lazyNamed(links, 'ProtectPurchase'),
      },
      { key: 'stop', when: ({ order }) => isStopSale(order), component: lazyNamed(links, 'StopLink') },
    ],
  },
};
