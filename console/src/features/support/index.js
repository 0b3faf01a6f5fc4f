import { CreditsPage, QueriesPage } from './ListPages';
import { QueryPage } from './QueryPage';
import { strings } from './strings';

export const supportFeature = {
  icon: 'message-text-outline',
  title: 'support:title',
  pages: [
    { path: '/queries', tab: 'support:queries', component: QueriesPage, queue: '/console/support-cases' },
    { path: '/goodwill', tab: 'support:credits', component: CreditsPage, queue: '/console/goodwill-credits' },
    { path: '/queries/:id', component: QueryPage },
  ],
  strings,
};
