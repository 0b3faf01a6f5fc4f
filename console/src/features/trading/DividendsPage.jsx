import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney, formatPrice, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { actionColumn, ListPage, RowAction, runOperation } from '../../parts';
import { labelled } from '../../parts/fields';
import { describeTerms, readBack } from './describeAction';

const OPERATION = 'confirm-dividend';

export function DividendsPage() {
  const { t } = useTranslation('trading');

  function noteOn({ confirmed, reversal_reason: reason, source }) {
    if (!confirmed) return reason ? t('dividends.reversed', { reason }) : source;
    return t('dividends.differs', {
      terms: describeTerms(t, confirmed),
      exDate: formatDate(confirmed.ex_date),
      payDate: formatDate(confirmed.pay_date),
    });
  }
  function confirmButton({ symbol, ex_date, is_special: special, amount, currency, confirmed, ...payment }) {
    if (confirmed) return null;
    const shown = { symbol, ex_date, special, amount };
    return (
      <RowAction
        title={t('dividends.review')}
        heading={t('dividends.heading', { symbol })}
        message={t('dividends.confirming', { currency, amount: formatPrice(amount), date: formatDate(ex_date) })}
        confirmTitle={t('dividends.pay')}
        fields={labelled(t, [
          { name: 'pay_date', type: 'date', value: payment.pay_date },
          {
            ...{ name: 'franked_pct', type: 'number', value: payment.franked_pct, optional: true },
            unit: () => '%',
            when: () => currency === 'AUD',
          },
          {
            name: 'withholding_pct',
            type: 'number',
            unit: () => '%',
            optional: true,
            hint: t('hints.withholding_pct'),
          },
          { name: 'confirm', type: 'checkbox', ...(payment.reversal_reason && { label: t('dividends.payAgain') }) },
        ])}
        readBack={input => readBack(t, OPERATION, { ...shown, ...input })}
        run={input => runOperation(OPERATION, { ...shown, ...input })}
      />
    );
  }

  return (
    <ListPage
      path="/console/dividends"
      label={t('dividends.title')}
      columns={[
        {
          key: 'symbol',
          strong: true,
          render: row => (row.is_special ? t('dividends.special', { symbol: row.symbol }) : row.symbol),
        },
        { key: 'ex_date', render: row => formatDate(row.ex_date) },
        { key: 'pay_date', render: row => (row.pay_date ? formatDate(row.pay_date) : t('dividends.notGiven')) },
        { key: 'terms', flex: 2, render: row => describeTerms(t, row) },
        { key: 'holders', width: 80, render: row => formatQty(row.holders) },
        { key: 'total', render: row => formatMoney(row.total, row.currency) },
        { key: 'note', flex: 2.5, lines: 4, render: noteOn },
        actionColumn('review', 90, confirmButton),
      ]}
      empty={{ title: t('dividends.none'), message: t('dividends.about') }}
    />
  );
}
