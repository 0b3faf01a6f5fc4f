import { lazyNamed, pathTo, screen } from '../../navigation';
import { NewUserRedirect } from './NewUserRedirect';
import { strings } from './strings';

export { StepHeading } from './StepHeading';

const inSettings = { section: 'settings' };

export default {
  strings,
  screens: [
    screen('onboarding', 'onboarding:title', () => import('./OnboardingScreen'), inSettings),
    screen('accountType', 'onboarding:accountType.title', () => import('./AccountTypeScreen'), inSettings),
    screen('application', 'onboarding:title', () => import('./ApplicationScreen'), inSettings),
    screen('updateAddress', 'onboarding:update.home', () => import('./UpdateScreen'), inSettings),
    screen('updateTax', 'onboarding:update.tax', () => import('./UpdateScreen'), inSettings),
    screen('updateUsTax', 'onboarding:update.us_tax', () => import('./UpdateScreen'), inSettings),
    screen('accountDetails', 'onboarding:account.title', () => import('./account/AccountDetailsScreen'), inSettings),
    screen('closeAccount', 'onboarding:closing.title', () => import('./account/CloseAccountScreen'), inSettings),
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
        path: pathTo.onboarding(),
      },
    ],
  },
};
