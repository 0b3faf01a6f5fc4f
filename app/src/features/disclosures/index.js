import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Disclosure',
      path: '/disclosures/:kind',
      title: 'disclosures:title',
      component: lazyNamed(() => import('./DocumentScreen'), 'DocumentScreen'),
    },
    {
      name: 'AcceptDisclosure',
      path: '/disclosures/:kind/accept',
      title: 'disclosures:title',
      component: lazyNamed(() => import('./AcceptScreen'), 'AcceptScreen'),
    },
  ],
  slots: {
    'settings.rows': [
      {
        key: 'disclosures',
        order: 10,
        group: 'documents',
        component: lazyNamed(() => import('./DisclosureRows'), 'DisclosureRows'),
      },
    ],
  },
};
