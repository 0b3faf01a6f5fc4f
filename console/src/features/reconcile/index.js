import { ReconciliationPage } from './ReconciliationPage';
import { ReconciliationsPage } from './ReconciliationsPage';
import { strings } from './strings';

export const reconcileFeature = {
  icon: 'scale-balance',
  title: 'reconcile:title',
  pages: [
    { path: '/reconciliations', component: ReconciliationsPage },
    { path: '/reconciliations/:id', component: ReconciliationPage },
  ],
  strings,
};
