import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  screens: [
    {
      name: 'Instrument',
      path: '/instruments/:symbol',
      title: 'instrument:title',
      component: lazyNamed(() => import('./InstrumentScreen'), 'InstrumentScreen'),
    },
  ],
};
