import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { Badge, formatFullMoment, Row } from '../../kit';
import { ActionButton, actionColumn, ListPage, RowAction, runOperation } from '../../parts';
import { labelled } from '../../parts/fields';
import { formsOf } from './actionForms';
import { describeTerms, preview, readBack } from './describeAction';

const IRREVERSIBLE = ['split', 'symbol_change'];
const STATUSES = Object.entries({ reversed: 'loss', applied: 'gain', due: 'gold' });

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
    if (action.applied_at && (action.reversal_reason || IRREVERSIBLE.includes(action.kind))) return null;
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
      header={
        <Row wrap padded style={{ paddingVertical: 12 }}>
          {Object.entries(formsOf(t)).map(([operation, fields]) => (
            <ActionButton
              key={operation}
              title={t(`actions.add.${operation}`)}
              icon="plus"
              variant="secondary"
              message={t('actions.about')}
              confirmTitle={t('actions.record')}
              fields={labelled(t, [{ name: 'symbol', hint: t('hints.symbol', { context: operation }) }, ...fields])}
              readBack={input => readBack(t, operation, input)}
              run={input => runOperation(operation, input)}
            />
          ))}
        </Row>
      }
    />
  );
}
