import { lazyNamed } from '../../navigation';
import { NewUserRedirect } from './NewUserRedirect';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Onboarding',
      path: '/onboarding',
      title: 'onboarding:title',
      component: lazyNamed(() => import('./OnboardingScreen'), 'OnboardingScreen'),
    },
    {
      name: 'AccountType',
      path: '/onboarding/account-type',
      title: 'onboarding:accountType.title',
      component: lazyNamed(() => import('./AccountTypeScreen'), 'AccountTypeScreen'),
    },
    {
      name: 'Application',
      path: '/applications/:id',
      title: 'onboarding:title',
      component: lazyNamed(() => import('./ApplicationScreen'), 'ApplicationScreen'),
    },
  ],
  slots: {
    'app.overlays': [{ key: 'onboarding', component: NewUserRedirect }],
    'home.prompts': [
      { key: 'onboarding', order: 10, component: lazyNamed(() => import('./HomePrompt'), 'HomePrompt') },
    ],
    'settings.profile': [
      { key: 'identity', component: lazyNamed(() => import('./ProfileIdentity'), 'ProfileIdentity') },
    ],
    'settings.rows': [
      {
        key: 'onboarding',
        group: 'account',
        order: 15,
        icon: 'card-account-details-outline',
        title: 'onboarding:settingsRow',
        path: '/onboarding',
      },
    ],
  },
};
