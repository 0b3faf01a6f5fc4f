import { investableClasses } from '@brolga/core/plans/terms';
import { lazyNamed, pathTo, screen } from '../../navigation';
import { can } from '../accounts';
import { strings } from './strings';

export { Allocation, Gain, SourceHeading } from './Allocation';
export { InvestIn } from './InvestNow';
export { planName } from './labels';
export { legNumbers, LegsEditor, legsProblem } from './LegsEditor';
export { useSources } from './queries';
export { RebalanceLinks } from './rebalance/RebalanceLinks';
export { RunList } from './RunList';
export { SourceScreen } from './SourceScreen';
export { WithSource } from './WithSource';

const forms = () => import('./PlanFormScreens');
const rebalanceForm = () => import('./rebalance/RebalanceForm');
const links = () => import('./links');

export default {
  strings,
  screens: [
    screen('invest', 'plans:tab', () => import('./InvestScreen'), { tab: 'invest' }),
    screen('newPlan', 'plans:form.new', forms, { section: 'invest' }),
    screen('plan', 'plans:title', () => import('./PlanScreen'), { section: 'invest' }),
    screen('editPlan', 'plans:form.edit', forms, { section: 'invest' }),
    screen('investInPlan', 'plans:actions.investNow', () => import('./InvestNow'), { section: 'invest' }),
    screen('run', 'plans:tab', () => import('./RunScreen'), { section: 'invest' }),
    screen('rebalancePlan', 'plans:rebalance.title', rebalanceForm, { section: 'invest' }),
    screen('rebalanceBasket', 'plans:rebalance.title', rebalanceForm, { section: 'invest' }),
    screen('rebalance', 'plans:rebalance.title', () => import('./rebalance/RebalanceScreen'), { section: 'invest' }),
  ],
  slots: {
    'home.shortcuts': [
      {
        key: 'plans',
        order: 20,
        icon: 'calendar-sync-outline',
        title: 'plans:title',
        path: pathTo.invest({ tab: 'plans' }),
      },
    ],
    'home.prompts': [
      {
        key: 'plans',
        order: 40,
        when: ({ account }) => account?.state === 'active' && account.type !== 'paper' && can(account, 'trade'),
        component: lazyNamed(() => import('./PlanBanners'), 'CatchUpPrompts'),
      },
    ],
    'instrument.sections': [
      {
        key: 'plans',
        order: 15,
        when: ({ instrument, account }) =>
          investableClasses(account ?? {}).includes(instrument.class) && instrument.state === 'active',
        component: lazyNamed(links, 'StartPlanLink'),
      },
    ],
    'order.sections': [
      { key: 'plans', when: ({ order }) => order.source !== 'manual', component: lazyNamed(links, 'RunLink') },
    ],
  },
};
