import { usTaxFormOf } from '@brolga/core/onboarding/kinds';
import { checkStep, stepsOf } from '@brolga/core/onboarding/steps';
import { ListRow, Panel, PersonAvatar, Stack, Stat, TextLink } from '../../../shared';
import { useOpenForm } from '../fields/context';
import { peopleIn, summaryOf } from '../summaries';

const listed = answers => answers.map(({ label, value }) => <Stat key={label} label={label} value={value} />);

/** A step's answers, in the form in which they will be submitted. */
function Answers({ step }) {
  const open = useOpenForm();
  const { t, kind, values, application } = open;
  const { cleaned = {} } = checkStep(step, values, application);
  return (
    <>
      {listed(summaryOf(cleaned, open))}
      {peopleIn(cleaned, open).map(({ name, roles, answers }, index) => (
        <Stack key={index} role="group" aria-label={name}>
          <ListRow padded={false} leading={<PersonAvatar name={name} />} title={name} subtitle={roles} />
          {listed(answers)}
        </Stack>
      ))}
      {Boolean(cleaned.signature) &&
        listed([
          { label: t('declarations.authority'), value: t('declarations.accepted') },
          { label: t('declarations.usTax', { form: usTaxFormOf(kind) }), value: t('declarations.accepted') },
          { label: t('declarations.signature'), value: cleaned.signature },
        ])}
    </>
  );
}

export function ReviewStep() {
  const { t, kind, application, revisit } = useOpenForm();
  return stepsOf(application).map(step => {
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
        <Answers step={step} />
      </Panel>
    );
  });
}
