import { QueryCache, QueryClient } from '@tanstack/react-query';

export const CACHE_MS = 7 * 24 * 60 * 60_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A failed refresh keeps the last answer on show, which would be untrue of something that has been deleted.
    onError(error, query) {
      if (error.code === 'not_found') query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: CACHE_MS,
      networkMode: 'always',
      // A slow or unreachable server shows its retry state at once, and reconnecting refetches everything.
      retry: (failures, error) => error.code === 'server_error' && failures < 1,
      refetchOnWindowFocus: false,
    },
    // The default would hold an order made offline and send it whenever the network came back.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reads again what has just changed. A first fetch would be left to finish, with an answer from before the change. */
export function refresh(filters) {
  const matching = new Set(queryClient.getQueryCache().findAll(filters));
  const isFirstFetch = query => matching.has(query) && query.state.data === undefined;
  queryClient.cancelQueries({ type: 'active', fetchStatus: 'fetching', predicate: isFirstFetch });
  return queryClient.invalidateQueries(filters);
}

/** The list of accounts, and every query whose key or answer holds the account's id. */
const isOfAccount = ({ queryKey, state }, accountId) =>
  queryKey.includes(accountId) ||
  state.data?.account_id === accountId ||
  (queryKey.length === 1 && queryKey[0] === 'accounts');

export const refreshAccount = accountId => refresh({ predicate: query => isOfAccount(query, accountId) });
