import { lazyNamed } from '../../navigation';
import { strings } from './strings';

const entry = { key: 'reports', icon: 'file-chart-outline', path: '/reports' };

export default {
  strings,
  screens: [
    {
      name: 'Reports',
      path: '/reports',
      title: 'reports:title',
      component: lazyNamed(() => import('./ReportsScreen'), 'ReportsScreen'),
    },
    {
      name: 'ReportLinks',
      path: '/reports/links',
      title: 'reports:links.title',
      component: lazyNamed(() => import('./LinksScreen'), 'LinksScreen'),
    },
  ],
  slots: {
    'rail.items': [{ ...entry, order: 40, title: 'reports:short' }],
    'settings.rows': [{ ...entry, order: 5, group: 'data', title: 'reports:title' }],
    'portfolio.sections': [
      {
        key: 'reports',
        order: 90,
        when: ({ account }) => account.type !== 'paper',
        component: lazyNamed(() => import('./ReportsRow'), 'ReportsSection'),
      },
    ],
  },
};
