import { lazyNamed, pathTo, screen } from '../../navigation';
import { AlertListener } from './queries';
import { strings } from './strings';

const link = { key: 'alerts', icon: 'bell-ring-outline', path: pathTo.alerts() };

export default {
  strings,
  screens: [screen('alerts', 'alerts:title', () => import('./AlertsScreen'))],
  slots: {
    'app.overlays': [{ key: 'alerts', component: AlertListener }],
    'rail.items': [{ ...link, order: 40, icon: 'bell-ring', title: 'alerts:title' }],
    'home.shortcuts': [{ ...link, order: 60, title: 'alerts:title' }],
    'settings.rows': [{ ...link, group: 'account', title: 'alerts:longTitle' }],
    'instrument.actions': [
      { key: 'alert', order: 20, component: lazyNamed(() => import('./AlertSheet'), 'AlertButton') },
    ],
    'ticket.tabs': [
      {
        key: 'alert',
        title: 'alerts:tab',
        component: lazyNamed(() => import('./InstrumentAlerts'), 'InstrumentAlerts'),
      },
    ],
  },
};
