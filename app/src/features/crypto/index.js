import { hasCoins } from '@brolga/core/plans/terms';
import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

const entry = { key: 'crypto', icon: 'currency-btc', title: 'crypto:short', path: pathTo.crypto() };
const isRealCrypto = ({ account, instrument }) => instrument.class === 'crypto' && account.type !== 'paper';

export default {
  strings,
  screens: [
    screen('crypto', 'crypto:title', () => import('./CryptoScreen')),
    screen('cryptoDeclaration', 'crypto:declaration.screen', () => import('./CryptoDeclarationScreen')),
    screen('cryptoHistory', 'crypto:history.title', () => import('./CryptoHistoryScreen')),
    screen('allWallets', 'crypto:all.title', () => import('./AllWalletsScreen')),
    screen('heldElsewhere', 'crypto:elsewhere.title', () => import('./HeldElsewhereScreen'), { section: 'crypto' }),
    screen('declareElsewhere', 'crypto:elsewhere.declare', () => import('./DeclareElsewhereScreen'), {
      section: 'crypto',
    }),
  ],
  slots: {
    'home.shortcuts': [{ ...entry, order: 40 }],
    'rail.items': [{ ...entry, order: 20 }],
    'portfolio.tabs': [
      { key: 'crypto', order: 20, title: 'crypto:short', component: lazyNamed(() => import('./Wallet'), 'Wallet') },
    ],
    'legs.notices': [
      {
        key: 'crypto',
        when: ({ legs }) => hasCoins(legs),
        component: lazyNamed(() => import('./notices'), 'CoinNotices'),
      },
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
