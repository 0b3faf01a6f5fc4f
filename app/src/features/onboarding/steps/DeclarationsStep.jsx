import { formatDate } from '@brolga/core/calendar/dates';
import { usTaxFormExpiry, usTaxFormOf } from '@brolga/core/onboarding/kinds';
import { signerOf } from '@brolga/core/onboarding/steps';
import { Banner, Checkbox, Panel } from '../../../shared';
import { useOpenForm } from '../fields/context';
import { LineField } from '../fields/textFields';

/** `kind` is that of the account which it is made for. */
export function SignedUsTaxDeclaration({ kind, hint }) {
  const { t, field, values, application } = useOpenForm();
  return (
    <>
      <Panel title={t('declarations.usTax', { form: usTaxFormOf(kind) })} gap={0}>
        <Checkbox
          {...field('declares_us_tax')}
          label={t('declarations.usTax_text', { context: kind, name: values.entity_name.trim() })}
          hint={hint}
        />
      </Panel>
      <LineField
        name="signature"
        label={t('declarations.signature')}
        hint={t('declarations.signatureHint', { name: signerOf(values, application).legal_name })}
      />
    </>
  );
}

export function UsTaxStep() {
  const { t, kind, application } = useOpenForm();
  return (
    <SignedUsTaxDeclaration
      kind={kind === 'name' ? 'individual' : kind}
      hint={t('declarations.usTaxAbout', { date: formatDate(usTaxFormExpiry(application.today)) })}
    />
  );
}

export function DeclarationsStep() {
  const { t, kind, field, values, wasSigned } = useOpenForm();
  return (
    <>
      {wasSigned && !values.signature && <Banner tone="neutral" message={t('declarations.signAgain')} />}
      <Panel title={t('declarations.authority')} gap={0}>
        <Checkbox
          {...field('declares_authority')}
          label={t('declarations.authority_text', { context: kind, name: values.entity_name.trim() })}
        />
      </Panel>
      <UsTaxStep />
    </>
  );
}
