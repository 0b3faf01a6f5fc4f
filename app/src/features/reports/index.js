import { lazyNamed, pathTo, screen } from '../../navigation';
import { strings } from './strings';

export { DownloadButton } from './DownloadButton';
export { NumberSheet, optionalNumber } from './NumberSheet';
export { ParcelMethodRow } from './ParcelMethodRow';
export { useDownload } from './queries';
export { ReportsRow } from './ReportsRow';

const entry = { key: 'reports', icon: 'file-chart-outline', path: pathTo.reports() };

export default {
  strings,
  screens: [
    screen('reports', 'reports:title', () => import('./ReportsScreen')),
    screen('reportLinks', 'reports:links.title', () => import('./ReportLinksScreen')),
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
