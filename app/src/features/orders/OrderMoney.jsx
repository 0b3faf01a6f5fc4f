import { formatMoney } from '@brolga/core/format';
import { isOpen } from '@brolga/core/orders/states';
import { useTranslation } from 'react-i18next';
import { Divider, Panel, Stat, StatRow, Text, ValueRow } from '../../shared';
import { hasTraded, paidText } from './figures';

/** Where a buy's maximum has gone: it always equals held plus spent plus released. */
export function OrderCash({ order }) {
  const { t } = useTranslation('orders', { keyPrefix: 'status' });
  if (order.side !== 'buy' || order.events.length === 0) return null;
  const money = amount => formatMoney(amount, order.pay_currency);
  return (
    <Panel title={t('cash')}>
      <StatRow>
        {['held', 'spent', 'released'].map(part => (
          <Stat key={part} label={t(part)} value={money(order.cash[part])} />
        ))}
      </StatRow>
      <Text variant="small" tone="muted">
        {t(isOpen(order) ? 'maximumOpen' : 'maximum', { amount: money(order.max_total) })}
      </Text>
    </Panel>
  );
}

export function OrderCharges({ order }) {
  const { t } = useTranslation('orders', { keyPrefix: 'status' });
  if (!hasTraded(order)) return null;
  const money = amount => formatMoney(amount, order.currency);
  return (
    <Panel title={t(isOpen(order) ? 'charges' : 'chargesEnded')}>
      <ValueRow
        label={t(`cost.${order.side}`)}
        hint={order.class === 'crypto' && t('spread', { amount: money(order.spread) })}
        value={money(order.cost)}
      />
      <ValueRow label={t('brokerage')} value={money(order.brokerage)} />
      <ValueRow label={t('fxFee')} value={money(order.fx_fee)} />
      <ValueRow label={t('regulatory')} value={money(order.fees)} />
      <Divider />
      <ValueRow
        strong
        label={t(`total.${order.side}`)}
        value={paidText(order)}
        valueHint={order.pay_currency !== order.currency && money(order.total)}
      />
    </Panel>
  );
}
