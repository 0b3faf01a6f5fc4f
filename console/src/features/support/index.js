import { CreditsPage, QueriesPage } from './ListPages';
import { QueryPage } from './QueryPage';
import { strings } from './strings';

export const supportFeature = {
  icon: 'message-text-outline',
  title: 'support:title',
  pages: [
    { path: '/queries', tab: 'support:queries', component: QueriesPage },
    { path: '/goodwill', tab: 'support:credits', component: CreditsPage },
    { path: '/queries/:id', component: QueryPage },
  ],
  waiting: ['/console/support-cases', '/console/goodwill-credits'],
  strings,
};
