import { formatSydneyTime } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListRow, showToast } from '../../kit';
import { runOperation, useOpen, useSingleMutation } from '../../parts';
import { nameOfReconciliation, ReconcileButton } from '../../parts/ReconcileButton';

const TONES = { passed: 'gain', failed: 'loss', missing: 'gold', outdated: 'gold', not_due: 'neutral' };
const SMALL = { size: 'small', variant: 'outline', icon: null, style: { minWidth: 76 } };

export const nameOfCheck = (t, check) => (check.kind === 'audit' ? t('audit') : nameOfReconciliation(t, check));

function AuditButton(button) {
  const audit = useSingleMutation({
    mutationFn: () => runOperation('audit'),
    onError: error => showToast(error.message),
  });
  return <Button {...button} loading={audit.isPending} onPress={() => audit.mutate()} />;
}

export function CheckRow({ check, day }) {
  const { t } = useTranslation('today');
  const open = useOpen();
  const name = nameOfCheck(t, check);
  const openResult = id => open(`/reconciliations/${id}?from=today`);
  const buttonTo = action => ({ ...SMALL, title: t(action), label: t('act', { action: t(action), name }) });
  const action =
    check.kind === 'audit' ? (
      <AuditButton {...buttonTo('run')} />
    ) : (
      <ReconcileButton
        {...buttonTo('upload')}
        check={{ ...check, date: day.date }}
        onDone={result => result.difference_count > 0 && openResult(result.id)}
      />
    );
  return (
    <ListRow
      title={name}
      subtitle={check.checked_at && t('checkedAt', { time: formatSydneyTime(check.checked_at) })}
      trailing={
        <Badge title={t(`statuses.${check.status}`, { count: check.differences })} tone={TONES[check.status]} />
      }
      action={day.status !== 'signed' && action}
      onPress={check.reconciliation_id && (() => openResult(check.reconciliation_id))}
    />
  );
}
