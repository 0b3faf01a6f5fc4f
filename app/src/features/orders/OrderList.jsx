import { useTranslation } from 'react-i18next';
import { EmptyState, EndlessList, ListSkeleton, QueryView } from '../../shared';
import { useIsDesktop } from '../../theme';
import { OrderCard } from './OrderCard';
import { OrderTable } from './OrderTable';

export const ordersSkeleton = <ListSkeleton rows={3} avatar={false} />;

function NoOrders({ tab }) {
  const { t } = useTranslation('orders');
  return <EmptyState icon="clipboard-text-outline" title={t(`empty.${tab}`)} message={t(`emptyHint.${tab}`)} />;
}

/** A query's orders, filling their parent and scrolling without end. */
export function OrderList({ tab, query, header, empty = <NoOrders tab={tab} /> }) {
  const list = { query, header, empty, skeleton: ordersSkeleton };
  if (useIsDesktop()) return <OrderTable tab={tab} {...list} />;
  return <EndlessList renderItem={order => <OrderCard order={order} />} {...list} />;
}

/** A query's first orders, for a page that scrolls as a whole. */
export function FirstOrders({ tab, query, most }) {
  const isDesktop = useIsDesktop();
  const orders = query.data?.items.slice(0, most);
  return (
    <QueryView query={query} skeleton={ordersSkeleton} empty={<NoOrders tab={tab} />}>
      {() =>
        isDesktop ? (
          <OrderTable tab={tab} rows={orders} />
        ) : (
          orders.map(order => <OrderCard key={order.id} order={order} />)
        )
      }
    </QueryView>
  );
}
