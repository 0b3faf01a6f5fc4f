import { ClosuresPage, HaltsPage } from './ControlPages';
import { CorporateActionsPage } from './CorporateActionsPage';
import { DividendsPage } from './DividendsPage';
import { ExceptionsPage } from './ExceptionsPage';
import { strings } from './strings';

export const tradingFeature = {
  icon: 'swap-horizontal-circle-outline',
  title: 'trading:title',
  pages: [
    { path: '/exceptions', tab: 'trading:exceptions.title', component: ExceptionsPage, queue: '/console/exceptions' },
    { path: '/halts', tab: 'trading:halts.title', component: HaltsPage },
    { path: '/closures', tab: 'trading:closures.title', component: ClosuresPage },
    { path: '/corporate-actions', tab: 'trading:actions.title', component: CorporateActionsPage },
    { path: '/dividends', tab: 'trading:dividends.title', component: DividendsPage, queue: '/console/dividends' },
  ],
  strings,
};
