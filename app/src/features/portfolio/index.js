import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export { PositionList } from './PositionList';
export const ValueHistory = lazyNamed(() => import('./performance/ValueHistory'), 'ValueHistory');

export default {
  strings,
  screens: [screen('portfolio', 'app:tabs.portfolio', () => import('./PortfolioScreen'), { tab: 'portfolio' })],
  slots: {
    'holding.tabs': [
      {
        key: 'performance',
        order: 10,
        title: 'portfolio:performance.title',
        component: lazyNamed(() => import('./performance/HoldingPerformance'), 'HoldingPerformance'),
      },
    ],
    'portfolio.tabs': [
      {
        key: 'overview',
        order: 5,
        title: 'portfolio:overview',
        onPaper: true,
        component: lazyNamed(() => import('./performance/Overview'), 'Overview'),
      },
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
