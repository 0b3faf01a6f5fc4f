import { formatDate } from '@brolga/core/calendar/dates';
import { formatPrice, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { formatYear } from '@brolga/core/tax/years';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Button, Divider, Sheet, Stack, Text, ValueRow } from '../../shared';
import { space } from '../../theme';
import { useMask, useMoney } from '../accounts';
import { shown } from '../instrument';
import { PaymentBadges } from './PaymentBadges';
import { PaymentUse } from './PaymentUse';

export function PaymentSheet({ payment, visible, withHolding, onClose }) {
  const { t } = useTranslation('income');
  const mask = useMask();
  const money = useMoney();
  const { symbol, state, currency } = payment;
  const aud = field => shown(payment[field], amount => money(amount, 'AUD'));

  function open(path) {
    onClose();
    openPath(path);
  }

  return (
    <Sheet visible={visible} title={t(`kinds.${payment.kind}`, { ticker: tickerOf(symbol) })} onClose={onClose}>
      <Stack gap={space.md}>
        <ValueRow label={t('fields.state')} value={<PaymentBadges payment={payment} />} />
        <ValueRow label={t('fields.exDate')} value={formatDate(payment.ex_date)} />
        <ValueRow label={t('fields.payDate')} value={formatDate(payment.pay_date)} />
        <ValueRow
          label={t('fields.year')}
          value={formatYear(payment.year)}
          valueHint={t(payment.is_foreign ? 'origins.foreign' : 'origins.australian')}
        />
        <Divider />
        <ValueRow label={t('fields.units')} value={mask(formatQty(payment.qty))} />
        <ValueRow label={t('fields.perUnit')} value={`${currency} ${formatPrice(payment.per_unit)}`} />
        <ValueRow
          label={t('fields.gross')}
          value={aud('gross_aud')}
          valueHint={currency !== 'AUD' && money(payment.gross, currency)}
        />
        <ValueRow label={t('fields.withheld')} value={aud('tax_withheld_aud')} />
        <ValueRow strong label={t('fields.net')} value={aud('net_aud')} />
        {!payment.is_foreign && (
          <>
            <Divider />
            <ValueRow label={t('fields.franked')} value={aud('franked_aud')} />
            <ValueRow label={t('fields.franking')} value={aud('franking_credit')} />
            {payment.denied_credit > 0 && (
              <ValueRow label={t('fields.denied')} hint={t('fields.deniedHint')} value={aud('denied_credit')} />
            )}
          </>
        )}
        {payment.use && <PaymentUse payment={payment} onOpen={open} />}
        {state !== 'paid' && (
          <Text variant="small" tone="muted">
            {t(`stateNotes.${state}`)} {currency !== 'AUD' && t('atTodaysRate')}
          </Text>
        )}
        {withHolding && (
          <Button
            title={t('openHolding')}
            variant="secondary"
            onPress={() => open(pathTo.holding(symbol, { tab: 'income' }))}
          />
        )}
      </Stack>
    </Sheet>
  );
}
