import { CustomerPage } from './CustomerPage';
import { CustomersPage, RestrictionsPage } from './ListPages';
import { strings } from './strings';

export const customersFeature = {
  icon: 'account-multiple-outline',
  title: 'customers:title',
  pages: [
    { path: '/customers', tab: 'customers:all', component: CustomersPage },
    { path: '/restrictions', tab: 'customers:restricted', component: RestrictionsPage },
    { path: '/customers/:id', component: CustomerPage },
  ],
  strings,
};
