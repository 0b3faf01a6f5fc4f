import { CasePage } from './CasePage';
import { EntityQueue, IdentityQueue } from './QueuePages';
import { strings } from './strings';

export const casesFeature = {
  icon: 'card-account-details-outline',
  title: 'cases:title',
  pages: [
    {
      path: '/identities',
      tab: 'cases:queues.identities',
      component: IdentityQueue,
      queue: '/console/cases?queue=identities',
    },
    { path: '/entities', tab: 'cases:queues.entities', component: EntityQueue, queue: '/console/cases?queue=entities' },
    { path: '/cases/:id', component: CasePage },
  ],
  strings,
};
