import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Portfolio',
      tab: 'portfolio',
      path: '/portfolio',
      title: 'app:tabs.portfolio',
      component: lazyNamed(() => import('./PortfolioScreen'), 'PortfolioScreen'),
    },
  ],
  slots: {
    'portfolio.tabs': [
      {
        key: 'positions',
        order: 10,
        title: 'portfolio:positions',
        onPaper: true,
        component: lazyNamed(() => import('./Positions'), 'Positions'),
      },
    ],
  },
};
