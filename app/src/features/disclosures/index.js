import { lazyNamed, screen } from '../../navigation';
import { strings } from './strings';

export { DisclosureGate } from './DisclosureGate';
export { useEntities, useEntitiesStatement } from './entities';
export { useDisclosure } from './queries';

export default {
  strings,
  screens: [
    screen('disclosure', 'disclosures:title', () => import('./DisclosureScreen'), { section: 'settings' }),
    screen('acceptDisclosure', 'disclosures:title', () => import('./AcceptDisclosureScreen'), { section: 'trade' }),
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
