import { lazyNamed } from '../../navigation';

export default {
  strings: {
    add: 'Add to watchlist',
    remove: 'Remove from watchlist',
    added: '{{name}} added to your watchlist',
    removed: '{{name}} removed from your watchlist',
  },
  slots: {
    'instrument.actions': [
      { key: 'watch', order: 10, component: lazyNamed(() => import('./WatchButton'), 'WatchButton') },
    ],
  },
};
