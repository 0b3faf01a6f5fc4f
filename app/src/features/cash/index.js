import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

export { AmountField, CurrencyChoice } from './AmountField';
export { BankDetails } from './BankDetails';
export { CopyRow } from './CopyRow';
export { WhenLoaded, WithRealAccount } from './gates';
export { describeBankAccount } from './labels';
export { useBankAccounts, useFunding } from './queries';
export { FOOTER_WIDTH, SubmitFooter } from './SubmitFooter';
export { useMoneyForm } from './useMoneyForm';

export default {
  strings,
  screens: [
    screen('cash', 'cash:title', () => import('./CashScreen')),
    screen('deposit', 'cash:deposit.title', () => import('./DepositScreen')),
    screen('withdraw', 'cash:withdraw.title', () => import('./WithdrawScreen')),
    screen('convert', 'cash:convert.title', () => import('./ConvertScreen')),
    screen('bankAccounts', 'cash:bank.title', () => import('./BankAccountsScreen')),
    screen('addBankAccount', 'cash:bank.add', () => import('./AddBankAccountScreen')),
    screen('yield', 'cash:yield.title', () => import('./YieldScreen')),
    screen('transfer', 'cash:transfer.title', () => import('./TransferScreen'), { section: 'cash' }),
  ],
  slots: {
    'rail.items': [{ key: 'cash', order: 10, icon: 'bank', title: 'cash:short', path: pathTo.cash() }],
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
        path: pathTo.bankAccounts(),
      },
    ],
  },
};
