import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

export const useApiQuery = (queryKey, path, { params, ...options } = {}) =>
  useQuery({ queryKey, queryFn: () => api.get(path, { params }), ...options });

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
