import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import { Bleed, Button, formatDay, momentColumn, Panel, QueryView, Row, space, Stat, Tabs, Text } from '../../kit';
import { ActionButton, api, caseKind, CaseStatus, Page, useData, useOpen } from '../../parts';
import { RecoverButton } from '../recoveries';
import { AccountSection } from './AccountSection';
import { Listing } from './Listing';
import { CustomerStatus } from './parts';

function Queries({ customerId }) {
  const { t } = useTranslation('support');
  const open = useOpen();
  const rows = useData('/console/support-cases', { asker_id: customerId }).data?.items ?? [];
  const columns = [
    { key: 'reference', width: 90, strong: true },
    { key: 'title', flex: 3 },
    { key: 'status', render: ({ status }) => t(`statuses.${status}`) },
    momentColumn('status_since'),
  ].map(column => ({ ...column, title: t(`columns.${column.key}`) }));
  return <Listing title={t('queries')} columns={columns} rows={rows} onRowPress={({ id }) => open(`/queries/${id}`)} />;
}

/** The page can be opened by an account's id, and then starts on that account's tab. */
function Accounts({ accounts, openedBy }) {
  const { t } = useTranslation('customers');
  const [inUrl, setInUrl] = useSearchParams();
  const account = accounts.find(({ id }) => id === (inUrl.get('account') ?? openedBy)) ?? accounts[0];
  if (!account) return null;
  return (
    <>
      <Bleed>
        <Tabs
          label={t('accounts')}
          options={accounts.map(({ id, name, role }) => ({
            value: id,
            label: role === 'admin' ? name : `${name} · ${t(`roles.${role}`)}`,
          }))}
          value={account.id}
          onChange={id => setInUrl({ account: id }, { replace: true })}
        />
      </Bleed>
      <AccountSection account={account} />
    </>
  );
}

function Customer({ customer, openedBy }) {
  const { t } = useTranslation('customers');
  const open = useOpen();
  return (
    <>
      <Row wrap gap={space.xxl} align="flex-start">
        <Stat label={t('columns.status')} value={<CustomerStatus status={customer.status} />} />
        <Stat label={t('columns.email')} value={customer.email} />
        <Stat label={t('columns.created_at')} value={formatDay(customer.created_at)} />
      </Row>
      <Row wrap role="group" aria-label={t('cases')} align="stretch">
        {customer.applications.map(application => (
          <Panel key={application.id} style={{ width: 270 }} onPress={() => open(`/cases/${application.id}`)}>
            <Row>
              <Text variant="small" tone="muted" grow>
                {caseKind(application)}
              </Text>
              <CaseStatus {...application} />
            </Row>
            <Text weight="semibold">{application.name}</Text>
          </Panel>
        ))}
      </Row>
      <Accounts accounts={customer.accounts} openedBy={openedBy} />
      <Queries customerId={customer.id} />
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
            {Boolean(email) && <RecoverButton customer={query.data} />}
          </>
        )
      }
    >
      <QueryView query={query}>{customer => <Customer customer={customer} openedBy={params.id} />}</QueryView>
    </Page>
  );
}
