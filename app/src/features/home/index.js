import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Home',
      tab: 'home',
      path: '/',
      title: 'app:tabs.home',
      component: lazyNamed(() => import('./HomeScreen'), 'HomeScreen'),
    },
  ],
  slots: {
    'desktop.header': [{ key: 'top-bar', component: lazyNamed(() => import('./TopBar'), 'TopBar') }],
  },
};
