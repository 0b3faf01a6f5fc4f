import { BankAccountsPage } from './BankAccountsPage';
import { DebitBatchesPage, DebitBatchPage, DebitsPage } from './DebitPages';
import { DepositsPage } from './DepositsPage';
import { BatchesPage, BatchPage, WithdrawalsPage } from './PaymentPages';
import { strings } from './strings';

export const transfersFeature = {
  icon: 'bank-outline',
  title: 'transfers:title',
  pages: [
    { path: '/cash', tab: 'transfers:tabs.deposits', component: DepositsPage },
    { path: '/cash/bank-accounts', tab: 'transfers:tabs.bankAccounts', component: BankAccountsPage },
    { path: '/cash/withdrawals', tab: 'transfers:tabs.withdrawals', component: WithdrawalsPage },
    { path: '/cash/batches', tab: 'transfers:tabs.batches', component: BatchesPage },
    { path: '/cash/batches/:id', component: BatchPage },
    { path: '/cash/debits', tab: 'transfers:tabs.debits', component: DebitsPage },
    { path: '/cash/debit-batches', tab: 'transfers:tabs.debitBatches', component: DebitBatchesPage },
    { path: '/cash/debit-batches/:id', component: DebitBatchPage },
  ],
  waiting: ['/console/bank-credits', '/console/bank-accounts', '/console/withdrawals', '/console/debits'],
  strings,
};
