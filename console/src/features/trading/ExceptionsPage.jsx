import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Button, momentColumn, Row, Stack, Text } from '../../kit';
import { actionColumn, filterBy, ListPage, OpenButton, RowAction, runOperation, SettleOrderButton } from '../../parts';
import { inWords, labelled, optionsIn } from '../../parts/fields';
import { BankRemedy } from './BankRemedy';
import { HoldingRemedy } from './HoldingRemedy';

function Description({ exception }) {
  const { t } = useTranslation('trading');
  return (
    <Stack gap={2} grow>
      <Text variant="label">{exception.message}</Text>
      {exception.order_id && (
        <Text variant="small" tone="muted">
          {t('exceptions.order', { id: exception.order_id })}
        </Text>
      )}
    </Stack>
  );
}

function Remedies({ exception: { id, kind, message, detail, account_id: accountId, order_id: orderId } }) {
  const { t } = useTranslation('trading');
  const bookOption = {
    title: t('option.title'),
    message,
    fields: labelled(t, [
      { name: 'outcome', type: 'radio', options: optionsIn(t, 'option.outcomes') },
      { name: 'qty', type: 'number', optional: true, hint: t('hints.allContracts') },
    ]),
    run: outcome => runOperation('settle-option', { id: detail.exercise_id, ...outcome }),
  };
  const resolve = {
    title: t('exceptions.resolve'),
    message,
    fields: labelled(t, [{ name: 'note', hint: t('customers:reasonHint'), multiline: true }]),
    run: ({ note }) => runOperation('resolve-exception', { id, note }),
  };
  return (
    <Row>
      {accountId && <OpenButton title={t('exceptions.customer')} path={`/customers/${accountId}`} />}
      {orderId && (kind !== 'trade_difference' || detail.settle) && (
        <SettleOrderButton
          orderId={orderId}
          reported={kind === 'report_misfit' ? detail : null}
          stated={detail?.settle}
        />
      )}
      {kind === 'bank_difference' && <BankRemedy message={message} detail={detail} />}
      {detail?.check?.startsWith('holdings') && !orderId && <HoldingRemedy detail={detail} />}
      <RowAction {...(kind === 'option_task' ? bookOption : resolve)} />
    </Row>
  );
}

export function ExceptionsPage() {
  const { t } = useTranslation('trading');
  const audit = useMutation({ mutationFn: () => runOperation('audit') });
  const verdict = audit.data ?? audit.error;
  const columns = state => [
    momentColumn('raised_at'),
    { key: 'kind', width: 140, strong: true, render: exception => inWords(exception.kind) },
    { key: 'message', flex: 3, render: exception => <Description exception={exception} /> },
    ...(state === 'open'
      ? [{ ...actionColumn('remedies', 290, row => <Remedies exception={row} />), align: 'right' }]
      : [
          { key: 'resolution', flex: 2, lines: 8 },
          { key: 'resolved_by', width: 220 },
        ]),
  ];

  return (
    <ListPage
      path="/console/exceptions"
      label={t('exceptions.title')}
      filter={filterBy('state', t('columns.status'), ['open', 'resolved'], state => t(`exceptions.${state}`))}
      columns={columns}
      empty={state => ({
        icon: 'check-all',
        title: t('exceptions.none', { context: state }),
        message: t('exceptions.about'),
      })}
      actions={
        <Button
          title={t('exceptions.audit')}
          size="medium"
          variant="secondary"
          loading={audit.isPending}
          onPress={() => audit.mutate()}
        />
      }
    >
      {verdict && (
        <Stack padded>
          <Banner
            tone={verdict.ok ? 'success' : 'error'}
            title={t(verdict.ok ? 'exceptions.auditPassed' : 'exceptions.auditFailed')}
            message={verdict.message}
          />
        </Stack>
      )}
    </ListPage>
  );
}
