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
    {
      name: 'UpdateAddress',
      path: '/applications/:id/home',
      title: 'onboarding:update.home',
      component: lazyNamed(() => import('./UpdateScreen'), 'UpdateAddressScreen'),
    },
    {
      name: 'UpdateTax',
      path: '/applications/:id/tax',
      title: 'onboarding:update.tax',
      component: lazyNamed(() => import('./UpdateScreen'), 'UpdateTaxScreen'),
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
        title: 'onboarding:overview',
        path: '/onboarding',
      },
    ],
  },
};
