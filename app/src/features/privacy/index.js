import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const path = '/settings/deletion';

export default {
  strings,
  screens: [
    {
      name: 'DataDeletion',
      path,
      title: 'privacy:title',
      component: lazyNamed(() => import('./DeletionScreen'), 'DeletionScreen'),
    },
  ],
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
        path,
      },
    ],
    'home.prompts': [
      { key: 'deletion', order: 1, component: lazyNamed(() => import('./DeletionPrompt'), 'DeletionPrompt') },
    ],
  },
};
