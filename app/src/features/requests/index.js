import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export default {
  strings,
  slots: {
    'app.overlays': [{ key: 'in-doubt', component: lazyNamed(() => import('./RequestInDoubt'), 'RequestInDoubt') }],
  },
};
