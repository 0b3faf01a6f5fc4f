import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Confirmation',
      path: '/orders/:id/confirmations/:version',
      title: 'confirmations:title',
      component: lazyNamed(() => import('./ConfirmationScreen'), 'ConfirmationScreen'),
    },
  ],
  slots: {
    'order.sections': [
      {
        key: 'confirmations',
        order: 10,
        when: ({ order }) =>
          !order.is_paper && order.events?.some(({ kind }) => kind === 'fill' || kind === 'late_fill'),
        component: lazyNamed(() => import('./OrderConfirmations'), 'OrderConfirmations'),
      },
    ],
  },
};
