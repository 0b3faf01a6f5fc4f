import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';

const FIVE_MINUTES_MS = 5 * 60_000;
const TREND = { interval: '1D', limit: 30 };

export const instrumentPath = symbol => `/instruments/${encodeURIComponent(symbol)}`;

export const useInstrument = symbol =>
  useQuery({
    queryKey: ['instruments', symbol],
    queryFn: () => api.get(instrumentPath(symbol)),
    enabled: Boolean(symbol),
    meta: usePolling(FIVE_MINUTES_MS),
  });

/** Lets a list's copy stand in until the instrument is fetched, so that its screen opens at once, and offline too. */
export function rememberInstrument(listed) {
  // Positions and orders name an instrument without carrying all of it.
  if (!listed.state) return;
  queryClient.setQueryData(['instruments', listed.symbol], known => (known ? undefined : listed), { updatedAt: 0 });
}

export const useKeyStats = symbol =>
  useQuery({
    queryKey: ['instruments', symbol, 'stats'],
    queryFn: () => api.get(`${instrumentPath(symbol)}/stats`),
    staleTime: FIVE_MINUTES_MS,
    meta: usePolling(FIVE_MINUTES_MS),
  });

/** The last 30 daily closes, for a sparkline. */
export const useTrend = symbol =>
  useQuery({
    queryKey: ['instruments', symbol, 'trend'],
    queryFn: async () =>
      (await api.get(`${instrumentPath(symbol)}/candles`, { params: TREND })).items.map(candle => candle.close),
    staleTime: FIVE_MINUTES_MS,
  });

/** `filter` is a class, or one of the Search screen's filters. */
export function useInstrumentSearch({ search = '', filter, market, limit = 40, enabled }) {
  const params = { q: search.trim() || undefined, class: filter, market, limit };
  return usePagedQuery({
    queryKey: ['instrument-search', params],
    path: '/instruments',
    params,
    enabled,
    placeholderData: keepPreviousData,
    staleTime: FIVE_MINUTES_MS,
    meta: { persist: !params.q },
  });
}
