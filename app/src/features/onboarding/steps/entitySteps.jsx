import { MAX_LONG_TEXT } from '@brolga/core/onboarding/draft';
import { numberNameOf, TRUST_KINDS, TRUSTEE_KINDS } from '@brolga/core/onboarding/kinds';
import { RadioGroup, Section, SelectField, TextField } from '../../../shared';
import { space } from '../../../theme';
import { AddressFields } from '../fields/AddressFields';
import { useOpenForm } from '../fields/context';
import { DocumentField } from '../fields/DocumentField';
import { IdentifierField, LineField } from '../fields/textFields';

export function EntityStep() {
  const { t, kind, application } = useOpenForm();
  return (
    <>
      <LineField name="entity_name" />
      {!application.held && <IdentifierField name="entity_reg_no" identifier={numberNameOf(kind)} />}
      <Section title={t(`address.${kind}`)} gap={space.lg}>
        <AddressFields />
      </Section>
    </>
  );
}

export function PartiesStep() {
  const { t, field } = useOpenForm();
  return (
    <>
      <SelectField
        options={TRUST_KINDS.map(value => ({ value, label: t(`choices.trust_kind.${value}`) }))}
        {...field('trust_kind')}
      />
      <LineField name="settlor" hint={t('hints.settlor')} />
      <LineField name="appointor" hint={t('hints.appointor')} />
      <TextField multiline maxLength={MAX_LONG_TEXT} hint={t('hints.beneficiaries')} {...field('beneficiaries')} />
    </>
  );
}

export function TrusteeStep() {
  const { t, field, values } = useOpenForm();
  const options = TRUSTEE_KINDS.map(value => ({
    value,
    label: t(`choices.trustee_kind.${value}`),
    hint: t(`hints.${value}`),
  }));
  return (
    <>
      <RadioGroup options={options} {...field('trustee_kind')} />
      {values.trustee_kind === 'corporate' && (
        <>
          <LineField name="trustee_name" />
          <IdentifierField name="trustee_acn" identifier="ACN" />
        </>
      )}
    </>
  );
}

export const EvidenceStep = () => <DocumentField name="document" />;

export const ProofStep = () => <DocumentField name="evidence" />;
