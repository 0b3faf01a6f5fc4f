import { RECOVERY_WAIT_HOURS } from '@brolga/core/auth/security';
import { useTranslation } from 'react-i18next';
import { ActionButton, api, RowAction, useReviewer } from '../../parts';
import { labelled, optionsIn } from '../../parts/fields';

const checkFields = t => [
  { name: 'method', type: 'radio', options: optionsIn(t, 'methods') },
  { name: 'note', multiline: true, hint: t('noteHint') },
];

export function RecoverButton({ customer }) {
  const { t } = useTranslation('recoveries');
  const fields = [
    { name: 'email', optional: true, inputMode: 'email', hint: t('emailHint') },
    { name: 'removes_authenticator', type: 'checkbox' },
    { name: 'is_taken_over', type: 'checkbox' },
    ...checkFields(t),
  ];
  return (
    <ActionButton
      title={t('open.title')}
      variant="secondary"
      message={t('open.message')}
      fields={labelled(t, fields)}
      readBack={({ email = customer.email }) =>
        t('open.readBack', { name: customer.legal_name, email, hours: RECOVERY_WAIT_HOURS })
      }
      done={t('open.done')}
      run={values => api.post(`/console/customers/${customer.id}/recoveries`, values)}
    />
  );
}

export function ApproveButton({ recovery: { id, name, email, status, checks } }) {
  const { t } = useTranslation('recoveries');
  const [{ reviewer, note }] = checks;
  const isOwn = useReviewer().data?.email === reviewer;
  if (status !== 'pending') return null;
  return (
    <RowAction
      title={t('approve.title')}
      disabled={isOwn}
      heading={t('approve.heading', { name })}
      message={t('approve.message', { email, reviewer, note })}
      confirmTitle={t('approve.title')}
      fields={labelled(t, checkFields(t))}
      done={t('approve.done')}
      run={check => api.post(`/console/recoveries/${id}/approve`, check)}
    />
  );
}

export function StopButton({ recovery: { id, name } }) {
  const { t } = useTranslation('recoveries');
  return (
    <RowAction
      title={t('stop.title')}
      variant="danger"
      heading={t('stop.heading', { name })}
      confirmTitle={t('stop.action')}
      destructive
      fields={labelled(t, [{ name: 'reason' }])}
      done={t('stop.done')}
      run={values => api.post(`/console/recoveries/${id}/cancel`, values)}
    />
  );
}
