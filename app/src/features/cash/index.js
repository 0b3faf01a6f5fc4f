import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const screen = (name, path, title, load) => ({
  name,
  path,
  title: `cash:${title}`,
  component: lazyNamed(load, `${name}Screen`),
});

export default {
  strings,
  screens: [
    screen('Cash', '/cash', 'title', () => import('./CashScreen')),
    screen('Deposit', '/cash/deposit', 'deposit.title', () => import('./DepositScreen')),
    screen('Withdraw', '/cash/withdraw', 'withdraw.title', () => import('./WithdrawScreen')),
    screen('Convert', '/cash/convert', 'convert.title', () => import('./ConvertScreen')),
    screen('BankAccounts', '/cash/bank-accounts', 'bank.title', () => import('./BankAccountsScreen')),
    screen('AddBankAccount', '/cash/bank-accounts/new', 'bank.add', () => import('./AddBankAccountScreen')),
    screen('Yield', '/cash/yield', 'yield.title', () => import('./YieldScreen')),
    screen('Transfer', '/transfers/:id', 'transfer.title', () => import('./TransferScreen')),
  ],
  slots: {
    'rail.items': [{ key: 'cash', order: 10, icon: 'bank', title: 'cash:short', path: '/cash' }],
    'portfolio.tabs': [
      {
        key: 'cash',
        order: 30,
        title: 'cash:short',
        component: lazyNamed(() => import('./CashOverview'), 'CashOverview'),
      },
    ],
    'settings.rows': [
      {
        key: 'bank-accounts',
        group: 'account',
        icon: 'bank-outline',
        title: 'cash:bank.title',
        path: '/cash/bank-accounts',
      },
    ],
  },
};
