import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const entry = { key: 'paper', title: 'paper:short', path: '/paper' };

export default {
  strings,
  screens: [
    {
      name: 'Paper',
      path: '/paper',
      title: 'paper:title',
      component: lazyNamed(() => import('./PaperScreen'), 'PaperScreen'),
    },
  ],
  slots: {
    'home.shortcuts': [{ ...entry, order: 50, icon: 'school-outline' }],
    'rail.items': [{ ...entry, order: 30, icon: 'school' }],
  },
};
