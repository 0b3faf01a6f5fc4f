import { AppState } from 'react-native';
import { offline } from '../api/reachability';
import { watchForeground } from '../device/foreground';
import { socketEvents } from '../socket/connection';
import { queryClient, refresh, refreshAccount } from './queryClient';

const POLL_MS = 15_000;
const RETRY_MS = [1000, 2000, 4000, 8000];

const cache = queryClient.getQueryCache();

// A fetch that is under way is left to finish.
const refetch = filters => queryClient.refetchQueries({ type: 'active', ...filters }, { cancelRefetch: false });

function isDue({ state: { data, error, dataUpdatedAt }, observers }) {
  if (error) return !error.isFinal;
  // Each page of a long list would be a request of its own.
  if (data?.pages?.length > 1) return false;
  return observers.some(({ options }) => Date.now() - dataUpdatedAt >= (options.meta?.maxAgeMs ?? Infinity));
}

/** Reads again what failed, and what `usePolling` asks for. */
export function refetchDue() {
  // An answer from before a change that is on its way would undo it on screen.
  if (offline.get() || AppState.currentState === 'background' || queryClient.isMutating()) return;
  refetch({ predicate: isDue });
}

/** Old figures are on show after a failed refresh, so the first tries do not wait for the poll. */
function retryFailedRefreshes() {
  const failures = new WeakMap();
  return cache.subscribe(({ query, action }) => {
    if (action?.type === 'success') failures.delete(query);
    if (action?.type !== 'error' || action.error.isFinal || query.state.data === undefined) return;
    const count = failures.get(query) ?? 0;
    failures.set(query, count + 1);
    if (count >= RETRY_MS.length) return;
    setTimeout(() => query.state.error && refetch({ predicate: each => each === query }), RETRY_MS[count]);
  });
}

/** Keeps every answer in use up to date. Gives a function that stops it. */
export function keepFresh() {
  const poll = setInterval(refetchDue, POLL_MS);
  const stops = [
    () => clearInterval(poll),
    retryFailedRefreshes(),
    socketEvents.add('reconnected', () => refresh()),
    socketEvents.add('account_update', ({ account_id }) => refreshAccount(account_id)),
    // Holdings are split before prices are, so an account that was read in between has the wrong value.
    socketEvents.add('split', () => refresh({ queryKey: ['accounts'] })),
    socketEvents.add('user_update', () => refresh({ queryKey: ['me'] })),
    watchForeground({ onReturn: () => refetch({ stale: true }) }),
  ];
  return () => stops.forEach(stop => stop());
}
