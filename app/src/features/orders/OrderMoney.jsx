import { dec } from '@brolga/core/money';
import { isOpen } from '@brolga/core/orders/states';
import { useTranslation } from 'react-i18next';
import { Divider, Panel, Stat, StatRow, Text, ValueRow } from '../../shared';
import { useMoney } from '../accounts';
import { hasTraded } from './figures';

/** Where a buy's maximum has gone: held, spent or released, unless the order that it replaces still holds it. */
export function OrderCash({ order }) {
  const { t } = useTranslation('orders', { keyPrefix: 'status' });
  const moneyIn = useMoney();
  if (order.side !== 'buy' || order.events.length === 0) return null;
  const money = amount => moneyIn(amount, order.pay_currency);
  const whileOpen = order.awaits_original ? 'heldByOriginal' : 'maximumOpen';
  return (
    <Panel title={t('cash')}>
      <StatRow>
        {['held', 'spent', 'released'].map(part => (
          <Stat key={part} label={t(part)} value={money(order.cash[part])} />
        ))}
      </StatRow>
      <Text variant="small" tone="muted">
        {t(isOpen(order) ? whileOpen : 'maximum', { amount: money(order.max_total) })}
      </Text>
    </Panel>
  );
}

export function OrderCharges({ order }) {
  const { t } = useTranslation('orders', { keyPrefix: 'status' });
  const moneyIn = useMoney();
  if (!hasTraded(order)) return null;
  const money = amount => moneyIn(amount, order.currency);
  const paid = amount => moneyIn(amount, order.pay_currency);
  const isCovered = Number(order.covered) > 0;
  const beforeConversion = order.pay_currency !== order.currency && money(order.total);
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
      {isCovered && beforeConversion && (
        <ValueRow
          label={t('converted', { currency: order.pay_currency })}
          value={paid(dec(order.pay_total).plus(order.covered))}
          valueHint={beforeConversion}
        />
      )}
      {isCovered && <ValueRow label={t('covered')} hint={t('coveredHint')} value={paid(dec(order.covered).neg())} />}
      <Divider />
      <ValueRow
        strong
        label={t(`total.${order.side}`)}
        value={paid(order.pay_total)}
        valueHint={!isCovered && beforeConversion}
      />
    </Panel>
  );
}
