import { pathTo, screen } from '../../navigation';
import { strings } from './strings';

export { useEnterPaper } from './queries';

const entry = { key: 'paper', title: 'paper:short', path: pathTo.paper() };

export default {
  strings,
  screens: [screen('paper', 'paper:title', () => import('./PaperScreen'))],
  slots: {
    'home.shortcuts': [{ ...entry, order: 50, icon: 'school-outline' }],
    'rail.items': [{ ...entry, order: 30, icon: 'school' }],
  },
};
