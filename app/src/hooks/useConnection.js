import { useSyncExternalStore } from 'react';
import { offline } from '../services/api/reachability';
import { feedHealth, feedStatusOf } from '../services/socket/feedHealth';

export const useIsOffline = () => useSyncExternalStore(offline.subscribe, offline.get);

/** How far a market's prices can be trusted: `live`, `connecting`, `delayed` or `offline`. */
export function useFeedStatus(market) {
  const status = useSyncExternalStore(feedHealth.subscribe, () => feedStatusOf(market));
  return useIsOffline() ? 'offline' : status;
}
