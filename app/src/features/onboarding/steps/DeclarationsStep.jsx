import { formatDate } from '@brolga/core/calendar/dates';
import { usTaxFormExpiry, usTaxFormOf } from '@brolga/core/onboarding/kinds';
import { Checkbox, Panel } from '../../../shared';
import { useOpenForm } from '../fields/context';
import { LineField } from '../fields/textFields';

export function DeclarationsStep() {
  const { t, kind, field, values, application } = useOpenForm();
  const wording = key => t(`declarations.${key}_text`, { context: kind, name: values.entity_name.trim() });
  return (
    <>
      <Panel title={t('declarations.authority')} gap={0}>
        <Checkbox {...field('declares_authority')} label={wording('authority')} />
      </Panel>
      <Panel title={t('declarations.usTax', { form: usTaxFormOf(kind) })} gap={0}>
        <Checkbox
          {...field('declares_us_tax')}
          label={wording('usTax')}
          hint={t('declarations.usTaxAbout', { date: formatDate(usTaxFormExpiry(application.today)) })}
        />
      </Panel>
      <LineField
        name="signature"
        label={t('declarations.signature')}
        hint={t('declarations.signatureHint', { name: application.holder.legal_name })}
      />
    </>
  );
}
