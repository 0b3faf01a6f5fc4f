import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Row, SearchField, Stack, Text, useSettled } from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { useMoney } from '../accounts';
import { DatesChip } from './DatesChip';
import { OrderList } from './OrderList';
import { useOrders, useOrderTotals } from './queries';

const SUMS = ['bought', 'sold', 'fees'];

function Totals({ totals: { count, items } }) {
  const { t } = useTranslation('orders', { keyPrefix: 'history' });
  const money = useMoney();
  const amountsOf = field => items.filter(row => Number(row[field]) > 0).map(row => money(row[field], row.currency));
  const figures = [['count', [String(count)]], ...SUMS.map(field => [field, amountsOf(field)])];
  return (
    <Row role="group" aria-label={t('totals')} gap={0} align="flex-start" wrap style={styles.totals}>
      {figures
        .filter(([, amounts]) => amounts.length > 0)
        .map(([field, amounts]) => (
          <Stack key={field} role="group" aria-label={t(field)} gap={0}>
            <Text variant="caption" tone="muted">
              {t(field)}
            </Text>
            <Text variant="small" weight="semibold" numeric>
              {amounts.join('\n')}
            </Text>
          </Stack>
        ))}
    </Row>
  );
}

/** A tab of ended orders under its search and dates. The totals are of all that match, loaded or not. */
export function OrderHistory({ account, tab }) {
  const { t } = useTranslation('orders', { keyPrefix: 'history' });
  const isDesktop = useIsDesktop();
  const [search, setSearch] = useState('');
  const [dates, setDates] = useState({});
  const filter = { q: useSettled(search.trim()) || undefined, from: dates.from, to: dates.to };
  const query = useOrders(account.id, tab, filter);
  const totals = useOrderTotals(account.id, tab, filter).data;

  function clear() {
    setSearch('');
    setDates({});
  }

  const summary = totals?.count > 0 && <Totals totals={totals} />;
  const noMatch = (
    <EmptyState
      icon="magnify"
      title={t('noMatch')}
      action={{ title: t('clear'), variant: 'secondary', onPress: clear }}
    />
  );
  return (
    <>
      <Row padded wrap gap={0} justify="space-between" style={styles.bar}>
        <Row gap={space.sm} style={[styles.filters, isDesktop && styles.besideTotals]}>
          <SearchField placeholder={t('search')} value={search} onChange={setSearch} style={styles.search} />
          <DatesChip value={dates} onChange={setDates} />
        </Row>
        {isDesktop && summary}
      </Row>
      <OrderList
        key={tab}
        tab={tab}
        query={query}
        header={
          !isDesktop &&
          summary && (
            <Stack padded style={styles.bar}>
              {summary}
            </Stack>
          )
        }
        empty={Object.values(filter).some(Boolean) ? noMatch : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.sm, columnGap: space.lg, rowGap: space.sm },
  filters: { flexGrow: 1, flexShrink: 1, flexBasis: 290 },
  besideTotals: { maxWidth: 440 },
  search: { flex: 1, minWidth: 120 },
  totals: { flexShrink: 1, columnGap: space.lg },
});
