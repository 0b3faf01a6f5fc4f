import { formatMoney } from '@brolga/core/format';
import { CURRENCIES } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../kit';
import { api, RowAction, runOperation } from '../../parts';
import { optionsOf } from '../../parts/fields';

const STATUS_TONES = { kyc_pending: 'gold', verified: 'gain', rejected: 'loss', deletion_requested: 'loss' };
const OPERATION_FOR_STATE = { active: 'restrict', restricted: 'unrestrict' };

const reasonField = t => ({ name: 'reason', label: t('columns.state_reason'), hint: t('reasonHint') });

export const wasAtVenue = order => Boolean(order.sent_at) && !order.is_paper;

export function CustomerStatus({ status }) {
  const { t } = useTranslation('customers');
  return <Badge title={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function CancelOrderButton({ order }) {
  const { t } = useTranslation('customers');
  if (order.ended_at || order.cancel_requested_at) return null;
  return (
    <RowAction
      {...t('cancelOrder', { returnObjects: true })}
      variant="danger"
      destructive
      fields={[reasonField(t)]}
      run={({ reason }) => runOperation('cancel-order', { order_id: order.id, reason })}
    />
  );
}

export function GoodwillButton({ account }) {
  const { t } = useTranslation('customers');
  if (account.type === 'paper' || !OPERATION_FOR_STATE[account.state]) return null;
  // The dialog keeps the id that it opened with, so a second try after a lost reply proposes nothing more.
  const id = crypto.randomUUID();
  return (
    <RowAction
      title={t('goodwill.title')}
      message={t('goodwill.message')}
      confirmTitle={t('goodwill.propose')}
      done={t('goodwill.done')}
      fields={[
        {
          name: 'currency',
          label: t('goodwill.currency'),
          type: 'radio',
          value: 'AUD',
          options: optionsOf(CURRENCIES),
        },
        { name: 'amount', label: t('columns.amount'), type: 'number', unit: ({ currency }) => currency },
        reasonField(t),
      ]}
      readBack={({ amount, currency }) =>
        t('goodwill.readBack', { amount: formatMoney(amount, currency), name: account.name })
      }
      run={credit => api.post(`/console/accounts/${account.id}/goodwill-credits`, { id, ...credit })}
    />
  );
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
      fields={[reasonField(t)]}
      destructive={state === 'active'}
      run={({ reason }) => runOperation(operation, { account_id: accountId, reason })}
    />
  );
}
