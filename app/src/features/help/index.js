import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

const queryRow = name => ({ key: 'query', order: 90, component: lazyNamed(() => import('./QueryRows'), name) });

const inSettings = { section: 'settings' };

export default {
  strings,
  screens: [
    screen('help', 'help:title', () => import('./HelpScreen'), { access: 'anyone' }),
    screen('newSupportCase', 'help:ask.title', () => import('./NewSupportCaseScreen'), inSettings),
    screen('supportCase', 'help:case.title', () => import('./SupportCaseScreen'), inSettings),
  ],
  slots: {
    'settings.rows': [
      { key: 'help', group: 'help', icon: 'help-circle-outline', title: 'help:title', path: pathTo.help() },
    ],
    'order.sections': [{ ...queryRow('QueryOrderRow'), when: ({ order }) => order.events?.length > 0 }],
    'transfer.sections': [queryRow('QueryTransferRow')],
  },
};
