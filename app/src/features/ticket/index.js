import { lazyNamed, screen } from '../../navigation';
import { ticketSlice } from './slice';
import { strings } from './strings';

export { useAcknowledgement } from './useAcknowledgement';

export default {
  strings,
  reducers: { ticket: ticketSlice.reducer },
  screens: [
    screen('trade', 'app:tabs.trade', () => import('./TradeScreen'), { tab: 'trade' }),
    screen('ticket', 'ticket:title', () => import('./TradeScreen'), { section: 'trade' }),
    screen('changeOrder', 'ticket:change.title', () => import('./ChangeOrderScreen'), {
      section: 'trade',
      docks: true,
    }),
  ],
  slots: { 'chart.levels': [{ key: 'trades', component: lazyNamed(() => import('./TradeLines'), 'TradeLines') }] },
};
