import { ID_TYPES, taxStatusesOf } from '@brolga/core/onboarding/kinds';
import { RadioGroup, SelectField } from '../../../shared';
import { AddressFields } from '../fields/AddressFields';
import { useOpenForm } from '../fields/context';
import { DocumentField } from '../fields/DocumentField';
import { BirthDateField, IdentifierField, LineField } from '../fields/textFields';

export function NameStep() {
  const { t } = useOpenForm();
  return <LineField name="legal_name" autoComplete="name" hint={t('hints.legal_name')} />;
}

export function AboutStep() {
  const { t } = useOpenForm();
  return (
    <>
      <NameStep />
      <BirthDateField name="dob" hint={t('hints.dob')} />
    </>
  );
}

export const HomeStep = () => <AddressFields isOwn />;

export function TaxStep() {
  const { t, kind, field, values } = useOpenForm();
  return (
    <>
      <RadioGroup
        options={taxStatusesOf(kind).map(value => ({ value, label: t(`taxChoices.${value}`) }))}
        {...field('tax_status')}
      />
      {values.tax_status === 'tfn' && <IdentifierField name="tfn" identifier="TFN" />}
    </>
  );
}

export function PhotoStep() {
  const { t, field, values } = useOpenForm();
  return (
    <>
      <SelectField
        options={ID_TYPES.map(value => ({ value, label: t(`choices.id_type.${value}`) }))}
        {...field('id_type')}
      />
      <DocumentField name="document" isPhoto />
      {Boolean(values.document || values.document_back) && values.id_type !== 'passport' && (
        <DocumentField name="document_back" label={t('document.optionalBack')} isPhoto />
      )}
    </>
  );
}
