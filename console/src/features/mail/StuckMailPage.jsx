import { useTranslation } from 'react-i18next';
import { Badge, momentColumn, Row } from '../../kit';
import { ActionButton, ListPage, RowAction, runOperation } from '../../parts';

const TONES = { retrying: 'gold', stopped: 'loss' };

function Remedies({ mail: { id, to, subject, state } }) {
  const { t } = useTranslation('mail');
  const retry = { message: t('retryOne', { to }), run: () => runOperation('retry-mail', { id }) };
  const discard = {
    message: t('discardOne', { to, subject }),
    destructive: true,
    run: () => runOperation('discard-mail', { id }),
  };
  return (
    <Row>
      <RowAction title={t('retry')} disabled={state === 'held'} {...retry} />
      <RowAction title={t('discard')} variant="danger" {...discard} />
    </Row>
  );
}

export function StuckMailPage() {
  const { t } = useTranslation('mail');
  const retryAll = { message: t('retryAllMessage'), run: () => runOperation('retry-mail') };
  const columns = [
    momentColumn('failing_since'),
    { key: 'to', flex: 2, strong: true, lines: 2 },
    { key: 'subject', flex: 2, lines: 3 },
    { key: 'failure', flex: 3, lines: 8 },
    { key: 'attempts', width: 45 },
    { key: 'state', width: 80, render: ({ state }) => <Badge title={t(`state.${state}`)} tone={TONES[state]} /> },
    { key: 'remedies', width: 150, align: 'right', action: true, render: mail => <Remedies mail={mail} /> },
  ];
  return (
    <ListPage
      subtitle={t('about')}
      path="/console/stuck-mail"
      label={t('title')}
      columns={columns}
      empty={{ icon: 'check-all', title: t('empty.title'), message: t('empty.message') }}
      actions={<ActionButton title={t('retryAll')} variant="secondary" {...retryAll} />}
    />
  );
}
