import { formatMoney, formatQty } from '@brolga/core/format';
import { CURRENCIES, dec } from '@brolga/core/money';
import { takesAmount } from '@brolga/core/orders/sizes';
import { useTranslation } from 'react-i18next';
import { Chips, Row, Stack, Text, ValueRow } from '../../shared';
import { space } from '../../theme';
import { useMask } from '../accounts';

function Choice({ label, ...chips }) {
  return (
    <Row gap={6}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Chips label={label} wrap {...chips} />
    </Row>
  );
}

/** How the order is sized and paid for, and what the account has for it. */
export function Funding({ ticket: { request, sizeBy, canConvert, change, facts, original } }) {
  const { t } = useTranslation('ticket');
  const mask = useMask();
  const { account, instrument, position, cash } = facts;
  const available =
    request.side === 'buy'
      ? formatMoney(cash, request.pay_currency)
      : formatQty(dec(position.qty).minus(position.held_qty));
  return (
    <Stack gap={0}>
      <Row gap={0} wrap justify="space-between" style={{ minHeight: space.md }}>
        {canConvert && !original && (
          <Choice
            label={t('payIn')}
            options={CURRENCIES.map(value => ({ value, label: value }))}
            value={request.pay_currency}
            onChange={payCurrency => change({ payCurrency })}
          />
        )}
        {(takesAmount(instrument, request) || sizeBy === 'notional') && (
          <Chips
            label={t('sizeBy.label')}
            wrap
            options={['qty', 'notional'].map(value => ({ value, label: t(`sizeBy.${value}`) }))}
            value={sizeBy}
            onChange={next => change({ sizeBy: next })}
            style={{ marginLeft: 'auto' }}
          />
        )}
      </Row>
      <ValueRow label={t('available', { account: account.name })} value={mask(available)} />
    </Stack>
  );
}
