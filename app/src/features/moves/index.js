import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

const isReal = ({ account }) => account.type !== 'paper';
const inPortfolio = { section: 'portfolio' };
const inCrypto = { section: 'crypto' };
const unknownCosts = { key: 'unknown-costs', component: lazyNamed(() => import('./UnknownCosts'), 'UnknownCosts') };

export default {
  strings,
  screens: [
    screen('moves', 'moves:title', () => import('./MovesScreen'), inPortfolio),
    screen('moveIn', 'moves:in.title', () => import('./MoveFormScreens'), inPortfolio),
    screen('moveOut', 'moves:out.title', () => import('./MoveFormScreens'), inPortfolio),
    screen('move', 'moves:move.title', () => import('./MoveScreen'), inPortfolio),
    screen('holdingCosts', 'moves:costs.title', () => import('./HoldingCostsScreen'), inPortfolio),
    screen('receiveCoins', 'moves:coins.in.title', () => import('./coins/CoinFormScreens'), inCrypto),
    screen('sendCoins', 'moves:coins.out.title', () => import('./coins/CoinFormScreens'), inCrypto),
    screen('addresses', 'moves:coins.addresses.title', () => import('./coins/AddressesScreen'), inCrypto),
    screen('addAddress', 'moves:coins.addresses.add', () => import('./coins/AddAddressScreen'), inCrypto),
  ],
  slots: {
    'costs.notices': [{ ...unknownCosts, when: isReal }],
    'ticket.panels': [{ ...unknownCosts, order: 6, when: props => isReal(props) && props.order.side === 'sell' }],
    'portfolio.sections': [
      { key: 'moves', order: 85, when: isReal, component: lazyNamed(() => import('./MovesRow'), 'MovesRow') },
    ],
    'settings.rows': [
      { key: 'moves', group: 'account', icon: 'swap-horizontal', title: 'moves:title', path: pathTo.moves() },
    ],
  },
};
