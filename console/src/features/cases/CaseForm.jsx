import { formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { answersOf, describeRoles } from '@brolga/core/onboarding/answers';
import { formatIdentifier } from '@brolga/core/onboarding/identifiers';
import { isEditable, isEntity, structureOf, usTaxFormExpiry, usTaxFormOf } from '@brolga/core/onboarding/kinds';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, FieldError, Panel, ScrollBody, space, Stat, TextLink } from '../../kit';
import { api, useOpen } from '../../parts';
import { Differences } from './Differences';

function Answers({ details, kind, children, ...panel }) {
  const { t } = useTranslation('cases');
  return (
    <Panel {...panel}>
      {answersOf(details, kind, t).map(({ field, ...answer }) => (
        <Stat key={field} {...answer} />
      ))}
      {children}
    </Panel>
  );
}

function TaxFileNumber({ caseId }) {
  const { t } = useTranslation('cases');
  const reveal = useMutation({ mutationFn: () => api.get(`/console/cases/${caseId}/tfn`) });
  if (reveal.data) return <Stat label={t('fields.tfn')} value={formatIdentifier(reveal.data.tfn)} />;
  return (
    <>
      <TextLink title={t('showTfn')} disabled={reveal.isPending} onPress={() => reveal.mutate()} />
      <FieldError>{reveal.error?.message}</FieldError>
    </>
  );
}

function PeopleAndDeclarations({ application: { kind, details, holder, submitted_at: submittedAt } }) {
  const { t } = useTranslation('cases');
  const structure = structureOf(kind, details);
  const { legal_name, dob, address } = holder.details;
  const signedOn = sydneyDate(submittedAt);
  const signed = t('declarations.signed', { name: details.signature, date: formatDate(signedOn) });
  return (
    <>
      {[{ legal_name, dob, address, ...details.applicant }, ...details.people].map((person, index) => (
        <Answers
          key={index}
          title={describeRoles(person, structure, t)}
          trailing={index === 0 && t('applicant')}
          details={person}
        />
      ))}
      <Panel title={t('declarations.title')}>
        <Stat label={t('declarations.authority')} value={signed} />
        <Stat
          label={usTaxFormOf(kind)}
          value={signed}
          hint={t('declarations.expires', { date: formatDate(usTaxFormExpiry(signedOn)) })}
        />
      </Panel>
    </>
  );
}

export function CaseForm({ application }) {
  const { t } = useTranslation('cases');
  const open = useOpen();
  const { id, kind, details, holder } = application;
  const { dob, address } = holder.details;
  return (
    <ScrollBody gap={space.md}>
      {isEditable(application) && <Banner tone="neutral" message={t('withCustomer')} />}
      {isEntity(kind) && holder.status !== 'verified' && (
        <Banner
          title={t('holderUnverified.title')}
          message={t('holderUnverified.message')}
          action={{ title: t('holderUnverified.open'), onPress: () => open(`/cases/${holder.case_id}`) }}
        />
      )}
      {application.same_number_user_ids.map(userId => (
        <Banner
          key={userId}
          tone="warning"
          title={t('sameNumber.title')}
          action={{ title: t('sameNumber.open'), onPress: () => open(`/customers/${userId}`) }}
        />
      ))}
      {application.held && <Differences application={application} />}
      <Answers title={t('application')} details={kind === 'name' ? { ...details, dob, address } : details} kind={kind}>
        {details.tax_status === 'tfn' && <TaxFileNumber caseId={id} />}
      </Answers>
      {isEntity(kind) && <PeopleAndDeclarations application={application} />}
    </ScrollBody>
  );
}
