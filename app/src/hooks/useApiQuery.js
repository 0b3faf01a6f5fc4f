import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { queryClient } from '../services/cache/queryClient';

export const apiQuery = (queryKey, path, { params, ...options } = {}) => ({
  queryKey,
  queryFn: () => api.get(path, { params }),
  ...options,
});

export const useApiQuery = (...query) => useQuery(apiQuery(...query));

/** Gives `query` back, having sent it if it is new. A hook waits until its screen is drawn, which a large screen should not. */
export function askNow(query) {
  if (query.enabled === false || queryClient.getQueryState(query.queryKey)) return query;
  if (query.getNextPageParam) queryClient.prefetchInfiniteQuery(query);
  else queryClient.prefetchQuery(query);
  return query;
}

/** For a query that is asked early and read further down. One whose result goes unread renders its caller at every change. */
export const UNREAD = { notifyOnChangeProps: [] };

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap(page => page.items) });

export const pagedQuery = ({ path, params, ...options }) => ({
  queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: page => page.next_cursor,
  select: joinPages,
  ...options,
});

/** An infinite query over a list route. `data` is the first page's fields with every page's `items`. */
export const usePagedQuery = options => useInfiniteQuery(pagedQuery(options));
