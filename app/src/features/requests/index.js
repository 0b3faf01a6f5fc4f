import { lazyNamed } from '../../navigation';
import { strings } from './strings';

export { useDoubtNotice } from './doubt';
export { openRecord, remember, showSaved, useRecord } from './queries';
export { sendMoneyRequest } from './sendMoneyRequest';

export default {
  strings,
  slots: {
    'app.overlays': [{ key: 'in-doubt', component: lazyNamed(() => import('./RequestInDoubt'), 'RequestInDoubt') }],
  },
};
