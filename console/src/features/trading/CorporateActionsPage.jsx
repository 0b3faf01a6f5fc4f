import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { Badge, formatFullMoment } from '../../kit';
import { ActionButton, ListPage, runOperation, titled } from '../../parts';
import { labelled, plainOptions } from './fields';

const SHOWN_TERMS = ['ratio', 'new_symbol', 'amount', 'price', 'franked_pct', 'withholding_pct'];

/** What each operation asks for, after the symbol. */
function formsOf(t) {
  const optional = (name, type, hint = name) => ({ name, type, optional: true, hint: t(`hints.${hint}`) });
  const date = optional('date', 'date');
  return {
    dividend: [
      { name: 'amount', type: 'number', hint: t('hints.amount') },
      { name: 'ex_date', type: 'date' },
      optional('pay_date', 'date'),
      optional('franked_pct', 'number'),
      {
        name: 'company_tax_pct',
        type: 'select',
        value: '30',
        options: plainOptions(['30', '25']),
        when: values => Boolean(values.franked_pct),
      },
      optional('withholding_pct', 'number'),
    ],
    split: [
      { name: 'to', type: 'number', whole: true },
      { name: 'from', type: 'number', whole: true, value: '1' },
      date,
      optional('price', 'number', 'fractions'),
    ],
    'change-symbol': [{ name: 'new_symbol' }, date],
    delist: [date, optional('price', 'number', 'payout')],
  };
}

export function CorporateActionsPage() {
  const { t } = useTranslation('trading');
  const describeTerms = ({ terms }) =>
    SHOWN_TERMS.filter(name => terms[name])
      .map(name => t(`actions.terms.${name}`, { value: terms[name] }))
      .join(' · ');
  function readBack({ symbol, to, from, date, pay_date: due = date, ...terms }) {
    const when = due ? t('actions.appliesOn', { date: formatDate(due) }) : t('actions.appliesNow');
    const what = describeTerms({ terms: { ...terms, ratio: to && { to, from } } });
    return [symbol.toUpperCase(), what, when].filter(Boolean).join(' · ');
  }
  const statusOf = ({ applied_at: appliedAt, due_at: dueAt }) => (
    <Badge
      tone={appliedAt ? 'gain' : 'gold'}
      title={t(appliedAt ? 'actions.applied' : 'actions.due', { time: formatFullMoment(appliedAt ?? dueAt) })}
    />
  );
  const withdrawButton = ({ id, symbol, applied_at: appliedAt }) =>
    !appliedAt && (
      <ActionButton
        title={t('actions.withdraw')}
        size="small"
        variant="danger"
        action={{
          message: t('actions.withdrawing', { symbol }),
          destructive: true,
          run: () => runOperation('withdraw-action', { id }),
        }}
      />
    );

  return (
    <ListPage
      path="/console/corporate-actions"
      label={t('actions.title')}
      columns={titled(t, [
        { key: 'symbol', strong: true },
        { key: 'kind', render: action => t(`actions.kinds.${action.kind}`) },
        { key: 'date', render: action => formatDate(action.date) },
        { key: 'terms', flex: 2, render: describeTerms },
        { key: 'status', width: 200, render: statusOf },
        { key: 'withdraw', width: 90, action: true, render: withdrawButton },
      ])}
      empty={{ title: t('actions.none'), message: t('actions.about') }}
      actions={Object.entries(formsOf(t)).map(([operation, fields]) => (
        <ActionButton
          key={operation}
          title={t(`actions.add.${operation}`)}
          icon="plus"
          variant="secondary"
          action={{
            message: t('actions.about'),
            confirmTitle: t('actions.record'),
            fields: labelled(t, [{ name: 'symbol', hint: t('hints.symbol') }, ...fields]),
            readBack,
            run: input => runOperation(operation, input),
          }}
        />
      ))}
    />
  );
}
