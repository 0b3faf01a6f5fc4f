import { CustomerPage } from './CustomerPage';
import { LedgerPage } from './LedgerPage';
import { CustomersPage, RestrictionsPage } from './ListPages';
import { OrderPage } from './OrderPage';
import { strings } from './strings';

export const customersFeature = {
  icon: 'account-multiple-outline',
  title: 'customers:title',
  pages: [
    { path: '/customers', tab: 'customers:all', component: CustomersPage },
    { path: '/restrictions', tab: 'customers:restricted', component: RestrictionsPage },
    { path: '/customers/:id', component: CustomerPage },
    { path: '/accounts/:id/ledger', component: LedgerPage },
    { path: '/orders/:id', component: OrderPage },
  ],
  strings,
};
