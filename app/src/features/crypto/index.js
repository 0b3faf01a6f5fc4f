import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const entry = { key: 'crypto', icon: 'currency-btc', title: 'crypto:short', path: '/crypto' };
const isRealCrypto = ({ account, instrument }) => instrument.class === 'crypto' && account.type !== 'paper';

export default {
  strings,
  screens: [
    {
      name: 'Crypto',
      path: '/crypto',
      title: 'crypto:title',
      component: lazyNamed(() => import('./WalletScreen'), 'WalletScreen'),
    },
    {
      name: 'CryptoDeclaration',
      path: '/crypto/declaration',
      title: 'crypto:declaration.screen',
      component: lazyNamed(() => import('./DeclarationScreen'), 'DeclarationScreen'),
    },
    {
      name: 'CryptoHistory',
      path: '/crypto/history',
      title: 'crypto:history.title',
      component: lazyNamed(() => import('./HistoryScreen'), 'HistoryScreen'),
    },
    {
      name: 'CryptoAccounts',
      path: '/crypto/accounts',
      title: 'crypto:all.title',
      component: lazyNamed(() => import('./AllWalletsScreen'), 'AllWalletsScreen'),
    },
    {
      name: 'CryptoHolding',
      path: '/crypto/coins/:symbol',
      title: 'crypto:coin.title',
      component: lazyNamed(() => import('./CoinScreen'), 'CoinScreen'),
    },
  ],
  slots: {
    'home.shortcuts': [{ ...entry, order: 40 }],
    'rail.items': [{ ...entry, order: 20 }],
    'portfolio.tabs': [
      { key: 'crypto', order: 20, title: 'crypto:short', component: lazyNamed(() => import('./Wallet'), 'Wallet') },
    ],
    'ticket.panels': [
      {
        key: 'crypto',
        order: 10,
        when: isRealCrypto,
        component: lazyNamed(() => import('./TicketParts'), 'TicketPanel'),
      },
    ],
    'ticket.gates': [
      {
        key: 'crypto',
        order: 10,
        // An account that is not active keeps the ticket's own reason, such as "Pending review".
        when: props => isRealCrypto(props) && props.account.state === 'active' && !props.account.crypto_enabled,
        component: lazyNamed(() => import('./TicketParts'), 'TicketGate'),
      },
    ],
  },
};
