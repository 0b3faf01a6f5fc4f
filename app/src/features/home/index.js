import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export { DepositButton } from './buttons';

export default {
  strings,
  screens: [screen('home', 'app:tabs.home', () => import('./HomeScreen'), { tab: 'home' })],
  slots: {
    'desktop.header': [{ key: 'top-bar', component: lazyNamed(() => import('./TopBar'), 'TopBar') }],
  },
};
