import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export { PositionList } from './PositionList';

export default {
  strings,
  screens: [screen('portfolio', 'app:tabs.portfolio', () => import('./PortfolioScreen'), { tab: 'portfolio' })],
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
