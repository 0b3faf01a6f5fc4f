import { pathTo, screen } from '../../navigation';
import { Bell } from './Bell';
import { startDelivery } from './delivery';
import { NotificationListener } from './NotificationListener';
import { strings } from './strings';

export { NotificationHint } from './NotificationHint';
export { askToNotify } from './permission';

export default {
  strings,
  start: startDelivery,
  screens: [
    screen('notifications', 'notifications:title', () => import('./NotificationsScreen'), { section: 'settings' }),
  ],
  slots: {
    'app.overlays': [{ key: 'notifications', component: NotificationListener }],
    'home.actions': [{ key: 'notifications', order: 10, component: Bell }],
    'settings.rows': [
      {
        key: 'notifications',
        order: 60,
        group: 'account',
        icon: 'bell-outline',
        title: 'notifications:title',
        path: pathTo.notifications(),
      },
    ],
  },
};
