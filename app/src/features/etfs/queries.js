import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { apiQuery, askNow, pagedQuery, useApiQuery } from '../../hooks';
import { useAccountPart } from '../accounts';

const PAGE_SIZE = 50;
// Research changes only when a file is imported.
const staleTime = 10 * 60_000;

const fundsQuery = params =>
  pagedQuery({
    queryKey: ['etfs', 'list', params],
    path: '/etfs',
    params: { ...params, limit: PAGE_SIZE, detail: 'row' },
    placeholderData: keepPreviousData,
    staleTime,
    meta: { persist: !Object.values(params).some(Boolean) },
  });

export const useFunds = params => useInfiniteQuery(fundsQuery(params));
export const prefetchFunds = params => askNow(fundsQuery(params));

/** How many funds each filter would give. A list's rows come without these counts. */
export const useFundCounts = ({ sort, ...filters }) =>
  useApiQuery(['etfs', 'counts', filters], '/etfs', {
    params: { ...filters, limit: 1 },
    placeholderData: keepPreviousData,
    staleTime,
    meta: { persist: false },
  });

const fundQuery = symbol => apiQuery(['etfs', 'fund', symbol], `/etfs/${encodeURIComponent(symbol)}`, { staleTime });

export const useFund = symbol => useQuery({ ...fundQuery(symbol), enabled: Boolean(symbol) });
export const prefetchFund = symbol => askNow(fundQuery(symbol));

export const useComparison = symbols =>
  useApiQuery(['etfs', 'comparison', symbols], '/etf-comparison', {
    params: { symbols: symbols.join(',') },
    placeholderData: keepPreviousData,
    staleTime,
  });

export const useGrowth = (symbols, years) =>
  useApiQuery(['etfs', 'growth', symbols, years], '/etf-growth', {
    params: { symbols: symbols.join(','), years },
    staleTime,
  });

export const useAccountOverlap = (account, symbol) =>
  useAccountPart(account.id, `overlap/${encodeURIComponent(symbol)}`);
export const useLookThrough = account => useAccountPart(account.id, 'look-through');
