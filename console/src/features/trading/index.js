import { ClosuresPage, HaltsPage } from './ControlPages';
import { CorporateActionsPage } from './CorporateActionsPage';
import { ExceptionsPage } from './ExceptionsPage';
import { strings } from './strings';

export const tradingFeature = {
  icon: 'swap-horizontal-circle-outline',
  title: 'trading:title',
  pages: [
    { path: '/exceptions', tab: 'trading:exceptions.title', component: ExceptionsPage },
    { path: '/halts', tab: 'trading:halts.title', component: HaltsPage },
    { path: '/closures', tab: 'trading:closures.title', component: ClosuresPage },
    { path: '/corporate-actions', tab: 'trading:actions.title', component: CorporateActionsPage },
  ],
  waiting: ['/console/exceptions'],
  strings,
};
