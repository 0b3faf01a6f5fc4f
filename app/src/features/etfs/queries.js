import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApiQuery, usePagedQuery } from '../../hooks';
import { api } from '../../services/api';
import { useAccountPart } from '../accounts';
import { candlesEndpoint } from '../instrument';

const PAGE_SIZE = 50;
// Research changes only when a file is imported.
const staleTime = 10 * 60_000;
const WEEKS_A_YEAR = 52;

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
  useApiQuery(['etfs', 'fund', symbol], `/etfs/${encodeURIComponent(symbol)}`, { enabled: Boolean(symbol), staleTime });

export const useComparison = symbols =>
  useApiQuery(['etfs', 'comparison', symbols], '/etf-comparison', {
    params: { symbols: symbols.join(',') },
    placeholderData: keepPreviousData,
    staleTime,
  });

/** Each fund's weekly candles, oldest first. */
export function useWeeklyPrices(symbols, years) {
  const params = { interval: '1W', limit: years * WEEKS_A_YEAR + 1 };
  const candlesOf = async symbol => (await api.get(candlesEndpoint(symbol), { params })).items;
  return useQuery({
    queryKey: ['etfs', 'weekly', symbols, years],
    queryFn: () => Promise.all(symbols.map(candlesOf)),
    staleTime,
  });
}

export const useAccountOverlap = (account, symbol) =>
  useAccountPart(account.id, `overlap/${encodeURIComponent(symbol)}`);
export const useLookThrough = account => useAccountPart(account.id, 'look-through');
