import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Chart',
      path: '/charts/:symbol',
      title: 'charts:title',
      component: lazyNamed(() => import('./ChartScreen'), 'ChartScreen'),
      // A drag from the left edge pans the chart, and must not also leave it.
      options: { gestureEnabled: false },
    },
  ],
};
