import { RecoveriesPage } from './RecoveriesPage';
import { strings } from './strings';

export { RecoverButton } from './actions';

export const recoveriesFeature = {
  icon: 'key-outline',
  title: 'recoveries:title',
  pages: [{ path: '/recoveries', component: RecoveriesPage, queue: '/console/recoveries' }],
  strings,
};
