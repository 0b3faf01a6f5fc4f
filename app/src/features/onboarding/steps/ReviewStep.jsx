import { answersOf, describeRoles } from '@brolga/core/onboarding/answers';
import { structureOf, usTaxFormOf } from '@brolga/core/onboarding/kinds';
import { checkStep, STEPS } from '@brolga/core/onboarding/steps';
import { Panel, Stat, TextLink } from '../../../shared';
import { useOpenForm } from '../fields/context';

/** A step's answers as `{ label, value }`, in the form in which they will be submitted. */
function summaryOf(step, { t, kind, values, application, documentOf }) {
  const { cleaned = {} } = checkStep(step, values, application);
  const { tfn, signature, applicant, people } = cleaned;
  const everyone = people ? [{ ...application.holder, ...applicant }, ...people] : [];
  return [
    ...answersOf(cleaned, kind, t),
    { label: t('fields.tfn'), value: tfn && t('tfnEnding', { digits: tfn.slice(-3) }) },
    ...['document', 'document_back'].map(name => ({
      label: t(`fields.${name}`, { context: kind }),
      value: documentOf(cleaned[name])?.name,
    })),
    ...everyone.map(person => ({
      label: describeRoles(person, structureOf(kind, values), t),
      value: person.legal_name,
    })),
    { label: t('declarations.authority'), value: signature && t('declarations.accepted') },
    { label: t('declarations.usTax', { form: usTaxFormOf(kind) }), value: signature && t('declarations.accepted') },
    { label: t('declarations.signature'), value: signature },
  ].filter(answer => answer.value);
}

export function ReviewStep() {
  const open = useOpenForm();
  const { t, kind, revisit } = open;
  return STEPS[kind].map(step => {
    const title = t(`steps.${step}`, { context: kind });
    const edit = (
      <TextLink
        title={t('form.edit')}
        label={t('form.editStep', { step: title })}
        style={{ marginVertical: -12, justifyContent: 'flex-end' }}
        onPress={() => revisit(step)}
      />
    );
    return (
      <Panel key={step} title={title} trailing={edit}>
        {summaryOf(step, open).map(({ label, value }, index) => (
          <Stat key={index} label={label} value={value} />
        ))}
      </Panel>
    );
  });
}
