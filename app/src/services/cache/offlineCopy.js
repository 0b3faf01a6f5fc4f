import { userStorage } from '../device/storage';
import { quoteBoard } from '../socket/quoteBoard';
import { CACHE_MS, queryClient } from './queryClient';
import { appVersion } from '../device/build';

const KEY = 'offlineCopy';
const SAVE_EVERY_MS = 2000;
const MOST_QUERIES = 100;

const firstPage = data =>
  data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

// A query whose refetch failed is kept too: its last answer is just what an offline screen shows.
const latestAnswers = () =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state, meta }) => state.data !== undefined && meta?.persist !== false })
    .sort((a, b) => b.getObserversCount() - a.getObserversCount() || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_QUERIES)
    .map(({ queryKey, state }) => ({ queryKey, data: firstPage(state.data), updatedAt: state.dataUpdatedAt }));

export async function restoreOfflineCopy() {
  const [copy, quotes] = await Promise.all([userStorage.read(KEY), userStorage.read('quotes')]);
  quoteBoard.restore(quotes ?? []);
  // Another version's answers may have another shape.
  if (copy?.version !== appVersion() || Date.now() - copy.savedAt > CACHE_MS) return;
  for (const { queryKey, data, updatedAt } of copy.answers) queryClient.setQueryData(queryKey, data, { updatedAt });
  await queryClient.invalidateQueries();
}

function saveAfterChanges(subscribe, save) {
  let timer = null;
  const unsubscribe = subscribe(() => {
    timer ??= setTimeout(() => {
      timer = null;
      save();
    }, SAVE_EVERY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Each keeps something on the device for use offline, and gives a function that stops it. */
export const keepAnswers = () =>
  saveAfterChanges(
    changed => queryClient.getQueryCache().subscribe(event => event.action?.type === 'success' && changed()),
    () => userStorage.write(KEY, { version: appVersion(), savedAt: Date.now(), answers: latestAnswers() }),
  );

export const keepQuotes = () =>
  saveAfterChanges(quoteBoard.onFlush, () => userStorage.write('quotes', quoteBoard.latest()));
