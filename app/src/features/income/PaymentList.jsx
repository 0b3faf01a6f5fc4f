import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bleed, ListRow, Shortened, Table } from '../../shared';
import { useIsDesktop } from '../../theme';
import { useMask, useMoney } from '../accounts';
import { shown } from '../instrument';
import { PaymentBadges } from './PaymentBadges';
import { PaymentSheet } from './PaymentSheet';

const LISTED_AT_FIRST = 12;

function PaymentRow({ payment, onPress }) {
  const { t } = useTranslation('income');
  const mask = useMask();
  const money = useMoney();
  const dates = { ex: formatDate(payment.ex_date), pay: formatDate(payment.pay_date) };
  const note = (key, amount) => Number(amount) > 0 && t(key, { amount: mask(formatAmount(amount)) });
  return (
    <ListRow
      title={tickerOf(payment.symbol)}
      badge={<PaymentBadges payment={payment} />}
      subtitle={t(payment.state === 'paid' ? 'dates.paid' : 'dates.due', dates)}
      value={payment.gross_aud ? money(payment.gross_aud, 'AUD') : money(payment.gross, payment.currency)}
      valueHint={[note('credit', payment.franking_credit), note('tax', payment.tax_withheld_aud)]
        .filter(Boolean)
        .join('\n')}
      onPress={() => onPress(payment)}
    />
  );
}

function PaymentTable({ payments, onPress }) {
  const { t } = useTranslation('income');
  const mask = useMask();
  const amount = field => ({ align: 'right', render: row => mask(shown(row[field], formatAmount)) });
  const columns = [
    { key: 'holding', flex: 0.7, strong: true, render: row => row.symbol },
    { key: 'state', flex: 1.6, render: row => <PaymentBadges payment={row} /> },
    { key: 'exDate', render: row => formatDate(row.ex_date) },
    { key: 'payDate', render: row => formatDate(row.pay_date) },
    { key: 'franking', ...amount('franking_credit') },
    { key: 'withheld', ...amount('tax_withheld_aud') },
    { key: 'gross', strong: true, ...amount('gross_aud') },
  ].map(column => ({ ...column, title: t(`fields.${column.key}`) }));
  return <Table label={t('payments')} columns={columns} rows={payments} onRowPress={onPress} />;
}

/** An account's payments, for a padded page. Each opens its details. */
export function PaymentList({ payments, withHolding }) {
  const isDesktop = useIsDesktop();
  const [sheet, setSheet] = useState({});
  const open = ({ id }) => setSheet({ id, visible: true });
  const opened = payments.find(({ id }) => id === sheet.id);
  const list = rows =>
    isDesktop ? (
      <PaymentTable payments={rows} onPress={open} />
    ) : (
      rows.map(payment => <PaymentRow key={payment.id} payment={payment} onPress={open} />)
    );
  return (
    <>
      <Shortened items={payments} first={LISTED_AT_FIRST}>
        {rows => <Bleed>{list(rows)}</Bleed>}
      </Shortened>
      {opened && (
        <PaymentSheet
          payment={opened}
          visible={sheet.visible}
          withHolding={withHolding}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </>
  );
}
