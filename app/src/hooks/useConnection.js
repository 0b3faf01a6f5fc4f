import { useSyncExternalStore } from 'react';
import { offline } from '../services/api/reachability';
import { feedHealth, feedStatusOf, shownPricesDelayed } from '../services/socket/feedHealth';

export const useIsOffline = () => useSyncExternalStore(offline.subscribe, offline.get);

export const useIsDelayed = () => useSyncExternalStore(shownPricesDelayed.subscribe, shownPricesDelayed.get);

/** How far a market's prices can be trusted: `live`, `connecting`, `delayed` or `offline`. */
export function useFeedStatus(market) {
  const status = useSyncExternalStore(feedHealth.subscribe, () => feedStatusOf(market));
  return useIsOffline() ? 'offline' : status;
}
