import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const forms = () => import('./PlanFormScreens');
const links = () => import('./links');

export default {
  strings,
  screens: [
    {
      name: 'Invest',
      tab: 'invest',
      path: '/invest',
      title: 'plans:tab',
      component: lazyNamed(() => import('./InvestScreen'), 'InvestScreen'),
    },
    {
      name: 'NewPlan',
      path: '/plans/new',
      section: 'invest',
      title: 'plans:form.new',
      component: lazyNamed(forms, 'NewPlanScreen'),
    },
    {
      name: 'Plan',
      path: '/plans/:id',
      section: 'invest',
      title: 'plans:title',
      component: lazyNamed(() => import('./PlanScreen'), 'PlanScreen'),
    },
    {
      name: 'EditPlan',
      path: '/plans/:id/edit',
      section: 'invest',
      title: 'plans:form.edit',
      component: lazyNamed(forms, 'EditPlanScreen'),
    },
    {
      name: 'InvestInPlan',
      path: '/plans/:id/invest',
      section: 'invest',
      title: 'plans:actions.investNow',
      component: lazyNamed(() => import('./InvestNow'), 'InvestInPlanScreen'),
    },
    {
      name: 'Run',
      path: '/runs/:id',
      section: 'invest',
      title: 'plans:tab',
      component: lazyNamed(() => import('./RunScreen'), 'RunScreen'),
    },
  ],
  slots: {
    'home.shortcuts': [
      { key: 'plans', order: 20, icon: 'calendar-sync-outline', title: 'plans:title', path: '/invest?tab=plans' },
    ],
    'home.prompts': [
      {
        key: 'plans',
        order: 40,
        when: ({ account }) => account?.state === 'active' && account.type !== 'paper',
        component: lazyNamed(() => import('./PlanBanners'), 'CatchUpPrompts'),
      },
    ],
    'instrument.sections': [
      {
        key: 'plans',
        order: 15,
        when: ({ instrument }) => ['etf', 'share'].includes(instrument.class) && instrument.state === 'active',
        component: lazyNamed(links, 'StartPlanLink'),
      },
    ],
    'order.sections': [
      { key: 'plans', when: ({ order }) => order.source !== 'manual', component: lazyNamed(links, 'RunLink') },
    ],
  },
};
