import { addDays, formatDate } from '@brolga/core/calendar/dates';
import { formatIdentifier } from '@brolga/core/onboarding/identifiers';
import { isEntity, US_TAX_NOTICE_DAYS, usTaxFormOf } from '@brolga/core/onboarding/kinds';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import {
  Banner,
  Bleed,
  formatDay,
  Icon,
  ListRow,
  Panel,
  PersonAvatar,
  QueryView,
  Row,
  Screen,
  Section,
  Stat,
  Text,
} from '../../../shared';
import { space } from '../../../theme';
import { useAccountOf } from '../../accounts';
import { useDownload } from '../../reports';
import { ApplicationCard } from '../ApplicationCard';
import { documentFile, useAccountDetails, useApplications, useStartChange } from '../queries';
import { StateBadge } from './AccountCard';

function UsTaxWarning({ account, details: { application_id: id, us_tax_expires_on: expiresOn, today } }) {
  const { t } = useTranslation('onboarding');
  if (!expiresOn || account.state === 'closed' || addDays(today, US_TAX_NOTICE_DAYS) < expiresOn) return null;
  return (
    <Banner
      tone="warning"
      title={t(today > expiresOn ? 'account.usTaxExpired' : 'account.usTaxExpiring', { date: formatDate(expiresOn) })}
      message={t('account.usTaxWhy')}
      action={id && { title: t('account.signAgain'), onPress: () => openPath(pathTo.updateUsTax(id)) }}
    />
  );
}

function OpenChange({ details }) {
  const isOpen = ({ amends_id: amended, status }) =>
    amended && amended === details.application_id && status !== 'approved';
  const change = useApplications().data?.find(isOpen);
  return change ? <ApplicationCard application={change} /> : null;
}

function Facts({ account, details }) {
  const { t } = useTranslation('onboarding');
  const { us_tax_expires_on: expiresOn, today } = details;
  const otherTaxStatus = details.is_foreign_resident ? 'foreign_resident' : 'not_provided';
  const facts = [
    [t('accountType.title'), t(`kinds.${account.type}`, { defaultValue: account.name })],
    [
      t('fields.entity_reg_no', { context: account.type }),
      account.entity_reg_no && formatIdentifier(account.entity_reg_no),
    ],
    [t('fields.address'), details.address],
    [t('fields.trustee_name'), details.trustee_name],
    [t('fields.trustee_acn'), details.trustee_acn && formatIdentifier(details.trustee_acn)],
    [
      t('fields.tax_status'),
      t(details.has_tax_number ? 'account.hasTaxNumber' : `choices.tax_status.${otherTaxStatus}`),
    ],
    [
      t('declarations.usTax', { form: usTaxFormOf(account.type) }),
      expiresOn && t(today > expiresOn ? 'account.expiredOn' : 'account.validUntil', { date: formatDate(expiresOn) }),
    ],
    [t('account.opened'), formatDay(account.created_at)],
    [t('account.closed'), account.closed_at && formatDay(account.closed_at)],
  ];
  return (
    <Panel gap={space.md}>
      <Row>
        <Text variant="lead" heading grow>
          {details.holder}
        </Text>
        <StateBadge account={account} />
      </Row>
      {facts.map(([label, value]) => value && <Stat key={label} label={label} value={value} />)}
    </Panel>
  );
}

const Rows = ({ title, children }) => (
  <Section title={title} gap={space.xs}>
    <Bleed>{children}</Bleed>
  </Section>
);

function PeopleAndDocuments({ account, details: { people, documents } }) {
  const { t } = useTranslation('onboarding');
  const download = useDownload();
  const titles = {
    entity: t('fields.document', { context: account.type }),
    change: t('fields.evidence'),
    identity: t('fields.document'),
  };
  return (
    <>
      {people.length > 0 && (
        <Rows title={t('account.people')}>
          {people.map(({ name, roles, owned_pct: share }, index) => (
            <ListRow
              key={index}
              leading={<PersonAvatar name={name} />}
              title={name}
              subtitle={roles.map(role => t(`roles.${role}`, { share })).join(' · ')}
            />
          ))}
        </Rows>
      )}
      {documents.length > 0 && (
        <Rows title={t('account.documents')}>
          {documents.map(({ id, name, purpose, person, created_at: addedAt }) => (
            <ListRow
              key={id}
              icon="file-document-outline"
              title={titles[purpose]}
              subtitle={`${person ?? name} · ${formatDay(addedAt)}`}
              trailing={<Icon name="tray-arrow-down" tone="muted" />}
              disabled={download.isPending}
              onPress={() => download.mutate(documentFile({ id, name }))}
            />
          ))}
        </Rows>
      )}
    </>
  );
}

function Actions({ account, details: { application_id: applicationId } }) {
  const { t } = useTranslation('onboarding');
  const change = useStartChange();
  const link = (icon, title, path) => <ListRow icon={icon} title={t(title)} chevron onPress={() => openPath(path)} />;
  const canChange = Boolean(applicationId) && account.state !== 'closed';
  return (
    <Rows title={t('account.more')}>
      {link('account-multiple-outline', 'account.members', pathTo.members({ account: account.id }))}
      {link('file-chart-outline', 'account.reports', pathTo.reports({ account: account.id }))}
      {canChange && isEntity(account.type) && (
        <>
          <ListRow
            icon="pencil-outline"
            title={t('change.entity')}
            subtitle={t('change.hint')}
            chevron
            disabled={change.isPending}
            onPress={() => change.mutate(applicationId)}
          />
          {link('lock-outline', 'update.tax', pathTo.updateTax(applicationId))}
        </>
      )}
      {canChange && link('file-check-outline', 'update.us_tax', pathTo.updateUsTax(applicationId))}
      {canChange && link('close', 'closing.title', pathTo.closeAccount(account.id))}
    </Rows>
  );
}

export function AccountDetailsScreen({ route }) {
  const { t } = useTranslation('onboarding');
  const account = useAccountOf({ account_id: route.params.id });
  const query = useAccountDetails(account.id);
  return (
    <Screen title={t('account.title')} width="narrow" onRefresh={query.refetch}>
      <QueryView query={query}>
        {details =>
          account.type && (
            <>
              <UsTaxWarning account={account} details={details} />
              <OpenChange details={details} />
              <Facts account={account} details={details} />
              <PeopleAndDocuments account={account} details={details} />
              <Actions account={account} details={details} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
