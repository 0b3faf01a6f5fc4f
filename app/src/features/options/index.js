import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const isOption = ({ instrument }) => instrument.class === 'option';
const ExpiringOptions = lazyNamed(() => import('./ExpiringOptions'), 'ExpiringOptions');

export default {
  strings,
  screens: [
    {
      name: 'OptionsChain',
      path: '/options/:underlying',
      title: 'options:chainOf',
      component: lazyNamed(() => import('./ChainScreen'), 'ChainScreen'),
    },
    {
      name: 'OptionsAccess',
      path: '/settings/options',
      title: 'options:access.title',
      component: lazyNamed(() => import('./AccessScreen'), 'AccessScreen'),
    },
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
        path: '/settings/options',
      },
    ],
  },
};
