import { ORDER_TABS } from '@brolga/core/orders/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LazyBoundary, lazyNamed, openPath, pathTo, slotEntries } from '../../navigation';
import { Bleed, Row, Stack, Tabs, TextLink } from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { CancelAllButton } from './CancelButton';
import { FirstOrders, OrderList, ordersSkeleton } from './OrderList';
import { useOrders } from './queries';

const OrderHistory = lazyNamed(() => import('./OrderHistory'), 'OrderHistory');

const MOST_RECENT = 5;
const [OPEN_TAB, ...ENDED_TABS] = ORDER_TABS.map(key => ({ key, title: `tabs.${key}` }));

function SeeAll({ account, tab }) {
  const { t } = useTranslation('orders');
  const open = () => openPath(pathTo.orders({ tab, account: account.id }));
  return <TextLink title={t('seeAll')} icon="arrow-right" onPress={open} style={{ alignSelf: 'center' }} />;
}

/** Tabs of orders and of what other features list beside them. `children(tab)` gives a tab of orders its contents. */
function OrderTabs({ account, initialTab, leading = [], trailing, brief = false, children }) {
  const { t } = useTranslation('orders');
  const isDesktop = useIsDesktop();
  const [chosen, setTab] = useState(initialTab);
  const entries = [...leading, OPEN_TAB, ...slotEntries('orders.tabs', { account }), ...ENDED_TABS];
  const { key: tab, component: Other } = entries.find(({ key }) => key === chosen) ?? OPEN_TAB;
  const open = useOrders(account.id, 'open').data;
  const openLabel =
    open?.items.length > 0 && t('openCount', { total: `${open.items.length}${open.next_cursor ? '+' : ''}` });
  const options = entries.map(({ key, title }) => ({ value: key, label: (key === 'open' && openLabel) || t(title) }));
  const cancelAll = tab === 'open' && open && (
    <Row justify="flex-end" style={!trailing && { paddingHorizontal: space.gutter }}>
      <CancelAllButton account={account} open={open} />
    </Row>
  );
  return (
    <>
      <Tabs
        label={t('title')}
        options={options}
        value={tab}
        onChange={setTab}
        trailing={
          <>
            {isDesktop && cancelAll}
            {trailing}
          </>
        }
      />
      {!isDesktop && cancelAll}
      <LazyBoundary fallback={ordersSkeleton}>
        {Other ? <Other account={account} brief={brief} /> : children(tab)}
      </LazyBoundary>
    </>
  );
}

const OpenOrders = ({ account }) => <OrderList tab="open" query={useOrders(account.id, 'open')} />;

/** Every order of an account, filling its parent. `leading` are tabs to put first, as `{ key, title, component }`. */
export function AllOrders({ account, ...tabs }) {
  return (
    <OrderTabs account={account} {...tabs}>
      {tab => (tab === 'open' ? <OpenOrders account={account} /> : <OrderHistory account={account} tab={tab} />)}
    </OrderTabs>
  );
}

function LatestOrders({ account, tab }) {
  const query = useOrders(account.id, tab);
  return (
    <>
      <FirstOrders tab={tab} query={query} most={MOST_RECENT} />
      {query.data?.items.length > MOST_RECENT && <SeeAll account={account} tab={tab} />}
    </>
  );
}

/** The latest few, for a page that scrolls as a whole. */
export function RecentOrders({ account }) {
  return (
    <Stack gap={0}>
      <OrderTabs account={account} brief>
        {tab => <LatestOrders account={account} tab={tab} />}
      </OrderTabs>
    </Stack>
  );
}

/** The open orders in one instrument, for a padded page. */
export function HoldingOrders({ account, instrument: { symbol } }) {
  const query = useOrders(account.id, 'open', { symbol });
  return (
    <Bleed>
      <FirstOrders tab="open" query={query} />
      {query.hasNextPage && <SeeAll account={account} tab="open" />}
    </Bleed>
  );
}
