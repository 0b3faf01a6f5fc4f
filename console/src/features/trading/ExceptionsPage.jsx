import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Button, momentColumn, Row, Stack, Text } from '../../kit';
import { ActionButton, ListPage, runOperation, titled, useOpen } from '../../parts';
import { inWords, labelled, optionsIn } from './fields';
import { SettleOrderButton } from './SettleOrderButton';

const SMALL = { size: 'small', variant: 'outline' };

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
  const open = useOpen();
  const bookOption = {
    message,
    fields: labelled(t, [
      { name: 'outcome', type: 'radio', options: optionsIn(t, 'option.outcomes') },
      { name: 'qty', type: 'number', optional: true, hint: t('hints.allContracts') },
    ]),
    run: outcome => runOperation('settle-option', { id: detail.exercise_id, ...outcome }),
  };
  const resolve = {
    message,
    fields: labelled(t, [{ name: 'note', hint: t('customers:reasonHint'), multiline: true }]),
    run: ({ note }) => runOperation('resolve-exception', { id, note }),
  };
  return (
    <Row>
      {accountId && (
        <Button title={t('exceptions.customer')} {...SMALL} onPress={() => open(`/customers/${accountId}`)} />
      )}
      {orderId && <SettleOrderButton orderId={orderId} reported={kind === 'report_misfit' ? detail : null} />}
      {kind === 'option_task' ? (
        <ActionButton title={t('option.title')} {...SMALL} action={bookOption} />
      ) : (
        <ActionButton title={t('exceptions.resolve')} {...SMALL} action={resolve} />
      )}
    </Row>
  );
}

export function ExceptionsPage() {
  const { t } = useTranslation('trading');
  const audit = useMutation({ mutationFn: () => runOperation('audit') });
  const verdict = audit.data ?? audit.error;
  const columns = state =>
    titled(t, [
      momentColumn('raised_at'),
      { key: 'kind', width: 140, strong: true, render: exception => inWords(exception.kind) },
      { key: 'message', flex: 3, render: exception => <Description exception={exception} /> },
      ...(state === 'open'
        ? [
            {
              key: 'remedies',
              width: 290,
              align: 'right',
              action: true,
              render: exception => <Remedies exception={exception} />,
            },
          ]
        : [
            { key: 'resolution', flex: 2, lines: 8 },
            { key: 'resolved_by', width: 220 },
          ]),
    ]);

  return (
    <ListPage
      path="/console/exceptions"
      label={t('exceptions.title')}
      filter={{
        name: 'state',
        label: t('columns.status'),
        options: ['open', 'resolved'].map(value => ({ value, label: t(`exceptions.${value}`) })),
      }}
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
