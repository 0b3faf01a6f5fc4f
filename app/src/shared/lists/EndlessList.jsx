import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { Greyed } from '../../theme';
import { usePullToRefresh } from '../frames/Screen';
import { useKit } from '../kitContext';
import { useHasPainted } from '../states/AfterPaint';
import { ErrorState } from '../states/messages';
import { itemsOf, QueryView } from '../states/QueryView';
import { ListSkeleton } from '../states/Skeleton';
import { ListCell, ORDERED_LIST, RowCount } from './ListCell';

export const keyOfItem = item => String(item.id ?? item.symbol);

// Otherwise a row added at the top, such as a new order, would arrive out of sight.
const STAY_AT_TOP = { disabled: true };
// The phones' own default. A browser's is twice this, which more than doubles the rows that an opening screen draws.
const DRAW_DISTANCE = 250;
// The first rows are otherwise drawn two at a time, and the page is laid out after each pair.
const FIRST_ROWS = { initialDrawBatchSize: 8 };

/** Draws the rows in view, and those beyond them a frame later. */
function Recycler({ drawDistance = DRAW_DISTANCE, ...list }) {
  const hasPainted = useHasPainted(list.data.length > 0);
  return <FlashList overrideProps={FIRST_ROWS} drawDistance={hasPainted ? drawDistance : 0} {...list} />;
}

/**
 * A recycling list over a query, infinite or not, with every state of QueryView. It fetches the next page near its
 * end. `header` shows in every state, and `footer` after the last row. It must not be inside a scroll view.
 */
export function EndlessList({ query, items, renderItem, keyOf = keyOfItem, header, footer, empty, skeleton, ...rest }) {
  const { isOffline } = useKit();
  const rows = useMemo(() => items ?? itemsOf(query.data), [items, query.data]);
  const pull = usePullToRefresh(query.refetch);

  function fetchMore() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  function ending() {
    if (query.isFetchNextPageError) return <ErrorState error={query.error} onRetry={fetchMore} />;
    return query.hasNextPage && !isOffline ? <ListSkeleton rows={2} avatar={false} /> : footer;
  }

  return (
    <RowCount value={rows.length}>
      <Recycler
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <Greyed when={isOffline || Boolean(query.isRefetchError)}>{renderItem(item, index)}</Greyed>
        )}
        onEndReached={fetchMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {header}
            <QueryView
              query={query}
              skeleton={skeleton ?? <ListSkeleton />}
              empty={empty}
              isEmpty={() => rows.length === 0}
            >
              {() => null}
            </QueryView>
          </>
        }
        ListFooterComponent={<>{ending()}</>}
        {...ORDERED_LIST}
        {...pull}
        {...rest}
      />
    </RowCount>
  );
}
