import { ORDER_TABS } from '@brolga/core/orders/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LazyBoundary, openPath, pathTo, slotEntries } from '../../navigation';
import { Bleed, EmptyState, EndlessList, ListSkeleton, QueryView, Stack, Tabs, TextLink } from '../../shared';
import { useIsDesktop } from '../../theme';
import { OrderCard } from './OrderCard';
import { OrderTable } from './OrderTable';
import { useOrders } from './queries';

const MOST_RECENT = 5;
const skeleton = <ListSkeleton rows={3} avatar={false} />;

function NoOrders({ tab }) {
  const { t } = useTranslation('orders');
  return <EmptyState icon="clipboard-text-outline" title={t(`empty.${tab}`)} message={t(`emptyHint.${tab}`)} />;
}

function ListedOrders({ tab, orders }) {
  if (useIsDesktop()) return <OrderTable tab={tab} rows={orders} />;
  return orders.map(order => <OrderCard key={order.id} order={order} />);
}

function SeeAll({ account, tab }) {
  const { t } = useTranslation('orders');
  const open = () => openPath(pathTo.orders({ tab, account: account.id }));
  return <TextLink title={t('seeAll')} icon="arrow-right" onPress={open} style={{ alignSelf: 'center' }} />;
}

function useOrderTabs(account, { initialTab, brief = false, leading = [] } = {}) {
  const { t } = useTranslation('orders');
  const [openTab, ...ended] = ORDER_TABS.map(key => ({ key, title: `tabs.${key}` }));
  const entries = [...leading, openTab, ...slotEntries('orders.tabs', { account }), ...ended];
  const [chosen, setTab] = useState(initialTab);
  const { key: tab, component: Other } = entries.find(({ key }) => key === chosen) ?? openTab;
  const open = useOrders(account.id, 'open').data;
  const openLabel =
    open?.items.length > 0 && t('openCount', { total: `${open.items.length}${open.next_cursor ? '+' : ''}` });
  const options = entries.map(({ key, title }) => ({
    value: key,
    label: (key === 'open' && openLabel) || t(title),
  }));
  return {
    tab,
    query: useOrders(account.id, Other ? 'open' : tab),
    other: Other && (
      <LazyBoundary fallback={skeleton}>
        <Other account={account} brief={brief} />
      </LazyBoundary>
    ),
    tabs: <Tabs label={t('title')} options={options} value={tab} onChange={setTab} />,
    empty: <NoOrders tab={tab} />,
  };
}

/** Every order of an account, filling its parent. */
export function AllOrders({ account, initialTab }) {
  const { tab, query, tabs, empty, other } = useOrderTabs(account, { initialTab });
  const isDesktop = useIsDesktop();
  const list = { query, empty, skeleton };
  return (
    <>
      {tabs}
      {other ??
        (isDesktop ? (
          <OrderTable key={tab} tab={tab} {...list} />
        ) : (
          <EndlessList key={tab} renderItem={order => <OrderCard order={order} />} {...list} />
        ))}
    </>
  );
}

/** The latest few, for a page that scrolls as a whole. */
export function RecentOrders({ account }) {
  const { tab, query, tabs, empty, other } = useOrderTabs(account, { brief: true });
  const orders = query.data?.items.slice(0, MOST_RECENT);
  return (
    <Stack gap={0}>
      {tabs}
      {other ?? (
        <QueryView query={query} skeleton={skeleton} empty={empty}>
          {() => <ListedOrders tab={tab} orders={orders} />}
        </QueryView>
      )}
      {!other && query.data?.items.length > MOST_RECENT && <SeeAll account={account} tab={tab} />}
    </Stack>
  );
}

/** The open orders in one instrument, for a padded page. */
export function HoldingOrders({ account, instrument }) {
  const query = useOrders(account.id, 'open', instrument.symbol);
  return (
    <Bleed>
      <QueryView query={query} skeleton={skeleton} empty={<NoOrders tab="open" />}>
        {({ items }) => <ListedOrders tab="open" orders={items} />}
      </QueryView>
      {query.hasNextPage && <SeeAll account={account} tab="open" />}
    </Bleed>
  );
}
