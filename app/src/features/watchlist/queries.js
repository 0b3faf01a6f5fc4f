import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { usePolling } from '../../hooks';
import { api } from '../../services/api';

const queryKey = ['watchlist'];

/** Gives `{ symbols, items }`, where the items are instruments. */
export const fetchWatchlist = () => api.get('/watchlist');
export const useWatchlist = () => useQuery({ queryKey, queryFn: fetchWatchlist, meta: usePolling() });

/** Takes `{ symbol, isWatched }`. */
export function useSetWatched() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ symbol, isWatched }) =>
      api[isWatched ? 'put' : 'delete'](`/watchlist/${encodeURIComponent(symbol)}`),
    scope: { id: 'watchlist' },
    async onSuccess(watchlist) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, watchlist);
    },
  });
}
