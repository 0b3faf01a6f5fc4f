import { useTranslation } from 'react-i18next';
import { Badge } from '../../kit';
import { RowAction, runOperation } from '../../parts';

const STATUS_TONES = { kyc_pending: 'gold', verified: 'gain', rejected: 'loss', deletion_requested: 'loss' };
const OPERATION_FOR_STATE = { active: 'restrict', restricted: 'unrestrict' };

export function CustomerStatus({ status }) {
  const { t } = useTranslation('customers');
  return <Badge title={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function RestrictionButton({ accountId, state }) {
  const { t } = useTranslation('customers');
  const operation = OPERATION_FOR_STATE[state];
  if (!operation) return null;
  return (
    <RowAction
      title={t(`${operation}.title`)}
      variant={state === 'active' ? 'danger' : 'outline'}
      message={t(`${operation}.message`)}
      fields={[{ name: 'reason', label: t('columns.state_reason'), hint: t('reasonHint') }]}
      destructive={state === 'active'}
      run={({ reason }) => runOperation(operation, { account_id: accountId, reason })}
    />
  );
}
