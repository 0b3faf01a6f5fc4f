import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [screen('deletion', 'privacy:title', () => import('./DeletionScreen'))],
  slots: {
    'settings.rows': [
      { key: 'export', order: 10, group: 'data', component: lazyNamed(() => import('./ExportRow'), 'ExportRow') },
      {
        key: 'deletion',
        order: 20,
        group: 'data',
        icon: 'trash-can-outline',
        title: 'privacy:request',
        tone: 'danger',
        path: pathTo.deletion(),
      },
    ],
    'home.prompts': [
      { key: 'deletion', order: 1, component: lazyNamed(() => import('./DeletionPrompt'), 'DeletionPrompt') },
    ],
  },
};
