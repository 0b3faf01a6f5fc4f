import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  slots: {
    'portfolio.tabs': [
      {
        key: 'activity',
        order: 50,
        title: 'activity:title',
        onPaper: true,
        component: lazyNamed(() => import('./Activity'), 'Activity'),
      },
    ],
  },
};
