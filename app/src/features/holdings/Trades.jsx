import { useTranslation } from 'react-i18next';
import { Bleed, Button, EmptyState, ErrorState, itemsOf, ListSkeleton, QueryView } from '../../shared';
import { useIsDesktop } from '../../theme';
import { useTransactions } from './queries';
import { TransactionRow, TransactionTable } from './Transactions';

export function Trades({ account, instrument }) {
  const { t } = useTranslation('holdings', { keyPrefix: 'trades' });
  const isDesktop = useIsDesktop();
  const query = useTransactions(account, instrument.symbol);
  const rows = itemsOf(query.data);
  const fetchMore = () => query.fetchNextPage();
  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton rows={3} avatar={false} padded={false} />}
      empty={<EmptyState icon="history" title={t('empty')} message={t('emptyHint')} />}
    >
      {() => (
        <>
          <Bleed>
            {isDesktop ? (
              <TransactionTable
                ofOneHolding
                label={t('title')}
                rows={rows}
                without={instrument.currency === 'AUD' ? ['aud'] : []}
              />
            ) : (
              rows.map(row => <TransactionRow key={row.id} ofOneHolding transaction={row} />)
            )}
          </Bleed>
          {query.isFetchNextPageError && <ErrorState error={query.error} onRetry={fetchMore} />}
          {query.hasNextPage && !query.isFetchNextPageError && (
            <Button
              title={t('earlier')}
              variant="secondary"
              size="medium"
              loading={query.isFetchingNextPage}
              onPress={fetchMore}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
