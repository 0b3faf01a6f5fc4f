import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

const isOption = ({ instrument }) => instrument.class === 'option';
const ExpiringOptions = lazyNamed(() => import('./ExpiringOptions'), 'ExpiringOptions');

export default {
  strings,
  screens: [
    screen('optionsChain', 'options:chainOf', () => import('./OptionsChainScreen'), { section: 'markets' }),
    screen('optionsAccess', 'options:access.title', () => import('./OptionsAccessScreen')),
  ],
  slots: {
    'ticket.gates': [
      {
        key: 'options',
        when: props => isOption(props) && !props.account.options_enabled,
        component: lazyNamed(() => import('./TicketGate'), 'TicketGate'),
      },
    ],
    'ticket.panels': [
      { key: 'payoff', order: 10, when: isOption, component: lazyNamed(() => import('./PayoffPanel'), 'PayoffPanel') },
    ],
    'portfolio.sections': [
      {
        key: 'expiring',
        order: 5,
        when: ({ positions }) => positions.some(instrument => isOption({ instrument })),
        component: ExpiringOptions,
      },
    ],
    'instrument.sections': [
      {
        key: 'expiring',
        order: 5,
        when: props => isOption(props) && Boolean(props.account),
        component: ExpiringOptions,
      },
    ],
    'settings.rows': [
      {
        key: 'options',
        order: 40,
        group: 'account',
        icon: 'table-large',
        title: 'options:access.title',
        path: pathTo.optionsAccess(),
      },
    ],
  },
};
