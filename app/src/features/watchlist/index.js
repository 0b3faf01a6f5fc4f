import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export { InstrumentList } from './InstrumentList';
export { fetchWatchlist } from './queries';
export { WatchButton } from './WatchButton';

export default {
  strings,
  slots: {
    'instrument.actions': [
      { key: 'watch', order: 10, component: lazyNamed(() => import('./WatchButton'), 'WatchButton') },
    ],
  },
};
