import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [screen('confirmation', 'confirmations:title', () => import('./ConfirmationScreen'), { section: 'trade' })],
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
