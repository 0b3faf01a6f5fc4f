import { lazyNamed } from '../../navigation';
import { SettingsButton } from './SettingsButton';
import { strings } from './strings';

const screen = (name, path, title, load) => ({
  name,
  path,
  title: `settings:${title}`,
  component: lazyNamed(load, `${name}Screen`),
});
const row = (key, order, icon) => ({
  key,
  order,
  icon,
  group: 'account',
  title: `settings:${key}.title`,
  path: `/settings/${key}`,
});

export default {
  strings,
  screens: [
    screen('Settings', '/settings', 'title', () => import('./SettingsScreen')),
    screen('Profile', '/settings/profile', 'profile.title', () => import('./ProfileScreen')),
    screen('Security', '/settings/security', 'security.title', () => import('./SecurityScreen')),
    screen('Password', '/settings/password', 'password.title', () => import('./PasswordScreen')),
  ],
  slots: {
    'home.actions': [{ key: 'settings', order: 20, component: SettingsButton }],
    'rail.footer': [{ key: 'settings', icon: 'cog', title: 'settings:title', path: '/settings' }],
    'settings.rows': [row('profile', 1, 'account-outline'), row('security', 2, 'shield-lock-outline')],
  },
};
