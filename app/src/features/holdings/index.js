import { PATHS } from '@brolga/core/paths';
import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export { HoldingValue } from './HoldingValue';
export { TransactionRow, TransactionTable } from './Transactions';

const holding = screen('holding', 'holdings:title', () => import('./HoldingScreen'), { section: 'portfolio' });
const isTaxed = ({ account }) => account.type !== 'paper';

export default {
  strings,
  screens: [holding, { ...holding, name: 'coin', path: PATHS.coin }],
  slots: {
    'holding.tabs': [
      {
        key: 'parcels',
        order: 5,
        title: 'holdings:parcels.title',
        when: isTaxed,
        component: lazyNamed(() => import('./Parcels'), 'Parcels'),
      },
      {
        key: 'trades',
        order: 20,
        title: 'holdings:trades.title',
        component: lazyNamed(() => import('./Trades'), 'Trades'),
      },
    ],
    'ticket.panels': [
      {
        key: 'sale',
        order: 5,
        when: props => isTaxed(props) && props.order.side === 'sell',
        component: lazyNamed(() => import('./SaleEstimate'), 'SaleEstimate'),
      },
    ],
  },
};
