import { lazyNamed, pathTo, screen } from '../../navigation';
import { prefetchFund } from './queries';
import { strings } from './strings';

export { GearingWarning } from './fund/GearingWarning';
export { pairText, standInsText } from './overlapWording';

const isFund = ({ instrument }) => instrument.class === 'etf';

export default {
  strings,
  screens: [screen('compare', 'etfs:compare.title', () => import('./compare/CompareScreen'), { section: 'markets' })],
  slots: {
    'home.shortcuts': [
      { key: 'etfs', order: 10, icon: 'chart-donut', title: 'etfs:title', path: pathTo.markets({ tab: 'etfs' }) },
    ],
    'markets.tabs': [
      {
        key: 'etfs',
        order: 30,
        title: 'etfs:title',
        placeholder: 'etfs:browse.placeholder',
        component: lazyNamed(() => import('./browse/Catalogue'), 'Catalogue'),
      },
    ],
    'instrument.sections': [
      {
        key: 'research',
        order: 10,
        when: isFund,
        prefetch: prefetchFund,
        component: lazyNamed(() => import('./fund/ResearchCard'), 'ResearchCard'),
      },
      {
        key: 'fundDetails',
        order: 60,
        when: props => isFund(props) && !props.compact,
        component: lazyNamed(() => import('./fund/FundDetails'), 'FundDetails'),
      },
    ],
    'ticket.panels': [
      { key: 'fund', order: 10, when: isFund, component: lazyNamed(() => import('./fund/TicketNotes'), 'TicketNotes') },
    ],
    'portfolio.sections': [
      {
        key: 'lookThrough',
        order: 10,
        when: ({ positions }) => positions.some(position => ['etf', 'share'].includes(position.class)),
        component: lazyNamed(() => import('./portfolio/LookThrough'), 'LookThrough'),
      },
    ],
  },
};
