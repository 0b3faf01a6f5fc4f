import { formatQty } from '@brolga/core/format';
import { tickDown } from '@brolga/core/orders/prices';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { lazyNamed, openPath, pathTo } from '../../navigation';
import { itemsOf } from '../../shared';
import { can, useCurrentAccount, usePositions } from '../accounts';
import { canChange, typedPrice, unfilled, useOrders } from '../orders';
import { moveStop, useArmedStops } from '../stops';

const PriceLevels = lazyNamed(() => import('./PriceLevels'), 'PriceLevels');

const titlesOf = (kind, qty, t) => ({
  title: t('lines.withQty', { kind: t(`lines.${kind}`), qty: formatQty(qty) }),
  shortTitle: t(`lines.${kind}`),
});

const orderLevel = (order, t) => ({
  key: order.id,
  price: order.limit_price,
  color: order.side,
  ...titlesOf(order.side, unfilled(order), t),
  onPress: () => openPath(pathTo.order(order.id)),
  onMove: canChange(order) && (price => openPath(pathTo.changeOrder(order.id, { limit_price: price }))),
});

const stopLevels = (stop, t) =>
  [
    ['stop_price', stop.trail_pct ? 'trail' : 'stop', 'gold'],
    ['target_price', 'target', 'gain'],
  ].map(([field, kind, color]) => ({
    key: `${stop.id} ${field}`,
    price: stop[field] && tickDown(stop, stop[field]).toFixed(),
    color,
    ...titlesOf(kind, stop.qty, t),
    onPress: () => openPath(pathTo.stop(stop.id)),
    onMove: price => moveStop(stop, { [field]: price }),
  }));

function AccountLines({ account, instrument, ...chart }) {
  const { t } = useTranslation('ticket');
  const { symbol } = instrument;
  const orders = itemsOf(useOrders(account.id, 'open', { symbol }).data);
  const stops = itemsOf(useArmedStops(account.id, symbol).data);
  const position = itemsOf(usePositions(account.id).data).find(held => held.symbol === symbol);
  const typed = useSyncExternalStore(typedPrice.subscribe, typedPrice.get);
  const isMovable = !useIsOffline() && can(account, 'trade');
  const placed = [...orders.map(order => order.limit_price), ...stops.map(stop => stop.stop_price)];
  const isTypedNew = typed?.symbol === symbol && !placed.map(Number).includes(Number(typed.price));
  const levels = [
    ...orders.map(order => orderLevel(order, t)),
    ...stops.flatMap(stop => stopLevels(stop, t)),
    { key: 'typed', price: isTypedNew && typed.price, color: 'text', title: t('lines.typed'), isPassing: true },
    {
      key: 'cost',
      price: position?.avg_cost,
      color: 'muted',
      title: t('lines.cost'),
      shortTitle: t('lines.shortCost'),
    },
  ].filter(level => Number(level.price) > 0);
  return levels.length > 0 && <PriceLevels instrument={instrument} {...chart} levels={levels} isMovable={isMovable} />;
}

/** The current account's open orders, stops and average cost, as lines across a chart. */
export function TradeLines(props) {
  const { account } = useCurrentAccount();
  return account ? <AccountLines key={account.id} account={account} {...props} /> : null;
}
