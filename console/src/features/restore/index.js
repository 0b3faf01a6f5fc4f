import { RestorePage } from './RestorePage';
import { strings } from './strings';

export const restoreFeature = {
  icon: 'backup-restore',
  title: 'restore:title',
  pages: [{ path: '/restore', component: RestorePage, queue: '/console/restore-holds' }],
  strings,
};
