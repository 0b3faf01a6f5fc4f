import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks';
import { api } from '../../services/api';
import { instrumentPath } from '../instrument/queries';

const PAGE_SIZE = 50;
// Research changes only when a file is imported.
const staleTime = 10 * 60_000;
const WEEKS_A_YEAR = 52;

export const comparePath = symbols => `/compare?symbols=${symbols.map(encodeURIComponent).join(',')}`;

export const useFunds = params =>
  usePagedQuery({
    queryKey: ['etfs', 'list', params],
    path: '/etfs',
    params: { ...params, limit: PAGE_SIZE },
    placeholderData: keepPreviousData,
    staleTime,
    meta: { persist: !Object.values(params).some(Boolean) },
  });

export const useFund = symbol =>
  useQuery({
    queryKey: ['etfs', 'fund', symbol],
    queryFn: () => api.get(`/etfs/${encodeURIComponent(symbol)}`),
    enabled: Boolean(symbol),
    staleTime,
  });

export const useComparison = symbols =>
  useQuery({
    queryKey: ['etfs', 'comparison', symbols],
    queryFn: () => api.get('/etf-comparison', { params: { symbols: symbols.join(',') } }),
    placeholderData: keepPreviousData,
    staleTime,
  });

/** Each fund's weekly candles, oldest first. */
export function useWeeklyPrices(symbols, years) {
  const params = { interval: '1W', limit: years * WEEKS_A_YEAR + 1 };
  const candlesOf = async symbol => (await api.get(`${instrumentPath(symbol)}/candles`, { params })).items;
  return useQuery({
    queryKey: ['etfs', 'weekly', symbols, years],
    queryFn: () => Promise.all(symbols.map(candlesOf)),
    staleTime,
  });
}

export const useAccountOverlap = (account, symbol) =>
  useQuery({
    queryKey: ['accounts', account.id, 'overlap', symbol],
    queryFn: () => api.get(`/accounts/${account.id}/overlap/${encodeURIComponent(symbol)}`),
  });

export const useLookThrough = account =>
  useQuery({
    queryKey: ['accounts', account.id, 'look-through'],
    queryFn: () => api.get(`/accounts/${account.id}/look-through`),
  });
