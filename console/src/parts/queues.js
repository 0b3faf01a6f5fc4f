import { useQueries } from '@tanstack/react-query';
import { api } from '../services/api';

export const MOST_COUNTED = 999;
const RECOUNT_MS = 60_000;

async function countItems(route) {
  let [count, cursor] = [0, undefined];
  do {
    const page = await api.get(route, { params: { limit: 200, cursor } });
    count += page.items.length;
    cursor = page.next_cursor;
  } while (cursor && count <= MOST_COUNTED);
  return count;
}

/** Each page of `features` that has a `queue`, with its `feature`, and the `count` of what waits once that is known. */
export function useQueues(features) {
  const pages = features.flatMap(feature =>
    feature.pages.filter(page => page.queue).map(page => ({ ...page, feature })),
  );
  const counts = useQueries({
    queries: pages.map(({ queue }) => ({
      queryKey: ['data', 'count', queue],
      queryFn: () => countItems(queue),
      refetchInterval: RECOUNT_MS,
    })),
  });
  return pages.map((page, index) => ({ ...page, count: counts[index].isError ? undefined : counts[index].data }));
}
