import { CasePage } from './CasePage';
import { EntityQueue, IdentityQueue } from './QueuePages';
import { strings } from './strings';

export const casesFeature = {
  icon: 'card-account-details-outline',
  title: 'cases:title',
  pages: [
    { path: '/identities', tab: 'cases:queues.identities', component: IdentityQueue },
    { path: '/entities', tab: 'cases:queues.entities', component: EntityQueue },
    { path: '/cases/:id', component: CasePage },
  ],
  waiting: ['/console/cases?queue=identities', '/console/cases?queue=entities'],
  strings,
};
