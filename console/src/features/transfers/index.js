import { BankAccountsPage } from './BankAccountsPage';
import { DebitBatchesPage, DebitBatchPage, DebitsPage } from './DebitPages';
import { DepositsPage } from './DepositsPage';
import { BatchesPage, BatchPage, WithdrawalsPage } from './PaymentPages';
import { strings } from './strings';

export const transfersFeature = {
  icon: 'bank-outline',
  title: 'transfers:title',
  pages: [
    { path: '/cash', tab: 'transfers:tabs.deposits', component: DepositsPage, queue: '/console/bank-credits' },
    {
      path: '/cash/bank-accounts',
      tab: 'transfers:tabs.bankAccounts',
      component: BankAccountsPage,
      queue: '/console/bank-accounts',
    },
    {
      path: '/cash/withdrawals',
      tab: 'transfers:tabs.withdrawals',
      component: WithdrawalsPage,
      queue: '/console/withdrawals',
    },
    {
      path: '/cash/batches',
      tab: 'transfers:tabs.batches',
      component: BatchesPage,
      queue: '/console/payment-batches?status=pending',
    },
    { path: '/cash/batches/:id', component: BatchPage },
    { path: '/cash/debits', tab: 'transfers:tabs.debits', component: DebitsPage, queue: '/console/debits' },
    { path: '/cash/debit-batches', tab: 'transfers:tabs.debitBatches', component: DebitBatchesPage },
    { path: '/cash/debit-batches/:id', component: DebitBatchPage },
  ],
  strings,
};
