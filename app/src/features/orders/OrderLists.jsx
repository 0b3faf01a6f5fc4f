import { ORDER_TABS } from '@brolga/core/orders/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { EmptyState, EndlessList, ListSkeleton, QueryView, Stack, Tabs, TextLink } from '../../shared';
import { useIsDesktop } from '../../theme';
import { OrderCard } from './OrderCard';
import { OrderTable } from './OrderTable';
import { useOrders } from './queries';

const MOST_RECENT = 5;
const skeleton = <ListSkeleton rows={3} avatar={false} />;

function useOrderTabs(account, initialTab) {
  const { t } = useTranslation('orders');
  const [tab, setTab] = useState(ORDER_TABS.includes(initialTab) ? initialTab : 'open');
  const open = useOrders(account.id, 'open').data;
  const openLabel =
    open?.items.length > 0 && t('openCount', { total: `${open.items.length}${open.next_cursor ? '+' : ''}` });
  const options = ORDER_TABS.map(value => ({
    value,
    label: (value === 'open' && openLabel) || t(`tabs.${value}`),
  }));
  return {
    tab,
    query: useOrders(account.id, tab),
    tabs: <Tabs label={t('title')} options={options} value={tab} onChange={setTab} />,
    empty: <EmptyState icon="clipboard-text-outline" title={t(`empty.${tab}`)} message={t(`emptyHint.${tab}`)} />,
  };
}

/** Every order of an account, filling its parent. */
export function AllOrders({ account, initialTab }) {
  const { tab, query, tabs, empty } = useOrderTabs(account, initialTab);
  const list = { query, empty, skeleton };
  return (
    <>
      {tabs}
      {useIsDesktop() ? (
        <OrderTable key={tab} tab={tab} {...list} />
      ) : (
        <EndlessList key={tab} renderItem={order => <OrderCard order={order} />} {...list} />
      )}
    </>
  );
}

/** The latest few, for a page that scrolls as a whole. */
export function RecentOrders({ account }) {
  const { t } = useTranslation('orders');
  const isDesktop = useIsDesktop();
  const { tab, query, tabs, empty } = useOrderTabs(account);
  const orders = query.data?.items.slice(0, MOST_RECENT);
  return (
    <Stack gap={0}>
      {tabs}
      <QueryView query={query} skeleton={skeleton} empty={empty}>
        {() =>
          isDesktop ? (
            <OrderTable tab={tab} rows={orders} />
          ) : (
            orders.map(order => <OrderCard key={order.id} order={order} />)
          )
        }
      </QueryView>
      {query.data?.items.length > MOST_RECENT && (
        <TextLink
          title={t('seeAll')}
          icon="arrow-right"
          onPress={() => openPath(pathTo.orders({ tab, account: account.id }))}
          style={{ alignSelf: 'center' }}
        />
      )}
    </Stack>
  );
}
