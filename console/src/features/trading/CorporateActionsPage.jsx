import { formatDate } from '@brolga/core/calendar/dates';
import { currencyOfMarket, marketOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { Badge, formatFullMoment } from '../../kit';
import { ActionButton, actionColumn, ListPage, RowAction, runOperation } from '../../parts';
import { labelled, optionsOf } from '../../parts/fields';
import { describeTerms, preview, readBack } from './describeAction';

const PAYMENTS = ['dividend', 'distribution', 'delisting'];
const STATUSES = Object.entries({ reversed: 'loss', applied: 'gain', due: 'gold' });

const currencyOf = ({ symbol }) => currencyOfMarket(marketOf(symbol.trim().toUpperCase()));

/** What each operation asks for, after the symbol. */
function formsOf(t) {
  const optional = (name, type, hint = name) => ({ name, type, optional: true, hint: t(`hints.${hint}`) });
  const percentage = name => ({ ...optional(name, 'number'), unit: () => '%' });
  const price = hint => ({ ...optional('price', 'number', hint), unit: currencyOf });
  const date = optional('date', 'date');
  return {
    dividend: [
      { name: 'amount', type: 'number', unit: currencyOf, hint: t('hints.amount') },
      { name: 'ex_date', type: 'date' },
      optional('pay_date', 'date'),
      percentage('franked_pct'),
      {
        name: 'company_tax_pct',
        type: 'select',
        value: '30',
        options: optionsOf(['30', '25']),
        when: values => Boolean(values.franked_pct),
      },
      percentage('withholding_pct'),
      { name: 'special', type: 'checkbox' },
      { name: 'confirm', type: 'checkbox' },
    ],
    split: [
      { name: 'to', type: 'number', whole: true },
      { name: 'from', type: 'number', whole: true, value: '1' },
      date,
      price('fractions'),
    ],
    'change-symbol': [{ name: 'new_symbol' }, date],
    delist: [date, price('payout')],
  };
}

export function CorporateActionsPage() {
  const { t } = useTranslation('trading');
  function statusOf(action) {
    const [name, tone] = STATUSES.find(([status]) => action[`${status}_at`]);
    return <Badge tone={tone} title={t(`actions.${name}`, { time: formatFullMoment(action[`${name}_at`]) })} />;
  }
  const withdrawal = ({ id, symbol }) => ({
    title: t('actions.withdraw'),
    message: t('actions.withdrawing', { symbol }),
    run: () => runOperation('withdraw-action', { id }),
  });
  const reversal = ({ id, symbol }) => ({
    title: t('actions.reverse'),
    message: t('actions.reversing', { symbol }),
    fields: labelled(t, [{ name: 'reason', hint: t('hints.reason') }]),
    readBack: input => preview(t, 'reverse-action', { ...input, id }),
    run: input => runOperation('reverse-action', { ...input, id }),
  });
  function undoButton(action) {
    if (action.applied_at && (action.reversal_reason || !PAYMENTS.includes(action.kind))) return null;
    const undo = (action.applied_at ? reversal : withdrawal)(action);
    return <RowAction variant="danger" destructive {...undo} />;
  }

  return (
    <ListPage
      path="/console/corporate-actions"
      label={t('actions.title')}
      columns={[
        { key: 'symbol', strong: true },
        {
          key: 'kind',
          render: action => t(`actions.kinds.${action.kind}`, { context: action.is_special ? 'special' : '' }),
        },
        { key: 'date', render: action => formatDate(action.date) },
        { key: 'terms', flex: 2, render: action => describeTerms(t, action.terms) },
        { key: 'status', width: 200, render: statusOf },
        actionColumn('undo', 90, undoButton),
      ]}
      empty={{ title: t('actions.none'), message: t('actions.about') }}
      actions={Object.entries(formsOf(t)).map(([operation, fields]) => (
        <ActionButton
          key={operation}
          title={t(`actions.add.${operation}`)}
          icon="plus"
          variant="secondary"
          message={t('actions.about')}
          confirmTitle={t('actions.record')}
          fields={labelled(t, [{ name: 'symbol', hint: t('hints.symbol') }, ...fields])}
          readBack={input => readBack(t, operation, input)}
          run={input => runOperation(operation, input)}
        />
      ))}
    />
  );
}
