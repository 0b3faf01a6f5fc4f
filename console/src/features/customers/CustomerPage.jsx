import { useTranslation } from 'react-i18next';
import { Button, formatDay, Panel, QueryView, Row, space, Stat, Text } from '../../kit';
import { ActionButton, api, CaseStatus, Page, useData, useOpen } from '../../parts';
import { AccountSection } from './AccountSection';
import { CustomerStatus } from './parts';

function Customer({ customer }) {
  const { t } = useTranslation('customers');
  const open = useOpen();
  return (
    <>
      <Row wrap gap={space.xxl} align="flex-start">
        <Stat label={t('columns.status')} value={<CustomerStatus status={customer.status} />} />
        <Stat label={t('columns.email')} value={customer.email} />
        <Stat label={t('columns.created_at')} value={formatDay(customer.created_at)} />
        <Stat label={t('customerId')} value={customer.id} />
      </Row>
      <Row wrap role="group" aria-label={t('cases')} align="stretch">
        {customer.applications.map(application => (
          <Panel key={application.id} style={{ width: 270 }} onPress={() => open(`/cases/${application.id}`)}>
            <Row>
              <Text variant="small" tone="muted" grow>
                {t(`cases:kinds.${application.kind}`)}
              </Text>
              <CaseStatus {...application} />
            </Row>
            <Text weight="semibold">{application.name}</Text>
          </Panel>
        ))}
      </Row>
      {customer.accounts.map(account => (
        <AccountSection key={account.id} account={account} />
      ))}
    </>
  );
}

export function CustomerPage({ params }) {
  const { t } = useTranslation('customers');
  const open = useOpen();
  const query = useData(`/console/customers/${params.id}`);
  const { id, legal_name: name, email } = query.data ?? {};
  const signOut = {
    message: t('signOut.message'),
    done: t('signOut.done'),
    run: () => api.post(`/console/customers/${id}/sign-out`),
  };
  return (
    <Page
      title={name ?? email}
      onBack={() => open('/customers')}
      actions={
        id && (
          <>
            <Button title={t('log')} size="medium" variant="secondary" onPress={() => open(`/log?q=${id}`)} />
            <ActionButton title={t('signOut.title')} variant="secondary" {...signOut} />
          </>
        )
      }
    >
      <QueryView query={query}>{customer => <Customer customer={customer} />}</QueryView>
    </Page>
  );
}
