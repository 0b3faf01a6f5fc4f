import { MutationCache, QueryCache, QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './api';

const REVIEWER = ['reviewer'];
const REFRESH_MS = 15_000;

/** Signing in or out also drops everything that was read, so no customer's details outlast a session. */
export function setReviewer(reviewer) {
  queryClient.setQueryData(REVIEWER, reviewer);
  queryClient.removeQueries({ queryKey: ['data'] });
}

const onError = error => error.code === 'unauthorized' && setReviewer(null);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      onError(error);
      // What is gone, such as a withdrawn case, must not stay on show with its buttons.
      if (error.code === 'not_found') query.setState({ data: undefined });
    },
  }),
  // Even a refused action may mean that a colleague got there first, so every action refreshes what is on screen.
  mutationCache: new MutationCache({
    onError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['data'] }),
  }),
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const useReviewer = () =>
  useQuery({
    queryKey: REVIEWER,
    queryFn: () =>
      api.get('/console/me').catch(error => (error.code === 'unauthorized' ? null : Promise.reject(error))),
  });

// Customers and colleagues change what is on screen, and the console has no stream to hear of it.
const refetchInterval = ({ state }) => state.error?.code !== 'not_found' && REFRESH_MS;

export const useData = (path, params, options) =>
  useQuery({ queryKey: ['data', path, params], queryFn: () => api.get(path, { params }), refetchInterval, ...options });

export const useList = (path, params, options) =>
  useInfiniteQuery({
    queryKey: ['data', 'pages', path, params],
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: page => page.next_cursor,
    refetchInterval,
    ...options,
  });
