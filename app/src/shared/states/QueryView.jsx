import { createContext, useContext } from 'react';
import { Greyed } from '../../theme';
import { useKit } from '../kitContext';
import { ErrorState, OfflineState, StaleNotice } from './messages';
import { PageSkeleton } from './Skeleton';

/** The rows of a list, of one page of a list, or of an infinite query's pages. */
export const itemsOf = data => data?.pages?.flatMap(page => page.items) ?? data?.items ?? data ?? [];

const UnderNotice = createContext(false);

const hasNoItems = data => itemsOf(data).length === 0;

/**
 * Shows a react-query result in each of its states: a skeleton, an error with a retry, offline, `empty`, or
 * `children(data)`. Data that cannot be refreshed is greyed under its time, which `quiet` leaves to a neighbour.
 */
export function QueryView({ query, skeleton = <PageSkeleton />, empty, isEmpty = hasNoItems, quiet, children }) {
  const { isOffline } = useKit();
  const isUnderNotice = useContext(UnderNotice);
  const retry = () => query.refetch();

  if (query.data === undefined) {
    if (isOffline) return <OfflineState onRetry={retry} />;
    return query.isError ? <ErrorState error={query.error} onRetry={retry} /> : skeleton;
  }

  const isStale = isOffline || query.isRefetchError;
  const showsNotice = isStale && !isUnderNotice && !quiet && query.dataUpdatedAt > 0;
  return (
    <UnderNotice value={isUnderNotice || showsNotice}>
      {showsNotice && <StaleNotice at={query.dataUpdatedAt} onRetry={retry} />}
      <Greyed when={Boolean(isStale)}>{empty && isEmpty(query.data) ? empty : children(query.data)}</Greyed>
    </UnderNotice>
  );
}
