import { formatAveragePrice, formatPrice, formatQty } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { isOpen, isStopSale } from '@brolga/core/orders/states';
import { pathTo } from '../../navigation';

export const hasTraded = order => Number(order.filled_qty) > 0;
export const unfilled = order => dec(order.qty).minus(order.filled_qty);
export const canCancel = order => isOpen(order) && !order.cancel_requested_at;
export const canChange = order => canCancel(order) && order.type === 'limit' && !order.awaits_original;

/** What placed an order, such as "Auto-Invest: Core". Null for one from the ticket. */
export function sourceText(order, t) {
  const { source, source_name: name } = order;
  if (source === 'manual') return isStopSale(order) ? t('orders:sources.stop') : null;
  const kind = t(`orders:sources.${order.purpose ?? source}`);
  return name ? t('orders:sources.named', { kind, name }) : kind;
}

/** The page of the run or the rebalance that an order is part of. */
export const sourcePath = order => (order.purpose === 'rebalance' ? pathTo.rebalance : pathTo.run)(order.source_id);

const isByAmount = order => order.side === 'buy' && Boolean(order.notional);

/** Such as "1 / 3". The size of a buy by amount is known only once it has filled. */
export function filledText(order) {
  if (order.status === 'filled') return formatQty(order.filled_qty);
  return `${formatQty(order.filled_qty)} / ${isByAmount(order) ? '≈' : ''}${formatQty(order.qty)}`;
}

/** The price that says most about an order, as `{ field, text }`: what it got once ended, else what it is asking. */
export function leadingPrice(order) {
  const inCurrency = (field, price) => ({ field, text: `${order.currency} ${price}` });
  if (hasTraded(order) && order.ended_at) return inCurrency('average', formatAveragePrice(order.avg_price));
  return order.limit_price
    ? inCurrency('limit', formatPrice(order.limit_price))
    : {
        field: 'protection',
        text: `${order.side === 'buy' ? '≤' : '≥'} ${order.currency} ${formatPrice(order.protection_price)}`,
      };
}
