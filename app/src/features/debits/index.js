import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [screen('planDebit', 'debits:title', () => import('./PlanDebitScreen'), { section: 'invest' })],
  slots: {
    'plan.sections': [{ key: 'debits', component: lazyNamed(() => import('./DebitPanel'), 'DebitPanel') }],
  },
};
