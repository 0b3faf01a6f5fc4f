import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

const Results = lazyNamed(() => import('./Results'), 'Results');
const tab = (key, order, filter) => ({ key, order, filter, title: `search:tabs.${key}`, component: Results });

export default {
  strings,
  screens: [screen('markets', 'app:tabs.markets', () => import('./MarketsScreen'), { tab: 'markets' })],
  slots: {
    'markets.tabs': [
      tab('all', 0),
      tab('au', 10, 'au_share'),
      tab('us', 20, 'us_share'),
      tab('options', 40, 'option_underlying'),
      tab('crypto', 50, 'crypto'),
    ],
  },
};
