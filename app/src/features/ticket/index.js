import { lazyNamed } from '../../navigation';
import { ticketSlice } from './slice';
import { strings } from './strings';

const TradeScreen = lazyNamed(() => import('./TradeScreen'), 'TradeScreen');

export default {
  strings,
  reducers: { ticket: ticketSlice.reducer },
  screens: [
    { name: 'Trade', tab: 'trade', path: '/trade/:symbol?', title: 'app:tabs.trade', component: TradeScreen },
    { name: 'Ticket', path: '/ticket/:symbol', title: 'ticket:title', component: TradeScreen },
    {
      name: 'ChangeOrder',
      path: '/orders/:id/change',
      title: 'ticket:change.title',
      component: lazyNamed(() => import('./ChangeOrderScreen'), 'ChangeOrderScreen'),
    },
  ],
};
