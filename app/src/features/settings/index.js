import { pathTo, screen } from '../../navigation';
import { SettingsButton } from './SettingsButton';
import { strings } from './strings';

const row = (key, order, icon, path) => ({ key, order, icon, path, group: 'account', title: `settings:${key}.title` });

export default {
  strings,
  screens: [
    screen('settings', 'settings:title', () => import('./SettingsScreen')),
    screen('profile', 'settings:profile.title', () => import('./ProfileScreen')),
    screen('security', 'settings:security.title', () => import('./SecurityScreen')),
    screen('password', 'settings:password.title', () => import('./PasswordScreen')),
  ],
  slots: {
    'home.actions': [{ key: 'settings', order: 20, component: SettingsButton }],
    'rail.footer': [{ key: 'settings', icon: 'cog', title: 'settings:title', path: pathTo.settings() }],
    'settings.rows': [
      row('profile', 1, 'account-outline', pathTo.profile()),
      row('security', 2, 'shield-lock-outline', pathTo.security()),
    ],
  },
};
