import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { appVersion } from '../device/build';
import { userStorage } from '../device/storage';
import { quoteBoard } from '../socket/quoteBoard';
import { CACHE_MS, queryClient } from './queryClient';

const SAVE_EVERY_MS = 2000;
const MOST_QUERIES = 100;
const ANSWERED = { status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null };

const cache = queryClient.getQueryCache();

const firstPage = data =>
  data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** A query whose refetch failed is kept as its last answer, which is just what an offline screen shows. */
function withoutFailures(copy) {
  for (const { state } of copy.clientState.queries) Object.assign(state, ANSWERED);
  return copy;
}

const persistence = setItem => ({
  queryClient,
  // Another version's answers may have another shape.
  buster: appVersion(),
  maxAge: CACHE_MS,
  persister: createAsyncStoragePersister({
    key: 'offlineCopy',
    throttleTime: SAVE_EVERY_MS,
    // This storage reads and writes JSON itself.
    storage: { getItem: userStorage.read, setItem, removeItem: userStorage.remove },
    serialize: withoutFailures,
    deserialize: copy => copy,
  }),
});

export async function restoreOfflineCopy() {
  const [quotes] = await Promise.all([userStorage.read('quotes'), persistQueryClientRestore(persistence())]);
  quoteBoard.restore(quotes ?? []);
  await queryClient.invalidateQueries();
}

function whatToKeep() {
  const latest = cache
    .findAll({ predicate: ({ state, meta }) => state.data !== undefined && meta?.persist !== false })
    .sort((a, b) => b.getObserversCount() - a.getObserversCount() || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_QUERIES);
  return {
    shouldDehydrateQuery: query => latest.includes(query),
    shouldDehydrateMutation: () => false,
    serializeData: firstPage,
  };
}

/** Each keeps something on the device for use offline, and gives a function that stops it. */
export function keepAnswers() {
  let isStopped = false;
  // A save that is waiting its turn must not put a user's answers back after they sign out.
  const options = persistence((key, copy) => isStopped || userStorage.write(key, copy));
  // Only an answer saves the copy: if every change did, each start without a network would renew its age.
  const unsubscribe = cache.subscribe(({ action }) => {
    if (action?.type === 'success') persistQueryClientSave({ ...options, dehydrateOptions: whatToKeep() });
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function keepQuotes() {
  let timer = null;
  const unsubscribe = quoteBoard.onFlush(() => {
    timer ??= setTimeout(() => {
      timer = null;
      userStorage.write('quotes', quoteBoard.latest());
    }, SAVE_EVERY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
