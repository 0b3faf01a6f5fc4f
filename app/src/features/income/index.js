import { lazyNamed } from '../../navigation';
import { prefetchPaymentHistory } from './queries';
import { strings } from './strings';

const tab = { key: 'income', title: 'income:title' };
const canPay = ({ instrument }) => ['share', 'etf'].includes(instrument.class);

export default {
  strings,
  slots: {
    'portfolio.tabs': [{ ...tab, order: 15, component: lazyNamed(() => import('./Income'), 'Income') }],
    'holding.tabs': [
      {
        ...tab,
        order: 30,
        when: props => canPay(props) && props.account.type !== 'paper',
        component: lazyNamed(() => import('./HoldingIncome'), 'HoldingIncome'),
      },
    ],
    'instrument.sections': [
      {
        key: 'payments',
        order: 20,
        when: props => canPay(props) && !props.compact,
        prefetch: prefetchPaymentHistory,
        component: lazyNamed(() => import('./PaymentHistory'), 'PaymentHistory'),
      },
    ],
  },
};
